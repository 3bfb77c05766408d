import { expect, it } from 'vitest';
import type { ItemKind, TimelineItem } from '../model/timeline';
import { leakIn } from './leak-guard';
import { textToHtml } from './rich-text';

const item = (kind: ItemKind, text: string, more: Partial<TimelineItem> = {}) =>
  ({ kind, authorName: 'Lena', bodyHtml: textToHtml(text), event: null, ...more }) as TimelineItem;
const secret = 'We can go as low as 40% off if they threaten to leave';
const note = item('internal_note', `Finance says: ${secret}. Keep it quiet.`);

it.each([
  [`<p>Hello Casey. ${secret}!</p>`, secret],
  [
    '<p>WE CAN GO <b>as lów</b> as 40 % off,</p><p>if they threaten</p>',
    'WE CAN GO as lów as 40 % off,\nif they threaten',
  ],
])('finds a passage of a note in %s', (reply, passage) => {
  expect(leakIn(reply, [note])).toEqual({ authorName: 'Lena', passage });
});

it('lets a few common words through', () => {
  expect(
    leakIn('<p>We can go ahead if they agree. Keep it up!</p>', [note, item('internal_note', 'agree')]),
  ).toBeUndefined();
});

it('finds a short note that is repeated whole', () => {
  expect(leakIn('<p>See canary 71 here</p>', [item('internal_note', 'CANARY-71')])?.passage).toBe(
    'canary 71',
  );
});

it('finds a passage in a script without spaces', () => {
  const text = 'このお客様は以前にも返金を要求しているので今回は慎重に対応してください';
  expect(leakIn(textToHtml(`こんにちは。${text}`), [item('internal_note', `${text}。以上`)])?.passage).toBe(
    text,
  );
});

it('guards resolution notes and notes that are not sent yet', () => {
  const resolved = item('event', '', { event: { type: 'status', to: 'resolved', note: secret } });
  expect(leakIn(textToHtml(secret), [resolved])?.passage).toBe(secret);
  expect(leakIn(textToHtml(secret), [], [note])?.passage).toBe(secret);
});

it.each(['customer_message', 'agent_reply'] as const)(
  'does not guard what a %s has already shown',
  (kind) => {
    expect(leakIn(textToHtml(secret), [item(kind, secret), note])).toBeUndefined();
  },
);
