import { randomBytes, randomUUID } from 'node:crypto';
import {
  accessSync,
  constants,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { OperatorError, reasonOf } from './operator-error';

export const secretName = 'secret.key';
const secretBytes = 32;

/** Exists from the start of a restore until it has finished. */
export function restoringFolderOf(folder: string): string {
  return join(folder, 'restoring');
}

/** Makes the folder usable and returns the secret from which every key of this desk is derived. */
export function openDataFolder(folder: string): Buffer {
  const file = join(folder, secretName);
  try {
    if (existsSync(restoringFolderOf(folder)))
      throw new Error('a restore into it has not finished. If none is running, empty it and restore again');
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
    if (!existsSync(file)) createSecret(file);
    const secret = Buffer.from(readFileSync(file, 'utf8'), 'base64');
    if (secret.length !== secretBytes) throw new Error('secret.key is damaged; restore it from a backup');
    return secret;
  } catch (error) {
    throw new OperatorError(`Cannot use the data folder ${folder} (DESK_DATA): ${reasonOf(error)}`);
  }
}

// Linking is atomic and never overwrites, so processes that start together end up with one secret.
function createSecret(file: string): void {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(secretBytes).toString('base64'), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
