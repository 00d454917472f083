import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import { HOUR_MS } from '../../utils/time';
import {
  GAP_DISTANCE_M,
  GAP_DURATION_MS,
  PRECISE_ACCURACY_M,
  STATIONARY_SPEED_KMH,
} from './thresholds';

const MAX_WALKING_SPEED_KMH = 6;

export interface Segment {
  durationMs: number;
  distanceM: number;
  /** The part of `distanceM` that the accuracy of the two fixes cannot explain. */
  certainDistanceM: number;
  /** The speed implied by `certainDistanceM`. */
  certainSpeedKmh: number;
}

export function calculateSpeedKmh(distanceM: number, durationMs: number): number {
  return distanceM / 1000 / (durationMs / HOUR_MS);
}

export function isPrecise(point: TrackPoint): boolean {
  return (point.accuracyM ?? 0) <= PRECISE_ACCURACY_M;
}

export function measureSegment(from: TrackPoint, to: TrackPoint): Segment {
  const durationMs = to.timestampMs - from.timestampMs;
  const distanceM = calculateDistanceM(from, to);
  // Over a long interval, the error of a precise fix hardly changes the speed.
  const getErrorM = (point: TrackPoint) =>
    durationMs > GAP_DURATION_MS && isPrecise(point) ? 0 : (point.accuracyM ?? 0);
  const certainDistanceM = Math.max(0, distanceM - Math.hypot(getErrorM(from), getErrorM(to)));
  const certainSpeedKmh = calculateSpeedKmh(certainDistanceM, durationMs);
  return { durationMs, distanceM, certainDistanceM, certainSpeedKmh };
}

export function exceedsWalkingRange(from: TrackPoint, to: TrackPoint): boolean {
  const { certainDistanceM, certainSpeedKmh } = measureSegment(from, to);
  return certainDistanceM > GAP_DISTANCE_M && certainSpeedKmh > MAX_WALKING_SPEED_KMH;
}

/** Returns the distance between consecutive fixes, or 0 if it is drift at a standstill. */
export function calculateTravelledM(from: TrackPoint, to: TrackPoint): number {
  const { distanceM, durationMs } = measureSegment(from, to);
  const isDrift =
    durationMs <= GAP_DURATION_MS &&
    [from, to].every(({ speedKmh }) => speedKmh !== null && speedKmh < STATIONARY_SPEED_KMH);
  return isDrift ? 0 : distanceM;
}
