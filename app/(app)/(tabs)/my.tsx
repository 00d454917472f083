export { MyScreen as default } from '../../../src/screens/MyScreen';
