import type { ApiClient } from './client';
import type { Page, Schemas } from './types';

export type Ticket = Schemas['TicketResponse'];
export type NewTicket = Schemas['TicketRequest'];
export type Diagnostics = Schemas['Diagnostics'];

export function createTicket(api: ApiClient, body: NewTicket): Promise<Ticket> {
  return api.post('/support', { body });
}

export function fetchTickets(api: ApiClient, cursor: string | undefined): Promise<Page<Ticket>> {
  return api.get('/support', { query: { cursor } });
}

export function fetchTicket(api: ApiClient, id: string): Promise<Ticket> {
  return api.get('/support/{id}', { path: { id } });
}
