import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { KeptFiles } from './contract';
import { sendFile } from './send-file.web';

const store = createStore('desk-unsent-files', 'files');
const uris = new Map<string, string>();

// As bytes: a picked File only points at the disk, where it may change, and private windows store no Blob.
export const keptFiles: KeptFiles = {
  async keep(owner, id, { content }) {
    const reference = `${owner}/${id}`;
    await set(reference, await (content as Blob).arrayBuffer(), store);
    return reference;
  },
  async uriOf(reference) {
    const blob = uris.has(reference) ? undefined : await blobAt(reference);
    if (blob) uris.set(reference, URL.createObjectURL(blob));
    return uris.get(reference);
  },
  async send(reference, transfer) {
    const blob = await blobAt(reference);
    return blob && sendFile({ content: blob }, transfer);
  },
  drop(reference) {
    release(reference);
    return del(reference, store);
  },
  async dropAllOf(owner) {
    const own = (await keys<string>(store)).filter((reference) => reference.startsWith(`${owner}/`));
    own.forEach(release);
    await delMany(own, store);
  },
};

// Its address has the app's own origin, so it gets a type that the browser never runs.
async function blobAt(reference: string): Promise<Blob | undefined> {
  const bytes = await get<ArrayBuffer>(reference, store);
  return bytes && new Blob([bytes], { type: 'application/octet-stream' });
}

function release(reference: string): void {
  URL.revokeObjectURL(uris.get(reference) ?? '');
  uris.delete(reference);
}
