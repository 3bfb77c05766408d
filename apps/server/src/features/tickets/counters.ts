import { sql, type Expression } from 'kysely';
import { found } from '@desk/core/model/refusal';
import { openStatuses, type Status, type Ticket, type TicketCounts } from '@desk/core/model/ticket';
import { dayAround, type Span } from '@desk/core/rules/today';
import { prepared } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

export async function countTickets(read: Read, timeZone: string): Promise<TicketCounts> {
  const [counts] = await counting(read, { workspaceId: read.workspaceId, ...dayAround(read.now, timeZone) });
  return found(counts);
}

const counting = prepared(({ db }, { workspaceId, start, end }: Span & { workspaceId: string }) => {
  const sumOf = (names: Status[]): Expression<number> =>
    db
      .selectFrom('ticket_counters')
      .select(sql<number>`coalesce(sum(count), 0)`.as('count'))
      .where('workspaceId', '=', workspaceId)
      .where((eb) => eb.or(names.map((name) => eb('name', '=', sql.lit(name)))))
      .$asScalar();
  const resolved = db
    .selectFrom('tickets')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', workspaceId)
    .where('folder', '=', sql.lit('inbox'))
    .where('resolvedAt', '>=', start)
    .where('resolvedAt', '<', end);
  return db.selectNoFrom([
    sql<number>`${sumOf(['new'])}`.as('new'),
    sql<number>`${sumOf(openStatuses)}`.as('open'),
    sql<number>`${resolved}`.as('resolvedToday'),
  ]);
});

export async function moveCount(write: Write, before: Ticket | null, after: Ticket | null): Promise<void> {
  const [from, to] = [counterOf(before), counterOf(after)];
  if (from === to) return;
  if (from) await addToCounter(write, from, -1);
  if (to) await addToCounter(write, to, 1);
}

export function counterOf(ticket: Ticket | null): Status | undefined {
  return ticket?.folder === 'inbox' ? ticket.status : undefined;
}

/** A counter and not the highest number in use, so that a deleted ticket's number never returns. */
export function nextNumber(write: Write): Promise<number> {
  return addToCounter(write, 'number', 1);
}

export async function addToCounter(write: Write, name: Status | 'number', amount: number): Promise<number> {
  const [counter] = await adding(write, { workspaceId: write.workspaceId, name, count: amount });
  return found(counter).count;
}

const adding = prepared(({ db }, { workspaceId, name, count }: Schema['ticket_counters']) =>
  db
    .insertInto('ticket_counters')
    .values({ workspaceId, name, count })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'name'])
        .doUpdateSet((eb) => ({ count: eb('ticket_counters.count', '+', count) })),
    )
    .returning('count'),
);
