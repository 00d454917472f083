import type { ApiClient } from './client';
import type { Page, Schemas } from './types';

export type RewardEvent = Schemas['EventResponse'];

export const EVENTS_KEY = ['events'];

export function fetchEvents(api: ApiClient): Promise<Page<RewardEvent>> {
  return api.get('/events');
}

export function fetchEvent(api: ApiClient, id: string): Promise<RewardEvent> {
  return api.get('/events/{id}', { path: { id } });
}

export function claimEvent(api: ApiClient, id: string): Promise<RewardEvent> {
  return api.post('/events/{id}/claim', { path: { id } });
}
