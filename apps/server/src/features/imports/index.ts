import type { Feature } from '../../desk/feature';
import { discardImports } from './change-import';
import { mountImportFiles } from './file-routes';
import { clearAwayImports } from './folders';
import type { importFiles as load } from './import-files';
import { interruptImports, runImport } from './import-job';
import { importRoutes } from './routes';

export { holdsSeveralMails } from './reading/mbox-mails';
export type { Report } from './report';
export type { ImportFile, ImportRun, ImportSource } from './source';

/** The readers and their libraries are loaded on first use. */
export const importFiles: typeof load = async (...given) =>
  (await import('./import-files')).importFiles(...given);

export const imports: Feature = {
  routes: importRoutes,
  mount: mountImportFiles,
  reactions: { contactErasing: discardImports },
  jobs: [runImport],
  chores: [clearAwayImports],
  start: async (desk) => async () => interruptImports(desk),
};
