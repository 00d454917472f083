import type { Coordinate } from '../utils/geo';
import type { LocationFix } from './locationSource';

export type TrackPoint = Omit<LocationFix, 'isMocked'>;

/** A finished trip that the server has not scored yet. */
export interface PendingTrip {
  id: string;
  startMs: number;
  endMs: number;
  /** The phone's estimate; the server computes the final distance. */
  distanceKm: number;
  endCoordinate: Coordinate;
  /** At most 64 coordinates, for a thumbnail. */
  route: Coordinate[];
  isCyclingDominant: boolean;
  /** The server's message if it refused the upload permanently. Such a trip is not retried. */
  refusalMessage: string | null;
}

export interface FinishedTrip {
  userId: string;
  trip: PendingTrip;
  /** Stored as uploaded, so a repeated upload sends identical batches. */
  batches: TrackPoint[][];
}

/** One step of the recorder. The draft is the log of recent fixes that trips are cut from. */
export interface RecordingChange {
  /** Serialized by the recorder; includes the id of the user who owns the draft. */
  recorderState: string;
  /** Stored draft points before this instant are deleted; null deletes all of them. */
  draftStartMs: number | null;
  /** Appended after the deletion. */
  newDraftPoints: TrackPoint[];
  finishedTrips: FinishedTrip[];
}

/** Durable storage for tracking. Each method is atomic, and calls run in the order made. */
export interface TrackBuffer {
  readRecorderState(): Promise<string | null>;
  /** In time order. */
  readDraftPoints(): Promise<TrackPoint[]>;
  saveRecording(change: RecordingChange): Promise<void>;
  /** Oldest first. */
  listTrips(userId: string): Promise<PendingTrip[]>;
  /** Empty if the trip does not exist. */
  readBatches(tripId: string): Promise<TrackPoint[][]>;
  markTripRefused(tripId: string, refusalMessage: string): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
}
