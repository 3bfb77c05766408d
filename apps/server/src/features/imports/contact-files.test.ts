import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { csvFile } from '../../csv/write-csv';
import { contactRows, importContent } from '../../testing/imports';
import { addContact, teamDesk } from '../../testing/team';

const clean = [
  ['José García', 'jose@example.com', '+34 91 123 45 67', 'Café, Bar & Co'],
  ['Zoë Müller', 'zoe@example.com', null, 'Two Lines'],
];
const sheet = (separator = ',', titles = ['Name', 'Email', 'Phone', 'Company']) =>
  [
    titles,
    ['José García', 'jose@example.com', '+34 91 123 45 67', '"Café, Bar & Co"'],
    ['Zoë Müller', 'zoe@example.com', '', '"Two\nLines"'],
  ]
    .map((cells) => `${cells.join(separator)}\n`)
    .join('');

describe('a contact sheet', () => {
  it.each(
    Object.entries({
      'with a byte order mark, semicolons and CRLF': `\ufeff${sheet(';').replaceAll('\n', '\r\n')}`,
      'in UTF-16 without a byte order mark': iconv.encode(sheet(), 'utf-16be'),
      'in UTF-16 with tabs': iconv.encode(sheet('\t'), 'utf-16le', { addBOM: true }),
      'with a sep line': `sep=|\n${sheet('|')}`,
      'with old Macintosh line endings': sheet().replaceAll('\n', '\r'),
      'under a title, with empty rows': `Customers, by name\n;;;\n\n${sheet(';').replace('\nZoë', '\n;;;\nZoë')}\n\n`,
      "with a shop's titles": sheet(',', [
        'Billing Name',
        'Email',
        'Default Address Phone',
        'Billing Company',
      ]),
      'with other titles': sheet(', ', ['FULL_NAME', 'E-Mail-Adresse', 'Téléphone', 'Organization 1 - Name']),
    }),
  )('%s gives the same contacts', async (_, content) => {
    const test = await teamDesk();
    const { notices } = await importContent(test, { 'people.txt': content });
    expect([await contactRows(test), notices]).toEqual([clean, []]);
  });

  it('without titles, or with unknown ones, is read by its cells', async () => {
    const test = await teamDesk();
    const { notices } = await importContent(test, {
      'a.csv': 'Ann Lee,ann@example.com\n',
      'b.csv': 'Wer;Wo\nDi;none\nBo Ek;bo@example.com\nBo;bo@example.com\n',
      'c.csv': 'Cy <cy@example.com>\n',
    });
    expect((await contactRows(test)).map(([name]) => name)).toEqual(['Ann Lee', 'Bo Ek', 'Cy']);
    expect(notices[0]).toMatchObject({ outcome: 'skipped', file: 'b.csv', record: 'row 2' });
  });

  it.each([
    ['Name,Surname', 'Maximilian,Max', 'Maximilian Max'],
    ['Nombre,Apellidos', 'José,Muñoz García', 'José Muñoz García'],
    ['Cognome,Nome', 'Rossi,Mario', 'Mario Rossi'],
    ['Name,Vorname', 'Annen,Anne', 'Anne Annen'],
    ['Name,Last name', '"Lee, Ann",LEE', 'Lee, Ann'],
    ['氏名,姓', '山田太郎,山田', '山田太郎'],
    ['Adı,Soyadı', 'Ayşe,Yılmaz', 'Ayşe Yılmaz'],
    ['이름,회사', '김민수,한빛', '김민수'],
  ])('with the columns %s gives the whole name', async (titles, cells, name) => {
    const test = await teamDesk();
    const { notices } = await importContent(test, { 'a.csv': `${titles},Email\n${cells},a@example.com\n` });
    expect([(await contactRows(test))[0]?.[0], notices]).toEqual([name, []]);
  });

  it.each(['4.47946E+11', '"4,47946e+11"'])(
    'leaves out a phone number that was rounded to %s',
    async (phone) => {
      const test = await teamDesk();
      const { notices } = await importContent(test, {
        'a.csv': `Name,Email,Phone\nAnn,a@example.com,${phone}\n`,
      });
      expect(await contactRows(test)).toEqual([['Ann', 'a@example.com', null, null]]);
      expect(notices).toMatchObject([{ reason: expect.stringContaining('a spreadsheet has rounded it') }]);
    },
  );

  it('says what to do where several columns could hold the names', async () => {
    const test = await teamDesk();
    const { notices } = await importContent(test, { 'a.csv': 'Ann Lee,ann@example.com,Acme Inc\n' });
    expect(notices).toMatchObject([{ reason: expect.stringContaining('title it “Name”') }]);
  });

  const farDown = (name) => `Email,Name\n${`${','.repeat(300)}\n`.repeat(900)}last@example.com,${name}`;

  it.each([
    ['windows-1252', 'Seán O’Brien'],
    ['windows-1252', 'Þórður Guðnason'],
    ['windows-1257', 'Jānis Bērziņš'],
    ['windows-1250', 'Petr Černý'],
    ['windows-1251', 'Иван Петров'],
    ['shift_jis', '山田 太郎'],
    ['shift_jis', '佐藤 花子'],
    ['gbk', '王伟'],
    ['euc-kr', '김민수'],
    ['windows-1253', 'Μαρία'],
    ['windows-1255', 'דוד כהן'],
    ['windows-1250', 'Paweł Nowak'],
    ['windows-1250', 'Jiří Dvořák'],
    ['windows-1254', 'Ayşe Yılmaz'],
    ['macintosh', 'René Müller'],
    ['cp850', 'Jürgen Müller'],
    ['windows-1252', 'René'],
  ])('in %s is refused until its encoding is named, and then spells %s', async (encoding, name) => {
    const test = await teamDesk();
    const content = {
      'short.csv': iconv.encode(`Name,Email\n${name},a@example.com\n`, encoding),
      'long.csv': iconv.encode(farDown(name), encoding),
    };
    const refused = { problem: expect.stringMatching(/not UTF-8 where it has “.+”.*name its encoding/) };
    expect((await importContent(test, content)).files).toMatchObject([refused, refused]);
    expect(await contactRows(test)).toEqual([]);

    await importContent(
      test,
      { ...content, 'unicode.csv': 'Name,Email\nZoë,zoe@example.com\n' },
      { encoding },
    );
    expect((await contactRows(test)).map(([it]) => it)).toEqual([name, name, 'Zoë']);
  });

  it('that turns from UTF-8 to another encoding is refused', async () => {
    const test = await teamDesk();
    const content = Buffer.concat([
      Buffer.from(`Zoë\n${farDown('')}`),
      iconv.encode('Müller\n', 'windows-1252'),
    ]);
    expect((await importContent(test, { 'a.csv': content })).files[0].problem).toContain('reads “Müller”');
  });

  it('merges addresses that differ in case, keeps two people on one phone, and names the bad row', async () => {
    const test = await teamDesk();
    const rows = [
      'Name,Email,Phone',
      'Buyer,Buyer@example.com,',
      'Again,buyer@example.com,555 0100',
      `${'n'.repeat(130)},twin@example.com,555 0100`,
      'Bad,not-an-address,',
    ];
    const { counts, notices } = await importContent(test, { 'shop.csv': rows.join('\n') });
    expect(counts.contacts).toMatchObject({ added: 2, duplicate: 1, skipped: 1 });
    expect(notices.map(({ outcome, record, reason }) => `${outcome} ${record}: ${reason}`)).toEqual([
      'duplicate row 3: buyer@example.com is also in row 2, and the two are merged',
      'changed row 4: The name is cut to 120 characters',
      'skipped row 5: “not-an-address” is not an email address',
    ]);
    const { items } = await test.agent.call(contactEndpoints.listContacts, { query: { q: '5550100' } });
    expect(items).toHaveLength(2);
    for (const { id, name, email, phone, organization, version } of items)
      await test.agent.call(contactEndpoints.editContact, {
        params: { id },
        body: { name, email, phone, organization, version },
      });
  });

  it('fills the blanks of a known contact, and overwrites nothing', async () => {
    const test = await teamDesk();
    await addContact(test.agent, { name: 'Pepe', email: 'JOSE@example.com', phone: '1234' });
    expect((await importContent(test, { 'a.csv': sheet() })).counts.contacts).toMatchObject({
      added: 1,
      updated: 1,
    });
    expect((await contactRows(test))[0]).toEqual(['Pepe', 'JOSE@example.com', '1234', 'Café, Bar & Co']);
    expect((await importContent(test, { 'a.csv': sheet() })).counts.contacts).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 2,
    });
  });

  it('that the desk wrote comes back without the guard against formulas', async () => {
    const test = await teamDesk();
    const rows = [
      ['=1+1', 'a@example.com', '+49 30 1234', "'@home; -x"],
      ["'Tis Me", 'b@example.com', null, null],
    ];
    await importContent(test, {
      'contacts.csv': csvFile([['Name', 'Email', 'Phone', 'Organization'], ...rows]),
    });
    expect(await contactRows(test)).toEqual(rows);
  });

  it.each([
    ['Name,Phone\nAnn,123\n', 'No column has email addresses'],
    [
      'Name,Email\nAnn,ann@example.com\n"Bo,bo@example.com\nCy,cy@example.com\n',
      'Row 3 opens a quotation mark',
    ],
    ['PK\x03\x04....[Content_Types].xml', 'Save the sheet as CSV'],
    [`PK\x03\x04${'\0'.repeat(26)}secret.key`, 'ticket-desk restore'],
    ['\0\x01\x02\x03\x04'.repeat(99), 'This is not a text file'],
    ['', 'The file is empty'],
  ])('that cannot be read gives nothing and says why: %j', async (content, problem) => {
    const test = await teamDesk();
    const { files, counts } = await importContent(test, { 'bad.csv': content, 'good.csv': sheet() });
    expect(files.map((file) => file.problem)).toEqual([expect.stringContaining(problem), null]);
    expect([await contactRows(test), counts.contacts.added]).toEqual([clean, 2]);
  });
});

it('reads each property of a vCard in the charset that it names', async () => {
  const test = await teamDesk();
  const cards = [
    ['FN;CHARSET=windows-1251:Иван Петров', 'windows-1251'],
    // The second byte of both is that of a backslash.
    ['N;CHARSET=SHIFT_JIS:表;能', 'shift_jis'],
    ['FN;CHARSET=UTF-8:Łukasz', 'utf-8'],
    ['FN:Zoë Müller', 'windows-1252'],
    ['FN;ENCODING=QUOTED-PRINTABLE:Ren=C3=A9', 'ascii'],
    ['FN;ENCODING=QUOTED-PRINTABLE:Ren=E9e', 'ascii'],
  ];
  const content = cards.map(([line, encoding], index) =>
    iconv.encode(`BEGIN:VCARD\r\n${line}\r\nEMAIL:p${index}@example.com\r\nEND:VCARD\r\n`, encoding),
  );
  const { files } = await importContent(test, {
    'named.vcf': Buffer.concat([content[0], Buffer.from('\ufeff'), content[1], content[2], content[4]]),
    'unnamed.vcf': content[3],
    'quoted.vcf': content[5],
  });
  const refused = expect.stringContaining('name its encoding');
  expect(files.map(({ problem }) => problem)).toEqual([null, refused, refused]);
  expect(await contactRows(test)).toHaveLength(4);

  await importContent(test, { 'all.vcf': Buffer.concat(content) }, { encoding: 'windows-1252' });
  const names = (await contactRows(test)).map(([name]) => name);
  expect(names).toEqual(['Иван Петров', '能 表', 'Łukasz', 'Zoë Müller', 'René', 'Renée']);
});

it('reads vCards of each version', async () => {
  const test = await teamDesk();
  const cards = [
    [
      'VERSION:2.1',
      'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:M=FCl=',
      'ler;Ann',
      'TEL;FAX:1',
      'TEL;CELL:2',
      'AGENT:',
      'BEGIN:VCARD',
      'EMAIL:aide@example.com',
      'END:VCARD',
      'EMAIL;PREF:ann@example.com',
    ],
    ['VERSION:3.0', 'FN:Ek\\, Bo', 'ORG:A\\;B;Sales', 'item1.EMAIL;TYPE=work:bo@exam', ' ple.com'],
    ['VERSION:4.0', 'EMAIL:none', 'email;LABEL="a:b":cy@example.com', 'TEL;VALUE=uri:tel:+1-555-0100'],
    ['VERSION:4.0', 'FN:Di'],
  ];
  const content = cards.map((lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n')).join('');
  const { notices } = await importContent(test, { 'all.vcf': content });
  expect(await contactRows(test)).toEqual([
    ['Ann Müller', 'ann@example.com', '2', null],
    ['Ek, Bo', 'bo@example.com', null, 'A;B'],
    ['cy', 'cy@example.com', '+1-555-0100', null],
  ]);
  expect(notices).toMatchObject([{ record: 'card 4', reason: 'Di has no email address' }]);
});
