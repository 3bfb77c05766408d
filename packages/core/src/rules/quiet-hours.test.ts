import { expect, it } from 'vitest';
import { isQuiet } from './quiet-hours';

it.each([
  ['22:00', '07:00', 'UTC', '2027-01-06T21:59:59Z', false],
  ['22:00', '07:00', 'UTC', '2027-01-06T22:00:00Z', true],
  ['22:00', '07:00', 'UTC', '2027-01-07T00:00:00Z', true],
  ['22:00', '07:00', 'UTC', '2027-01-07T07:00:00Z', false],
  ['00:00', '01:00', 'UTC', '2027-01-07T00:30:00Z', true],
  ['12:00', '13:00', 'Asia/Kathmandu', '2027-01-07T06:15:00Z', true],
  ['12:00', '13:00', 'Asia/Kathmandu', '2027-01-07T07:15:00Z', false],
  // The clocks go forward that night, and 07:00 comes an hour sooner.
  ['22:00', '07:00', 'Europe/Berlin', '2027-03-27T05:30:00Z', true],
  ['22:00', '07:00', 'Europe/Berlin', '2027-03-28T05:30:00Z', false],
  [null, null, 'UTC', '2027-01-07T00:00:00Z', false],
])('%s to %s in %s, at %s: %s', (quietStart, quietEnd, timeZone, instant, quiet) => {
  expect(isQuiet({ quietStart, quietEnd, timeZone }, instant)).toBe(quiet);
});
