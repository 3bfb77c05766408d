import type { Imported } from '../../../apps/server/src/testing/imports';
import type { Agent } from '../../../apps/server/src/testing/test-client';
import type { TestDesk } from '../../../apps/server/src/testing/test-desk';
import { Watch } from './watch';

// The importer reports whatever is thrown as the file's problem, so a crash shows only by its wording.
const crash =
  /Cannot (read|destructure|convert)|is not (a function|iterable)|Invalid (time value|string length|array length)|call stack|constraint|invalid (byte|input syntax)|out of range|SQLite3? can only|(?<!received )\bundefined\b/;

export function crashesIn({ files, notices }: Imported): string[] {
  return [...files.map(({ problem }) => problem ?? ''), ...notices.map(({ reason }) => reason)].filter(
    (text) => crash.test(text),
  );
}

/** Whatever was let in can be shown, and exported again. */
export async function faultsInShowing(test: TestDesk, admin: Agent): Promise<string[]> {
  const watch = new Watch(test);
  const headers = { authorization: `Bearer ${await admin.token()}` };
  const get = (url: string) => watch.send(url.replace(/[\w-]{36}/, ':id'), { url, headers });
  const lists = test.http.mountedRoutes.filter(
    ({ method, path, access }) => method === 'GET' && access !== 'public' && !path.includes(':'),
  );
  for (const { path } of lists) await get(path);
  for (const { id } of (await get('/api/tickets?limit=200')).json().items ?? [])
    for (const part of ['', '/timeline', '/sla']) await get(`/api/tickets/${id}${part}`);
  return watch.faults;
}
