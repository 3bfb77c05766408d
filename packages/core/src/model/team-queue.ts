import { z } from 'zod';

/** Counting stops here, so that a large backlog costs no more to show than a small one. */
export const teamQueueLimits = { count: 500 };

const count = z.int().describe(`${teamQueueLimits.count} stands for that many or more`);

const loadSchema = z.object({
  assigneeUid: z.string().nullable().describe('Null for the unassigned tickets'),
  active: count.describe('New and open tickets'),
  pending: count,
  overdue: count,
  dueSoon: count.describe('Due soon, and not yet overdue'),
  waitingSince: z.string().nullable().describe('When the oldest unanswered message came'),
});
export type Load = z.infer<typeof loadSchema>;

export const teamQueueSchema = z.object({ unassigned: loadSchema, members: z.array(loadSchema) });
export type TeamQueue = z.infer<typeof teamQueueSchema>;
