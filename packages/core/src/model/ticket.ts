import { z } from 'zod';
import { contactSchema } from './contact';
import {
  instantField,
  optionalText,
  ownIdField,
  reference,
  requiredLine,
  requiredText,
  searchField,
  timeZoneField,
  versionField,
} from './fields';
import type { Reason } from './refusal';
import { attachmentIdsField, lastSeenField } from './timeline';

export const ticketLimits = {
  subject: 200,
  description: 20_000,
  resolutionNote: 5000,
  onOverview: 10,
  tag: 40,
  tags: 20,
  inBulk: 200,
};

export const ticketTypes = ['ticket', 'request'] as const;
export type TicketType = (typeof ticketTypes)[number];

export const statuses = ['new', 'open', 'pending', 'resolved', 'closed'] as const;
export type Status = (typeof statuses)[number];

/** What the Open tile counts. */
export const openStatuses: Status[] = ['open', 'pending'];
export const unresolvedStatuses: Status[] = ['new', ...openStatuses];

export const priorities = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof priorities)[number];

const channels = ['agent', 'mail', 'form', 'import'] as const;
export type Channel = (typeof channels)[number];

/** Lists and counts hold the inbox. A search and a contact's list find snoozed tickets too. */
const folders = ['inbox', 'snoozed', 'spam', 'merged'] as const;
export type Folder = (typeof folders)[number];

export const ticketSorts = ['updated', 'stale', 'waiting', 'priority', 'due'] as const;
export type TicketSort = (typeof ticketSorts)[number];

export const dueSpans = ['overdue', 'soon', 'today', 'week'] as const;
export type DueSpan = (typeof dueSpans)[number];

export const ticketSchema = z.object({
  id: z.string(),
  number: z.int(),
  workspaceId: z.string(),
  type: z.enum(ticketTypes),
  subject: z.string(),
  description: z.string(),
  status: z.enum(statuses),
  priority: z.enum(priorities),
  contactId: z.string(),
  contact: contactSchema.pick({ name: true, email: true, phone: true }),
  assigneeUid: z.string().nullable(),
  dueAt: z.string().nullable(),
  dueSetByHand: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
  resolvedAt: z.string().nullable(),
  resolutionNote: z.string().nullable(),
  version: z.int(),
  channel: z.enum(channels).describe('How the ticket came in'),
  followsTicketId: z.string().nullable().describe('The closed ticket that this one answers'),
  sample: z.boolean(),
  tags: z.array(z.string()),
  waitingSince: z.string().nullable().describe("The customer's first unanswered message, while unresolved"),
  folder: z.enum(folders),
  snoozedUntil: z.string().nullable().describe('Null on a snoozed ticket that waits only for the customer'),
  mergedIntoId: z.string().nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const resolutionNoteField = requiredText('Resolution note', ticketLimits.resolutionNote);

/** "VIP" and "vip" are one tag. */
export const tagField = requiredLine('Tag', ticketLimits.tag).overwrite((tag) =>
  tag.toLowerCase().normalize(),
);
export const tagsField = z
  .array(tagField)
  .max(ticketLimits.tags, `A ticket can have at most ${ticketLimits.tags} tags`);

const ticketFields = z.object({
  type: z.enum(ticketTypes),
  subject: requiredLine('Subject', ticketLimits.subject),
  description: optionalText('Description', ticketLimits.description),
  contactId: reference('Contact'),
  priority: z.enum(priorities),
  assigneeUid: reference('Assignee').nullable(),
  dueAt: instantField.nullable(),
  tags: tagsField,
});

export const newTicketSchema = ticketFields
  .partial({ type: true, description: true, priority: true, assigneeUid: true, dueAt: true, tags: true })
  .extend({
    id: ownIdField,
    attachmentIds: attachmentIdsField,
  });
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketChangesSchema = ticketFields
  .extend({
    status: z.enum(statuses),
    resolutionNote: resolutionNoteField,
    addTags: tagsField,
    removeTags: tagsField,
    folder: z.enum(folders).exclude(['merged']),
    snoozedUntil: instantField.nullable().describe('Goes with the folder `snoozed`'),
  })
  .partial();
export type TicketChanges = z.infer<typeof ticketChangesSchema>;

export const ticketEditSchema = ticketChangesSchema.extend({
  version: versionField,
  lastSeenItemId: lastSeenField,
});
export type TicketEdit = z.infer<typeof ticketEditSchema>;

export const bulkEditSchema = z.object({
  tickets: z
    .array(z.object({ id: reference('Id'), version: versionField, lastSeenItemId: lastSeenField }))
    .max(ticketLimits.inBulk, `At most ${ticketLimits.inBulk} tickets can be changed at once`),
  changes: ticketChangesSchema.refine(
    (given) => Object.keys(given).length > 0,
    'The changes name no field of a ticket',
  ),
});
export type BulkEdit = z.infer<typeof bulkEditSchema>;

export const bulkResultSchema = z.object({
  id: z.string(),
  ok: z.boolean(),
  status: z.int().describe('What a PATCH of this ticket alone would have answered'),
  ticket: ticketSchema.optional(),
  code: z.string().optional(),
  message: z.string().optional(),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

function listOf<const Choice extends string>(
  label: string,
  choices: readonly Choice[],
): z.ZodType<Choice[], string> {
  return optionalText(label, 100)
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(z.enum(choices, `${label} must be a comma-separated list of ${choices.join(', ')}`)));
}

export const ticketFilterSchema = z.object({
  q: searchField.optional(),
  status: listOf('Status', statuses).optional(),
  priority: listOf('Priority', priorities).optional(),
  assignee: optionalText('Assignee', 64).optional().describe('me, unassigned, anyone or a uid'),
  type: z.enum([...ticketTypes, '']).optional(),
  contactId: reference('Contact').optional(),
  resolvedToday: z.stringbool().optional(),
  tag: tagField.optional(),
  needsReply: z.stringbool().optional().describe('The customer waits for an answer; sorted by `waiting`'),
  due: z
    .enum(dueSpans)
    .optional()
    .describe('Unresolved, and due by now, in four hours, today or in seven days; sorted by `due`'),
  folder: z.enum(folders).exclude(['merged']).optional(),
  sort: z.enum(ticketSorts).optional().describe('A search is always in the order `updated`'),
  timeZone: timeZoneField.optional().describe("Where today is; the workspace's zone by default"),
});
export type TicketFilter = z.infer<typeof ticketFilterSchema>;

export const ticketCountsSchema = z.object({ new: z.int(), open: z.int(), resolvedToday: z.int() });
export type TicketCounts = z.infer<typeof ticketCountsSchema>;

export const ticketRefusals = {
  illegalMove: { status: 400, code: 'illegal_move', message: 'The ticket cannot move to that status' },
  closed: { status: 409, code: 'ticket_closed', message: 'This ticket is closed and cannot be changed' },
  merged: { status: 409, code: 'ticket_merged', message: 'This ticket was merged into another' },
} satisfies Record<string, Reason>;
