import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reasonOf } from '../../config/operator-error';
import type { Desk } from '../../desk/desk';
import { examine, type Format } from './reading/formats';
import type { TextFile } from './reading/text';
import type { Report } from './report';
import { Run, type RunOptions } from './run';
import type { GivenFile } from './source';
import { Stage } from './stage';
import { storeArticles } from './storing/articles';
import { storeContacts } from './storing/contacts';
import { storeMails } from './storing/mails';
import { mendStandIns, storeNames } from './storing/names';
import { settleSearchIndexes } from './storing/search-indexes';
import { storeTickets } from './storing/tickets';

/**
 * Reads every file, then stores what the workspace does not hold yet, so a run that was cut short is
 * resumed by starting it again. A file that cannot be read gives nothing, and the others go on.
 * The report's notices can be read only within `conclude`.
 */
export async function importFiles<Result>(
  desk: Desk,
  files: GivenFile[],
  options: RunOptions,
  conclude: (report: Report) => Result | Promise<Result>,
): Promise<Result> {
  const scratch = options.dryRun ? await mkdtemp(join(tmpdir(), 'desk-dry-run-')) : undefined;
  const stage = new Stage();
  try {
    const run = new Run(desk, stage, scratch ?? desk.config.dataFolder, options);
    for (const given of files) {
      const entry = { name: given.name, format: null as string | null, problem: null as string | null };
      run.report.files.push(entry);
      try {
        const { format, file } = await examine(given);
        entry.format = format.format;
        await takeFile(run, stage, format, file);
      } catch (error) {
        options.signal?.throwIfAborted();
        entry.problem = reasonOf(error);
      }
    }
    for (const store of [mendStandIns, storeContacts, storeTickets, storeNames, storeMails, storeArticles])
      await store(run);
    await settleSearchIndexes(run);
    return await conclude(run.report);
  } finally {
    stage.close();
    if (scratch) await rm(scratch, { recursive: true, force: true });
  }
}

async function takeFile(run: Run, stage: Stage, format: Format, file: TextFile): Promise<void> {
  run.begin(`Reading ${file.name}`);
  if ('store' in format) return format.store(run, file);
  const counts = structuredClone(run.report.counts);
  await stage
    .whole(() => format.read(run, file))
    .catch((error: unknown) => {
      run.report.counts = counts;
      throw error;
    });
}
