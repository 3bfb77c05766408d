import { setTimeout as sleep } from 'node:timers/promises';
import { mailboxRefusals } from '@desk/core/model/mailbox';
import { isRefusal } from '@desk/core/model/refusal';
import { minute, second } from '@desk/core/model/time';
import { openDuties } from '../../db/duties';
import type { Desk } from '../../desk/desk';
import { noteTrouble, readMailbox, type StoredMailbox } from '../mail-account';
import { workspaceIds } from '../members';
import { fetchNewMail } from './fetch-mail';
import { requireConnected, withFolder, type OpenFolder } from './imap';

interface Watch {
  revision: string;
  stop(): Promise<void>;
}

// IDLE brings mail at once. The poll covers a server without it, and a connection that died in silence.
const pollMs = minute;

// How soon a process notices that another has changed a mailbox, or has died while watching one.
const reviewMs = 5 * second;

/** Keeps a connection to each mailbox that no other process watches. Should two overlap, the ledger takes a mail once. */
export async function watchMailboxes(desk: Desk): Promise<() => Promise<void>> {
  const watches = new Map<string, Watch>();
  const duties = openDuties(desk.config, desk.log);

  async function follow(workspaceId: string): Promise<void> {
    const mailbox = await readMailbox(desk.read(workspaceId));
    const running = watches.get(workspaceId);
    const duty = `mailbox ${workspaceId}`;
    const ours = mailbox?.imap && (await duties.take(duty)) ? mailbox : undefined;
    if (running?.revision === ours?.revision) return;
    await running?.stop();
    watches.delete(workspaceId);
    if (ours) watches.set(workspaceId, startWatch(desk, workspaceId, ours));
    else await duties.giveUp(duty);
  }
  let following = Promise.resolve();
  function review(only?: string): void {
    following = following
      .then(async () => {
        for (const id of only ? [only] : await workspaceIds(desk.database.db)) await follow(id);
      })
      .catch((err: unknown) => desk.log.error({ err }, 'the mailboxes could not be read'));
  }

  review();
  const timer = setInterval(review, reviewMs);
  const stopListening = desk.onCommit(({ workspaceId, changes }) => {
    if (changes.some(({ topic }) => topic === 'mailbox')) review(workspaceId);
  });
  return async () => {
    clearInterval(timer);
    stopListening();
    await following;
    await Promise.all([...watches.values()].map((watch) => watch.stop()));
    await duties.close();
  };
}

function startWatch(desk: Desk, workspaceId: string, { revision }: StoredMailbox): Watch {
  const abort = new AbortController();
  const ended = watch(desk, workspaceId, abort.signal);
  return {
    revision,
    stop() {
      abort.abort();
      return ended;
    },
  };
}

async function watch(desk: Desk, workspaceId: string, signal: AbortSignal): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    try {
      // Read each time, for the newest refresh token.
      const mailbox = await readMailbox(desk.read(workspaceId));
      if (!mailbox?.imap) return;
      const stayUpToDate = async (folder: OpenFolder): Promise<never> => {
        for (;;) {
          await thenWaitForMail(folder, () => fetchNewMail(desk, workspaceId, mailbox, folder));
          failures = 0;
          requireConnected(folder.client);
        }
      };
      await withFolder(desk, workspaceId, mailbox, stayUpToDate, signal);
    } catch (error) {
      if (signal.aborted) return;
      await noteTrouble(desk, workspaceId, 'fetching', error).catch((err: unknown) =>
        desk.log.error({ err }, "a mailbox's fault could not be recorded"),
      );
      // Providers lock an account that keeps trying a wrong password.
      const longestMs = isRefusal(error, mailboxRefusals.signInRefused) ? 5 * minute : pollMs;
      await sleep(Math.min(second * 2 ** failures++, longestMs), undefined, { signal }).catch(
        () => undefined,
      );
    }
  }
}

// It listens from before the fetch, so a mail that arrives during it is not slept through.
async function thenWaitForMail({ client }: OpenFolder, fetch: () => Promise<void>): Promise<void> {
  const woken = new AbortController();
  const wake = (): void => woken.abort();
  client.on('exists', wake).on('close', wake);
  try {
    await fetch();
    if (woken.signal.aborted) return;
    client.idle().catch(wake);
    await sleep(pollMs, undefined, { signal: woken.signal }).catch(() => undefined);
  } finally {
    client.off('exists', wake).off('close', wake);
  }
}
