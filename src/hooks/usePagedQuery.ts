import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../api/types';
import { PERSISTED_QUERY } from '../runtime/queryCache';

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

/** Loads a cursor-paged list. Turn `isPersisted` off if `queryKey` contains an id. */
export function usePagedQuery<PageData extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<PageData>,
  { isPersisted = true, ...options }: { isPersisted?: boolean; staleTime?: number } = {},
): PagedQuery<PageData> {
  return useInfiniteQuery({
    ...(isPersisted && PERSISTED_QUERY),
    ...options,
    queryKey,
    // The first cursor is null rather than undefined, which JSON cannot store.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

export function listPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
