import { createHash } from 'node:crypto';
import { mailLimits, mailRefusals } from '@desk/core/model/mail';
import { later } from '@desk/core/model/time';
import { lineOf } from '@desk/core/rules/imported-contact';
import { keepAndRead } from '../../mail';
import { ownerKey, type SourceMail } from '../records';
import type { Run } from '../run';
import type { ImportFile } from '../source';
import { mailsIn, startsWithSeparator, type MboxMail } from './mbox-mails';
import { bytesOf } from './text';

// Each mail is synced to disk, which is far quicker for many at once.
const atOnce = { mails: 64, bytes: 8 * 1024 * 1024 };

/** A mailbox, or a single mail. */
export function isMail(head: string): boolean {
  const headers = /^([\w-]+:.*\r?\n([ \t].*\r?\n)*){2,200}/.exec(head)?.[0] ?? '';
  return (
    startsWithSeparator(head) || (/^From:/im.test(headers) && /^(Date|Subject|Message-ID):/im.test(headers))
  );
}

export async function readMbox(run: Run, file: ImportFile): Promise<void> {
  let [count, bytes] = [0, 0];
  let reading: Promise<SourceMail | undefined>[] = [];
  const settle = async (): Promise<void> => {
    for (const mail of await Promise.all(reading)) if (mail) stageMail(run, mail);
    [reading, bytes] = [[], 0];
  };
  for await (const mail of mailsIn(bytesOf(run, file))) {
    const read = readMail(run, file.name, `mail ${++count}`, mail);
    // Its failure is met in `settle`, which may be some time off.
    read.catch(() => undefined);
    reading.push(read);
    if ((bytes += mail.size) > atOnce.bytes || reading.length >= atOnce.mails) await settle();
  }
  await settle();
}

async function readMail(
  run: Run,
  file: string,
  record: string,
  mail: MboxMail,
): Promise<SourceMail | undefined> {
  const [headers = ''] = mail.content.split(/\r?\n\r?\n/, 1);
  const header = (name: string): string =>
    new RegExp(`^${name}:(.*(\\r?\\n[ \\t].*)*)`, 'im').exec(headers)?.[1]?.trim() ?? '';
  const labels = header('X-Gmail-Labels').split(/\s*,\s*/);
  const reason = reasonToLeave(mail, labels, header('X-Mozilla-Status'));
  if (reason) return void run.skip({ kind: 'messages', file, record, reason });
  const content = Buffer.from(mail.content, 'latin1');
  if (await isOnTimeline(run, content)) return void run.count('messages', 'unchanged');

  const { desk, dataFolder } = run;
  const arrival = await keepAndRead({ ...desk, config: { ...desk.config, dataFolder } }, { content });
  const subject = lineOf(arrival.mail.facts.subject, 60);
  // The time on the "From " line is in UTC, and is when the mail arrived.
  const times = [header('Date'), `${mail.separator.replace(/^\S+ \S*/, '').trim()} UTC`].map(Date.parse);
  const now = desk.now();
  const time = times.find((it) => it > 0 && it <= Date.parse(now));
  const place = { file, record: subject ? `${record}, “${subject}”` : record };
  if (!time) run.remark({ ...place, kind: 'messages', reason: 'It has no valid date, so it is dated today' });
  return {
    ...place,
    arrival,
    sentAt: time ? new Date(time).toISOString() : now,
    isSent: labels.includes('Sent'),
  };
}

function reasonToLeave({ size }: MboxMail, labels: string[], mozillaStatus: string): string | undefined {
  if (size > mailLimits.bytes) return mailRefusals.tooLarge.message;
  const label = labels.find((it) => /^(Drafts?|Spam|Trash)$/.test(it));
  if (label) return `The mailbox files it under ${label}`;
  // Thunderbird leaves a deleted mail in the file until the folder is compacted.
  return parseInt(mozillaStatus, 16) & 0x8 ? 'The mailbox marks it as deleted' : undefined;
}

// Spares a resumed run the parsing. A copy with other bytes is found later, by its fingerprint.
async function isOnTimeline(run: Run, content: Buffer): Promise<boolean> {
  const { db, dialect, workspaceId } = run.read();
  const rows = await db
    .selectFrom(dialect.through('received_mails', 'received_mails_by_file').as('kept'))
    .select(['workspaceId', 'setAside'])
    .where('fileHash', '=', createHash('sha256').update(content).digest('hex'))
    .execute();
  return rows.some((row) => row.workspaceId === workspaceId && !row.setAside);
}

function stageMail(run: Run, mail: SourceMail): void {
  const { mails, seen } = run.shelves;
  const read = mail.arrival.mail;
  if (!run.isFirst(`mail ${read.facts.fingerprint}`))
    return run.duplicate({ ...mail, kind: 'messages', reason: 'An earlier mail in the files is the same' });
  if ('problem' in read) return mails.add(mail.sentAt, mail);
  const { messageId, references, deliveredTo } = read.facts;
  // A wrong clock must not put an answer before its question.
  const parentAt = seen.first(`time of ${references.at(-1)}`) ?? '';
  const turn = parentAt > mail.sentAt ? later(parentAt, 1) : mail.sentAt;
  if (messageId) seen.add(`time of ${messageId}`, turn);
  for (const address of deliveredTo) if (address) run.isFirst(ownerKey(address));
  mails.add(turn, mail);
}
