import { acknowledgementSchema } from '@desk/core/model/mail';
import { attachmentSettingsSchema } from '@desk/core/model/attachment';
import { portalSettingsSchema } from '@desk/core/model/portal';
import { routingSchema } from '@desk/core/model/routing';
import { slaPolicySchema } from '@desk/core/model/sla';
import type { z } from 'zod';
import type { parts, RecordName } from './format';

type Part = keyof typeof parts;

/** A field of a record, the table that fills it, and whether that has at most one row for the record. */
export interface Nesting {
  field: string;
  table: Part;
  single?: boolean;
  /** Where this table names the record by another column than the others do. */
  as?: string;
}

interface Source {
  table: string;
  /** A unique column that never changes, to page by. */
  order: string;
  /** The record's column that its parts name, and theirs that names it. */
  nested?: { by: string; as: string; parts: Nesting[] };
}

/** Where each file's records are kept. A test holds this and `leftOut` against the database. */
export const sources = {
  members: {
    table: 'members',
    order: 'uid',
    nested: {
      by: 'uid',
      as: 'memberUid',
      parts: [
        { field: 'signature', table: 'signatures', single: true },
        { field: 'away', table: 'away_members', single: true, as: 'uid' },
        { field: 'alerts', table: 'notification_prefs', single: true },
      ],
    },
  },
  tickets: {
    table: 'tickets',
    order: 'number',
    nested: {
      by: 'id',
      as: 'ticketId',
      parts: [
        { field: 'timeline', table: 'timeline_items' },
        { field: 'attachments', table: 'attachments' },
        { field: 'mails', table: 'received_mails' },
        { field: 'threads', table: 'mail_threads' },
        { field: 'conversation', table: 'conversations', single: true },
        { field: 'undelivered', table: 'outgoing_replies' },
        { field: 'clocks', table: 'sla_clocks' },
        { field: 'rating', table: 'ratings', single: true },
        { field: 'importedFrom', table: 'imported_tickets', single: true },
      ],
    },
  },
  contacts: { table: 'contacts', order: 'key' },
  articles: {
    table: 'articles',
    order: 'key',
    nested: { by: 'id', as: 'articleId', parts: [{ field: 'versions', table: 'article_versions' }] },
  },
  calendar: { table: 'calendar_items', order: 'id' },
  macros: { table: 'macros', order: 'id' },
  views: { table: 'saved_views', order: 'id' },
  settings: { table: 'settings', order: 'name' },
  'blocked-senders': { table: 'blocked_senders', order: 'id' },
  'set-aside-mails': { table: 'received_mails', order: 'id' },
  'imported-names': { table: 'imported_names', order: 'sourceId' },
  audit: { table: 'audit_entries', order: 'key' },
} satisfies Record<RecordName, Source>;

export function sourceOf(name: RecordName): Source {
  return sources[name];
}

/** Only these, so that a new setting with a secret in it starts outside. */
export const exportedSettings: Record<string, z.ZodType> = {
  acknowledgement: acknowledgementSchema,
  attachments: attachmentSettingsSchema,
  portal: portalSettingsSchema,
  'routing-rules': routingSchema,
  sla: slaPolicySchema,
};

/** The other tables, by the reason why an export does without them. */
export const leftOut = {
  'in the manifest': ['workspaces'],
  'secrets, and ways to sign in': [
    'passwords',
    'sessions',
    'api_tokens',
    'challenges',
    'authenticators',
    'recovery_codes',
    'identities',
    'provider_trips',
    'invitations',
    'password_resets',
    'push_devices',
    'calendar_feeds',
    'webhooks',
  ],
  'made again from the records': ['ticket_counters', 'ticket_tags', 'article_categories'],
  'news, which is stale elsewhere': [
    'alerts',
    'team_alerts',
    'alert_readers',
    'pushes',
    'ticket_reads',
    'presences',
    'change_log',
    'webhook_deliveries',
  ],
  "the server's own work": [
    'migrations',
    'jobs',
    'throttles',
    'undoable_changes',
    'imports',
    'erasures',
    'backup_schedule',
  ],
};
