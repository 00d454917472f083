export { TripsScreen as default } from '../../../src/screens/TripsScreen';
