import type { Receipt } from '@desk/core/model/mail';
import type { Write } from '../../../desk/desk';
import { newId } from '../../../desk/ids';
import { addToLedger, findByFingerprint, isBlocked, senderOf } from '../../mail';
import type { SourceMail } from '../records';
import type { Run } from '../run';
import { batchesOf } from './batches';
import { findMailboxOwner } from './mailbox-owner';
import { placeMail } from './place-mail';
import { teamOf, type Team } from './team';

const mailsAtOnce = 40;

/** Oldest first. A mail that makes no message is set aside in the ledger, from where it can be recovered. */
export async function storeMails(run: Run): Promise<void> {
  await findMailboxOwner(run);
  for await (const batch of batchesOf(
    run,
    'Storing mail',
    run.shelves.mails,
    mailsAtOnce,
    ({ values }) => values.length,
  )) {
    const mails = batch.flatMap(({ values }) => values);
    // Any number of mails may have one date.
    for (let start = 0; start < mails.length; start += 2 * mailsAtOnce) {
      await run.write(async (write) => {
        const team = await teamOf(run, write);
        for (const mail of mails.slice(start, start + 2 * mailsAtOnce))
          await storeMail(run, { ...write, now: mail.sentAt }, team, mail);
      });
    }
  }
}

async function storeMail(run: Run, write: Write, team: Team, source: SourceMail): Promise<void> {
  const { raw, mail } = source.arrival;
  const known = await findByFingerprint(write, mail.facts.fingerprint);
  const id = newId();
  const { reason, ...receipt } = known ?? (await receiptFor(run, write, team, source, id));
  if (!known) await addToLedger(write, { id, ...raw, facts: mail.facts, receipt: { ...receipt, reason } });
  if (reason) run.skip({ ...source, kind: 'messages', reason });
  else run.count('messages', known ? 'unchanged' : 'added');
}

async function receiptFor(
  run: Run,
  write: Write,
  team: Team,
  source: SourceMail,
  mailId: string,
): Promise<Receipt> {
  const { mail } = source.arrival;
  const aside = (outcome: Receipt['outcome'], reason: string): Receipt => ({
    outcome,
    reason,
    ticketId: null,
  });
  if ('problem' in mail) return aside('rejected', mail.problem);
  if (mail.facts.kind === 'bounce') return aside('bounce', 'A delivery report');
  if (mail.facts.kind === 'auto_reply') return aside('auto_reply', 'An automatic reply');
  const from = await senderOf(write, mail.facts);
  if (!from) return aside('rejected', 'The mail has no sender address that can be answered');
  if (await isBlocked(write, from.address)) return aside('rejected', 'The sender is blocked');
  const fromTeam = team.has(from.address) || (source.isSent && from.address === mail.facts.from?.address);
  return placeMail(run, write, team, { ...mail, mailId, from, fromTeam });
}
