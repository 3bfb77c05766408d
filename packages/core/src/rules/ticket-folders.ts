import { invalidField } from '../model/refusal';
import { unresolvedStatuses, type Folder, type Ticket, type TicketChanges } from '../model/ticket';
import { record, type Cause, type Outcome } from './ticket-status';

/** Snoozes, wakes, marks as spam or restores. The status stays as it is. */
export function file(
  outcome: Outcome,
  { folder, snoozedUntil = null }: TicketChanges,
  { at }: Cause,
): Outcome {
  const { ticket } = outcome;
  if (snoozedUntil && folder !== 'snoozed')
    throw invalidField('snoozedUntil', 'A time to wake goes with the folder snoozed');
  if (!folder || (folder === ticket.folder && snoozedUntil === ticket.snoozedUntil)) return outcome;
  if (folder === 'snoozed') requireSnoozable(ticket, snoozedUntil, at);
  const event = {
    type: 'folder',
    from: ticket.folder,
    to: folder,
    ...(snoozedUntil && { until: snoozedUntil }),
  };
  return record(outcome, { folder, snoozedUntil }, event);
}

/** Whether the team works on tickets in this folder, now or after a snooze. */
export function isWorked(folder: Folder): boolean {
  return folder === 'inbox' || folder === 'snoozed';
}

export function isReadOnly({ status, folder }: Ticket): boolean {
  return status === 'closed' || folder === 'merged';
}

function requireSnoozable({ status, folder }: Ticket, until: string | null, now: string): void {
  if (!unresolvedStatuses.includes(status) || !isWorked(folder))
    throw invalidField('folder', 'Only an unresolved ticket that is not spam can be snoozed');
  if (until && until <= now) throw invalidField('snoozedUntil', 'Choose a time in the future');
}
