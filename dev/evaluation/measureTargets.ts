import type { LocationFix } from '../../src/services/locationSource';
import type { TrackPoint } from '../../src/services/trackBuffer';
import { isPrecise } from '../../src/tracking/detection/segment';
import { calculateDistanceM } from '../../src/utils/geo';
import type { DetectedTrip } from '../replay/detectTrips';
import {
  calculateOverlapMs,
  getExpectedMode,
  isMotorised,
  type Leg,
  type TripMode,
} from './groundTruth';

/** The server's result for a trip. */
export interface Assessment {
  isRejected: boolean;
  scoredDistanceKm: number;
  mode: TripMode;
}

export type AssessedTrip = DetectedTrip & Assessment;

export interface TrackResult {
  trackName: string;
  fixes: LocationFix[];
  legs: Leg[];
  trips: AssessedTrip[];
  activeSamplingRatio: number;
}

export interface Share {
  count: number;
  total: number;
}

/** A median or ratio is null if no recording provides a value for it. */
export interface Measurements {
  detectedLegs: Share;
  halfRecordedLegs: Share;
  falseTripCount: number;
  medianCarDistanceError: number | null;
  medianParkingErrorM: number | null;
  rejectedTrips: Share;
  rightModeLegs: Share;
  stationaryActiveRatio: number | null;
}

interface LegResult {
  leg: Leg;
  fixes: LocationFix[];
  /** The trips that overlap the leg, in time order. */
  trips: AssessedTrip[];
}

function calculateShare<Item>(items: Item[], predicate: (item: Item) => boolean): Share {
  return { count: items.filter(predicate).length, total: items.length };
}

function calculateMedian(values: number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item | undefined {
  return [...items].sort((first, second) => getCost(first) - getCost(second))[0];
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Adds up the segments of `points` that overlap the leg in time. */
function calculateLegDistanceKm(leg: Leg, points: TrackPoint[]): number {
  const distancesM = points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const overlapMs = calculateOverlapMs(leg, previous.timestampMs, point.timestampMs);
    return overlapMs > 0 ? calculateDistanceM(previous, point) : 0;
  });
  return sumValues(distancesM) / 1000;
}

function isHalfRecorded({ leg, fixes, trips }: LegResult): boolean {
  const recordedKm = sumValues(trips.map((trip) => calculateLegDistanceKm(leg, trip.trackPoints)));
  const expectedKm = leg.routeKm ?? calculateLegDistanceKm(leg, fixes.filter(isPrecise));
  return trips.length > 0 && recordedKm >= expectedKm / 2;
}

function calculateDistanceError({ leg, trips }: LegResult): number[] {
  const scoredKm = sumValues(trips.map((trip) => trip.scoredDistanceKm));
  return leg.routeKm ? [Math.abs(scoredKm - leg.routeKm) / leg.routeKm] : [];
}

function calculateParkingErrorM({ leg, fixes, trips }: LegResult): number[] {
  const endMs = Date.parse(leg.end);
  const endFix = findMinimum(fixes, (fix) => Math.abs(fix.timestampMs - endMs));
  const lastTrip = trips.at(-1);
  return endFix && lastTrip ? [calculateDistanceM(endFix, lastTrip.endCoordinate)] : [];
}

function hasRightMode({ leg, trips }: LegResult): boolean {
  const mainTrip = findMinimum(trips, (trip) => -calculateOverlapMs(leg, trip.startMs, trip.endMs));
  return mainTrip?.mode === getExpectedMode(leg);
}

function hasTimeOverlap(leg: Leg, trip: AssessedTrip): boolean {
  return calculateOverlapMs(leg, trip.startMs, trip.endMs) > 0;
}

function isStationaryTrack({ trackName }: TrackResult): boolean {
  return trackName.startsWith('stationary');
}

/** Returns the trips that overlap no ride. A recording without a log says nothing about them. */
function listFalseTrips(result: TrackResult): AssessedTrip[] {
  if (result.legs.length === 0 && !isStationaryTrack(result)) return [];
  const rides = result.legs.filter((leg) => getExpectedMode(leg) !== undefined);
  return result.trips.filter((trip) => !rides.some((leg) => hasTimeOverlap(leg, trip)));
}

export function measureTargets(results: TrackResult[]): Measurements {
  const rides = results.flatMap(({ legs, fixes, trips }) =>
    legs
      .filter((leg) => leg.complete !== false && getExpectedMode(leg) !== undefined)
      .map((leg) => ({ leg, fixes, trips: trips.filter((trip) => hasTimeOverlap(leg, trip)) })),
  );
  const motorisedLegs = rides.filter(({ leg }) => isMotorised(leg));
  const carLegs = rides.filter(({ leg }) => getExpectedMode(leg) === 'car');
  const falseTrips = results.flatMap(listFalseTrips);
  const realTrips = results.flatMap(({ trips }) => trips).filter((t) => !falseTrips.includes(t));
  const stationaryRatios = results.filter(isStationaryTrack).map((r) => r.activeSamplingRatio);

  return {
    detectedLegs: calculateShare(motorisedLegs, ({ trips }) => trips.length > 0),
    halfRecordedLegs: calculateShare(motorisedLegs, isHalfRecorded),
    falseTripCount: falseTrips.length,
    medianCarDistanceError: calculateMedian(carLegs.flatMap(calculateDistanceError)),
    medianParkingErrorM: calculateMedian(carLegs.flatMap(calculateParkingErrorM)),
    rejectedTrips: calculateShare(realTrips, (trip) => trip.isRejected),
    rightModeLegs: calculateShare(
      rides.filter(({ trips }) => trips.length > 0),
      hasRightMode,
    ),
    stationaryActiveRatio: stationaryRatios.length > 0 ? Math.max(...stationaryRatios) : null,
  };
}
