export { PermissionsScreen as default } from '../../src/screens/PermissionsScreen';
