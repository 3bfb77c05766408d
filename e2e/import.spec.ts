import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { contactEndpoints } from '@desk/core/api/contacts';
import { button, choose, expect, expectAccessible, shown, signIn, test } from './fixtures';

async function upload(page: Page, files: Record<string, string | Buffer>) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^(Choose|Add) files$/).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    })),
  );
}

const slowly = { timeout: 30_000 };

test('a sheet is mapped, previewed, rehearsed and imported', async ({ page, desk, ada }) => {
  const contacts = async () => (await ada.call(contactEndpoints.listContacts, { query: {} })).items;
  await signIn(page, `${desk.url}/admin/import`, ada);
  await upload(page, {
    'shop.csv': [
      '\ufeffName;E-Mail;Telefon;Works at',
      'Bea Buyer;Buyer@example.com;555 0100;"Initech\nNorth"',
      'Bea;buyer@example.com;;',
      'Tom Twin;tom@example.com;555 0100;',
      'Bad Row;nowhere;;',
    ].join('\r\n'),
  });
  await expect(shown(page, 'Row 3 is merged with row 2')).toBeVisible(slowly);
  await expect(shown(page, '“nowhere” is not an email address')).toBeVisible();
  await choose(page, 'Column Works at', 'Organization');
  await expect(shown(page, 'Buyer@example.com · 555 0100 · Initech North')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Dry run').click();
  await expect(shown(page, '2 added, 1 repeated in the files, 1 skipped')).toBeVisible(slowly);
  await expectAccessible(page);
  expect(await contacts()).toEqual([]);

  await page.reload();
  await button(page, 'Import').last().click();
  await expect(shown(page, 'The import is done')).toBeVisible(slowly);
  expect(await contacts()).toMatchObject([
    { name: 'Bea Buyer', organization: 'Initech North' },
    { name: 'Tom Twin' },
  ]);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download the report').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('skipped,contacts,shop.csv,row 5');
});

test('a file of no known kind is refused, and the others are imported @desktop', async ({
  page,
  desk,
  ada,
}) => {
  await signIn(page, `${desk.url}/admin/import`, ada);
  await upload(page, {
    'account.xml': '<?xml version="1.0"?><tickets/>',
    'tickets.json': JSON.stringify({
      tickets: [{ id: 41, subject: 'Refund', description: 'Please', status: 'open', requester_id: 1 }],
    }),
    'users.json': JSON.stringify({
      users: [{ id: 1, name: 'Casey', email: 'casey@customer.test', role: 'end-user' }],
    }),
  });
  await expect(shown(page, 'account.xml: XML and HTML cannot be imported')).toBeVisible(slowly);
  await expect(button(page, 'Remove users.json')).toBeVisible(slowly);
  const starts: string[] = [];
  page.on('request', (request) => request.url().endsWith('/start') && starts.push(request.method()));
  await button(page, 'Import').last().dblclick();
  await expect(shown(page, 'The import is done')).toBeVisible(slowly);
  expect(starts).toEqual(['POST']);
  await page.goto(`${desk.url}/tickets`);
  await expect(shown(page, /#41/)).toBeVisible();
});

test('a sheet that is not UTF-8 is imported in the encoding that is chosen for it', async ({
  page,
  desk,
  ada,
}) => {
  await signIn(page, `${desk.url}/admin/import`, ada);
  await upload(page, {
    'riga.csv': Buffer.from('Name;Email\nJ\xe2nis B\xe7rzi\xf2\xf0;janis@example.com\n', 'latin1'),
  });
  await button(page, 'Choose encoding').click(slowly);
  await page.getByRole('radio', { name: /Baltic/ }).click();
  await expect(button(page, 'Remove riga.csv')).toBeVisible(slowly);
  await button(page, 'Import').last().click();
  await expect(shown(page, 'The import is done')).toBeVisible(slowly);
  expect((await ada.call(contactEndpoints.listContacts, { query: {} })).items).toMatchObject([
    { name: 'Jānis Bērziņš' },
  ]);
});
