import { useMutation } from '@tanstack/react-query';

import { setPostLike, type Post } from '../../api/community';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { getPostKey, updateFeedPost } from './queryCache';

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike(): void;
}

function applyLike(post: Post, isLiked: boolean): Post {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** Shows a tap at once. The cache changes only on success, so a failure rolls back by itself. */
export function useLike(post: Post): Like {
  const { api, queryClient } = useRuntime();
  const { showError } = useToast();
  const mutation = useMutation({
    // Sends quick successive taps in order.
    scope: { id: `like:${post.id}` },
    mutationFn: (isLiked: boolean) => setPostLike(api, post.id, isLiked),
    onSuccess: (_, isLiked) => {
      updateFeedPost(queryClient, post.id, (cachedPost) => applyLike(cachedPost, isLiked));
      queryClient.setQueryData<Post>(
        getPostKey(post.id),
        (cachedPost) => cachedPost && applyLike(cachedPost, isLiked),
      );
    },
    onError: showError,
  });

  const { isLiked, likeCount } = mutation.isPending ? applyLike(post, mutation.variables) : post;
  return { isLiked, likeCount, toggleLike: () => mutation.mutate(!isLiked) };
}
