import type { PermissionSnapshot } from '../services/permissions';
import type { DetectorState } from './detection/detectorState';
import type { RecorderSettings } from './recorder';
import type { TrackerSnapshot, TrackingOffReason, TrackingState } from './tracker';

export const INITIAL_SNAPSHOT: TrackerSnapshot = {
  state: { status: 'idle' },
  liveDistanceKm: 0,
  permissions: null,
  isPaused: false,
  lastFixMs: null,
  hasStorageFailure: false,
  pendingTrips: [],
};

export function getOffReason(
  { userId, isPaused }: RecorderSettings,
  permissions: PermissionSnapshot | null,
): TrackingOffReason | null {
  if (userId === null) return 'signedOut';
  if (isPaused) return 'paused';
  if (permissions === null) return null;
  // This comes first because iOS reports the permission as denied while the switch is off.
  if (!permissions.isLocationServiceEnabled) return 'locationService';
  return permissions.location.status === 'always' ? null : 'locationPermission';
}

export function describeDetector(
  detector: DetectorState,
  offReason: TrackingOffReason | null,
): Pick<TrackerSnapshot, 'state' | 'liveDistanceKm' | 'lastFixMs'> {
  const { isRecording, movement, wakeMs, nowMs, lastPoint } = detector;
  const lastFixMs = lastPoint?.timestampMs ?? null;
  if (offReason === null && isRecording) {
    return {
      state: { status: 'recording', startMs: movement?.startMs ?? wakeMs ?? nowMs },
      liveDistanceKm: (movement?.distanceM ?? 0) / 1000,
      lastFixMs,
    };
  }
  const state: TrackingState = offReason
    ? { status: 'off', reason: offReason }
    : { status: 'idle' };
  return { state, liveDistanceKm: 0, lastFixMs };
}

/** Applies `changes`, keeping the identity of the snapshot and of each field that is unchanged. */
export function mergeSnapshot(
  snapshot: TrackerSnapshot,
  changes: Partial<TrackerSnapshot>,
): TrackerSnapshot {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(snapshot[key as keyof TrackerSnapshot]),
  );
  return changedEntries.length > 0
    ? { ...snapshot, ...Object.fromEntries(changedEntries) }
    : snapshot;
}
