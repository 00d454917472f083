export { TicketsScreen as default } from '../../../src/screens/TicketsScreen';
