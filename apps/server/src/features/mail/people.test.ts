import { describe, expect, it } from 'vitest';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { portalEndpoints } from '@desk/core/api/portal';
import { everyPage } from '@desk/core/model/portal';
import { leakIn } from '@desk/core/rules/leak-guard';
import { mailDesk } from '../../testing/mail-desk';
import { multipartMail, rawMail } from '../../testing/raw-mail';
import { addContact, edit, reply, timelineOf } from '../../testing/team';
import { linkTo, visit } from '../../testing/visitor';

const first = { 'Message-ID': '<first@customer.test>' };
const answering = { 'In-Reply-To': first['Message-ID'] };

describe("a mail in a customer's thread", () => {
  const words = 'Do not refund this one';

  async function afterMail(headers, { closed = false } = {}) {
    const test = await mailDesk();
    await test.admin.call(portalEndpoints.changePortal, { body: everyPage(true) });
    const asked = await test.ticketFrom(rawMail({ ...first, Cc: 'kim@customer.test' }));
    if (closed) {
      await edit(test.agent, asked, { status: 'resolved', resolutionNote: 'Done' });
      await edit(test.admin, asked, { status: 'closed' });
    }
    const parts = [`\n${words}`, 'Content-Disposition: attachment; filename=list.csv\n\nnames'];
    const ticket = await test.ticketFrom(multipartMail({ ...answering, ...headers }, 'mixed', parts));
    const timeline = await timelineOf(test.agent, ticket);
    const item = timeline.findLast(({ kind }) => kind === 'customer_message')!;
    const link = await linkTo(test, ticket);
    expect([ticket.contactId, item.bodyHtml]).toEqual([asked.contactId, `<p>${words}</p>`]);
    return {
      isShown: (await visit(test, link)).html.includes(words),
      file: (await visit(test, `${link}/files/${item.id}/${item.attachments[0]!.id}`)).status,
      guarded: leakIn(`<p>${words}</p>`, timeline)?.inMessage ?? false,
    };
  }

  it.each(['sam@acme.test', 'parts@supplier.test', 'kim@customer.test'])(
    'is kept from the customer when %s sends it to the desk alone',
    async (From) => expect(await afterMail({ From })).toEqual({ isShown: false, file: 404, guarded: true }),
  );

  it('is kept from them also when it starts the follow-up to a closed ticket', async () => {
    expect(await afterMail({ From: 'sam@acme.test' }, { closed: true })).toMatchObject({ isShown: false });
  });

  it.each([{}, { From: 'kim@customer.test', Cc: 'CASEY@customer.test' }])(
    'is shown to them when they are on it: %o',
    async (headers) => expect(await afterMail(headers)).toEqual({ isShown: true, file: 200, guarded: false }),
  );
});

describe('a ticket that moves to another contact', () => {
  it("shows them nothing of the former one's, and no longer copies their people", async () => {
    const test = await mailDesk();
    await test.admin.call(portalEndpoints.changePortal, { body: everyPage(true) });
    const ticket = await test.ticketFrom(rawMail({ Cc: 'boss@customer.test' }, 'CANARY by mail'));
    await visit(test, await linkTo(test, ticket), { message: 'CANARY on the page' });
    await reply(test.agent, ticket, 'CANARY in a reply');
    const markers = async () =>
      (await visit(test, await linkTo(test, ticket))).text.match(/CANARY|Hello Dee/g);

    await edit(test.agent, ticket, {
      contactId: (await addContact(test.agent, { email: 'dee@other.test' })).id,
    });
    await reply(test.agent, ticket, 'Hello Dee');
    await test.deliver();
    expect(await markers()).toEqual(['Hello Dee']);
    expect(test.sink.mails.map(({ to }) => to)).toEqual([
      ['casey@customer.test', 'boss@customer.test'],
      ['dee@other.test'],
    ]);

    await edit(test.agent, ticket, { contactId: ticket.contactId });
    expect(await markers()).toEqual(['CANARY', 'CANARY', 'CANARY']);
  });

  it.each(['contact', 'CC'])(
    'holds a reply that was begun before a colleague changed its %s',
    async (what) => {
      const test = await mailDesk();
      const ticket = await test.ticketFrom();
      const lastSeenItemId = (await timelineOf(test.agent, ticket)).at(-1)!.id;
      if (what === 'contact') await edit(test.lead, ticket, { contactId: (await addContact(test.lead)).id });
      else
        await test.lead.call(outgoingMailEndpoints.changeCc, {
          params: ticket,
          body: { add: ['vic@vendor.test'] },
        });
      await expect(reply(test.agent, ticket, 'Your code is 9911', { lastSeenItemId })).rejects.toMatchObject({
        body: { code: 'reply_held' },
      });
    },
  );
});

it('finds the writer behind a group or a contact form, and nobody behind a newsletter', async () => {
  const test = await mailDesk();
  const contactOf = async (headers) =>
    (await test.ticketFrom(rawMail({ 'Reply-To': 'Pat <pat@customer.test>', ...headers }))).contact.email;
  const list = { 'List-Id': '<help.acme.test>' };
  for (const relay of [
    { ...list, From: '"Pat via Help" <help@acme.test>' },
    { From: 'help@acme.test', 'X-Original-From': 'pat@customer.test' },
    { From: 'WordPress <wordpress@acme.test>' },
    { From: 'Shop <mailer@shop.test>' },
    { From: 'no-reply@forms.test' },
  ])
    expect(await contactOf(relay), relay.From).toBe('pat@customer.test');
  expect(await contactOf({ ...list, From: 'noreply@news.test' })).toBe('noreply@news.test');
  expect(await contactOf({ From: 'noreply@bank.test', 'Reply-To': undefined })).toBe('noreply@bank.test');
  expect(await contactOf({})).toBe('casey@customer.test');
});

it.each(['info@old.test', 'inbox@old.test'])(
  'copies the other recipient and not our alias, of a mail delivered to %s',
  async (deliveredTo) => {
    const test = await mailDesk();
    const headers = { To: 'boss@customer.test', Cc: 'info@old.test', 'Delivered-To': deliveredTo };
    const params = await test.ticketFrom(rawMail(headers));
    const { cc } = await test.agent.call(outgoingMailEndpoints.getRecipients, { params });
    expect(cc).toEqual(['boss@customer.test']);
  },
);

it.each([
  ['our mailbox redirects it', 'info@acme.test', 'open'],
  ["the customer's own mailbox writes it", 'casey@customer.test', 'pending'],
])('leaves a pending ticket as it should when an Exchange rule of %s', async (_, ruleOwner, status) => {
  const test = await mailDesk();
  const ticket = await test.ticketFrom(rawMail(first));
  await edit(test.agent, ticket, { assigneeUid: test.agent.uid });
  await edit(test.agent, ticket, { status: 'pending' });
  const marks = { 'Auto-Submitted': 'auto-generated', 'X-MS-Exchange-Inbox-Rules-Loop': ruleOwner };
  expect((await test.ticketFrom(rawMail({ ...answering, ...marks }))).status).toBe(status);
});
