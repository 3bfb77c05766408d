import type { Selectable, SelectQueryBuilder } from 'kysely';
import { browserKeysSchema, pushRefusals, type BrowserKeys, type PushDevice } from '@desk/core/model/push';
import { Refusal } from '@desk/core/model/refusal';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { readSetting } from '../../desk/settings';
import type { Caller } from '../../http/route';
import { requirePerson } from '../auth';
import { pushSetting } from './settings';

export type Device = Selectable<Schema['push_devices']> & { name: string };

const keysPurpose = 'web push subscription';

/** Whoever had the address before loses it: they signed out on that device, perhaps while it was offline. */
export async function registerDevice(write: Write, caller: Caller, device: PushDevice): Promise<void> {
  const { sessionId, member } = caller;
  requirePerson(caller);
  if (!(await readSetting(write, pushSetting))[device.channel]) throw new Refusal(pushRefusals.channelOff);
  const address = device.channel === 'expo' ? device.token : device.endpoint;
  const row = {
    workspaceId: write.workspaceId,
    memberUid: member.uid,
    sessionId,
    channel: device.channel,
    sealedKeys: device.channel === 'web' ? write.keys.seal(keysPurpose, JSON.stringify(device.keys)) : null,
  };
  await write.db
    .deleteFrom('push_devices')
    .where('sessionId', '=', sessionId)
    .where('address', '!=', address)
    .execute();
  await write.db
    .insertInto('push_devices')
    .values({ id: newId(), address, ...row })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
    .execute();
}

export async function forgetDevice({ db }: Write, sessionId: string): Promise<void> {
  await db.deleteFrom('push_devices').where('sessionId', '=', sessionId).execute();
}

/** The workspace's devices that are still signed in. */
export function liveDevices({
  db,
  workspaceId,
}: Read): SelectQueryBuilder<Schema, 'push_devices' | 'sessions', Device> {
  return db
    .selectFrom('push_devices')
    .innerJoin('sessions', 'sessions.id', 'push_devices.sessionId')
    .selectAll('push_devices')
    .select('sessions.name')
    .where('push_devices.workspaceId', '=', workspaceId)
    .where('sessions.endedAt', 'is', null);
}

export async function forgetSignedOutDevices(write: Write): Promise<void> {
  await write.db
    .deleteFrom('push_devices')
    .where('workspaceId', '=', write.workspaceId)
    .where('id', 'not in', liveDevices(write).clearSelect().select('push_devices.id'))
    .execute();
}

export function browserKeysOf({ keys }: Read, { sealedKeys }: Device): BrowserKeys | undefined {
  return sealedKeys ? browserKeysSchema.parse(JSON.parse(keys.unseal(keysPurpose, sealedKeys))) : undefined;
}
