import { fetchCatalog, type CatalogItem } from '../../api/rewards';
import type { Page } from '../../api/types';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export const CATALOG_FILTERS = ['all', 'coupon', 'product', 'affordable'] as const;
export type CatalogFilter = (typeof CATALOG_FILTERS)[number];

export function useCatalog(): PagedQuery<Page<CatalogItem>> {
  const { api } = useRuntime();
  return usePagedQuery(['catalog'], () => fetchCatalog(api));
}

/** Returns 0 while `balance` is not loaded, which leaves the check to the server. */
export function getMissingPoints(item: CatalogItem, balance: number | undefined): number {
  return balance === undefined ? 0 : Math.max(0, item.costPoints - balance);
}

export function filterCatalog(
  items: CatalogItem[],
  filter: CatalogFilter,
  balance: number | undefined,
): CatalogItem[] {
  if (filter === 'all') return items;
  if (filter === 'affordable') {
    return items.filter((item) => item.stock > 0 && getMissingPoints(item, balance) === 0);
  }
  return items.filter((item) => item.kind === filter);
}
