import type { Contact } from '@desk/core/model/contact';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import type { DeliveryType } from '@desk/core/model/webhook';
import type { WebhookRow } from './access';

export interface Payload {
  type: DeliveryType;
  timestamp: string;
  data: {
    workspaceId: string;
    actor?: { kind: string; id: string; name: string };
    ticket?: Ticket;
    /** The names of the ticket's fields that differ from before. */
    changed?: string[];
    message?: Pick<
      TimelineItem,
      'id' | 'kind' | 'authorId' | 'authorName' | 'bodyHtml' | 'attachments' | 'createdAt'
    >;
    contact?: Contact;
  };
}

/** The one place that decides whether notes leave. Undefined where the payload is nothing but a note. */
export function bodyFor({ includeNotes }: WebhookRow, payload: Payload): string | undefined {
  if (includeNotes) return JSON.stringify(payload);
  const { ticket, message } = payload.data;
  if (message?.kind === 'internal_note') return undefined;
  const data = { ...payload.data, ticket: ticket && { ...ticket, resolutionNote: null } };
  return JSON.stringify({ ...payload, data });
}
