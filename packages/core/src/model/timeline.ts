import { z } from 'zod';
import { fieldLimits, optionalText, reference } from './fields';
import type { Reason } from './refusal';
import { second } from './time';

export const timelineLimits = { undoMs: 10 * second, attachments: 20 };

export const itemKinds = ['customer_message', 'agent_reply', 'internal_note', 'event'] as const;
export type ItemKind = (typeof itemKinds)[number];

/** The kinds that an agent writes. */
export const messageKinds = ['agent_reply', 'internal_note'] as const;
export type MessageKind = (typeof messageKinds)[number];

const ticketEventSchema = z.object({
  type: z.string().describe('The field that changed, or what else happened'),
  from: z.string().nullable().optional(),
  to: z.string().nullable().optional(),
  note: z.string().optional(),
  until: z.string().optional().describe('The end of a snooze'),
  undo: z.boolean().optional().describe('It takes back a change that went along with a reply'),
  number: z.int().optional().describe('The other ticket of a merge'),
});
export type TicketEvent = z.infer<typeof ticketEventSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.int(),
  contentType: z.string(),
  inline: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What became of a reply's email, as opposed to `sendState`, which is about reaching the server. */
const deliverySchema = z.object({
  state: z.enum(['waiting', 'handed_over', 'unknown', 'failed', 'bounced', 'not_mailed']),
  reason: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const envelopeSchema = z.object({
  from: z.string(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  subject: z.string(),
  mailId: z.string().optional().describe('The kept original of a received mail'),
  newParticipant: z.boolean().optional().describe('The sender was not part of the conversation'),
  withoutContact: z
    .boolean()
    .optional()
    .describe("The ticket's contact neither sent nor got it, and is not shown it"),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const timelineItemSchema = z.object({
  id: z.string(),
  ticketId: z.string(),
  kind: z.enum(itemKinds),
  authorId: z.string(),
  authorName: z.string(),
  bodyHtml: z.string(),
  quotedHtml: z.string().nullable(),
  createdAt: z.string(),
  sendState: z.enum(['queued', 'sent', 'failed']),
  event: ticketEventSchema.nullable(),
  attachments: z.array(attachmentSchema),
  delivery: deliverySchema.nullable(),
  envelope: envelopeSchema.nullable(),
});
export type TimelineItem = z.infer<typeof timelineItemSchema>;

export const lastSeenField = reference('Last seen item')
  .nullable()
  .optional()
  .describe('The newest timeline item that the author saw; null for an empty timeline');

export const attachmentIdsField = z.array(reference('Attachment')).max(timelineLimits.attachments).optional();

export const newMessageSchema = z.object({
  id: z.guid('Id must be a UUID').toLowerCase(),
  kind: z.enum(messageKinds),
  bodyHtml: optionalText('Message', fieldLimits.richText),
  lastSeenItemId: lastSeenField,
  attachmentIds: attachmentIdsField,
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const timelineRefusals = {
  held: { status: 409, code: 'reply_held', message: 'Someone wrote on this ticket since you last looked' },
  idTaken: { status: 409, code: 'id_taken', message: 'That id belongs to another record' },
  withdrawn: { status: 409, code: 'reply_withdrawn', message: 'That reply was taken back' },
  tooLateToUndo: { status: 409, code: 'too_late_to_undo', message: 'Too late to undo: the reply has left' },
} satisfies Record<string, Reason>;
