import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { reference } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import type {
  DeliveryAttempt,
  DeliveryState,
  Webhook,
  WebhookDelivery,
  WebhookEvent,
} from '@desk/core/model/webhook';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { prepared } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

export type WebhookRow = Schema['webhooks'];
export type DeliveryRow = Schema['webhook_deliveries'];

const logColumns = ['id', 'type', 'about', 'state', 'attempts', 'nextAttemptAt', 'createdAt'] as const;

export function webhooksOf({
  db,
  workspaceId,
}: Pick<Read, 'db' | 'workspaceId'>): SelectQueryBuilder<Schema, 'webhooks', WebhookRow> {
  return db.selectFrom('webhooks').selectAll().where('workspaceId', '=', workspaceId);
}

/** Every write of a ticket asks this. */
export const enabledWebhooks = prepared(({ db }, { workspaceId }: { workspaceId: string }) =>
  webhooksOf({ db, workspaceId }).where('enabled', '=', 1),
);

export async function loadWebhook(read: Read, id: string): Promise<WebhookRow> {
  return found(await webhooksOf(read).where('id', '=', id).executeTakeFirst());
}

export function presentWebhook({ now }: Read, row: WebhookRow): Webhook {
  return {
    id: row.id,
    url: row.url,
    events: row.events.split(',') as WebhookEvent[],
    includeNotes: row.includeNotes === 1,
    enabled: row.enabled === 1,
    problem: row.problem,
    oldSecretUntil: row.oldSecretUntil && row.oldSecretUntil > now ? row.oldSecretUntil : null,
    createdAt: row.createdAt,
  };
}

export function findDelivery({ db, workspaceId }: Read, id: string): Promise<DeliveryRow | undefined> {
  return db
    .selectFrom('webhook_deliveries')
    .innerJoin('webhooks', 'webhooks.id', 'webhookId')
    .selectAll('webhook_deliveries')
    .where('workspaceId', '=', workspaceId)
    .where('webhook_deliveries.id', '=', id)
    .executeTakeFirst();
}

export async function listDeliveries(
  { db }: Read,
  webhook: WebhookRow,
  { state, ...page }: PageQuery & { state?: DeliveryState },
): Promise<Page<WebhookDelivery>> {
  const [before] = readCursor(page, z.tuple([reference('Cursor')])) ?? [];
  let log = db.selectFrom('webhook_deliveries').select(logColumns).where('webhookId', '=', webhook.id);
  if (state) log = log.where('state', '=', state);
  if (before) log = log.where('id', '<', before);
  const rows = await log.orderBy('id', 'desc').limit(rowsFor(page)).execute();
  return pageFrom(rows, page, { keyOf: ({ id }) => [id], present: presentDelivery });
}

export function presentDelivery(row: Pick<DeliveryRow, (typeof logColumns)[number]>): WebhookDelivery {
  const { id, type, about, state, nextAttemptAt, createdAt } = row;
  return {
    id,
    type,
    about,
    state,
    nextAttemptAt,
    createdAt,
    attempts: JSON.parse(row.attempts) as DeliveryAttempt[],
  };
}
