import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mailLimits } from '@desk/core/model/mail';
import { isRefusal } from '@desk/core/model/refusal';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import { searchTerms, wordsOf } from '@desk/core/rules/search-words';
import { readConfig } from '../../../apps/server/src/config/config';
import { splitBody } from '../../../apps/server/src/features/mail/quotes/split-body';
import { deliveryReportOf } from '../../../apps/server/src/features/mail/reading/delivery-report';
import { readSamlMetadata } from '../../../apps/server/src/features/providers/saml-metadata';
import { sanitizeRichText } from '../../../apps/server/src/html/sanitize';
import { sanitizeMailHtml } from '../../../apps/server/src/html/sanitize-mail';
import { damaged, hostileText, runs } from './hostile';
import { crowdedXml, html, htmlPieces, samlMetadata, textPieces, xmlPieces } from './samples';

const reportPieces = [
  'Action: failed\n',
  'Final-Recipient: rfc822;',
  'Diagnostic-Code: ',
  'Message-ID: <',
  '550 ',
  '\n ',
  ...textPieces,
];
const reply = { subject: 'Re: Jam', references: ['<0@a.test>'], text: '', html: '' };
const statusPart = (text) => ({
  mimeType: 'message/delivery-status',
  content: new TextEncoder().encode(text).buffer,
});
const hasNoScript = (safe) => expect(safe).not.toMatch(/<(script|style|svg|constructor)/i);

// Each is given any text at all, and checks what must hold of the result.
const parsers = {
  'quotes in text': [
    textPieces,
    (text) => expect(splitBody({ ...reply, text }).newHtml).toBeTypeOf('string'),
  ],
  'quotes in HTML': [
    [...htmlPieces, ...textPieces],
    (html) => expect(splitBody({ ...reply, html }).newHtml).toBeTypeOf('string'),
  ],
  'mail HTML': [htmlPieces, (html) => hasNoScript(sanitizeMailHtml(html).html)],
  "an agent's HTML": [htmlPieces, (html) => hasNoScript(sanitizeRichText(html))],
  'text and HTML, each to the other': [
    [...htmlPieces, ...textPieces],
    (text) => hasNoScript(textToHtml(plainText(text) + text)),
  ],
  'search words': [
    [...textPieces, '漢', '\u0301', '+1 ('],
    (text) => expect([...wordsOf(text), ...searchTerms(text).flat()]).not.toContain(''),
  ],
  'delivery reports': [
    reportPieces,
    (text) => {
      for (const attachments of [[], [statusPart(text)]])
        expect(deliveryReportOf({ headers: [], text, attachments }).action).toMatch(
          /^(failed|delayed|delivered)$/,
        );
    },
  ],
};

describe.each(Object.entries(parsers))('%s', (_name, [pieces, check]) => {
  it('bears any jumble of its own syntax', () => {
    const jumble = fc.string({
      unit: fc.oneof(fc.constantFrom(...pieces), fc.constantFrom(...pieces), hostileText),
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.oneof(jumble, damaged([html], pieces).map(String)), (text) => void check(text)),
      runs(400),
    );
  });

  // At this length, a parser that recurses overflows its stack, and one that backtracks never ends.
  it('bears each piece repeated to the length of a whole message', () => {
    for (const piece of pieces) {
      check(`a${piece.repeat(mailLimits.shown / 3 / piece.length)}b`);
    }
  });
});

it('SAML metadata is read, or refused with the reason', async () => {
  const read = (xml) => readSamlMetadata(readConfig({}), `<!---->${xml}`.replace('<!----><?', '<?'));
  expect(await read(samlMetadata)).toMatchObject({ entityId: 'https://idp.test' });
  const check = (xml) =>
    read(String(xml)).then(
      ({ certificates }) => void expect(certificates).toContain('BEGIN CERTIFICATE'),
      (error) => void expect(isRefusal(error) ? error.status : error).toBe(400),
    );
  await fc.assert(fc.asyncProperty(damaged([samlMetadata], xmlPieces), check), runs(500));
  for (const xml of crowdedXml) {
    await check(xml);
  }
});
