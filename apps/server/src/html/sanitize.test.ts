import { expect, it } from 'vitest';
import { sanitizeRichText } from './sanitize';

it.each([
  ['https://x.test/?a&amp;id=1', 'https://x.test/?a&amp;id=2', 'https://x.test/?a&amp;id=2'],
  ['http://www.x.test/1', 'www.x.test/2', 'http://www.x.test/2'],
  ['mailto:kim@x.test', 'kay@x.test', 'mailto:kay@x.test'],
  ['https://x.test/long/path', 'https://x.test/lo…', 'https://x.test/long/path'],
  ['https://www.x.test/help', 'www.x.test', 'https://www.x.test/help'],
  ['https://x.test/', 'javascript:alert(1)', 'https://x.test/'],
  ['https://x.test/', 'https://x.test/"onclick="a', 'https://x.test/'],
])('leads a link to %s that reads %s to %s', (href, text, expected) => {
  expect(sanitizeRichText(`<a href="${href}">${text}</a>`)).toBe(`<a href="${expected}">${text}</a>`);
});
