import type { Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { emailKey, reference } from '@desk/core/model/fields';
import type { Member, Permission } from '@desk/core/model/member';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

type MemberRow = Selectable<Schema['members']>;

/** Finds removed members too. */
export async function loadMember(read: Read, uid: string): Promise<Member> {
  return presentMember(found(await membersOf(read).where('uid', '=', uid).executeTakeFirst()));
}

export async function loadActiveMember(read: Read, uid: string): Promise<Member> {
  const member = await loadMember(read, uid);
  return found(member.removed ? null : member);
}

export async function findMemberByEmail(read: Read, email: string): Promise<Member | undefined> {
  const row = await membersOf(read).where('emailKey', '=', emailKey(email)).executeTakeFirst();
  return row && presentMember(row);
}

export async function activeMembers(read: Read): Promise<Member[]> {
  return (await membersOf(read).where('removedAt', 'is', null).orderBy('uid').execute()).map(presentMember);
}

export async function isActiveMember(read: Read, uid: string): Promise<boolean> {
  const row = await findRow(read, 'members', { workspaceId: read.workspaceId, uid });
  return row?.removedAt === null;
}

/** With those who were removed. */
export async function everyMember(read: Read): Promise<Member[]> {
  return (await membersOf(read).execute()).map(presentMember);
}

export async function listMembers(read: Read, page: PageQuery): Promise<Page<Member>> {
  const [after] = readCursor(page, z.tuple([reference('Cursor')])) ?? [''];
  const rows = await membersOf(read).where('uid', '>', after).orderBy('uid').limit(rowsFor(page)).execute();
  return pageFrom(rows, page, { keyOf: ({ uid }) => [uid], present: presentMember });
}

export function presentMember(row: MemberRow): Member {
  return {
    uid: row.uid,
    workspaceId: row.workspaceId,
    displayName: row.displayName,
    email: row.email,
    role: row.role,
    permissions: row.permissions.split(',').filter(Boolean) as Permission[],
    removed: row.removedAt !== null,
    sample: row.sample === 1,
  };
}

function membersOf({ db, workspaceId }: Read): SelectQueryBuilder<Schema, 'members', MemberRow> {
  return db.selectFrom('members').selectAll().where('workspaceId', '=', workspaceId);
}
