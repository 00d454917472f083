import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef } from 'react';
import type { FlatList, TextInput } from 'react-native';

import { isContentUnavailable, type Comment } from '../api/community';
import { CommentComposer } from '../components/community/CommentComposer';
import { CommentList } from '../components/community/CommentList';
import { ContentActionSheets } from '../components/community/ContentActionSheets';
import { ContentMenuButton } from '../components/community/ContentMenuButton';
import { PostDetail } from '../components/community/PostDetail';
import { EmptyState, QueryView, Screen, ScrollContent } from '../components/ui';
import { usePost } from '../hooks/community/useCommunityQueries';
import { useContentActions } from '../hooks/community/useContentActions';
import { useLocale } from '../hooks/useLocale';

const SKELETON_HEIGHTS = [280, 56, 56];

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { post: text } = useLocale().community;
  const router = useRouter();
  const postQuery = usePost(id);
  const isUnavailable = isContentUnavailable(postQuery.error);
  const post = isUnavailable ? undefined : postQuery.data;
  const actions = useContentActions(post);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<Comment>>(null);
  const isAwaitingOwnComment = useRef(false);

  function scrollToOwnComment(_width: number, contentHeight: number): void {
    // scrollToEnd would fall short, because the new row has not been measured yet.
    if (isAwaitingOwnComment.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    isAwaitingOwnComment.current = false;
  }

  function renderContent() {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title={text.unavailableTitle}
          message={text.unavailableMessage}
          action={{ label: text.openFeed, onPress: () => router.dismissTo('/community') }}
        />
      );
    }
    if (!post) {
      return (
        <ScrollContent>
          <QueryView query={postQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {() => null}
          </QueryView>
        </ScrollContent>
      );
    }
    return (
      <CommentList
        post={post}
        header={<PostDetail post={post} onCommentsPress={() => inputRef.current?.focus()} />}
        listRef={listRef}
        onContentSizeChange={scrollToOwnComment}
        onRefreshPost={postQuery.refetch}
        onMenuPress={actions.open}
      />
    );
  }

  return (
    <Screen
      title={text.title}
      headerActions={post && <ContentMenuButton content={post} onPress={actions.open} />}
      footer={
        post && (
          <CommentComposer
            postId={post.id}
            inputRef={inputRef}
            onSent={() => (isAwaitingOwnComment.current = true)}
          />
        )
      }
    >
      {renderContent()}
      {actions.content && <ContentActionSheets content={actions.content} actions={actions} />}
    </Screen>
  );
}
