export { RewardsScreen as default } from '../../../src/screens/RewardsScreen';
