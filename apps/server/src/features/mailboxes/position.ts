import { z } from 'zod';
import { emailKey } from '@desk/core/model/fields';
import type { Mailbox } from '@desk/core/model/mailbox';
import type { Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';

const positionSchema = z.object({
  folderKey: z.string(),
  /** UIDs mean something only while the folder keeps this value. */
  uidValidity: z.string(),
  lastUid: z.int(),
  connectedAt: z.string(),
  takesExisting: z.boolean(),
  restoredAt: z.string().optional(),
});

/** How far the folder has been read. It outlasts a change of password, so that a repair misses nothing. */
export type Position = z.infer<typeof positionSchema>;

export const position: Setting<Position | null> = {
  name: 'mailbox position',
  schema: positionSchema.nullable(),
  initial: null,
};

export function folderKeyOf({ imap, folder }: Mailbox): string {
  return JSON.stringify([imap?.host.toLowerCase(), emailKey(imap?.username ?? ''), folder]);
}

/** Mail that came since the backup is read again, and must not be acknowledged again. */
export async function noteRestore(write: Write): Promise<void> {
  const stored = await readSetting(write, position);
  if (stored) await saveSetting(write, position, { ...stored, restoredAt: write.now });
}
