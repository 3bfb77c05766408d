import {
  attachmentLimits,
  megabyte,
  pictureTypes,
  usualAttachmentSettings,
  type AttachmentSettings,
} from '../model/attachment';
import { timelineLimits, type Attachment, type ItemKind } from '../model/timeline';

type Sized = Pick<Attachment, 'name' | 'size'>;

export function isPicture({ contentType }: Pick<Attachment, 'contentType'>): boolean {
  return pictureTypes.includes(contentType);
}

export function hasPreview(file: Pick<Attachment, 'contentType' | 'size'>): boolean {
  return isPicture(file) && file.size <= attachmentLimits.previewBytes;
}

/** Rounded up, so that a file just over a limit never reads as if it were on it. */
export function formatSize(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1000)} kB`;
  return `${Math.ceil(bytes / (megabyte / 10)) / 10} MB`;
}

/** What is left for files once mail's encoding has added its third and the text has its share. */
export function outgoingBytes({ largestMailMb }: AttachmentSettings): number {
  return Math.floor((attachmentLimits.outgoingBytes * largestMailMb) / usualAttachmentSettings.largestMailMb);
}

export function oversizeProblem(name: string, limit: number = attachmentLimits.fileBytes): string {
  return `${name} is larger than ${formatSize(limit)}`;
}

/** Why these files cannot go on such a message. The composer warns and the server refuses in the same words. */
export function filesProblem(files: Sized[], kind: ItemKind, settings: AttachmentSettings): string | null {
  if (files.length > timelineLimits.attachments) {
    return `A message can have at most ${timelineLimits.attachments} files`;
  }
  const total = files.reduce((sum, { size }) => sum + size, 0);
  const room = outgoingBytes(settings);
  if (kind === 'agent_reply' && total > room) {
    return `Too large to email: a reply can carry ${formatSize(room)} of files, and this one has ${formatSize(total)}`;
  }
  const oversize = files.find(({ size }) => size > attachmentLimits.fileBytes);
  return oversize ? oversizeProblem(oversize.name) : null;
}
