import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import { sql } from 'kysely';
import { isSearchTable, tableNames } from '../../db/tables';
import { emptyDesk } from '../../testing/test-desk';
import { parts, records } from './format';
import { exportedSettings, leftOut, sources } from './tables';

const schemas = {
  ...Object.fromEntries(Object.entries(sources).map(([name, { table }]) => [table, records[name]])),
  ...parts,
};

it('exports every table, or says why not', async () => {
  const { db, dialect } = (await emptyDesk()).desk.database;
  const tables = (await tableNames(db, dialect.name)).filter((name) => !isSearchTable(name));
  expect([...Object.keys(schemas), ...Object.values(leftOut).flat()].sort()).toEqual(tables.sort());
});

it('exports every column that does not follow from others', async () => {
  const { db } = (await emptyDesk({ DESK_DATABASE_URL: undefined })).desk.database;
  const placing = ['key', 'workspaceId', 'ticketId', 'articleId', 'memberUid'];
  const absent: string[] = [];
  for (const [table, { shape }] of Object.entries(schemas)) {
    const { rows } = await sql<{ name: string }>`select name from pragma_table_info(${table})`.execute(db);
    for (const { name } of rows)
      if (!(name in shape) && !placing.includes(name)) absent.push(`${table}.${name}`);
  }
  expect(absent.sort()).toEqual([
    ...[
      'articles.audience',
      'articles.excerpt',
      'articles.titleWords',
      'articles.topics',
      'away_members.uid',
    ],
    ...['contacts.emailKey', 'contacts.sortName', 'macros.sortName', 'members.emailKey', 'members.removedAt'],
    ...['outgoing_replies.notBefore', 'outgoing_replies.state', 'tickets.activity'],
    ...['timeline_items.attachments', 'timeline_items.position', 'timeline_items.withdrawnAt'],
  ]);
});

it('exports every setting that is neither a connection nor a note of work in hand', () => {
  const code = globSync('../**/*.ts', { cwd: import.meta.dirname, absolute: true, ignore: '../**/*.test.ts' })
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  const names = [...code.matchAll(/: Setting<.*> = \{\s*name: '(.*?)'/g)].map(([, name]) => name);
  expect(names.filter((name) => !(name in exportedSettings)).sort()).toEqual([
    ...[
      'aiModel',
      'imported numbers',
      'mail health',
      'mailbox',
      'mailbox authorization',
      'mailbox position',
      'mailed codes',
    ],
    ...['push', 'routing-turns'],
  ]);
  expect(names).toEqual(expect.arrayContaining(Object.keys(exportedSettings)));
});
