import { sql } from 'kysely';
import type { Receipt } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import type { Write } from '../../desk/desk';
import type { Sample } from '../../desk/feature';
import { newId } from '../../desk/ids';
import { shelfOf, storeFile } from '../../files/store';
import { amendItem, presentTicket, readTimeline, ticketsOf } from '../tickets';
import { addToLedger } from './ledger';

const support = 'support@example.com';

/** Gives some sample tickets the mail that they came from. The ledger's rows go with their tickets. */
export const sampleMail: Sample = {
  async add(write) {
    const rows = await ticketsOf(write)
      .where((eb) => eb('tickets.sample', '=', eb.lit(1)))
      .where('channel', '=', 'mail')
      .orderBy('number')
      .limit(sql.lit(5))
      .execute();
    const tickets = rows.map(presentTicket);
    for (const ticket of tickets) {
      const { id: ticketId, subject, description, contact, createdAt } = ticket;
      const receipt = { outcome: 'created', ticketId, reason: null } as const;
      const mailId = await keep(
        { ...write, now: createdAt },
        ticket,
        { subject, text: description },
        receipt,
      );
      const [request] = (await readTimeline(write, ticket, { limit: 50 })).items;
      const envelope = { from: contact.email, to: [support], cc: [], subject, mailId };
      if (request) await amendItem(write, request, { envelope });
    }
    const [first] = tickets;
    if (!first) return;
    const absence = { subject: `Automatic reply: ${first.subject}`, text: 'I am away until Monday.' };
    await keep(write, first, absence, {
      outcome: 'auto_reply',
      ticketId: first.id,
      reason: 'An automatic reply',
    });
  },
  remove: () => Promise.resolve(),
};

async function keep(
  write: Write,
  { contact }: Ticket,
  { subject, text }: { subject: string; text: string },
  receipt: Receipt,
): Promise<string> {
  const id = newId();
  const from = { name: contact.name, address: contact.email };
  const headers = [
    `From: ${from.name} <${from.address}>`,
    `To: ${support}`,
    `Subject: ${subject}`,
    `Date: ${new Date(write.now).toUTCString()}`,
    'Content-Type: text/plain; charset=utf-8',
  ];
  const raw = await storeFile(
    shelfOf(write.config, 'originals'),
    Buffer.from([...headers, '', text].join('\r\n')),
  );
  await addToLedger(write, { id, ...raw, facts: { fingerprint: id, from, subject }, receipt });
  return id;
}
