import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of the main query of a screen. */
export function QueryView<Data>({ query, skeletonHeights, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNotice query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton heights={skeletonHeights} />;
}
