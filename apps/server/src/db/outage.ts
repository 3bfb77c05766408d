import { refusals, type Reason } from '@desk/core/model/refusal';

// Node's, SQLite's and PostgreSQL's codes.
const noRoom = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const noDatabase = /^(ECONNREFUSED|ECONNRESET|EPIPE|SQLITE_(BUSY|IOERR)\w*|08\w{3}|53300|57P0[1-3])$/;
// node-postgres gives these no code.
const connectionLost = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** Tells a fault that passes, after which the same work will succeed, from one in the work itself. */
export function outageOf(error: unknown): Reason | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (noRoom.test(code)) return refusals.diskFull;
  return noDatabase.test(code) || connectionLost.test(error.message) ? refusals.databaseDown : undefined;
}
