import { pictureTypes, safeFileName, unknownType } from '@desk/core/model/attachment';
import { markLoose } from './loose-files';
import { pathOfFile, shelfOf, storeFile, type Content, type StoredFile } from './store';

export interface AttachmentFile extends StoredFile {
  name: string;
  contentType: string;
}

// The app shows these by itself, so only the bytes can vouch for them.
const shownTypes = [...pictureTypes, 'application/pdf'];

/** Needs no database, so it runs before the write and in worker threads. A file that gets no row is cleared away. */
export async function storeAttachment(
  config: { dataFolder: string },
  content: Content,
  declared: { name: string; contentType?: string },
): Promise<AttachmentFile> {
  const shelf = shelfOf(config, 'attachments');
  const stored = await storeFile(shelf, content);
  await markLoose(shelf, stored.hash);
  const { fileTypeFromFile } = await import('file-type');
  // A damaged archive makes the reader throw, and is a file all the same.
  const sniffed = await fileTypeFromFile(pathOfFile(shelf, stored.hash)).catch(() => undefined);
  return {
    ...stored,
    name: safeFileName(declared.name),
    contentType: typeOf(sniffed?.mime, declared.contentType),
  };
}

function typeOf(sniffed: string = unknownType, declared: string = ''): string {
  if (sniffed === 'image/apng') return 'image/png';
  const claim = /^[\w.+-]{1,100}\/[\w.+-]{1,100}(?=\s*;|$)/.exec(declared.trim().toLowerCase())?.[0];
  const bytesDecide =
    !claim || claim === unknownType || [sniffed, claim].some((it) => shownTypes.includes(it));
  return bytesDecide ? sniffed : claim;
}
