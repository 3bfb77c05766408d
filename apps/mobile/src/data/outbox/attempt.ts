import { Unreachable } from '@desk/core/api/client';
import { healthEndpoints } from '@desk/core/api/health';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { triageEndpoints } from '@desk/core/api/triage';
import { isRefusal, refusals } from '@desk/core/model/refusal';
import { ticketRefusals } from '@desk/core/model/ticket';
import { timelineRefusals } from '@desk/core/model/timeline';
import type { Outgoing, Unsent } from '../drafts/format';
import { afresh, finishTakingBack, followMerge, markSent } from './moves';
import { isBeingTakenBack, pastUndoing } from './order';
import { outboxLimits, type OutboxNews, type OutboxWorld } from './outbox-world';

/** What to record about an attempt. It is applied to the row as it is by then, which its author may have changed. */
export type Result = (row: Outgoing, unsent: Unsent) => OutboxNews | undefined;

const nothing: Result = () => undefined;

/** `mayLeave` records that the message is about to leave, and says no if it was taken back meanwhile. */
export async function send(
  world: OutboxWorld,
  row: Outgoing,
  mayLeave: () => Promise<boolean>,
): Promise<Result> {
  const { id, kind, bodyHtml, lastSeenItemId, changes } = row;
  try {
    for (const file of row.files) await world.upload(file);
    if (!(await mayLeave())) return nothing;
    const params = { id: row.ticket.id };
    const body = { id, kind, bodyHtml, lastSeenItemId, attachmentIds: row.files.map((file) => file.id) };
    const item = await (changes
      ? world.call(triageEndpoints.addAnswer, { params, body: { ...body, changes } })
      : world.call(ticketEndpoints.addMessage, { params, body }));
    return (now) => {
      markSent(now, item);
      return now.state === 'sent' ? 'sent' : undefined;
    };
  } catch (error) {
    if (isRefusal(error, timelineRefusals.withdrawn)) return takenBack;
    const result = await refused(world, error);
    return (now, unsent) => (now.state === 'queued' ? result(now, unsent) : undefined);
  }
}

/** Makes sure that the server does not keep the message. */
export async function withdraw(world: OutboxWorld, row: Outgoing): Promise<Result> {
  try {
    const endpoint = row.changes ? triageEndpoints.withdrawAnswer : ticketEndpoints.withdrawReply;
    await world.call(endpoint, { params: { id: row.ticket.id, itemId: row.id } });
    return takenBack;
  } catch (error) {
    if (isRefusal(error, refusals.notFound)) return takenBack;
    // A note that has arrived cannot be withdrawn at all.
    const final = row.kind === 'agent_reply' ? timelineRefusals.tooLateToUndo : refusals.notPermitted;
    return isRefusal(error, final) ? tooLate : setback(world, error);
  }
}

const takenBack: Result = (row, unsent) => {
  finishTakingBack(unsent, row);
  return 'takenBack';
};

// Sending the id again changes nothing on the server, and fetches its copy.
const tooLate: Result = (row) => {
  Object.assign(row, afresh(row.item ? 'sent' : 'queued'), { leftAt: pastUndoing });
  return 'tooLate';
};

// The server looks for the id before it holds a reply, so it certainly does not have this one.
const held: Result = (row) => {
  Object.assign(row, afresh('held'), { leftAt: null });
  return 'held';
};

function refused(world: OutboxWorld, error: unknown): Promise<Result> | Result {
  if (isRefusal(error, timelineRefusals.held)) return held;
  const survivorId = isRefusal(error, ticketRefusals.merged) && error.body.details?.mergedIntoId;
  return survivorId ? merged(world, survivorId) : setback(world, error);
}

// The survivor may be another customer's, so the message waits there as a draft until its author has looked.
async function merged(world: OutboxWorld, id: string): Promise<Result> {
  try {
    const survivor = await world.call(ticketEndpoints.getTicket, { params: { id } });
    return (row, unsent) => {
      finishTakingBack(unsent, row);
      followMerge(unsent, row.ticket.id, survivor);
      return 'merged';
    };
  } catch (error) {
    return setback(world, error);
  }
}

async function setback(world: OutboxWorld, error: unknown): Promise<Result> {
  const problem = error instanceof Error ? error.message : String(error);
  const status = isRefusal(error) ? error.status : undefined;
  const mayPass = error instanceof Unreachable || (status ?? 0) >= 500;
  const notItsFault = status === 401 || status === 429 || (mayPass && !(await serverAnswers(world)));
  return (row, unsent) => {
    if (notItsFault) {
      row.busyUntil = world.now() + outboxLimits.pauseMs;
      return undefined;
    }
    row.failures += 1;
    if (mayPass && row.failures < outboxLimits.attempts) {
      row.busyUntil = world.now() + outboxLimits.firstRetryMs * row.failures;
      return undefined;
    }
    if (row.item && isBeingTakenBack(row)) return tooLate(row, unsent);
    Object.assign(row, { state: 'failed', problem });
    return 'failed';
  };
}

function serverAnswers(world: OutboxWorld): Promise<boolean> {
  return world.call(healthEndpoints.getHealth, {}).then(
    () => true,
    () => false,
  );
}
