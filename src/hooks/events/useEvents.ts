import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import {
  claimEvent,
  EVENTS_KEY,
  fetchEvent,
  fetchEvents,
  type RewardEvent,
} from '../../api/events';
import type { Page } from '../../api/types';
import { listPagedItems, usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export function useEvents(): PagedQuery<Page<RewardEvent>> {
  const { api } = useRuntime();
  return usePagedQuery(EVENTS_KEY, () => fetchEvents(api));
}

/** Starts from the event's entry in the stored list, so that it renders at once and offline. */
export function useEvent(id: string): UseQueryResult<RewardEvent> {
  const { api } = useRuntime();
  const listQuery = useEvents();
  return useQuery({
    queryKey: [...EVENTS_KEY, id],
    queryFn: () => fetchEvent(api, id),
    initialData: listPagedItems(listQuery.data).find((event) => event.id === id),
    staleTime: 0,
  });
}

export function useClaimEvent(id: string): UseMutationResult<RewardEvent, Error, void> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => claimEvent(api, id),
    onSuccess: (event) => {
      queryClient.setQueryData([...EVENTS_KEY, id], event);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
