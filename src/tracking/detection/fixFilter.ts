import type { LocationFix } from '../../services/locationSource';
import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import { calculateSpeedKmh, measureSegment } from './segment';

/** Below the server's limit of 200 km/h, so that an accepted jump does not reject the trip. */
const MAX_UNREPORTED_SPEED_KMH = 180;
const REPORTED_SPEED_TOLERANCE = 1.25;
const MAX_POSITION_TOLERANCE_M = 100;

/** Returns null for a mocked or malformed fix. An invalid speed or accuracy becomes null. */
export function toTrackPoint(fix: LocationFix): TrackPoint | null {
  const { timestampMs, lat, lon, speedKmh, accuracyM } = fix;
  const isWellFormed = Number.isFinite(timestampMs) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (fix.isMocked || !isWellFormed) return null;
  return {
    timestampMs: Math.round(timestampMs),
    lat,
    lon,
    speedKmh: speedKmh !== null && Number.isFinite(speedKmh) && speedKmh >= 0 ? speedKmh : null,
    accuracyM: accuracyM !== null && accuracyM > 0 ? accuracyM : null,
  };
}

/** Whether no vehicle could have moved from `previous` to `point` in the time between them. */
export function isUnreachable(previous: TrackPoint, point: TrackPoint): boolean {
  const { durationMs, distanceM, certainDistanceM } = measureSegment(previous, point);
  const minDistanceM = Math.max(certainDistanceM, distanceM - MAX_POSITION_TOLERANCE_M);
  const maxSpeedKmh = Math.max(
    MAX_UNREPORTED_SPEED_KMH,
    (point.speedKmh ?? 0) * REPORTED_SPEED_TOLERANCE,
  );
  return calculateSpeedKmh(minDistanceM, durationMs) > maxSpeedKmh;
}

/** Whether `next` is back near `previous`, which makes `jump` an isolated outlier. */
export function isContradicted(previous: TrackPoint, jump: TrackPoint, next: TrackPoint): boolean {
  const returnDistanceM = calculateDistanceM(previous, next);
  return (
    returnDistanceM < calculateDistanceM(jump, next) &&
    returnDistanceM < calculateDistanceM(previous, jump)
  );
}
