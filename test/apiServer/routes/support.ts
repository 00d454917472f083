import type { Ticket } from '../../../src/api/support';
import { Refusal, type ApiServer } from '../createApiServer';

export function addSupportRoutes(server: ApiServer): void {
  const tickets: Ticket[] = [];
  server.handle('post', '/support', ({ body }) => {
    tickets.unshift({ ...body, status: 'open', replies: [], createdAt: '2027-01-11T01:00:00Z' });
    return tickets[0];
  });
  server.handle('get', '/support', () => ({ items: tickets, nextCursor: null }));
  server.handle('get', '/support/{id}', ({ path }) => {
    const ticket = tickets.find(({ id }) => id === path.id);
    if (!ticket) throw new Refusal(404, 'not_found', "We couldn't find that.");
    return ticket;
  });
}
