export { SignedInNavigator as default } from '../../src/components/navigation/SignedInNavigator';

// A screen that a link or a notification opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
