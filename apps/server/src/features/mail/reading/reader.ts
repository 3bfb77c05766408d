import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { mailRefusals } from '@desk/core/model/mail';
import { minute, second } from '@desk/core/model/time';
import { pathOfFile, shelfOf, type StoredFile } from '../../../files/store';
import { startThread } from '../../../threads/start-thread';
import type { RawMail, readings, Unreadable } from './prepare-mail';

type Reading = keyof typeof readings;
type Result<Name extends Reading> = Awaited<ReturnType<(typeof readings)[Name]>> | Unreadable;

// A small mail is read sooner than a thread starts, whatever is in it.
const smallBytes = 32 * 1024;
// A thread gives its memory back only by ending.
const largeBytes = 4 * 1024 * 1024;
const idleMs = 10 * second;
const longestMs = minute;
const heapMb = 256;

const oneAtATime = pLimit(1);
let idle: { thread: Worker; timer: NodeJS.Timeout } | undefined;

/** Reads a kept mail without holding up other requests. */
export async function readKept<Name extends Reading>(
  { dataFolder }: { dataFolder: string },
  reading: Name,
  { hash, size, bytes }: StoredFile & Pick<RawMail, 'bytes'>,
): Promise<Result<Name>> {
  const raw = { dataFolder, path: pathOfFile(shelfOf({ dataFolder }, 'originals'), hash) };
  if (size > smallBytes) return (await oneAtATime(() => inThread(reading, raw, size))) as Result<Name>;
  const { readings } = await import('./prepare-mail');
  return (await readings[reading]({ ...raw, bytes })) as Result<Name>;
}

async function inThread(reading: Reading, raw: RawMail, size: number): Promise<unknown> {
  clearTimeout(idle?.timer);
  const thread = idle?.thread ?? startReader();
  idle = undefined;
  try {
    thread.ref();
    thread.postMessage({ reading, raw });
    const [result] = (await once(thread, 'message', { signal: AbortSignal.timeout(longestMs) })) as [unknown];
    if (size > largeBytes) await thread.terminate();
    else rest(thread);
    return result;
  } catch (error) {
    await thread.terminate();
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return {
      problem: `${mailRefusals.unreadable.message}: it takes too much ${code === 'ABORT_ERR' ? 'time' : 'memory'}`,
    };
  }
}

function rest(thread: Worker): void {
  const end = (): void => {
    idle = undefined;
    void thread.terminate();
  };
  thread.unref();
  idle = { thread, timer: setTimeout(end, idleMs).unref() };
}

function startReader(): Worker {
  const resourceLimits = { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 8 };
  return startThread(new URL('read-mail.thread.ts', import.meta.url), { resourceLimits });
}
