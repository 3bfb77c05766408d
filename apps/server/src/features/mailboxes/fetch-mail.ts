import type { FetchMessageObject, ImapFlow } from 'imapflow';
import { systemActor } from '@desk/core/model/actor';
import { day, later, second } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { readSetting, saveSetting } from '../../desk/settings';
import { keepAndRead, mailsAtOnce, takeInAll, type Incoming } from '../mail';
import { noteWorking, readMailbox, type StoredMailbox } from '../mail-account';
import { requireConnected, uidsAfter, type OpenFolder } from './imap';
import { position } from './position';

const pieceBytes = 1024 * 1024;

/** The position moves only after the mails are on disk. After a crash some are read twice, and known as duplicates. */
export async function fetchNewMail(
  desk: Desk,
  workspaceId: string,
  mailbox: StoredMailbox,
  { client, uidValidity }: OpenFolder,
): Promise<void> {
  const stored = await readSetting(desk.read(workspaceId), position);
  if (!stored) throw new Error('The mailbox has to be connected again');
  // When the server has renumbered its mails, all that arrived since we were connected is read again.
  const isRenumbered = stored.uidValidity !== uidValidity;
  const skipsOld = isRenumbered && !stored.takesExisting;
  const since = skipsOld ? new Date(later(stored.connectedAt, -day)) : undefined;
  const newest = isRenumbered ? ((await uidsAfter(client, 0)).at(-1) ?? 0) : 0;
  const uids = await uidsAfter(client, isRenumbered ? 0 : stored.lastUid, since);

  const advance = (lastUid: number): Promise<void> =>
    desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      if ((await readMailbox(write))?.revision !== mailbox.revision)
        throw new Error('The mailbox was changed');
      await saveSetting(write, position, { ...stored, uidValidity, lastUid });
    });
  for (let start = 0; start < uids.length; start += mailsAtOnce) {
    const batch = uids.slice(start, start + mailsAtOnce);
    const mails = await download(client, batch, stored.restoredAt ?? stored.connectedAt);
    const wanted = mails.filter(({ arrivedAt }) => !(skipsOld && cameBefore(arrivedAt, stored.connectedAt)));
    const readings = wanted.map((mail) => keepAndRead(desk, mail));
    const arrivals = await Promise.all(readings);
    requireConnected(client);
    await takeInAll(desk, workspaceId, arrivals);
    // A rescan that breaks off starts over, since only a rescan leaves the old mail out.
    if (!skipsOld) await advance(Math.max(...batch));
  }
  if (isRenumbered) await advance(Math.max(newest, uids.at(-1) ?? 0));
  await noteWorking(desk, workspaceId, 'fetching');
}

async function download(client: ImapFlow, uids: number[], newSince: string): Promise<Incoming[]> {
  const query = { size: true, internalDate: true, source: { start: 0, maxLength: pieceBytes } };
  const messages = await client.fetchAll(uids, query, { uid: true });
  // A change of flags that someone else makes meanwhile comes as a message of its own.
  const asked = messages.filter(({ uid, size }) => uids.includes(uid) && size !== undefined);
  return asked
    .sort((a, b) => a.uid - b.uid)
    .map((message) => {
      const time = new Date(message.internalDate ?? Number.NaN);
      const arrivedAt = Number.isNaN(time.getTime()) ? undefined : time.toISOString();
      const isOld = cameBefore(arrivedAt, newSince);
      return { content: piecesOf(client, message), size: message.size, arrivedAt, isOld };
    });
}

// The server's times have no fractions of a second.
function cameBefore(arrivedAt: string | undefined, instant: string): boolean {
  return arrivedAt !== undefined && later(arrivedAt, second) <= instant;
}

// Exchange only estimates a mail's size, so the end is known by a short piece.
async function* piecesOf(client: ImapFlow, { uid, source }: FetchMessageObject): AsyncIterable<Uint8Array> {
  let piece = source ?? Buffer.alloc(0);
  yield piece;
  for (let start = pieceBytes; piece.length === pieceBytes; start += pieceBytes) {
    const next = await client.fetchOne(
      String(uid),
      { source: { start, maxLength: pieceBytes } },
      { uid: true },
    );
    if (!next) throw new Error('The mail server did not send all of a mail');
    piece = next.source ?? Buffer.alloc(0);
    yield piece;
  }
}
