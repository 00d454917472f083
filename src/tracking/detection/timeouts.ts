import type { DetectorState, DetectorStep } from './detectorState';
import { isOnFoot } from './motion';
import { closeMovement } from './movement';
import { isPrecise } from './segment';
import {
  FALSE_WAKE_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  START_DURATION_MS,
  STATIONARY_TIMEOUT_MS,
  UNDERGROUND_EXTENSION_MS,
  WALKING_TIMEOUT_MS,
} from './thresholds';

function hasStationaryTimeoutElapsed(state: DetectorState): boolean {
  const { stopPoint, lastPoint, nowMs } = state;
  if (!stopPoint || !lastPoint) return false;
  const sinceMs = Math.max(stopPoint.timestampMs, state.wakeMs ?? 0);
  const isObserved =
    isPrecise(lastPoint) && lastPoint.timestampMs - sinceMs >= STATIONARY_TIMEOUT_MS;
  // A train that leaves a station for a tunnel also has a last speed of 0.
  const mayBeRiding = state.activity === 'inVehicle' || state.rideWithoutFix !== null;
  return isObserved || (!mayBeRiding && nowMs - sinceMs >= STATIONARY_TIMEOUT_MS);
}

function hasWalkingTimeoutElapsed(state: DetectorState): boolean {
  if (!isOnFoot(state)) return false;
  const sinceMs = Math.max(state.activitySinceMs, state.movement?.lastMovingMs ?? 0);
  // A ride that ends without signal waits for the first usable fix after it.
  const hasSignal = (state.lastPoint?.timestampMs ?? 0) >= sinceMs;
  return state.nowMs - sinceMs >= (hasSignal ? WALKING_TIMEOUT_MS : UNDERGROUND_EXTENSION_MS);
}

/** Runs before an event is applied, because that event may be the one that ends `inVehicle`. */
export function applyVehicleStartRule(state: DetectorState): void {
  const { activity, activitySinceMs, nowMs, wakeMs } = state;
  if (wakeMs !== null && activity === 'inVehicle' && nowMs - activitySinceMs >= START_DURATION_MS) {
    state.isRecording = true;
  }
}

/** Closes a trip that nothing has extended for an hour, whatever the next event says. */
export function applySilenceTimeout(step: DetectorStep): void {
  const { movement, wakeMs, nowMs } = step.state;
  const lastProgressMs = movement?.endMs ?? wakeMs;
  if (lastProgressMs !== null && nowMs - lastProgressMs > SILENCE_TIMEOUT_MS) closeMovement(step);
}

/** Applies the rules that depend on elapsed time, at `state.nowMs`. */
export function applyTimeouts(step: DetectorStep): void {
  const { state } = step;
  const { nowMs, wakeMs, movement } = state;
  if (state.isRecording) {
    if (hasStationaryTimeoutElapsed(state) || hasWalkingTimeoutElapsed(state)) closeMovement(step);
    return;
  }
  if (movement && nowMs - movement.lastMovingMs >= FALSE_WAKE_TIMEOUT_MS) state.movement = null;
  if (wakeMs !== null && nowMs - wakeMs >= FALSE_WAKE_TIMEOUT_MS) state.wakeMs = null;
}
