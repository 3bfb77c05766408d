import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import {
  priorities as allPriorities,
  statuses as allStatuses,
  ticketTypes,
  unresolvedStatuses,
} from '@desk/core/model/ticket';
import { statusesIn, type Order, type Selection, type Stretch } from '@desk/core/rules/ticket-selection';
import type { Schema } from '../../db/schema';

/** Where a ticket stands in a list. `value` is that of the order's column. */
export interface Place {
  value: number | string;
  key: number;
  /** In a search: no later page has a ticket with a higher key. */
  topKey?: number;
}

export interface Slice extends Stretch {
  /** The last ticket of the page before. */
  after?: Place;
  size: number;
}

/** What a slice's query is given each time. */
export interface Given {
  workspaceId: string;
  assigneeUid?: string | null;
  contactId?: string;
  tag?: string;
  resolvedFrom?: string;
  resolvedBefore?: string;
  dueBefore?: string;
  afterValue?: number | string;
  afterKey?: number;
}

/** What decides its SQL. Slices of one shape share a prepared query. */
export interface Shape extends Pick<
  Selection,
  'folders' | 'statuses' | 'priorities' | 'type' | 'waiting' | 'dated'
> {
  assignee?: 'someone' | 'nobody';
  has: { contact?: true; tag?: true; resolved?: true; dueBefore?: true; after?: true };
  order: Order;
  size: number;
}

export const orderColumns = {
  updated: 'activity',
  stale: 'activity',
  waiting: 'waitingSince',
  due: 'dueAt',
} as const;

const eb = expressionBuilder<Schema, 'tickets'>();

export function givenBy(workspaceId: string, { selection, after }: Slice): Given {
  const { assigneeUid, contactId, tag, resolvedWithin, dueBefore } = selection;
  const [resolvedFrom, resolvedBefore] = [resolvedWithin?.start, resolvedWithin?.end];
  const [afterValue, afterKey] = [after?.value, after?.key];
  return {
    workspaceId,
    assigneeUid,
    contactId,
    tag,
    resolvedFrom,
    resolvedBefore,
    dueBefore,
    afterValue,
    afterKey,
  };
}

export function shapeOf({ selection, order, after, size }: Slice): Shape {
  const { folders, priorities, type, waiting, dated, assigneeUid } = selection;
  const present = (value: unknown): true | undefined => (value === undefined ? undefined : true);
  const assignee = assigneeUid === undefined ? undefined : assigneeUid === null ? 'nobody' : 'someone';
  const has = {
    contact: present(selection.contactId),
    tag: present(selection.tag),
    resolved: present(selection.resolvedWithin),
    dueBefore: present(selection.dueBefore),
    after: present(after),
  };
  return {
    folders,
    statuses: statusesIn(selection),
    priorities,
    type,
    waiting,
    dated,
    assignee,
    has,
    order,
    size,
  };
}

/** Everything but the tag, which is in a table of its own. */
export function conditionsOf(given: Given, shape: Shape): Expression<SqlBool>[] {
  const { folders, assignee, waiting, dated, has } = shape;
  const column = (
    name: keyof Schema['tickets'],
    operator: '=' | '<' | '>=',
    value: unknown,
  ): Expression<SqlBool> => sql`${sql.ref(name)} ${sql.raw(operator)} ${value}`;
  return [
    column('workspaceId', '=', given.workspaceId),
    among('folder', folders),
    assignee === 'someone' && column('assigneeUid', '=', given.assigneeUid),
    assignee === 'nobody' && eb('assigneeUid', 'is', null),
    has.contact && column('contactId', '=', given.contactId),
    has.resolved && column('resolvedAt', '>=', given.resolvedFrom),
    has.resolved && column('resolvedAt', '<', given.resolvedBefore),
    waiting !== undefined && eb('waitingSince', waiting ? 'is not' : 'is', null),
    dated === true && eb('dueAt', 'is not', null),
    dated === false && eb('dueAt', 'is', null).or(eb.not(among('status', unresolvedStatuses))),
    has.dueBefore && column('dueAt', '<', given.dueBefore),
    has.after && beyond(given, shape),
  ].filter((condition) => typeof condition === 'object');
}

/** Naming every status, type and priority lets an index be read as a few short runs, each already in order. */
export function runsOf({ statuses, type, priorities }: Shape): Expression<SqlBool>[] {
  return [
    among('status', statuses ?? allStatuses),
    among('type', type ? [type] : ticketTypes),
    among('priority', priorities ?? allPriorities),
  ];
}

export function isNarrowed({ statuses, type, priorities }: Shape): boolean {
  return Boolean(statuses ?? type ?? priorities);
}

export function hasTag({ tag }: Given): Expression<SqlBool> {
  return sql`exists (select 1 from ticket_tags where ticket_tags.key = tickets.key and tag = ${tag})`;
}

function among(column: keyof Schema['tickets'], choices: readonly string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} in (${sql.join(choices.map((choice) => sql.lit(choice)))})`;
}

function beyond({ afterValue, afterKey }: Given, { order }: Shape): Expression<SqlBool> {
  const [column, past] = [sql.ref(orderColumns[order]), sql.raw(order === 'updated' ? '<' : '>')];
  return sql`(${column} ${past}= ${afterValue} and (${column} ${past} ${afterValue} or key ${past} ${afterKey}))`;
}
