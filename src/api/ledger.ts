import type { ApiClient } from './client';
import type { Page, Schemas } from './types';

export type PointEntry = Schemas['PointEntryResponse'];
export type EntryDirection = 'credit' | 'debit';

export function fetchPointEntries(
  api: ApiClient,
  query: { direction: EntryDirection | undefined; cursor: string | undefined },
): Promise<Page<PointEntry>> {
  return api.get('/ledger', { query });
}
