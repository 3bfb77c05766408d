import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

let sqlite: Sqlite.Database | undefined;

parentPort?.on('message', () => {
  try {
    sqlite ??= new Sqlite(String(workerData), { fileMustExist: true }).exec('pragma synchronous = FULL');
    sqlite.pragma('wal_checkpoint(passive)');
  } catch (error) {
    // The driver's own kind of error would leave the thread without its message.
    throw new Error(String(error), { cause: error });
  }
  parentPort?.postMessage('done');
});
