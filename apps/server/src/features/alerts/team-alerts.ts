import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { alertLimits, type Alert, type NotificationPrefs } from '@desk/core/model/alert';
import { later } from '@desk/core/model/time';
import { noticeFor } from '@desk/core/rules/alert-routing';
import type { Connected } from '../../db/prepared';
import { findRow, insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { loadPrefs } from './preferences';

// An alert to the whole team is one row, however large the team. A member who marks it, or is sent a
// push of it, gets a copy under the same id among their own alerts, and the copy then stands for it.

export type TeamAlert = Selectable<Schema['team_alerts']>;

/** How one member stands to the team's alerts. */
export interface Reader {
  uid: string;
  /** Those up to this id count as read. */
  readUpTo: string;
  /** Oldest first. Each held for the alerts before its `until`, which is an id. */
  formerPrefs: { until: string; replacedAt: string; prefs: NotificationPrefs }[];
}

const formerPrefsKept = 50;

export async function loadReader(read: Read, uid: string): Promise<Reader> {
  const row = await findRow(read, 'alert_readers', { memberUid: uid });
  // A uid is an id like an alert's, ordered by time, so a newcomer starts with nothing unread.
  if (!row) return { uid, readUpTo: uid, formerPrefs: [] };
  return { uid, readUpTo: row.readUpTo, formerPrefs: JSON.parse(row.formerPrefs) as Reader['formerPrefs'] };
}

export async function saveReader(write: Write, { uid, readUpTo, formerPrefs }: Reader): Promise<void> {
  const row = { memberUid: uid, readUpTo, formerPrefs: JSON.stringify(formerPrefs) };
  await insertRow(write, 'alert_readers', row, { replacing: ['memberUid'] });
}

/** Keeps the preferences that are being replaced, so that past alerts are still explained by them. */
export async function retirePrefs(write: Write, prefs: NotificationPrefs): Promise<void> {
  const reader = await loadReader(write, prefs.uid);
  const since = later(write.now, -alertLimits.keptMs);
  const formerPrefs = [...reader.formerPrefs, { until: newId(), replacedAt: write.now, prefs }]
    .filter(({ replacedAt }) => replacedAt >= since)
    .slice(-formerPrefsKept);
  await saveReader(write, { ...reader, formerPrefs });
}

/** Those that the member did not cause and has no copy of. */
export function teamAlertsFor(
  { db }: Connected,
  { workspaceId, uid }: { workspaceId: string; uid: string },
): SelectQueryBuilder<Schema, 'team_alerts', object> {
  const copy = db
    .selectFrom('alerts')
    .select('id')
    .where('recipientUid', '=', uid)
    .where('id', '=', sql.ref<string>('team_alerts.id'));
  return db
    .selectFrom('team_alerts')
    .where('workspaceId', '=', workspaceId)
    .where('causedBy', '!=', uid)
    .where((eb) => eb.not(eb.exists(copy)));
}

export async function findTeamAlert(read: Read, uid: string, id: string): Promise<Alert | undefined> {
  if (id <= uid) return undefined;
  const { workspaceId } = read;
  const rows = await teamAlertsFor(read, { workspaceId, uid }).selectAll().where('id', '=', id).execute();
  return (await presentTeamAlerts(read, await loadReader(read, uid), rows))[0];
}

export async function presentTeamAlerts(read: Read, reader: Reader, rows: TeamAlert[]): Promise<Alert[]> {
  if (rows.length === 0) return [];
  const present = await loadPrefs(read, reader.uid);
  return rows.map(({ workspaceId, causedBy, sample, ...alert }) => {
    const prefs = reader.formerPrefs.find(({ until }) => alert.id < until)?.prefs ?? present;
    const notice = sample ? 'sample' : noticeFor(alert.kind, prefs, alert.createdAt);
    return { ...alert, recipientUid: reader.uid, read: alert.id <= reader.readUpTo, notice };
  });
}
