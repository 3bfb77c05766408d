import { createHash, hash as hashOf } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../../config/config';
import { secretName } from '../../config/data-folder';
import type { Log } from '../../config/log';
import { OperatorError } from '../../config/operator-error';
import type { Db, Dialect } from '../../db/database';
import { appliedMigrations, requireKnown } from '../../db/migrate';
import { connectDatabase } from '../../db/open';
import { snapshotExtension, sqliteFileOf, takeSnapshot } from '../../db/snapshot';
import { currentSchema } from '../../db/snapshot/postgres';
import { tableNames } from '../../db/tables';
import { requireDesk } from '../../desk/require-desk';
import { unlessMissing } from '../../files/missing';
import { isNamed, namedHashes, namedIn, type ShelvedFile } from '../../files/named-files';
import { pathOfFile, shelfNames, shelfOf } from '../../files/store';
import { writeWhole } from '../../files/write-whole';
import { zipOf, type ZipEntry } from '../../zip/write-zip';
import { leavingRoom, requireRoom } from './leave-room';
import { backupFormat, manifestName, type Manifest } from './manifest';

export interface MadeBackup {
  size: number;
  files: number;
  /** What is wrong with each file that should be there, if those were allowed. */
  missing: string[];
}

interface Packing {
  config: Config;
  dialect: Dialect['name'];
  live: Db;
  snapshot: { db: Db; file: string };
  allowMissing: boolean;
  made: MadeBackup;
}

/** It neither creates nor upgrades a desk, so a mistyped DESK_DATA gives no backup of nothing. */
export async function makeBackup(
  { config, log }: { config: Config; log: Log },
  file: string,
  { allowMissing = false }: { allowMissing?: boolean } = {},
): Promise<MadeBackup> {
  requireDesk(config, 'back up');
  const database = await connectDatabase(config, log);
  const [live, dialect] = [database.db, database.dialect.name];
  const made: MadeBackup = { size: 0, files: 0, missing: [] };
  try {
    if (!(await tableNames(live, dialect)).includes('migrations'))
      throw new OperatorError('There is no desk to back up: the database is empty. Check DESK_DATABASE_URL');
    requireKnown(await appliedMigrations(live), 'The data');
    await writeWhole(config, file, async (draft) => {
      const copy = join(dirname(draft), 'database');
      await requireRoom(config, draft, config.databaseUrl ? 0 : (await stat(sqliteFileOf(config))).size);
      await takeSnapshot(config, copy, (db) => {
        const zip = zipOf(
          entriesOf({ config, dialect, live, snapshot: { db, file: copy }, allowMissing, made }),
        );
        return writeFile(draft, leavingRoom(config, draft, zip), { mode: 0o600, flush: true });
      });
      made.size = (await stat(draft)).size;
    });
    return made;
  } finally {
    await database.close();
  }
}

// A file is on disk before a row names it, and never changes. So the snapshot alone decides what belongs.
async function* entriesOf(packing: Packing): AsyncIterable<ZipEntry> {
  const { config, dialect, snapshot, made } = packing;
  const createdAt = new Date().toISOString();
  const absent: ShelvedFile[] = [];
  const tables = await tableNames(snapshot.db, dialect);
  for (const shelf of shelfNames.filter((name) => tables.includes(namedIn[name].table))) {
    for await (const hash of namedHashes(snapshot.db, shelf)) {
      const content = await contentOf(packing, { shelf, hash });
      if (content) yield { name: `${shelf}/${hash.slice(0, 2)}/${hash}`, content };
      if (content) made.files++;
      else absent.push({ shelf, hash });
    }
  }

  const secret = await readFile(join(config.dataFolder, secretName));
  yield { name: secretName, content: secret };

  const name = `database.${snapshotExtension(config)}` as const;
  const digest = createHash('sha256');
  async function* hashed(): AsyncIterable<Buffer> {
    for await (const chunk of createReadStream(snapshot.file, { highWaterMark: 2 ** 20 })) {
      digest.update(chunk as Buffer);
      yield chunk as Buffer;
    }
  }
  yield { name, content: hashed() };

  const schema = dialect === 'postgres' ? await currentSchema(snapshot.db) : undefined;
  const manifest: Manifest = {
    format: backupFormat,
    version: 1,
    createdAt,
    migrations: await appliedMigrations(snapshot.db),
    database: { name, sha256: digest.digest('hex'), schema },
    secretSha256: hashOf('sha256', secret),
    files: made.files,
    absent,
  };
  yield { name: manifestName, content: JSON.stringify(manifest, null, 2) };
}

async function contentOf(
  { config, live, allowMissing, made }: Packing,
  file: ShelvedFile,
): Promise<Buffer | undefined> {
  const path = pathOfFile(shelfOf(config, file.shelf), file.hash);
  const content = await readFile(path).catch(unlessMissing);
  if (content && hashOf('sha256', content) === file.hash) return content;
  // It was deleted or erased since the snapshot.
  if (!(await isNamed(live, file))) return undefined;
  const problem = `${path} is ${content ? 'damaged' : 'missing'}`;
  if (!allowMissing)
    throw new OperatorError(
      `No backup was made: ${problem}. Put it back from an earlier backup, or go without it with --allow-missing`,
    );
  made.missing.push(problem);
  return undefined;
}
