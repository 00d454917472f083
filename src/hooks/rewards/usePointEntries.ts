import { fetchPointEntries, type PointEntry } from '../../api/ledger';
import type { Page } from '../../api/types';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export const ENTRY_FILTERS = ['all', 'credit', 'debit'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export function usePointEntries(filter: EntryFilter): PagedQuery<Page<PointEntry>> {
  const { api } = useRuntime();
  const direction = filter === 'all' ? undefined : filter;
  return usePagedQuery(['ledger', filter], (cursor) =>
    fetchPointEntries(api, { direction, cursor }),
  );
}
