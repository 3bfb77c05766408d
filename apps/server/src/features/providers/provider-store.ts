import { z } from 'zod';
import { providerSchema, type Provider, type ProviderMethod } from '@desk/core/model/provider';
import { digestOf } from '../../config/secrets';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';

/** A provider's settings as they were saved once. */
export interface Saved {
  provider: Provider;
  sealed: string;
  revision: string;
}

/** Members use `live`. A change waits as `draft` until a test has passed, so a slip locks nobody out. */
export interface Versions {
  live?: Saved;
  draft?: Saved;
}

const purpose = 'sign-in provider';
const storedSchema = z.object({ live: z.string().optional(), draft: z.string().optional() });

export async function loadVersions(read: Read, method: ProviderMethod): Promise<Versions> {
  const { live, draft } = await readSetting(read, settingOf(method));
  return { live: live ? opened(read, live) : undefined, draft: draft ? opened(read, draft) : undefined };
}

export async function saveVersions(
  write: Write,
  method: ProviderMethod,
  { live, draft }: Versions,
): Promise<void> {
  await saveSetting(write, settingOf(method), { live: live?.sealed, draft: draft?.sealed });
  write.announce({ topic: 'sign-in' });
}

export function sealProvider(read: Read, provider: Provider): Saved {
  return opened(read, read.keys.seal(purpose, JSON.stringify(provider)));
}

function opened({ keys }: Read, sealed: string): Saved {
  return {
    provider: providerSchema.parse(JSON.parse(keys.unseal(purpose, sealed))),
    sealed,
    revision: digestOf(sealed),
  };
}

function settingOf(method: ProviderMethod): Setting<z.infer<typeof storedSchema>> {
  return { name: `${method} sign-in`, schema: storedSchema, initial: {} };
}
