import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { emailKey, optionalText } from '@desk/core/model/fields';
import { mailLimits, type BlockedSender } from '@desk/core/model/mail';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { recordAudit } from '../audit';
import { domainOf } from '../outgoing-mail';

export async function isBlocked(read: Read, address: string): Promise<boolean> {
  const domains = domainOf(address)
    .split('.')
    .map((_label, at, labels) => labels.slice(at).join('.'));
  for (const sender of [emailKey(address), ...domains])
    if (await findRow(read, 'blocked_senders', { workspaceId: read.workspaceId, sender })) return true;
  return false;
}

export async function listBlocked(read: Read, page: PageQuery): Promise<Page<BlockedSender>> {
  const [after] = readCursor(page, z.tuple([optionalText('Cursor', mailLimits.blockedSender)])) ?? [''];
  const rows = await blockedOf(read)
    .where('sender', '>', after)
    .orderBy('sender')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: ({ sender }) => [sender], present: (row) => row });
}

export async function blockSender(write: Write, typed: string): Promise<BlockedSender> {
  const sender = emailKey(typed);
  const known = await blockedOf(write).where('sender', '=', sender).executeTakeFirst();
  if (known) return known;
  const blocked = { id: newId(), sender, blockedAt: write.now };
  await write.db
    .insertInto('blocked_senders')
    .values({ ...blocked, workspaceId: write.workspaceId })
    .execute();
  await noteChange(write, 'Blocked a sender', sender);
  return blocked;
}

export async function unblockSender(write: Write, id: string): Promise<void> {
  const { sender } = found(await blockedOf(write).where('id', '=', id).executeTakeFirst());
  await write.db.deleteFrom('blocked_senders').where('id', '=', id).execute();
  await noteChange(write, 'Unblocked a sender', sender);
}

/** Lifts the block on this very address, if it dates from then. */
export async function unblockIfSince(write: Write, address: string, blockedAt: string): Promise<boolean> {
  const blocked = await blockedOf(write).where('sender', '=', emailKey(address)).executeTakeFirst();
  if (blocked?.blockedAt !== blockedAt) return false;
  await unblockSender(write, blocked.id);
  return true;
}

async function noteChange(write: Write, action: string, sender: string): Promise<void> {
  await recordAudit(write, action, sender);
  write.announce({ topic: 'blocked-senders' });
}

function blockedOf({ db, workspaceId }: Read): SelectQueryBuilder<Schema, 'blocked_senders', BlockedSender> {
  return db
    .selectFrom('blocked_senders')
    .select(['id', 'sender', 'blockedAt'])
    .where('workspaceId', '=', workspaceId);
}
