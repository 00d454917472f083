import type { RewardEvent } from '../../../src/api/events';
import type { ApiServer } from '../createApiServer';

export function buildEvent(overrides: Partial<RewardEvent> = {}): RewardEvent {
  return {
    id: 'event-1',
    title: 'Transit week',
    description: 'Leave the car at home.',
    startAt: '2027-01-11T00:00:00+09:00',
    endAt: '2027-01-18T00:00:00+09:00',
    claimEndAt: '2027-01-25T00:00:00+09:00',
    rewardPoints: 300,
    ruleKind: 'transit_trip_count',
    target: 5,
    progress: 3,
    status: 'inProgress',
    ...overrides,
  };
}

export function addEventRoutes(server: ApiServer): void {
  server.handle('get', '/events', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/events/{id}', ({ path }) => buildEvent(path));
}
