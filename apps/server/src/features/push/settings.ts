import { z } from 'zod';
import {
  remoteChannels,
  type PushOffer,
  type PushSettings,
  type PushSettingsChanges,
} from '@desk/core/model/push';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { recordAudit } from '../audit';
import { vapidKeys } from './vapid-keys';

const storedSchema = z.object({
  previews: z.boolean(),
  expo: z.object({ url: z.string(), sealedToken: z.string().nullable() }).nullable(),
  web: z.object({ contactEmail: z.string() }).nullable(),
});
type Stored = z.infer<typeof storedSchema>;

/** Nothing goes to a push service until an administrator says so. */
export const pushSetting: Setting<Stored> = {
  name: 'push',
  schema: storedSchema,
  initial: { previews: false, expo: null, web: null },
};

export interface ExpoService {
  url: string;
  accessToken?: string;
}

const tokenPurpose = 'expo access token';

export function expoService({ keys }: Read, { url, sealedToken }: NonNullable<Stored['expo']>): ExpoService {
  return { url, accessToken: sealedToken ? keys.unseal(tokenPurpose, sealedToken) : undefined };
}

export async function pushOffer(read: Read): Promise<PushOffer> {
  const { expo, web } = await readSetting(read, pushSetting);
  return { expo: expo !== null, webPushKey: web && vapidKeys(read.keys).publicKey };
}

export async function loadPushSettings(read: Read): Promise<PushSettings> {
  const { expo, ...rest } = await readSetting(read, pushSetting);
  return { ...rest, expo: expo && { url: expo.url, hasAccessToken: expo.sealedToken !== null } };
}

export async function changePushSettings(
  write: Write,
  { expo, ...changes }: PushSettingsChanges,
): Promise<PushSettings> {
  const before = await readSetting(write, pushSetting);
  const stored = {
    ...before,
    ...changes,
    expo: expo === undefined ? before.expo : sealed(write, expo, before),
  };
  await saveSetting(write, pushSetting, stored);
  // With its devices gone, a channel that is off needs no check when an alert is raised.
  for (const channel of remoteChannels.filter((name) => stored[name] === null)) {
    await write.db
      .deleteFrom('push_devices')
      .where('workspaceId', '=', write.workspaceId)
      .where('channel', '=', channel)
      .execute();
  }
  const [web, previews] = [stored.web, stored.previews].map((value) => (value ? 'on' : 'off'));
  const detail = `Expo push: ${stored.expo?.url ?? 'off'}; Web Push: ${web}; Previews: ${previews}`;
  await recordAudit(write, 'Changed the push settings', detail);
  write.announce({ topic: 'push' });
  return loadPushSettings(write);
}

// A stored token is never sent to another address than the one that it was given for.
function sealed({ keys }: Write, given: PushSettingsChanges['expo'], { expo }: Stored): Stored['expo'] {
  if (!given) return null;
  const url = new URL(given.url).origin;
  if (given.accessToken === undefined)
    return { url, sealedToken: expo?.url === url ? expo.sealedToken : null };
  return { url, sealedToken: given.accessToken && keys.seal(tokenPurpose, given.accessToken) };
}
