import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocationTaskServiceOptions } from 'expo-location';
import * as Notifications from 'expo-notifications';

import { MotionActivity } from '../../../modules/motion-activity';
import { readStoredLocale } from '../../state/readStoredLocale';

const RESTART_NOTICE_ID = 'tracking-restart';
const RESTART_NOTICE_KEY = 'tracking.hasShownRestartNotice';
const CHANNEL_ID = 'tracking';

async function hasShownRestartNotice(): Promise<boolean> {
  return (await AsyncStorage.getItem(RESTART_NOTICE_KEY)) !== null;
}

/** The notification that Android shows while the location service runs. */
export async function getForegroundServiceOptions(): Promise<LocationTaskServiceOptions> {
  const { title, body } = (await readStoredLocale()).permissions.serviceNotification;
  return { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false };
}

/**
 * After a reboot or an update, Android restores the location task without its service and delivers
 * only a few fixes per hour. Only the foreground can start the service, so this asks the user, once,
 * to open the app.
 */
export async function showRestartNoticeIfNeeded(): Promise<void> {
  if (await MotionActivity.hasForegroundServiceAsync()) return;
  if (await hasShownRestartNotice()) return;

  const { channelName, title, body } = (await readStoredLocale()).permissions.restartNotification;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: RESTART_NOTICE_ID,
    content: { title, body },
    trigger: { channelId: CHANNEL_ID },
  });
  await AsyncStorage.setItem(RESTART_NOTICE_KEY, 'true');
}

export async function dismissRestartNotice(): Promise<void> {
  if (!(await hasShownRestartNotice())) return;
  await Notifications.dismissNotificationAsync(RESTART_NOTICE_ID);
  await AsyncStorage.removeItem(RESTART_NOTICE_KEY);
}
