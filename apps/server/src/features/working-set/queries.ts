import type { Change } from '@desk/core/model/happening';
import { pageLimits } from '@desk/core/model/page';
import type { Viewer } from '@desk/core/model/session';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { workingSetLimits, type Thread, type WorkingSet } from '@desk/core/model/working-set';
import { jsonList } from '../../db/list-of';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import { changesAfter } from '../../live/change-log';
import { loadContact } from '../contacts';
import { lastErasureAt } from '../erasure';
import { findTicket, listKeys, readTimeline } from '../tickets';

export async function readWorkingSet(
  read: Read,
  viewer: Viewer,
  after: number | undefined,
): Promise<WorkingSet> {
  // The cursor is taken first, so a write that lands meanwhile is reported the next time.
  const { cursor, changes } = await changesAfter(read, after);
  const erasedAt = await lastErasureAt(read);
  const mine = { assignee: 'me', status: unresolvedStatuses, limit: workingSetLimits.own };
  const own = (await listKeys(read, viewer, mine)).items;
  const keys = [...own, ...(await recentBesides(read, viewer, new Set(own)))];
  const byKey = new Map((await namesOf(read, { keys: JSON.stringify(keys) })).map((row) => [row.key, row]));
  const touched = changes ? touchedBy(changes) : () => true;
  const tickets = keys.flatMap((key) => byKey.get(key) ?? []);
  return {
    cursor,
    erasedAt,
    tickets: tickets.map((ticket) => ({ id: ticket.id, changed: touched(ticket) })),
  };
}

const namesOf = prepared(({ db, dialect }, { keys }: { keys: string }) =>
  db
    .selectFrom('tickets')
    .select(['key', 'id', 'contactId'])
    .where('key', 'in', jsonList<number>(dialect, keys, 'bigint')),
);

export async function readThreads(read: Read, ids: string[]): Promise<Thread[]> {
  const threads: Thread[] = [];
  for (const id of new Set(ids)) {
    const ticket = await findTicket(read, id);
    if (!ticket) continue;
    const contact = await loadContact(read, ticket.contactId);
    threads.push({
      ticket,
      contact,
      timeline: await readTimeline(read, ticket, { limit: pageLimits.usual }),
    });
  }
  return threads;
}

async function recentBesides(read: Read, viewer: Viewer, own: Set<number>): Promise<number[]> {
  const { others: most } = workingSetLimits;
  const others: number[] = [];
  let cursor: string | undefined;
  do {
    const page = await listKeys(read, viewer, { limit: most + pageLimits.usual, cursor });
    others.push(...page.items.filter((key) => !own.has(key)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && others.length < most);
  return others.slice(0, most);
}

function touchedBy(changes: Change[]): (ticket: Pick<Ticket, 'id' | 'contactId'>) => boolean {
  const named = new Set(changes.map(({ topic, id = 'all' }) => `${topic} ${id}`));
  return ({ id, contactId }) =>
    [`tickets ${id}`, `contacts ${contactId}`, 'tickets all', 'contacts all'].some((name) => named.has(name));
}
