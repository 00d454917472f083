import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  changeTripMode,
  deleteTrip,
  fetchTrip,
  type TripDetail,
  type TripMode,
} from '../../api/trips';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useRuntime } from '../useRuntime';

const TRIP_KEY = 'trip';
const MAX_PERSISTED_TRIP_COUNT = 10;

/** The most recently loaded trips also show offline after a restart. */
export function useTrip(id: string): UseQueryResult<TripDetail> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [TRIP_KEY, id],
    queryFn: async () => {
      const trip = await fetchTrip(api, id);
      evictOldestTrips(queryClient);
      return trip;
    },
  });
}

export function useChangeTripMode(id: string): UseMutationResult<TripDetail, Error, TripMode> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (mode) => changeTripMode(api, id, mode),
    onSuccess: async (trip) => {
      // A refetch that started before the change would bring the previous mode back.
      await queryClient.cancelQueries({ queryKey: [TRIP_KEY, id] });
      queryClient.setQueryData([TRIP_KEY, id], trip);
      invalidateDerivedQueries(queryClient);
    },
  });
}

export function useDeleteTrip(id: string): UseMutationResult<void, Error, void> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const deletion = useMutation({
    mutationFn: () => deleteTrip(api, id),
    onSuccess: () => invalidateDerivedQueries(queryClient),
  });

  // Removed on unmount, so that the screen keeps its content while it closes.
  useEffect(() => {
    if (!deletion.isSuccess) return;
    return () => queryClient.removeQueries({ queryKey: [TRIP_KEY, id] });
  }, [deletion.isSuccess, id, queryClient]);

  return deletion;
}

/** Keeps the trip on screen and the most recently loaded others. */
function evictOldestTrips(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: [TRIP_KEY], type: 'inactive' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_TRIP_COUNT - 1)
    .forEach((query) => queryCache.remove(query));
}

/** The list, grade, balance, reports, events and parking spot all derive from trips. */
function invalidateDerivedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== TRIP_KEY });
}
