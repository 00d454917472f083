import type { FinishedTrip, TrackBuffer, TrackPoint } from '../../src/services/trackBuffer';

export interface FakeTrackBuffer extends TrackBuffer {
  /** While true, `saveRecording` rejects and changes nothing. */
  setDiskFull(isDiskFull: boolean): void;
}

export function createFakeTrackBuffer(): FakeTrackBuffer {
  const trips = new Map<string, FinishedTrip>();
  let recorderState: string | null = null;
  let draftPoints: TrackPoint[] = [];
  let isDiskFull = false;

  return {
    readRecorderState: async () => recorderState,
    readDraftPoints: async () => [...draftPoints],

    async saveRecording(change) {
      if (isDiskFull) throw new Error('database or disk is full');
      const draftStartMs = change.draftStartMs ?? Infinity;
      if ((draftPoints[0]?.timestampMs ?? Infinity) < draftStartMs) {
        draftPoints = draftPoints.filter(({ timestampMs }) => timestampMs >= draftStartMs);
      }
      change.newDraftPoints.forEach((point) => draftPoints.push(point));
      change.finishedTrips.forEach((finishedTrip) => trips.set(finishedTrip.trip.id, finishedTrip));
      recorderState = change.recorderState;
    },

    listTrips: async (userId) =>
      [...trips.values()]
        .filter((finishedTrip) => finishedTrip.userId === userId)
        .map(({ trip }) => trip)
        .sort((first, second) => first.startMs - second.startMs),

    readBatches: async (tripId) => trips.get(tripId)?.batches ?? [],

    async markTripRefused(tripId, refusalMessage) {
      const finishedTrip = trips.get(tripId);
      if (finishedTrip) finishedTrip.trip = { ...finishedTrip.trip, refusalMessage };
    },

    deleteTrip: async (tripId) => void trips.delete(tripId),

    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
