import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Updateable } from 'kysely';
import type { BackupStatus } from '@desk/core/model/backup';
import { hour, later, minute } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import type { Schema } from '../../db/schema';
import type { Desk } from '../../desk/desk';
import { makeFolder } from '../../files/store';
import { draftPrefix } from '../../files/write-whole';
import type { MadeBackup } from './make-backup';

export interface BackupState extends BackupStatus {
  problem: string | null;
  file: string | null;
  size: number | null;
}

type Schedule = Updateable<Schema['backup_schedule']>;

// A process that dies stops renewing its hold, and another takes over.
const holdMs = 3 * minute;
const retryMs = hour;
const ownName = /^desk-\d{8}T\d{6}Z(-incomplete)?\.zip$/;

export async function readBackupState(desk: Desk): Promise<BackupState> {
  const { at, keep } = desk.config.backups;
  const row = await desk.database.db.selectFrom('backup_schedule').selectAll().executeTakeFirst();
  const { succeededAt = null, triedAt = null, problem = null, file = null, size = null } = row ?? {};
  const due = at && firstAfter(row?.settledAt ?? desk.now(), at);
  const nextAt = due && row?.heldUntil && row.heldUntil > due ? row.heldUntil : due;
  return { nextAt, keep, succeededAt, failedAt: problem && triedAt, problem, file, size };
}

/** Makes the day's backup unless it is made, or being made. A desk that was off at the time makes up for it. */
export async function backUpIfDue(desk: Desk, make: (file: string) => Promise<MadeBackup>): Promise<void> {
  if (!(await claim(desk))) return;
  const triedAt = desk.now();
  const renew = (): void =>
    void update(desk, { heldUntil: later(desk.now(), holdMs) }).catch((err: unknown) =>
      desk.log.warn({ err }, 'the hold on the daily backup could not be renewed'),
    );
  const heartbeat = setInterval(renew, holdMs / 3);
  const result = await backUp(desk, triedAt, make).catch((error: unknown): Schedule => ({
    problem: reasonOf(error),
    heldUntil: later(desk.now(), retryMs),
  }));
  clearInterval(heartbeat);
  if (result.problem) desk.log.error({ problem: result.problem }, 'the daily backup failed');
  else desk.log.info({ file: result.file, size: result.size }, 'the daily backup is made');
  await update(desk, { triedAt, ...result });
}

async function claim(desk: Desk): Promise<boolean> {
  const now = desk.now();
  const row = await desk.database.db.selectFrom('backup_schedule').selectAll().executeTakeFirst();
  const { at } = desk.config.backups;
  if (!at || (row && (firstAfter(row.settledAt, at) > now || (row.heldUntil ?? '') > now))) return false;
  return desk.database.transaction('backups', async (db) => {
    // A new desk owes its first backup at the next appointed time.
    const first = db.insertInto('backup_schedule').values({ id: 1, settledAt: now });
    if (!row)
      return first
        .onConflict((it) => it.doNothing())
        .execute()
        .then(() => false);
    const { numUpdatedRows } = await db
      .updateTable('backup_schedule')
      .set({ heldUntil: later(now, holdMs) })
      .where('settledAt', '=', row.settledAt)
      .where((eb) => eb('heldUntil', 'is', null).or('heldUntil', '<=', now))
      .executeTakeFirst();
    return numUpdatedRows > 0;
  });
}

async function backUp(
  desk: Desk,
  now: string,
  make: (file: string) => Promise<MadeBackup>,
): Promise<Schedule> {
  const { folder, keep } = desk.config.backups;
  const stem = join(folder, `desk-${now.replace(/[-:]|\.\d+/g, '')}`);
  const file = `${stem}.zip`;
  await makeFolder(folder);
  await removeAll(folder, (names) => names.filter((name) => name.startsWith(draftPrefix)));
  const { size, missing } = await make(file);

  // One lost file must not leave the desk without backups, nor push out those that still have it.
  const isWhole = missing.length === 0;
  if (!isWhole) await rename(file, `${stem}-incomplete.zip`);
  await removeAll(folder, (names) => {
    const own = names.filter((name) => ownName.test(name) && (isWhole || name.includes('incomplete')));
    return own.sort().slice(0, -keep);
  });
  const settled = { settledAt: now, heldUntil: null };
  if (isWhole) return { ...settled, problem: null, succeededAt: now, file, size };
  const more = missing.length > 1 ? `, and ${missing.length - 1} more` : '';
  return { ...settled, problem: `${stem}-incomplete.zip lacks files: ${missing[0]}${more}` };
}

async function removeAll(folder: string, choose: (names: string[]) => string[]): Promise<void> {
  for (const name of choose(await readdir(folder)))
    await rm(join(folder, name), { recursive: true, force: true });
}

async function update({ database }: Desk, changes: Schedule): Promise<void> {
  await database.transaction('backups', (db) => db.updateTable('backup_schedule').set(changes).execute());
}

/** By the clock of the server's own time zone. */
function firstAfter(instant: string, timeOfDay: string): string {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const from = new Date(instant);
  const on = (days: number): Date =>
    new Date(from.getFullYear(), from.getMonth(), from.getDate() + days, hours, minutes);
  return on(on(0) > from ? 0 : 1).toISOString();
}
