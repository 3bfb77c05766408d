import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { statusesIn } from '@desk/core/rules/ticket-selection';
import { prepared, type Connected } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';
import {
  conditionsOf,
  givenBy,
  hasTag,
  isNarrowed,
  orderColumns,
  runsOf,
  shapeOf,
  type Given,
  type Place,
  type Shape,
  type Slice,
} from './conditions';

export function readSlice(read: Read, slice: Slice): Promise<Place[]> {
  return sliceQuery(read, givenBy(read.workspaceId, slice), shapeOf(slice));
}

const sliceQuery = prepared((on, given: Given, shape: Shape) => {
  const [column, direction] = [
    orderColumns[shape.order],
    shape.order === 'updated' ? 'desc' : 'asc',
  ] as const;
  return rowsOf(on, given, shape)
    .select([sql.ref<Place['value']>(column).as('value'), 'key'])
    .orderBy(column, direction)
    .orderBy('key', direction)
    .limit(sql.lit(shape.size));
});

export interface Lately {
  since: number;
  belowKey: number;
}

/** Of the slice's tickets below a key that were updated since then, none is older than this one. Null if there are none. */
export async function oldestUpdated(read: Read, slice: Slice, lately: Lately): Promise<number | null> {
  // The indexes for the conditions left out here are not in the order of activity.
  const { folders, priorities, type, assigneeUid, contactId, tag } = slice.selection;
  const statuses = statusesIn(slice.selection);
  const wider = { ...slice, selection: { folders, statuses, priorities, type, assigneeUid, contactId, tag } };
  const [row] = await oldestQuery(
    read,
    Object.assign(givenBy(read.workspaceId, wider), lately),
    shapeOf(wider),
  );
  return row?.key ?? null;
}

const oldestQuery = prepared((on, given: Given & Lately, shape: Shape) =>
  rowsOf(on, given, shape)
    .select((eb) => eb.fn.min<number | null>('key').as('key'))
    .where('activity', '>=', given.since)
    .where('key', '<', given.belowKey),
);

type Rows = SelectQueryBuilder<Schema, 'tickets', object>;

function rowsOf({ db, dialect }: Connected, given: Given, shape: Shape): Rows {
  const index = indexFor(shape);
  const isOfTags = index.startsWith('ticket_tags');
  const conditions = conditionsOf(given, shape);
  if (index !== 'tickets_by_activity') conditions.push(...runsOf(shape));
  if (shape.has.tag) conditions.push(isOfTags ? sql`tag = ${given.tag}` : hasTag(given));
  // A tag's rows have copies of the columns that are asked for here.
  const source = dialect
    .through(isOfTags ? 'ticket_tags' : 'tickets', index)
    .$castTo<Selectable<Schema['tickets']>>();
  return db.selectFrom(source.as('tickets')).where((eb) => eb.and(conditions));
}

/** The index that holds a selection's tickets together and, where it can, in order. */
function indexFor(shape: Shape): string {
  const { has, assignee, order } = shape;
  if (has.contact) return 'tickets_by_contact';
  if (has.resolved) return 'tickets_by_resolution';
  if (has.tag) {
    if (shape.waiting && order !== 'due') return 'ticket_tags_by_waiting';
    return shape.dated
      ? 'ticket_tags_by_due'
      : assignee
        ? 'ticket_tags_by_assignee'
        : 'ticket_tags_by_status';
  }
  if (shape.waiting && order !== 'due')
    return assignee ? 'tickets_by_assignee_and_waiting' : 'tickets_by_waiting';
  if (shape.dated) return assignee ? 'tickets_by_assignee_and_due' : 'tickets_by_due';
  if (assignee) return 'tickets_by_assignee';
  return isNarrowed(shape) ? 'tickets_by_status' : 'tickets_by_activity';
}
