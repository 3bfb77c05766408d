import { z } from 'zod';
import { reference } from './fields';
import type { Reason } from './refusal';
import { ticketChangesSchema } from './ticket';
import { newMessageSchema } from './timeline';

export const triageLimits = {
  /** How many resolution notes are offered, and the longest one that is. */
  recentNotes: 5,
  recentNote: 200,
  /** How many tickets can be merged into one. */
  merged: 100,
};

/** Offered until a team has notes of its own. */
export const starterNotes = ['Answered', 'Fixed', 'No answer from the customer'];

export const recentNotesSchema = z.object({ notes: z.array(z.string()) });

export const alongStatuses = ['open', 'pending', 'resolved'] as const;

/** Changes to a ticket that go along with a message: those of a macro, or of send-and-resolve. */
export const alongChangesSchema = ticketChangesSchema
  .pick({
    resolutionNote: true,
    priority: true,
    type: true,
    assigneeUid: true,
    addTags: true,
    removeTags: true,
  })
  .extend({ status: z.enum(alongStatuses).optional() });
export type AlongChanges = z.infer<typeof alongChangesSchema>;

export const answerSchema = newMessageSchema.extend({ changes: alongChangesSchema });
export type NewAnswer = z.infer<typeof answerSchema>;

export const mergeSchema = z.object({ intoTicketId: reference('Ticket') });

export const triageRefusals = {
  cannotMerge: { status: 409, code: 'cannot_merge', message: 'These tickets cannot be merged' },
  spam: { status: 409, code: 'ticket_is_spam', message: 'This ticket is spam. Restore it before you reply' },
  notSpam: { status: 409, code: 'not_spam', message: 'Mark the ticket as spam before you block its sender' },
} satisfies Record<string, Reason>;
