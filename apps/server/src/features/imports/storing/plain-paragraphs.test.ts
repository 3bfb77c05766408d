import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plainText } from '@desk/core/rules/rich-text';
import { sanitizeMailHtml } from '../../../html/sanitize-mail';
import { plainParagraphs } from './plain-paragraphs';

it('gives the words that the sanitizer gives, in no other tags than its own', () => {
  const pieces = [
    '<p>',
    '</p>',
    '<div dir="auto">',
    '</div>',
    '<br>',
    'a',
    ' b ',
    '&lt;',
    '&amp;',
    '<',
    'script>',
    '<p onclick="x">',
    '&eacute;',
    '"',
  ];
  const samples = fc
    .sample(fc.array(fc.constantFrom(...pieces), { maxLength: 8 }), { seed: 8, numRuns: 1000 })
    .map((it) => it.join(''));
  const taken = samples.filter((html) => plainParagraphs(html) !== undefined);
  expect(taken.length).toBeGreaterThan(200);
  const letters = (html) => plainText(html).replace(/\s/g, '');
  for (const html of taken) {
    expect(plainParagraphs(html).replace(/<\/?p>|<br>/g, '')).not.toMatch(/[<>]/);
    expect(letters(plainParagraphs(html))).toBe(letters(sanitizeMailHtml(html).html));
  }
});
