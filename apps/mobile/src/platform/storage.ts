import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { endOf, type Edits, type Rows, type Storage, type StorageName } from './storage-contract';

export function openStorage(name: StorageName): Storage {
  let database: SQLiteDatabase | undefined;
  const oneAtATime = pLimit(1);

  // expo-sqlite lets any statement join the transaction that is open, so callers take turns.
  function inTurn<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return oneAtATime(async () => work((database ??= await open(name))));
  }

  return {
    read: (prefix) => inTurn((db) => read(db, prefix)),
    write: (edits) => inTurn((db) => write(db, edits)),
    update: (prefix, decide) => inTurn(async (db) => write(db, decide(await read(db, prefix)))),
    onOtherTab: () => () => undefined,
  };
}

async function open(name: StorageName): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = ${name === 'unsent' ? 'full' : 'normal'};
    pragma secure_delete = on;
    create table if not exists entries (key text primary key not null, value text not null);
  `);
  return db;
}

async function read(db: SQLiteDatabase, prefix: string): Promise<Rows> {
  const rows = await db.getAllAsync<{ key: string; value: string }>(
    'select key, value from entries where key >= ? and key < ?',
    [prefix, endOf(prefix)],
  );
  return new Map(rows.map(({ key, value }) => [key, value]));
}

async function write(db: SQLiteDatabase, edits: Edits): Promise<void> {
  if (edits.size === 0) return;
  await db.withTransactionAsync(async () => {
    for (const [key, value] of edits) {
      if (value === null) await db.runAsync('delete from entries where key = ?', [key]);
      else await db.runAsync('insert or replace into entries values (?, ?)', [key, value]);
    }
  });
}
