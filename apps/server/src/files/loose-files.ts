import { randomUUID } from 'node:crypto';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { day } from '@desk/core/model/time';
import { namesIn, unlessMissing } from './missing';
import { draftsOf, makeFolder, pathOfFile, type Shelf } from './store';

// A file is stored before the row that names it, so a young one without a row is not yet an orphan.
const graceMs = day;

/**
 * Notes that no row may be naming this file. Only files so marked are ever deleted: the sweep never
 * walks the shelf, and a server started on the wrong database cannot empty it.
 */
export async function markLoose(shelf: Shelf, hash: string): Promise<void> {
  await makeFolder(marksOf(shelf));
  await writeFile(join(marksOf(shelf), hash), '');
}

export async function sweep(shelf: Shelf, isUsed: (hash: string) => Promise<boolean>): Promise<void> {
  for (const hash of await namesIn(marksOf(shelf))) {
    if (!/^[0-9a-f]{64}$/.test(hash)) continue;
    const settled = (await isUsed(hash)) || (await removeIfOld(shelf, hash));
    if (settled) await rm(join(marksOf(shelf), hash), { force: true });
  }
  // What a crash left half written.
  for (const name of await namesIn(draftsOf(shelf))) {
    const draft = join(draftsOf(shelf), name);
    if ((await ageOf(draft)) > graceMs) await rm(draft, { force: true });
  }
}

// The same content may be stored again at any moment. Moving the file aside first shows which copy we hold.
async function removeIfOld(shelf: Shelf, hash: string): Promise<boolean> {
  const path = pathOfFile(shelf, hash);
  const aside = join(draftsOf(shelf), randomUUID());
  if ((await ageOf(path)) <= graceMs) return false;
  await makeFolder(draftsOf(shelf));
  await rename(path, aside).catch(unlessMissing);
  const isOld = (await ageOf(aside)) > graceMs;
  await (isOld ? rm(aside, { force: true }) : rename(aside, path));
  return isOld;
}

async function ageOf(path: string): Promise<number> {
  const stats = await stat(path).catch(unlessMissing);
  return stats ? Date.now() - stats.mtimeMs : Infinity;
}

function marksOf({ folder }: Shelf): string {
  return join(folder, 'loose');
}
