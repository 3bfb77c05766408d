import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Pause, TargetKind } from '@desk/core/model/sla';
import type { Ticket } from '@desk/core/model/ticket';
import type { Clock, Clocks } from '@desk/core/rules/sla-clocks';
import type { TimedClock } from '@desk/core/rules/sla-targets';
import { prepared } from '../../db/prepared';
import { insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

type ClockRow = Selectable<Schema['sla_clocks']>;

/** It takes a loaded ticket, so access has been checked. */
export async function loadClocks(read: Read, ticket: Ticket): Promise<Clocks<TimedClock>> {
  const rows = await firstAndLatest(read, { id: ticket.id });
  return Object.fromEntries(rows.map((row) => [row.kind, presentClock(row)]));
}

const firstAndLatest = prepared((on, ticket: Pick<Ticket, 'id'>) => {
  const latest = on.db
    .selectFrom('sla_clocks')
    .select((eb) => eb.fn.max('round').as('round'))
    .where('ticketId', '=', ticket.id);
  return clocksOf(on, ticket).where('round', 'in', sql<number>`(0, ${latest})`);
});

export async function findClockEndedBy(
  read: Read,
  ticket: Ticket,
  replyId: string,
): Promise<TimedClock | undefined> {
  const row = await clocksOf(read, ticket).where('replyId', '=', replyId).executeTakeFirst();
  return row && presentClock(row);
}

export async function storeClocks(write: Write, ticket: Ticket, clocks: TimedClock[]): Promise<void> {
  const { id: ticketId, workspaceId, assigneeUid, priority } = ticket;
  for (const clock of clocks) {
    const row = {
      ...clock,
      ticketId,
      workspaceId,
      assigneeUid,
      priority,
      pauses: JSON.stringify(clock.pauses),
    };
    await insertRow(write, 'sla_clocks', row, { replacing: ['ticketId', 'round'] });
  }
}

/** Deletes the rounds that follow `after`, up to and including `last`. */
export async function deleteRounds({ db }: Write, ticket: Ticket, after: Clock, last: Clock): Promise<void> {
  await db
    .deleteFrom('sla_clocks')
    .where('ticketId', '=', ticket.id)
    .where('round', '>', after.round)
    .where('round', '<=', last.round)
    .execute();
}

export async function deleteUnended({ db }: Write, ticket: Ticket): Promise<void> {
  await db.deleteFrom('sla_clocks').where('ticketId', '=', ticket.id).where('endedAt', 'is', null).execute();
}

/** Reads only the index of running clocks. Its condition must be a literal for the planner to see that. */
export function runningClocks(
  { db, dialect, workspaceId }: Read,
  kind: TargetKind,
): SelectQueryBuilder<Schema & { clocks: ClockRow }, 'clocks', object> {
  return db
    .selectFrom(dialect.through('sla_clocks', 'sla_clocks_running').as('clocks'))
    .where('state', '=', sql.lit('running' as const))
    .where('workspaceId', '=', workspaceId)
    .where('kind', '=', kind);
}

/** When the oldest unanswered message came, among a member's tickets or the unassigned ones. */
export async function waitingSince(read: Read, assigneeUid: string | null): Promise<string | null> {
  const oldest = await runningClocks(read, 'reply')
    .select('startedAt')
    .where('assigneeUid', assigneeUid === null ? 'is' : '=', assigneeUid)
    .orderBy('startedAt')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return oldest?.startedAt ?? null;
}

function clocksOf(
  { db }: Pick<Read, 'db'>,
  ticket: Pick<Ticket, 'id'>,
): SelectQueryBuilder<Schema, 'sla_clocks', ClockRow> {
  return db.selectFrom('sla_clocks').selectAll().where('ticketId', '=', ticket.id);
}

function presentClock({ ticketId, workspaceId, assigneeUid, priority, ...clock }: ClockRow): TimedClock {
  return { ...clock, pauses: JSON.parse(clock.pauses) as Pause[] };
}
