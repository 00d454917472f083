import { fetchInvites, type InviteOverview } from '../../api/invites';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export function useInvites(): PagedQuery<InviteOverview> {
  const { api } = useRuntime();
  return usePagedQuery(['invites'], (cursor) => fetchInvites(api, cursor));
}
