import { expect, it } from 'vitest';
import { teamQueueEndpoints } from '@desk/core/api/team-queue';
import { teamQueueLimits } from '@desk/core/model/team-queue';
import { hour } from '@desk/core/model/time';
import { addContact, addTicket, edit, join, note, reply, teamDesk } from '../../testing/team';
import { createTicket } from '../tickets';

const at = (time: string) => `2027-01-06T${time}:00.000Z`;
const queueOf = (lead) => lead.call(teamQueueEndpoints.getTeamQueue, {});
const loadOf = async (lead, { uid }) => (await queueOf(lead)).members.find((it) => it.assigneeUid === uid);
const idle = { active: 0, pending: 0, overdue: 0, dueSoon: 0, waitingSince: null };

it("shows each member's load, oldest wait and risk, and follows a reassignment", async () => {
  const desk = await teamDesk();
  const { lead, agent } = desk;
  const held = (priority) => addTicket(lead, { priority, assigneeUid: agent.uid });
  await addTicket(await join(desk, 'Olga', 'admin', 'other'));
  await reply(agent, await held('normal'), 'Answered');
  await edit(agent, await held('urgent'), { status: 'pending' });
  await edit(agent, await held('urgent'), { status: 'resolved', resolutionNote: 'Done' });
  desk.advance(hour);
  const late = await held('urgent');
  desk.advance(hour);
  await held('high');
  await addTicket(lead, { priority: 'low' });
  desk.advance(hour);
  await note(agent, late, 'A note answers nobody');

  const { unassigned, members } = await queueOf(lead);
  expect(unassigned).toEqual({ ...idle, assigneeUid: null, active: 1, waitingSince: at('12:00') });
  expect(members).toHaveLength(3);
  expect(await loadOf(lead, lead)).toMatchObject(idle);
  expect(await loadOf(lead, agent)).toMatchObject({
    ...{ active: 3, pending: 1, overdue: 1, dueSoon: 1, waitingSince: at('11:00') },
  });

  await edit(lead, late, { assigneeUid: lead.uid });
  expect(await loadOf(lead, agent)).toMatchObject({ active: 2, overdue: 0, waitingSince: at('12:00') });
  expect(await loadOf(lead, lead)).toMatchObject({ active: 1, overdue: 1, waitingSince: at('11:00') });
});

it.each([1, 2, 3, 50])('lists tickets soonest due first, then the undated, in pages of %i', async (limit) => {
  const { lead, agent } = await teamDesk();
  const held = (subject, priority) => addTicket(lead, { subject, priority, assigneeUid: agent.uid });
  for (const subject of ['d', 'e']) await edit(agent, await held(subject, 'urgent'), { status: 'pending' });
  await held('c', 'low');
  for (const subject of ['a', 'b']) await held(subject, 'urgent');
  await addTicket(lead, { subject: 'unassigned' });
  async function subjectsOf(assigneeUid, cursor?) {
    const page = await lead.call(teamQueueEndpoints.listQueuedTickets, {
      query: { assigneeUid, limit, cursor },
    });
    const rest = page.nextCursor ? await subjectsOf(assigneeUid, page.nextCursor) : [];
    return [...page.items.map(({ subject }) => subject), ...rest];
  }
  expect(await subjectsOf(agent.uid)).toEqual(['a', 'b', 'c', 'd', 'e']);
  expect(await subjectsOf(undefined)).toEqual(['unassigned']);
});

it('stops counting at the limit', async () => {
  const desk = await teamDesk();
  const { id: contactId } = await addContact(desk.lead);
  await desk.write(async (write) => {
    for (let count = 0; count <= teamQueueLimits.count; count++)
      await createTicket(write, { subject: 'One of many', contactId });
  });
  expect((await queueOf(desk.lead)).unassigned.active).toBe(teamQueueLimits.count);
});

it('is for leads and administrators', async () => {
  const { agent, admin } = await teamDesk();
  await expect(queueOf(agent)).rejects.toThrow('Not permitted');
  await expect(queueOf(admin)).resolves.toHaveProperty('unassigned');
});
