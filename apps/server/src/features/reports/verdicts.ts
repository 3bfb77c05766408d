import { setImmediate } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import type { Score } from '@desk/core/model/portal';
import { day, later } from '@desk/core/model/time';
import type { Span } from '@desk/core/rules/today';
import type { Dialect } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import { isLeftOut } from './lives';

/** How often SLA targets or customers judged one way, on the tickets that one member held at the time. */
export interface Verdicts {
  verdict: 'met' | 'missed' | Score;
  assigneeUid: string | null;
  count: number;
}

// As with tickets, a slice is short where the server's own thread does the work.
const sliceMsOn: Record<Dialect['name'], number> = { sqlite: 2 * day, postgres: 32 * day };

type Slice = Span & { workspaceId: string };

export async function* verdictsIn(read: Read, span: Span): AsyncGenerator<Verdicts[]> {
  for (let start = span.start; start < span.end;) {
    const end = later(
      start,
      Math.min(sliceMsOn[read.dialect.name], Date.parse(span.end) - Date.parse(start)),
    );
    const slice = { workspaceId: read.workspaceId, start, end };
    yield await targetsIn(read, slice);
    yield await ratingsIn(read, slice);
    start = end;
    await setImmediate();
  }
}

const targetsIn = prepared(({ db, dialect }, { workspaceId, start, end }: Slice) => {
  const leftOut = db
    .selectFrom(dialect.through('tickets', 'tickets_left_out').as('tickets'))
    .select('id')
    .where(isLeftOut)
    .where('id', '=', sql.ref<string>('clocks.ticketId'));
  return db
    .selectFrom(dialect.through('sla_clocks', 'sla_clocks_judged').as('clocks'))
    .select((eb) => ['state as verdict', 'assigneeUid', eb.fn.countAll<number>().as('count')])
    .where(sql<SqlBool>`state in ('met', 'missed')`)
    .where('workspaceId', '=', workspaceId)
    .where('endedAt', '>=', start)
    .where('endedAt', '<', end)
    .where((eb) => eb.not(eb.exists(leftOut)))
    .groupBy(['state', 'assigneeUid'])
    .$castTo<Verdicts>();
});

const ratingsIn = prepared(({ db }, { workspaceId, start, end }: Slice) =>
  db
    .selectFrom('ratings')
    // SQLite keeps the order of a cross join, so it starts from these days' ratings and not from all tickets.
    .crossJoin('tickets')
    .select((eb) => ['score as verdict', 'ratings.assigneeUid', eb.fn.countAll<number>().as('count')])
    .whereRef('tickets.id', '=', 'ratings.ticketId')
    .where('workspaceId', '=', workspaceId)
    .where('ratings.updatedAt', '>=', start)
    .where('ratings.updatedAt', '<', end)
    .where('score', 'is not', null)
    .where(sql<SqlBool>`not ${isLeftOut}`)
    .groupBy(['score', 'ratings.assigneeUid'])
    .$castTo<Verdicts>(),
);
