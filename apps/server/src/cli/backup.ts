import type { Command } from 'commander';
import { features, openApp } from '../app';
import { OperatorError } from '../config/operator-error';
import { makeBackup, readBackupState, restoreBackup, verifyBackup } from '../features/backups';
import { commandOptions, withDesk } from './with-desk';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('Write the database, the files and the secret key to one file, while the server runs')
    .argument('<file>')
    .option('--allow-missing', 'go on without files that are missing or damaged, and list them')
    .option('--json', 'print {size, files, missing}')
    .action(backUp);
  program
    .command('backups')
    .description('Show how the daily backup last went, and fail if that did')
    .action(showSchedule);
  program
    .command('restore')
    .description('Restore a backup into an empty data folder, and on PostgreSQL an empty database')
    .argument('<file>')
    .option('--check', 'only read the backup against its hashes')
    .option('--send-waiting', 'for a move: the old desk stopped before the backup, so send what it had not')
    .action(restore);
}

async function backUp(file: string, options: { allowMissing?: boolean; json?: boolean }): Promise<void> {
  const made = await makeBackup(commandOptions(), file, options);
  if (options.json) return console.log(JSON.stringify(made));
  for (const problem of made.missing) console.error(`warning: ${problem}`);
  console.log(`Wrote ${file}: the database, the secret key and ${filesIn(made)}, ${megabytes(made.size)}`);
}

function showSchedule(): Promise<void> {
  return withDesk(async (desk) => {
    const { nextAt, keep, succeededAt, failedAt, problem, file, size } = await readBackupState(desk);
    const { folder } = desk.config.backups;
    console.log(`Last: ${succeededAt ? `${succeededAt}, ${file}, ${megabytes(size ?? 0)}` : 'none yet'}`);
    console.log(
      `Next: ${nextAt ? `${nextAt}, keeping ${keep} in ${folder}` : 'none (DESK_BACKUP_AT is off)'}`,
    );
    if (problem) throw new OperatorError(`The backup of ${failedAt} failed: ${problem}`);
  });
}

async function restore(
  file: string,
  { check, sendWaiting }: { check?: boolean; sendWaiting?: boolean },
): Promise<void> {
  const options = commandOptions();
  const manifest = await (check
    ? verifyBackup(file)
    : restoreBackup({ ...options, features, openApp, sendWaiting }, file));
  const what = `the desk as it was at ${manifest.createdAt}, with ${filesIn(manifest)}`;
  console.log(check ? `${file} is whole: ${what}` : `Restored ${what}, into ${options.config.dataFolder}`);
}

function filesIn({ files }: { files: number }): string {
  return files === 1 ? '1 file' : `${files} files`;
}

function megabytes(bytes: number): string {
  return `${(bytes / 2 ** 20).toFixed(1)} MB`;
}
