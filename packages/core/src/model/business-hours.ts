import { z } from 'zod';
import { requiredLine } from './fields';

export const businessHoursLimits = { periodsADay: 4, holidays: 200, holidayName: 80 };

export const weekdays = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof weekdays)[number];

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

const timeField = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, {
  error: 'A time must look like 09:00 or 17:30',
  abort: true,
});

const periodSchema = z.object({ from: timeField, to: timeField }).refine(({ from, to }) => from < to, {
  path: ['to'],
  error: 'Closing must come after opening. For a night shift, close at 24:00 and open the next day at 00:00',
  abort: true,
});
export type Period = z.infer<typeof periodSchema>;

const daySchema = z
  .array(periodSchema)
  .max(businessHoursLimits.periodsADay, `A day can have at most ${businessHoursLimits.periodsADay} periods`)
  .refine(
    (periods) => periods.every(({ from }, index) => from >= (periods[index - 1]?.to ?? from)),
    'The periods of a day must be in order and not overlap',
  );

export const weekSchema = z
  .record(z.enum(weekdays), daySchema)
  .refine((week) => Object.values(week).some((periods) => periods.length > 0), {
    error: 'Business hours need at least one open day',
    abort: true,
  });
export type Week = Record<Weekday, Period[]>;

export const aroundTheClock = Object.fromEntries(
  weekdays.map((weekday) => [weekday, [{ from: '00:00', to: '24:00' }]]),
) as Week;

export function openMinutesAWeek(week: Week): number {
  return Object.values(week)
    .flat()
    .reduce((sum, { from, to }) => sum + minuteOfDay(to) - minuteOfDay(from), 0);
}

export const holidaySchema = z.object({
  date: z.iso.date('A holiday needs a real date, such as 2027-12-25'),
  name: requiredLine('Holiday name', businessHoursLimits.holidayName),
  yearly: z.boolean().describe('It returns on the same day and month every year'),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const holidaysSchema = z
  .array(holidaySchema)
  .max(businessHoursLimits.holidays, `There can be at most ${businessHoursLimits.holidays} holidays`);

/** When a desk is open, by the clock on its wall. */
export interface Schedule {
  timeZone: string;
  week: Week;
  holidays: Holiday[];
}
