import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Post } from '../../api/community';
import type { Page } from '../../api/types';
import { listPagedItems } from '../usePagedQuery';

export const COMMUNITY_KEY = ['community'];
export const FEEDS_KEY = [...COMMUNITY_KEY, 'feed'];
export const ALLOWANCES_KEY = [...COMMUNITY_KEY, 'allowances'];
export const BLOCKS_KEY = [...COMMUNITY_KEY, 'blocks'];

export const getPostKey = (postId: string) => [...COMMUNITY_KEY, 'post', postId];
export const getCommentsKey = (postId: string) => [...COMMUNITY_KEY, 'comments', postId];

type PagedData<Item> = InfiniteData<Page<Item>>;

export function findFeedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PagedData<Post>>({ queryKey: FEEDS_KEY })
    .flatMap(([, data]) => listPagedItems(data))
    .find((post) => post.id === postId);
}

/** Rewrites the items of every cached page under `queryKey`, without making them count as fresh. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: string[],
  update: (items: Item[]) => Item[],
): void {
  for (const [key, data] of queryClient.getQueriesData<PagedData<Item>>({ queryKey })) {
    if (!data) continue;
    const pages = data.pages.map((page) => ({ ...page, items: update(page.items) }));
    const state = queryClient.getQueryState(key);
    const updatedAt = state?.isInvalidated ? 0 : state?.dataUpdatedAt;
    queryClient.setQueryData(key, { ...data, pages }, { updatedAt });
  }
}

export function updateFeedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  updatePagedItems<Post>(queryClient, FEEDS_KEY, (posts) =>
    posts.map((post) => (post.id === postId ? update(post) : post)),
  );
}

export function removeFeedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updatePagedItems<Post>(queryClient, FEEDS_KEY, (posts) =>
    posts.filter((post) => !isRemoved(post)),
  );
}
