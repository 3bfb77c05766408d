import { expect, it } from 'vitest';
import { articleEndpoints } from '@desk/core/api/articles';
import { assistantEndpoints as api } from '@desk/core/api/assistant';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import {
  addContact,
  addTicket,
  customerWrites,
  join,
  note,
  reply,
  teamDesk,
  timelineOf,
} from '../../testing/team';
import { saveMember, saveWorkspace } from '../members';

const ask = async (agent, endpoint, { id }) => (await agent.call(endpoint, { params: { id } })).text;
const publish = (admin, title, bodyHtml, more = {}) =>
  admin.call(articleEndpoints.createArticle, {
    body: { title, bodyHtml, status: 'published', public: true, ...more },
  });

it('needs the toggle, the plan, the permission and a ticket of the workspace', async () => {
  const desk = await teamDesk();
  const ticket = await addTicket(desk.agent);
  const statuses = (agent) =>
    Promise.all(
      [api.summarizeTicket, api.draftReply].map((it) =>
        ask(agent, it, ticket).then(
          () => 200,
          ({ status }) => status,
        ),
      ),
    );
  expect(await statuses(desk.agent)).toEqual([200, 200]);
  expect(await statuses(await join(desk, 'Olga', 'admin', 'other'))).toEqual([404, 404]);
  const { call, token, ...member } = desk.agent;
  await desk.write((write) => saveMember(write, member, { permissions: [] }));
  expect(await statuses(desk.agent)).toEqual([403, 403]);
  for (const changes of [{ aiEnabled: false }, { aiEnabled: true, plan: 'basic' }]) {
    await desk.write((write) => saveWorkspace(write, changes));
    expect(await statuses(desk.lead)).toEqual([403, 403]);
  }
});

it('summarizes with notes, drafts without them, and stores nothing', async () => {
  const desk = await teamDesk();
  const { id: contactId } = await addContact(desk.agent, { name: 'Amara Okafor' });
  const description =
    'Good morning,\n\nThe printer jams on long receipts.\n\nKind regards,\nAmara\nHarbour Bakery';
  const ticket = await addTicket(desk.agent, { contactId, description });
  await reply(desk.agent, ticket, '', {
    bodyHtml: '<blockquote>long <blockquote>old</blockquote> receipts</blockquote><p>Is the lid shut?</p>',
  });
  await note(desk.lead, ticket, 'CANARY-71 is a bad batch.');
  await customerWrites(desk, ticket, 'Yes, and it still jams.');
  const before = await timelineOf(desk.agent, ticket);
  expect(await ask(desk.agent, api.summarizeTicket, ticket)).toBe(`Request: The printer jams on long receipts.

So far:
• Sam: Is the lid shut?
• Lena (note): CANARY-71 is a bad batch.
• Amara: Yes, and it still jams.

Next step: Ours. It is not solved yet, so Amara needs another way forward.`);
  const draft = await ask(desk.agent, api.draftReply, ticket);
  expect(draft).toMatch(/^Hi Amara,\n\n.*still not right[^]*\nSam$/);
  expect(draft).not.toContain('CANARY');
  expect(await timelineOf(desk.agent, ticket)).toEqual(before);
});

it('leaves the sign-off to the signature of an agent who has one', async () => {
  const { agent, lead } = await teamDesk();
  const ticket = await addTicket(agent);
  await agent.call(outgoingMailEndpoints.saveSignature, { body: { signature: 'Kind regards, Sam' } });
  expect(await ask(agent, api.draftReply, ticket)).not.toMatch(/regards|Sam/);
  expect(await ask(lead, api.draftReply, ticket)).toMatch(/Best regards,\nLena$/);
});

it('offers a public article only when it really matches, and only once', async () => {
  const desk = await teamDesk();
  const { admin, agent } = desk;
  const ticket = await addTicket(agent, { description: 'Paper sticks in the printer.' });
  await publish(admin, 'Printer jams', '<p>Team only</p>', { public: false });
  await publish(admin, 'Order printer paper in bulk online', '<p>Visit the shop.</p>');
  expect(await ask(agent, api.draftReply, ticket)).not.toContain('article');
  await publish(
    admin,
    'Clear a printer jam',
    '<p>Paper can stick.</p><ol><li>Open the lid.</li><li>Pull gently.</li></ol>',
  );
  const draft = await ask(agent, api.draftReply, ticket);
  expect(draft).toContain('“Clear a printer jam”:\n\nPaper can stick.\n\n1. Open the lid.\n2. Pull gently.');
  await reply(agent, ticket, draft);
  await customerWrites(desk, ticket, 'That did not help.');
  expect(await ask(agent, api.draftReply, ticket)).not.toContain('article');
});
