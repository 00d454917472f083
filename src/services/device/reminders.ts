import * as Notifications from 'expo-notifications';

import { createSerialQueue } from '../../utils/createSerialQueue';
import type { NotificationTap } from '../notificationCenter';
import type { Reminder, Reminders } from '../reminders';

const CHANNEL_ID = 'quiz-reminder';
const IDENTIFIER_PREFIX = 'quiz-reminder:';
const TAP_DATA = { target: { type: 'quiz', id: null } } satisfies NotificationTap;

async function cancelReminders(): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(IDENTIFIER_PREFIX)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

async function scheduleReminder({ deliverAtMs, title, body }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: `${IDENTIFIER_PREFIX}${deliverAtMs}`,
    content: { title, body, sound: true, data: TAP_DATA },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliverAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceReminders(): Reminders {
  // A cancellation must not run between the steps of an earlier replacement.
  const enqueueTask = createSerialQueue();
  return {
    replaceAll: (reminders, channelName) =>
      enqueueTask(async () => {
        await cancelReminders();
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
        for (const reminder of reminders) await scheduleReminder(reminder);
      }),
    cancelAll: () => enqueueTask(cancelReminders),
  };
}
