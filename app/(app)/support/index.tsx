export { ContactSupportScreen as default } from '../../../src/screens/ContactSupportScreen';
