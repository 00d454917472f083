import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import { MINUTE_MS } from '../../utils/time';
import type { DetectorState, DetectorStep, Movement } from './detectorState';
import {
  addCheckpoint,
  estimateSpeedKmh,
  hasStartDisplacement,
  isFasterThanWalking,
  isRideGap,
  isSpeedSpike,
} from './motion';
import { calculateTravelledM, isPrecise, exceedsWalkingRange } from './segment';
import {
  MANEUVER_DURATION_MS,
  MAX_TRIP_DURATION_MS,
  MAX_TRIP_FIX_COUNT,
  MOVING_SPEED_KMH,
  SILENCE_TIMEOUT_MS,
  START_DURATION_MS,
  START_SPEED_KMH,
  STATIONARY_SPEED_KMH,
  STATIONARY_TIMEOUT_MS,
  UNDERGROUND_EXTENSION_MS,
} from './thresholds';

/** A phone at rest reports speeds above 3 km/h now and then, but stays inside this radius. */
const STOP_RADIUS_M = 20;
/** A smooth rail ride can report no `inVehicle` at all, so a brief `cycling` would outlast it. */
const MIN_CYCLING_SHARE = 0.15;
/** How long `inVehicle` can outlast a ride while the user is already walking away. */
const MAX_ACTIVITY_LAG_MS = 3 * MINUTE_MS;

function isCyclingDominant({ startMs, endMs, startTotals, endTotals }: Movement): boolean {
  const cyclingMs = endTotals.cyclingMs - startTotals.cyclingMs;
  const inVehicleMs = endTotals.inVehicleMs - startTotals.inVehicleMs;
  return cyclingMs > inVehicleMs && cyclingMs >= (endMs - startMs) * MIN_CYCLING_SHARE;
}

/** Ends the movement, reports it if it was a trip, and returns to idle sampling. */
export function closeMovement({ state, closedRanges }: DetectorStep): void {
  const { movement } = state;
  if (movement && state.isRecording) {
    state.lastPrecisePoint = null;
    closedRanges.push({
      startMs: movement.startMs,
      endMs: movement.endMs,
      isCyclingDominant: isCyclingDominant(movement),
      wasInVehicle: movement.endTotals.inVehicleMs > movement.startTotals.inVehicleMs,
    });
  }
  state.movement = null;
  state.isRecording = false;
  state.wakeMs = null;
  state.lastStationaryMs = null;
}

/** Returns the instant at which a movement first seen at `timestampMs` began. */
export function getBackfillStartMs(state: DetectorState, timestampMs: number): number {
  const recentInstantsMs = [state.lastStationaryMs, state.lastPoint?.timestampMs ?? null].filter(
    (instantMs) => instantMs !== null && timestampMs - instantMs <= MANEUVER_DURATION_MS,
  );
  return recentInstantsMs[0] ?? timestampMs;
}

/** Returns the precise fix to which a movement from `startMs` could still be extended. */
export function findEntryPoint(state: DetectorState, startMs: number): TrackPoint | null {
  const { lastPrecisePoint } = state;
  const ageMs = startMs - (lastPrecisePoint?.timestampMs ?? Infinity);
  return ageMs > 0 && ageMs <= UNDERGROUND_EXTENSION_MS ? lastPrecisePoint : null;
}

function createMovement(state: DetectorState, startMs: number): Movement {
  return {
    startMs,
    endMs: startMs,
    lastMovingMs: startMs,
    isRolling: true,
    distanceM: 0,
    fixCount: 0,
    startTotals: state.activityTotals,
    endTotals: state.activityTotals,
  };
}

function updateStop(state: DetectorState, point: TrackPoint, speedKmh: number): void {
  const { stopPoint } = state;
  const isStationary = speedKmh < STATIONARY_SPEED_KMH;
  if (stopPoint) {
    const radiusM = STOP_RADIUS_M + (stopPoint.accuracyM ?? 0) + (point.accuracyM ?? 0);
    if (calculateDistanceM(stopPoint, point) > radiusM) state.stopPoint = null;
  }
  if (isStationary) {
    state.stopPoint ??= point;
    state.lastStationaryMs = point.timestampMs;
  }
}

/** Extends the trip over slow driving, which ends at a standstill; a walk away from it does not. */
function followSlowFix(state: DetectorState, point: TrackPoint, speedKmh: number): void {
  if (!isPrecise(point)) return;
  const isStationary = speedKmh < STATIONARY_SPEED_KMH;
  // A batched or cached fix can be older than the current activity.
  const isInVehicle = state.activity === 'inVehicle' && point.timestampMs >= state.activitySinceMs;
  if (isInVehicle && state.wakeMs !== null && !state.stopPoint) {
    state.movement ??= createMovement(state, getBackfillStartMs(state, point.timestampMs));
  }
  const { movement } = state;
  if (!movement) return;
  if (isInVehicle && !isStationary && isFasterThanWalking(state, point)) {
    movement.isRolling = true;
    movement.lastMovingMs = point.timestampMs;
  }
  const isManeuvering =
    movement.isRolling && point.timestampMs - movement.lastMovingMs <= MANEUVER_DURATION_MS;
  const slowRideMs = point.timestampMs - Math.max(movement.lastMovingMs, state.activitySinceMs);
  const hasCrawled = isInVehicle && state.stopPoint === point && slowRideMs > MAX_ACTIVITY_LAG_MS;
  if (isStationary && (isManeuvering || hasCrawled)) {
    movement.endMs = point.timestampMs;
    movement.endTotals = state.activityTotals;
  }
  movement.isRolling = isManeuvering && !isStationary;
}

function followMovingFix(state: DetectorState, point: TrackPoint, startMs: number): void {
  const movement = (state.movement ??= createMovement(state, startMs));
  // Coarse fixes in a tunnel are too imprecise to show the first part of a ride on their own.
  const entryPoint = findEntryPoint(state, movement.startMs);
  if (entryPoint && exceedsWalkingRange(entryPoint, point))
    movement.startMs = entryPoint.timestampMs;
  movement.endMs = point.timestampMs;
  movement.lastMovingMs = point.timestampMs;
  movement.endTotals = state.activityTotals;
  movement.isRolling = true;
  state.stopPoint = null;
  state.wakeMs ??= point.timestampMs;
}

function applyStartRules(state: DetectorState, point: TrackPoint, speedKmh: number): void {
  state.aboveStartSpeedSinceMs =
    speedKmh > START_SPEED_KMH ? (state.aboveStartSpeedSinceMs ?? point.timestampMs) : null;
  const hasHeldStartSpeed =
    point.timestampMs - (state.aboveStartSpeedSinceMs ?? Infinity) >= START_DURATION_MS;
  if (state.movement && (hasHeldStartSpeed || hasStartDisplacement(state, point))) {
    state.isRecording = true;
    state.wakeMs ??= point.timestampMs;
  }
}

function splitOversizedTrip(step: DetectorStep, point: TrackPoint): void {
  const { state } = step;
  const { movement, isRecording, wakeMs } = state;
  if (!movement) return;
  const isOversized =
    point.timestampMs - movement.startMs > MAX_TRIP_DURATION_MS ||
    movement.fixCount >= MAX_TRIP_FIX_COUNT;
  if (!isOversized) return;
  closeMovement(step);
  Object.assign(state, { isRecording, wakeMs, movement: createMovement(state, movement.endMs) });
}

/** Applies a fix that passed the filters. */
export function acceptPoint(step: DetectorStep, point: TrackPoint): void {
  const { state } = step;
  const { lastPoint } = state;
  const silenceMs = point.timestampMs - (lastPoint?.timestampMs ?? point.timestampMs);
  if (silenceMs > SILENCE_TIMEOUT_MS) state.checkpoints = [];

  const speedKmh = estimateSpeedKmh(state, point);
  // During a trip a coarse fix can show progress, but it is too imprecise to show a standstill.
  const isCoarseInTrip = state.isRecording && !isPrecise(point);
  const isMoving = speedKmh > MOVING_SPEED_KMH && !isSpeedSpike(state, point);
  const endsRideGap = isRideGap(state, point, isMoving);
  if (isCoarseInTrip && !endsRideGap) {
    const lastProgressMs = Math.max(lastPoint?.timestampMs ?? 0, state.wakeMs ?? 0);
    if (point.timestampMs - lastProgressMs < UNDERGROUND_EXTENSION_MS) return;
    closeMovement(step);
  }
  if (silenceMs >= STATIONARY_TIMEOUT_MS && !endsRideGap) {
    if (state.movement) closeMovement(step);
    state.stopPoint = null;
    state.aboveStartSpeedSinceMs = null;
  }
  splitOversizedTrip(step, point);

  if (lastPoint && endsRideGap) {
    followMovingFix(state, point, lastPoint.timestampMs);
  } else if (isMoving) {
    followMovingFix(state, point, getBackfillStartMs(state, point.timestampMs));
  }
  if (!isMoving && !(isCoarseInTrip && endsRideGap)) {
    updateStop(state, point, speedKmh);
    followSlowFix(state, point, speedKmh);
  }
  applyStartRules(state, point, speedKmh);

  if (state.movement && lastPoint && lastPoint.timestampMs >= state.movement.startMs) {
    state.movement.distanceM += calculateTravelledM(lastPoint, point);
    state.movement.fixCount += 1;
  }
  state.checkpoints = addCheckpoint(state.checkpoints, point);
  state.lastPoint = point;
  if (isPrecise(point)) state.lastPrecisePoint = point;
  state.rideWithoutFix = null;
  step.acceptedPoints.push(point);
}
