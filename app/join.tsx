export { JoinScreen as default } from '../src/screens/JoinScreen';
