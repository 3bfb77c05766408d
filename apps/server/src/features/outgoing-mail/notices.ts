import { z } from 'zod';
import { emailKey } from '@desk/core/model/fields';
import type { Happenings } from '@desk/core/model/happening';
import type { Ticket } from '@desk/core/model/ticket';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { enqueue, handle, type Job, type JobHandler } from '../../jobs/job';
import { findTicket } from '../tickets';
import { threadOf, type Thread } from './conversation';
import { messageId } from './marks';
import { sendMail } from './send-mail';
import { isSampleAddress, readSender } from './sender';

export interface Notice {
  to: string;
  subject: string;
  text: string;
  /** Puts it into the ticket's thread, so that an answer to it lands on that ticket. */
  ticket?: Ticket;
  /** It answers something that the recipient sent. */
  isAnswer?: boolean;
}

type QueuedNotice = Omit<Notice, 'ticket'> & { id: string; thread?: Thread; ticketId?: string };

// The payload is sealed, since a notice may hold a code or a link that signs someone in.
const noticeJob: Job<string> = { kind: 'send notice', payload: z.string(), attempts: 12 };

/** Queues an automatic mail. It does nothing when no mail can leave, or for an address of the sample data. */
export async function sendNotice(write: Write, { ticket, ...notice }: Notice): Promise<void> {
  const sender = await readSender(write);
  if (!sender || ticket?.sample || (await isSampleAddress(write, notice.to))) return;
  const thread = ticket && (await threadOf(write, ticket, sender));
  const queued: QueuedNotice = { ...notice, thread, ticketId: ticket?.id, id: messageId(sender, newId()) };
  await enqueue(write, noticeJob, write.keys.seal('notice', JSON.stringify(queued)));
}

export const noticeHandler: JobHandler = handle(noticeJob, async ({ desk, workspaceId }, sealed) => {
  const { id, to, subject, text, thread, ticketId, isAnswer } = unsealed(desk, sealed);
  const read = desk.read(workspaceId);
  const sender = await readSender(read);
  if (!sender || (ticketId && (await findTicket(read, ticketId))?.folder === 'spam')) return;
  const headers = { 'Auto-Submitted': isAnswer ? 'auto-replied' : 'auto-generated' };
  const [refused] = await sendMail(desk, workspaceId, {
    sender,
    recipients: [to],
    message: { ...thread, messageId: id, to: { name: '', address: to }, subject, text, headers },
  });
  if (refused?.isFinal) desk.log.warn({ workspaceId }, 'the mail server refused a notice');
  else if (refused) throw new Error(refused.answer);
});

export async function dropNoticesTo(write: Write, { contact }: Happenings['contactErasing']): Promise<void> {
  const { db, workspaceId } = write;
  const jobs = db
    .selectFrom('jobs')
    .select(['id', 'payload'])
    .where((eb) => eb.and({ kind: noticeJob.kind, workspaceId }));
  for (const { id, payload } of await jobs.execute()) {
    const { to } = unsealed(write, JSON.parse(payload) as string);
    if (emailKey(to) === emailKey(contact.email)) await db.deleteFrom('jobs').where('id', '=', id).execute();
  }
}

function unsealed({ keys }: Pick<Read, 'keys'>, sealed: string): QueuedNotice {
  return JSON.parse(keys.unseal('notice', sealed)) as QueuedNotice;
}
