import type { LocationObject } from 'expo-location';

import { calculateDistanceM } from '../../utils/geo';
import type { LocationFix } from '../locationSource';

const KMH_PER_MPS = 3.6;

export function toLocationFix({ timestamp, coords, mocked }: LocationObject): LocationFix {
  const { latitude, longitude, speed, accuracy } = coords;
  return {
    // iOS reports fractional milliseconds.
    timestampMs: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_MPS : null,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    isMocked: mocked ?? false,
  };
}

/** Returns a predicate that accepts a fix at least `minDistanceM` from the last accepted one. */
export function createDistanceFilter(minDistanceM: number): (fix: LocationFix) => boolean {
  let lastAcceptedFix: LocationFix | null = null;
  return (fix) => {
    if (lastAcceptedFix && calculateDistanceM(lastAcceptedFix, fix) < minDistanceM) return false;
    lastAcceptedFix = fix;
    return true;
  };
}
