import { Refusal } from '@desk/core/model/refusal';
import type { Channel, NewTicket, Ticket } from '@desk/core/model/ticket';
import { timelineRefusals } from '@desk/core/model/timeline';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import { assign, unchanged } from '@desk/core/rules/ticket-status';
import { tagSet } from '@desk/core/rules/ticket-tags';
import { findRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { findTicket, type StoredTicket } from './access';
import { nextNumber } from './counters';
import { contactFor, saveOutcome, type Addition } from './save-outcome';
import type { Entry } from './timeline-entries';

export type CustomerMessage = Omit<Entry, 'kind' | 'isDescription'>;

type Origin = { channel: Channel; followsTicketId?: string };

// Lists carry the description, so a long mail gives only its start. The whole is on the timeline.
const excerptLength = 1000;

/** A ticket that an agent types in. */
export async function createTicket(write: Write, request: NewTicket): Promise<StoredTicket> {
  const stored = request.id && (await storedBefore(write, request.id));
  if (stored) return stored;
  const ticket = await blankTicket(write, request, { channel: 'agent' });
  const { attachmentIds = [] } = request;
  const hasMessage = ticket.description !== '' || attachmentIds.length > 0;
  return saveNew(
    write,
    ticket,
    request,
    hasMessage ? { message: descriptionEntry(ticket), attachmentIds } : {},
  );
}

/** A ticket that a customer starts. The message's HTML must be sanitized already. */
export async function createTicketFromMessage(
  write: Write,
  request: Omit<NewTicket, 'id' | 'description' | 'attachmentIds'> & Origin,
  message: CustomerMessage,
): Promise<StoredTicket> {
  const description = excerptOf(message.bodyHtml);
  const ticket = await blankTicket(write, { ...request, description }, request);
  return saveNew(write, ticket, request, { message: { ...descriptionEntry(ticket), ...message } });
}

export function excerptOf(bodyHtml: string): string {
  return plainText(bodyHtml).slice(0, excerptLength).toWellFormed();
}

export function descriptionEntry({ contactId, contact, description }: Ticket): Entry {
  const author = { id: contactId, name: contact.name };
  return { kind: 'customer_message', isDescription: true, author, bodyHtml: textToHtml(description) };
}

async function storedBefore(write: Write, id: string): Promise<StoredTicket | undefined> {
  const taken = await findRow(write, 'tickets', { id });
  if (taken && taken.workspaceId !== write.workspaceId) throw new Refusal(timelineRefusals.idTaken);
  return taken && findTicket(write, id);
}

function saveNew(
  write: Write,
  ticket: Ticket,
  { assigneeUid = null }: NewTicket,
  addition: Addition,
): Promise<StoredTicket> {
  return saveOutcome(
    write,
    null,
    assign(unchanged(ticket), assigneeUid, { by: write.actor, at: write.now }),
    addition,
  );
}

async function blankTicket(
  write: Write,
  request: NewTicket,
  { channel, followsTicketId }: Origin,
): Promise<Ticket> {
  const { name, email, phone, sample } = await contactFor(write, request);
  return {
    id: request.id ?? newId(),
    number: await nextNumber(write),
    workspaceId: write.workspaceId,
    type: request.type ?? 'ticket',
    subject: request.subject,
    description: request.description ?? '',
    status: 'new',
    priority: request.priority ?? 'normal',
    contactId: request.contactId,
    contact: { name, email, phone },
    assigneeUid: null,
    dueAt: request.dueAt ?? null,
    dueSetByHand: Boolean(request.dueAt),
    createdAt: write.now,
    updatedAt: write.now,
    resolvedAt: null,
    resolutionNote: null,
    version: 1,
    channel,
    followsTicketId: followsTicketId ?? null,
    sample,
    tags: tagSet(request.tags ?? []),
    waitingSince: null,
    folder: 'inbox',
    snoozedUntil: null,
    mergedIntoId: null,
  };
}
