import {
  expressionBuilder,
  sql,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import type { SpanQuery } from '@desk/core/model/calendar';
import { instantField } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { unresolvedStatuses, type Status, type Ticket } from '@desk/core/model/ticket';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';
import { ticketsWithKeys } from '../tickets';

/** A member's uid, or null for the unassigned tickets. */
export type Holder = string | null;

export interface DueSelection extends SpanQuery {
  holders: Holder[];
  /** Tickets without a due date follow the others, oldest first. */
  withUndated?: boolean;
}

interface Place {
  dueAt: string | null;
  key: number;
}

const eb = expressionBuilder<Schema, 'tickets'>();
const cursorShape = z.tuple([instantField.nullable(), z.int()]);

/** A holder's tickets of these statuses, through the index that has each status in order of due date. */
export function heldTickets(
  { db, dialect, workspaceId }: Pick<Read, 'db' | 'dialect' | 'workspaceId'>,
  holder: Holder,
  statuses: Status[] = unresolvedStatuses,
): SelectQueryBuilder<Schema & { held: Selectable<Schema['tickets']> }, 'held', object> {
  return db
    .selectFrom(dialect.through('tickets', 'tickets_by_assignee_and_due').as('held'))
    .where('workspaceId', '=', workspaceId)
    .where('assigneeUid', holder === null ? 'is' : '=', holder)
    .where('folder', '=', 'inbox')
    .where('status', 'in', statuses);
}

/** Unresolved tickets, soonest due first. */
export async function ticketsByDue(
  read: Read,
  { holders, from = '', to, withUndated }: DueSelection,
  page: PageQuery,
): Promise<Page<Ticket>> {
  const [afterDue, afterKey] = readCursor(page, cursorShape) ?? ['', 0];

  // SQLite stops reading a status's run early only if the order names no column that is held constant.
  async function placesWhere(conditions: Expression<SqlBool>[], order: (keyof Place)[]): Promise<Place[]> {
    const runs = holders.map((holder) =>
      heldTickets(read, holder)
        .select(['dueAt', 'key'])
        .where(eb.and(conditions))
        .orderBy(sql.join(order.map((column) => sql.ref(column))))
        .limit(rowsFor(page))
        .execute(),
    );
    return (await Promise.all(runs)).flat().sort(soonestFirst);
  }

  const places: Place[] = [];
  if (afterDue !== null) {
    const conditions = [
      eb('dueAt', '>=', from > afterDue ? from : afterDue),
      eb('dueAt', '>', afterDue).or('key', '>', afterKey),
      ...(to ? [eb('dueAt', '<', to)] : []),
    ];
    places.push(...(await placesWhere(conditions, ['dueAt', 'key'])));
  }
  if (withUndated && places.length <= page.limit) {
    const after = afterDue === null ? afterKey : 0;
    places.push(...(await placesWhere([eb('dueAt', 'is', null), eb('key', '>', after)], ['key'])));
  }
  const { items, nextCursor } = pageFrom(places, page, {
    keyOf: ({ dueAt, key }) => [dueAt, key],
    present: ({ key }) => key,
  });
  return { items: await ticketsWithKeys(read, items), nextCursor };
}

function soonestFirst(one: Place, other: Place): number {
  return one.dueAt === other.dueAt ? one.key - other.key : String(one.dueAt) < String(other.dueAt) ? -1 : 1;
}
