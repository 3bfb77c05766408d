import { createHash } from 'node:crypto';
import { systemActor } from '@desk/core/model/actor';
import { mailLimits, mailRefusals, type Receipt } from '@desk/core/model/mail';
import { isRefusal, Refusal } from '@desk/core/model/refusal';
import { reasonOf } from '../../config/operator-error';
import { outageOf } from '../../db/outage';
import type { Desk } from '../../desk/desk';
import { shelfOf, storeFile, type Content } from '../../files/store';
import { readKept } from './reading/reader';
import { takeIn, type Arrival } from './take-in';

export interface Incoming extends Pick<Arrival, 'arrivedAt' | 'isOld'> {
  /** For a mail known to be too large, its headers are enough. */
  content: Content;
  size?: number;
}

/** As many as one write takes in without holding up other requests. */
export const mailsAtOnce = 20;
const headBytes = 32 * 1024;

export async function receiveMail(desk: Desk, workspaceId: string, incoming: Incoming): Promise<Receipt> {
  return takeInAlone(desk, workspaceId, await keepAndRead(desk, incoming));
}

/** Keeps their order, and shares one sync to disk among them. */
export async function takeInAll(desk: Desk, workspaceId: string, arrivals: Arrival[]): Promise<Receipt[]> {
  const inTurn = async (take: (arrival: Arrival) => Promise<Receipt>): Promise<Receipt[]> => {
    const receipts = [];
    for (const arrival of arrivals) receipts.push(await take(arrival));
    return receipts;
  };
  return desk
    .write({ workspaceId, actor: systemActor() }, (write) => inTurn((arrival) => takeIn(write, arrival)))
    .catch(() => inTurn((arrival) => takeInAlone(desk, workspaceId, arrival)));
}

/** The raw mail is on disk before anything tries to understand it. Throws only when the source or the disk fails. */
export async function keepAndRead(
  { config }: Desk,
  { content, size = 0, ...when }: Incoming,
): Promise<Arrival> {
  const head: Uint8Array[] = [];
  let seen = 0;
  async function* watched(): AsyncIterable<Uint8Array> {
    for await (const chunk of content instanceof Uint8Array ? [content] : content) {
      if (seen < headBytes) head.push(chunk.subarray(0, headBytes - seen));
      seen += chunk.length;
      if (Math.max(seen, size) > mailLimits.bytes) throw new Refusal(mailRefusals.tooLarge);
      yield chunk;
    }
  }
  try {
    const raw = await storeFile(shelfOf(config, 'originals'), watched());
    const bytes = seen <= headBytes ? Buffer.concat(head) : undefined;
    const mail = await readKept(config, 'prepare', { ...raw, bytes });
    return { ...when, raw, mail: 'problem' in mail ? await byHeaders(head, mail.problem, raw.hash) : mail };
  } catch (error) {
    if (!isRefusal(error, mailRefusals.tooLarge)) throw error;
    const fingerprint = createHash('sha256').update(Buffer.concat(head)).digest('hex');
    return {
      ...when,
      raw: { hash: null, size: Math.max(seen, size) },
      mail: await byHeaders(head, error.message, fingerprint),
    };
  }
}

// One mail that cannot be stored must not dam all that follow it. An outage is not the mail's fault, and it comes again.
async function takeInAlone(desk: Desk, workspaceId: string, arrival: Arrival): Promise<Receipt> {
  const take = (it: Arrival): Promise<Receipt> =>
    desk.write({ workspaceId, actor: systemActor() }, (write) => takeIn(write, it));
  return take(arrival).catch((err: unknown) => {
    if (outageOf(err)) throw err;
    desk.log.error({ err }, 'a mail could not be stored');
    const facts = { ...arrival.mail.facts, fingerprint: `unstored ${arrival.mail.facts.fingerprint}` };
    return take({ ...arrival, mail: { facts, problem: `The mail could not be stored: ${reasonOf(err)}` } });
  });
}

// The ledger still says whose mail it was.
async function byHeaders(head: Uint8Array[], problem: string, fingerprint: string): Promise<Arrival['mail']> {
  const { parseHeaders } = await import('./reading/parse-mail');
  return { problem, facts: { ...(await parseHeaders(Buffer.concat(head))), fingerprint } };
}
