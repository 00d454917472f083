import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchParkingSpot, type ParkingSpot } from '../../api/trips';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import type { PendingTrip } from '../../tracking/tracker';
import type { Coordinate } from '../../utils/geo';
import { useSettledPendingTrips } from '../trips/useSettledPendingTrips';
import { useRuntime } from '../useRuntime';

export interface ParkingLocation {
  tripId: string;
  coordinate: Coordinate;
  timeMs: number;
  /** False for the end of a trip that the server has not scored, which may not be a car trip. */
  isConfirmed: boolean;
}

interface Parking {
  query: UseQueryResult<ParkingSpot | null>;
  /** The unconfirmed location, if there is one, and then the saved spot. */
  locations: ParkingLocation[];
}

export function useParking(): Parking {
  const { api } = useRuntime();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['parking'],
    queryFn: () => fetchParkingSpot(api),
  });
  const pendingTrips = useSettledPendingTrips(query.isFetching);
  return { query, locations: listLocations(query.data ?? null, pendingTrips) };
}

function listLocations(spot: ParkingSpot | null, pendingTrips: PendingTrip[]): ParkingLocation[] {
  const savedLocation = spot && {
    tripId: spot.tripId,
    coordinate: { lat: spot.lat, lon: spot.lon },
    timeMs: Date.parse(spot.savedAt),
    isConfirmed: true,
  };
  const newerTrip = pendingTrips.findLast(
    (trip) => !trip.isCyclingDominant && trip.endMs > (savedLocation?.timeMs ?? 0),
  );
  const unconfirmedLocation = newerTrip && {
    tripId: newerTrip.id,
    coordinate: newerTrip.endCoordinate,
    timeMs: newerTrip.endMs,
    isConfirmed: false,
  };
  return [unconfirmedLocation, savedLocation].filter((location) => !!location);
}
