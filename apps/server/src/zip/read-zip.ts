import { text } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import type { Entry } from 'yauzl';
import { reasonOf } from '../config/operator-error';

/** What is wrong with the zip itself, as opposed to the disk that its content goes to. */
export class DamagedZip extends Error {}

export interface Zip {
  /** The size of each file once unpacked, by name. No name is absolute or has `..` in it. */
  sizes: Map<string, number>;
  /** Throws after the last byte if the content is not what was packed. */
  read(name: string): AsyncIterable<Buffer>;
  /** For a small file, such as a manifest. */
  readJson(name: string): Promise<unknown>;
}

const largestJson = 64 * 1024 * 1024;

export async function withZip<Result>(path: string, use: (zip: Zip) => Promise<Result>): Promise<Result> {
  const { default: yauzl } = await import('yauzl');
  const file = await yauzl.openPromise(path, { autoClose: false }).catch(asDamage);
  const entries = new Map<string, Entry>();

  async function list(): Promise<void> {
    for await (const entry of file.eachEntry())
      if (!entry.fileName.endsWith('/')) entries.set(entry.fileName, entry);
  }

  async function* read(name: string): AsyncIterable<Buffer> {
    const entry = entries.get(name);
    if (!entry) throw new DamagedZip(`${name} is missing`);
    let checksum = 0;
    try {
      for await (const chunk of (await file.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch (error) {
      throw new DamagedZip(`${name} cannot be unpacked: ${reasonOf(error)}`);
    }
    if (checksum !== entry.crc32) throw new DamagedZip(`${name} does not match its checksum`);
  }

  async function readJson(name: string): Promise<unknown> {
    if ((entries.get(name)?.uncompressedSize ?? 0) > largestJson)
      throw new DamagedZip(`${name} is too large`);
    const json = await text(read(name));
    try {
      return JSON.parse(json);
    } catch {
      throw new DamagedZip(`${name} is not JSON`);
    }
  }

  try {
    await list().catch(asDamage);
    const sizes = new Map([...entries].map(([name, entry]) => [name, entry.uncompressedSize]));
    return await use({ sizes, read, readJson });
  } finally {
    file.close();
  }
}

function asDamage(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : new DamagedZip(reasonOf(error));
}
