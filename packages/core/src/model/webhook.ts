import { z } from 'zod';
import { requiredText } from './fields';
import type { Reason } from './refusal';
import { day, hour, minute, second } from './time';

export const webhookLimits = {
  webhooks: 20,
  url: 1000,
  timeoutMs: 15 * second,
  /** The waits between attempts that Standard Webhooks suggests: a little over three days in all. */
  retryMs: [5 * second, 5 * minute, 30 * minute, 2 * hour, 5 * hour, 10 * hour, 14 * hour, 20 * hour, day],
  /** How long a replaced secret goes on signing beside the new one. */
  oldSecretMs: day,
  logKeptMs: 30 * day,
};

export const webhookEvents = [
  'ticket.created',
  'ticket.updated',
  'ticket.resolved',
  'message.received',
  'reply.sent',
  'contact.created',
  'contact.updated',
] as const;
export type WebhookEvent = (typeof webhookEvents)[number];

/** Notes are chosen by `includeNotes` alone, and a test by asking for one. */
export type DeliveryType = WebhookEvent | 'note.added' | 'webhook.test';

export const webhookInputSchema = z.object({
  url: requiredText('Address', webhookLimits.url).regex(
    /^https?:\/\/[^\s/?#@]+([/?]\S*)?$/i,
    'Address must look like https://example.com/hooks, without a user name or password',
  ),
  events: z
    .array(z.enum(webhookEvents, `An event is one of ${webhookEvents.join(', ')}`))
    .overwrite((given) => [...new Set(given)])
    .min(1, 'Choose at least one event'),
  includeNotes: z.boolean().describe('Also send internal notes, as `note.added`, and resolution notes'),
  enabled: z.boolean(),
});
export type WebhookInput = z.infer<typeof webhookInputSchema>;

export const newWebhookSchema = webhookInputSchema.partial({ includeNotes: true, enabled: true });
export type NewWebhook = z.infer<typeof newWebhookSchema>;

export const webhookSchema = z.object({
  id: z.string(),
  url: z.string(),
  events: z.array(z.enum(webhookEvents)),
  includeNotes: z.boolean(),
  enabled: z.boolean(),
  problem: z.string().nullable().describe('Why the latest attempt failed; null after a success'),
  oldSecretUntil: z.string().nullable().describe('Until when the replaced secret signs too'),
  createdAt: z.string(),
});
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookWithSecretSchema = webhookSchema.extend({ secret: z.string() });
export type WebhookWithSecret = z.infer<typeof webhookWithSecretSchema>;

export const deliveryStates = ['waiting', 'delivered', 'failed'] as const;
export type DeliveryState = (typeof deliveryStates)[number];

const deliveryAttemptSchema = z.object({
  at: z.string(),
  status: z.int().nullable().describe('Null where no answer came'),
  problem: z.string().nullable(),
});
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

export const webhookDeliverySchema = z.object({
  id: z.string().describe('Sent as `webhook-id`, the same in every attempt'),
  type: z.string(),
  about: z.string().nullable().describe("The ticket's number, or the contact's name"),
  state: z.enum(deliveryStates),
  attempts: z.array(deliveryAttemptSchema),
  nextAttemptAt: z.string().nullable(),
  createdAt: z.string(),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;

export const webhookRefusals = {
  tooMany: {
    status: 409,
    code: 'too_many_webhooks',
    message: `A workspace can have at most ${webhookLimits.webhooks} webhooks`,
  },
  off: { status: 409, code: 'webhook_off', message: 'The webhook is turned off' },
} satisfies Record<string, Reason>;
