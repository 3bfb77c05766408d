import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { alertLimits, type Alert } from '@desk/core/model/alert';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor } from '../../db/paging';
import { prepared, type Connected } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';
import { findTeamAlert, loadReader, presentTeamAlerts, teamAlertsFor, type Reader } from './team-alerts';

type AlertRow = Selectable<Schema['alerts']>;

interface Span {
  workspaceId: string;
  uid: string;
  after: string;
  before: string;
}

/** Written out, because a partial index serves no bound value. */
export const isUnread = sql<SqlBool>`"read" = 0`;

const afterEveryId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const ownRows = prepared(
  (on, { uid, before }: Omit<Span, 'after'>, shape: { unread: boolean; most: number }) =>
    (shape.unread ? unreadOf(on, uid) : alertsOf(on, uid))
      .selectAll()
      .where('id', '<', before)
      .orderBy('id', 'desc')
      .limit(sql.lit(shape.most)),
);

const teamRows = prepared((on, span: Span, most: number) =>
  teamAlertsFor(on, span)
    .selectAll()
    .where('id', '>', span.after)
    .where('id', '<', span.before)
    .orderBy('id', 'desc')
    .limit(sql.lit(most)),
);

const ownUnread = prepared((on, { uid }: { uid: string }) => counted(on, unreadOf(on, uid)));

const teamUnread = prepared((on, span: Omit<Span, 'before'>) =>
  counted(on, teamAlertsFor(on, span).where('id', '>', span.after)),
);

export async function listAlerts(
  read: Read,
  uid: string,
  query: PageQuery & { unread?: boolean },
): Promise<Page<Alert>> {
  const [before] = readCursor(query, z.tuple([z.uuid()])) ?? [afterEveryId];
  const { workspaceId } = read;
  const { unread = false } = query;
  const most = query.limit + 1;
  const reader = await loadReader(read, uid);
  const own = await ownRows(read, { workspaceId, uid, before }, { unread, most });
  // A full page of the member's own bounds the search, which might otherwise pass over copies without end.
  const after = latest(unread ? reader.readUpTo : uid, own[most - 1]?.id ?? '');
  const team = await teamRows(read, { workspaceId, uid, after, before }, most);
  const alerts = [...own.map(presentAlert), ...(await presentTeamAlerts(read, reader, team))];
  alerts.sort((one, other) => (one.id < other.id ? 1 : -1));
  return pageFrom(alerts, query, { keyOf: ({ id }) => [id], present: (alert) => alert });
}

export async function loadAlert(read: Read, uid: string, id: string): Promise<Alert> {
  const own = await alertsOf(read, uid).selectAll().where('id', '=', id).executeTakeFirst();
  return own ? presentAlert(own) : found(await findTeamAlert(read, uid, id));
}

export async function countUnread(read: Read, uid: string): Promise<number> {
  const most = alertLimits.unreadCounted;
  const own = (await ownUnread(read, { uid }))[0]?.count ?? 0;
  if (own === most) return most;
  const { readUpTo: after } = await loadReader(read, uid);
  const [team] = await teamUnread(read, { workspaceId: read.workspaceId, uid, after });
  return Math.min(most, own + (team?.count ?? 0));
}

/** The same reader, with the team's alerts read up to `id` as well. */
export function havingRead(reader: Reader, id: string): Reader {
  return { ...reader, readUpTo: latest(reader.readUpTo, id) };
}

function latest(id: string, otherId: string): string {
  return id > otherId ? id : otherId;
}

function counted<Table extends keyof Schema>(
  { db }: Connected,
  rows: SelectQueryBuilder<Schema, Table, object>,
): SelectQueryBuilder<Schema, never, { count: number }> {
  const some = rows.select(sql`1`.as('one')).limit(sql.lit(alertLimits.unreadCounted));
  return db.selectNoFrom(sql<number>`(select count(*) from ${some} as unread)`.as('count'));
}

function presentAlert(row: AlertRow): Alert {
  return { ...row, read: row.read === 1 };
}

function alertsOf({ db }: Connected, uid: string): SelectQueryBuilder<Schema, 'alerts', object> {
  return db.selectFrom('alerts').where('recipientUid', '=', uid);
}

function unreadOf({ db, dialect }: Connected, uid: string): SelectQueryBuilder<Schema, 'alerts', object> {
  return db
    .selectFrom(dialect.through('alerts', 'unread_alerts').as('alerts'))
    .where('recipientUid', '=', uid)
    .where(isUnread);
}
