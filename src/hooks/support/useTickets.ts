import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTicket, fetchTickets, type Ticket } from '../../api/support';
import type { Page } from '../../api/types';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export const TICKETS_KEY = ['tickets'];

export function useTickets(): PagedQuery<Page<Ticket>> {
  const { api } = useRuntime();
  return usePagedQuery(TICKETS_KEY, (cursor) => fetchTickets(api, cursor));
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  const { api } = useRuntime();
  return useQuery({ queryKey: [...TICKETS_KEY, id], queryFn: () => fetchTicket(api, id) });
}
