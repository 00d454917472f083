import type { ApiClient } from './client';
import type { Page, Schemas } from './types';

export type InboxMessage = Schemas['NotificationResponse'];
export type NotificationPreferences = Schemas['NotificationPreferences'];

export const INBOX_KEY = ['inbox'];

export function fetchInbox(api: ApiClient, cursor?: string): Promise<Page<InboxMessage>> {
  return api.get('/notifications', { query: { cursor } });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get('/notifications/unread-count')).unreadCount;
}

/** Makes one attempt, because the timers of a retry do not run in the background. */
export async function fetchAlerts(api: ApiClient): Promise<InboxMessage[]> {
  return (await api.get('/notifications/alerts', { shouldRetry: false })).items;
}

export function markMessageRead(api: ApiClient, id: string): Promise<void> {
  return api.put('/notifications/{id}/read', { path: { id } });
}

export function markAllMessagesRead(api: ApiClient): Promise<void> {
  return api.put('/notifications/read');
}

export function fetchNotificationPreferences(api: ApiClient): Promise<NotificationPreferences> {
  return api.get('/notifications/preferences');
}

export function saveNotificationPreferences(
  api: ApiClient,
  body: NotificationPreferences,
): Promise<NotificationPreferences> {
  return api.put('/notifications/preferences', { body });
}
