import { z } from 'zod';
import { fieldLimits, optionalText, reference, requiredLine, versionField } from './fields';
import type { Reason } from './refusal';
import { ticketFilterSchema, ticketLimits } from './ticket';
import { itemKinds } from './timeline';

export const queueLimits = {
  viewName: 40,
  /** For each member, and again for the team. */
  views: 50,
  /** Needs reply is counted up to here, so that the count costs the same however long the backlog is. */
  counted: 1000,
  passagesAtOnce: 20,
};

const filterText = optionalText('Filter', fieldLimits.search).optional();

/** The parameters of the ticket list as they stand in its address. "Me" and "today" are the reader's. */
export const listParamsSchema = z.object({
  q: filterText,
  status: filterText,
  priority: filterText,
  assignee: filterText,
  type: filterText,
  contactId: filterText,
  resolvedToday: filterText,
  tag: filterText,
  needsReply: filterText,
  due: filterText,
  folder: filterText,
  sort: filterText,
});
export type ListParams = z.infer<typeof listParamsSchema>;

export const savedViewSchema = z.object({
  id: z.string(),
  name: z.string(),
  shared: z.boolean(),
  filter: listParamsSchema,
  version: z.int(),
});
export type SavedView = z.infer<typeof savedViewSchema>;

export const newViewSchema = z.object({
  name: requiredLine('Name', queueLimits.viewName),
  shared: z.boolean().optional().describe('For the whole team; leads and administrators keep these'),
  filter: listParamsSchema.superRefine((params, context) => {
    for (const { path, message } of ticketFilterSchema.safeParse(params).error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
  }),
});
export type NewView = z.infer<typeof newViewSchema>;

export const viewEditSchema = newViewSchema.partial().extend({ version: versionField });
export type ViewEdit = z.infer<typeof viewEditSchema>;

export const viewRefusals = {
  nameTaken: { status: 409, code: 'view_name_taken', message: 'A view with that name exists' },
} satisfies Record<string, Reason>;

export const needsReplySchema = z.object({
  count: z.int().describe(`At most ${queueLimits.counted}`),
  waitingSince: z.string().nullable().describe('Of the ticket that has waited longest'),
});
export type NeedsReply = z.infer<typeof needsReplySchema>;

export const readMarkSchema = z.object({
  ticketId: z.string(),
  unread: z.boolean(),
  lastMessageId: z.string().nullable().describe('Can be sent as `lastSeenItemId` with a change'),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const readingSchema = z.object({
  ticketIds: z.array(reference('Ticket')).max(ticketLimits.inBulk),
  read: z.boolean(),
  lastSeenItemId: reference('Last seen item').optional().describe('Read up to here; by default to the end'),
});
export type Reading = z.infer<typeof readingSchema>;

export const passageSchema = z.object({
  ticketId: z.string(),
  itemId: z.string(),
  kind: z.enum(itemKinds),
  authorName: z.string(),
  text: z.string().describe('Plain text'),
});
export type Passage = z.infer<typeof passageSchema>;

export function ticketIdsField(most: number): z.ZodType<string[], string> {
  return optionalText('Tickets', most * (fieldLimits.id + 1))
    .transform((list) => [...new Set(list.split(',').filter(Boolean))])
    .pipe(z.array(z.string()).max(most, `At most ${most} tickets can be asked for at once`));
}
