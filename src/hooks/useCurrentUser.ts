import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchCurrentUser, type User } from '../api/users';
import { PERSISTED_QUERY } from '../runtime/queryCache';
import { useRuntime } from './useRuntime';

export const CURRENT_USER_KEY = ['me'];

export function useCurrentUser(): UseQueryResult<User> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: CURRENT_USER_KEY,
    queryFn: () => fetchCurrentUser(api),
  });
}
