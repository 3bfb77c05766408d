import { expect, it } from 'vitest';
import { liveEndpoints } from '@desk/core/api/live';
import { presenceEndpoints } from '@desk/core/api/presence';
import { presenceLimits, type Activity } from '@desk/core/model/presence';
import { addTicket, join, teamDesk } from '../../testing/team';
import type { Agent } from '../../testing/test-client';

async function start() {
  const team = await teamDesk();
  const { id } = await addTicket(team.agent);
  const show = (agent: Agent, activity: Activity, windowId = 'one') =>
    agent.call(presenceEndpoints.showPresence, { params: { id, windowId }, body: { activity } });
  const seenBy = async (agent: Agent) =>
    (await agent.call(presenceEndpoints.listPresence, { params: { id } })).items.map(
      ({ displayName, activity }) => `${displayName} ${activity}`,
    );
  return { team, id, show, seenBy };
}

it('shows each colleague once, by what matters most, until they leave or fall silent', async () => {
  const { team, id, show, seenBy } = await start();
  await show(team.agent, 'replying', 'phone');
  await show(team.agent, 'viewing', 'tab');
  await show(team.lead, 'viewing');
  expect([await seenBy(team.lead), await seenBy(team.agent)]).toEqual([['Sam replying'], ['Lena viewing']]);
  await team.agent.call(presenceEndpoints.endPresence, { params: { id, windowId: 'phone' } });
  expect(await seenBy(team.lead)).toEqual(['Sam viewing']);
  team.advance(presenceLimits.lastsMs);
  expect(await seenBy(team.lead)).toEqual([]);
  await team.runJobs();
  expect(await team.desk.database.db.selectFrom('presences').selectAll().execute()).toEqual([]);
});

it('announces a change of activity, and not a renewal', async () => {
  const { team, id, show } = await start();
  await show(team.agent, 'viewing');
  const { cursor: after } = await team.lead.call(liveEndpoints.getChanges, { query: {} });
  const changes = async () => (await team.lead.call(liveEndpoints.getChanges, { query: { after } })).changes;
  await show(team.agent, 'viewing');
  expect(await changes()).toEqual([]);
  await show(team.agent, 'replying');
  expect(await changes()).toEqual([{ topic: 'presence', id }]);
});

it("hides another workspace's ticket", async () => {
  const { team, show, seenBy } = await start();
  const stranger = await join(team, 'Olga', 'agent', 'other');
  await expect(show(stranger, 'viewing')).rejects.toMatchObject({ status: 404 });
  await expect(seenBy(stranger)).rejects.toMatchObject({ status: 404 });
});
