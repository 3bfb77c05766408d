import { alertEndpoints } from '@desk/core/api/alerts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { triageEndpoints } from '@desk/core/api/triage';
import type { Input } from '@desk/core/api/endpoint';
import type { Ticket } from '@desk/core/model/ticket';
import type { Agent } from './test-client';

type Identified = Pick<Ticket, 'id'>;

export function merge(agent: Agent, { id }: Identified, into: Identified): Promise<Ticket> {
  return agent.call(triageEndpoints.mergeTicket, { params: { id }, body: { intoTicketId: into.id } });
}

export async function numbersListed(
  agent: Agent,
  query: Input<typeof ticketEndpoints.listTickets>['query'] = {},
): Promise<number[]> {
  return (await agent.call(ticketEndpoints.listTickets, { query })).items.map(({ number }) => number);
}

/** Newest first. */
export async function alertsOf(agent: Agent): Promise<string[]> {
  return (await agent.call(alertEndpoints.listAlerts, { query: {} })).items.map(({ text }) => text);
}
