import { Stack } from 'expo-router';

import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';
import { useQuizReminders } from '../../hooks/quiz/useQuizReminders';
import { useTrackerLifecycle } from '../../hooks/tracking/useTrackerLifecycle';
import { useRefetchAtMidnight } from '../../hooks/useRefetchAtMidnight';
import { useStackOptions } from '../../hooks/useStackOptions';

/** Mounted for as long as a user is signed in. */
export function SignedInNavigator() {
  useTrackerLifecycle();
  usePushRegistration();
  useNotificationTaps();
  useQuizReminders();
  useRefetchAtMidnight();
  return <Stack screenOptions={useStackOptions()} />;
}
