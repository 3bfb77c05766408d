import { activities, presenceLimits, type Activity, type Presence } from '@desk/core/model/presence';
import { later } from '@desk/core/model/time';
import { prepared } from '../../db/prepared';
import { insertRow } from '../../db/rows';
import type { Desk, Read, Write } from '../../desk/desk';
import { loadTicket } from '../tickets';

/** A ticket, as it is open in one tab or app. */
interface Opening {
  id: string;
  windowId: string;
}

type Key = Record<'ticketId' | 'memberUid' | 'windowId', string>;

const othersOn = prepared(({ db }, given: Record<'ticketId' | 'now' | 'readerUid', string>) =>
  db
    .selectFrom('presences')
    .innerJoin('members', 'members.uid', 'presences.memberUid')
    .select(['uid', 'displayName', 'activity'])
    .where('ticketId', '=', given.ticketId)
    .where('until', '>', given.now)
    .where('uid', '!=', given.readerUid)
    .where('removedAt', 'is', null)
    .orderBy('uid'),
);

const removing = prepared(({ db }, { ticketId, memberUid, windowId }: Key) =>
  db
    .deleteFrom('presences')
    .where('ticketId', '=', ticketId)
    .where('memberUid', '=', memberUid)
    .where('windowId', '=', windowId)
    .returning(['activity', 'until']),
);

/** Someone with two windows on the ticket is listed once, by the activity that matters more. */
export async function colleaguesOn(read: Read, ticketId: string, readerUid: string): Promise<Presence[]> {
  const ticket = await loadTicket(read, ticketId);
  const rows = await othersOn(read, { ticketId: ticket.id, now: read.now, readerUid });
  rows.sort((one, other) => activities.indexOf(one.activity) - activities.indexOf(other.activity));
  return [...new Map(rows.map((row) => [row.uid, row])).values()];
}

export async function showPresence(write: Write, opening: Opening, activity: Activity): Promise<Presence[]> {
  const colleagues = await colleaguesOn(write, opening.id, write.actor.id);
  const before = await removeRow(write, opening);
  await insertRow(write, 'presences', {
    ...keyOf(write, opening),
    activity,
    until: later(write.now, presenceLimits.lastsMs),
  });
  if (before !== activity) write.announce({ topic: 'presence', id: opening.id });
  return colleagues;
}

export async function endPresence(write: Write, opening: Opening): Promise<void> {
  await loadTicket(write, opening.id);
  if (await removeRow(write, opening)) write.announce({ topic: 'presence', id: opening.id });
}

export async function forgetLapsed(desk: Desk): Promise<void> {
  await desk.database.transaction('presence', (db) =>
    db.deleteFrom('presences').where('until', '<=', desk.now()).execute(),
  );
}

// Returns what the others were being shown.
async function removeRow(write: Write, opening: Opening): Promise<Activity | undefined> {
  const [row] = await removing(write, keyOf(write, opening));
  return row && row.until > write.now ? row.activity : undefined;
}

function keyOf({ actor }: Write, { id, windowId }: Opening): Key {
  return { ticketId: id, memberUid: actor.id, windowId };
}
