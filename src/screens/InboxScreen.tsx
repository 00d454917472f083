import { useRouter } from 'expo-router';

import { INBOX_KEY } from '../api/notifications';
import { InboxRow } from '../components/notifications/InboxRow';
import { NotificationOffer } from '../components/notifications/NotificationOffer';
import { EmptyState, IconButton, PagedList, Screen } from '../components/ui';
import { useInbox, useUnreadCount } from '../hooks/notifications/useInbox';
import { useMarkRead } from '../hooks/notifications/useMarkRead';
import { useCanRequestNotifications } from '../hooks/notifications/useNotificationPermission';
import { useOpenNotification } from '../hooks/notifications/useOpenNotification';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { listPagedItems } from '../hooks/usePagedQuery';
import { useRuntime } from '../hooks/useRuntime';
import { useToast } from '../hooks/useToast';
import { MINUTE_MS } from '../utils/time';

const SKELETON_HEIGHTS = [104, 104, 104, 104];

export function InboxScreen() {
  const { notifications } = useLocale();
  const { queryClient } = useRuntime();
  const router = useRouter();
  const { showError } = useToast();
  const nowMs = useNow(MINUTE_MS);
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const canRequestNotifications = useCanRequestNotifications();

  return (
    <Screen
      title={notifications.title}
      headerActions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              accessibilityLabel={notifications.markAllRead}
              isDisabled={markRead.isPending}
              onPress={() => markRead.mutate(undefined, { onError: showError })}
            />
          )}
          <IconButton
            icon="settings-outline"
            accessibilityLabel={notifications.settings.title}
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
    >
      <PagedList
        query={inbox}
        data={listPagedItems(inbox.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <InboxRow
            message={item}
            nowMs={nowMs}
            onPress={() => openNotification({ target: item.target, messageId: item.id })}
          />
        )}
        header={
          canRequestNotifications && <NotificationOffer message={notifications.offers.inbox} />
        }
        onRefresh={() => queryClient.invalidateQueries({ queryKey: INBOX_KEY })}
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={notifications.emptyTitle}
            message={notifications.emptyMessage}
          />
        }
      />
    </Screen>
  );
}
