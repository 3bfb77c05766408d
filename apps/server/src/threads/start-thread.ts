import { basename } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** `source` is a `*.thread.ts` file. The build puts each of them beside the bundle. */
export function startThread(source: URL, given: WorkerOptions): Worker {
  const options = { ...given, execArgv: [] };
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL(`${basename(source.pathname, '.ts')}.js`, import.meta.url), options);
  // In development and tests the thread runs from source.
  const address = JSON.stringify(source.href);
  return new Worker(`import('tsx/esm/api').then((tsx) => tsx.tsImport(${address}, ${address}))`, {
    ...options,
    eval: true,
  });
}
