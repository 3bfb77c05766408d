import { found } from '@desk/core/model/refusal';
import { downloads } from '../platform/files/downloads';
import { newId } from '../platform/ids';
import { onSessionEnd } from './session/tokens';
import { transfer } from './transfers';

const underWay = new Map<string, Promise<string>>();

/** The URI of a server's file on this device. What has been fetched under `key` is not fetched again. */
export async function download(key: string, name: string, path: string): Promise<string> {
  const known = downloads.held(key, name) ?? underWay.get(key);
  if (known) return known;
  const fetching = transfer(key, path, (it) => downloads.fetch(key, name, it)).then(found);
  underWay.set(key, fetching);
  return fetching.finally(() => underWay.delete(key));
}

/** Hands a server's file to the browser or the share sheet. Without a `key` it is fetched afresh. */
export async function saveFile(
  path: string,
  file: { name: string; contentType: string },
  key: string = newId(),
): Promise<void> {
  await downloads.open(await download(key, file.name, path), file);
}

onSessionEnd(() => downloads.forget());
