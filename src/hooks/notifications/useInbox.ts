import { useQuery } from '@tanstack/react-query';

import {
  fetchInbox,
  fetchUnreadCount,
  INBOX_KEY,
  type InboxMessage,
} from '../../api/notifications';
import type { Page } from '../../api/types';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export function useInbox(): PagedQuery<Page<InboxMessage>> {
  const { api } = useRuntime();
  return usePagedQuery([...INBOX_KEY, 'messages'], (cursor) => fetchInbox(api, cursor));
}

export function useUnreadCount(): number {
  const { api } = useRuntime();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...INBOX_KEY, 'unreadCount'],
    queryFn: () => fetchUnreadCount(api),
  });
  return data ?? 0;
}
