export { ParkingScreen as default } from '../../src/screens/ParkingScreen';
