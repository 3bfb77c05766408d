import { systemActor } from '@desk/core/model/actor';
import type { TimelineItem } from '@desk/core/model/timeline';
import { visibleToAddressees } from '@desk/core/rules/customer-view';
import { reasonOf } from '../../config/operator-error';
import type { InWrite, Write } from '../../desk/desk';
import { handle, type Attempt, type JobHandler } from '../../jobs/job';
import { findItem, loadTicket } from '../tickets';
import { composeReply } from './compose-reply';
import { without } from './conversation';
import { addresseesOf, failReply, setDelivery } from './delivery';
import {
  findQueued,
  leaveQueue,
  notSetUp,
  replyJob,
  scheduleNext,
  updateQueued,
  type QueuedReply,
} from './reply-queue';
import { sendMail } from './send-mail';
import { readSender } from './sender';
import type { RefusedRecipient } from './smtp';

const unconfirmed = 'The connection broke before the mail server confirmed it';

export const replyHandler: JobHandler = handle(replyJob, sendReply);

async function sendReply({ desk, workspaceId, isLast }: Attempt, itemId: string): Promise<void> {
  const read = desk.read(workspaceId);
  const inWrite: InWrite = (work) => desk.write({ workspaceId, actor: systemActor() }, work);
  const queued = await findQueued(read, itemId);
  if (!queued || !isUnderWay(queued)) return;
  const ticket = await loadTicket(read, queued.ticketId);
  const reply = await findItem(read, ticket, itemId);
  if (!reply || !visibleToAddressees(reply)) return inWrite((write) => leaveQueue(write, queued));
  const reached = JSON.parse(queued.reached) as string[];
  // Sending it again by ourselves could double it, so an agent decides.
  const giveUpUnsure = (): Promise<void> =>
    inWrite((write) => failReply(write, reply, { state: 'unknown', reason: unconfirmed, reached }));
  if (queued.state === 'leaving') return giveUpUnsure();
  const sender = await readSender(read);
  if (!sender) return inWrite((write) => park(write, reply));

  const recipients = without(addresseesOf(reply), reached);
  let progress = 'started' as 'started' | 'overtaken' | 'left' | 'ended';
  async function beforeEnd(): Promise<void> {
    await inWrite(async (write) => {
      // An undo, or a second run of this job, may have come first.
      if (progress !== 'started') return;
      progress = (await findQueued(write, itemId))?.state === 'scheduled' ? 'left' : 'overtaken';
      if (progress === 'left') await updateQueued(write, itemId, { state: 'leaving' });
    });
    if (progress !== 'left') throw new Error('The reply is no longer to be sent');
  }

  let refused: RefusedRecipient[] = [];
  try {
    const message = await composeReply(read, ticket, reply, sender);
    if (recipients.length > 0)
      refused = await sendMail(desk, workspaceId, { sender, recipients, message, beforeEnd });
  } catch (error) {
    if (progress === 'overtaken') return;
    if (progress === 'left') return giveUpUnsure();
    progress = 'ended';
    refused = recipients.map((address) => ({ address, answer: reasonOf(error), isFinal: false }));
  }
  const triesAgain = !isLast && refused.some(({ isFinal }) => !isFinal);
  await inWrite((write) => record(write, reply, refused, triesAgain));
  if (triesAgain) throw new Error(describe(reply, refused));
}

async function record(
  write: Write,
  reply: TimelineItem,
  refused: RefusedRecipient[],
  triesAgain: boolean,
): Promise<void> {
  const { id: itemId, ticketId } = reply;
  const reached = without(
    addresseesOf(reply),
    refused.map(({ address }) => address),
  );
  if (refused.length === 0) {
    await leaveQueue(write, { itemId, ticketId });
    await setDelivery(write, reply, 'handed_over');
  } else if (!isUnderWay(await findQueued(write, itemId))) {
    // It was taken back or stopped meanwhile.
    return;
  } else if (triesAgain) {
    await updateQueued(write, itemId, { state: 'scheduled', reached: JSON.stringify(reached) });
    await setDelivery(write, reply, 'waiting', describe(reply, refused));
  } else {
    await failReply(write, reply, { state: 'failed', reason: describe(reply, refused), reached });
  }
}

function isUnderWay(queued: QueuedReply | undefined): boolean {
  return queued?.state === 'scheduled' || queued?.state === 'leaving';
}

async function park(write: Write, reply: TimelineItem): Promise<void> {
  await updateQueued(write, reply.id, { state: 'parked' });
  await setDelivery(write, reply, notSetUp.state, notSetUp.reason);
  await scheduleNext(write, reply.ticketId);
}

// Names the addresses only when the answer was not the same for all.
function describe(reply: TimelineItem, refused: RefusedRecipient[]): string {
  const answers = new Set(refused.map(({ answer }) => answer));
  if (answers.size === 1 && refused.length === addresseesOf(reply).length) return [...answers].join();
  return refused.map(({ address, answer }) => `${address}: ${answer}`).join('; ');
}
