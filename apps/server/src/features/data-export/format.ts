import { z } from 'zod';
import { clockTimeField } from '@desk/core/model/alert';
import { articleSchema, articleVersionSchema } from '@desk/core/model/article';
import { auditKinds } from '@desk/core/model/audit';
import { newContactSchema } from '@desk/core/model/contact';
import { instantField as instant, timeZoneField } from '@desk/core/model/fields';
import { macroSchema } from '@desk/core/model/macro';
import { mailOutcomes } from '@desk/core/model/mail';
import { memberSchema, newMemberSchema } from '@desk/core/model/member';
import { scores } from '@desk/core/model/portal';
import { savedViewSchema } from '@desk/core/model/queue';
import { clockStates, pauseSchema, targetKinds } from '@desk/core/model/sla';
import { priorities, tagsField, ticketSchema } from '@desk/core/model/ticket';
import { timelineItemSchema } from '@desk/core/model/timeline';
import { workspaceSchema } from '@desk/core/model/workspace';

// What an export holds, as docs/export.md describes it. Every later release must read what a released one
// wrote: give a new field a default, and raise the version for anything else.

export const manifestName = 'export.json';
export const exportFormat = 'support-ticket-desk export';

const id = z.guid();
const text = z.string();
const hash = text.regex(/^[0-9a-f]{64}$/);
const count = z.int32().nonnegative();
const stamps = { updatedAt: instant, version: count, sample: z.boolean() };

export const manifestSchema = z.object({
  format: z.literal(exportFormat),
  version: z.literal(1),
  of: z.enum(['workspace', 'contact']),
  exportedAt: instant,
  workspace: workspaceSchema
    .pick({ id: true, name: true, aiEnabled: true })
    .extend({ timeZone: timeZoneField, closeAfterDays: count.positive().nullable() }),
  lastTicketNumber: count.max(1e9),
});
export type Manifest = z.infer<typeof manifestSchema>;

const receivedMail = z.object({
  id,
  fingerprint: text,
  fileHash: hash.nullable(),
  size: count,
  receivedAt: instant,
  sender: text,
  subject: text,
  outcome: z.enum(mailOutcomes),
  reason: text.nullable(),
  setAside: z.boolean(),
});

/** The rows of these tables stand inside the record that they belong to. */
export const parts = {
  timeline_items: timelineItemSchema
    .omit({ ticketId: true, sendState: true, attachments: true })
    .extend({ id, isRequest: z.boolean(), createdAt: instant }),
  attachments: z.object({
    id,
    itemId: id,
    uploaderUid: id.nullable(),
    hash,
    name: text,
    size: count,
    contentType: text,
    inline: z.boolean(),
    createdAt: instant,
  }),
  received_mails: receivedMail,
  mail_threads: z.object({ messageId: text, citedBy: text }),
  conversations: z.object({ cc: z.array(text), dropped: z.array(text), messageIds: z.array(text) }),
  outgoing_replies: z.object({ itemId: id, reached: z.array(text) }),
  sla_clocks: z.object({
    round: count,
    kind: z.enum(targetKinds),
    state: z.enum(clockStates),
    assigneeUid: id.nullable(),
    priority: z.enum(priorities),
    targetMinutes: count.nullable(),
    startedAt: instant,
    dueAt: instant.nullable(),
    warnAt: instant.nullable(),
    warnedAt: instant.nullable(),
    endedAt: instant.nullable(),
    countedMs: z.int().nullable(),
    replyId: id.nullable(),
    pauses: z.array(pauseSchema.extend({ from: instant, to: instant.nullable() })),
  }),
  ratings: z.object({
    score: z.enum(scores).nullable(),
    comment: text.nullable(),
    assigneeUid: id.nullable(),
    updatedAt: instant,
  }),
  imported_tickets: z.object({ sourceId: text, sourceCreatedAt: text, sourceUpdatedAt: text }),
  article_versions: articleVersionSchema.extend({ version: count, updatedAt: instant }),
  signatures: z.object({ text }),
  away_members: z.object({ since: instant }),
  notification_prefs: z.object({
    mutedKinds: text,
    quietStart: clockTimeField.nullable(),
    quietEnd: clockTimeField.nullable(),
    timeZone: timeZoneField,
  }),
};

/** A file of JSON Lines each. */
export const records = {
  members: memberSchema.omit({ workspaceId: true }).extend({
    ...newMemberSchema.shape,
    signature: parts.signatures.nullable(),
    away: parts.away_members.nullable(),
    alerts: parts.notification_prefs.nullable(),
  }),
  contacts: newContactSchema.extend({ id, ...stamps }),
  tickets: ticketSchema.omit({ workspaceId: true, contact: true }).extend({
    id,
    number: count.positive().max(1e9),
    tags: tagsField,
    createdAt: instant,
    ...stamps,
    dueAt: instant.nullable(),
    resolvedAt: instant.nullable(),
    waitingSince: instant.nullable(),
    snoozedUntil: instant.nullable(),
    timeline: z.array(parts.timeline_items),
    attachments: z.array(parts.attachments),
    mails: z.array(parts.received_mails),
    threads: z.array(parts.mail_threads),
    conversation: parts.conversations.nullable(),
    undelivered: z.array(parts.outgoing_replies),
    clocks: z.array(parts.sla_clocks),
    rating: parts.ratings.nullable(),
    importedFrom: parts.imported_tickets.nullable(),
  }),
  articles: articleSchema
    .omit({ workspaceId: true, excerpt: true })
    .extend({ id, ...stamps, versions: z.array(parts.article_versions) }),
  calendar: z.object({
    id,
    ownerUid: id,
    title: text,
    startAt: instant,
    endAt: instant,
    ticketId: id.nullable(),
    ...stamps,
  }),
  macros: macroSchema.omit({ shared: true }).extend({ id, ownerUid: id.nullable(), ...stamps }),
  views: savedViewSchema.omit({ shared: true }).extend({ id, ownerUid: id.nullable(), version: count }),
  settings: z.object({ name: text, value: z.unknown() }),
  'blocked-senders': z.object({ id, sender: text, blockedAt: instant }),
  'set-aside-mails': receivedMail,
  'imported-names': z.object({
    sourceId: text,
    name: text,
    email: text.nullable(),
    phone: text.nullable(),
    contactId: id.nullable(),
  }),
  audit: z.object({
    kind: z.enum(auditKinds),
    actorId: text,
    actorName: text,
    action: text,
    detail: text.nullable(),
    createdAt: instant,
  }),
};
export type RecordName = keyof typeof records;
export type RecordOf<Name extends RecordName> = z.infer<(typeof records)[Name]>;

export function entryOfFile({ shelf, hash: name }: { shelf: string; hash: string }): string {
  return shelf === 'originals' ? `mails/${name}.eml` : `files/${name}`;
}
