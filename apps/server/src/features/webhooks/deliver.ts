import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { found, Refusal } from '@desk/core/model/refusal';
import { day, later } from '@desk/core/model/time';
import { webhookLimits, webhookRefusals, type WebhookDelivery } from '@desk/core/model/webhook';
import { planIncludes } from '@desk/core/rules/plans';
import type { Desk, Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { enqueue, handle, type Job, type JobHandler } from '../../jobs/job';
import { loadWorkspace } from '../members';
import { findDelivery, loadWebhook, presentDelivery, type DeliveryRow, type WebhookRow } from './access';
import { updateWebhook } from './change-webhook';
import { addDelivery, logAttempt, updateDelivery } from './delivery-log';
import { bodyFor, type Payload } from './payload';
import { post, type Posted } from './post';

/** Its attempts are for faults of our own. A receiver's failure is logged, and sets the job anew. */
const deliveryJob: Job<{ id: string }> = {
  kind: 'webhook',
  payload: z.object({ id: z.string() }),
  attempts: 10,
  concurrency: 16,
};

const gone = 410;
// Spreads the retries of an outage, so that they do not all come back at once.
const jitter = 0.1;

export async function schedule(write: Write, { id }: DeliveryRow, runAt: string): Promise<void> {
  await enqueue(write, deliveryJob, { id }, { runAt, name: id });
  write.announce({ topic: 'webhook-log' });
}

export const deliverWebhooks: JobHandler = handle(deliveryJob, async ({ desk, workspaceId }, { id }) => {
  const read = desk.read(workspaceId);
  const delivery = await findDelivery(read, id);
  if (delivery?.state !== 'waiting') return;
  const webhook = await loadWebhook(read, delivery.webhookId);
  // The choices may have changed while it waited.
  const body = bodyFor(webhook, JSON.parse(delivery.body) as Payload);
  const problem = await whyOff(read, webhook);
  const posted = body && !problem ? await post(read, webhook, id, body) : undefined;
  await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    const current = await findDelivery(write, id);
    if (!current) return;
    if (posted) await settle(write, current, posted);
    else
      await logAttempt(
        write,
        current,
        { status: null, problem: problem ?? 'Notes are no longer chosen' },
        null,
      );
  });
});

/** It works on a webhook that is off too, so that a receiver can be tried before it gets anything real. */
export async function sendTest(desk: Desk, webhook: WebhookRow): Promise<WebhookDelivery> {
  const { workspaceId } = webhook;
  const read = desk.read(workspaceId);
  const payload: Payload = { type: 'webhook.test', timestamp: read.now, data: { workspaceId } };
  const test = { id: newId(), payload, body: JSON.stringify(payload), runAt: read.now };
  const posted = await post(read, webhook, test.id, test.body);
  return desk.write({ workspaceId, actor: systemActor() }, async (write) =>
    settle(write, await addDelivery(write, await loadWebhook(write, webhook.id), test), posted),
  );
}

export async function retryDelivery(write: Write, id: string): Promise<WebhookDelivery> {
  const delivery = found(await findDelivery(write, id));
  if (!(await loadWebhook(write, delivery.webhookId)).enabled) throw new Refusal(webhookRefusals.off);
  // One that has not had its first attempt is on its way, or is a reply that can still be undone.
  if (delivery.attempts === '[]') return presentDelivery(delivery);
  await schedule(write, delivery, write.now);
  return updateDelivery(write, delivery, { state: 'waiting', nextAttemptAt: write.now });
}

async function whyOff(read: Read, { enabled }: WebhookRow): Promise<string | undefined> {
  const isOn = enabled && planIncludes((await loadWorkspace(read)).plan, 'webhooks');
  return isOn ? undefined : webhookRefusals.off.message;
}

async function settle(write: Write, delivery: DeliveryRow, posted: Posted): Promise<WebhookDelivery> {
  const { status, problem } = posted;
  const webhook = await loadWebhook(write, delivery.webhookId);
  if (status === gone && webhook.enabled)
    await updateWebhook(write, webhook, { problem, enabled: 0 }, 'Turned off a webhook that answered 410');
  else if (problem !== webhook.problem) await updateWebhook(write, webhook, { problem });

  const waitMs = webhookLimits.retryMs[presentDelivery(delivery).attempts.length];
  if (!problem || !waitMs || status === gone || delivery.type === 'webhook.test')
    return logAttempt(write, delivery, posted, null);
  const askedMs = Math.min(posted.retryAfterMs ?? 0, day);
  const nextAttemptAt = later(write.now, Math.max(waitMs * (1 + Math.random() * jitter), askedMs));
  await schedule(write, delivery, nextAttemptAt);
  return logAttempt(write, delivery, posted, nextAttemptAt);
}
