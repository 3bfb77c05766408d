import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addContact, addTicket, teamDesk } from '../../testing/team';
import { keepIndexesMerged } from './keep-merged';

it("merges the segments of SQLite's search index after writes, and finds the same", async () => {
  const team = await teamDesk({ DESK_DATABASE_URL: '' });
  const segments = async () =>
    (await sql`select distinct segid from tickets_search_idx`.execute(team.desk.database.db)).rows.length;
  const contactId = (await addContact(team.agent)).id;
  for (let count = 0; count < 9; count++) await addTicket(team.agent, { contactId, subject: 'Paper jam' });
  expect(await segments()).toBeGreaterThanOrEqual(9);

  const stop = await keepIndexesMerged(team.desk);
  await addTicket(team.agent, { contactId, subject: 'Paper jam' });
  await vi.waitFor(async () => expect(await segments()).toBeLessThan(4), { timeout: 25_000 }).finally(stop);
  const { items } = await team.agent.call(ticketEndpoints.listTickets, { query: { q: 'jam' } });
  expect(items).toHaveLength(10);
});
