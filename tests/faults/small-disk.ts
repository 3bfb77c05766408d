import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { DeskProcess } from '../support/desk-process';

export interface SmallDisk {
  folder: string;
  /** False where mounting is not permitted. Then a file-size limit on the server stands in, which spares PostgreSQL. */
  isReal: boolean;
  fill(desk: DeskProcess): Promise<void> | void;
  free(desk: DeskProcess): void;
}

export function smallDisk(): SmallDisk {
  const folder = mkdtempSync(join(tmpdir(), 'desk-disk-'));
  chmodSync(folder, 0o755);
  const isReal =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=512m,mode=755', 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (isReal) execFileSync('umount', ['--lazy', folder]);
    rmSync(folder, { recursive: true });
  });
  const filler = join(folder, 'filler');
  if (isReal) return { folder, isReal, fill: () => growUntilFull(filler), free: () => rmSync(filler) };

  console.warn('No tmpfs can be mounted here, so a file-size limit stands in for the full disk.');
  const limit = (bytes: string) => (desk: DeskProcess) =>
    void execFileSync('prlimit', [`--pid=${desk.server?.pid}`, `--fsize=${bytes}:`]);
  return { folder, isReal, fill: limit('0'), free: limit('unlimited') };
}

// It leaves this process free to read the server's answers, which would otherwise time out on a slow machine.
async function growUntilFull(file: string): Promise<void> {
  const block = Buffer.alloc(8 * 1024 * 1024);
  try {
    for (;;) await appendFile(file, block);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
  }
}
