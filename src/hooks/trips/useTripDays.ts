import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchTrips, type TripPage } from '../../api/trips';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import { groupTripsByDay, type TripDay } from './groupTripsByDay';
import { useSettledPendingTrips } from './useSettledPendingTrips';

interface TripDays {
  query: PagedQuery<TripPage>;
  days: TripDay[];
  /** Retries the uploads and reloads the list and its summary. */
  refresh(): Promise<void>;
}

export function useTripDays(): TripDays {
  const { api, tracker } = useRuntime();
  const queryClient = useQueryClient();
  const query = usePagedQuery(['trips'], (cursor) => fetchTrips(api, cursor));
  const pendingTrips = useSettledPendingTrips(query.isFetching);
  const pages = query.data?.pages;
  const days = useMemo(() => groupTripsByDay(pages ?? [], pendingTrips), [pages, pendingTrips]);

  function refresh(): Promise<void> {
    void tracker.uploadPendingTrips();
    return queryClient.invalidateQueries();
  }

  return { query, days, refresh };
}
