import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';
import { importContent, mboxOf } from '../../../apps/server/src/testing/imports';
import { teamDesk } from '../../../apps/server/src/testing/team';
import { crashesIn, faultsInShowing } from './after-import';
import { damaged, sampler, withOneWrongValue } from './hostile';
import { mailPieces, mails } from './samples';
import { keepOffTheNetwork } from './watch';

vi.setConfig({ testTimeout: 600_000 });
beforeEach(keepOffTheNetwork);

const at = '2026-03-01T10:00:00Z';
const zendesk = (id) => ({
  users: [
    {
      id,
      name: 'Ann',
      email: `ann${id}@customer.test`,
      role: 'end-user',
      phone: '+1 555 0100',
      organization_id: 1,
    },
  ],
  tickets: [
    {
      id,
      subject: 'Jam',
      description: 'Help',
      status: 'open',
      priority: 'high',
      requester_id: id,
      assignee_id: 2,
      tags: ['a'],
      created_at: at,
      updated_at: at,
      due_at: at,
      comments: [
        {
          id,
          author_id: id,
          html_body: '<p>Help</p>',
          public: true,
          created_at: at,
          attachments: [{ file_name: 'a.txt', size: 1, content_url: 'https://a.test/a' }],
        },
      ],
    },
  ],
  articles: [{ id, title: 'Jams', body: '<p>Pull</p>', draft: false, section_id: 1, updated_at: at }],
});
const freshdesk = (id) => [
  {
    id,
    subject: 'Jam',
    description: '<p>Help</p>',
    status: 2,
    priority: 1,
    source: 1,
    cc_emails: ['bo@customer.test'],
    requester_id: id,
    requester: { id, name: 'Ann', email: 'ann@customer.test' },
    created_at: at,
    due_by: at,
    conversations: [{ id, body: '<p>Hi</p>', private: false, incoming: false, user_id: 2, created_at: at }],
  },
];
const asJson = (records) =>
  fc.noBias(fc.integer({ min: 1, max: 1e6 })).chain((id) =>
    fc.oneof(
      { weight: 3, arbitrary: withOneWrongValue(records(id)).map((value) => JSON.stringify(value) ?? '') },
      {
        weight: 1,
        arbitrary: damaged([JSON.stringify(records(id), null, 1)], ['"', '{', '[', '\\', '\n']),
      },
    ),
  );

const sheet =
  'Name,E-mail 1 - Value,Phone,Company\r\n"Lee, Ann",ann@customer.test,+1 555 0100,"A ""B""\nC"\r\nBo,bo@customer.test,,\r\n';
const card = (version, name) =>
  `BEGIN:VCARD\r\nVERSION:${version}\r\n${name}\r\nitem1.EMAIL;TYPE=pref:cy@customer.test\r\nTEL;VALUE=uri:tel:+1-555-0100\r\nORG:A\\, B;Sales\r\nEND:VCARD\r\n`;

const formats = {
  CSV: damaged(
    [sheet, sheet.replaceAll(',', ';'), Buffer.from(`\ufeff${sheet}`, 'utf16le')],
    ['"', ',', '\r', '\n', '\t', 'sep=;\n'],
  ),
  vCard: damaged(
    [
      card('2.1', 'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:M=FCl=\r\nler;Cy'),
      card('4.0', 'FN:Cy\r\n Young'),
    ],
    ['=', '=\r\n', '=00', '\r\n ', ';CHARSET=x', ':', '\\', 'BEGIN:VCARD\r\n'],
  ),
  mbox: damaged(
    [mboxOf(mails.map((mail) => Buffer.from(mail)))],
    [
      '\nFrom a Mon Jan  1 00:00:00 0000\n',
      'Date: 1 Jan 275761 00:00 +9999\n',
      'Content-Length: -1\n',
      ...mailPieces,
    ],
  ),
  Zendesk: asJson(zendesk),
  Freshdesk: asJson(freshdesk),
};

it.each(Object.keys(formats))('a damaged %s file is imported, or refused with the reason', async (format) => {
  const test = await teamDesk();
  const files = Object.fromEntries(
    sampler()(formats[format], 120).map((content, number) => [`file ${number}`, content]),
  );
  // With an encoding, damaged bytes get as far as the parsers.
  const report = await importContent(test, files, { encoding: 'windows-1252' });
  expect([...crashesIn(report), ...(await faultsInShowing(test, test.admin))]).toEqual([]);
  expect(Object.values(report.counts).some(({ added }) => added > 0)).toBe(true);
});
