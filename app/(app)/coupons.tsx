export { CouponsScreen as default } from '../../src/screens/CouponsScreen';
