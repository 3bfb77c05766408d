import type { z } from 'zod';
import { savedModelSchema, type AiSettings, type Model, type ModelInput } from '@desk/core/model/assistant';
import { invalidField } from '@desk/core/model/refusal';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { checkUrl } from '../../net';
import { recordAudit } from '../audit';

export type KeyedModel = Model & { apiKey: string };

const keyPurpose = 'ai model key';
const setting: Setting<z.infer<typeof savedModelSchema> | null> = {
  name: 'aiModel',
  schema: savedModelSchema.nullable(),
  initial: null,
};

export async function aiSettings(read: Read): Promise<AiSettings> {
  const saved = await readSetting(read, setting);
  if (!saved) return { model: null };
  const { sealedKey, ...model } = saved;
  return { model: { ...model, hasKey: sealedKey !== null } };
}

export async function connectedModel(read: Read): Promise<KeyedModel | undefined> {
  const saved = await readSetting(read, setting);
  return saved ? { ...saved, apiKey: unsealed(read, saved.sealedKey) } : undefined;
}

/** What an administrator typed, checked and with its key. It looks the host up, so it runs outside a write. */
export async function checkedModel(read: Read, input: ModelInput): Promise<KeyedModel> {
  const url = await checkUrl(read.config, 'baseUrl', input.baseUrl);
  // A saved key goes only where it was meant for, or changing the address would be a way to read it.
  const saved = await readSetting(read, setting);
  const sameHost = saved && new URL(saved.baseUrl).origin === url.origin;
  const apiKey = input.apiKey ?? unsealed(read, sameHost ? saved.sealedKey : null);
  if (input.kind === 'anthropic' && !apiKey) throw invalidField('apiKey', 'API key is required');
  return { ...input, apiKey };
}

export async function connectModel(write: Write, { apiKey, ...model }: KeyedModel): Promise<AiSettings> {
  await saveSetting(write, setting, {
    ...model,
    sealedKey: apiKey ? write.keys.seal(keyPurpose, apiKey) : null,
  });
  await recordAudit(write, 'Connected an AI model', `${model.model} at ${model.baseUrl}`);
  return aiSettings(write);
}

export async function disconnectModel(write: Write): Promise<AiSettings> {
  await saveSetting(write, setting, null);
  await recordAudit(write, 'Went back to the local AI provider');
  return aiSettings(write);
}

function unsealed({ keys }: Read, sealedKey: string | null): string {
  return sealedKey ? keys.unseal(keyPurpose, sealedKey) : '';
}
