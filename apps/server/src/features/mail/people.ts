import { emailKey } from '@desk/core/model/fields';
import type { Envelope } from '@desk/core/model/timeline';
import type { Read } from '../../desk/desk';
import { domainOf, isOwnAddress } from '../outgoing-mail';
import type { MailFacts, Person } from './reading/parse-mail';

/** A contact form or a group sends from an address of its own, or from the desk's, and names the customer in Reply-To. */
export async function senderOf(
  read: Read,
  { from, replyTo, isRelayed }: MailFacts,
): Promise<Person | undefined> {
  const isOwn = await isOwnAddress(read);
  if (!from || !(isRelayed || isOwn(from.address))) return from;
  return replyTo.find(({ address }) => !isOwn(address) && !isAmong([from.address], address)) ?? from;
}

export function copiedIn(facts: MailFacts, isOwn: (address: string) => boolean): string[] {
  const { to, cc, replyTo, deliveredTo, isBulk } = facts;
  const recipients = [...to, ...cc];
  const isOurs = (address: string): boolean => isOwn(address) || isAmong(deliveredTo, address);
  // When none is known to be ours, one of them must be an alias that forwards to us.
  const alias = recipients.some(isOurs)
    ? undefined
    : (recipients.find((it) => deliveredTo.map(domainOf).includes(domainOf(it))) ?? recipients[0]);
  const answerTo = replyTo.map(({ address }) => address).filter((address) => !recipients.includes(address));
  return [...answerTo, ...(isBulk ? [] : recipients)].filter((it) => it !== alias && !isOurs(it));
}

export function envelopeOf(
  { to, cc, subject }: MailFacts,
  {
    from,
    mailId,
    contact,
    isNewcomer,
  }: { from: string; mailId: string; contact: string; isNewcomer: boolean },
): Envelope {
  return markedFor(contact, { from, to, cc, subject, mailId, ...(isNewcomer && { newParticipant: true }) });
}

/** A colleague's forward and a supplier's answer share the thread, and are not for the contact's eyes. */
export function markedFor(contact: string, { withoutContact, ...envelope }: Envelope): Envelope {
  const { from, to, cc } = envelope;
  return isAmong([from, ...to, ...cc], contact) ? envelope : { ...envelope, withoutContact: true };
}

export function isAmong(addresses: string[], address: string): boolean {
  return addresses.some((known) => emailKey(known) === emailKey(address));
}
