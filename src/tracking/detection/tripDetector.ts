import type { LocationFix, SamplingMode } from '../../services/locationSource';
import type { ActivitySample } from '../../services/motionSource';
import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import type { DetectorState, DetectorStep } from './detectorState';
import { isContradicted, isUnreachable, toTrackPoint } from './fixFilter';
import { acceptPoint, closeMovement, findEntryPoint, getBackfillStartMs } from './movement';
import { measureSegment } from './segment';
import {
  FALSE_WAKE_TIMEOUT_MS,
  GAP_DISTANCE_M,
  MOVING_SPEED_KMH,
  UNREACHABLE_TIMEOUT_MS,
  USABLE_ACCURACY_M,
} from './thresholds';
import { applySilenceTimeout, applyTimeouts, applyVehicleStartRule } from './timeouts';

export type DetectorEvent =
  | ({ type: 'fix' } & LocationFix)
  | ({ type: 'activity' } & ActivitySample)
  /** Activity is not available, so the last one must not stay in effect. */
  | { type: 'activityLoss'; timestampMs: number }
  | { type: 'tick'; timestampMs: number };

function beginStep(state: DetectorState): DetectorStep {
  const movement = state.movement && { ...state.movement };
  return { state: { ...state, movement }, acceptedPoints: [], closedRanges: [] };
}

function recordRideWithoutFix(state: DetectorState, startMs: number, endMs: number): void {
  state.rideWithoutFix = { startMs: state.rideWithoutFix?.startMs ?? startMs, endMs };
}

function advanceTime(state: DetectorState, timestampMs: number): void {
  if (!(timestampMs > state.nowMs)) return;
  const elapsedMs = timestampMs - state.nowMs;
  const { activity, activityTotals } = state;
  state.activityTotals = {
    cyclingMs: activityTotals.cyclingMs + (activity === 'cycling' ? elapsedMs : 0),
    inVehicleMs: activityTotals.inVehicleMs + (activity === 'inVehicle' ? elapsedMs : 0),
  };
  if (activity === 'inVehicle') recordRideWithoutFix(state, state.nowMs, timestampMs);
  state.nowMs = timestampMs;
}

function applyActivity(state: DetectorState, { activity, timestampMs }: ActivitySample): void {
  if (activity === 'unknown' || timestampMs < state.activitySinceMs) return;
  if (activity !== state.activity) {
    state.activity = activity;
    state.activitySinceMs = timestampMs;
  }
  if (activity === 'inVehicle') state.wakeMs ??= state.nowMs;
}

function releaseHeldPoint(step: DetectorStep, next: TrackPoint | null): void {
  const { lastPoint, heldPoint } = step.state;
  if (!lastPoint || !heldPoint) return;
  step.state.heldPoint = null;
  if (!next || !isContradicted(lastPoint, heldPoint, next)) acceptPoint(step, heldPoint);
}

/** Ends the trip before a jump, because the server rejects a trip that contains one. */
function resetPosition(step: DetectorStep): void {
  closeMovement(step);
  const { state } = step;
  state.lastPoint = null;
  state.lastPrecisePoint = null;
  state.stopPoint = null;
  state.checkpoints = [];
}

function applyFix(step: DetectorStep, fix: LocationFix): void {
  const { state } = step;
  const point = toTrackPoint(fix);
  const newestPoint = state.heldPoint ?? state.lastPoint;
  if (!point || (newestPoint && point.timestampMs <= newestPoint.timestampMs)) return;

  if ((point.accuracyM ?? 0) > USABLE_ACCURACY_M) {
    // A cell tower position is no track point, but it can show that a train has left.
    if (newestPoint && measureSegment(newestPoint, point).certainSpeedKmh > MOVING_SPEED_KMH) {
      recordRideWithoutFix(state, point.timestampMs, point.timestampMs);
    }
    return;
  }

  releaseHeldPoint(step, point);
  if (state.lastPoint && isUnreachable(state.lastPoint, point)) {
    state.unreachableSinceMs ??= point.timestampMs;
    if (point.timestampMs - state.unreachableSinceMs < UNREACHABLE_TIMEOUT_MS) return;
    resetPosition(step);
  }
  state.unreachableSinceMs = null;

  const { lastPoint } = state;
  if (lastPoint && calculateDistanceM(lastPoint, point) > GAP_DISTANCE_M) {
    state.heldPoint = point;
    // At idle sampling the deciding fix might never arrive.
    state.wakeMs ??= point.timestampMs;
  } else {
    acceptPoint(step, point);
  }
}

/** Applies one event in constant time. Pure: `state` is not modified. */
export function advanceDetector(state: DetectorState, event: DetectorEvent): DetectorStep {
  const step = beginStep(state);
  advanceTime(step.state, event.timestampMs);
  const { heldPoint, nowMs } = step.state;
  if (heldPoint && nowMs - heldPoint.timestampMs >= FALSE_WAKE_TIMEOUT_MS) {
    releaseHeldPoint(step, null);
  }
  if (!step.state.heldPoint) applySilenceTimeout(step);
  applyVehicleStartRule(step.state);

  if (event.type === 'fix') applyFix(step, event);
  if (event.type === 'activity') applyActivity(step.state, event);
  if (event.type === 'activityLoss') step.state.activity = 'unknown';

  // A held fix may continue the trip, so no timeout is decided before it is.
  if (!step.state.heldPoint) applyTimeouts(step);
  return step;
}

/** Ends the trip in progress because tracking stops. */
export function flushDetector(state: DetectorState): DetectorStep {
  const step = beginStep(state);
  releaseHeldPoint(step, null);
  closeMovement(step);
  return step;
}

export function getSamplingMode(state: DetectorState): SamplingMode {
  return state.wakeMs === null ? 'idle' : 'active';
}

/** Returns the earliest accepted fix that can still become part of a trip, or null if none. */
export function getDraftStartMs(state: DetectorState): number | null {
  if (!state.lastPoint) return null;
  const startMs = state.movement?.startMs ?? getBackfillStartMs(state, state.lastPoint.timestampMs);
  return findEntryPoint(state, startMs)?.timestampMs ?? startMs;
}
