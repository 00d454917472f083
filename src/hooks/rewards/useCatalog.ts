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

export function filterCatalog(
  items: CatalogItem[],
  filter: CatalogFilter,
  balance: number,
): CatalogItem[] {
  if (filter === 'all') return items;
  if (filter === 'affordable') {
    return items.filter((item) => item.stock > 0 && item.costPoints <= balance);
  }
  return items.filter((item) => item.kind === filter);
}
