import { systemActor } from '@desk/core/model/actor';
import { Refusal } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { later } from '@desk/core/model/time';
import { timelineLimits, timelineRefusals, type TimelineItem } from '@desk/core/model/timeline';
import type { NewAnswer } from '@desk/core/model/triage';
import { changeAlong, reversal, type AlongState } from '@desk/core/rules/along-changes';
import { findRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { isActiveMember } from '../members';
import {
  addMessage,
  findItem,
  loadTicket,
  missedCustomerMessage,
  saveOutcome,
  withdrawReply,
  type StoredTicket,
} from '../tickets';

/** A message and its changes are one write, so a reply that is held or refused resolves nothing. */
export async function addAnswer(
  write: Write,
  ticketId: string,
  { changes, ...message }: NewAnswer,
): Promise<TimelineItem> {
  const isRepeat = await findItem(write, { id: ticketId }, message.id);
  const item = await addMessage(write, ticketId, message);
  if (isRepeat) return item;
  const ticket = await loadTicket(write, ticketId);
  // A note is never held by itself, but it must not bury a customer's message under a status.
  const setsStatusByNote = item.kind === 'internal_note' && changes.status;
  if (setsStatusByNote && (await missedCustomerMessage(write, ticket, message.lastSeenItemId)))
    throw new Refusal(timelineRefusals.held);
  const outcome = changeAlong(ticket, changes, { by: write.actor, at: write.now });
  await saveOutcome(write, ticket, outcome);
  if (item.kind === 'agent_reply') await keepForUndo(write, item, [stateOf(ticket), stateOf(outcome.ticket)]);
  return item;
}

/** The changes go first, so that the ticket is open again when its wait for a reply resumes. */
export async function withdrawAnswer(
  write: Write,
  ticketId: string,
  itemId: string,
): Promise<TimelineItem | undefined> {
  const ticket = await loadTicket(write, ticketId);
  const kept =
    (await findItem(write, ticket, itemId)) && (await findRow(write, 'undoable_changes', { itemId }));
  if (kept && ticket.status !== 'closed' && ticket.folder !== 'merged')
    await revert(write, ticket, JSON.parse(kept.states) as [AlongState, AlongState]);
  return withdrawReply(write, ticketId, itemId);
}

async function revert(
  write: Write,
  ticket: StoredTicket,
  [before, after]: [AlongState, AlongState],
): Promise<void> {
  const changes = reversal(before, after, ticket);
  if (changes.assigneeUid && !(await isActiveMember(write, changes.assigneeUid))) changes.assigneeUid = null;
  // Whoever could make a change may take it back, so no permission is asked for.
  const { events, ...outcome } = changeAlong(ticket, changes, { by: systemActor(), at: write.now });
  await saveOutcome(write, ticket, { ...outcome, events: events.map((event) => ({ ...event, undo: true })) });
}

async function keepForUndo(
  { db, workspaceId, now }: Write,
  item: TimelineItem,
  states: AlongState[],
): Promise<void> {
  await db
    .deleteFrom('undoable_changes')
    .where('workspaceId', '=', workspaceId)
    .where('createdAt', '<', later(now, -timelineLimits.undoMs))
    .execute();
  await db
    .insertInto('undoable_changes')
    .values({ itemId: item.id, workspaceId, createdAt: now, states: JSON.stringify(states) })
    .execute();
}

function stateOf({ status, resolutionNote, priority, type, assigneeUid, tags }: Ticket): AlongState {
  return { status, resolutionNote, priority, type, assigneeUid, tags };
}
