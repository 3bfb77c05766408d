import { setImmediate as nextTurn } from 'node:timers/promises';
import { untyped } from '../../db/tables';
import type { Read, Write } from '../../desk/desk';
import type { ShelvedFile } from '../../files/named-files';
import { findMemberByEmail } from '../members';
import { shelved } from './own-tickets';
import type { Traces } from './traces';

/** Mail from or about the contact that is on no ticket of theirs. The ledger is long, so no write waits for this. */
export async function findInLedger({ db, workspaceId }: Read, traces: Traces): Promise<string[]> {
  const ids: string[] = [];
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const page: { id: string; sender: string; subject: string; reason: string | null }[] = await db
      .selectFrom('received_mails')
      .select(['id', 'sender', 'subject', 'reason'])
      .where('workspaceId', '=', workspaceId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(2000)
      .execute();
    const theirs = page.filter(({ sender, subject, reason }) =>
      traces.areIn(`${sender} ${subject} ${reason}`),
    );
    ids.push(...theirs.map(({ id }) => id));
    after = page.at(-1)?.id;
  }
  return ids;
}

interface Place {
  table: string;
  key: string;
  column: string;
  /** Whether the row goes, or only the trace in it. */
  goes: boolean;
  topic?: string;
}

const auditLog: Place = { table: 'audit_entries', key: 'key', column: 'detail', goes: false, topic: 'audit' };
const places: Place[] = [
  { table: 'jobs', key: 'id', column: 'lastError', goes: false },
  { table: 'blocked_senders', key: 'id', column: 'sender', goes: true, topic: 'blocked-senders' },
  { table: 'saved_views', key: 'id', column: 'filter', goes: true, topic: 'views' },
  { table: 'imports', key: 'id', column: 'report', goes: false, topic: 'imports' },
  { table: 'imported_names', key: 'sourceId', column: 'email', goes: true },
  { table: 'team_alerts', key: 'id', column: 'text', goes: true },
];

export async function clearRecords(write: Write, traces: Traces, mailIds: string[]): Promise<ShelvedFile[]> {
  const { db, workspaceId } = write;
  for (const place of places) await clearPlace(write, traces, place);
  // A member's record in the log must not vanish with a contact of the same address.
  if (!(await findMemberByEmail(write, traces.addressKey))) await clearPlace(write, traces, auditLog);

  await db
    .deleteFrom('throttles')
    .where('name', 'like', `% ${workspaceId} %`)
    .where(traces.mayBeIn('name'))
    .execute();
  const members = db.selectFrom('members').select('uid').where('workspaceId', '=', workspaceId);
  await db
    .deleteFrom('alerts')
    .where('ticketId', 'is', null)
    .where('recipientUid', 'in', members)
    .where(traces.mayBeIn('text'))
    .execute();

  const mails = [];
  for (const id of mailIds)
    mails.push(
      ...(await db.deleteFrom('received_mails').where('id', '=', id).returning('fileHash').execute()),
    );
  for (const topic of ['ledger', 'alerts']) write.announce({ topic });
  return shelved([], mails);
}

async function clearPlace(
  write: Write,
  traces: Traces,
  { table, key, column, goes, topic }: Place,
): Promise<void> {
  const db = untyped(write.db);
  const rows = await db
    .selectFrom(table)
    .select([key, column])
    .where('workspaceId', '=', write.workspaceId)
    .where(traces.mayBeIn(column))
    .execute();
  for (const row of rows.filter((it) => traces.areIn(String(it[column])))) {
    const cleared = { [column]: traces.removeFrom(String(row[column])) };
    const place = { workspaceId: write.workspaceId, [key]: row[key] };
    if (goes)
      await db
        .deleteFrom(table)
        .where((eb) => eb.and(place))
        .execute();
    else
      await db
        .updateTable(table)
        .set(cleared)
        .where((eb) => eb.and(place))
        .execute();
    if (topic) write.announce({ topic });
  }
}
