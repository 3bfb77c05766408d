import { Refusal } from '@desk/core/model/refusal';
import { later } from '@desk/core/model/time';
import {
  webhookLimits,
  webhookRefusals,
  type NewWebhook,
  type Webhook,
  type WebhookInput,
  type WebhookWithSecret,
} from '@desk/core/model/webhook';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { checkUrl } from '../../net';
import { recordAudit } from '../audit';
import { loadWebhook, presentWebhook, webhooksOf, type WebhookRow } from './access';
import { newSecret } from './signing';

/** A host that is not known yet passes: the log will say so. */
export async function checkReceiver({ config }: Read, url: string): Promise<void> {
  await checkUrl(config, 'url', url, { mayBeUnknown: true });
}

export async function createWebhook(write: Write, given: NewWebhook): Promise<WebhookWithSecret> {
  if ((await webhooksOf(write).execute()).length >= webhookLimits.webhooks)
    throw new Refusal(webhookRefusals.tooMany);
  const { secret, sealed } = newSecret(write);
  const row: WebhookRow = {
    ...columnsOf({ includeNotes: false, enabled: true, ...given }),
    id: newId(),
    workspaceId: write.workspaceId,
    problem: null,
    secret: sealed,
    oldSecret: null,
    oldSecretUntil: null,
    createdAt: write.now,
  };
  await write.db.insertInto('webhooks').values(row).execute();
  await recordChange(write, 'Added a webhook', row);
  return { ...presentWebhook(write, row), secret };
}

export async function editWebhook(write: Write, id: string, edit: Partial<WebhookInput>): Promise<Webhook> {
  const before = await loadWebhook(write, id);
  const columns = columnsOf({ ...presentWebhook(write, before), ...edit });
  const startsAfresh = columns.url !== before.url || columns.enabled > before.enabled;
  const changes = { ...columns, problem: startsAfresh ? null : before.problem };
  return updateWebhook(write, before, changes, 'Changed a webhook');
}

export async function rotateSecret(write: Write, id: string): Promise<WebhookWithSecret> {
  const before = await loadWebhook(write, id);
  const { secret, sealed } = newSecret(write);
  const oldSecretUntil = later(write.now, webhookLimits.oldSecretMs);
  const changes = { secret: sealed, oldSecret: before.secret, oldSecretUntil };
  return { ...(await updateWebhook(write, before, changes, "Replaced a webhook's secret")), secret };
}

export async function deleteWebhook(write: Write, id: string): Promise<void> {
  const webhook = await loadWebhook(write, id);
  await write.db.deleteFrom('webhooks').where('id', '=', id).execute();
  await recordChange(write, 'Deleted a webhook', webhook);
}

export async function updateWebhook(
  write: Write,
  before: WebhookRow,
  changes: Partial<WebhookRow>,
  action?: string,
): Promise<Webhook> {
  await write.db.updateTable('webhooks').set(changes).where('id', '=', before.id).execute();
  await recordChange(write, action, { ...before, ...changes });
  return presentWebhook(write, { ...before, ...changes });
}

function columnsOf({
  url,
  events,
  includeNotes,
  enabled,
}: WebhookInput): Pick<WebhookRow, keyof WebhookInput> {
  return { url, events: events.join(), includeNotes: Number(includeNotes), enabled: Number(enabled) };
}

// The audit log gets the host alone, since many receivers put a token in the path.
async function recordChange(write: Write, action: string | undefined, webhook: WebhookRow): Promise<void> {
  const detail = [new URL(webhook.url).host, webhook.includeNotes && 'with notes', !webhook.enabled && 'off'];
  if (action) await recordAudit(write, action, detail.filter(Boolean).join(', '));
  write.announce({ topic: 'webhooks' });
}
