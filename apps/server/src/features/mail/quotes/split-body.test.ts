import { describe, expect, it } from 'vitest';
import { plainText } from '@desk/core/rules/rich-text';
import { sanitizeMailHtml } from '../../../html/sanitize-mail';
import { splitBody } from './split-body';

function split(body: string, subject = 'Re: Printer') {
  const [html, text] = body.startsWith('<') ? [body, ''] : ['', body];
  const { newHtml, quotedHtml } = splitBody({
    subject,
    to: ['support@acme.test'],
    text,
    html,
    references: [],
  });
  const seen = (part: string) => plainText(sanitizeMailHtml(part).html).replace(/\s+/g, ' ');
  return { shown: seen(newHtml), folded: quotedHtml && seen(quotedHtml) };
}

const wrote = 'On Tue, 5 Jan 2027 at 10:00, Acme <support@acme.test> wrote:';

describe('quoted history', () => {
  it.each([
    ['Gmail', `New\n\n${wrote}\n\n> Old`],
    [
      'a wrapped attribution',
      'New\n\nOn Tue, 5 Jan 2027 at 10:00, Acme Support Team <\nsupport@acme.test> wrote:\n> Old',
    ],
    ['German', 'New\n\nAm 05.01.27 um 10:00 schrieb Acme:\n> Old'],
    ['French', 'New\n\nLe mar. 5 janv. 2027 à 10:00, Acme a écrit :\n> Old'],
    ['Polish', 'New\n\nwt., 5 sty 2027 o 10:00 Acme <support@acme.test> napisał(a):\n> Old'],
    ['Japanese', 'New\n\n2027年1月5日(火) 10:00 Acme <support@acme.test>:\n> Old'],
    ['Chinese', 'New\n\nAcme <support@acme.test> 于2027年1月5日周二 10:00写道：\n> Old'],
    [
      'Outlook',
      'New\n\n________________\nFrom: Acme\nSent: 5 January 2027 10:00\nTo: Casey\nSubject: Printer\n\nOld',
    ],
    [
      'Outlook in German',
      '<p>New</p><hr><div><b>Von:</b> Acme &lt;support@acme.test&gt;<br><b>Gesendet:</b> Dienstag<br><b>An:</b> Casey</div><p>Old</p>',
    ],
    [
      'Gmail in HTML',
      '<div>New</div><div class="gmail_quote"><div>On 5 Jan 2027, Acme wrote:</div><blockquote class="gmail_quote">Old</blockquote></div>',
    ],
    [
      'Apple Mail',
      '<div>New<br><blockquote type="cite">On 5 Jan 2027, at 10:00, Acme wrote:<br></blockquote></div><blockquote type="cite">Old</blockquote>',
    ],
    [
      'Yahoo',
      '<div>New</div><div class="yahoo_quoted"><div>On Tuesday, 5 January 2027, Acme wrote:</div><div>Old</div></div>',
    ],
    ['an answer below the quote', `${wrote}\n> Old\n\nNew`],
  ])('is folded for %s', (_name, body) => {
    expect(split(body)).toEqual({ shown: 'New', folded: expect.stringMatching(/Old$/) });
  });

  it.each([
    ['answers between quotes', `${wrote}\n> Which model?\nA4.\n> Since when?\nMonday.`],
    ['pasted output', 'It prints this:\n> npm start\n> failed'],
    ["the writer's own indentation", '<p>Steps</p><blockquote>Open the lid</blockquote>'],
    ['a journey', 'Please book\nFrom: Berlin\nTo: Paris\nDate: 3 May 2027, 10:30\nThanks'],
    [
      'answers announced as inline',
      'My answers are below in red.\n\nFrom: a@acme.test\nSent: Monday\nTo: Casey\n\nWhich model? A4',
    ],
    [
      'a forward',
      'See this\n\n---------- Forwarded message ---------\nFrom: a@b.test\nDate: Monday\nSubject: Hi\n\nThe point',
    ],
    ['nothing but a quote', `${wrote}\n> Old`],
  ])('is not seen in %s', (_name, body) => {
    expect(split(body).folded).toBeNull();
  });

  it('leaves a postscript, and text that shares a line with the attribution, in view', () => {
    expect(split(`Regards\n\n${wrote}\n> Old\n\nPS: urgent`).shown).toBe('Regards PS: urgent');
    expect(split(`Thanks, it works! ${wrote}\n> Old`)).toEqual({
      shown: `Thanks, it works! ${wrote}`,
      folded: 'Old',
    });
  });

  it('keeps earlier quotes that were answered, and folds only the last', () => {
    expect(split(`${wrote}\n> Which model?\nA4.\n> Regards, Sam`)).toEqual({
      shown: `${wrote} Which model? A4.`,
      folded: 'Regards, Sam',
    });
  });

  it.each([
    ['[EXTERNAL] FW: Order 5', 'From', 'Sent', 'Subject'],
    ['EXT: [shop] Fwd: Order 5', 'From', 'Sent', 'Subject'],
    ['VS: Order 5', 'Fra', 'Sendt', 'Emne'],
    ['Is this phishing', 'From', 'Sent', 'Subject'],
    ['Re: Missing mail', 'From', 'Date', 'Subject'],
  ])('is not seen in another mail that is passed on under "%s"', (subject, from, sent, about) => {
    const body = `Look\n\n${from}: orders@shop.test\n${sent}: 8 January 2027 9:12\n${about}: Order 5\n\nPay\n\nI did.`;
    expect(split(body, subject).folded).toBeNull();
    expect(split(body, 'Re: Order 5').shown).toBe('Look');
  });

  it('is not seen in headers pasted into a new request', () => {
    const body = 'Is this real?\nFrom: bank@bank.test\nDate: Monday\nSubject: Pay now\n\nI have not paid.';
    expect(split(body, 'Odd mail').folded).toBeNull();
  });
});
