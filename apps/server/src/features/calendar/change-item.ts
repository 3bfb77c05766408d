import {
  requireSoundTimes,
  type CalendarItem,
  type CalendarItemEdit,
  type NewCalendarItem,
} from '@desk/core/model/calendar';
import { invalidField, Refusal, requireVersion } from '@desk/core/model/refusal';
import { timelineRefusals } from '@desk/core/model/timeline';
import { findRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { findTicket } from '../tickets';
import { loadCalendarItem } from './access';

export async function createCalendarItem(
  write: Write,
  { id = newId(), ticketId = null, sample = false, ...given }: NewCalendarItem & { sample?: boolean },
): Promise<CalendarItem> {
  const { db, workspaceId, actor, now } = write;
  const taken = await findRow(write, 'calendar_items', { id });
  if (taken && taken.ownerUid !== actor.id) throw new Refusal(timelineRefusals.idTaken);
  if (taken) return loadCalendarItem(write, actor.id, id);
  await requireSound(write, { ...given, ticketId });
  await db
    .insertInto('calendar_items')
    .values({
      ...given,
      id,
      workspaceId,
      ownerUid: actor.id,
      ticketId,
      updatedAt: now,
      version: 1,
      sample: Number(sample),
    })
    .execute();
  announce(write, id);
  return loadCalendarItem(write, actor.id, id);
}

export async function editCalendarItem(
  write: Write,
  id: string,
  { version, ...changes }: CalendarItemEdit,
): Promise<CalendarItem> {
  const before = await loadCalendarItem(write, write.actor.id, id);
  requireVersion(before, version);
  await requireSound(write, { ...before, ...changes });
  await write.db
    .updateTable('calendar_items')
    // A sample item that someone has made their own is no longer removed with the samples.
    .set({ ...changes, updatedAt: write.now, version: version + 1, sample: 0 })
    .where('id', '=', id)
    .execute();
  announce(write, id);
  return loadCalendarItem(write, write.actor.id, id);
}

export async function deleteCalendarItem(write: Write, id: string): Promise<void> {
  await loadCalendarItem(write, write.actor.id, id);
  await write.db.deleteFrom('calendar_items').where('id', '=', id).execute();
  announce(write, id);
}

async function requireSound(
  write: Write,
  item: Pick<CalendarItem, 'startAt' | 'endAt' | 'ticketId'>,
): Promise<void> {
  requireSoundTimes(item);
  if (item.ticketId && !(await findTicket(write, item.ticketId)))
    throw invalidField('ticketId', 'Ticket is not in this workspace');
}

function announce(write: Write, id: string): void {
  write.announce({ topic: 'calendar', id, memberUid: write.actor.id });
}
