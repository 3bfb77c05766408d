import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { unlessMissing } from './missing';

/** A folder of files that are named by the SHA-256 of their content, so equal files are kept once. */
export interface Shelf {
  folder: string;
}

export interface StoredFile {
  hash: string;
  size: number;
}

export type Content = Uint8Array | AsyncIterable<Uint8Array>;

export const shelfNames = ['attachments', 'originals'] as const;
export type ShelfName = (typeof shelfNames)[number];

export function shelfOf({ dataFolder }: { dataFolder: string }, name: ShelfName): Shelf {
  return { folder: join(dataFolder, name) };
}

/** Resolves once the file is on disk. A source that fails midway leaves nothing behind. */
export async function storeFile(shelf: Shelf, content: Content): Promise<StoredFile> {
  // On the shelf itself, since it may be a link to another disk and a rename cannot cross disks.
  const draft = join(draftsOf(shelf), randomUUID());
  const digest = createHash('sha256');
  let size = 0;
  async function* measured(): AsyncIterable<Uint8Array> {
    for await (const chunk of content instanceof Uint8Array ? [content] : content) {
      digest.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  const handle = await inFolder(draft, () => open(draft, 'wx', 0o600));
  try {
    await writeFile(handle, measured())
      .then(() => handle.sync())
      .finally(() => handle.close());
    const hash = digest.digest('hex');
    const path = pathOfFile(shelf, hash);
    await inFolder(path, () => rename(draft, path));
    await syncFolder(dirname(path));
    return { hash, size };
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}

// The folder is nearly always there, and asking first would cost each file two more trips to the disk's threads.
function inFolder<Result>(path: string, create: () => Promise<Result>): Promise<Result> {
  return create().catch(async (error: NodeJS.ErrnoException) => {
    unlessMissing(error);
    await makeFolder(dirname(path));
    return create();
  });
}

/** Rejects with ENOENT before any byte is read when the file is missing. */
export async function openFile(shelf: Shelf, hash: string): Promise<Readable> {
  return (await open(pathOfFile(shelf, hash))).createReadStream();
}

export function pathOfFile({ folder }: Shelf, hash: string): string {
  if (!/^[0-9a-f]{64}$/.test(hash)) throw new Error(`Not the hash of a file: ${hash}`);
  return join(folder, hash.slice(0, 2), hash);
}

export function draftsOf({ folder }: Shelf): string {
  return join(folder, 'incoming');
}

export async function makeFolder(folder: string): Promise<void> {
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (firstMade) await syncFolder(dirname(firstMade));
}

// A new name survives a power cut only once its folder is flushed. Windows cannot flush a folder.
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
