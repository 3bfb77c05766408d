import type { Happenings } from '@desk/core/model/happening';
import { Refusal } from '@desk/core/model/refusal';
import { triageRefusals } from '@desk/core/model/triage';
import { gates, requireAllowed } from '@desk/core/rules/permissions';
import type { Write } from '../../desk/desk';
import { blockSender, isBlocked, unblockIfSince } from '../mail';
import { stopReplies } from '../outgoing-mail';
import { addEvent, loadTicket } from '../tickets';

const blockedEvent = 'sender_blocked';

/** The list of blocked senders is the administrators'. An agent can add only the address behind a spam ticket. */
export async function blockSenderOf(write: Write, ticketId: string): Promise<void> {
  const { folder, contact } = await loadTicket(write, ticketId);
  requireAllowed(write.actor, gates.resolve);
  if (folder !== 'spam') throw new Refusal(triageRefusals.notSpam);
  if (await isBlocked(write, contact.email)) return;
  await blockSender(write, contact.email);
  await addEvent(write, ticketId, blockedEvent, 'blocked the sender');
}

export async function followSpam(write: Write, { before, ticket }: Happenings['ticketSaved']): Promise<void> {
  if (!before || (before.folder === 'spam') === (ticket.folder === 'spam')) return;
  if (ticket.folder === 'spam') return stopReplies(write, ticket, 'The ticket was marked as spam');
  // Only a block that was made from this ticket is lifted, never an administrator's own.
  const blocked = await write.db
    .selectFrom('timeline_items')
    .select('createdAt')
    .where('ticketId', '=', ticket.id)
    .where('event', '=', JSON.stringify({ type: blockedEvent }))
    .orderBy('position', 'desc')
    .executeTakeFirst();
  if (blocked && (await unblockIfSince(write, ticket.contact.email, blocked.createdAt)))
    await addEvent(write, ticket.id, 'sender_unblocked', 'unblocked the sender');
}
