import type { DeliveryState, DeliveryType } from '@desk/core/model/webhook';

export interface WebhooksTables {
  webhooks: {
    id: string;
    workspaceId: string;
    url: string;
    /** Comma-separated. */
    events: string;
    includeNotes: number;
    enabled: number;
    problem: string | null;
    /** Both are sealed. */
    secret: string;
    oldSecret: string | null;
    oldSecretUntil: string | null;
    createdAt: string;
  };
  /** A row goes with the ticket or contact that its body tells of. */
  webhook_deliveries: {
    id: string;
    webhookId: string;
    ticketId: string | null;
    contactId: string | null;
    itemId: string | null;
    type: DeliveryType;
    about: string | null;
    state: DeliveryState;
    nextAttemptAt: string | null;
    createdAt: string;
    attempts: string;
    body: string;
  };
}
