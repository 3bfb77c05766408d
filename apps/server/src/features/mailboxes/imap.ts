import type { ImapFlow } from 'imapflow';
import { mailboxRefusals } from '@desk/core/model/mailbox';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import { minute, second } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import type { Desk } from '../../desk/desk';
import { serverAccess, type StoredMailbox } from '../mail-account';

export interface OpenFolder {
  client: ImapFlow;
  uidValidity: string;
  /** The highest UID that was in use when the folder was opened. */
  lastUid: number;
}

interface ImapError {
  authenticationFailed?: boolean;
  mailboxMissing?: boolean;
  serverResponseCode?: string;
  responseText?: string;
}

/** The folder is opened read-only, so nothing in the mailbox can be deleted, moved or even marked as read. */
export async function withFolder<Result>(
  desk: Desk,
  workspaceId: string,
  mailbox: StoredMailbox,
  work: (folder: OpenFolder) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const { host, servername, port, encryption, auth } = await serverAccess(desk, workspaceId, mailbox, 'imap');
  const { ImapFlow } = await import('imapflow');
  const client = new ImapFlow({
    host,
    servername,
    port,
    auth,
    secure: encryption === 'tls',
    doSTARTTLS: encryption === 'starttls',
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 10 * second,
    greetingTimeout: 10 * second,
    socketTimeout: 5 * minute,
  });
  // The command in hand fails too, and that is where the error is dealt with.
  client.on('error', () => undefined);
  const close = (): void => client.close();
  signal?.throwIfAborted();
  signal?.addEventListener('abort', close);
  try {
    await client.connect();
    const { uidValidity, uidNext } = await client.mailboxOpen(mailbox.folder, { readOnly: true });
    // A few servers leave UIDNEXT out.
    const lastUid = uidNext ? uidNext - 1 : ((await uidsAfter(client, 0)).at(-1) ?? 0);
    return await work({ client, uidValidity: String(uidValidity), lastUid });
  } catch (error) {
    throw explained(error, mailbox);
  } finally {
    signal?.removeEventListener('abort', close);
    close();
  }
}

export async function uidsAfter(client: ImapFlow, lastUid: number, since?: Date): Promise<number[]> {
  const uids = await client.search({ uid: `${lastUid + 1}:*`, ...(since && { since }) }, { uid: true });
  if (!Array.isArray(uids)) throw new Error('The mail server did not list the new mail');
  // "N:*" includes the last mail even when that is below N.
  return uids.filter((uid) => uid > lastUid).sort((a, b) => a - b);
}

/** On a closed connection some commands give an empty answer, which would pass for "no such mail". */
export function requireConnected(client: ImapFlow): void {
  if (!client.usable) throw new Error('The mail server closed the connection');
}

function explained(error: unknown, { folder }: StoredMailbox): unknown {
  const { authenticationFailed, mailboxMissing, serverResponseCode, responseText } = error as ImapError;
  if (mailboxMissing) return invalidField('folder', `The mailbox has no folder named ${folder}`);
  if (!authenticationFailed || serverResponseCode === 'UNAVAILABLE')
    return responseText ? new Error(responseText) : error;
  return new Refusal(mailboxRefusals.signInRefused, {
    message: `${mailboxRefusals.signInRefused.message}: ${responseText ?? reasonOf(error)}`,
  });
}
