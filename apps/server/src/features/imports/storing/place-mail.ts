import { emailKey } from '@desk/core/model/fields';
import type { Receipt } from '@desk/core/model/mail';
import { found } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { day, later } from '@desk/core/model/time';
import type { ItemKind } from '@desk/core/model/timeline';
import { lineOf } from '@desk/core/rules/imported-contact';
import type { Write } from '../../../desk/desk';
import { newId } from '../../../desk/ids';
import { attachFiles } from '../../attachments';
import type { StoredContact } from '../../contacts';
import {
  copiedIn,
  envelopeOf,
  findThread,
  idsToCite,
  isAmong,
  rememberThread,
  ticketSubject,
  type PreparedMail,
} from '../../mail';
import { joinConversation, participantsOf } from '../../outgoing-mail';
import { restoreTickets, reviseTicket, type PastItem, type StoredTicket } from '../../tickets';
import type { Run } from '../run';
import { contactsFor } from './contacts';
import type { Team } from './team';

interface Letter extends PreparedMail {
  mailId: string;
  from: { name: string; address: string };
  fromTeam: boolean;
}

// A mailbox has no statuses, and years of it must not flood the queue.
const stillAskingMs = 30 * day;

/** Makes a mail a message of its thread's ticket, or of a new one. The write's time is the mail's. */
export async function placeMail(run: Run, write: Write, team: Team, letter: Letter): Promise<Receipt> {
  const { facts, from, files, mailId } = letter;
  const threaded = { ...facts, sender: from.address };
  const thread = await findThread(write, threaded);
  const participants = thread ? await participantsOf(write, thread) : [customerOf(letter, team)];
  const kind = await kindOf(write, letter, thread, participants);
  const isNewcomer = kind === 'customer_message' && !isAmong(participants, from.address);
  const contact = thread?.contact.email ?? customerOf(letter, team);
  const envelope = envelopeOf(facts, { from: from.address, mailId, contact, isNewcomer });
  const item = { ...(await itemOf(run, write, team, letter, kind)), envelope };
  const ticket = thread
    ? await reviseTicket(
        write,
        thread,
        isUntouched(thread) && write.now >= thread.updatedAt ? standingAfter(run, item, thread) : {},
        [item],
      )
    : await startTicket(run, write, letter, item, contact);
  await attachFiles(write, { id: item.id, ticketId: ticket.id }, files);
  await rememberThread(write, ticket, threaded);
  if (kind !== 'internal_note' && !isNewcomer) {
    const others = kind === 'customer_message' ? copiedIn(facts, team.has) : [];
    await joinConversation(write, ticket, {
      others,
      messageIds: write.now >= ticket.updatedAt ? idsToCite(facts) : [],
    });
  }
  run.count('attachments', 'added', files.length);
  count(run, letter, thread);
  return { outcome: thread ? 'appended' : 'created', ticketId: ticket.id, reason: null };
}

// A thread that we began belongs to the first outsider whom we wrote to.
function customerOf({ from, fromTeam, facts }: Letter, team: Team): string {
  return (fromTeam && [...facts.to, ...facts.cc].find((address) => !team.has(address))) || from.address;
}

/** What the customer did not get must not show on their page: a forward to a colleague or supplier, and its answer. */
async function kindOf(
  write: Write,
  { from, fromTeam, facts }: Letter,
  thread: Ticket | undefined,
  participants: string[],
): Promise<ItemKind> {
  const customer = participants.slice(0, 1);
  if (isAmong(customer, from.address)) return 'customer_message';
  const reachedCustomer = [...facts.to, ...facts.cc].some((address) => isAmong(customer, address));
  if (fromTeam) return reachedCustomer ? 'agent_reply' : 'internal_note';
  if (reachedCustomer || !thread || isAmong(participants, from.address)) return 'customer_message';
  const note = write.db
    .selectFrom('timeline_items')
    .select('id')
    .where('ticketId', '=', thread.id)
    .where('kind', '=', 'internal_note');
  return (await note.limit(1).executeTakeFirst()) ? 'internal_note' : 'customer_message';
}

async function itemOf(
  run: Run,
  write: Write,
  team: Team,
  { bodyHtml, quotedHtml, from, fromTeam }: Letter,
  kind: ItemKind,
): Promise<PastItem & { id: string }> {
  const member = team.member(from.address);
  const { id, name } =
    fromTeam && kind !== 'customer_message'
      ? {
          id: member?.uid ?? write.actor.id,
          name: member?.displayName ?? (lineOf(from.name, 120) || from.address),
        }
      : await contactAt(run, write, from);
  return { id: newId(), kind, author: { id, name }, createdAt: write.now, bodyHtml, quotedHtml };
}

async function startTicket(
  run: Run,
  write: Write,
  { facts, from }: Letter,
  item: PastItem,
  customer: string,
): Promise<StoredTicket> {
  const [ticket] = await restoreTickets(write, [
    {
      type: 'ticket',
      priority: 'normal',
      channel: 'import',
      assigneeUid: null,
      items: [item],
      createdAt: write.now,
      updatedAt: write.now,
      ...standingAfter(run, item, { status: 'new', resolvedAt: null }),
      subject: ticketSubject(facts.subject),
      contact: await contactAt(
        run,
        write,
        customer === from.address ? from : { name: '', address: customer },
      ),
    },
  ]);
  return found(ticket);
}

type Standing = Pick<Ticket, 'status' | 'resolvedAt'>;

function standingAfter(
  run: Run,
  { kind, createdAt = '' }: PastItem,
  { status, resolvedAt }: Standing,
): Standing {
  if (kind === 'internal_note') return { status, resolvedAt };
  const isAsking = kind === 'customer_message' && createdAt > later(run.desk.now(), -stillAskingMs);
  return isAsking
    ? { status: status === 'new' ? 'new' : 'open', resolvedAt: null }
    : { status: 'resolved', resolvedAt: createdAt };
}

function isUntouched({ channel, version, status }: Ticket): boolean {
  return channel === 'import' && version === 1 && status !== 'closed';
}

async function contactAt(run: Run, write: Write, { name, address }: Letter['from']): Promise<StoredContact> {
  const key = emailKey(address);
  const contacts = await contactsFor(
    run,
    write,
    new Map([[key, { name, email: address, phone: null, organization: null }]]),
  );
  return found(contacts.get(key));
}

// A dry run has rolled back the tickets of its earlier writes, so it remembers their mails instead.
function count(run: Run, { facts: { messageId, references } }: Letter, thread: Ticket | undefined): void {
  const { seen } = run.shelves;
  const isRehearsed = run.dryRun && references.some((id) => seen.first(`placed ${id}`) !== undefined);
  if (run.dryRun && messageId) seen.add(`placed ${messageId}`, '');
  if (!thread && !isRehearsed) run.count('tickets', 'added');
}
