import { STATUS_CODES } from 'node:http';
import { second } from '@desk/core/model/time';
import { webhookLimits, type DeliveryAttempt } from '@desk/core/model/webhook';
import { reasonOf } from '../../config/operator-error';
import type { Read } from '../../desk/desk';
import { guardedFetch } from '../../net';
import type { WebhookRow } from './access';
import { signedHeaders } from './signing';

export interface Posted extends Omit<DeliveryAttempt, 'at'> {
  /** How long the receiver asks to be left alone. */
  retryAfterMs?: number;
}

/** One attempt. Only a 2xx is a success, and a redirect is not followed. It never rejects. */
export async function post(read: Read, webhook: WebhookRow, id: string, body: string): Promise<Posted> {
  try {
    const response = await guardedFetch(read.config)(webhook.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...signedHeaders(read, webhook, id, body) },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(webhookLimits.timeoutMs),
    });
    await response.body?.cancel().catch(() => undefined);
    const { ok, status, headers } = response;
    if (ok) return { status, problem: null };
    const answer = `It answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
    const problem = headers.has('location') ? `${answer}, and redirects are not followed` : answer;
    return { status, problem, retryAfterMs: waitAsked(headers.get('retry-after') ?? '', read.now) };
  } catch (error) {
    return { status: null, problem: problemOf(error) };
  }
}

function waitAsked(retryAfter: string, now: string): number | undefined {
  return Number(retryAfter) * second || Date.parse(retryAfter) - Date.parse(now) || undefined;
}

function problemOf(error: unknown): string {
  if (!(error instanceof Error)) return reasonOf(error);
  if (error.name === 'TimeoutError') return `No answer within ${webhookLimits.timeoutMs / second} seconds`;
  return error.cause ? `It could not be reached: ${reasonOf(error.cause)}` : reasonOf(error);
}
