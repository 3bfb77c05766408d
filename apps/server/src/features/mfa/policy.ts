import { z } from 'zod';
import type { MfaPolicy } from '@desk/core/model/mfa';
import { Refusal, refusals } from '@desk/core/model/refusal';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { recordAudit } from '../audit';
import { endSessionsOf } from '../auth';
import { loadMember, loadWorkspace, saveWorkspace } from '../members';
import { resetSecondFactor } from './authenticators';

export const mailedCodesSetting: Setting<boolean> = {
  name: 'mailed codes',
  schema: z.boolean(),
  initial: true,
};

export async function loadPolicy(read: Read): Promise<MfaPolicy> {
  const { mfaRequired } = await loadWorkspace(read);
  return { mfaRequired, mailedCodes: await readSetting(read, mailedCodesSetting) };
}

export async function savePolicy(write: Write, changes: Partial<MfaPolicy>): Promise<MfaPolicy> {
  const before = await loadPolicy(write);
  const { mfaRequired = before.mfaRequired, mailedCodes = before.mailedCodes } = changes;
  if (mfaRequired !== before.mfaRequired) await saveWorkspace(write, { mfaRequired });
  if (mailedCodes !== before.mailedCodes) {
    await saveSetting(write, mailedCodesSetting, mailedCodes);
    await recordAudit(write, `Turned sign-in codes by mail ${mailedCodes ? 'on' : 'off'}`);
  }
  write.announce({ topic: 'mfa' });
  return { mfaRequired, mailedCodes };
}

/** For a lost phone, which is why it also signs the member out. */
export async function resetMembersFactor(write: Write, uid: string): Promise<void> {
  const { email } = await loadMember(write, uid);
  if (uid === write.actor.id) {
    const message = 'Change your own second step under Settings, where it takes a code';
    throw new Refusal(refusals.invalid, { message });
  }
  await resetSecondFactor(write, uid);
  await endSessionsOf(write, uid);
  await recordAudit(write, "Reset a member's second step", email);
}
