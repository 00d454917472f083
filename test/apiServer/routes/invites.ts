import type { InviteOverview } from '../../../src/api/invites';
import type { ApiServer } from '../createApiServer';

export function buildInviteOverview(overrides: Partial<InviteOverview> = {}): InviteOverview {
  return {
    code: 'K7MQ2XPA',
    bonusPoints: 1000,
    friendCount: 0,
    earnedPoints: 0,
    items: [],
    nextCursor: null,
    ...overrides,
  };
}

export function addInviteRoutes(server: ApiServer): void {
  server.handle('get', '/invites', () => buildInviteOverview());
}
