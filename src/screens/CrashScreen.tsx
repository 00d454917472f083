import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState, Screen } from '../components/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
