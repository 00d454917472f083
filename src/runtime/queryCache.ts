import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '../utils/appVersion';
import { SECOND_MS } from '../utils/time';

/**
 * Spread into the options of a query that must render offline after a restart. Use it only
 * with a bounded set of keys: Android reads at most 2 MB from one AsyncStorage entry.
 */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient(): QueryClient {
  // The API client retries and fails at once while offline, so nothing is paused or queued here.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: 30 * SECOND_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Loads the persisted queries into `queryClient` and saves every later change. */
export async function restoreQueryCache(queryClient: QueryClient): Promise<void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'gilmoa.queries' }),
    // Another release can expect other response shapes.
    buster: APP_VERSION,
  };
  try {
    await persistQueryClientRestore({
      ...options,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    });
    // Saving is throttled, so even a recent copy can predate the last change of the balance.
    await queryClient.invalidateQueries({ refetchType: 'none' });
  } finally {
    persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          !!query.meta?.isPersisted && query.state.data !== undefined,
        serializeData: keepFirstPage,
      },
    });
  }
}

function keepFirstPage(data: { pages?: unknown[]; pageParams?: unknown[] } | null): unknown {
  if (!data?.pages || !data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}
