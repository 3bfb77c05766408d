import { z } from 'zod';
import { mailboxSchema } from '@desk/core/model/mailbox';
import type { Keys } from '../../config/keys';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';

const storedSchema = mailboxSchema.extend({
  /** New with each save by an administrator, so that open connections know to start again. */
  revision: z.string(),
  sealedSecrets: z.string(),
});
export type StoredMailbox = z.infer<typeof storedSchema>;

export interface MailboxSecrets {
  imap?: string;
  smtp?: string;
  clientSecret?: string;
  refreshToken?: string;
}

const setting: Setting<StoredMailbox | null> = {
  name: 'mailbox',
  schema: storedSchema.nullable(),
  initial: null,
};

export function readMailbox(read: Read): Promise<StoredMailbox | null> {
  return readSetting(read, setting);
}

export function saveMailbox(write: Write, mailbox: StoredMailbox | null): Promise<void> {
  return saveSetting(write, setting, mailbox);
}

export function sealSecrets(keys: Keys, secrets: MailboxSecrets): string {
  return keys.seal('mailbox', JSON.stringify(secrets));
}

export function secretsOf(keys: Keys, { sealedSecrets }: StoredMailbox): MailboxSecrets {
  return JSON.parse(keys.unseal('mailbox', sealedSecrets)) as MailboxSecrets;
}
