import { useRouter } from 'expo-router';

import type { NotificationTap } from '../../services/notificationCenter';
import { getTargetHref } from './getTargetHref';
import { useMarkRead } from './useMarkRead';

/** Returns a function that opens a notification's screen. Offline, the message stays unread. */
export function useOpenNotification(): (tap: NotificationTap) => void {
  const router = useRouter();
  const markRead = useMarkRead();
  return ({ target, messageId }) => {
    if (messageId) markRead.mutate(messageId);
    // Unlike `push`, this does not stack a second copy of the screen that is already open.
    router.navigate(getTargetHref(target));
  };
}
