import type { TrackerSnapshot } from '../../tracking/tracker';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';

export type TrackingProblem =
  'paused' | 'locationService' | 'precision' | 'location' | 'storage' | 'motion';

function getTrackingProblem(snapshot: TrackerSnapshot): TrackingProblem | null {
  const { isPaused, permissions, hasStorageFailure } = snapshot;
  if (isPaused) return 'paused';
  if (permissions === null) return null;
  if (!permissions.isLocationServiceEnabled) return 'locationService';
  if (permissions.location.status === 'approximate') return 'precision';
  if (permissions.location.status !== 'always') return 'location';
  if (hasStorageFailure) return 'storage';
  // Last, because its message promises that trips are still recorded.
  return permissions.motion.status === 'granted' ? null : 'motion';
}

/** The problem that the user has to fix first, or null if tracking works fully. */
export function useTrackingProblem(): TrackingProblem | null {
  return useTrackerSnapshot(getTrackingProblem);
}
