import { finished } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { DamagedZip, withZip, type Zip } from '../../../zip/read-zip';
import type { ImportFile, ImportRun } from '../../imports';
import { exportFormat, manifestName, manifestSchema, records, type Manifest } from '../format';
import { storeArticles } from './articles';
import { storeContacts, storeMembers } from './people';
import { Reading } from './reading';
import { storeSettings } from './settings';
import { storeSmallRecords } from './small-records';
import { storeTickets } from './tickets';

/** Adds what the workspace lacks, and changes nothing that it has. */
export async function storeExport(run: ImportRun, { path, name }: ImportFile): Promise<void> {
  await withZip(path, async (zip) => {
    const reading = new Reading(run, zip, await readManifest(zip), name);
    // A zip that is damaged further on must not leave half of itself behind.
    for (const kind of Object.keys(records))
      await finished(Readable.from(zip.read(`${kind}.jsonl`)).resume());
    for (const store of [
      storeMembers,
      storeSettings,
      storeContacts,
      storeTickets,
      storeArticles,
      storeSmallRecords,
    ])
      await store(reading);
  }).catch((error: unknown) => {
    throw error instanceof DamagedZip ? new Error(`The export is damaged: ${error.message}`) : error;
  });
}

async function readManifest(zip: Zip): Promise<Manifest> {
  const given = await zip.readJson(manifestName);
  if (z.object({ format: z.literal(exportFormat), version: z.int().gt(1) }).safeParse(given).success)
    throw new Error('The export is from a newer release. Upgrade this desk to read it');
  const { data: manifest } = manifestSchema.safeParse(given);
  if (!manifest) throw new DamagedZip(`${manifestName} does not describe an export`);
  if (manifest.of === 'contact')
    throw new Error("This is one contact's export, which is for reading and cannot be imported");
  return manifest;
}
