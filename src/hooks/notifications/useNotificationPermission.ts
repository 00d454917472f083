import type { PermissionSnapshot } from '../../services/permissions';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';

/** Undefined until the first read. It is read again on every return to the foreground. */
export function useNotificationPermission(): PermissionSnapshot['notifications'] | undefined {
  return useTrackerSnapshot(({ permissions }) => permissions?.notifications);
}

export function useCanRequestNotifications(): boolean {
  const permission = useNotificationPermission();
  return permission !== undefined && permission.status !== 'granted' && permission.canAskAgain;
}
