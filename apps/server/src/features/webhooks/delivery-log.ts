import type { WebhookDelivery } from '@desk/core/model/webhook';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { presentDelivery, webhooksOf, type DeliveryRow, type WebhookRow } from './access';
import type { Payload } from './payload';
import type { Posted } from './post';

export async function addDelivery(
  write: Write,
  webhook: WebhookRow,
  { payload, body, runAt, id = newId() }: { payload: Payload; body: string; runAt: string; id?: string },
): Promise<DeliveryRow> {
  const { ticket, contact, message } = payload.data;
  const row: DeliveryRow = {
    id,
    webhookId: webhook.id,
    ticketId: ticket?.id ?? null,
    contactId: contact?.id ?? ticket?.contactId ?? null,
    itemId: message?.id ?? null,
    type: payload.type,
    about: ticket ? `#${ticket.number}` : (contact?.name ?? null),
    state: 'waiting',
    nextAttemptAt: runAt,
    createdAt: payload.timestamp,
    attempts: '[]',
    body,
  };
  await write.db.insertInto('webhook_deliveries').values(row).execute();
  return row;
}

/** The desk went on after its backup, so these may have left. An administrator can send each again. */
export async function giveUpWaiting(write: Write): Promise<void> {
  const waiting = await write.db
    .selectFrom('webhook_deliveries')
    .selectAll()
    .where('webhookId', 'in', webhooksOf(write).clearSelect().select('id'))
    .where('state', '=', 'waiting')
    .execute();
  const problem = 'The desk was restored from a backup, and this may have been sent since';
  for (const delivery of waiting) await logAttempt(write, delivery, { status: null, problem }, null);
}

export function logAttempt(
  write: Write,
  delivery: DeliveryRow,
  { status, problem }: Posted,
  nextAttemptAt: string | null,
): Promise<WebhookDelivery> {
  const attempts = JSON.stringify([
    ...presentDelivery(delivery).attempts,
    { at: write.now, status, problem },
  ]);
  const state = nextAttemptAt ? 'waiting' : problem ? 'failed' : 'delivered';
  return updateDelivery(write, delivery, { attempts, state, nextAttemptAt });
}

export async function updateDelivery(
  write: Write,
  delivery: DeliveryRow,
  changes: Partial<DeliveryRow>,
): Promise<WebhookDelivery> {
  await write.db.updateTable('webhook_deliveries').set(changes).where('id', '=', delivery.id).execute();
  write.announce({ topic: 'webhook-log' });
  return presentDelivery({ ...delivery, ...changes });
}
