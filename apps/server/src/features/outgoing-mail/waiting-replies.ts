import { mailRefusals } from '@desk/core/model/mail';
import { Refusal } from '@desk/core/model/refusal';
import type { InWrite, Read, Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { amendItem } from '../tickets';
import { scheduleNext, updateQueued } from './reply-queue';
import { canSendMail } from './sender';

const batchSize = 100;

export async function countWaitingReplies({ db, workspaceId }: Read): Promise<number> {
  const { count } = await db
    .selectFrom('outgoing_replies')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', workspaceId)
    .where('state', '=', 'parked')
    .executeTakeFirstOrThrow();
  return count;
}

/** A desk may have run for months without mail, so this takes as many short writes as it needs. */
export async function settleWaitingReplies(inWrite: InWrite, send: boolean): Promise<number> {
  let count = 0;
  for (let settled = batchSize; settled === batchSize; count += settled) {
    settled = await inWrite((write) => settleBatch(write, send));
  }
  const action = send ? 'Sent the waiting replies' : 'Left the waiting replies unmailed';
  await inWrite((write) => recordAudit(write, action, `${count} in all`));
  return count;
}

async function settleBatch(write: Write, send: boolean): Promise<number> {
  if (send && !(await canSendMail(write))) throw new Refusal(mailRefusals.notSetUp);
  const parked = await write.db
    .selectFrom('outgoing_replies')
    .selectAll()
    .where('workspaceId', '=', write.workspaceId)
    .where('state', '=', 'parked')
    .orderBy('key')
    .limit(batchSize)
    .execute();
  const delivery = send
    ? ({ state: 'waiting', reason: null } as const)
    : ({ state: 'not_mailed', reason: 'Written before outgoing mail was set up' } as const);
  for (const { itemId, ticketId } of parked) {
    await updateQueued(write, itemId, { state: send ? 'queued' : 'stopped' });
    await amendItem(write, { id: itemId, ticketId }, { delivery });
    await scheduleNext(write, ticketId);
  }
  write.announce({ topic: 'mailbox' });
  return parked.length;
}
