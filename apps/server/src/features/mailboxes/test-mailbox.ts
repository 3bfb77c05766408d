import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { mailRefusals } from '@desk/core/model/mail';
import type { MailboxTest } from '@desk/core/model/mailbox';
import { Refusal } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import type { Desk } from '../../desk/desk';
import { readMailbox } from '../mail-account';
import { readSender, sendMail, taggedAddress, type Sender } from '../outgoing-mail';
import { requireConnected, uidsAfter, withFolder, type OpenFolder } from './imap';

type Step = MailboxTest['steps'][number];

// The app waits 30 seconds for an answer.
const patienceMs = 20 * second;

/** The mail goes to a tagged address, as customers' answers do, so it also shows that those arrive. */
export async function testMailbox(desk: Desk, workspaceId: string): Promise<MailboxTest> {
  const read = desk.read(workspaceId);
  const [mailbox, sender] = [await readMailbox(read), await readSender(read)];
  if (!sender) throw new Refusal(mailRefusals.notSetUp);
  const code = randomBytes(4).toString('hex');
  const to = taggedAddress(sender, `test-${code}`);
  const send = (): Promise<Step> =>
    sendTest(desk, workspaceId, sender, { to, subject: `Mailbox test ${code}` });
  if (!mailbox?.imap) return { steps: [await send()] };

  const steps: Step[] = [];
  const until = Date.now() + patienceMs;
  const advice =
    to === mailbox.address ? '' : ' If your mail server has no plus addressing, turn tagged answers off.';
  try {
    await withFolder(desk, workspaceId, mailbox, async (folder) => {
      const sent = await send();
      steps.push(sent);
      if (!sent.passed) return;
      const passed = await comesBack(folder, code, until);
      const missing = `It was not in ${mailbox.folder} after ${patienceMs / second} seconds. Look in the spam folder.${advice}`;
      steps.push({ step: 'receive', passed, detail: passed ? `It came back in ${mailbox.folder}` : missing });
    });
  } catch (error) {
    steps.push({ step: 'receive', passed: false, detail: reasonOf(error) });
  }
  return { steps };
}

async function sendTest(
  desk: Desk,
  workspaceId: string,
  sender: Sender,
  mail: { to: string; subject: string },
): Promise<Step> {
  const text = 'The help desk sent this mail to test its mailbox. It makes no ticket.';
  const message = { ...mail, text, headers: { 'Auto-Submitted': 'auto-generated' } };
  const problem = await sendMail(desk, workspaceId, {
    sender,
    recipients: [mail.to],
    message,
    isTest: true,
  }).then(([refused]) => refused && `${mail.to}: ${refused.answer}`, reasonOf);
  return { step: 'send', passed: !problem, detail: problem ?? `The mail server took a mail for ${mail.to}` };
}

async function comesBack({ client, lastUid }: OpenFolder, code: string, until: number): Promise<boolean> {
  for (; Date.now() < until; await sleep(second / 2)) {
    await client.noop();
    requireConnected(client);
    const uids = await uidsAfter(client, lastUid);
    const mails = uids.length > 0 ? await client.fetchAll(uids, { envelope: true }, { uid: true }) : [];
    // A bounce repeats the subject, after words of its own.
    if (mails.some(({ envelope }) => envelope?.subject === `Mailbox test ${code}`)) return true;
  }
  return false;
}
