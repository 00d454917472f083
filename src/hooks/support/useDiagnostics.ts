import { Platform } from 'react-native';

import type { Diagnostics } from '../../api/support';
import type { TrackingState } from '../../tracking/tracker';
import { APP_VERSION } from '../../utils/appVersion';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';
import { useIsOnline } from '../useIsOnline';

/** Null until the permissions have been read. */
export function useDiagnostics(): Diagnostics | null {
  const permissions = useTrackerSnapshot((snapshot) => snapshot.permissions);
  const state = useTrackerSnapshot((snapshot) => snapshot.state);
  const lastFixMs = useTrackerSnapshot((snapshot) => snapshot.lastFixMs);
  const unsentTripCount = useTrackerSnapshot((snapshot) => snapshot.pendingTrips.length);
  const isOnline = useIsOnline();
  if (!permissions) return null;
  return {
    locationPermission: permissions.location.status,
    motionPermission: permissions.motion.status,
    notificationPermission: permissions.notifications.status,
    isLocationServiceEnabled: permissions.isLocationServiceEnabled,
    trackingState: describeTrackingState(state),
    lastFixAt: lastFixMs === null ? null : new Date(lastFixMs).toISOString(),
    unsentTripCount,
    isOnline,
    appVersion: APP_VERSION,
    osName: Platform.OS,
    osVersion: String(Platform.Version),
  };
}

function describeTrackingState(state: TrackingState): Diagnostics['trackingState'] {
  return state.status === 'off' && state.reason === 'paused' ? 'paused' : state.status;
}
