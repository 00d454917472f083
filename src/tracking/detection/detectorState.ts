import type { Activity } from '../../services/motionSource';
import type { TrackPoint } from '../../services/trackBuffer';

/** Running totals of the time spent in each activity. */
export interface ActivityTotals {
  cyclingMs: number;
  inVehicleMs: number;
}

/** The stretch of the draft that is, or may become, a trip. */
export interface Movement {
  startMs: number;
  /** Where the trip would end if nothing moved again: the tail after it is trimmed. */
  endMs: number;
  lastMovingMs: number;
  /** True from a moving fix until the vehicle first stands still. */
  isRolling: boolean;
  distanceM: number;
  fixCount: number;
  /** `DetectorState.activityTotals` at the first moving fix and at `endMs`. */
  startTotals: ActivityTotals;
  endTotals: ActivityTotals;
}

/** Plain JSON of bounded size, persisted after every step. */
export interface DetectorState {
  /** The latest instant of any event. */
  nowMs: number;
  lastPoint: TrackPoint | null;
  /** Null once a trip has covered it, so that the next trip cannot extend back to it. */
  lastPrecisePoint: TrackPoint | null;
  /** A fix far from `lastPoint`, held until the next fix confirms or contradicts it. */
  heldPoint: TrackPoint | null;
  /** The first of the consecutive fixes that no vehicle could have reached from `lastPoint`. */
  unreachableSinceMs: number | null;
  /** Fixes about 10 s apart that cover the last minute, oldest first. */
  checkpoints: TrackPoint[];
  /** Where the current standstill began. */
  stopPoint: TrackPoint | null;
  /** The last fix at a standstill, to which a movement is backfilled. */
  lastStationaryMs: number | null;
  aboveStartSpeedSinceMs: number | null;

  activity: Activity;
  activitySinceMs: number;
  activityTotals: ActivityTotals;
  /** When there was evidence of a ride since `lastPoint`, without a usable fix. */
  rideWithoutFix: { startMs: number; endMs: number } | null;

  /** When active sampling began; null while idle. */
  wakeMs: number | null;
  /** True once a start rule has been met. */
  isRecording: boolean;
  movement: Movement | null;
}

export const INITIAL_DETECTOR_STATE: DetectorState = {
  nowMs: 0,
  lastPoint: null,
  lastPrecisePoint: null,
  heldPoint: null,
  unreachableSinceMs: null,
  checkpoints: [],
  stopPoint: null,
  lastStationaryMs: null,
  aboveStartSpeedSinceMs: null,
  activity: 'unknown',
  activitySinceMs: 0,
  activityTotals: { cyclingMs: 0, inVehicleMs: 0 },
  rideWithoutFix: null,
  wakeMs: null,
  isRecording: false,
  movement: null,
};

/** The part of the draft that forms a trip, if it meets the minimums. */
export interface TripRange {
  startMs: number;
  endMs: number;
  isCyclingDominant: boolean;
  wasInVehicle: boolean;
}

/** The result of one event. The rule functions build it up on a private copy of the state. */
export interface DetectorStep {
  state: DetectorState;
  acceptedPoints: TrackPoint[];
  closedRanges: TripRange[];
}
