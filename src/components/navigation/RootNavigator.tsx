import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsSignedIn } from '../../hooks/auth/useIsSignedIn';
import { useAppLifecycle } from '../../hooks/useAppLifecycle';
import { useStackOptions } from '../../hooks/useStackOptions';
import { useSystemAppearance } from '../../hooks/useSystemAppearance';
import { useTheme } from '../../hooks/useTheme';
import { Toast } from '../ui';

export function RootNavigator() {
  const { isReady } = useAppLifecycle();
  const { isDark } = useTheme();
  const isSignedIn = useIsSignedIn();
  const stackOptions = useStackOptions();
  useSystemAppearance();

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <Toast />
    </GestureHandlerRootView>
  );
}
