import { createHmac, randomBytes } from 'node:crypto';
import { second } from '@desk/core/model/time';
import type { Read } from '../../desk/desk';
import { presentWebhook, type WebhookRow } from './access';

const purpose = 'webhook secret';
const secretBytes = 32;

/** `secret` is in the form that receivers' libraries take. */
export function newSecret({ keys }: Read): { secret: string; sealed: string } {
  const key = randomBytes(secretBytes).toString('base64');
  return { secret: `whsec_${key}`, sealed: keys.seal(purpose, key) };
}

/** The three headers of Standard Webhooks. The time is the attempt's, so that a late retry is not taken for a replay. */
export function signedHeaders(
  read: Read,
  webhook: WebhookRow,
  id: string,
  body: string,
): Record<string, string> {
  const timestamp = String(Math.floor(Date.parse(read.now) / second));
  const oldSecret = presentWebhook(read, webhook).oldSecretUntil && webhook.oldSecret;
  const signatures = (oldSecret ? [webhook.secret, oldSecret] : [webhook.secret]).map((sealed) => {
    const key = Buffer.from(read.keys.unseal(purpose, sealed), 'base64');
    return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`;
  });
  return { 'webhook-id': id, 'webhook-timestamp': timestamp, 'webhook-signature': signatures.join(' ') };
}
