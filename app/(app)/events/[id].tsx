export { EventScreen as default } from '../../../src/screens/EventScreen';
