export { InviteScreen as default } from '../../src/screens/InviteScreen';
