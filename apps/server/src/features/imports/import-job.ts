import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { importLimits, type Import, type Progress } from '@desk/core/model/import';
import { second } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import type { Desk } from '../../desk/desk';
import { makeFolder } from '../../files/store';
import { handle, type Attempt, type Job, type JobHandler } from '../../jobs/job';
import { findImport, saveImport } from './access';
import { folderOf, removeFolder, reportPath, uploadPath } from './folders';
import type { Report } from './report';

/** Each restart of the server during an import takes an attempt. For a deleted import, it removes the folder. */
export const importJob: Job<{ id: string }> = {
  kind: 'import',
  payload: z.object({ id: z.string() }),
  attempts: 10,
  concurrency: 1,
};

const progressEveryMs = second / 2;
const running = new Map<AbortController, Desk>();

export const runImport: JobHandler = handle(importJob, async (attempt, { id }) => {
  const { desk, workspaceId } = attempt;
  const stored = await findImport(desk.read(workspaceId), id);
  if (!stored) return removeFolder(folderOf(desk.config, id));
  if (stored.state !== 'running') return;
  const stopping = new AbortController();
  const amend = (changes: Partial<Import>): Promise<void> =>
    desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      const current = await findImport(write, id);
      if (current?.state === 'running') await saveImport(write, { ...current, ...changes });
      else stopping.abort();
    });
  running.set(stopping, desk);
  try {
    const report = await work(attempt, stored, stopping.signal, amend);
    const hasProblems = report.files.some(({ problem }) => problem);
    await amend({ report, progress: null, state: stored.dryRun ? 'draft' : hasProblems ? 'failed' : 'done' });
    if (!stored.dryRun && !hasProblems) await removeFolder(join(folderOf(desk.config, id), 'files'));
  } catch (error) {
    // It is tried again, unless it has been deleted.
    if (stopping.signal.aborted && !attempt.isLast)
      throw new Error('The import was interrupted', { cause: error });
    desk.log.error({ err: error }, 'an import failed');
    await amend({ state: 'failed', progress: null, problem: reasonOf(error) });
  } finally {
    running.delete(stopping);
  }
});

/** A server that is asked to stop does not wait for its imports, which resume after the restart. */
export function interruptImports(desk: Desk): void {
  for (const [stopping, owner] of running) if (owner === desk) stopping.abort();
}

async function work(
  { desk, workspaceId }: Attempt,
  { id, dryRun, files }: Import,
  signal: AbortSignal,
  amend: (changes: Partial<Import>) => Promise<void>,
): Promise<NonNullable<Import['report']>> {
  const { importFiles } = await import('./import-files');
  let told = -Infinity;
  const onProgress = (progress: Progress): void => {
    if (performance.now() < told + progressEveryMs) return;
    told = performance.now();
    amend({ progress }).catch((err: unknown) =>
      desk.log.warn({ err }, "an import's progress could not be saved"),
    );
  };
  const given = files.map((file) => ({ ...file, path: uploadPath(desk.config, id, file.name) }));
  return importFiles(desk, given, { workspaceId, dryRun, signal, onProgress }, async (report) => {
    await makeFolder(folderOf(desk.config, id));
    await writeFile(reportPath(desk.config, id), csvOf(report), { mode: 0o600 });
    const notices = [];
    for (const notice of report.notices()) if (notices.push(notice) === importLimits.noticesShown) break;
    return { counts: report.counts, files: report.files, notices, noticeCount: report.noticeCount() };
  });
}

async function* csvOf(report: Report): AsyncGenerator<string> {
  const { csvFile, csvLines } = await import('../../csv/write-csv');
  yield csvFile([['Outcome', 'Kind', 'File', 'Record', 'Reason']]);
  const rows = report.files.flatMap(({ name, problem }) =>
    problem ? [['skipped', 'file', name, '', problem]] : [],
  );
  for (const { outcome, kind, file, record, reason } of report.notices())
    if (rows.push([outcome, kind, file, record, reason]) >= 500) yield csvLines(rows.splice(0));
  yield csvLines(rows);
}
