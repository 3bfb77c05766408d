import { mkdtemp, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { OperatorError, reasonOf } from '../config/operator-error';
import { unlessMissing } from './missing';
import { syncFolder } from './store';

export const draftPrefix = '.unfinished-';

/**
 * Has `make` write the file in a private folder beside its place, where it may also keep scratch files.
 * The file appears whole or not at all, so a failure never costs an earlier one of that name.
 */
export async function writeWhole<Result>(
  { dataFolder }: { dataFolder: string },
  file: string,
  make: (draft: string) => Promise<Result>,
): Promise<Result> {
  const path = resolve(file);
  const isDesksOwn = dirname(path) === dataFolder && /^(desk\.sqlite|secret\.key)/.test(basename(path));
  if (isDesksOwn) throw new OperatorError(`Cannot write ${file}: the desk's own data is there`);
  if ((await stat(path).catch(unlessMissing))?.isFile() === false)
    throw new OperatorError(`Cannot write ${file}: it is a folder or a device. Name a file`);
  const scratch = await mkdtemp(join(dirname(path), draftPrefix)).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'ENOENT' ? `there is no folder ${dirname(path)}` : reasonOf(error);
    throw new OperatorError(`Cannot write ${file}: ${reason}`);
  });
  try {
    const draft = join(scratch, 'draft');
    const result = await make(draft);
    await rename(draft, path);
    await syncFolder(dirname(path));
    return result;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
