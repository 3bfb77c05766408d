import { colord } from 'colord';
import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { describe, expect, it } from 'vitest';
import { plainText } from '@desk/core/rules/rich-text';
import { sanitizeMailHtml } from './sanitize-mail';

const clean = (html: string) => sanitizeMailHtml(html).html;

describe('colours', () => {
  it.each([
    ['forced black text', '<p style="color:#000">Hi</p>', '<p>Hi</p>'],
    [
      'white text whose fill was a picture',
      '<div style="background:url(red.png);color:white">Hi</div>',
      '<div>Hi</div>',
    ],
    ['a white page', '<div style="background:#fff;color:#222">Hi</div>', '<div>Hi</div>'],
    [
      'white on dark',
      '<div style="background:#123 url(a.png);color:white">Hi</div>',
      '<div style="color:#ffffff;background-color:#112233">Hi</div>',
    ],
    [
      'a dark fill alone',
      '<table><tr><td bgcolor="000080">Hi</table>',
      '<div style="color:#ffffff;background-color:#000080">Hi</div>',
    ],
    [
      'a highlighter',
      '<span style="BACKGROUND: Yellow">Hi</span>',
      '<span style="color:#000000;background-color:#ffff00">Hi</span>',
    ],
    [
      'a link on a fill',
      '<p style="background:black"><a href="https://a.test">Hi</a></p>',
      '<p style="color:#ffffff;background-color:#000000"><a href="https://a.test" style="color:#ffffff">Hi</a></p>',
    ],
    [
      'answers in red',
      '<font color="#c00000">Yes <b style="color:black">no</b></font>',
      '<span class="ink-red">Yes <b class="ink-plain">no</b></span>',
    ],
  ])('handles %s', (_, given, expected) => expect(clean(given)).toBe(expected));

  it('never leaves a colour without its partner, however they nest', () => {
    const colour = fc.option(
      fc.integer({ min: 0, max: 0xffffff }).map((it) => `#${it.toString(16).padStart(6, '0')}`),
      { freq: 2 },
    );
    const layers = fc.array(fc.tuple(colour, colour), { maxLength: 40 });
    fc.assert(
      fc.property(layers, (pairs) => {
        const open: { text?: string; fill?: string }[] = [{}];
        new Parser({
          onopentag: (_, { style = '' }) =>
            open.push({
              text: /^color:(#\w+)/.exec(style)?.[1] ?? open.at(-1)!.text,
              fill: /background-color:(#\w+)/.exec(style)?.[1] ?? open.at(-1)!.fill,
            }),
          onclosetag: () => open.pop(),
          ontext() {
            const { text, fill } = open.at(-1)!;
            if (text || fill) expect(colord(text!).contrast(fill!)).toBeGreaterThanOrEqual(4.5);
            expect(Boolean(text)).toBe(Boolean(fill));
          },
        }).end(
          clean(pairs.map(([text, fill]) => `<div style="color:${text};background:${fill}">x`).join('')),
        );
      }),
      { seed: 6 },
    );
  });
});

describe('images', () => {
  it('ties an embedded one to its attachment, once however often it is shown', () => {
    const embedded = new Map([
      ['logo@mail', 'first'],
      ['unused', 'second'],
    ]);
    expect(
      sanitizeMailHtml(
        '<img src="cid:logo@mail" width=80><img src="CID:logo%40mail"><img src="cid:lost" alt="Chart">',
        embedded,
      ),
    ).toEqual({
      html: '<img data-attachment="first" alt="" width="80" /><img data-attachment="first" alt="" />[Chart]',
      inlineIds: ['first'],
    });
  });

  it('disarms a remote one and drops a tracking pixel', () => {
    expect(
      clean(
        '<img src="//a.test/b.png" srcset="//a.test/c.png" alt="B"><img src="https://a.test/t" width=1 height=1>',
      ),
    ).toBe('<img data-remote="https://a.test/b.png" alt="B" />');
  });

  it("lets no mail name another message's file", () => {
    const { html, inlineIds } = sanitizeMailHtml(
      '<img data-attachment="note"><img src="/api/attachments/note">&lt;img data-attachment="note"',
    );
    expect(inlineIds).toEqual([]);
    expect(html).not.toContain('<img');
  });
});

describe('tables', () => {
  it('keeps figures in their columns', () => {
    expect(
      clean(
        '<table width=1400><caption>Sums</caption><tr><th rowspan=2>a<td colspan=2>b<tr><td>c<td>d</table>',
      ),
    ).toBe(
      '<div>Sums</div><table><tr><th>a</th><td colspan="2">b</td></tr><tr><td></td><td>c</td><td>d</td></tr></table>',
    );
  });

  it('unwraps the ones that only arrange the page', () => {
    expect(
      clean(
        '<table><tbody><tr><td><table><tr><td>Left</td><td>Right</td></tr></table></td></tr></tbody></table>',
      ),
    ).toBe('<div>Left</div><div>Right</div>');
  });
});

describe('anything a sender writes', () => {
  it('keeps words and links, and makes bare addresses links', () => {
    const html = clean(
      '<head><title>No</title><style>p{}</style></head><h5>Caf&eacute;</h5><p style="display:none">No</p>1 &lt; 2, see https://a.test/?a&amp;b. <a href="/admin">Here</a>',
    );
    expect(plainText(html)).toBe('Café\n1 < 2, see https://a.test/?a&b. Here');
    expect(html.match(/href="[^"]*"/g)).toEqual(['href="https://a.test/?a&amp;b"']);
  });

  it('leaves one empty line at most, and none at the ends', () => {
    const empty = '<p><span>&nbsp;</span></p><div><br></div>';
    expect(
      clean(`<br>${empty}<p>a<br><br><br><br>b&nbsp;<b>&nbsp;</b>c</p>${empty}<p>d<br></p>${empty}`),
    ).toBe('<p>a<br /><br />b\u00a0<b>\u00a0</b>c</p><p>\u00a0</p><p>d</p>');
  });

  it('turns back to left-to-right inside columns that were only reversed for layout', () => {
    expect(clean('<div dir="ltr"><div style="direction:rtl"><p dir="LTR">+1 555</p></div></div>')).toBe(
      '<div dir="rtl"><p dir="ltr">+1 555</p></div>',
    );
  });

  it('loses no word to depth or length', () => {
    const words = Array.from({ length: 60_000 }, (_, index) => `w${index}`);
    expect(plainText(clean(words.map((word) => `<div>${word}`).join(''))).split('\n')).toEqual(words);
  });

  it('leaves nothing that runs, fetches or covers the page', () => {
    const piece = fc.constantFrom(
      ...'script style svg math iframe form object base link meta video template noscript table td a img p textarea xmp constructor'
        .split(' ')
        .flatMap((tag) => [`<${tag} `, `</${tag}>`]),
      ...[
        '>',
        '/>',
        '"',
        "'",
        '<!--',
        '-->',
        '<![CDATA[',
        '&lt;',
        '\0',
        'text ',
        'onerror=run() ',
        'class=button ',
        'id=root ',
      ],
      ...[
        'href="java\tscript:run()" ',
        'href=https://a.test ',
        'src=https://a.test/a ',
        'background=https://a.test/a ',
        'src="data:image/svg+xml;base64,AA" ',
      ],
      'style="position:fixed;color:red;background:#000 url(https://a.test/a)" ',
    );
    const allowed: Record<string, RegExp> = {
      href: /^https:/,
      'data-remote': /^https:/,
      alt: /^/,
      class: /^ink-\w+$/,
      style: /^((background-)?color:#\w{6};?)+$/,
    };
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
        new Parser({
          onopentag(tag, attributes) {
            expect(tag).toMatch(/^(a|br|div|img|p|span|table|td|tr)$/);
            for (const [name, value] of Object.entries(attributes))
              expect(value).toMatch(allowed[name] ?? /(?!)/);
          },
        }).end(clean(pieces.join('')));
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
