import { z } from 'zod';
import { holidaySchema, holidaysSchema, openMinutesAWeek, weekSchema } from './business-hours';
import { versionField } from './fields';
import { priorities } from './ticket';

export const slaLimits = {
  /** The share of a target's time after which its warning comes. */
  warnAt: 0.8,
  /** A deadline is found by walking the calendar, so a target must end within this many weeks of open hours. */
  weeks: 104,
};

export const targetKinds = ['reply', 'resolution'] as const;
export type TargetKind = (typeof targetKinds)[number];

const minutesField = z
  .int('A target must be a whole number of minutes')
  .min(1, 'A target must be at least one minute')
  .nullable()
  .describe('Business minutes; null for no target');

export const slaPolicySchema = z
  .object({
    enabled: z.boolean(),
    targets: z.record(z.enum(priorities), z.record(z.enum(targetKinds), minutesField)),
    week: weekSchema,
    holidays: holidaysSchema,
    version: versionField,
  })
  .superRefine(({ targets, week }, context) => {
    const most = openMinutesAWeek(week) * slaLimits.weeks;
    const message = `A target must end within ${slaLimits.weeks} weeks of these business hours`;
    for (const priority of priorities) {
      for (const kind of targetKinds) {
        const path = ['targets', priority, kind];
        if ((targets[priority][kind] ?? 0) > most) context.addIssue({ code: 'custom', path, message });
      }
    }
  });
export type SlaPolicy = z.infer<typeof slaPolicySchema>;

const officeHours = [{ from: '09:00', to: '17:00' }];

export const defaultSlaPolicy: SlaPolicy = {
  enabled: true,
  targets: {
    urgent: { reply: 60, resolution: 8 * 60 },
    high: { reply: 4 * 60, resolution: 16 * 60 },
    normal: { reply: 8 * 60, resolution: 40 * 60 },
    low: { reply: 16 * 60, resolution: 80 * 60 },
  },
  week: {
    monday: officeHours,
    tuesday: officeHours,
    wednesday: officeHours,
    thursday: officeHours,
    friday: officeHours,
    saturday: [],
    sunday: [],
  },
  holidays: [],
  version: 1,
};

/** `waived` is for a clock that ended with nothing to judge: it had no target, or no reply was needed. */
export const clockStates = ['running', 'paused', 'met', 'missed', 'waived'] as const;
export type ClockState = (typeof clockStates)[number];

export const pauseSchema = z.object({
  from: z.string(),
  to: z.string().nullable().describe('Null while it lasts'),
  reason: z.enum(['pending', 'resolved']),
});
export type Pause = z.infer<typeof pauseSchema>;

const clockAccountSchema = z.object({
  kind: z.enum(targetKinds),
  state: z.enum(clockStates),
  targetMinutes: z.int(),
  countedMinutes: z.int().describe('Business minutes so far, without pauses'),
  startedAt: z.string(),
  dueAt: z.string().nullable().describe('Null when the clock stopped before its deadline was known'),
  endedAt: z.string().nullable(),
  pauses: z.array(pauseSchema),
  holidays: z.array(holidaySchema.pick({ date: true, name: true })).describe('Those that the clock skips'),
});
export type ClockAccount = z.infer<typeof clockAccountSchema>;

export const slaAccountSchema = z.object({
  clocks: z.array(clockAccountSchema).describe('The latest reply target and the resolution target'),
  timeZone: z.string(),
  week: weekSchema,
  openNow: z.boolean(),
  asOf: z.string(),
});
export type SlaAccount = z.infer<typeof slaAccountSchema>;
