import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { pagesPerCheckpoint } from './checkpoints';
import { openSqlite } from './open';

const checkpointBytes = pagesPerCheckpoint * 4096;

async function opened() {
  const folder = mkdtempSync(join(tmpdir(), 'desk-'));
  const file = join(folder, 'desk.sqlite');
  const log = { warn: vi.fn() };
  const database = openSqlite(file, log);
  const onlooker = new Sqlite(file);
  onTestFinished(async () => {
    onlooker.close();
    await database.close();
    rmSync(folder, { recursive: true });
  });
  const write = (statement) => database.transaction('test', (db) => statement.execute(db));
  await write(sql`create table filler (bytes blob)`);
  return {
    file,
    log,
    database,
    onlooker,
    write: (bytes) => write(sql`insert into filler values (zeroblob(${bytes}))`),
    logSize: () => onlooker.pragma('wal_checkpoint(noop)')[0].log,
  };
}

it('copies the log into the main file, and starts it over, while writes go on', async () => {
  const { file, log, onlooker, write, logSize } = await opened();
  await write(checkpointBytes);
  let rows = 1;
  await vi.waitFor(
    async () => {
      rows++;
      await write(1);
      expect(logSize()).toBeLessThan(pagesPerCheckpoint);
    },
    { timeout: 25_000 },
  );
  expect(statSync(file).size).toBeGreaterThan(checkpointBytes);
  expect(onlooker.prepare('select count(*) from filler').pluck().get()).toBe(rows);
  expect(log.warn).not.toHaveBeenCalled();
});

it('keeps writing when the thread fails, and logs why', async () => {
  const { file, log, write } = await opened();
  // The thread opens the file by its name; the writer has it open already.
  rmSync(file);
  await write(checkpointBytes);
  await vi.waitFor(() => expect(log.warn).toHaveBeenCalled(), { timeout: 25_000 });
  expect(log.warn.mock.calls[0][0].err.stack).toContain('unable to open database file');
  await expect(write(1)).resolves.toMatchObject({ numAffectedRows: 1n });
});

it('refuses a write that comes after closing, and nothing else fails', async () => {
  const { database, log, write } = await opened();
  await database.close();
  await expect(write(1)).rejects.toThrow('not open');
  await expect(write(1)).rejects.toThrow('not open');
  expect(log.warn).not.toHaveBeenCalled();
});
