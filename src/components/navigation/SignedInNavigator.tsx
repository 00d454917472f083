import { Stack } from 'expo-router';

import { useStackOptions } from '../../hooks/useStackOptions';

/** Mounted for as long as a user is signed in. */
export function SignedInNavigator() {
  return <Stack screenOptions={useStackOptions()} />;
}
