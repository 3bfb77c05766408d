import { sql } from 'kysely';
import type { Change } from '@desk/core/model/happening';
import { liveLimits, type Update } from '@desk/core/model/live';
import { found } from '@desk/core/model/refusal';
import { prepared } from '../db/prepared';
import type { Read } from '../desk/desk';

/** What changed up to `cursor`. `changes` is null when the log does not reach back far enough. */
export interface Logged {
  cursor: number;
  changes: Change[] | null;
}

type Log = Pick<Read, 'db' | 'dialect' | 'workspaceId'>;

const trimEvery = 100;

// A workspace's writes run one after another, so the sequence is also the order of commits.
const append = prepared(({ db }, { workspaceId, changes }: { workspaceId: string; changes: string }) => {
  const next = sql<number>`(select coalesce(max(sequence), 0) + 1 from change_log where "workspaceId" = ${workspaceId})`;
  return db.insertInto('change_log').values({ workspaceId, sequence: next, changes }).returning('sequence');
});

const lastSequence = prepared(({ db }, { workspaceId }: { workspaceId: string }) =>
  db
    .selectFrom('change_log')
    .select((eb) => eb.fn.max<number | null>('sequence').as('last'))
    .where('workspaceId', '=', workspaceId),
);

const entriesBetween = prepared(({ db }, span: { workspaceId: string; after: number; cursor: number }) =>
  db
    .selectFrom('change_log')
    .select('changes')
    .where('workspaceId', '=', span.workspaceId)
    .where('sequence', '>', span.after)
    .where('sequence', '<=', span.cursor)
    .orderBy('sequence'),
);

/** Runs inside the write, so that other processes learn of exactly the changes that were committed. */
export async function logChanges(log: Log, changes: Change[]): Promise<void> {
  const { db, workspaceId } = log;
  if (changes.length === 0) return;
  const [entry] = await append(log, { workspaceId, changes: JSON.stringify(condensed(changes)) });
  const { sequence } = found(entry);
  if (sequence % trimEvery !== 0) return;
  await db
    .deleteFrom('change_log')
    .where('workspaceId', '=', workspaceId)
    .where('sequence', '<=', sequence - liveLimits.remembered)
    .execute();
}

export async function changesAfter(log: Log, after: number | undefined): Promise<Logged> {
  const { workspaceId } = log;
  const cursor = (await lastSequence(log, { workspaceId }))[0]?.last ?? 0;
  if (after === cursor) return { cursor, changes: [] };
  if (after === undefined || cursor - after > liveLimits.remembered) return { cursor, changes: null };
  const rows = await entriesBetween(log, { workspaceId, after, cursor });
  // A cursor from the future was given out before a backup was restored.
  if (rows.length !== cursor - after) return { cursor, changes: null };
  return { cursor, changes: rows.flatMap(({ changes }) => JSON.parse(changes) as Change[]) };
}

/** Each member's view of the log. Those whom nothing concerns alone share one. */
export function updatesFrom(logged: Logged): (memberUid: string) => Update {
  const named = new Set(logged.changes?.map(({ memberUid }) => memberUid));
  const common = updateFor('', logged);
  return (memberUid) => (named.has(memberUid) ? updateFor(memberUid, logged) : common);
}

/** One member's view of the log. */
export function updateFor(memberUid: string, { cursor, changes }: Logged): Update {
  const theirs = changes?.filter((change) => (change.memberUid ?? memberUid) === memberUid);
  return { cursor, changes: theirs ? condensed(theirs.map(({ topic, id }) => ({ topic, id }))) : null };
}

// Drops repeats, and names a topic once in place of very many of its records.
function condensed(changes: Change[]): Change[] {
  const groups = new Map<string, Map<string | undefined, Change>>();
  for (const change of changes) {
    const name = `${change.topic} ${change.memberUid}`;
    groups.set(name, (groups.get(name) ?? new Map<string | undefined, Change>()).set(change.id, change));
  }
  return [...groups.values()].flatMap((group) => {
    const records = [...group.values()];
    if (records.length <= liveLimits.namedRecords) return records;
    return records.slice(0, 1).map(({ topic, memberUid }) => ({ topic, memberUid }));
  });
}
