import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import { HOUR_MS } from '../../utils/time';
import { GAP_DURATION_MS, PRECISE_ACCURACY_M, STATIONARY_SPEED_KMH } from './thresholds';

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
  const certainDistanceM = Math.max(0, distanceM - (from.accuracyM ?? 0) - (to.accuracyM ?? 0));
  const certainSpeedKmh = calculateSpeedKmh(certainDistanceM, durationMs);
  return { durationMs, distanceM, certainDistanceM, certainSpeedKmh };
}

/** Returns the distance between consecutive fixes, or 0 if it is drift at a standstill. */
export function calculateTravelledM(from: TrackPoint, to: TrackPoint): number {
  const { distanceM, durationMs } = measureSegment(from, to);
  const isDrift =
    durationMs <= GAP_DURATION_MS &&
    [from, to].every(({ speedKmh }) => speedKmh !== null && speedKmh < STATIONARY_SPEED_KMH);
  return isDrift ? 0 : distanceM;
}
