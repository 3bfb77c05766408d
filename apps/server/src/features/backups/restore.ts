import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Config } from '../../config/config';
import { restoringFolderOf, secretName } from '../../config/data-folder';
import type { Log } from '../../config/log';
import { OperatorError } from '../../config/operator-error';
import type { Database } from '../../db/database';
import { connectDatabase } from '../../db/open';
import { sqliteFileOf } from '../../db/snapshot';
import { currentSchema, loadPostgres } from '../../db/snapshot/postgres';
import { tableNames } from '../../db/tables';
import type { Desk } from '../../desk/desk';
import type { Feature } from '../../desk/feature';
import type { DeskOptions } from '../../desk/open-desk';
import { namesIn } from '../../files/missing';
import { makeFolder, shelfNames, shelfOf, storeFile, syncFolder } from '../../files/store';
import type { Zip } from '../../zip/read-zip';
import { forgetAbsentFiles, sendNothingAgain } from './after-restore';
import { copyFromSqlite } from './copy-from-sqlite';
import type { Manifest } from './manifest';
import { withVerifiedBackup } from './verify';

export interface Restoring {
  config: Config;
  log: Log;
  features: Feature[];
  openApp(this: void, options: DeskOptions): Promise<Desk>;
  /** The desk was stopped for good before the backup, so what waited to be sent has surely not left. */
  sendWaiting?: boolean;
}

const filesAtOnce = 16;

/** A restore that fails takes back what it wrote. One that is killed leaves a folder that no desk will open. */
export async function restoreBackup(restoring: Restoring, file: string): Promise<Manifest> {
  const { config, log } = restoring;
  await requireEmptyFolder(config, file);
  const postgres = config.databaseUrl ? await connectDatabase(config, log) : undefined;
  try {
    if (postgres) await requireEmptyDatabase(postgres);
    return await withVerifiedBackup(file, async (zip, manifest) => {
      await requireFit(manifest, postgres);
      await makeFolder(config.dataFolder);
      // It cannot be made twice, so a second restore stops here and takes nothing back.
      await mkdir(restoringFolderOf(config.dataFolder), { mode: 0o700 });
      try {
        await unpack(restoring, zip, manifest);
      } catch (error) {
        await takeBack(config, postgres);
        throw error;
      }
      return manifest;
    });
  } finally {
    await postgres?.close();
  }
}

async function unpack(restoring: Restoring, zip: Zip, manifest: Manifest): Promise<void> {
  const { config, log, features, openApp, sendWaiting } = restoring;
  const { name, schema } = manifest.database;
  // The backup itself is the snapshot, should its data need an upgrade.
  const staged = { ...config, dataFolder: restoringFolderOf(config.dataFolder), upgradeSnapshot: false };
  const copy = sqliteFileOf(staged);
  const privately = { mode: 0o600, flush: true };

  await unpackShelves(config, zip);
  await writeFile(join(staged.dataFolder, secretName), zip.read(secretName), privately);
  await writeFile(copy, zip.read(name), privately);
  if (config.databaseUrl && schema) await loadPostgres(config.databaseUrl, copy, schema);

  const desk = await openApp({ config: staged, log });
  try {
    if (config.databaseUrl && !schema) await copyFromSqlite(desk);
    await forgetAbsentFiles(desk, manifest);
    if (!sendWaiting) await sendNothingAgain(desk, features);
    await desk.database.transaction('backups', (db) => db.deleteFrom('backup_schedule').execute());
  } finally {
    await desk.database.close();
  }

  if (!config.databaseUrl) await rename(copy, sqliteFileOf(config));
  await rename(join(staged.dataFolder, secretName), join(config.dataFolder, secretName));
  await rm(staged.dataFolder, { recursive: true });
  await syncFolder(config.dataFolder);
}

// A file's place comes from its content and never from its name, so no entry can leave the folder.
async function unpackShelves(config: Config, zip: Zip): Promise<void> {
  const names = [...zip.sizes.keys()];
  const inTurn = pLimit(filesAtOnce);
  for (const shelf of shelfNames) {
    const own = names.filter((name) => name.startsWith(`${shelf}/`));
    for (let start = 0; start < own.length; start += 1000) {
      const store = (name: string): Promise<unknown> =>
        inTurn(() => storeFile(shelfOf(config, shelf), zip.read(name)));
      // Nothing may still be writing when a failure is taken back.
      const results = await Promise.allSettled(own.slice(start, start + 1000).map(store));
      for (const result of results) if (result.status === 'rejected') throw result.reason;
    }
  }
}

/** The backups themselves may be there, and empty folders, such as links to another disk. */
async function requireEmptyFolder({ dataFolder, backups }: Config, file: string): Promise<void> {
  const harmless = [resolve(file), backups.folder, join(dataFolder, 'lost+found')];
  for (const name of await namesIn(dataFolder)) {
    const path = join(dataFolder, name);
    if (harmless.includes(path)) continue;
    const isEmpty = (await stat(path)).isDirectory() && (await readdir(path)).length === 0;
    if (!isEmpty || path === restoringFolderOf(dataFolder))
      throw new OperatorError(
        `The data folder ${dataFolder} is not empty: it has ${name}. Move it aside, or set DESK_DATA to a new folder`,
      );
  }
}

async function requireEmptyDatabase({ db }: Database): Promise<void> {
  const [table] = await tableNames(db, 'postgres');
  if (table)
    throw new OperatorError(
      `The database is not empty: it has the table ${table}. Set DESK_DATABASE_URL to a new database`,
    );
}

async function requireFit({ database: { schema } }: Manifest, postgres: Database | undefined): Promise<void> {
  if (schema === undefined) return;
  if (!postgres)
    throw new OperatorError(
      'This backup is of a desk on PostgreSQL. Set DESK_DATABASE_URL to an empty database',
    );
  if (schema !== (await currentSchema(postgres.db)))
    throw new OperatorError(
      `This backup's tables are in the schema ${schema}. Create it, and put it first in the search_path`,
    );
}

// Both places were found empty, so all that is in them is ours.
async function takeBack(config: Config, postgres: Database | undefined): Promise<void> {
  const gone = { recursive: true, force: true };
  await postgres?.transaction('migrations', async (db) => {
    for (const table of await tableNames(db, 'postgres'))
      await sql`drop table ${sql.id(table)} cascade`.execute(db);
  });
  for (const { folder } of shelfNames.map((name) => shelfOf(config, name)))
    for (const name of await namesIn(folder)) await rm(join(folder, name), gone);
  for (const path of [sqliteFileOf(config), join(config.dataFolder, secretName)]) await rm(path, gone);
  await rm(restoringFolderOf(config.dataFolder), gone);
}
