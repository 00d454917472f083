export { SignedOutNavigator as default } from '../../src/components/navigation/SignedOutNavigator';

export const unstable_settings = { anchor: 'welcome' };
