import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  changeTripMode,
  deleteTrip,
  fetchTrip,
  type TripDetail,
  type TripMode,
} from '../../api/trips';
import { useRuntime } from '../useRuntime';

const TRIP_KEY = 'trip';

export function useTrip(id: string): UseQueryResult<TripDetail> {
  const { api } = useRuntime();
  return useQuery({ queryKey: [TRIP_KEY, id], queryFn: () => fetchTrip(api, id) });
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
  return useMutation({
    mutationFn: () => deleteTrip(api, id),
    onSuccess: () => {
      // Not refetched, so that the screen keeps its content while it closes.
      void queryClient.invalidateQueries({ queryKey: [TRIP_KEY, id], refetchType: 'none' });
      invalidateDerivedQueries(queryClient);
    },
  });
}

/** The list, grade, balance, reports, events and parking spot all derive from trips. */
function invalidateDerivedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== TRIP_KEY });
}
