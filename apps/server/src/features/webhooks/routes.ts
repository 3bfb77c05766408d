import { webhookEndpoints } from '@desk/core/api/webhooks';
import { found } from '@desk/core/model/refusal';
import { serve, type Route } from '../../http/route';
import {
  findDelivery,
  listDeliveries,
  loadWebhook,
  presentDelivery,
  presentWebhook,
  webhooksOf,
} from './access';
import { checkReceiver, createWebhook, deleteWebhook, editWebhook, rotateSecret } from './change-webhook';
import { retryDelivery, sendTest } from './deliver';

export const webhookRoutes: Route[] = serve(webhookEndpoints, {
  async listWebhooks({ read }) {
    const rows = await webhooksOf(read).orderBy('id').execute();
    return { items: rows.map((row) => presentWebhook(read, row)), nextCursor: null };
  },
  async createWebhook({ read, write, body }) {
    await checkReceiver(read, body.url);
    return write((it) => createWebhook(it, body));
  },
  async editWebhook({ read, write, params, body }) {
    if (body.url) await checkReceiver(read, body.url);
    return write((it) => editWebhook(it, params.id, body));
  },
  async deleteWebhook({ write, params }) {
    await write((it) => deleteWebhook(it, params.id));
    return {};
  },
  rotateWebhookSecret: ({ write, params }) => write((it) => rotateSecret(it, params.id)),
  testWebhook: async ({ desk, read, params }) => sendTest(desk, await loadWebhook(read, params.id)),
  listWebhookDeliveries: async ({ read, params, query }) =>
    listDeliveries(read, await loadWebhook(read, params.id), query),
  async getWebhookDelivery({ read, params }) {
    const delivery = found(await findDelivery(read, params.id));
    return { ...presentDelivery(delivery), body: delivery.body };
  },
  retryWebhookDelivery: ({ write, params }) => write((it) => retryDelivery(it, params.id)),
});
