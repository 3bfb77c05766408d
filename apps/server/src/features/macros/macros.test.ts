import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { macroEndpoints as api } from '@desk/core/api/macros';
import { teamDesk } from '../../testing/team';

const add = (agent, body = {}) =>
  agent.call(api.createMacro, { body: { name: 'Thanks', bodyHtml: '<p>Thanks</p>', ...body } });
const change = (agent, { id, version }, body) =>
  agent.call(api.editMacro, { params: { id }, body: { version, ...body } });
const remove = (agent, { id }) => agent.call(api.deleteMacro, { params: { id } });
const names = async (agent) =>
  (await agent.call(api.listMacros, { query: {} })).items.map(({ name }) => name);

describe('saved replies', () => {
  it("are their author's alone, unless a lead shares them", async () => {
    const { agent, lead, admin } = await teamDesk();
    const own = await add(agent, { name: 'zebra' });
    const shared = await add(lead, { name: 'Änderung', shared: true });
    expect([await names(agent), await names(admin)]).toEqual([['Änderung', 'zebra'], ['Änderung']]);
    await expect(change(admin, own, { name: 'Mine' })).rejects.toThrow('Not found');
    await expect(add(admin, { id: own.id })).rejects.toThrow('another record');
    for (const attempt of [
      () => add(agent, { shared: true }),
      () => change(agent, own, { shared: true }),
      () => change(agent, shared, { shared: false }),
      () => remove(agent, shared),
    ])
      await expect(attempt()).rejects.toThrow('Not permitted');
    await remove(admin, shared);
    expect(await names(agent)).toEqual(['zebra']);
  });

  it('are stored once and sanitized, and an edit of an old version is refused', async () => {
    const { agent } = await teamDesk();
    const body = { id: randomUUID(), bodyHtml: '<p onclick="x()">Hi {{First name}}</p><script>x()</script>' };
    const macro = await add(agent, body);
    expect(await add(agent, body)).toEqual({ ...macro, bodyHtml: '<p>Hi {{First name}}</p>' });
    expect(await change(agent, macro, { changes: { priority: 'high' } })).toMatchObject({
      version: 2,
      name: 'Thanks',
    });
    await expect(change(agent, macro, { name: 'Late' })).rejects.toThrow('Changed by someone else');
  });

  it('page by name without losing one of the same name', async () => {
    const { agent } = await teamDesk();
    await Promise.all([1, 2, 3].map(() => add(agent)));
    const first = await agent.call(api.listMacros, { query: { limit: 2 } });
    const rest = await agent.call(api.listMacros, { query: { cursor: first.nextCursor } });
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(3);
  });

  it('are refused with the cause when they could not work', async () => {
    const { agent } = await teamDesk();
    for (const [body, message] of [
      [{ bodyHtml: '<p></p>' }, 'Write a text'],
      [{ bodyHtml: '<p>Hi {{frist name}}</p>' }, '{{frist name}} is not a field'],
      [{ changes: { status: 'resolved' } }, 'Resolution note is required'],
      [{ changes: { assigneeUid: 'nobody' } }, 'not a member'],
    ])
      await expect(add(agent, body)).rejects.toThrow(message);
  });
});
