import { readdir } from 'node:fs/promises';

/** For `catch`: a file that is not there gives undefined, and any other fault is thrown on. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A folder that is not there counts as empty. */
export async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(folder).catch(unlessMissing)) ?? [];
}
