import { ticketEndpoints } from '@desk/core/api/tickets';
import type { TicketChanges } from '@desk/core/model/ticket';
import { change } from '../../../data/change';
import { toast } from '../../../platform/toast';
import { formatCount } from '../../../ui/format';
import { clearSelection, select } from '../list/selection';
import { useAsking, type SeenTicket } from './asking';

/** Resolves to whether every ticket was changed. Those that were refused stay selected. `done` follows "3 tickets". */
export async function changeTickets(
  seen: SeenTicket[],
  changes: TicketChanges,
  done: string,
): Promise<boolean> {
  const putsAway = changes.status !== undefined || changes.folder === 'snoozed';
  const tickets = seen.map(({ id, version, lastSeenItemId }) => ({
    id,
    version,
    ...(putsAway && { lastSeenItemId }),
  }));
  useAsking.setState({ busy: true, report: undefined });
  try {
    const answer = await change(
      ticketEndpoints.editTickets,
      { body: { tickets, changes } },
      { topics: ['tickets'] },
    );
    const refusals = new Map(
      answer.results.filter(({ ok }) => !ok).map(({ id, message = 'Not changed' }) => [id, message]),
    );
    const all = refusals.size === 0;
    const summary = `${all ? '' : `${seen.length - refusals.size} of `}${formatCount(seen.length, 'ticket')} ${done}`;
    const results = seen.map((ticket) => ({ ticket, refusal: refusals.get(ticket.id) }));
    // Having been told why, the member selects them as they are now.
    clearSelection();
    select([...refusals.keys()]);
    useAsking.setState({ report: { summary, results }, showsResults: !all });
    return all;
  } finally {
    useAsking.setState({ busy: false });
  }
}

/** For a choice whose sheet has closed, so that a failure has nowhere else to show. */
export function startChange(...given: Parameters<typeof changeTickets>): void {
  changeTickets(...given).catch(({ message }: Error) => toast(message, 'error'));
}
