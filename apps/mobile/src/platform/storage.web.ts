import { createStore, promisifyRequest } from 'idb-keyval';
import { endOf, type Edits, type Rows, type Storage, type StorageName } from './storage-contract';

/** IndexedDB and BroadcastChannel both work over plain HTTP, where a page has no Web Locks. */
export function openStorage(name: StorageName): Storage {
  const inStore = createStore(`desk-${name}`, 'entries');
  const tabs = new BroadcastChannel(`desk-${name}`);
  return {
    read: (prefix) => inStore('readonly', (store) => read(store, prefix)),
    write: (edits) => inStore('readwrite', (store) => write(store, edits)),
    update: (prefix, decide) =>
      inStore('readwrite', async (store) => {
        const edits = decide(await read(store, prefix));
        await write(store, edits);
        if (edits.size > 0) tabs.postMessage(prefix);
      }),
    onOtherTab(listener) {
      tabs.addEventListener('message', listener);
      return () => tabs.removeEventListener('message', listener);
    },
  };
}

async function read(store: IDBObjectStore, prefix: string): Promise<Rows> {
  const range = IDBKeyRange.bound(prefix, endOf(prefix));
  const [keys, values] = await Promise.all([
    promisifyRequest(store.getAllKeys(range) as IDBRequest<string[]>),
    promisifyRequest(store.getAll(range) as IDBRequest<string[]>),
  ]);
  return new Map(keys.map((key, index) => [key, values[index] ?? '']));
}

function write(store: IDBObjectStore, edits: Edits): Promise<void> {
  for (const [key, value] of edits) {
    if (value === null) store.delete(key);
    else store.put(value, key);
  }
  // Once asked to commit, the browser finishes the write even if the page is closed.
  store.transaction.commit();
  return promisifyRequest(store.transaction);
}
