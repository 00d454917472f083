import type { LocationFix } from '../../src/services/locationSource';
import type { ActivitySample } from '../../src/services/motionSource';
import type { FakeLocationSource } from '../fakes/locationSource';
import type { FakeMotionSource } from '../fakes/motionSource';

/** What a phone's sensors reported, at full rate. */
export interface Recording {
  fixes: LocationFix[];
  activitySamples: ActivitySample[];
}

export type RecordingEntry = LocationFix | ActivitySample;

export interface FakeSources {
  locationSource: FakeLocationSource;
  motionSource: FakeMotionSource;
}

export function listEntries({ fixes, activitySamples }: Recording): RecordingEntry[] {
  return [...activitySamples, ...fixes].sort(
    (first, second) => first.timestampMs - second.timestampMs,
  );
}

export function emitEntry(sources: FakeSources, entry: RecordingEntry): Promise<void> {
  return 'activity' in entry
    ? sources.motionSource.emitSample(entry)
    : sources.locationSource.emitFix(entry);
}
