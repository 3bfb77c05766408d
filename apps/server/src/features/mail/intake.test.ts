import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { mailEndpoints, rawMailPaths } from '@desk/core/api/mail';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { mailLimits } from '@desk/core/model/mail';
import { mailDesk, type MailDesk } from '../../testing/mail-desk';
import { answerTo, multipartMail, rawMail } from '../../testing/raw-mail';
import { edit, join, reload, reply, timelineOf } from '../../testing/team';
import { workspaceId } from '../../testing/test-desk';
import { receiveMail } from '.';

const resolved = { status: 'resolved', resolutionNote: 'Done' } as const;
const setAside = async ({ admin }: MailDesk) =>
  (await admin.call(mailEndpoints.listReceivedMails, { query: { setAside: 'true' } })).items;

describe('a received mail', () => {
  it('becomes a contact and a ticket at its true time, and its original is kept', async () => {
    const test = await mailDesk();
    const content = rawMail(
      { Subject: `=?utf-8?q?Gr=C3=BC=C3=9Fe?= ${'x'.repeat(300)}` },
      'Is <b>this</b> text?',
    );
    const arrivedAt = '2027-01-05T08:00:00.000Z';
    const { ticketId } = await receiveMail(test.desk, workspaceId, { content, arrivedAt });

    const ticket = await reload(test.agent, { id: ticketId! });
    expect(ticket).toMatchObject({
      status: 'new',
      channel: 'mail',
      createdAt: arrivedAt,
      description: 'Is <b>this</b> text?',
    });
    expect(ticket.contact).toMatchObject({ name: 'Casey Customer', email: 'casey@customer.test' });
    expect(ticket.subject).toBe(`Grüße ${'x'.repeat(194)}`);
    const { envelope } = (await timelineOf(test.agent, ticket))[0]!;
    expect(envelope!.subject).toHaveLength(306);
    const download = await test.http.inject({
      url: rawMailPaths.download.replace(':id', envelope!.mailId!),
      headers: { authorization: `Bearer ${await test.agent.token()}` },
    });
    expect(download.rawPayload).toEqual(content);
    const params = { id: envelope!.mailId! };
    expect((await test.agent.call(mailEndpoints.getOriginalMail, { params })).text).toBe(
      'Is <b>this</b> text?',
    );
    const stranger = await join(test, 'Otto', 'admin', 'other');
    await expect(stranger.call(mailEndpoints.getOriginalMail, { params })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('raises no alert and starts no clock when it was in the mailbox before the desk', async () => {
    const test = await mailDesk();
    const arrivedAt = '2026-03-02T10:00:00.000Z';
    const takeOld = (content: Buffer) =>
      receiveMail(test.desk, workspaceId, { content, arrivedAt, isOld: true });
    const alerts = async (member = test.admin) => {
      await test.deliver();
      return (await member.call(alertEndpoints.listAlerts, { query: {} })).items;
    };
    const answering = { 'In-Reply-To': '<old@customer.test>' };
    const { ticketId } = await takeOld(rawMail({ 'Message-ID': '<old@customer.test>' }));
    expect((await takeOld(rawMail(answering))).outcome).toBe('appended');
    expect(await alerts()).toEqual([]);
    const ticket = await reload(test.agent, { id: ticketId! });
    expect(ticket.dueAt).toBeNull();

    await test.receive(rawMail(answering, 'Still jammed'));
    expect(await alerts()).toHaveLength(1);
    expect((await reload(test.agent, ticket)).dueAt).not.toBeNull();

    await reply(test.agent, ticket, 'Open the lid');
    const known = (await alerts(test.agent)).length;
    await takeOld(rawMail(answering, 'It is open'));
    expect((await alerts(test.agent)).length).toBeGreaterThan(known);
  });

  it('is the same mail only when id, sender and content agree', async () => {
    const test = await mailDesk();
    const id = { 'Message-ID': '<reused@customer.test>' };
    const first = await test.receive(rawMail(id));
    const relayed = Buffer.from(`Received: by relay\n${rawMail(id).toString().replaceAll('\r', '')}`);
    expect(await test.receive(relayed)).toMatchObject({ outcome: 'duplicate', ticketId: first.ticketId });
    expect((await test.receive(rawMail(id, 'Another matter'))).outcome).toBe('created');
    expect((await test.receive(rawMail({ ...id, From: 'kim@customer.test' }))).outcome).toBe('created');
  });

  it.each([
    ['ISO-2022-JP', '\x1b$B$3$s$K$A$O\x1b(B', 'こんにちは'],
    ['windows-1250', '\x8elu\x9dou\xe8k\xfd', 'Žluťoučký'],
    ['utf-8', '\xd0\x9f\xd1\x80\xd0\xb8\xd0\xb2\xd0\xb5\xd1\x82', 'Привет'],
  ])('is readable and searchable in %s', async (charset, bytes, text) => {
    const test = await mailDesk();
    const headers = rawMail({ Subject: undefined, 'Content-Type': `text/plain; charset=${charset}` }, '');
    await test.receive(Buffer.concat([headers, Buffer.from(bytes, 'latin1')]));
    const { items } = await test.agent.call(ticketEndpoints.listTickets, { query: { q: text } });
    expect(items).toMatchObject([{ subject: '(no subject)', description: text }]);
  });

  it('shows embedded pictures in place and lists the other files, an inline text file too', async () => {
    const test = await mailDesk();
    const gif = 'R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
    const ticket = await test.ticketFrom(
      multipartMail({}, 'mixed', [
        'Content-Type: text/html\n\n<p>Look<script>alert(1)</script></p><img src="cid:logo">',
        `Content-Type: image/gif; name=logo.gif\nContent-ID: <logo>\nContent-Transfer-Encoding: base64\n\n${gif}`,
        'Content-Type: application/pdf; name=invoice.pdf\n\n%PDF-1.4',
        'Content-Type: text/plain\nContent-Disposition: inline; filename=log.txt\n\nfatal error',
      ]),
    );
    const { attachments, bodyHtml } = (await timelineOf(test.agent, ticket))[0]!;
    expect(attachments.map(({ name, inline }) => [name, inline])).toEqual([
      ['logo.gif', true],
      ['invoice.pdf', false],
      ['log.txt', false],
    ]);
    expect(bodyHtml).toContain(attachments[0]!.id);
    expect(bodyHtml).not.toMatch(/alert|fatal/);
  });

  it('is attached in full when it is too long to show', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({}, 'word '.repeat(mailLimits.shown)));
    const { bodyHtml, attachments } = (await timelineOf(test.agent, ticket))[0]!;
    expect(bodyHtml).toContain('too long to show');
    expect(attachments).toMatchObject([{ name: 'Whole message.txt' }]);
    expect(attachments[0]!.size).toBeGreaterThan(5 * mailLimits.shown);
  });

  it("is the customer's when a contact form sends it from our own address", async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(
      rawMail({ From: 'support@acme.test', 'Reply-To': 'kim@customer.test' }),
    );
    expect(ticket.contact.email).toBe('kim@customer.test');
  });

  it('can be posted by a lead, whatever type it is given', async () => {
    const test = await mailDesk();
    const post = async (token: string, payload: Buffer, type = 'message/rfc822') =>
      test.http.inject({
        method: 'POST',
        url: rawMailPaths.post,
        payload,
        headers: { authorization: `Bearer ${token}`, 'content-type': type },
      });
    const token = await test.lead.token();
    expect((await post(token, rawMail())).json()).toMatchObject({ outcome: 'created' });
    expect((await post(token, rawMail(), 'application/json')).json()).toMatchObject({ outcome: 'created' });
    expect((await post(await test.agent.token(), rawMail())).statusCode).toBe(403);
    const huge = Buffer.concat([rawMail({ Subject: 'Huge' }), Buffer.alloc(mailLimits.bytes, 'x')]);
    expect([(await post(token, huge)).statusCode, (await post(token, huge)).statusCode]).toEqual([413, 413]);
    expect(await setAside(test)).toMatchObject([
      { subject: 'Huge', from: 'casey@customer.test', kept: false },
    ]);
  });
});

describe('threading', () => {
  it('gives one ticket for a conversation, in whatever order its mails arrive', async () => {
    const test = await mailDesk();
    let round = 0;
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), async (order) => {
        const id = (n: number) => `<${round}.${n}@customer.test>`;
        round++;
        const mails = [
          rawMail({ 'Message-ID': id(0), Cc: 'kim@customer.test' }),
          rawMail({
            'Message-ID': id(1),
            'In-Reply-To': id(0),
            From: 'kim@customer.test',
            Cc: 'casey@customer.test',
          }),
          rawMail({ 'Message-ID': id(2), References: `${id(0)} ${id(1)}`, Cc: 'kim@customer.test' }),
          rawMail({ 'Message-ID': id(3), 'In-Reply-To': id(0) }),
        ];
        const tickets = new Set();
        for (const index of order) tickets.add((await test.receive(mails[index]!)).ticketId);
        expect(tickets.size).toBe(1);
      }),
      { seed: 6, numRuns: 24 },
    );
  });

  it('never goes by subject, number, a guessed token or a newsletter that strangers both answer', async () => {
    const test = await mailDesk();
    await test.ticketFrom(rawMail({ 'In-Reply-To': '<news@acme.test>' }));
    for (const headers of [
      { Subject: 'Re: Printer is jammed [#1]' },
      { To: `support+t1-${'0'.repeat(20)}@acme.test` },
      { From: 'kim@elsewhere.test', 'In-Reply-To': '<news@acme.test>' },
    ]) {
      expect((await test.receive(rawMail(headers))).outcome).toBe('created');
    }
  });

  it('reopens the ticket by the headers alone or by the address alone', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom();
    await reply(test.agent, ticket, 'Try now');
    await test.deliver();
    const sent = test.sink.mails[0]!;
    for (const headers of [
      { To: 'support@acme.test' },
      {
        To: sent.parsed.replyTo![0]!.address!.toUpperCase(),
        'In-Reply-To': undefined,
        References: undefined,
      },
    ]) {
      await edit(test.agent, ticket, resolved);
      expect(await test.ticketFrom(answerTo(sent, 'Still jammed', headers))).toMatchObject({
        id: ticket.id,
        status: 'open',
      });
    }
  });

  it('starts one linked ticket for the answers to a closed one', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ Cc: 'kim@customer.test' }));
    await reply(test.agent, ticket, 'Try now');
    await test.deliver();
    await edit(test.agent, ticket, resolved);
    await edit(test.admin, ticket, { status: 'closed' });
    const follower = await test.ticketFrom(answerTo(test.sink.mails[0]!, 'It is back'));
    expect(follower.followsTicketId).toBe(ticket.id);
    expect((await test.ticketFrom(answerTo(test.sink.mails[0]!, 'And worse'))).id).toBe(follower.id);
    expect((await test.agent.call(outgoingMailEndpoints.getRecipients, { params: follower })).cc).toEqual([
      'kim@customer.test',
    ]);
  });

  it('marks a third address as a new participant, who gets no mail until an agent adds them', async () => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ 'Message-ID': '<first@customer.test>' }));
    const third = {
      From: 'eve@elsewhere.test',
      Cc: 'mal@elsewhere.test',
      'In-Reply-To': '<first@customer.test>',
    };
    expect(await test.ticketFrom(rawMail(third))).toMatchObject({
      id: ticket.id,
      contactId: ticket.contactId,
    });
    expect((await timelineOf(test.agent, ticket))[1]!.envelope).toMatchObject({ newParticipant: true });
    await reply(test.agent, ticket, 'One');
    await test.agent.call(outgoingMailEndpoints.changeCc, {
      params: ticket,
      body: { add: ['eve@elsewhere.test'] },
    });
    await reply(test.agent, ticket, 'Two');
    await test.deliver();
    expect(test.sink.mails.map(({ to }) => to)).toEqual([
      ['casey@customer.test'],
      ['casey@customer.test', 'eve@elsewhere.test'],
    ]);
  });
});

describe('a mail that is set aside', () => {
  it.each([
    { 'Auto-Submitted': 'auto-replied' },
    { 'Auto-Submitted': 'auto-generated' },
    { 'X-Autoreply': 'yes' },
    { Subject: 'Automatische Antwort: Printer is jammed' },
  ])('reopens nothing when it has %o', async (headers) => {
    const test = await mailDesk();
    const ticket = await test.ticketFrom(rawMail({ 'Message-ID': '<first@customer.test>' }));
    await edit(test.agent, ticket, resolved);
    const receipt = await test.receive(rawMail({ ...headers, 'In-Reply-To': '<first@customer.test>' }));
    expect(receipt.outcome).toBe('auto_reply');
    expect((await reload(test.agent, ticket)).status).toBe('resolved');
    expect((await timelineOf(test.agent, ticket)).at(-1)!.event).toEqual({ type: 'auto_reply' });
  });

  it.each([
    { Subject: 'Out of office setting does not work' },
    { Subject: 'Auto: Reifen wechseln' },
    { Subject: 'Fwd: Undeliverable: my invoice' },
    { From: 'postmaster@customer.test', Subject: 'Our new relay' },
    { From: 'root@backup', 'Auto-Submitted': 'auto-generated' },
  ])('is not one with %o', async (headers) => {
    expect((await (await mailDesk()).receive(rawMail(headers))).outcome).toBe('created');
  });

  it('is not a first mail that asks about automatic replies', async () => {
    const test = await mailDesk();
    const outcomeOf = async (text) =>
      (await test.receive(rawMail({ Subject: 'Automatic reply: off' }, text))).outcome;
    expect(await outcomeOf('Mine is not sent any more. Can you help?')).toBe('created');
    expect(await outcomeOf('Back on Monday.')).toBe('auto_reply');
    expect(await outcomeOf('I am out of the office. Is it urgent? Call Kim.')).toBe('auto_reply');
  });

  it('is listed with its reason, hidden from agents, and recovered once', async () => {
    const test = await mailDesk();
    await test.admin.call(mailEndpoints.blockSender, { body: { sender: '@Spam.test' } });
    const nested = Array.from(
      { length: 200 },
      (_, n) => `--b${n}\nContent-Type: multipart/mixed; boundary=b${n + 1}\n\n`,
    );
    const outcomes = [];
    for (const mail of [
      rawMail({ From: 'offers@mail.spam.test' }),
      rawMail({ 'Content-Type': 'multipart/mixed; boundary=b0' }, nested.join('')),
      Buffer.from('\0\xff not a mail'),
      rawMail({ From: 'kim@notspam.test' }),
    ]) {
      outcomes.push((await test.receive(mail)).outcome);
    }
    expect(outcomes).toEqual(['rejected', 'rejected', 'rejected', 'created']);
    const [noSender, tooDeep, blocked] = await setAside(test);
    expect([noSender!.reason, tooDeep!.reason, blocked!.reason]).toEqual([
      expect.stringContaining('no sender'),
      expect.stringContaining('nesting'),
      'The sender is blocked',
    ]);
    await expect(test.lead.call(mailEndpoints.getOriginalMail, { params: blocked! })).rejects.toMatchObject({
      status: 403,
    });

    const recover = ({ id }: { id: string }, body = {}) =>
      test.admin.call(mailEndpoints.recoverMail, { params: { id }, body });
    expect(await recover(blocked!)).toEqual(await recover(blocked!));
    await expect(recover(noSender!)).rejects.toMatchObject({
      body: { fields: { from: expect.any(String) } },
    });
    await recover(noSender!, { from: 'kim@customer.test' });
    const { ticketId } = await recover(tooDeep!);
    expect((await timelineOf(test.agent, { id: ticketId! }))[0]!.attachments).toMatchObject([
      { name: 'Original mail.eml' },
    ]);
    expect(await setAside(test)).toEqual([]);
  });
});
