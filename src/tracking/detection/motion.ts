import type { TrackPoint } from '../../services/trackBuffer';
import { SECOND_MS } from '../../utils/time';
import type { DetectorState } from './detectorState';
import { calculateSpeedKmh, isPrecise, measureSegment } from './segment';
import {
  GAP_DISTANCE_M,
  GAP_DURATION_MS,
  MOVING_SPEED_KMH,
  SILENCE_TIMEOUT_MS,
  START_DURATION_MS,
  START_SPEED_KMH,
  STATIONARY_SPEED_KMH,
  STATIONARY_TIMEOUT_MS,
  UNDERGROUND_EXTENSION_MS,
} from './thresholds';

/** Positions closer together in time than this give a speed that is mostly noise. */
const CHECKPOINT_INTERVAL_MS = 9 * SECOND_MS;
/** The speed of a single fix varies with the stride, so it peaks above the net speed of a walk. */
const MAX_WALKING_FIX_SPEED_KMH = 7.5;
const MAX_WALKING_NET_SPEED_KMH = 6.5;

export function isOnFoot({ activity }: DetectorState): boolean {
  return activity === 'walking' || activity === 'running';
}

export function addCheckpoint(checkpoints: TrackPoint[], point: TrackPoint): TrackPoint[] {
  const newest = checkpoints.at(-1);
  if (newest && point.timestampMs - newest.timestampMs < CHECKPOINT_INTERVAL_MS) return checkpoints;
  const oldestNeeded = findCheckpoint(checkpoints, point, START_DURATION_MS);
  return [...checkpoints.slice(oldestNeeded ? checkpoints.indexOf(oldestNeeded) : 0), point];
}

/** Returns the newest checkpoint that is at least `minAgeMs` older than `point`. */
function findCheckpoint(checkpoints: TrackPoint[], point: TrackPoint, minAgeMs: number) {
  return checkpoints.findLast(({ timestampMs }) => point.timestampMs - timestampMs >= minAgeMs);
}

/** Returns the reported speed, or the speed from positions if it is missing or a doubtful 0. */
export function estimateSpeedKmh(state: DetectorState, point: TrackPoint): number {
  if (point.speedKmh) return point.speedKmh;
  const checkpoint = findCheckpoint(state.checkpoints, point, CHECKPOINT_INTERVAL_MS);
  if (!checkpoint || !state.lastPoint) return 0;
  const { distanceM, durationMs } = measureSegment(state.lastPoint, point);
  const isStandingStill = calculateSpeedKmh(distanceM, durationMs) < STATIONARY_SPEED_KMH;
  return isStandingStill ? 0 : measureSegment(checkpoint, point).certainSpeedKmh;
}

/** Returns the speed of the displacement since a recent checkpoint, or null if there is none. */
function calculateNetSpeedKmh(state: DetectorState, point: TrackPoint): number | null {
  const checkpoint = findCheckpoint(state.checkpoints, point, CHECKPOINT_INTERVAL_MS);
  if (!checkpoint) return null;
  const { distanceM, durationMs } = measureSegment(checkpoint, point);
  return calculateSpeedKmh(distanceM, durationMs);
}

export function isFasterThanWalking(state: DetectorState, point: TrackPoint): boolean {
  if (point.speedKmh) return point.speedKmh > MAX_WALKING_FIX_SPEED_KMH;
  return (calculateNetSpeedKmh(state, point) ?? 0) > MAX_WALKING_NET_SPEED_KMH;
}

/** Whether a speed after a standstill is noise on a walk, which must not extend the trip. */
export function isSpeedSpike(state: DetectorState, point: TrackPoint): boolean {
  const netSpeedKmh = calculateNetSpeedKmh(state, point);
  if (netSpeedKmh === null || state.movement?.isRolling !== false) return false;
  const hasMoved = netSpeedKmh > MOVING_SPEED_KMH;
  const isSustained = (state.lastPoint?.speedKmh ?? 0) > MOVING_SPEED_KMH && !isOnFoot(state);
  return !hasMoved && !isSustained && state.activity !== 'inVehicle';
}

/** Whether the net displacement of at least the last 60 s averages above the start speed. */
export function hasStartDisplacement(state: DetectorState, point: TrackPoint): boolean {
  const checkpoint = findCheckpoint(state.checkpoints, point, START_DURATION_MS);
  return !!checkpoint && measureSegment(checkpoint, point).certainSpeedKmh > START_SPEED_KMH;
}

/** Whether the time without fixes between `state.lastPoint` and `point` was part of a ride. */
export function isRideGap(state: DetectorState, point: TrackPoint, isMoving: boolean): boolean {
  const { lastPoint, rideWithoutFix, movement } = state;
  if (!lastPoint) return false;
  const gap = measureSegment(lastPoint, point);
  const isSignalBack = movement?.isRolling && !isPrecise(lastPoint) && isPrecise(point);
  if (state.isRecording && isSignalBack && gap.durationMs < STATIONARY_TIMEOUT_MS) return true;
  if (gap.durationMs < CHECKPOINT_INTERVAL_MS || gap.durationMs > SILENCE_TIMEOUT_MS) return false;
  if (gap.certainSpeedKmh > MOVING_SPEED_KMH) return true;
  if (gap.durationMs <= GAP_DURATION_MS || gap.certainDistanceM <= GAP_DISTANCE_M) return false;

  // Waiting on a platform and walking to the exit lower the average speed of an underground ride.
  const rideInstantsMs = [
    ...(state.isRecording && movement?.isRolling ? [lastPoint.timestampMs] : []),
    ...(rideWithoutFix ? [rideWithoutFix.startMs, rideWithoutFix.endMs] : []),
    ...(isMoving && isPrecise(point) ? [point.timestampMs] : []),
  ];
  return (
    Math.min(...rideInstantsMs) - lastPoint.timestampMs <= UNDERGROUND_EXTENSION_MS &&
    point.timestampMs - Math.max(...rideInstantsMs) <= UNDERGROUND_EXTENSION_MS
  );
}
