import type { ApiClient } from './client';
import type { Schemas } from './types';

export type User = Schemas['UserResponse'];

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.get('/me');
}

export function updateNickname(api: ApiClient, nickname: string): Promise<User> {
  return api.patch('/me', { body: { nickname } });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.delete('/me');
}
