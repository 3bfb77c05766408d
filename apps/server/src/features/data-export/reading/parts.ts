import { insertMissing } from '../../../db/insert-rows';
import { listOf } from '../../../db/list-of';
import { untyped, type AnyRow } from '../../../db/tables';
import type { Read, Write } from '../../../desk/desk';
import { rowFrom } from '../columns';
import { parts, type RecordName } from '../format';
import { sourceOf } from '../tables';

const withWorkspace = [
  'attachments',
  'received_mails',
  'mail_threads',
  'outgoing_replies',
  'sla_clocks',
  'imported_tickets',
  'away_members',
];

/**
 * Stores the rows that stand inside these records, which must have just been added. A row's parent is
 * never read from the file, so an export cannot reach into another workspace.
 */
export async function storeParts(write: Write, name: RecordName, parents: AnyRow[]): Promise<void> {
  const { nested } = sourceOf(name);
  if (!nested) return;
  for (const { field, table, as: column = nested.as } of nested.parts) {
    // Tickets store their own timelines.
    if (table === 'timeline_items') continue;

    const fixed = {
      ...(withWorkspace.includes(table) && { workspaceId: write.workspaceId }),
      // Whether it should still leave is for an agent to say.
      ...(table === 'outgoing_replies' && { state: 'stopped', notBefore: write.now }),
    };
    const rows = parents.flatMap((parent) =>
      ([parent[field] ?? []].flat() as AnyRow[]).map((part) => ({
        ...rowFrom(parts[table], part),
        ...fixed,
        [column]: parent[nested.by],
      })),
    );
    await insertMissing(write, table, rows);
  }
}

/** Those of the records whose ids the workspace does not have in this table, each id once. */
export async function notHeld<Given extends { id: string }>(
  read: Read,
  table: string,
  given: Given[],
): Promise<Given[]> {
  const held = await heldIds(
    read,
    table,
    given.map(({ id }) => id),
  );
  return given.filter(({ id }) => !held.has(id) && held.add(id));
}

/** Those of the ids that the workspace has in this table. */
export async function heldIds(
  { db, dialect, workspaceId }: Read,
  table: string,
  ids: (string | null)[],
): Promise<Set<unknown>> {
  const wanted = listOf(
    dialect,
    ids.filter((id) => id !== null),
  );
  const rows = await untyped(db)
    .selectFrom(table)
    .select(['id', 'workspaceId'])
    .where('id', 'in', wanted)
    .execute();
  return new Set(rows.filter((row) => row.workspaceId === workspaceId).map(({ id }) => id));
}
