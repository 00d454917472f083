export { RootNavigator as default } from '../src/components/navigation/RootNavigator';
export { CrashScreen as ErrorBoundary } from '../src/screens/CrashScreen';
