import { setImmediate } from 'node:timers/promises';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Span } from '@desk/core/rules/today';
import type { Dialect } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';

/** What a report needs to know of a ticket. */
export interface Life {
  id: string;
  createdAt: string;
  resolvedAt: string | null;
  assigneeUid: string | null;
  /** For one created in the span: the first reply's time, and straight after it its author's id, from one look-up. */
  firstReply: string | null;
}

/** Written as in the index `tickets_left_out`, or the planner could not use that. */
export const isLeftOut: RawBuilder<SqlBool> = sql`folder in ('spam', 'merged')`;

// SQLite works on the server's own thread, so other requests get their turn after about a millisecond.
// PostgreSQL works meanwhile, and plans each query anew.
const sliceOn: Record<Dialect['name'], number> = { sqlite: 128, postgres: 2000 };

type After = Record<'workspaceId' | 'start' | 'end' | 'resolvedAt' | 'createdAt' | 'id', string>;

/** Every ticket that was unresolved at some time in the span, a slice at a time. */
export async function* livesIn(read: Read, span: Span): AsyncGenerator<Life[]> {
  const seen = new Set<string>();
  for await (const found of slices(read, span, 'unresolved')) {
    for (const { id } of found) seen.add(id);
    yield found;
  }
  // A ticket that is resolved while the report runs comes by twice.
  for await (const found of slices(read, span, 'resolved')) yield found.filter(({ id }) => !seen.has(id));
}

type Standing = 'resolved' | 'unresolved';

async function* slices(read: Read, { start, end }: Span, standing: Standing): AsyncGenerator<Life[]> {
  const { workspaceId, dialect } = read;
  for (let last: Partial<Life> | undefined = {}; last;) {
    const { resolvedAt, createdAt = '', id = '' } = last;
    const after: After = { workspaceId, start, end, resolvedAt: resolvedAt ?? start, createdAt, id };
    const found = await sliceAfter(read, after, standing);
    yield found;
    last = found[sliceOn[dialect.name] - 1];
    await setImmediate();
  }
}

const sliceAfter = prepared(
  ({ db, dialect }, { workspaceId, start, end, resolvedAt, createdAt, id }: After, standing: Standing) => {
    const firstReply = db
      .selectFrom(dialect.through('timeline_items', 'replies_by_ticket').as('replies'))
      .select(sql<string>`replies."createdAt" || replies."authorId"`.as('reply'))
      .where('kind', '=', sql.lit('agent_reply' as const))
      .where('ticketId', '=', sql.ref<string>('lives.id'))
      .where('replies.createdAt', '>=', sql.ref<string>('lives.createdAt'))
      .where('withdrawnAt', 'is', null)
      // An imported conversation may start with our own mail, which answers nothing.
      .where('position', '>', sql.lit(0))
      .orderBy('replies.createdAt')
      .limit(sql.lit(1));
    const lives = db
      .selectFrom(dialect.through('tickets', 'tickets_by_life').as('lives'))
      .select(['id', 'createdAt', 'resolvedAt', 'assigneeUid'])
      .select(sql<string | null>`case when "createdAt" >= ${start} then ${firstReply} end`.as('firstReply'))
      .where('workspaceId', '=', workspaceId)
      .where('createdAt', '<', end)
      .where(sql<SqlBool>`not ${isLeftOut}`)
      .orderBy('resolvedAt')
      .orderBy('createdAt')
      .orderBy('id')
      .limit(sql.lit(sliceOn[dialect.name]));
    return standing === 'resolved'
      ? lives.where(sql<SqlBool>`("resolvedAt", "createdAt", id) > (${resolvedAt}, ${createdAt}, ${id})`)
      : lives.where('resolvedAt', 'is', null).where(sql<SqlBool>`("createdAt", id) > (${createdAt}, ${id})`);
  },
);
