import { z } from 'zod';
import { reference, timeZoneField } from './fields';

export const reportLimits = { usualDays: 30, periods: 400, years: 10 };

export const intervals = ['day', 'week', 'month'] as const;
export type Interval = (typeof intervals)[number];

function dateField(label: string): z.ZodType<string, string> {
  const message = `${label} must be a date such as 2027-01-31`;
  return z.iso.date({ error: message, abort: true }).regex(/^[12]/, message);
}

export const reportQuerySchema = z.object({
  from: dateField('From')
    .optional()
    .describe(`The first day; by default the range is ${reportLimits.usualDays} days`),
  to: dateField('To').optional().describe('The last day; today by default, and at the latest'),
  interval: z.enum(intervals).optional().describe('By default it suits the range. Weeks start on Monday'),
  timeZone: timeZoneField.optional().describe("Where the days are; the workspace's zone by default"),
  agentUid: reference('Agent').optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const timesSchema = z.object({
  count: z.int(),
  medianSeconds: z.int().nullable(),
  p90Seconds: z.int().nullable(),
});
export type Times = z.infer<typeof timesSchema>;

const figuresSchema = z.object({
  created: z.int(),
  resolved: z.int(),
  backlog: z.int().describe('Unresolved at the end'),
  firstReply: timesSchema.describe('Of the tickets created'),
  resolution: timesSchema.describe('Of the tickets resolved'),
  sla: z.object({ met: z.int(), missed: z.int() }).describe('Reply and resolution targets that ended'),
  ratings: z.object({ good: z.int(), bad: z.int() }),
});
export type Figures = z.infer<typeof figuresSchema>;

export const reportSchema = z.object({
  from: z.string(),
  to: z.string(),
  interval: z.enum(intervals),
  timeZone: z.string(),
  total: figuresSchema,
  periods: z.array(figuresSchema.extend({ from: z.string(), to: z.string() })),
  agents: z.array(
    figuresSchema.extend({
      uid: z
        .string()
        .nullable()
        .describe('Null for what is unassigned, or was done by someone who is no member'),
      name: z.string(),
    }),
  ),
});
export type Report = z.infer<typeof reportSchema>;

/** The whole percentage that `part` is of both. One miss is never rounded away. Null with nothing to judge. */
export function percentOf(part: number, rest: number): number | null {
  if (part + rest === 0) return null;
  return Math.min(Math.round((100 * part) / (part + rest)), rest > 0 ? 99 : 100);
}

export function reportFileName({ from, to }: Report): string {
  return `report-${from}-to-${to}.csv`;
}
