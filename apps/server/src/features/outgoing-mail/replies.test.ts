import { describe, expect, it } from 'vitest';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { outgoingMailEndpoints as endpoints } from '@desk/core/api/outgoing-mail';
import { portalEndpoints } from '@desk/core/api/portal';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { TimelineItem } from '@desk/core/model/timeline';
import { hour, minute } from '@desk/core/model/time';
import { mailAlertsOf, mailDesk, type MailDesk } from '../../testing/mail-desk';
import { rawMail, reportOn } from '../../testing/raw-mail';
import { addContact, addTicket, edit, note, reload, reply, timelineOf } from '../../testing/team';
import { createContact } from '../contacts';

const resolved = { status: 'resolved', resolutionNote: 'CANARY-72' } as const;
const texts = ({ sink }: MailDesk) => sink.mails.map(({ parsed }) => parsed.text!.trim());
const deliveryOf = async ({ agent }: MailDesk, { id, ticketId }: TimelineItem) =>
  (await timelineOf(agent, { id: ticketId })).find((item) => item.id === id)!.delivery;
const resend = ({ agent }: MailDesk, { id, ticketId }: TimelineItem) =>
  agent.call(endpoints.resendReply, { params: { id: ticketId, itemId: id } });

describe('a reply', () => {
  it('runs from right to left when it begins in such a script', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    for (const text of ['1. شكرا (Acme)', 'Thanks, שלום']) await reply(test.agent, ticket, text);
    await test.deliver();
    expect(test.sink.mails.map(({ parsed }) => parsed.html!.includes('dir="rtl"'))).toEqual([true, false]);
  });

  it('leaves once after ten seconds, threaded and signed, and no note does', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(
      rawMail({ 'Message-ID': '<first@customer.test>', Cc: 'kim@customer.test' }),
    );
    await test.agent.call(endpoints.saveSignature, { body: { signature: 'Sam <Acme>' } });
    await note(test.agent, ticket, 'CANARY-71');
    const item = await reply(test.agent, ticket, 'Open the lid');
    await reply(test.agent, ticket, 'Open the lid', { id: item.id });
    await edit(test.agent, ticket, resolved);
    expect(item.delivery).toEqual({ state: 'waiting', reason: null });
    await test.deliver(9999);
    expect(test.sink.mails).toEqual([]);
    await test.deliver(1);
    await test.deliver(hour);

    expect(test.sink.mails).toHaveLength(1);
    const { to, parsed, raw } = test.sink.mails[0]!;
    expect(to).toEqual(['casey@customer.test', 'kim@customer.test']);
    expect(parsed).toMatchObject({ subject: 'Re: Printer is jammed', inReplyTo: '<first@customer.test>' });
    expect(parsed.text!.trim()).toBe('Open the lid\n\n-- \nSam <Acme>');
    expect(parsed.html).toContain('<p>Open the lid</p><p>-- <br>Sam &lt;Acme&gt;</p>');
    expect(raw.toString()).not.toMatch(/CANARY|Auto-Submitted/);
    expect(await deliveryOf(test, item)).toEqual({ state: 'handed_over', reason: null });
    expect(await test.receive(raw)).toMatchObject({
      outcome: 'rejected',
      reason: 'The desk sent this mail itself',
    });
  });

  it('carries the private link only when nobody is copied', async () => {
    const test = await mailDesk();
    await test.admin.call(portalEndpoints.changePortal, { body: { ticketPages: true } });
    for (const Cc of [undefined, 'kim@customer.test']) {
      await reply(test.agent, await test.ticketFrom(rawMail({ Cc })), 'One');
      await test.deliver();
    }
    expect(texts(test)).toEqual([expect.stringContaining('/help/acme/'), 'One']);
  });

  it('carries no link to the old contact of a ticket that was moved while it waited', async () => {
    const test = await mailDesk();
    await test.admin.call(portalEndpoints.changePortal, { body: { ticketPages: true } });
    const ticket = await test.ticketFrom();
    await reply(test.agent, ticket, 'One');
    const other = await addContact(test.agent, { name: 'Kim', email: 'kim@customer.test' });
    await edit(test.agent, ticket, { contactId: other.id });
    await test.deliver();
    expect([test.sink.mails[0]!.to, texts(test)]).toEqual([['casey@customer.test'], ['One']]);
  });

  it('does not leave when it is withdrawn or sample data, and holds up no other', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    const first = await reply(test.agent, ticket, 'Oops');
    await reply(test.agent, ticket, 'Right');
    await test.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: first.id } });
    const sample = await test.write((write) =>
      createContact(write, { name: 'S', email: 's@sample.test', sample: true }),
    );
    const unsent = await reply(test.agent, await addTicket(test.agent, { contactId: sample.id }), 'Sample');
    await test.deliver();
    expect(texts(test)).toEqual(['Right']);
    expect(unsent.delivery!.state).toBe('not_mailed');
  });

  it('keeps its Message-ID and its place in line through a 4xx and a restart', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    const tried: unknown[] = [];
    test.sink.behaviour.onMail = ({ parsed }) =>
      tried.push(parsed.messageId) <= 2 ? '451 Try later' : undefined;
    const first = await reply(test.agent, ticket, 'One');
    await reply(test.agent, ticket, 'Two');
    await test.deliver();
    expect(await deliveryOf(test, first)).toEqual({ state: 'waiting', reason: '451 Try later' });
    await test.restart();
    await test.deliver(minute);
    await test.deliver(minute);
    expect(texts(test)).toEqual(['One', 'Two']);
    expect(new Set(tried.slice(0, 3)).size).toBe(1);
  });

  it('fails with the reason of a 5xx, reopens its ticket and can be sent again', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    test.sink.behaviour.onMail = () => '552 Too big';
    const item = await reply(test.agent, ticket, 'One');
    await expect(resend(test, item)).rejects.toMatchObject({ status: 409 });
    await edit(test.agent, ticket, resolved);
    await test.deliver();
    expect(await deliveryOf(test, item)).toEqual({ state: 'failed', reason: '552 Too big' });
    expect((await reload(test.agent, ticket)).status).toBe('open');
    expect(await mailAlertsOf(test.agent)).toEqual(['Your reply on #1 was not delivered: 552 Too big']);
    test.sink.behaviour = {};
    await test.deliver(hour);
    expect(texts(test)).toEqual([]);
    await resend(test, item);
    await test.deliver(0);
    expect(texts(test)).toEqual(['One']);
  });

  it('goes again only to those who were refused', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ Cc: 'busy@customer.test, gone@bücher.test' }));
    const answers: Record<string, string> = { busy: '450 Busy', gone: '550 No such user' };
    test.sink.behaviour.onRecipient = (address) => answers[address.split('@')[0]!];
    const item = await reply(test.agent, ticket, 'One');
    await test.deliver();
    delete answers.busy;
    await test.deliver(minute);
    expect(test.sink.mails.map(({ to }) => to)).toEqual([['casey@customer.test'], ['busy@customer.test']]);
    expect(await deliveryOf(test, item)).toEqual({
      state: 'failed',
      reason: 'gone@bücher.test: 550 No such user',
    });
  });

  it('is not doubled when the connection drops after the server may have taken it', async () => {
    const test = await mailDesk();
    test.sink.behaviour.onMail = () => 'drop';
    const item = await reply(test.agent, await test.ticketFrom(), 'One');
    await test.deliver();
    await test.deliver(hour);
    expect(texts(test)).toEqual(['One']);
    expect((await deliveryOf(test, item))!.state).toBe('unknown');
    expect(await mailAlertsOf(test.agent)).toEqual([expect.stringContaining('may not have been delivered')]);
  });

  it('waits out a refused password, of which leads hear once, and leaves after the repair', async () => {
    const test = await mailDesk();
    const smtp = {
      host: '127.0.0.1',
      port: test.sink.port,
      security: 'starttls',
      username: 'help',
      password: 'old',
    } as const;
    const connect = (password: string) =>
      test.admin.call(mailboxEndpoints.connectMailbox, {
        body: { address: 'help@acme.test', imap: null, smtp: { ...smtp, password } },
      });
    await connect('old');
    let signIns = 0;
    test.sink.behaviour.onSignIn = (_user, secret) => (
      signIns++,
      secret === 'new' ? undefined : '535 Wrong password'
    );
    await reply(test.agent, await test.ticketFrom(), 'One');
    for (let tries = 0; tries < 4; tries++) await test.deliver(minute);
    expect(signIns).toBe(1);
    expect(await mailAlertsOf(test.lead)).toEqual([
      expect.stringMatching(/^Mail is not being sent.*535 Wrong password/),
    ]);
    await connect('new');
    await test.deliver(0);
    expect(test.sink.mails).toMatchObject([{ from: 'help@acme.test' }]);
    expect((await test.lead.call(mailboxEndpoints.getMailHealth, {})).sending).toBeNull();
  });

  it.each([true, false])('written before mail is set up waits for the choice to send: %s', async (send) => {
    const test = await mailDesk({ DESK_SMTP_URL: undefined });
    const ticket = await test.ticketFrom();
    const item = await reply(test.agent, ticket, 'One');
    await reply(test.agent, ticket, 'Two');
    expect(item.delivery).toEqual({ state: 'waiting', reason: 'Outgoing mail is not set up' });
    Object.assign(test.environment, test.sink.environment);
    await test.restart();
    await test.deliver();
    expect(texts(test)).toEqual([]);
    expect((await test.admin.call(mailboxEndpoints.getMailSetup, {})).waitingReplies).toBe(2);
    await test.admin.call(endpoints.settleWaitingReplies, { body: { send } });
    await test.deliver(0);
    expect(texts(test)).toEqual(send ? ['One', 'Two'] : []);
    expect((await deliveryOf(test, item))!.state).toBe(send ? 'handed_over' : 'not_mailed');
  });

  it('is marked by its own bounce, but not by a delay or a report on another mail', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    const item = await reply(test.agent, ticket, 'One');
    await edit(test.agent, ticket, resolved);
    await test.deliver();
    const sent = test.sink.mails[0]!.raw.toString();
    const report = (returned: string, action: 'failed' | 'delayed') =>
      test.receive(reportOn(returned, 'casey@customer.test', action));

    expect(await report(rawMail().toString(), 'failed')).toMatchObject({ outcome: 'bounce', ticketId: null });
    expect(await report(sent, 'delayed')).toMatchObject({ outcome: 'bounce', ticketId: ticket.id });
    expect((await timelineOf(test.agent, ticket)).at(-1)!.event).toEqual({ type: 'delivery_delayed' });
    expect((await reload(test.agent, ticket)).status).toBe('resolved');

    // As after a provider that gives every mail an id of its own.
    await report(sent.replace(/^Message-ID:\s*<.*>/im, 'Message-ID: <other@provider.test>'), 'failed');
    expect(await deliveryOf(test, item)).toEqual({
      state: 'bounced',
      reason: 'casey@customer.test: 550 5.1.1 No such user',
    });
    expect((await reload(test.agent, ticket)).status).toBe('open');
    expect(await mailAlertsOf(test.agent)).toHaveLength(1);
  });
});

describe('a customer whose reply failed', () => {
  const waiting = async ({ agent }: MailDesk) => {
    const list = (q?: string) =>
      agent.call(ticketEndpoints.listTickets, { query: { needsReply: 'true', q } });
    const { items } = await list();
    expect((await list('printer')).items).toEqual(items);
    return items.map(({ waitingSince }) => waitingSince);
  };
  const bounce = (test: MailDesk, index: number, address = 'casey@customer.test') =>
    test.receive(reportOn(test.sink.mails[index]!.raw.toString(), address, 'failed'));

  it.each([{}, resolved])(
    'has their place in Needs reply back until it is sent again: %j',
    async (changes) => {
      const test = await mailDesk();
      const ticket = await test.ticketFrom();
      test.advance(minute);
      const item = await reply(test.agent, ticket, 'One');
      await edit(test.agent, ticket, { priority: 'high', ...changes });
      await test.deliver();
      expect(await waiting(test)).toEqual([]);
      await bounce(test, 0);
      expect(await waiting(test)).toEqual([ticket.createdAt]);
      await resend(test, item);
      expect(await waiting(test)).toEqual([]);
    },
  );

  it('still waits for an answer to what they wrote since', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ 'Message-ID': '<first@customer.test>' }));
    const item = await reply(test.agent, ticket, 'One');
    await test.deliver();
    await bounce(test, 0);
    await test.receive(rawMail({ 'In-Reply-To': '<first@customer.test>' }));
    await resend(test, item);
    expect(await waiting(test)).toEqual([test.desk.now()]);
  });

  it('does not wait if only a copy failed, or while a later reply stands', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ Cc: 'kim@customer.test' }));
    await reply(test.agent, ticket, 'One');
    await test.deliver();
    await bounce(test, 0, 'kim@customer.test');
    expect(await waiting(test)).toEqual([]);
    await reply(test.agent, ticket, 'Two');
    await test.deliver();
    await bounce(test, 0);
    expect(await waiting(test)).toEqual([]);
    await bounce(test, 1);
    expect(await waiting(test)).toEqual([ticket.createdAt]);
  });

  it('keeps their place when the next reply is undone', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    await reply(test.agent, ticket, 'One');
    await test.deliver();
    await bounce(test, 0);
    const item = await reply(test.agent, ticket, 'Oops');
    expect(await waiting(test)).toEqual([]);
    await test.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: item.id } });
    expect(await waiting(test)).toEqual([ticket.createdAt]);
  });

  it('is found by a search of Needs reply after Undo, too', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    const item = await reply(test.agent, ticket, 'Oops');
    await test.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: item.id } });
    expect(await waiting(test)).toEqual([ticket.createdAt]);
  });
});

describe('CC', () => {
  it("never holds the desk's own address or alias, nor someone whom an agent took off", async () => {
    const test = await mailDesk();
    const cc = async (ticket: { id: string }) =>
      (await test.agent.call(endpoints.getRecipients, { params: ticket })).cc;
    expect(
      await cc(await test.ticketFrom(rawMail({ To: 'alias@acme.test', Cc: 'kim@customer.test' }))),
    ).toEqual(['kim@customer.test']);
    const copied = { To: 'kim@customer.test', Cc: 'Support+x@acme.test, lee@customer.test' };
    const ticket = await test.ticketFrom(rawMail({ ...copied, 'Message-ID': '<first@customer.test>' }));
    await test.agent.call(endpoints.changeCc, { params: ticket, body: { remove: ['KIM@customer.test'] } });
    await test.receive(rawMail({ ...copied, 'In-Reply-To': '<first@customer.test>' }));
    expect(await cc(ticket)).toEqual(['lee@customer.test']);
    for (const address of ['support@acme.test', 'a@b.test\r\nBcc: c@d.test']) {
      await expect(
        test.agent.call(endpoints.changeCc, { params: ticket, body: { add: [address] } }),
      ).rejects.toMatchObject({ status: 400 });
    }
  });
});
