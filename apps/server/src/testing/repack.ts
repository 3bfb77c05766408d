import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { withZip } from '../zip/read-zip';
import { zipOf, type ZipEntry } from '../zip/write-zip';

export type Unpacked = Record<string, Buffer | string>;

export function unpack(path: string): Promise<Unpacked> {
  return withZip(path, async (zip) => {
    const entries: Unpacked = {};
    for (const name of zip.sizes.keys()) entries[name] = await buffer(zip.read(name));
    return entries;
  });
}

/** Packs a zip again, after `change` has had its entries. */
export async function repack(path: string, change: (entries: Unpacked) => unknown): Promise<void> {
  const entries = await unpack(path);
  change(entries);
  async function* all(): AsyncIterable<ZipEntry> {
    for (const [name, content] of Object.entries(entries)) yield { name, content };
  }
  await writeFile(path, zipOf(all()));
}
