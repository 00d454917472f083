import type { PendingTrip, TrackBuffer, TrackPoint } from '../services/trackBuffer';

export interface TripUpload {
  userId: string;
  tripId: string;
  batches: TrackPoint[][];
  isCyclingDominant: boolean;
}

export type UploadResult =
  | { status: 'uploaded' }
  /** Sending the same trip again would get the same answer. */
  | { status: 'refused'; message: string }
  /** The server failed on this trip; it may accept the next one. */
  | { status: 'serverError' }
  /** No trip can be sent now: no connection, no session for `userId`, or a rate limit. */
  | { status: 'unavailable' };

/** Sends a trip with the credentials of `upload.userId`. Safe to repeat. */
export type UploadTrip = (upload: TripUpload) => Promise<UploadResult>;

export interface UploadQueueOptions {
  trackBuffer: TrackBuffer;
  uploadTrip: UploadTrip;
  getUserId(): string | null;
  onUploaded(tripId: string): void;
  /** Called after a trip was deleted from the buffer or marked as refused. */
  onTripsChanged(): Promise<void>;
}

export interface UploadQueue {
  /** Uploads the current user's trips, oldest first. Concurrent calls share one run. */
  drain(): Promise<void>;
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { trackBuffer, uploadTrip, getUserId, onUploaded, onTripsChanged } = options;
  let currentRun: Promise<void> | null = null;
  let isPassRequested = false;

  /** Resolves to whether the queue can continue with the next trip. */
  async function uploadPendingTrip(userId: string, trip: PendingTrip): Promise<boolean> {
    const batches = await trackBuffer.readBatches(trip.id);
    if (getUserId() !== userId) return false;
    const wasDiscarded = batches.length === 0;
    if (wasDiscarded) return true;

    const { id: tripId, isCyclingDominant } = trip;
    const result = await uploadTrip({ userId, tripId, batches, isCyclingDominant });
    switch (result.status) {
      case 'unavailable':
        return false;
      case 'serverError':
        return true;
      case 'refused':
        await trackBuffer.markTripRefused(tripId, result.message);
        break;
      case 'uploaded':
        onUploaded(tripId);
        await trackBuffer.deleteTrip(tripId);
    }
    await onTripsChanged();
    return true;
  }

  async function runPass(): Promise<void> {
    const userId = getUserId();
    if (userId === null) return;
    for (const trip of await trackBuffer.listTrips(userId)) {
      if (trip.refusalMessage === null && !(await uploadPendingTrip(userId, trip))) return;
    }
  }

  async function runRequestedPasses(): Promise<void> {
    try {
      while (isPassRequested) {
        isPassRequested = false;
        await runPass();
      }
    } finally {
      currentRun = null;
    }
  }

  return {
    drain() {
      // A running pass has already listed its trips, so a newer trip needs another pass.
      isPassRequested = true;
      currentRun ??= runRequestedPasses();
      return currentRun;
    },
  };
}
