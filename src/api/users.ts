import type { ApiClient } from './client';
import type { Schemas } from './types';

export type User = Schemas['UserResponse'];

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.get('/me');
}
