export { NotificationSettingsScreen as default } from '../../../src/screens/NotificationSettingsScreen';
