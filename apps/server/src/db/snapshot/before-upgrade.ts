import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { day } from '@desk/core/model/time';
import type { Config } from '../../config/config';
import { OperatorError, reasonOf } from '../../config/operator-error';
import { namesIn, unlessMissing } from '../../files/missing';
import { makeFolder } from '../../files/store';
import { writeWhole } from '../../files/write-whole';
import { snapshotExtension, takeSnapshot } from '.';

// Long enough to regret an upgrade. Kept for ever, it would outlive every erasure.
const keptMs = 30 * day;

/** Files are left out, since a migration changes only the database. */
export async function snapshotBefore(config: Config, migration: string): Promise<string> {
  const file = join(folderOf(config), `before-${migration}.${snapshotExtension(config)}`);
  try {
    await makeFolder(folderOf(config));
    await writeWhole(config, file, (draft) => takeSnapshot(config, draft, () => Promise.resolve()));
    return file;
  } catch (error) {
    throw new OperatorError(
      `The upgrade has not begun, since no snapshot could be made first: ${reasonOf(error)}. ` +
        'Mend that, or make a backup of your own and set DESK_UPGRADE_SNAPSHOT=off',
    );
  }
}

export async function forgetOldSnapshots(config: Config, now: string): Promise<void> {
  for (const name of await namesIn(folderOf(config))) {
    const path = join(folderOf(config), name);
    const stats = await stat(path).catch(unlessMissing);
    if (stats && Date.parse(now) - stats.mtimeMs > keptMs) await rm(path, { recursive: true, force: true });
  }
}

function folderOf({ dataFolder }: Config): string {
  return join(dataFolder, 'snapshots');
}
