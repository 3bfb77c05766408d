import type { BrowserKeys, PushChannel, PushMessage, SendResult } from '@desk/core/model/push';
import { isRefusal } from '@desk/core/model/refusal';
import { reasonOf } from '../../config/operator-error';
import { networkRefusals } from '../../net';

export type Outgoing = PushMessage & { keys?: BrowserKeys };

/** The server's end of a channel. */
export type Sender = Pick<PushChannel<Outgoing>, 'send'>;

export function resultOfStatus(status: number, reason: string): SendResult {
  return { state: status === 408 || status === 429 || status >= 500 ? 'retrying' : 'refused', reason };
}

/** No answer came. Only a host that this desk may not call is not worth another try. */
export function resultOfSilence(error: unknown): SendResult {
  if (isRefusal(error, networkRefusals.privateHost)) return { state: 'refused', reason: `${error.message}.` };
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return { state: 'retrying', reason: `The push service did not answer (${reasonOf(cause)}).` };
}
