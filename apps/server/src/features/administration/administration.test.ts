import { describe, expect, it } from 'vitest';
import { administrationEndpoints } from '@desk/core/api/administration';
import { auditEndpoints } from '@desk/core/api/audit';
import { authEndpoints } from '@desk/core/api/auth';
import { memberEndpoints } from '@desk/core/api/members';
import { day } from '@desk/core/model/time';
import {
  addContact,
  addTicket,
  customerWrites,
  edit,
  join,
  reload,
  teamDesk,
  timelineOf,
} from '../../testing/team';
import { recordSignIn } from '../audit';

const configure = (admin, body) => admin.call(administrationEndpoints.editWorkspace, { body });
const change = (admin, { uid }, body) => admin.call(memberEndpoints.editMember, { params: { uid }, body });
const remove = (admin, { uid }) => admin.call(memberEndpoints.removeMember, { params: { uid } });
const log = (admin, query) => admin.call(auditEndpoints.listAuditLog, { query });
const resolve = (agent, ticket) => edit(agent, ticket, { status: 'resolved', resolutionNote: 'Done' });

describe('members', () => {
  it('get a new role or permission with the token that they already hold', async () => {
    const { admin, agent, lead } = await teamDesk();
    const assign = async () => edit(agent, await addTicket(lead), { assigneeUid: lead.uid });
    await expect(assign()).rejects.toThrow('Not permitted');
    await change(admin, agent, { role: 'lead' });
    expect((await assign()).assigneeUid).toBe(lead.uid);
    await change(admin, agent, { permissions: [] });
    await expect(addContact(agent)).rejects.toThrow('Not permitted');
  });

  it('keep their exceptions through a change of role', async () => {
    const { admin, agent } = await teamDesk();
    await change(admin, agent, { permissions: ['kb.edit', 'tickets.resolve', 'contacts.edit', 'kb.edit'] });
    const { permissions } = await change(admin, agent, { role: 'lead' });
    expect(permissions).toEqual(['tickets.assign', 'tickets.resolve', 'kb.edit', 'contacts.edit']);
    expect((await change(admin, agent, { role: 'agent' })).permissions).toEqual(permissions.slice(1));
  });

  it('hear "Access removed" on their next request, and cannot be edited back in', async () => {
    const { admin, agent } = await teamDesk();
    const ticket = await addTicket(agent, { assigneeUid: agent.uid });
    await remove(admin, agent);
    await expect(change(admin, agent, { role: 'admin' })).rejects.toThrow('Not found');
    await expect(agent.call(authEndpoints.getViewer, {})).rejects.toThrow('Access removed');
    expect((await reload(admin, ticket)).assigneeUid).toBeNull();
  });

  it('always include an administrator, even when two demote each other at once', async () => {
    const team = await teamDesk();
    await expect(remove(team.admin, team.admin)).rejects.toThrow(/last administrator/);
    await expect(change(team.admin, team.admin, { role: 'lead' })).rejects.toThrow(/last administrator/);
    const second = await join(team, 'Bea', 'admin');
    await Promise.allSettled([change(team.admin, second, { role: 'agent' }), remove(second, team.admin)]);
    const { items } = await team.lead.call(memberEndpoints.listMembers, { query: {} });
    expect(items.filter(({ role, removed }) => role === 'admin' && !removed)).toHaveLength(1);
  });
});

describe('the workspace', () => {
  it('shows its changes to every member at once', async () => {
    const { admin, agent } = await teamDesk();
    const changes = { name: 'Acme Ltd', timeZone: 'Asia/Tokyo', plan: 'basic', aiEnabled: false };
    await configure(admin, changes);
    await configure(admin, { closeAfterDays: 4 });
    expect((await agent.call(authEndpoints.getViewer, {})).workspace).toMatchObject({
      ...changes,
      closeAfterDays: 4,
    });
  });

  it('refuses what it cannot store, and sign-in settings', async () => {
    const { admin } = await teamDesk();
    const days = [0, 1.5, 366, '7'].map((closeAfterDays) => ({ closeAfterDays }));
    for (const body of [
      ...days,
      { name: ' ' },
      { plan: 'gold' },
      { timeZone: 'Mars' },
      { allowedSignIn: [] },
    ]) {
      await expect(configure(admin, body)).rejects.toMatchObject({ status: 400 });
    }
  });
});

describe('closing after N days', () => {
  it('is off until it is set, and then closes only what has been resolved that long', async () => {
    const team = await teamDesk();
    const { admin, agent } = team;
    const [old, reopened, recent, waiting] = await Promise.all([1, 2, 3, 4].map(() => addTicket(agent)));
    const { resolvedAt } = await resolve(agent, old);
    await resolve(agent, reopened);
    team.advance(30 * day);
    await team.runJobs();
    expect((await reload(agent, old)).status).toBe('resolved');

    await customerWrites(team, reopened, 'It broke again');
    await resolve(agent, recent);
    await configure(admin, { closeAfterDays: 3 });
    team.advance(3 * day - 1);
    await team.runJobs();
    const after = await Promise.all([old, reopened, recent, waiting].map((ticket) => reload(agent, ticket)));
    expect(after.map(({ status }) => status)).toEqual(['closed', 'open', 'resolved', 'new']);
    expect(after[0].resolvedAt).toBe(resolvedAt);

    team.advance(1);
    await team.runJobs();
    expect((await reload(agent, recent)).status).toBe('closed');
  });

  it('closes a backlog once, even with two workers', async () => {
    const team = await teamDesk();
    const tickets = [];
    while (tickets.length < 45) tickets.push(await resolve(team.agent, await addTicket(team.agent)));
    await configure(team.admin, { closeAfterDays: 1 });
    team.advance(day);
    await Promise.all([team.runJobs(), team.runJobs()]);
    for (const ticket of tickets) {
      expect(
        (await timelineOf(team.agent, ticket)).filter(({ event }) => event?.to === 'closed'),
      ).toHaveLength(1);
    }
  });
});

describe('the audit log', () => {
  it('says who changed what, newest first, and skips a save that changed nothing', async () => {
    const { admin, agent } = await teamDesk();
    await configure(admin, { plan: 'pro', aiEnabled: false, closeAfterDays: 7 });
    await configure(admin, { plan: 'pro' });
    await change(admin, agent, { permissions: [] });
    await remove(admin, agent);
    const first = await log(admin, { kind: 'change', limit: 2 });
    const second = await log(admin, { kind: 'change', limit: 1, cursor: first.nextCursor });
    expect(
      [...first.items, ...second.items].map((it) => `${it.actorName}: ${it.action}: ${it.detail}`),
    ).toEqual([
      'Ada: Removed a member: sam@acme.test',
      'Ada: Changed a member: sam@acme.test. Permissions: ai.use, contacts.edit, tickets.resolve → none',
      'Ada: Changed the workspace: Plan: enterprise → pro; Days until closing: off → 7; AI: on → off',
    ]);
  });

  it('keeps sign-ins for a year and changes for good', async () => {
    const team = await teamDesk();
    await team.write((write) => recordSignIn(write, 'An old sign-in'));
    const actions = async () => (await log(team.admin, {})).items.map(({ action }) => action);
    team.advance(364 * day);
    await team.runJobs();
    expect(await actions()).toContain('An old sign-in');
    team.advance(2 * day);
    await team.runJobs();
    expect(await actions()).not.toContain('An old sign-in');
    expect(await actions()).toContain('Created the workspace');
  });
});
