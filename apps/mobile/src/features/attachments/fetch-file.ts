import { filePaths } from '@desk/core/api/attachments';
import { pathOf } from '@desk/core/api/client';
import type { LocalFile } from '@desk/core/model/attachment';
import type { Attachment, TimelineItem } from '@desk/core/model/timeline';
import { download } from '../../data/downloads';
import { onSessionEnd } from '../../data/session/tokens';
import { keptFiles } from '../../platform/files/kept-files';
import { newId } from '../../platform/ids';

/** A file of a stored message, or one that still waits on the device. */
export type ShownFile = Attachment | LocalFile;

const remoteKeys = new Map<string, string>();

/** A URI on this device. A signature's logo is fetched once, however often a mail repeats it. */
export async function uriOfFile(file: ShownFile): Promise<string> {
  const kept = 'reference' in file ? await keptFiles.uriOf(file.reference) : undefined;
  return kept ?? download(file.id, file.name, pathOf(filePaths.attachment, { params: { id: file.id } }));
}

export function uriOfRemoteImage(
  { ticketId, id }: Pick<TimelineItem, 'id' | 'ticketId'>,
  url: string,
): Promise<string> {
  const key = remoteKeys.get(url) ?? newId();
  remoteKeys.set(url, key);
  return download(
    key,
    'image',
    pathOf(filePaths.remoteImage, { params: { id: ticketId, itemId: id }, query: { url } }),
  );
}

onSessionEnd(() => remoteKeys.clear());
