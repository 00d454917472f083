import { useRouter } from 'expo-router';

import { EmptyState, Screen } from '../components/ui';
import { useIsSignedIn } from '../hooks/auth/useIsSignedIn';
import { useLocale } from '../hooks/useLocale';

export function NotFoundScreen() {
  const { common } = useLocale();
  const router = useRouter();
  const homeHref = useIsSignedIn() ? '/' : '/welcome';
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={common.notFoundTitle}
        message={common.notFoundHint}
        action={{ label: common.goHome, onPress: () => router.replace(homeHref) }}
      />
    </Screen>
  );
}
