import { customerActor } from '@desk/core/model/actor';
import type { Receipt } from '@desk/core/model/mail';
import { ticketLimits } from '@desk/core/model/ticket';
import { lineOf, nameOrLocalPart } from '@desk/core/rules/imported-contact';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { attachFiles } from '../attachments';
import { createContact, findContactByEmail } from '../contacts';
import { deliverToTicket, survivorOf } from '../merges';
import { isOwnAddress, joinConversation, participantsOf } from '../outgoing-mail';
import { createTicketFromMessage, type StoredTicket } from '../tickets';
import { copiedIn, envelopeOf } from './people';
import { isTypedInto } from './quotes/typed-into';
import type { MailFacts, Person } from './reading/parse-mail';
import type { PreparedMail } from './reading/prepare-mail';
import { isParticipant, rememberThread } from './threads';

export interface Added {
  ticket: StoredTicket;
  outcome: Extract<Receipt['outcome'], 'created' | 'appended'>;
}

/** Makes a mail a customer's message: on `thread` if there is one, or else on a new ticket. */
export async function addMail(
  system: Write,
  { facts, bodyHtml, quotedHtml, files }: PreparedMail,
  { mailId, from, thread }: { mailId: string; from: Person; thread: StoredTicket | undefined },
): Promise<Added> {
  const contact =
    (await findContactByEmail(system, from.address)) ??
    (await createContact(system, {
      email: from.address,
      name: nameOrLocalPart({ name: from.name, email: from.address }),
    }));
  // Whatever its From says, a mail never has a member's powers.
  const write = { ...system, actor: customerActor(contact) };
  const isNewcomer = thread !== undefined && !(await isParticipant(write, thread, from.address));
  const survivor = thread && (await survivorOf(write, thread));
  const isRedirected = survivor !== thread && survivor?.status !== 'closed';
  const isUnknown =
    survivor && isRedirected ? !(await isParticipant(write, survivor, from.address)) : isNewcomer;
  const unfolds = thread && quotedHtml && (await isTypedInto(write, thread, quotedHtml));
  const message = {
    id: newId(),
    author: { id: contact.id, name: contact.name },
    ...(unfolds ? { bodyHtml: bodyHtml + quotedHtml, quotedHtml: null } : { bodyHtml, quotedHtml }),
    envelope: envelopeOf(facts, {
      from: from.address,
      mailId,
      contact: (thread?.contact ?? contact).email,
      isNewcomer: isUnknown,
    }),
  };
  const request = {
    subject: ticketSubject(facts.subject),
    contactId: contact.id,
  };
  const ticket = thread
    ? await deliverToTicket(write, thread, message, 'mail')
    : await createTicketFromMessage(write, { ...request, channel: 'mail' }, message);
  await attachFiles(write, { id: message.id, ticketId: ticket.id }, files);
  // The thread and those copied in it stay the merged ticket's, so they never get into the survivor's mail.
  const home = thread && isRedirected ? thread : ticket;
  await rememberThread(write, home, { ...facts, sender: from.address });

  if (thread && thread.id !== home.id) {
    await joinConversation(write, home, { others: await participantsOf(write, thread), messageIds: [] });
  }
  if (!isNewcomer) {
    await joinConversation(write, home, {
      others: copiedIn(facts, await isOwnAddress(write)),
      messageIds: idsToCite(facts),
    });
  }
  return { ticket, outcome: thread?.id === home.id ? 'appended' : 'created' };
}

export function ticketSubject(given: string): string {
  return lineOf(given, ticketLimits.subject) || '(no subject)';
}

/** The Message-IDs that an answer to this mail cites. */
export function idsToCite({ references, messageId }: MailFacts): string[] {
  return messageId ? [...references, messageId] : references;
}
