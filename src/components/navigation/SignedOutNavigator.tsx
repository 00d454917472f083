import { Stack } from 'expo-router';

import { useStackOptions } from '../../hooks/useStackOptions';

export function SignedOutNavigator() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
