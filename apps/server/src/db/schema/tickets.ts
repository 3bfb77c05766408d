import type { Generated } from 'kysely';
import type { Contact } from '@desk/core/model/contact';
import type { Ticket } from '@desk/core/model/ticket';
import type { ItemKind } from '@desk/core/model/timeline';

export interface TicketTables {
  contacts: Omit<Contact, 'sample'> & {
    key: Generated<number>;
    sortName: string;
    emailKey: string;
    sample: number;
  };
  tickets: Omit<Ticket, 'contact' | 'dueSetByHand' | 'sample' | 'tags'> & {
    /** A JSON list. */
    tags: string;
    key: Generated<number>;
    /** `updatedAt` in microseconds, made distinct within a millisecond. Lists are ordered by it. */
    activity: number;
    dueSetByHand: number;
    sample: number;
  };
  /** A row for each tag of a ticket, with copies of what lists filter and sort by. */
  ticket_tags: Pick<
    Ticket,
    'workspaceId' | 'folder' | 'status' | 'type' | 'priority' | 'assigneeUid' | 'waitingSince' | 'dueAt'
  > & { key: number; tag: string; activity: number };
  /** A row per status, counting the inbox, and `number` for the last number given out. */
  ticket_counters: { workspaceId: string; name: string; count: number };
  timeline_items: {
    id: string;
    ticketId: string;
    /** Counts from 1 within the ticket; 0 is the description. */
    position: number;
    kind: ItemKind;
    authorId: string;
    authorName: string;
    createdAt: string;
    /** A withdrawn reply keeps its row, so that its id stays spent. */
    withdrawnAt: string | null;
    event: string | null;
    attachments: string | null;
    delivery: string | null;
    envelope: string | null;
    bodyHtml: string;
    quotedHtml: string | null;
  };
}
