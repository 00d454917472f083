export { EarnScreen as default } from '../../src/screens/EarnScreen';
