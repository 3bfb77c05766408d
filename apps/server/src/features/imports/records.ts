import { emailKey } from '@desk/core/model/fields';
import type { Priority, Status, TicketType } from '@desk/core/model/ticket';
import type { FitContact } from '@desk/core/rules/imported-contact';
import type { Arrival } from '../mail';
import { sortable, type Shelf, type Stage } from './stage';

/** Where a record stands in the files. */
export interface Place {
  file: string;
  record: string;
}

export const otherDesks = ['Zendesk', 'Freshdesk'] as const;
export type OtherDesk = (typeof otherDesks)[number];

export interface SourceContact extends FitContact {
  record: string;
  file: string;
  /** The `sourceId` of the organization, where the file gives no name. */
  organizationId?: string;
}

/** A user, agent, organization or section of another desk. */
export interface Named {
  name: string;
  email?: string;
  phone?: string;
  /** Pieced together from a ticket, so that a proper record comes first. */
  isHint?: boolean;
  file?: string;
  /** For a section: customers could read its articles. */
  isPublic?: boolean;
}

export interface Body {
  html?: string;
  text?: string;
}

export interface SourceTicket extends Place, Body {
  desk: OtherDesk;
  id: string;
  subject: string;
  status: Status;
  priority: Priority;
  type: TicketType;
  tags: string[];
  isSpam: boolean;
  /** Whether the customer could read the description. */
  isPublic: boolean;
  requesterId?: string;
  submitterId?: string;
  assigneeId?: string;
  /** The requester's, where the ticket names it. */
  organization?: string;
  ccIds: string[];
  ccEmails: string[];
  createdAt?: string;
  updatedAt?: string;
  resolvedAt?: string;
  dueAt?: string;
  filesLeft: string[];
}

export interface SourceComment extends Place, Body {
  desk: OtherDesk;
  id: string;
  authorId?: string;
  /** The author, where the comment itself names one. */
  from?: Named;
  createdAt?: string;
  isPublic: boolean;
  /** Undefined where only the author's role tells. */
  isIncoming?: boolean;
  messageId?: string;
  /** It is no message but a change of status. */
  change?: { from?: Status; to: Status };
  filesLeft: string[];
}

export interface SourceArticle extends Place {
  desk: OtherDesk;
  title: string;
  html: string;
  isDraft: boolean;
  /** Undefined where its section decides. */
  isPublic?: boolean;
  sectionIds: string[];
  authorId?: string;
  updatedAt?: string;
}

export interface SourceMail extends Place {
  arrival: Arrival;
  sentAt: string;
  /** The mailbox marks it as sent by its owner. */
  isSent: boolean;
}

export interface Shelves {
  /** By `emailKey`. */
  contacts: Shelf<SourceContact>;
  /** By `sourceId`. */
  names: Shelf<Named>;
  /** By `ticketKey`. */
  tickets: Shelf<{ desk: OtherDesk; id: string; ticket?: SourceTicket; comment?: SourceComment }>;
  /** The ids of the tickets, made `sortable`. */
  ticketIds: Shelf<null>;
  articles: Shelf<SourceArticle>;
  /** In the order in which they were written. */
  mails: Shelf<SourceMail>;
  /** What the run has met so far, under keys of any kind. */
  seen: Shelf<string>;
}

export function shelvesOn(stage: Stage): Shelves {
  return {
    contacts: stage.shelf('contacts'),
    names: stage.shelf('names'),
    tickets: stage.shelf('tickets'),
    ticketIds: stage.shelf('ticket ids'),
    articles: stage.shelf('articles'),
    mails: stage.shelf('mails'),
    seen: stage.shelf('seen'),
  };
}

export type NameKind = 'user' | 'agent' | 'organization' | 'section' | 'category';

export function sourceId(desk: OtherDesk, kind: NameKind | 'ticket' | 'article', id: string): string {
  return `${desk} ${kind} ${id}`;
}

export function ticketKey(desk: OtherDesk, id: string): string {
  return `${desk} ${sortable(id)}`;
}

/** Marks an address to which the mailbox's mail was delivered: what comes from it is the team's. */
export function ownerKey(address: string): string {
  return `owner ${emailKey(address)}`;
}
