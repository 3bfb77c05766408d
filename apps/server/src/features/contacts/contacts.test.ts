import { expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { addContact, join, teamDesk } from '../../testing/team';
import { saveMember } from '../members';

const list = (agent, query) => agent.call(contactEndpoints.listContacts, { query });
const change = (agent, { id }, body) => agent.call(contactEndpoints.editContact, { params: { id }, body });

it('offers the existing contact for a known address, in any case', async () => {
  const desk = await teamDesk();
  const { id } = await addContact(desk.agent, { name: 'Buyer', email: 'Buyer@example.com' });
  await expect(addContact(desk.agent, { email: 'buyer@EXAMPLE.com' })).rejects.toMatchObject({
    status: 409,
    body: { details: { id, name: 'Buyer' } },
  });
  const olga = await join(desk, 'Olga', 'admin', 'other');
  await expect(addContact(olga, { email: 'buyer@example.com' })).resolves.toHaveProperty(
    'workspaceId',
    'other',
  );
});

it('lists by name whatever the case and accents, a page at a time', async () => {
  const { agent } = await teamDesk();
  for (const name of ['zed', 'Émile', 'Ann', 'Ann', 'bob']) await addContact(agent, { name });
  const first = await list(agent, { limit: 1 });
  const rest = await list(agent, { cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual([
    'Ann',
    'Ann',
    'bob',
    'Émile',
    'zed',
  ]);
});

it('finds a contact by what they are now', async () => {
  const { agent } = await teamDesk();
  const contact = await addContact(agent, {
    name: 'Ravi',
    email: 'r@shop.test',
    phone: '415 555 0142',
    organization: 'Greenleaf',
  });
  await change(agent, contact, { version: 1, organization: 'Redwood' });
  const counts = [];
  for (const q of ['rav', 'redw', '+1 (415) 555-0142', 'r@shop', 'green'])
    counts.push((await list(agent, { q })).items.length);
  expect(counts).toEqual([1, 1, 1, 1, 0]);
});

it('checks version and permission on an edit', async () => {
  const desk = await teamDesk();
  const contact = await addContact(desk.agent, { phone: '123' });
  expect(await change(desk.lead, contact, { version: 1, phone: ' ' })).toMatchObject({
    phone: null,
    version: 2,
  });
  await expect(change(desk.agent, contact, { version: 1, name: 'Late' })).rejects.toThrow(
    'Changed by someone else',
  );
  const { call, token, ...member } = desk.agent;
  await desk.write((write) => saveMember(write, member, { permissions: [] }));
  await expect(change(desk.agent, contact, { version: 2, name: 'No' })).rejects.toThrow('Not permitted');
});
