import { createHash } from 'node:crypto';
import { z } from 'zod';
import { secretName } from '../../config/data-folder';
import { OperatorError, reasonOf } from '../../config/operator-error';
import { requireKnown } from '../../db/migrate';
import { DamagedZip, withZip, type Zip } from '../../zip/read-zip';
import { backupFormat, manifestName, manifestSchema, shelfEntry, type Manifest } from './manifest';

export function verifyBackup(file: string): Promise<Manifest> {
  return withVerifiedBackup(file, async (_zip, manifest) => manifest);
}

/** Reads every byte against its hash first. An entry of any other name than a backup has is refused. */
export async function withVerifiedBackup<Result>(
  file: string,
  use: (zip: Zip, manifest: Manifest) => Promise<Result>,
): Promise<Result> {
  try {
    return await withZip(file, async (zip) => {
      const manifest = await readManifest(file, zip);
      await checkEntries(zip, manifest);
      return use(zip, manifest);
    });
  } catch (error) {
    if (error instanceof DamagedZip)
      throw new OperatorError(`${file} is damaged, or is not a backup: ${reasonOf(error)}`);
    throw error;
  }
}

async function readManifest(file: string, zip: Zip): Promise<Manifest> {
  if (zip.sizes.has('export.json'))
    throw new OperatorError(`${file} is the export of a workspace. Read it with: ticket-desk import`);
  const given = await zip.readJson(manifestName);
  if (z.object({ format: z.literal(backupFormat), version: z.int().gt(1) }).safeParse(given).success)
    throw new OperatorError(`${file} is from a newer release. Upgrade this program to open it`);
  const { data: manifest } = manifestSchema.safeParse(given);
  if (!manifest) throw new DamagedZip(`${manifestName} does not describe a backup`);
  requireKnown(manifest.migrations, file);
  return manifest;
}

async function checkEntries(zip: Zip, { database, secretSha256, files }: Manifest): Promise<void> {
  const listed = new Map([
    [database.name, database.sha256],
    [secretName, secretSha256],
  ]);
  const shelved = [...zip.sizes.keys()].filter((name) => name !== manifestName && !listed.has(name));
  const stranger = shelved.find((name) => !shelfEntry.test(name));
  if (stranger) throw new DamagedZip(`${stranger} does not belong in it`);
  if (shelved.length !== files) throw new DamagedZip(`it has ${shelved.length} of its ${files} files`);

  for (const name of [...listed.keys(), ...shelved]) {
    const digest = createHash('sha256');
    for await (const chunk of zip.read(name)) digest.update(chunk);
    if (digest.digest('hex') !== (listed.get(name) ?? shelfEntry.exec(name)?.[3]))
      throw new DamagedZip(`${name} does not match its hash`);
  }
}
