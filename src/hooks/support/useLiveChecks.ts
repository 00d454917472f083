import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import type { Diagnostics } from '../../api/support';
import { fetchCurrentUser } from '../../api/users';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';
import { useRuntime } from '../useRuntime';
import { useDiagnosticTexts, type CheckName } from './useDiagnosticTexts';

// A phone at rest delivers no fixes, so only a much older one suggests a fault.
const MAX_FIX_AGE_MS = 2 * DAY_MS;

export interface LiveCheck {
  name: CheckName;
  text: string;
  isPassing: boolean;
  fix: { label: string; onPress: () => void; isLoading?: boolean };
}

export function useLiveChecks(diagnostics: Diagnostics): LiveCheck[] {
  const { api, tracker } = useRuntime();
  const { support } = useLocale();
  const router = useRouter();
  const texts = useDiagnosticTexts(diagnostics);
  const nowMs = useNow(MINUTE_MS);
  // A trip that the server refused is never sent again; the Trips tab gives the reason.
  const hasTripToSend = useTrackerSnapshot(({ pendingTrips }) =>
    pendingTrips.some((trip) => trip.refusalMessage === null),
  );
  const refresh = useMutation({ mutationFn: () => tracker.refresh() });
  const upload = useMutation({ mutationFn: () => tracker.uploadPendingTrips() });
  const ping = useMutation({ mutationFn: () => fetchCurrentUser(api) });
  const { mutate: pingServer } = ping;
  const { isOnline, lastFixAt, trackingState } = diagnostics;

  useEffect(() => pingServer(), [pingServer, isOnline]);

  const openPermissions = { label: support.fix, onPress: () => router.push('/permissions') };
  const resumeTracking = { label: support.resume, onPress: () => void tracker.setPaused(false) };
  const sendTrips = {
    label: support.sendNow,
    onPress: () => upload.mutate(),
    isLoading: upload.isPending,
  };
  const openTrips = { label: support.view, onPress: () => router.dismissTo('/trips') };
  return [
    {
      name: 'location',
      text: texts.location,
      isPassing:
        diagnostics.locationPermission === 'always' && diagnostics.isLocationServiceEnabled,
      fix: openPermissions,
    },
    {
      name: 'motion',
      text: texts.motion,
      isPassing: diagnostics.motionPermission === 'granted',
      fix: openPermissions,
    },
    {
      name: 'tracking',
      text: texts.tracking,
      isPassing: trackingState === 'idle' || trackingState === 'recording',
      fix: trackingState === 'paused' ? resumeTracking : openPermissions,
    },
    {
      name: 'lastFix',
      text: texts.lastFix,
      isPassing: lastFixAt !== null && nowMs - Date.parse(lastFixAt) < MAX_FIX_AGE_MS,
      fix: {
        label: support.recheck,
        onPress: () => refresh.mutate(),
        isLoading: refresh.isPending,
      },
    },
    {
      name: 'unsentTrips',
      text: texts.unsentTrips,
      isPassing: diagnostics.unsentTripCount === 0,
      fix: hasTripToSend ? sendTrips : openTrips,
    },
    {
      name: 'connection',
      text: isOnline && ping.isError ? support.unreachable : texts.connection,
      isPassing: isOnline && !ping.isError,
      fix: { label: support.recheck, onPress: () => pingServer(), isLoading: ping.isPending },
    },
  ];
}
