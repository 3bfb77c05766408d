import pLimit from 'p-limit';
import { pushLimits, type SendResult } from '@desk/core/model/push';
import { second } from '@desk/core/model/time';
import type { Read } from '../../desk/desk';
import { guardedFetch } from '../../net';
import { resultOfSilence, resultOfStatus, type Outgoing, type Sender } from './sender';
import { vapidKeys } from './vapid-keys';

const requestsAtOnce = 20;

export function webChannel({ config, keys }: Read, { contactEmail }: { contactEmail: string }): Sender {
  // An address, because Apple refuses a subject on localhost.
  const vapidDetails = { subject: `mailto:${contactEmail}`, ...vapidKeys(keys) };

  // The library signs and encrypts. The endpoint came from a browser, so the guarded fetch does the sending.
  async function requestFor({ to: endpoint, keys: browserKeys, ...message }: Outgoing): Promise<RequestInit> {
    const { generateRequestDetails } = await import('web-push');
    if (!browserKeys) throw new Error('The subscription has no keys');
    const { method, headers, body } = generateRequestDetails(
      { endpoint, keys: browserKeys },
      JSON.stringify(message),
      {
        vapidDetails,
        TTL: pushLimits.freshMs / second,
        urgency: 'high',
        topic: message.data.alertId.replaceAll('-', ''),
      },
    );
    // Fetch adds the length itself, and refuses to have it twice.
    delete headers['Content-Length'];
    return {
      method,
      headers,
      body: body && new Uint8Array(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(pushLimits.answerMs),
    };
  }

  async function sendOne(message: Outgoing): Promise<SendResult> {
    const request = await requestFor(message).catch(() => undefined);
    if (!request) return { state: 'gone', reason: "The browser's keys cannot be used for encrypting." };
    try {
      const { ok, status, body } = await guardedFetch(config)(message.to, request);
      await body?.cancel();
      if (ok) return { state: 'accepted' };
      const reason = `The browser's push service answered ${status}.`;
      return status === 404 || status === 410 ? { state: 'gone', reason } : resultOfStatus(status, reason);
    } catch (error) {
      return resultOfSilence(error);
    }
  }

  const limit = pLimit(requestsAtOnce);
  return { send: (messages) => Promise.all(messages.map((message) => limit(sendOne, message))) };
}
