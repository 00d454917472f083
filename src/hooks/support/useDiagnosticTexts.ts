import type { Diagnostics } from '../../api/support';
import type { Locale } from '../../i18n';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';

const OS_LABELS: Record<string, string> = { ios: 'iOS', android: 'Android' };

export type CheckName = keyof Locale['support']['checks'];

export function useDiagnosticTexts(diagnostics: Diagnostics): Record<CheckName, string> {
  const { common, support } = useLocale();
  const { formatDateTime } = useFormatter();
  const { lastFixAt, osName, unsentTripCount } = diagnostics;
  return {
    location: diagnostics.isLocationServiceEnabled
      ? support.permissionStatuses[diagnostics.locationPermission]
      : support.locationServiceOff,
    motion: support.permissionStatuses[diagnostics.motionPermission],
    notifications: support.permissionStatuses[diagnostics.notificationPermission],
    tracking: support.trackingStates[diagnostics.trackingState],
    lastFix: lastFixAt ? formatDateTime(lastFixAt) : support.noFixYet,
    unsentTrips: unsentTripCount ? support.unsentTripCount(unsentTripCount) : support.noUnsentTrips,
    connection: diagnostics.isOnline ? support.online : common.offline,
    app: diagnostics.appVersion,
    system: `${OS_LABELS[osName] ?? osName} ${diagnostics.osVersion}`,
  };
}
