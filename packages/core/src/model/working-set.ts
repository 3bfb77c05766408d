import { z } from 'zod';
import { contactSchema } from './contact';
import { pageOf } from './page';
import { ticketSchema } from './ticket';
import { timelineItemSchema } from './timeline';

export const workingSetLimits = { own: 1000, others: 200, threadsAtOnce: 25 };

export const workingSetSchema = z.object({
  cursor: z.int(),
  erasedAt: z
    .string()
    .nullable()
    .describe('When a contact was last erased. A device drops what it stored before'),
  tickets: z.array(
    z.object({
      id: z.string(),
      changed: z.boolean().describe('The ticket, its timeline or its contact may differ from the cursor on'),
    }),
  ),
});
export type WorkingSet = z.infer<typeof workingSetSchema>;

/** All that a ticket's screen shows. */
export const threadSchema = z.object({
  ticket: ticketSchema,
  contact: contactSchema,
  timeline: pageOf(timelineItemSchema),
});
export type Thread = z.infer<typeof threadSchema>;
