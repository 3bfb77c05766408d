import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bestPassage, splitAtMatches } from './passages';
import { textToHtml } from './rich-text';
import { searchTerms } from './search-words';

const termsOf = (query) => searchTerms(query)[0] ?? [];
const marked = (text, query) =>
  splitAtMatches(text, termsOf(query))
    .map(({ text: part, matches }) => (matches ? `[${part}]` : part))
    .join('');
const passageIn = (text, query) =>
  bestPassage(
    [
      {
        id: 'i',
        ticketId: 't',
        kind: 'agent_reply',
        authorName: 'Sam',
        bodyHtml: textToHtml(text),
        event: null,
      },
    ],
    termsOf(query),
  )?.passage.text;

it.each([
  ['Reprint the Printer', 'print', 'Reprint the [Print]er'],
  ['Große Straße 5', 'strasse 5', 'Große [Straße] [5]'],
  ['Cafe\u0301 crème', 'café creme', '[Cafe\u0301] [crème]'],
  ['我的打印机坏了', '打印机', '我的[打印机]坏了'],
  ['프린터가 고장', '프린터', '[프린터]가 고장'],
  ['👩‍💻 wi-fi', 'wi-fi', '👩‍💻 [wi]-[fi]'],
])('marks %s for %s', (text, query, expected) => expect(marked(text, query)).toBe(expected));

it('loses no character of the text that it marks', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(
      text,
      text,
      (shown, query) =>
        splitAtMatches(shown, termsOf(query))
          .map((part) => part.text)
          .join('') === shown,
    ),
    { seed: 7 },
  );
});

it('keeps the match near the start of a short passage, wherever it stood', () => {
  fc.assert(
    fc.property(
      fc.nat(900),
      fc.constantFrom(['word ', 'zeppelin '], ['好', '打印机']),
      (before, [filler, wanted]) => {
        const passage = passageIn(filler.repeat(before) + wanted + filler.repeat(200), wanted);
        expect(passage.indexOf(wanted)).toBeGreaterThanOrEqual(0);
        expect(passage.indexOf(wanted)).toBeLessThanOrEqual(25);
        expect(passage.length).toBeLessThanOrEqual(142);
      },
    ),
    { seed: 7, examples: [[299, ['好', '打印机']]] },
  );
});
