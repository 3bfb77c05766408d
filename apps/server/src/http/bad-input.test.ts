import { expect, it } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { features } from '../app';
import { addContact, addTicket, edit, note, teamDesk } from '../testing/team';
import { password } from '../testing/test-client';

it('names the field that is malformed or past its limit', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent);
  const list = (query) => agent.call(ticketEndpoints.listTickets, { query });
  const attempts = [
    ['subject', () => addTicket(agent, { subject: 'x'.repeat(201) })],
    ['subject', () => addTicket(agent, { subject: ' \0 ' })],
    ['description', () => addTicket(agent, { description: 'x'.repeat(20_001) })],
    ['priority', () => addTicket(agent, { priority: 'soon' })],
    ['dueAt', () => edit(agent, ticket, { dueAt: '2027-02-30T10:00:00Z' })],
    ['version', () => edit(agent, ticket, { version: undefined })],
    ['stauts', () => edit(agent, ticket, { stauts: 'open' })],
    [
      'changes',
      () =>
        agent.call(ticketEndpoints.editTickets, { body: { tickets: [ticket], changes: { stauts: 'open' } } }),
    ],
    ['bodyHtml', () => note(agent, ticket, 'x'.repeat(100_001))],
    ['email', () => addContact(agent, { email: 'a@b.test, c@d.test' })],
    ['name', () => addContact(agent, { name: 7 })],
    ['limit', () => list({ limit: 201 })],
    ['cursor', () => list({ cursor: 'nonsense' })],
    ['timeZone', () => list({ timeZone: 'Mars/Olympus' })],
    ['status.1', () => list({ status: 'new,soon' })],
  ];
  for (const [field, attempt] of attempts) {
    const { status, body } = await attempt().catch((refusal) => refusal);
    expect([status, Object.keys(body?.fields ?? {})]).toEqual([400, [field]]);
  }
});

it('answers broken requests in the same form', async () => {
  const { http, agent } = await teamDesk();
  const headers = { authorization: `Bearer ${await agent.token()}`, 'content-type': 'application/json' };
  const answers = [
    await http.inject({ method: 'POST', url: '/api/tickets', headers, body: '{"subject":' }),
    await http.inject({ method: 'POST', url: '/api/tickets', headers, body: `"${'x'.repeat(2 ** 20)}"` }),
    await http.inject({ url: '/api/tickets/%zz', headers }),
    await http.inject({ url: '/api/nothing', headers }),
    await http.inject({ url: '/api/tickets' }),
  ];
  expect(answers.map((answer) => `${answer.statusCode} ${answer.json().code}`)).toEqual([
    '400 invalid',
    '413 too_large',
    '400 invalid',
    '404 not_found',
    '401 sign_in_again',
  ]);
});

it('logs requests without secrets, searches or message text', async () => {
  const { agent, logLines } = await teamDesk();
  await note(agent, await addTicket(agent, { subject: 'CANARY' }), 'CANARY');
  await agent.call(ticketEndpoints.listTickets, { query: { q: 'CANARY' } });
  expect(logLines.map((line) => JSON.parse(line).route)).toContain('/api/tickets/:id/timeline');
  for (const secret of ['CANARY', password, await agent.token()])
    expect(logLines.join()).not.toContain(secret);
});

it('describes every endpoint in OpenAPI', async () => {
  const { paths } = (await (await teamDesk()).http.inject('/api/openapi.json')).json();
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(described).toEqual(
    expect.arrayContaining(features.flatMap(({ routes = [] }) => routes.map(({ name }) => name))),
  );
  expect(
    paths['/api/tickets'].post.requestBody.content['application/json'].schema.properties.subject.maxLength,
  ).toBe(200);
});
