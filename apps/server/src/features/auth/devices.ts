import { z } from 'zod';
import { reference } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import type { Device } from '@desk/core/model/session';
import type { SignInMethod } from '@desk/core/model/workspace';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read, Write } from '../../desk/desk';
import type { Caller } from '../../http/route';
import { recordSignIn } from '../audit';
import { endSession, endSessionsOf } from './end-sessions';

// Each browser also claims to be those after it, so the first match is the true one.
const browsers = {
  Edge: /Edg/,
  Opera: /OPR\//,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrom|CriOS/,
  Safari: /Safari/,
};
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  ChromeOS: /CrOS/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

export function deviceNameFrom(userAgent: string = ''): string {
  const names = [browsers, systems].flatMap(
    (kinds) => Object.entries(kinds).find(([, mark]) => mark.test(userAgent))?.[0] ?? [],
  );
  return names.join(' on ') || 'Unknown device';
}

export async function listDevices({ db }: Read, caller: Caller, page: PageQuery): Promise<Page<Device>> {
  const [before] = readCursor(page, z.tuple([reference('Cursor')])) ?? [];
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'name', 'client', 'method', 'address', 'createdAt', 'refreshedAt as lastSeenAt'])
    .where('memberUid', '=', caller.member.uid)
    .where('endedAt', 'is', null)
    .where('method', 'is not', null)
    .$narrowType<{ method: SignInMethod }>()
    .where((eb) => eb.and(before ? [eb('id', '<', before)] : []))
    .orderBy('id', 'desc')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, {
    keyOf: ({ id }) => [id],
    present: (row) => ({ ...row, current: row.id === caller.sessionId }),
  });
}

export async function signOutDevice(write: Write, caller: Caller, id: string): Promise<void> {
  const session = found(
    await write.db
      .selectFrom('sessions')
      .select(['id', 'memberUid', 'name'])
      .where('id', '=', id)
      .where('memberUid', '=', caller.member.uid)
      .where('method', 'is not', null)
      .executeTakeFirst(),
  );
  await endSession(write, session);
  await recordSignIn(write, 'Signed a device out', session.name);
}

export async function signOutOtherDevices(write: Write, caller: Caller): Promise<void> {
  await endSessionsOf(write, caller.member.uid, caller.sessionId);
  await recordSignIn(write, 'Signed all other devices out');
}
