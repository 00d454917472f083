import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../useRuntime';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen of a tapped notification, including one that launched the app. */
export function useNotificationTaps(): void {
  const { notificationCenter } = useRuntime().services;
  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(() => notificationCenter.onTap((tap) => openNotification(tap)), [notificationCenter]);
}
