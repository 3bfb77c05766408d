import { systemActor } from '@desk/core/model/actor';
import { blockedReason, type Receipt } from '@desk/core/model/mail';
import { lineOf } from '@desk/core/rules/imported-contact';
import { afterCustomerMessage } from '@desk/core/rules/ticket-status';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { survivorOf } from '../merges';
import { acknowledge, bounceReply, isOwnMail, replyCitedIn } from '../outgoing-mail';
import { addEvent, findItem, type StoredTicket } from '../tickets';
import { addMail } from './add-mail';
import { isBlocked } from './blocked-senders';
import { addToLedger, findByFingerprint } from './ledger';
import { senderOf } from './people';
import type { DeliveryReport } from './reading/delivery-report';
import type { MailFacts } from './reading/parse-mail';
import type { PreparedMail } from './reading/prepare-mail';
import { findThread } from './threads';

/** A mail that is ready for its write. */
export interface Arrival {
  /** Without a hash, the mail was too large to keep. */
  raw: { hash: string | null; size: number };
  mail: PreparedMail | { problem: string; facts: Pick<MailFacts, 'fingerprint' | 'from' | 'subject'> };
  arrivedAt?: string;
  /** It was in the mailbox before the desk was, so nobody expects an acknowledgement or an alert. */
  isOld?: boolean;
}

export async function takeIn(present: Write, arrival: Arrival): Promise<Receipt> {
  const { raw, mail, arrivedAt = present.now } = arrival;
  const write = { ...present, now: arrivedAt < present.now ? arrivedAt : present.now };
  const known = await findByFingerprint(write, mail.facts.fingerprint);
  // The sender must not take a repeat for a sign that we have the mail.
  if (known && !known.fileHash) return { outcome: known.outcome, ticketId: null, reason: known.reason };
  if (known)
    return { outcome: 'duplicate', ticketId: known.ticketId, reason: 'This mail was received before' };
  const id = newId();
  const receipt = 'problem' in mail ? rejected(mail.problem) : await route(write, id, mail, arrival);
  await addToLedger(write, { id, ...raw, facts: mail.facts, receipt });
  return receipt;
}

async function route(write: Write, mailId: string, mail: PreparedMail, { isOld }: Arrival): Promise<Receipt> {
  const { facts } = mail;
  if (facts.report) return takeReport(write, facts.report);
  if (isOwnMail(write, facts.ownMark)) return rejected('The desk sent this mail itself');
  const from = await senderOf(write, facts);
  if (!from) return rejected('The mail has no sender address that can be answered');
  if (await isBlocked(write, from.address)) return rejected(blockedReason);

  const thread = await findThread(write, { ...facts, sender: from.address });
  if (
    facts.kind === 'auto_reply' ||
    (facts.isAutomatic && thread && wouldReopen(await survivorOf(write, thread)))
  ) {
    const author = { ...write, actor: systemActor(from.address) };
    if (thread)
      await addEvent(
        author,
        thread.id,
        'auto_reply',
        `sent an automatic reply: “${lineOf(facts.subject, 200)}”`,
      );
    return { outcome: 'auto_reply', ticketId: thread?.id ?? null, reason: 'An automatic reply' };
  }
  // Once someone has the ticket, a mail that waited while no mailbox was connected is news to them.
  const isHistory = isOld && !thread?.assigneeUid;
  const { ticket, outcome } = await addMail({ ...write, isHistory }, mail, { mailId, from, thread });
  if (outcome === 'created' && !facts.isAutomatic && !facts.isBulk && !isOld)
    await acknowledge(write, ticket);
  return { outcome, ticketId: ticket.id, reason: null };
}

// Anyone can write a report, so it counts only when it names a reply by its unguessable id.
async function takeReport(
  write: Write,
  { action, recipients, reason, messageIds }: DeliveryReport,
): Promise<Receipt> {
  const cited = await replyCitedIn(write, messageIds);
  const reply = cited && (await findItem(write, cited.ticket, cited.itemId));
  const said = lineOf(reason, 500);
  if (reply?.kind !== 'agent_reply') {
    return {
      outcome: 'bounce',
      ticketId: null,
      reason: `A delivery report on none of the desk's replies. ${said}`.trim(),
    };
  }
  if (action === 'failed') await bounceReply(write, reply, recipients, said);
  if (action === 'delayed') {
    const server = { ...write, actor: systemActor('The mail server') };
    await addEvent(server, reply.ticketId, 'delivery_delayed', `is still trying to deliver a reply: ${said}`);
  }
  const summary = {
    failed: 'A reply was not delivered',
    delayed: 'A reply is delayed',
    delivered: 'A reply was delivered',
  };
  return { outcome: 'bounce', ticketId: reply.ticketId, reason: `${summary[action]}. ${said}`.trim() };
}

function wouldReopen(ticket: StoredTicket): boolean {
  return ticket.status === 'closed' || afterCustomerMessage(ticket).events.length > 0;
}

function rejected(reason: string): Receipt {
  return { outcome: 'rejected', ticketId: null, reason };
}
