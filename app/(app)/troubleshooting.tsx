export { TroubleshootingScreen as default } from '../../src/screens/TroubleshootingScreen';
