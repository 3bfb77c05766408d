import { z } from 'zod';
import { storable, wholeNumber } from './fields';
import type { Reason } from './refusal';
import { day } from './time';

export const megabyte = 1_000_000;

export const attachmentLimits = {
  name: 150,
  /** One file on a note or a new ticket. */
  fileBytes: 50 * megabyte,
  /** All the files of one reply. Encoded for mail, they stay under the 25 MB that most providers take. */
  outgoingBytes: 18 * megabyte,
  /** A larger picture is shown when it is opened, not in the timeline. */
  previewBytes: 10 * megabyte,
  remoteImageBytes: 10 * megabyte,
  /** How long an upload waits for its message. */
  unclaimedMs: 7 * day,
};

/** The pictures that every browser and phone can draw and that cannot hold a script. */
export const pictureTypes = ['image/png', 'image/jpeg', 'image/gif', 'image/webp', 'image/bmp'];

export const unknownType = 'application/octet-stream';

/** A name that is safe to save under on any system, and that cannot disguise its ending. */
export function safeFileName(given: string): string {
  const name = storable(given)
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .replace(/[\\/]/g, '_')
    .trim();
  if (/^\.*$/.test(name)) return 'attachment';
  if (name.length <= attachmentLimits.name) return name;
  const ending = /\.\w{1,10}$/.exec(name.slice(-11))?.[0] ?? '';
  return storable(name.slice(0, attachmentLimits.name - ending.length)) + ending;
}

export const uploadSchema = z.object({
  name: z.string('Name is required').overwrite(safeFileName),
  contentType: z.string().optional().describe('Used only where the bytes do not tell'),
});
export type Upload = z.infer<typeof uploadSchema>;

export const attachmentSettingsSchema = z.object({
  largestMailMb: wholeNumber('Largest email', 1, 25).describe(
    'The largest email that the outgoing mail server takes',
  ),
});
export type AttachmentSettings = z.infer<typeof attachmentSettingsSchema>;

export const usualAttachmentSettings: AttachmentSettings = { largestMailMb: 25 };

export const attachmentRefusals = {
  tooLarge: { status: 413, code: 'files_too_large', message: 'Those files are too large' },
  notUploaded: {
    status: 400,
    code: 'attachment_missing',
    message: 'A file has not reached the server, so attach it again',
  },
  taken: { status: 409, code: 'attachment_taken', message: 'That file belongs to another message' },
  lost: { status: 404, code: 'file_lost', message: "That file is missing from the server's data folder" },
  noImage: { status: 404, code: 'image_unavailable', message: 'That image could not be loaded' },
} satisfies Record<string, Reason>;

/** A file that an agent has picked. The device keeps it, under `reference`, until its message has left. */
export const localFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.int(),
  contentType: z.string(),
  reference: z.string(),
});
export type LocalFile = z.infer<typeof localFileSchema>;
