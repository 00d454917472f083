import { fetchPointEntries, type PointEntry } from '../../api/ledger';
import type { Page } from '../../api/types';
import { groupBySeoulDate, type DayGroup } from '../../utils/groupBySeoulDate';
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

/** A trip and its bonuses have one timestamp and arrive in any order; the trip is listed first. */
export function groupEntriesByDay(entries: PointEntry[]): DayGroup<PointEntry>[] {
  const sortedEntries = [...entries].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      Number(first.reason === 'bonus') - Number(second.reason === 'bonus'),
  );
  return groupBySeoulDate(sortedEntries, (entry) => entry.createdAt);
}
