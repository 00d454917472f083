import type { ApiClient } from './client';
import type { Schemas } from './types';

export type InviteOverview = Schemas['InviteOverview'];
export type InvitedFriend = Schemas['InvitedFriend'];
export type InviteResult = Schemas['InviteResult'];

export function fetchInvites(api: ApiClient, cursor?: string): Promise<InviteOverview> {
  return api.get('/invites', { query: { cursor } });
}
