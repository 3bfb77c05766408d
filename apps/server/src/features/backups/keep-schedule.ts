import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { minute } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import type { MadeBackup } from './make-backup';
import { backUpIfDue } from './schedule';

export async function keepSchedule(desk: Desk): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  const check = (): void => {
    running ??= backUpIfDue(desk, (file) => runCommand(file, stopping.signal))
      .catch((err: unknown) => desk.log.error({ err }, 'the backup schedule could not be kept'))
      .finally(() => (running = undefined));
  };
  const timer = setInterval(check, minute);
  check();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}

// This program's own command, in a process of its own: it takes neither time nor memory from requests.
async function runCommand(file: string, signal: AbortSignal): Promise<MadeBackup> {
  const program = [...process.execArgv, ...process.argv.slice(1, 2)];
  const command = ['backup', file, '--allow-missing', '--json'];
  const run = promisify(execFile)(process.execPath, [...program, ...command], {
    signal,
    maxBuffer: Infinity,
  });
  const ended = run.catch((error: Error & { stderr?: string }) => {
    const reason = signal.aborted ? 'The desk was stopped during the backup' : error.stderr;
    throw new Error(reason?.replace(/^error: /m, '') || error.message);
  });
  if (run.child.pid) setPriority(run.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  return JSON.parse((await ended).stdout) as MadeBackup;
}
