import type { User } from '../../../src/api/users';
import type { ApiServer } from '../createApiServer';

export const TEST_CREDENTIALS = { token: 'test-token', userId: 'user-1' };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_CREDENTIALS.userId,
    phone: '+821012345678',
    nickname: 'Jiwoo',
    inviteCode: 'K7MQ2XPA',
    invitedBy: null,
    grade: 'D',
    pointsBalance: 0,
    createdAt: '2026-10-01T00:00:00Z',
    ...overrides,
  };
}

export function addAuthRoutes(server: ApiServer): void {
  server.handle('post', '/auth/sms/request', () => ({ expiresInS: 300, resendInS: 30 }));
  server.handle('post', '/auth/sms/verify', () => ({
    token: TEST_CREDENTIALS.token,
    user: buildUser(),
    inviteResult: null,
  }));
  server.handle('delete', '/auth/session', () => {});
  server.handle('get', '/me', () => buildUser());
}
