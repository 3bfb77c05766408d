import { contactSchema } from '@desk/core/model/contact';
import type { Happenings } from '@desk/core/model/happening';
import { ticketSchema, type Ticket } from '@desk/core/model/ticket';
import { later } from '@desk/core/model/time';
import { timelineLimits, type ItemKind, type TimelineItem } from '@desk/core/model/timeline';
import type { DeliveryType } from '@desk/core/model/webhook';
import { planIncludes } from '@desk/core/rules/plans';
import type { Write } from '../../desk/desk';
import { loadWorkspace } from '../members';
import { findItem, loadTicket } from '../tickets';
import { enabledWebhooks, type WebhookRow } from './access';
import { schedule } from './deliver';
import { addDelivery } from './delivery-log';
import { bodyFor, type Payload } from './payload';

const messageTypes: Partial<Record<ItemKind, DeliveryType>> = {
  customer_message: 'message.received',
  agent_reply: 'reply.sent',
  internal_note: 'note.added',
};

// These move with every edit or message, so they say nothing of what was done.
const unnamedFields: (keyof Ticket)[] = ['version', 'updatedAt', 'waitingSince'];

export async function tellOfTicket(write: Write, saved: Happenings['ticketSaved']): Promise<void> {
  const { before, message } = saved;
  if (saved.ticket.channel === 'import' && !before) return;
  const listeners = await listenersOf(write, saved.ticket);
  if (listeners.length === 0) return;
  // Read again, for the deadline and the files that other features have added in this write.
  const ticket = ticketSchema.parse(await loadTicket(write, saved.ticket.id));
  const item = message && (await findItem(write, ticket, message.id));
  const withMessage = { ticket, message: item ? partsOf(item) : undefined };
  if (!before) return tell(write, listeners, 'ticket.created', withMessage);

  const messageType = item && messageTypes[item.kind];
  if (messageType) await tell(write, listeners, messageType, withMessage);
  if (ticket.version === before.version) return;
  await tell(write, listeners, 'ticket.updated', { ticket, changed: changedFields(before, ticket) });
  if (ticket.status === 'resolved' && before.status !== 'resolved')
    await tell(write, listeners, 'ticket.resolved', { ticket });
}

export async function tellOfContact(
  write: Write,
  { before, contact }: Happenings['contactSaved'],
): Promise<void> {
  const type = before ? 'contact.updated' : 'contact.created';
  await tell(write, await listenersOf(write, contact), type, { contact: contactSchema.parse(contact) });
}

/** A reply waits for as long as it can be undone, so one that is taken back has not left. */
export async function untellReply(
  write: Write,
  { ticket, reply }: Happenings['replyWithdrawn'],
): Promise<void> {
  await write.db
    .deleteFrom('webhook_deliveries')
    .where('ticketId', '=', ticket.id)
    .where('itemId', '=', reply.id)
    .execute();
}

async function listenersOf(write: Write, { sample }: { sample: boolean }): Promise<WebhookRow[]> {
  if (write.isHistory || sample) return [];
  const enabled = await enabledWebhooks(write, write);
  return enabled.length > 0 && planIncludes((await loadWorkspace(write)).plan, 'webhooks') ? enabled : [];
}

async function tell(
  write: Write,
  listeners: WebhookRow[],
  type: DeliveryType,
  about: Omit<Payload['data'], 'workspaceId' | 'actor'>,
): Promise<void> {
  const { workspaceId, now, actor } = write;
  const data = { workspaceId, actor: { kind: actor.kind, id: actor.id, name: actor.name }, ...about };
  const payload = { type, timestamp: now, data };
  const runAt = type === 'reply.sent' ? later(now, timelineLimits.undoMs) : now;
  for (const webhook of listeners) {
    const isChosen = type === 'note.added' || webhook.events.split(',').includes(type);
    const body = isChosen && bodyFor(webhook, payload);
    if (body) await schedule(write, await addDelivery(write, webhook, { payload, body, runAt }), runAt);
  }
}

function partsOf(item: TimelineItem): Payload['data']['message'] {
  const { id, kind, authorId, authorName, bodyHtml, attachments, createdAt } = item;
  return { id, kind, authorId, authorName, bodyHtml, attachments, createdAt };
}

function changedFields(before: Ticket, ticket: Ticket): string[] {
  return ticketSchema
    .keyof()
    .options.filter(
      (field) =>
        !unnamedFields.includes(field) && JSON.stringify(before[field]) !== JSON.stringify(ticket[field]),
    );
}
