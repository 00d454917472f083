import * as Notifications from 'expo-notifications';

import type { NotificationCenter, NotificationTap } from '../notificationCenter';

const IDENTIFIER_PREFIX = 'message:';

export function createDeviceNotificationCenter(): NotificationCenter {
  // Without a handler, the system shows nothing while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async show({ id, kind, title, body, target }, channelName) {
      // One channel per kind, so that the user can silence each in the system settings.
      const channelId = `messages-${kind}`;
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const data = { target, messageId: id } satisfies NotificationTap;
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + id,
        content: { title, body, sound: true, data },
        trigger: { channelId },
      });
    },

    async dismiss(messageId = '') {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (request.identifier.startsWith(IDENTIFIER_PREFIX + messageId)) {
          await Notifications.dismissNotificationAsync(request.identifier);
        }
      }
    },

    onTap(handler) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // Otherwise the next subscription would report this tap again.
        Notifications.clearLastNotificationResponse();
        const { target, messageId }: Partial<NotificationTap> =
          response.notification.request.content.data ?? {};
        if (target) handler({ target, messageId });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
