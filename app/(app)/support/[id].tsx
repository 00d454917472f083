export { TicketScreen as default } from '../../../src/screens/TicketScreen';
