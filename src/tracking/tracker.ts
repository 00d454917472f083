import type { PermissionSnapshot } from '../services/permissions';
import type { PendingTrip } from '../services/trackBuffer';
import type { Unsubscribe } from '../utils/createEmitter';

export type { PendingTrip };

/** When several reasons apply, the first of this list is reported. */
export type TrackingOffReason = 'signedOut' | 'paused' | 'locationService' | 'locationPermission';

export type TrackingState =
  | { status: 'off'; reason: TrackingOffReason }
  | { status: 'idle' }
  | { status: 'recording'; startMs: number };

/** Each field keeps its identity until its value changes, so it can be selected on its own. */
export interface TrackerSnapshot {
  state: TrackingState;
  /** Distance of the trip in progress; 0 unless `state.status` is `recording`. */
  liveDistanceKm: number;
  /** Null until the first read has finished. */
  permissions: PermissionSnapshot | null;
  isPaused: boolean;
  lastFixMs: number | null;
  /** True while writes to the buffer fail, for example on a full disk. */
  hasStorageFailure: boolean;
  /** The signed-in user's trips, oldest first. */
  pendingTrips: PendingTrip[];
}

/** Records and uploads trips. It runs without React, which only subscribes to it. */
export interface Tracker {
  getSnapshot(): TrackerSnapshot;
  subscribe(listener: () => void): Unsubscribe;
  /**
   * Fires once the server has scored or rejected a trip, before it leaves `pendingTrips`. A
   * background handler waits for a promise that `listener` returns, which must not reject.
   */
  subscribeToUploads(listener: (tripId: string) => unknown): Unsubscribe;
  /** Null stops tracking. Buffered trips stay with the user who recorded them. */
  setUserId(userId: string | null): Promise<void>;
  /** Pausing ends the trip in progress. The setting survives a restart. */
  setPaused(isPaused: boolean): Promise<void>;
  /** For the foreground: does what `tick` does, restarts the sources and retries uploads at once. */
  refresh(): Promise<void>;
  /** Re-reads the permissions, evaluates the timeouts and starts an upload if a retry is due. */
  tick(): Promise<void>;
  /** Resolves when the attempt ends; trips that failed to upload stay in `pendingTrips`. */
  uploadPendingTrips(): Promise<void>;
  discardPendingTrip(tripId: string): Promise<void>;
  /** Deletes the signed-in user's buffered trips and the trip in progress, and clears the pause. */
  clearLocalData(): Promise<void>;
}
