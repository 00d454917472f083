import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchAllowances,
  fetchBlocks,
  fetchComments,
  fetchPost,
  fetchPosts,
  isContentUnavailable,
  type Allowances,
  type Block,
  type Comment,
  type Post,
} from '../../api/community';
import type { Page } from '../../api/types';
import type { FeedTopic } from '../../state/community';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import {
  ALLOWANCES_KEY,
  BLOCKS_KEY,
  FEEDS_KEY,
  findFeedPost,
  getCommentsKey,
  getPostKey,
  removeFeedPosts,
  updateFeedPost,
} from './queryCache';

export function useFeed(topic: FeedTopic): PagedQuery<Page<Post>> {
  const { api } = useRuntime();
  return usePagedQuery([...FEEDS_KEY, topic], (cursor) =>
    fetchPosts(api, { topic: topic === 'all' ? undefined : topic, cursor }),
  );
}

/** Starts from the feed's copy of the post, and keeps that copy up to date. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { api, queryClient } = useRuntime();

  async function loadPost(): Promise<Post> {
    try {
      const post = await fetchPost(api, postId);
      updateFeedPost(queryClient, postId, () => post);
      return post;
    } catch (error) {
      if (isContentUnavailable(error)) removeFeedPosts(queryClient, (post) => post.id === postId);
      throw error;
    }
  }

  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: loadPost,
    initialData: () => findFeedPost(queryClient, postId),
    staleTime: 0,
  });
}

/** The newest comments come first; each further page is older. */
export function useComments(postId: string): PagedQuery<Page<Comment>> {
  const { api } = useRuntime();
  return usePagedQuery(getCommentsKey(postId), (cursor) => fetchComments(api, postId, cursor), {
    isPersisted: false,
    staleTime: 0,
  });
}

/** Not persisted, because the allowances of an earlier day would promise the wrong points. */
export function useAllowances(): UseQueryResult<Allowances> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ALLOWANCES_KEY, queryFn: () => fetchAllowances(api) });
}

export function useBlocks(): PagedQuery<Page<Block>> {
  const { api } = useRuntime();
  return usePagedQuery(BLOCKS_KEY, (cursor) => fetchBlocks(api, cursor));
}
