import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Expression, type SqlBool } from 'kysely';
import { listOf } from '../../db/list-of';
import { untyped, type AnyRow } from '../../db/tables';
import type { Read } from '../../desk/desk';
import { recordFrom } from './columns';
import { parts, records, type RecordName, type RecordOf } from './format';
import { sourceOf } from './tables';

// Small enough that a page keeps requests waiting for a few milliseconds at most.
const [withParts, alone] = [50, 500];

const partOrders: Record<string, string> = {
  timeline_items: 'position',
  attachments: 'id',
  received_mails: 'id',
  sla_clocks: 'round',
  article_versions: 'version',
};

/** The workspace's records of one kind, oldest first, a page at a time. */
export async function* readRecords<Name extends RecordName>(
  read: Read,
  name: Name,
  only?: Expression<SqlBool>,
): AsyncIterable<RecordOf<Name>[]> {
  const { table, order, nested } = sourceOf(name);
  // `only` has an index of its own, which the planner would pass over for the workspace's, to spare a sort.
  const selected = only
    ? sql<SqlBool>`"workspaceId" || '' = ${read.workspaceId} and (${only})`
    : sql<SqlBool>`"workspaceId" = ${read.workspaceId}`;
  const all = untyped(read.db)
    .selectFrom(table)
    .selectAll()
    .where(selected)
    .orderBy(order)
    .limit(sql.lit(nested ? withParts : alone));
  for (let rows = await all.execute(); rows.length > 0; await nextTurn()) {
    const page = rows.map((row) => recordFrom(records[name], name === 'members' ? memberColumns(row) : row));
    await addParts(read, name, page);
    yield page as RecordOf<Name>[];
    rows = await all.where(order, '>', rows.at(-1)?.[order]).execute();
  }
}

function memberColumns({ permissions, removedAt, ...row }: AnyRow): AnyRow {
  return {
    ...row,
    removed: removedAt,
    permissions: JSON.stringify(String(permissions).split(',').filter(Boolean)),
  };
}

async function addParts({ db, dialect }: Read, name: RecordName, page: AnyRow[]): Promise<void> {
  const { nested } = sourceOf(name);
  if (!nested) return;
  const ids = listOf(
    dialect,
    page.map((record) => String(record[nested.by])),
  );
  for (const { field, table, single, as: column = nested.as } of nested.parts) {
    const rows = await untyped(db)
      .selectFrom(table)
      .selectAll()
      .where(column, 'in', ids)
      .orderBy(column)
      .orderBy(partOrders[table] ?? column)
      .execute();
    const byParent = new Map<unknown, AnyRow[]>(page.map((record) => [record[nested.by], []]));
    // A reply that was taken back was never said.
    for (const row of rows)
      if (!row.withdrawnAt)
        byParent.get(row[column])?.push(recordFrom(parts[table], { ...row, isRequest: row.position === 0 }));
    for (const record of page) {
      const own = byParent.get(record[nested.by]);
      record[field] = single ? (own?.[0] ?? null) : own;
    }
  }
}
