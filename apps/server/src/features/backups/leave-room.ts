import { stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Config } from '../../config/config';
import { OperatorError } from '../../config/operator-error';

const megabyte = 2 ** 20;
const reserve = 256 * megabyte;
const checkEvery = 32 * megabyte;

/** A backup must not stop the desk by filling its disk. Another disk is free to fill. */
export async function requireRoom({ dataFolder }: Config, file: string, bytes: number): Promise<void> {
  const folder = dirname(file);
  if ((await stat(folder)).dev !== (await stat(dataFolder)).dev) return;
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize - bytes < reserve)
    throw new OperatorError(
      `No backup was made: it would leave the desk's disk less than ${reserve / megabyte} MB. Make room, or back up to another disk`,
    );
}

export async function* leavingRoom(
  config: Config,
  file: string,
  content: AsyncIterable<Buffer>,
): AsyncIterable<Buffer> {
  let unchecked = 0;
  for await (const chunk of content) {
    unchecked += chunk.length;
    if (unchecked > checkEvery) await requireRoom(config, file, checkEvery);
    unchecked %= checkEvery;
    yield chunk;
  }
}
