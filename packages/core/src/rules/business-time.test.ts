import fc from 'fast-check';
import { expect, it } from 'vitest';
import { weekdays } from '../model/business-hours';
import { day, hour, minute } from '../model/time';
import { businessCalendar } from './business-calendar';
import { countedBy, whenCounted } from './business-time';
import { advanceClocks } from './sla-clocks';
import { timeClock } from './sla-targets';

// Each zone with dates on which its clocks change: at midnight, by half an hour, by two hours, by a whole day.
const changes = {
  UTC: ['2028-02-29'],
  'Asia/Kathmandu': ['2027-12-31'],
  'Pacific/Kiritimati': ['2027-06-01'],
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Africa/Casablanca': ['2025-02-23', '2025-04-06'],
  'Antarctica/Troll': ['2027-03-28', '2027-10-31'],
  'Pacific/Apia': ['2011-12-30'],
};
const places = Object.entries(changes).flatMap(([timeZone, dates]) => dates.map((date) => [timeZone, date]));
const minutesWatched = (5 * day) / minute;
const iso = (instant: number) => new Date(instant).toISOString();

/** What the clock on the wall shows in each minute. It asks Intl, and shares nothing with the code under test. */
function wallClock(timeZone: string, start: number) {
  const options = { weekday: 'long', year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const format = new Intl.DateTimeFormat('en', {
    ...{ ...options, timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  });
  return Array.from({ length: minutesWatched }, (_, index) => {
    const it = Object.fromEntries(format.formatToParts(start + index * minute).map((p) => [p.type, p.value]));
    const date = `${it.year}-${it.month}-${it.day}`;
    return { weekday: it.weekday.toLowerCase(), date, time: `${it.hour}:${it.minute}` };
  });
}

// Clocks change in the small hours, so many openings and closings are put there.
const anyMinute = fc.oneof(
  fc.integer({ min: 0, max: 240 }),
  fc.integer({ min: 0, max: 1440 }),
  fc.constant(1440),
);
const timeOf = (count: number) =>
  [Math.floor(count / 60), count % 60].map((part) => String(part).padStart(2, '0')).join(':');
const ascending = (numbers: number[]) => numbers.toSorted((one, other) => one - other);
const periods = fc.uniqueArray(anyMinute, { maxLength: 6 }).map((edges) => {
  const times = ascending(edges).map(timeOf);
  return times.flatMap((to, index) => (index % 2 ? [{ from: times[index - 1], to }] : []));
});
const weeks = fc
  .record(Object.fromEntries(weekdays.map((name) => [name, periods])))
  .filter((week) => Object.values(week).flat().length > 0);
const watchedMinute = fc.integer({ min: 0, max: minutesWatched - 1 });
const closures = fc.array(fc.record({ minuteIn: watchedMinute, yearly: fc.boolean() }), { maxLength: 2 });
const steps = fc.array(fc.tuple(watchedMinute, fc.constantFrom('open', 'pending', 'resolved')), {
  maxLength: 6,
});

it.each(places)('agrees with a count of every minute in %s around %s', (timeZone, date) => {
  const first = Date.parse(date) - 2 * day;
  const wall = wallClock(timeZone, first);
  const instantOf = (index: number) => iso(first + index * minute);
  const begins = fc.integer({ min: 0, max: 2 * 1440 });

  const property = fc.property(
    weeks,
    closures,
    begins,
    steps,
    fc.nat(),
    (week, closed, begin, moves, pick) => {
      const holidays = closed.map(({ minuteIn, yearly }) => ({
        date: yearly ? `2000${wall[minuteIn].date.slice(4)}` : wall[minuteIn].date,
        name: 'Holiday',
        yearly,
      }));
      const calendar = businessCalendar({ timeZone, week, holidays });
      const statusAt = new Map([...moves, [minutesWatched - 1, 'open']]);

      let status = 'open';
      let clocks = advanceClocks({}, { at: instantOf(begin), status, asked: true });
      const counted = [];
      for (let index = begin; index < minutesWatched; index++) {
        if (statusAt.has(index)) {
          status = statusAt.get(index);
          clocks = advanceClocks(clocks, { at: instantOf(index), status });
        }
        const { weekday, date, time } = wall[index];
        const isHoliday = closed.some(({ minuteIn }) => wall[minuteIn].date === date);
        const isOpen = week[weekday].some(({ from, to }) => from <= time && time < to);
        if (status === 'open' && isOpen && !isHoliday) counted.push(index);
      }

      expect(countedBy(calendar, clocks.resolution, instantOf(minutesWatched))).toBe(counted.length * minute);
      if (counted.length < 5) return;
      const fifth = 1 + (pick % Math.floor(counted.length / 5));
      expect(timeClock(clocks.resolution, 5 * fifth, calendar)).toMatchObject({
        dueAt: instantOf(counted[5 * fifth - 1] + 1),
        warnAt: instantOf(counted[4 * fifth - 1] + 1),
      });
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 100 });
});

const nights = Object.fromEntries(weekdays.map((name) => [name, [{ from: '01:00', to: '04:00' }]]));
const berlin = businessCalendar({ timeZone: 'Europe/Berlin', week: nights, holidays: [] });

it('counts a repeated hour twice and a skipped hour not at all', () => {
  const night = (from, to) =>
    countedBy(berlin, { startedAt: `${from}T12:00:00Z`, pauses: [] }, `${to}T12:00:00Z`);
  expect([night('2027-03-27', '2027-03-28'), night('2027-10-30', '2027-10-31')]).toEqual([
    2 * hour,
    4 * hour,
  ]);
});

it('has no deadline while paused before it, and keeps one that passed before the pause', () => {
  const run = {
    startedAt: '2027-01-06T00:00:00.000Z',
    pauses: [{ from: '2027-01-06T02:00:00.000Z', to: null, reason: 'pending' }],
  };
  expect(whenCounted(berlin, run, 3 * hour)).toBeNull();
  expect(whenCounted(berlin, run, hour)).toBe('2027-01-06T01:00:00.000Z');
});

it('ends a pause no earlier than it began, when a late mail is dated before it', () => {
  const opened = advanceClocks({}, { at: '2027-01-06T00:00:00.000Z', status: 'open', asked: true });
  const paused = advanceClocks(opened, { at: '2027-01-06T02:00:00.000Z', status: 'pending' });
  const { resolution } = advanceClocks(paused, {
    at: '2027-01-06T01:00:00.000Z',
    status: 'open',
    asked: true,
  });
  expect(countedBy(berlin, resolution, '2027-01-06T12:00:00Z')).toBe(3 * hour);
});
