import type { Selectable } from 'kysely';
import { z } from 'zod';
import {
  linkLimits,
  linkPaths,
  type Invitation,
  type IssuedLink,
  type NewInvitation,
} from '@desk/core/model/account';
import { emailKey, reference } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { recordAudit } from '../audit';
import { requireNotMember } from '../members';
import { newLink } from './links';
import { mailInvitation } from './notices';

export type InvitationRow = Selectable<Schema['invitations']>;

export async function invite(write: Write, { email, role }: NewInvitation): Promise<Invitation & IssuedLink> {
  await requireNotMember(write, email);
  await forgetInvitationTo(write, email);
  const { link, ...stored } = newLink(write, linkPaths.invitation, linkLimits.invitationMs);
  const row = {
    ...stored,
    id: newId(),
    workspaceId: write.workspaceId,
    email,
    emailKey: emailKey(email),
    role,
    invitedByUid: write.actor.id,
  };
  await write.db.insertInto('invitations').values(row).execute();
  await recordAudit(write, 'Invited someone', `${email} as ${role}`);
  write.announce({ topic: 'members' });
  return { ...present(write, row), link, mailed: await mailInvitation(write, email, link) };
}

export async function revokeInvitation(write: Write, id: string): Promise<void> {
  found((await revoke(write, 'id', id))[0]);
}

export async function revokeInvitationsBy(write: Write, uid: string): Promise<void> {
  await revoke(write, 'invitedByUid', uid);
}

export async function forgetInvitationTo({ db, workspaceId }: Write, email: string): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('workspaceId', '=', workspaceId)
    .where('emailKey', '=', emailKey(email))
    .execute();
}

export async function listInvitations(read: Read, page: PageQuery): Promise<Page<Invitation>> {
  const [after] = readCursor(page, z.tuple([reference('Cursor')])) ?? [''];
  const rows = await read.db
    .selectFrom('invitations')
    .selectAll()
    .where('workspaceId', '=', read.workspaceId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: ({ id }) => [id], present: (row) => present(read, row) });
}

async function revoke(
  write: Write,
  column: 'id' | 'invitedByUid',
  value: string,
): Promise<{ email: string }[]> {
  const revoked = await write.db
    .deleteFrom('invitations')
    .where('workspaceId', '=', write.workspaceId)
    .where(column, '=', value)
    .returning('email')
    .execute();
  for (const { email } of revoked) await recordAudit(write, 'Withdrew an invitation', email);
  write.announce({ topic: 'members' });
  return revoked;
}

function present({ now }: Read, { id, email, role, expiresAt }: InvitationRow): Invitation {
  return { id, email, role, expiresAt, expired: expiresAt <= now };
}
