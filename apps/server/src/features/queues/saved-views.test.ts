import { expect, it } from 'vitest';
import { queueEndpoints } from '@desk/core/api/queues';
import { teamDesk } from '../../testing/team';
import { loadMember, removeMember } from '../members';

const save = (agent, name, more = {}) =>
  agent.call(queueEndpoints.createView, { body: { name, filter: { priority: 'urgent' }, ...more } });
const change = (agent, { id, version }, body) =>
  agent.call(queueEndpoints.editView, { params: { id }, body: { version, ...body } });
const remove = (agent, { id }) => agent.call(queueEndpoints.deleteView, { params: { id } });
const names = async (agent) => (await agent.call(queueEndpoints.listViews, {})).items.map(({ name }) => name);

it('shows a personal view to its owner alone, and a shared one to all', async () => {
  const { agent, lead, admin } = await teamDesk();
  const own = await save(agent, 'Urgent');
  await save(lead, 'Billing', { shared: true, filter: { tag: 'billing', needsReply: 'true' } });
  expect(await names(agent)).toEqual(['Billing', 'Urgent']);
  expect((await admin.call(queueEndpoints.listViews, {})).items).toMatchObject([
    { shared: true, filter: { tag: 'billing', needsReply: 'true' } },
  ]);
  await expect(change(admin, own, { name: 'Theirs' })).rejects.toMatchObject({ status: 404 });
  await expect(remove(admin, own)).rejects.toMatchObject({ status: 404 });
  await remove(agent, own);
  expect(await names(agent)).toEqual(['Billing']);
});

it('leaves shared views to leads and administrators', async () => {
  const { agent, lead, admin } = await teamDesk();
  const shared = await save(lead, 'Team', { shared: true });
  const own = await save(agent, 'Own');
  for (const attempt of [
    () => save(agent, 'Another', { shared: true }),
    () => change(agent, own, { shared: true }),
    () => change(agent, shared, { shared: false }),
    () => remove(agent, shared),
  ])
    await expect(attempt()).rejects.toMatchObject({ status: 403 });
  await change(admin, shared, { shared: false });
  expect([await names(lead), await names(admin)]).toEqual([[], ['Team']]);
});

it('keeps a shared view after its author has left', async () => {
  const test = await teamDesk();
  await save(test.lead, 'Team', { shared: true });
  await test.write(async (write) => removeMember(write, await loadMember(write, test.lead.uid)));
  expect(await names(test.agent)).toEqual(['Team']);
});

it('changes only what is given, and refuses a stale version', async () => {
  const { agent } = await teamDesk();
  const view = await save(agent, 'Urgent');
  expect(await change(agent, view, { name: 'Fires' })).toEqual({ ...view, name: 'Fires', version: 2 });
  await expect(change(agent, view, { filter: {} })).rejects.toThrow('Changed by someone else');
});

it('refuses a filter that the list would, a name in use, and a view too many', async () => {
  const { agent } = await teamDesk();
  await expect(save(agent, 'Odd', { filter: { status: 'done' } })).rejects.toThrow(/^Status must be/);
  await expect(save(agent, 'Odd', { filter: { contactId: 'nobody' } })).rejects.toThrow(/^Contact is not/);
  for (let count = 1; count <= 50; count++) await save(agent, `View ${count}`);
  await expect(save(agent, 'view 7')).rejects.toThrow('A view with that name exists');
  await expect(save(agent, 'One more')).rejects.toThrow(/at most 50 views/);
});
