import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { importContent } from '../../../testing/imports';
import { addContact, teamDesk } from '../../../testing/team';

const sheet = (count, domain) =>
  ['Name,Email', ...Array.from({ length: count }, (_, n) => `Pat,pat${n}@${domain}`)].join('\n');

it("leaves SQLite's search index in one segment after a large import, and as it is after a small one", async () => {
  const team = await teamDesk({ DESK_DATABASE_URL: '' });
  const segments = async () =>
    (await sql`select distinct segid from contacts_search_idx`.execute(team.desk.database.db)).rows.length;
  await addContact(team.agent);

  await importContent(team, { 'many.csv': sheet(100, 'many.test') });
  expect(await segments()).toBe(1);
  await importContent(team, { 'few.csv': sheet(5, 'few.test') });
  expect(await segments()).toBe(2);

  const found = await team.agent.call(contactEndpoints.listContacts, { query: { q: 'pat', limit: 200 } });
  expect(found.items).toHaveLength(105);
});
