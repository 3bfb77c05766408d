import { expect, it } from 'vitest';
import { phoneLink } from './phone-link';

it.each([
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(202) 555-0142', 'tel:2025550142'],
  ['+1 202 555 0142 ext. 89', 'tel:+12025550142,89'],
  ['202-555-0142x89', 'tel:2025550142,89'],
  ['+1-202-555-0142;ext=89', 'tel:+12025550142,89'],
  ['202 555 0142 #89', 'tel:2025550142,89'],
])('dials %s as %s', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});
