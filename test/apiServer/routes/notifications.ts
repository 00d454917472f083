import type { InboxMessage } from '../../../src/api/notifications';
import type { ApiServer } from '../createApiServer';

export function buildMessage(overrides: Partial<InboxMessage> = {}): InboxMessage {
  return {
    id: 'message-1',
    kind: 'invite',
    title: 'A friend joined Gilmoa',
    body: 'Yuna used your code.',
    target: { type: 'invite', id: null },
    isRead: false,
    createdAt: '2027-01-11T00:00:00Z',
    ...overrides,
  };
}

export function addNotificationRoutes(server: ApiServer, messages: InboxMessage[] = []): void {
  let items = messages;
  let preferences = { isEventNewsEnabled: false };
  const listUnread = () => items.filter(({ isRead }) => !isRead);

  server.handle('get', '/notifications', () => ({ items, nextCursor: null }));
  server.handle('get', '/notifications/alerts', () => ({ items: listUnread() }));
  server.handle('get', '/notifications/unread-count', () => ({ unreadCount: listUnread().length }));
  server.handle('put', '/notifications/read', () => {
    items = items.map((item) => ({ ...item, isRead: true }));
  });
  server.handle('put', '/notifications/{id}/read', ({ path }) => {
    items = items.map((item) => (item.id === path.id ? { ...item, isRead: true } : item));
  });
  server.handle('get', '/notifications/preferences', () => preferences);
  server.handle('put', '/notifications/preferences', ({ body }) => (preferences = body));
}
