export { CommunityScreen as default } from '../../../src/screens/CommunityScreen';
