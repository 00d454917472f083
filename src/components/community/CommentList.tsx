import type { ReactNode, RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { Comment, Content, Post } from '../../api/community';
import { useComments } from '../../hooks/community/useCommunityQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { listPagedItems } from '../../hooks/usePagedQuery';
import { Button, ErrorText, PagedList, SectionHeader, Text } from '../ui';
import { CommentRow } from './CommentRow';

const SKELETON_HEIGHTS = [56, 56];

interface CommentListProps {
  post: Post;
  header: ReactNode;
  listRef: RefObject<FlatList<Comment> | null>;
  onContentSizeChange: (width: number, height: number) => void;
  onRefreshPost: () => Promise<unknown>;
  onMenuPress: (content: Content) => void;
}

/** The latest comments in the order they were written, below a button that loads earlier ones. */
export function CommentList({
  post,
  header,
  onRefreshPost,
  onMenuPress,
  ...listProps
}: CommentListProps) {
  const { comments: text } = useLocale().community;
  const { formatNumber } = useFormatter();
  const query = useComments(post.id);
  return (
    <PagedList
      {...listProps}
      query={query}
      data={listPagedItems(query.data).reverse()}
      keyExtractor={(comment) => comment.id}
      renderItem={({ item }) => (
        <CommentRow
          comment={item}
          isByPostAuthor={item.author.id === post.author.id}
          onMenuPress={onMenuPress}
        />
      )}
      header={
        <>
          {header}
          <SectionHeader title={text.title(formatNumber(post.commentCount))} />
          {query.hasNextPage && (
            <Button
              label={text.showEarlier}
              variant="link"
              isCompact
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
          <ErrorText error={query.isFetchNextPageError ? query.error : null} />
        </>
      }
      emptyState={<Text color="onSurfaceVariant">{text.empty}</Text>}
      skeletonHeights={SKELETON_HEIGHTS}
      keyboardDismissMode="on-drag"
      onRefresh={() => Promise.all([onRefreshPost(), query.refetch()])}
      onEndReached={null}
      ListFooterComponent={null}
    />
  );
}
