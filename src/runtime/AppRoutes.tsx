import { ExpoRoot } from 'expo-router';

// In a file of its own, so that adding a route does not run the entry point's side effects again.
export function AppRoutes() {
  return <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} />;
}
