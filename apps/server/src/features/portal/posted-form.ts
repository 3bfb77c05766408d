import { v5 } from 'uuid';
import { portalLimits } from '@desk/core/model/portal';
import { hour, later } from '@desk/core/model/time';
import { timelineLimits } from '@desk/core/model/timeline';
import { formatSize } from '@desk/core/rules/attachments';
import type { Read } from '../../desk/desk';
import { storeAttachment, type AttachmentFile } from '../../files/store-attachment';

/** A form as it was sent, and as it is shown again when something is wrong with it. */
export interface PostedForm {
  values: Record<string, string | undefined>;
  files: AttachmentFile[];
  /** By field name; `form` is about the whole. */
  problems: Record<string, string | undefined>;
}

export type FormPart =
  | { name: string; value: string }
  | { fileName: string; contentType: string; content: AsyncIterable<Uint8Array> };

export const keptFileField = 'kept';

const keptFilePurpose = 'file kept on a form';
// Well within the day for which a file without a message stays on disk.
const keptForMs = 12 * hour;
const tooMuch = `you can attach ${timelineLimits.attachments} files, ${formatSize(portalLimits.filesBytes)} together`;

class NoRoom extends Error {}

export function emptyForm(): PostedForm {
  return { values: {}, files: [], problems: {} };
}

/** Reads to the end whatever is wrong, so that nothing typed is lost. Files past the limits never reach the disk. */
export async function readForm(
  read: Read,
  parts: AsyncIterable<FormPart>,
  { takesFiles }: { takesFiles: boolean },
): Promise<PostedForm> {
  const form = emptyForm();
  for await (const part of parts) {
    if ('content' in part)
      await (takesFiles && part.fileName ? takeFile(read, form, part) : drain(part.content));
    else if (part.name === keptFileField) takeKeptFile(read, form, part.value);
    else form.values[part.name] = part.value.replaceAll('\r\n', '\n');
  }
  return form;
}

/** A browser cannot fill a file field again, so a form that comes back names its files with these. */
export function keptFileToken({ keys, now, workspaceId }: Read, file: AttachmentFile): string {
  const text = Buffer.from(JSON.stringify([later(now, keptForMs), file])).toString('base64url');
  return `${text}.${keys.sign(keptFilePurpose, workspaceId + text)}`;
}

/** The same for a form that is sent twice, and another once anything in it has been changed. */
export function messageIdOf({ values, files }: PostedForm, place: string): string {
  const content = JSON.stringify([place, values, files.map(({ hash, name }) => [hash, name])]);
  return v5(content, v5.URL);
}

async function takeFile(
  { config }: Read,
  form: PostedForm,
  { fileName: name, contentType, content }: Extract<FormPart, { fileName: string }>,
): Promise<void> {
  try {
    form.files.push(await storeAttachment(config, within(roomIn(form), content), { name, contentType }));
  } catch (error) {
    if (!(error instanceof NoRoom)) throw error;
    form.problems.files ??= `${name} was left out: ${tooMuch}`;
  }
}

function takeKeptFile({ keys, now, workspaceId }: Read, form: PostedForm, token: string): void {
  const [text = '', signature = ''] = token.split('.');
  const [until, file] = keys.verifies(keptFilePurpose, workspaceId + text, signature)
    ? (JSON.parse(Buffer.from(text, 'base64url').toString()) as [string, AttachmentFile])
    : [''];
  if (!file || until < now) form.problems.files = 'Your files waited too long, so please attach them again';
  else if (file.size > roomIn(form)) form.problems.files ??= `${file.name} was left out: ${tooMuch}`;
  else form.files.push(file);
}

function roomIn({ files }: PostedForm): number {
  if (files.length >= timelineLimits.attachments) return -1;
  return files.reduce((room, { size }) => room - size, portalLimits.filesBytes);
}

// The next part can be read only after this one, so it is read to its end even when it does not fit.
async function* within(room: number, content: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let size = 0;
  for await (const chunk of content) {
    size += chunk.length;
    if (size <= room) yield chunk;
  }
  if (size > room) throw new NoRoom();
}

async function drain(content: AsyncIterable<Uint8Array>): Promise<void> {
  for await (const chunk of content) void chunk;
}
