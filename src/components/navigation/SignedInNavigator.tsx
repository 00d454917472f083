import { Stack } from 'expo-router';

import { useTrackerLifecycle } from '../../hooks/tracking/useTrackerLifecycle';
import { useStackOptions } from '../../hooks/useStackOptions';

/** Mounted for as long as a user is signed in. */
export function SignedInNavigator() {
  useTrackerLifecycle();
  return <Stack screenOptions={useStackOptions()} />;
}
