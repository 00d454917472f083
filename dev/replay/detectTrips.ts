import { randomUUID } from 'node:crypto';

import type { PendingTrip, TrackPoint } from '../../src/services/trackBuffer';
import { createTracker } from '../../src/tracking/createTracker';
import { SILENCE_TIMEOUT_MS } from '../../src/tracking/detection/thresholds';
import { createFakeLocationSource } from '../fakes/locationSource';
import { createFakeMotionSource } from '../fakes/motionSource';
import { GRANTED_PERMISSIONS } from '../fakes/permissions';
import { createFakeTrackBuffer } from '../fakes/trackBuffer';
import { emitEntry, listEntries, type Recording } from './recording';

export interface DetectedTrip extends PendingTrip {
  trackPoints: TrackPoint[];
}

export interface Detection {
  trips: DetectedTrip[];
  /** The share of the recording's duration spent at 1 s sampling. */
  activeSamplingRatio: number;
}

/** Runs the production tracker over `recording` on an offline phone, as in the background. */
export async function detectTrips(recording: Recording): Promise<Detection> {
  const entries = listEntries(recording);
  const startMs = entries[0]?.timestampMs ?? 0;
  const sources = {
    locationSource: createFakeLocationSource(),
    motionSource: createFakeMotionSource(),
  };
  const trackBuffer = createFakeTrackBuffer();
  let nowMs = startMs;
  const tracker = createTracker({
    ...sources,
    trackBuffer,
    clock: { now: () => nowMs },
    connectivity: { isOnline: () => false, subscribe: () => () => undefined },
    permissions: { getSnapshot: async () => GRANTED_PERMISSIONS },
    uploadTrip: async () => ({ status: 'unavailable' }),
    createId: randomUUID,
  });
  await tracker.setUserId('replay');

  let activeSamplingMs = 0;
  for (const entry of entries) {
    if (sources.locationSource.getSamplingMode() === 'active') {
      activeSamplingMs += entry.timestampMs - nowMs;
    }
    nowMs = entry.timestampMs;
    await emitEntry(sources, entry);
  }
  const activeSamplingRatio = activeSamplingMs / Math.max(1, nowMs - startMs);
  nowMs += SILENCE_TIMEOUT_MS + 1;
  await tracker.tick();

  const trips = await Promise.all(
    tracker.getSnapshot().pendingTrips.map(async (trip) => ({
      ...trip,
      trackPoints: (await trackBuffer.readBatches(trip.id)).flat(),
    })),
  );
  return { trips, activeSamplingRatio };
}
