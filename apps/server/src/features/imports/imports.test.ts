import { existsSync, readdirSync } from 'node:fs';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { pathOf } from '@desk/core/api/client';
import { importEndpoints, importPaths } from '@desk/core/api/imports';
import { importLimits } from '@desk/core/model/import';
import { contactRows } from '../../testing/imports';
import { addContact, teamDesk } from '../../testing/team';
import { folderOf } from './folders';

async function begun(files) {
  const test = await teamDesk();
  const { id } = await test.admin.call(importEndpoints.createImport, {});
  const params = { id };
  const send = async (method, path, query, body) =>
    test.http.inject({
      method,
      url: pathOf(path, { params, query }),
      body,
      headers: { authorization: `Bearer ${await test.admin.token()}`, 'content-type': 'application/json' },
    });
  const answers = [];
  for (const [name, body] of Object.entries(files))
    answers.push(await send('PUT', importPaths.files, { name }, body));
  const start = (body) => test.admin.call(importEndpoints.startImport, { params, body });
  const run = async (body) => {
    await start(body);
    await test.runJobs();
    return test.admin.call(importEndpoints.getImport, { params });
  };
  return { test, params, send, answers, start, run, folder: folderOf(test.desk.config, id) };
}

const sheet = 'A;B;C\nAnn;ann@example.com;Initech\n=Bo;nowhere;\nCy;cy@example.com;Nova\n';

it('previews a sheet, rehearses it with a mapping, imports it, and then keeps only the report', async () => {
  const { test, params, send, run, start, folder } = await begun({ '../people.csv': sheet });
  expect(
    await test.admin.call(importEndpoints.previewSheet, { params, query: { name: '../people.csv' } }),
  ).toMatchObject({
    titles: ['A', 'B', 'C'],
    mapping: [null, 'email', null],
    rows: [{ row: 2 }, { row: 3 }, { row: 4 }],
  });
  const rehearsed = await run({
    dryRun: true,
    mappings: { '../people.csv': ['name', 'email', 'organization'] },
  });
  expect(rehearsed).toMatchObject({
    state: 'draft',
    report: { counts: { contacts: { added: 2, skipped: 1 } }, noticeCount: 1 },
  });
  expect(await contactRows(test)).toEqual([]);

  expect(await run({})).toMatchObject({ state: 'done', report: rehearsed.report });
  expect((await contactRows(test))[0]).toEqual(['Ann', 'ann@example.com', null, 'Initech']);
  expect((await send('GET', importPaths.report)).body).toContain(
    'skipped,contacts,../people.csv,row 3,“nowhere” is not an email address',
  );
  expect(readdirSync(folder)).toEqual(['report.csv']);
  await expect(start({})).rejects.toMatchObject({ status: 409 });

  test.advance(importLimits.keptMs + 1);
  await test.runJobs();
  expect(existsSync(folder)).toBe(false);
});

it.each([
  ['CSV', 'Name;Email\nJānis Bērziņš;janis@example.com\n'],
  ['vCard', 'BEGIN:VCARD\nFN:Jānis Bērziņš\nEMAIL:janis@example.com\nEND:VCARD\n'],
])(
  'shows how each encoding reads a %s upload that is not UTF-8, and takes the chosen one',
  async (_, text) => {
    const content = iconv.encode(text, 'windows-1257');
    const { test, answers, send, run } = await begun({ people: content });
    expect(answers[0].json()).toMatchObject({
      code: 'unknown_encoding',
      details: { 'windows-1252': 'Jânis Bçrziòð', 'windows-1257': 'Jānis Bērziņš' },
    });
    await send('PUT', importPaths.files, { name: 'people', encoding: 'windows-1257' }, content);
    expect(await run({})).toMatchObject({ state: 'done' });
    expect(await contactRows(test)).toEqual([['Jānis Bērziņš', 'janis@example.com', null, null]]);
  },
);

it('refuses an upload of no known kind, and an import without files', async () => {
  const { answers, start, folder } = await begun({ 'notes.txt': 'Dear diary' });
  expect(answers[0].json()).toMatchObject({
    code: 'unreadable_file',
    message: expect.stringContaining('No column has email addresses'),
  });
  expect(readdirSync(`${folder}/files`)).toEqual([]);
  await expect(start({})).rejects.toThrow('Add a file first');
});

it('keeps an import with a broken file open for mending', async () => {
  const { test, params, run } = await begun({ 'a.csv': sheet, 'b.json': '{"users": [' });
  expect(await run({})).toMatchObject({
    state: 'failed',
    report: { files: [{ problem: null }, { problem: expect.stringContaining('cut short') }] },
  });
  await test.admin.call(importEndpoints.removeImportFile, { params, query: { name: 'b.json' } });
  expect(await run({})).toMatchObject({ state: 'done', report: { counts: { contacts: { unchanged: 2 } } } });
});

it('does not run an import that was deleted', async () => {
  const { test, params, start, folder } = await begun({ 'a.csv': sheet });
  await start({});
  await test.admin.call(importEndpoints.deleteImport, { params });
  await test.runJobs();
  expect([await contactRows(test), existsSync(folder)]).toEqual([[], false]);
});

it('discards uploads when a contact is erased', async () => {
  const { test, folder } = await begun({ 'a.csv': sheet });
  const contact = await addContact(test.admin, { email: 'ann@example.com' });
  await test.write((write) => write.happened('contactErasing', { contact }));
  await test.runJobs();
  expect([(await test.admin.call(importEndpoints.listImports, {})).items, existsSync(folder)]).toEqual([
    [],
    false,
  ]);
});
