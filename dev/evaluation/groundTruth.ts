export interface Leg {
  mode: string;
  start: string;
  end: string;
  /** False for a leg that the recording covers only in part. */
  complete?: boolean;
  /** Length of the planned route. */
  routeKm?: number;
}

/** The contents of `ground-truth.json`: the logged legs by track name. */
export type GroundTruth = Record<string, Leg[]>;

export type TripMode = 'car' | 'transit' | 'other';

const TRIP_MODE_BY_LEG_MODE: Record<string, TripMode> = {
  CAR: 'car',
  BUS: 'transit',
  SUBWAY: 'transit',
  TRAIN: 'transit',
  TRAM: 'transit',
  LIGHT_RAIL: 'transit',
  BICYCLING: 'other',
  E_BIKE: 'other',
  ESCOOTER: 'other',
};

/** Returns undefined for walking and waiting, which must create no trip. */
export function getExpectedMode(leg: Leg): TripMode | undefined {
  return TRIP_MODE_BY_LEG_MODE[leg.mode];
}

export function isMotorised(leg: Leg): boolean {
  const mode = getExpectedMode(leg);
  return mode === 'car' || mode === 'transit';
}

export function calculateOverlapMs(leg: Leg, startMs: number, endMs: number): number {
  return Math.max(
    0,
    Math.min(endMs, Date.parse(leg.end)) - Math.max(startMs, Date.parse(leg.start)),
  );
}
