import { Webhook } from 'standardwebhooks';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { auditEndpoints } from '@desk/core/api/audit';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { webhookEndpoints as api } from '@desk/core/api/webhooks';
import { day, hour, minute, second } from '@desk/core/model/time';
import { webhookEvents } from '@desk/core/model/webhook';
import { allRows } from '../../testing/access/records';
import { addContact, addTicket, customerWrites, edit, note, reply, teamDesk } from '../../testing/team';
import { startReceiver } from '../../testing/webhook-receiver';
import { createContact } from '../contacts';
import { saveWorkspace } from '../members';
import { createTicket, deleteTicket, loadTicket } from '../tickets';

async function hooked(choices = {}) {
  const team = await teamDesk({ DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
  const receiver = await startReceiver();
  onTestFinished(() => receiver.close());
  const body = { url: receiver.url, events: ['ticket.created'], ...choices };
  const { id, secret } = await team.admin.call(api.createWebhook, { body });
  const params = { id };
  return {
    ...{ team, receiver, secret, params },
    log: async (query = {}) => (await team.admin.call(api.listWebhookDeliveries, { params, query })).items,
    state: async () => (await team.admin.call(api.listWebhooks, {})).items[0],
    change: (changes) => team.admin.call(api.editWebhook, { params, body: changes }),
    async after(milliseconds) {
      team.advance(milliseconds);
      await team.runJobs();
      return receiver.received.splice(0);
    },
  };
}

// The reference library refuses a time far from its own, so it is given the desk's.
function verified({ desk }, secret, { body, headers }) {
  const now = vi.spyOn(Date, 'now').mockReturnValue(Date.parse(desk.now()));
  try {
    return new Webhook(secret).verify(body, headers);
  } finally {
    now.mockRestore();
  }
}

const payloadsOf = (received) => received.map(({ body }) => JSON.parse(body));
const typesOf = (received) =>
  payloadsOf(received)
    .map(({ type }) => type)
    .sort();

describe('a webhook', () => {
  it('is signed so that the reference library accepts it, and no other body or secret', async () => {
    const { team, secret, after, log } = await hooked();
    const ticket = await addTicket(team.agent, {
      subject: 'Grüße 日本語 🎉',
      description: 'It <is> "broken"',
    });
    const [sent] = await after(0);
    expect(verified(team, secret, sent)).toEqual({
      type: 'ticket.created',
      timestamp: ticket.createdAt,
      data: {
        ...{ workspaceId: 'acme', actor: { kind: 'member', id: team.agent.uid, name: 'Sam' }, ticket },
        message: expect.objectContaining({ kind: 'customer_message' }),
      },
    });
    expect(() => verified(team, secret, { ...sent, body: `${sent.body} ` })).toThrow('No matching signature');
    expect(() => verified(team, `whsec_${'A'.repeat(44)}`, sent)).toThrow('No matching signature');
    expect(await log()).toMatchObject([{ id: sent.headers['webhook-id'], state: 'delivered', about: '#1' }]);
    expect(JSON.stringify(await allRows(team.desk))).not.toContain(secret.slice('whsec_'.length));
    expect(JSON.stringify(await team.admin.call(auditEndpoints.listAuditLog, { query: {} }))).not.toContain(
      'in-the-path',
    );
  });

  it('tells of each chosen event, and of no note', async () => {
    const { team, after } = await hooked({ events: webhookEvents });
    const ticket = await addTicket(team.agent);
    expect(typesOf(await after(0))).toEqual(['contact.created', 'ticket.created']);
    await note(team.agent, ticket, 'CANARY');
    expect(await after(0)).toEqual([]);
    await edit(team.agent, ticket, { status: 'resolved', resolutionNote: 'CANARY' });
    expect(typesOf(await after(0))).toEqual(['ticket.resolved', 'ticket.updated']);
    await reply(team.agent, ticket, 'Thanks');
    expect(typesOf(await after(10 * second))).toEqual(['reply.sent']);
    await customerWrites(team, ticket, 'Not fixed');
    const reopened = await after(0);
    expect(typesOf(reopened)).toEqual(['message.received', 'ticket.updated']);
    expect(payloadsOf(reopened).find(({ data }) => data.changed).data.changed).toContain('status');
    const logged = (await allRows(team.desk)).filter(({ table }) => table === 'webhook_deliveries');
    expect([logged.length, JSON.stringify(logged).includes('CANARY')]).toEqual([7, false]);
  });

  it('sends notes where they are chosen, but not once that is taken back', async () => {
    const { team, after, change } = await hooked({ events: ['ticket.resolved'], includeNotes: true });
    async function noteAndResolve() {
      const ticket = await addTicket(team.agent);
      await note(team.agent, ticket, 'CANARY');
      await edit(team.agent, ticket, { status: 'resolved', resolutionNote: 'CANARY' });
    }
    await noteAndResolve();
    expect((await after(0)).map(({ body }) => body.includes('CANARY'))).toEqual([true, true]);
    await noteAndResolve();
    await change({ includeNotes: false });
    expect((await after(0)).map(({ body }) => body.includes('CANARY'))).toEqual([false]);
  });

  it('never tells of a reply that was undone', async () => {
    const { team, after, log } = await hooked({ events: ['reply.sent'] });
    const ticket = await addTicket(team.agent);
    const { id: itemId } = await reply(team.agent, ticket, 'Wrong customer');
    await team.admin.call(api.retryWebhookDelivery, { params: { id: (await log())[0].id } });
    expect(await after(9 * second)).toEqual([]);
    await team.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
    expect([await after(minute), await log()]).toEqual([[], []]);
  });

  it('hears nothing of history, or on a plan without webhooks', async () => {
    const { team, after } = await hooked({ events: webhookEvents });
    await team.write(async (write) => {
      const past = { ...write, isHistory: true };
      const contact = await createContact(past, { name: 'Old', email: 'old@customer.test' });
      await createTicket(past, { subject: 'Old', contactId: contact.id });
      await saveWorkspace(write, { plan: 'pro' });
    });
    await addContact(team.agent);
    await team.write((write) => saveWorkspace(write, { plan: 'enterprise' }));
    expect(await after(0)).toEqual([]);
  });

  it('signs with both secrets for a day after one is replaced', async () => {
    const { team, secret, params, after } = await hooked();
    const rotated = await team.admin.call(api.rotateWebhookSecret, { params });
    await addTicket(team.agent);
    const [during] = await after(0);
    expect(verified(team, secret, during)).toEqual(verified(team, rotated.secret, during));
    await addTicket(team.agent);
    const [later] = await after(day);
    expect(verified(team, rotated.secret, later).type).toBe('ticket.created');
    expect(() => verified(team, secret, later)).toThrow('No matching signature');
  });

  it('is refused for a private host, a password in the address, or plain HTTP outside', async () => {
    const { admin } = await teamDesk();
    const refusalOf = (url) =>
      admin
        .call(api.createWebhook, { body: { url, events: ['ticket.created'] } })
        .catch(({ body }) => body.fields.url);
    expect(await refusalOf('https://127.0.0.1/hooks')).toContain('DESK_ALLOW_PRIVATE_HOSTS');
    expect(await refusalOf('https://me:secret@127.0.0.1/')).toContain('without a user name');
    // An address is only classified here. Nothing connects to it.
    expect(await refusalOf('http://93.184.216.34/hooks')).toContain('https://');
  });
});

describe('a delivery that fails', () => {
  it('is tried ten times over three days, under one id and with a fresh time, and then by hand', async () => {
    const { team, receiver, secret, after, log, state } = await hooked();
    receiver.answer = { status: 500 };
    await addTicket(team.agent);
    const began = Date.parse(team.desk.now());
    const ids = [];
    for (let [waiting] = await log(); waiting; [waiting] = await log({ state: 'waiting' })) {
      for (const sent of await after(Date.parse(waiting.nextAttemptAt) - Date.parse(team.desk.now()))) {
        expect(verified(team, secret, sent).type).toBe('ticket.created');
        ids.push(sent.headers['webhook-id']);
      }
    }
    const [failed] = await log({ state: 'failed' });
    expect(ids).toEqual(Array(10).fill(failed.id));
    expect(Math.floor((Date.parse(team.desk.now()) - began) / day)).toBe(3);
    expect((await state()).problem).toBe('It answered 500 Internal Server Error');

    receiver.answer = { status: 200 };
    await team.admin.call(api.retryWebhookDelivery, { params: { id: failed.id } });
    expect((await after(0)).map(({ headers }) => headers['webhook-id'])).toEqual([failed.id]);
    expect([(await log())[0].state, (await state()).problem]).toEqual(['delivered', null]);
  });

  it('waits as long as Retry-After asks, across a restart', async () => {
    const { team, receiver, after } = await hooked();
    receiver.answer = { status: 429, headers: { 'retry-after': '3600' } };
    await addTicket(team.agent);
    await after(0);
    await team.restart();
    expect([(await after(hour - second)).length, (await after(second)).length]).toEqual([0, 1]);
  });

  it('turns the webhook off on a 410', async () => {
    const { team, receiver, after, log, state, change } = await hooked();
    receiver.answer = { status: 410 };
    await addTicket(team.agent);
    await after(0);
    await addTicket(team.agent);
    expect([await after(day), await state()]).toMatchObject([
      [],
      { enabled: false, problem: 'It answered 410 Gone' },
    ]);
    const [{ id }] = await log({ state: 'failed' });
    await expect(team.admin.call(api.retryWebhookDelivery, { params: { id } })).rejects.toMatchObject({
      status: 409,
    });
    expect(await change({ enabled: true })).toMatchObject({ enabled: true, problem: null });
  });

  it('says why in a test, follows no redirect, and checks the address at each attempt', async () => {
    const { team, receiver, params, after } = await hooked();
    const problemOfTest = async () =>
      (await team.admin.call(api.testWebhook, { params })).attempts[0].problem;
    expect(await problemOfTest()).toBeNull();
    receiver.answer = { status: 307, headers: { location: receiver.url } };
    expect(await problemOfTest()).toContain('redirects are not followed');
    expect(typesOf(await after(day))).toEqual(['webhook.test', 'webhook.test']);
    team.environment.DESK_ALLOW_PRIVATE_HOSTS = '';
    await team.restart();
    expect([await problemOfTest(), await after(0)]).toEqual([expect.stringContaining('private network'), []]);
  });

  it('is not sent again by a desk that was restored from a backup', async () => {
    const { team, after, log } = await hooked();
    await addTicket(team.agent);
    await team.write((write) => write.happened('deskRestored', {}));
    expect([await after(day), await log()]).toMatchObject([[], [{ state: 'failed' }]]);
  });
});

it('forgets a delivery with its ticket, or after 30 days', async () => {
  const { team, after, log } = await hooked();
  const { id } = await addTicket(team.agent);
  await addTicket(team.agent);
  await team.write(async (write) => deleteTicket(write, await loadTicket(write, id)));
  expect(await after(0)).toHaveLength(1);
  await after(29 * day);
  expect(await log()).toHaveLength(1);
  await after(2 * day);
  expect(await log()).toEqual([]);
});
