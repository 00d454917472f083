import { useState } from 'react';

import type { PendingTrip } from '../../tracking/tracker';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';

/**
 * Returns the tracker's pending trips, but keeps an uploaded one while `isFetching`, so that it
 * does not vanish before the server's version of it has arrived.
 */
export function useSettledPendingTrips(isFetching: boolean): PendingTrip[] {
  const pendingTrips = useTrackerSnapshot((snapshot) => snapshot.pendingTrips);
  const [shownTrips, setShownTrips] = useState(pendingTrips);
  const isAwaitingServer = isFetching && pendingTrips.length < shownTrips.length;
  if (shownTrips !== pendingTrips && !isAwaitingServer) setShownTrips(pendingTrips);
  return shownTrips;
}
