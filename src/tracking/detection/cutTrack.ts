import type { TrackPoint } from '../../services/trackBuffer';
import { calculateDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import type { TripRange } from './detectorState';
import { calculateSpeedKmh, calculateTravelledM, isPrecise, measureSegment } from './segment';
import {
  GAP_DISTANCE_M,
  MIN_TRIP_DISTANCE_M,
  MIN_TRIP_DURATION_MS,
  MOVING_SPEED_KMH,
  STATIONARY_SPEED_KMH,
} from './thresholds';

/** 1 g, the grip of road tyres. */
const MAX_SPEED_CHANGE_KMH_PER_S = 35;
/** A vehicle does not stop and pull away again within this time. */
const MIN_STOP_DURATION_MS = 4 * SECOND_MS;

export interface Track {
  trackPoints: TrackPoint[];
  firstPoint: TrackPoint;
  lastPoint: TrackPoint;
  distanceM: number;
}

/** Keeps the precise fixes, and a coarse first or last fix where the ride had no better signal. */
function selectPoints(points: TrackPoint[]): TrackPoint[] {
  const precisePoints = points.filter(isPrecise);
  const isNeededEndpoint = (endpoint: TrackPoint, neighbor: TrackPoint | undefined) =>
    !neighbor || measureSegment(endpoint, neighbor).distanceM > GAP_DISTANCE_M;
  return points.filter(
    (point, index) =>
      isPrecise(point) ||
      (index === 0 && isNeededEndpoint(point, precisePoints[0])) ||
      (index === points.length - 1 && isNeededEndpoint(point, precisePoints.at(-1))),
  );
}

/** Android reports an unknown speed as 0, which the server would read as hard braking. */
function clearFalseZeroSpeed(point: TrackPoint, index: number, points: TrackPoint[]): TrackPoint {
  if (point.speedKmh !== 0) return point;
  const previous = points[index - 1] ?? point;
  const next = points[index + 1] ?? point;
  const { distanceM, durationMs } = measureSegment(previous, next);
  const isImpossibleChange = [previous, next].some((neighbor) => {
    const intervalS = Math.abs(neighbor.timestampMs - point.timestampMs) / SECOND_MS;
    return (neighbor.speedKmh ?? 0) > MAX_SPEED_CHANGE_KMH_PER_S * Math.max(1, intervalS);
  });
  const isDropout =
    durationMs < MIN_STOP_DURATION_MS &&
    [previous, next].every((neighbor) => (neighbor.speedKmh ?? 0) > STATIONARY_SPEED_KMH);
  const hasMoved = calculateSpeedKmh(distanceM, durationMs) > MOVING_SPEED_KMH;
  const isFalse = hasMoved || isDropout || isImpossibleChange;
  return isFalse ? { ...point, speedKmh: null } : point;
}

/** Returns the track of `range` as it is uploaded, or null if it is not a trip. */
export function cutTrack(draftPoints: TrackPoint[], range: TripRange): Track | null {
  const trackPoints = selectPoints(
    draftPoints.filter(
      ({ timestampMs }) => timestampMs >= range.startMs && timestampMs <= range.endMs,
    ),
  ).map(clearFalseZeroSpeed);
  const [firstPoint] = trackPoints;
  const lastPoint = trackPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const distanceM = trackPoints.reduce(
    (sumM, point, index) => sumM + calculateTravelledM(trackPoints[index - 1] ?? point, point),
    0,
  );
  const durationMs = lastPoint.timestampMs - firstPoint.timestampMs;
  if (distanceM < MIN_TRIP_DISTANCE_M || durationMs < MIN_TRIP_DURATION_MS) return null;

  // Indoors, Wi-Fi fixes can alternate between two positions, which adds up to a round trip.
  const hasRideEvidence =
    range.wasInVehicle || trackPoints.some(({ speedKmh }) => (speedKmh ?? 0) > MOVING_SPEED_KMH);
  const isRoundTrip = calculateDistanceM(firstPoint, lastPoint) < MIN_TRIP_DISTANCE_M;
  if (isRoundTrip && !hasRideEvidence) return null;
  return { trackPoints, firstPoint, lastPoint, distanceM };
}
