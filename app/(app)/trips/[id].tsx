export { TripDetailScreen as default } from '../../../src/screens/TripDetailScreen';
