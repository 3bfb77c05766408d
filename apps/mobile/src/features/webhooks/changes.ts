import { webhookEndpoints } from '@desk/core/api/webhooks';
import type { Webhook, WebhookWithSecret } from '@desk/core/model/webhook';
import { change } from '../../data/change';
import { toast } from '../../platform/toast';
import { confirm } from '../../ui/confirm';

export const topics = ['webhooks'];
export const logTopics = ['webhook-log'];

export async function sendTest({ id }: Webhook): Promise<void> {
  const both = { topics: [...topics, ...logTopics] };
  const problem = (await change(webhookEndpoints.testWebhook, { params: { id } }, both)).attempts[0]?.problem;
  if (problem) toast(problem, 'error');
  else toast('Test delivered');
}

export async function replaceSecret({ id }: Webhook): Promise<WebhookWithSecret | undefined> {
  const agreed = await confirm({
    title: 'Replace the secret?',
    message: 'For a day, messages are signed with both the old and the new one, so that you can change over.',
    yes: 'Replace',
  });
  return agreed ? change(webhookEndpoints.rotateWebhookSecret, { params: { id } }, { topics }) : undefined;
}

export async function deleteWebhook({ id }: Webhook): Promise<void> {
  const agreed = await confirm({
    title: 'Delete this webhook?',
    message: 'Its log goes with it, and what still waits is not sent.',
    yes: 'Delete',
    danger: true,
  });
  if (agreed)
    await change(webhookEndpoints.deleteWebhook, { params: { id } }, { topics, done: 'Webhook deleted' });
}
