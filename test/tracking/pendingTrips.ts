import type { Runtime } from '../../src/runtime/createRuntime';
import type { PendingTrip } from '../../src/tracking/tracker';
import { TEST_CREDENTIALS } from '../apiServer/routes/auth';

const START = { lat: 37.5759, lon: 126.9769 };
const END = { lat: 37.5342, lon: 126.9862 };

export function buildPendingTrip(overrides: Partial<PendingTrip> = {}): PendingTrip {
  return {
    id: 'pending-1',
    startMs: Date.parse('2027-01-11T09:21:00+09:00'),
    endMs: Date.parse('2027-01-11T09:33:00+09:00'),
    distanceKm: 4.2,
    endCoordinate: END,
    route: [START, END],
    isCyclingDominant: false,
    refusalMessage: null,
    ...overrides,
  };
}

/** Buffers `trip` for the signed-in user, as if an earlier run of the app had recorded it. */
export async function bufferTrip({ services, tracker }: Runtime, trip: PendingTrip) {
  await tracker.setUserId(null);
  await services.trackBuffer.saveRecording({
    recorderState: await services.trackBuffer.readRecorderState(),
    draftStartMs: null,
    newDraftPoints: [],
    finishedTrips: [
      {
        userId: TEST_CREDENTIALS.userId,
        trip,
        batches: [[{ ...END, timestampMs: trip.endMs, speedKmh: 0, accuracyM: 5 }]],
      },
    ],
  });
  await tracker.setUserId(TEST_CREDENTIALS.userId);
}
