import { z } from 'zod';
import { idParams } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import {
  deliveryStates,
  newWebhookSchema,
  webhookDeliverySchema,
  webhookInputSchema,
  webhookSchema,
  webhookWithSecretSchema,
} from '../model/webhook';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

const access = gates.editWebhooks;

export const webhookEndpoints = {
  listWebhooks: {
    method: 'GET',
    path: '/api/webhooks',
    summary: "The workspace's webhooks, oldest first",
    access,
    response: pageOf(webhookSchema),
  },
  createWebhook: {
    method: 'POST',
    path: '/api/webhooks',
    summary: 'Add a webhook. Only this answer holds its secret',
    access,
    body: newWebhookSchema,
    response: webhookWithSecretSchema,
    status: 201,
  },
  editWebhook: {
    method: 'PATCH',
    path: '/api/webhooks/:id',
    summary: 'Change a webhook, or turn it on or off',
    access,
    params: idParams,
    body: webhookInputSchema.partial(),
    response: webhookSchema,
  },
  deleteWebhook: {
    method: 'DELETE',
    path: '/api/webhooks/:id',
    summary: 'Delete a webhook with its log',
    access,
    params: idParams,
    response: done,
  },
  rotateWebhookSecret: {
    method: 'POST',
    path: '/api/webhooks/:id/secret',
    summary: 'Replace the secret. The old one signs too for a day',
    access,
    params: idParams,
    response: webhookWithSecretSchema,
  },
  testWebhook: {
    method: 'POST',
    path: '/api/webhooks/:id/test',
    summary: 'Send a test message once, and answer with how it went',
    access,
    params: idParams,
    response: webhookDeliverySchema,
    status: 201,
  },
  listWebhookDeliveries: {
    method: 'GET',
    path: '/api/webhooks/:id/deliveries',
    summary: "A webhook's log, newest first",
    access,
    params: idParams,
    query: pageQuery.extend({ state: z.enum(deliveryStates).optional() }),
    response: pageOf(webhookDeliverySchema),
  },
  getWebhookDelivery: {
    method: 'GET',
    path: '/api/webhook-deliveries/:id',
    summary: 'A delivery with its body',
    access,
    params: idParams,
    response: webhookDeliverySchema.extend({ body: z.string() }),
  },
  retryWebhookDelivery: {
    method: 'POST',
    path: '/api/webhook-deliveries/:id/retry',
    summary: 'Send a delivery again now, under the same id',
    access,
    params: idParams,
    response: webhookDeliverySchema,
  },
} satisfies Endpoints;
