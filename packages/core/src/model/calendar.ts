import { z } from 'zod';
import { instantField, ownIdField, reference, requiredLine, versionField } from './fields';
import { invalidField } from './refusal';
import { day } from './time';

export const calendarLimits = {
  title: 200,
  /** The longest item. It bounds how far back a day's list must look. */
  days: 31,
  onOverview: 3,
};

export const feedLimits = { pastDays: 30, items: 2000, tickets: 500 };

export const calendarItemSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  ownerUid: z.string(),
  title: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  ticketId: z.string().nullable(),
  ticket: z.object({ number: z.int(), subject: z.string() }).nullable(),
  updatedAt: z.string(),
  version: z.int(),
});
export type CalendarItem = z.infer<typeof calendarItemSchema>;

const itemFields = z.object({
  title: requiredLine('Title', calendarLimits.title),
  startAt: instantField,
  endAt: instantField,
  ticketId: reference('Ticket').nullable(),
});

export const newCalendarItemSchema = itemFields.partial({ ticketId: true }).extend({
  id: ownIdField,
});
export type NewCalendarItem = z.infer<typeof newCalendarItemSchema>;

export const calendarItemEditSchema = itemFields.partial().extend({ version: versionField });
export type CalendarItemEdit = z.infer<typeof calendarItemEditSchema>;

/** Apart from the schemas, because an edit may change only one end. */
export function requireSoundTimes({ startAt, endAt }: Pick<CalendarItem, 'startAt' | 'endAt'>): void {
  const length = Date.parse(endAt) - Date.parse(startAt);
  if (length <= 0) throw invalidField('endAt', 'End must be after the start');
  if (length > calendarLimits.days * day)
    throw invalidField('endAt', `An item can last at most ${calendarLimits.days} days`);
}

export const spanQuery = z.object({
  from: instantField.optional().describe('Leaves out what is over by then'),
  to: instantField.optional().describe('Leaves out what comes then or later'),
});
export type SpanQuery = z.infer<typeof spanQuery>;

export const calendarFeedSchema = z.object({
  url: z.string().nullable().describe('Whoever has it can read the feed. Null while the feed is off'),
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
