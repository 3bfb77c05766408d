import { ticketEndpoints } from '@desk/core/api/tickets';
import type { NewTicket, Ticket } from '@desk/core/model/ticket';
import { call } from '../../../data/call';
import { change } from '../../../data/change';
import { editTicket } from '../edit-ticket';

const effects = { topics: ['tickets'] };

/** What one Save asked for, of the fields that a rule may also set. */
export type Asked = Pick<NewTicket, 'priority' | 'assigneeUid'>;

/** An earlier Save may have arrived although its answer did not. The ticket then catches up with the form. */
export async function saveNewTicket(body: NewTicket, earlier: Asked[], mayAssign: boolean): Promise<void> {
  const stored = await change(ticketEndpoints.createTicket, { body }, effects);
  const { type, subject, description, contactId, priority, assigneeUid, attachmentIds = [] } = body;
  // A priority or assignee that is left open takes back what an earlier Save set, but not what a rule did.
  const setEarlier = (name: keyof Asked): boolean => earlier.some((asked) => asked[name] === stored[name]);
  const chosen = {
    ...((priority !== 'normal' || setEarlier('priority')) && { priority }),
    ...((assigneeUid || (mayAssign && setEarlier('assigneeUid'))) && { assigneeUid }),
  };
  const wanted = { type, subject, description, contactId, ...chosen };
  if (Object.entries(wanted).some(([name, value]) => stored[name as keyof Ticket] !== value))
    await editTicket(stored, wanted);
  if (attachmentIds.length > 0) await attachLateFiles(stored, attachmentIds);
}

// The request cannot take more files, so they go into a note. The first one's id keeps that from being added twice.
async function attachLateFiles({ id }: Ticket, fileIds: string[]): Promise<void> {
  const { items } = await call(ticketEndpoints.getTimeline, { params: { id }, query: {} });
  const attached = items.flatMap(({ attachments }) => attachments.map((file) => file.id));
  const attachmentIds = fileIds.filter((fileId) => !attached.includes(fileId));
  if (!attachmentIds[0]) return;
  const body = { id: attachmentIds[0], kind: 'internal_note' as const, bodyHtml: '', attachmentIds };
  await change(ticketEndpoints.addMessage, { params: { id }, body }, effects);
}
