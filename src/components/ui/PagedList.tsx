import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, FlatList, type FlatListProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScreenContentStyle } from '../../hooks/useScreenContentStyle';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Column } from './Column';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { hasStaleData, StaleDataNotice } from './StaleDataNotice';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  query: UseInfiniteQueryResult;
  listRef?: RefObject<FlatList<Item> | null>;
  header?: ReactNode;
  emptyState: ReactElement;
  skeletonHeights: number[];
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with the loading, empty, error, offline and loading-more states. */
export function PagedList<Item>({
  query,
  listRef: callerListRef,
  header,
  emptyState,
  skeletonHeights,
  onRefresh = () => query.refetch(),
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const { common } = useLocale();
  const isOnline = useIsOnline();
  const ownListRef = useRef<FlatList<Item>>(null);
  const listRef = callerListRef ?? ownListRef;
  const contentStyle = useScreenContentStyle();
  const refreshControl = usePullToRefresh(onRefresh);
  useScrollToTop(listRef);

  function renderPlaceholder(): ReactElement {
    if (query.data !== undefined) return emptyState;
    if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    return <Skeleton heights={skeletonHeights} />;
  }

  function renderHeader(): ReactElement | null {
    if (!header && !hasStaleData(query, isOnline)) return null;
    return (
      <Column gap="md">
        <StaleDataNotice query={query} />
        {header}
      </Column>
    );
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator color={colors.onSurfaceVariant} aria-label={common.loading} />;
    }
    if (!query.isFetchNextPageError) return null;
    return <Button label={common.retry} variant="link" onPress={() => query.fetchNextPage()} />;
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // The list reports its end only once, so a running refetch is awaited.
    const { isError } = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (!isError) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}
