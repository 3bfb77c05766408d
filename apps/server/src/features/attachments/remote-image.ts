import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { attachmentLimits, attachmentRefusals, pictureTypes } from '@desk/core/model/attachment';
import { found, isRefusal, Refusal, refusals } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import { oversizeProblem } from '@desk/core/rules/attachments';
import { namesRemoteImage } from '@desk/core/rules/mail-markup';
import type { Read } from '../../desk/desk';
import { atMost } from '../../files/at-most';
import { guardedFetch } from '../../net';
import { findItem, loadTicket } from '../tickets';

const patienceMs = 10 * second;
// Each image is held in memory, and a newsletter names dozens.
const inTurn = pLimit(6);

/**
 * The server fetches it, so the sender learns nothing of the agent's device or network, and the web app
 * can forbid every image from elsewhere.
 */
export async function fetchRemoteImage(
  read: Read,
  ticketId: string,
  itemId: string,
  url: string,
): Promise<{ bytes: Uint8Array; contentType: string }> {
  const item = found(await findItem(read, await loadTicket(read, ticketId), itemId));
  if (!namesRemoteImage(item.bodyHtml + (item.quotedHtml ?? ''), url)) throw new Refusal(refusals.notFound);
  const bytes = await inTurn(() => download(read, url)).catch((error: unknown) => {
    throw isRefusal(error) ? error : new Refusal(attachmentRefusals.noImage);
  });
  const { fileTypeFromBuffer } = await import('file-type');
  const sniffed = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!sniffed || !pictureTypes.includes(sniffed.mime)) throw new Refusal(attachmentRefusals.noImage);
  return { bytes, contentType: sniffed.mime };
}

async function download({ config }: Read, url: string): Promise<Uint8Array> {
  const { ok, body } = await guardedFetch(config)(url, {
    headers: { accept: pictureTypes.join() },
    signal: AbortSignal.timeout(patienceMs),
  });
  if (!ok || !body) {
    await body?.cancel();
    throw new Refusal(attachmentRefusals.noImage);
  }
  const limit = attachmentLimits.remoteImageBytes;
  const message = oversizeProblem('That image', limit);
  return buffer(atMost(limit, body, () => new Refusal(attachmentRefusals.tooLarge, { message })));
}
