import { describe, expect, it, onTestFinished } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { mailEndpoints } from '@desk/core/api/mail';
import { portalEndpoints } from '@desk/core/api/portal';
import { articleEndpoints } from '@desk/core/api/articles';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { portalLimits } from '@desk/core/model/portal';
import { hour } from '@desk/core/model/time';
import { timelineLimits } from '@desk/core/model/timeline';
import { download, filesOnDisk, png, upload } from '../../testing/files';
import { startSmtpSink } from '../../testing/smtp-sink';
import {
  addContact,
  addTicket,
  edit,
  join,
  note,
  reload,
  reply,
  teamDesk,
  timelineOf,
  type Team,
} from '../../testing/team';
import { attributesIn, deskWithPages, linkTo, visit } from '../../testing/visitor';

const form = '/help/acme/new';
const request = {
  name: 'Robin Visitor',
  email: 'robin@customer.test',
  subject: 'No sound',
  message: 'It is silent.',
};
const resolution = { status: 'resolved', resolutionNote: 'Cable' } as const;

const allTickets = async ({ agent }: Team) =>
  (await agent.call(ticketEndpoints.listTickets, { query: {} })).items;

async function mailingDesk() {
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  return { sink, team: await deskWithPages(sink.environment) };
}

it("serves a message's other files when a restore had to do without one", async () => {
  const team = await deskWithPages();
  const files = [new File(['Lost'], 'lost.txt'), new File(['Kept'], 'kept.txt')];
  const { path } = await visit(team, form, { ...request, files });
  await team.write(({ db }) => db.deleteFrom('attachments').where('name', '=', 'lost.txt').execute());
  const [item] = await timelineOf(team.agent, (await allTickets(team))[0]!);
  const [lost, kept] = item!.attachments.map(({ id }) => `${path.split('?')[0]}/files/${item!.id}/${id}`);
  expect((await team.http.inject(lost)).statusCode).toBe(404);
  expect((await team.http.inject(kept)).body).toBe('Kept');
});

it('carries a request from the form to a rating with no mail server', async () => {
  const team = await deskWithPages();
  const sent = await visit(team, form, {
    ...request,
    files: [new File([png], 'экран.png'), new File([], '')],
  });
  expect(sent.text).toContain('We have your request');
  const [ticket] = await allTickets(team);
  expect(ticket).toMatchObject({
    subject: 'No sound',
    status: 'new',
    channel: 'form',
    contact: { name: request.name },
  });
  const [first] = await timelineOf(team.agent, ticket!);
  expect(first!.attachments).toMatchObject([{ name: 'экран.png', contentType: 'image/png' }]);
  expect((await download(team, team.agent, first!.attachments[0]!)).rawPayload).toEqual(png);

  const guide = await upload(team, team.agent, 'Plug it in', { name: 'guide.txt' });
  await reply(team.agent, ticket!, 'Try the cable', { attachmentIds: [guide.id] });
  await edit(team.agent, ticket!, { status: 'pending' });
  team.advance(timelineLimits.undoMs);
  const answered = await visit(team, sent.path);
  expect(answered.text).toMatch(/Waiting for you.*It is silent.*Sam.*Try the cable.*guide\.txt/);
  expect((await visit(team, attributesIn(answered, 'href', guide.id)[0]!)).html).toBe('Plug it in');

  expect((await visit(team, sent.path, { message: 'That did it' })).text).toMatch(/In progress.*That did it/);
  await edit(team.agent, ticket!, resolution);
  const rated = await visit(team, sent.path, { message: '', score: 'good' });
  expect(rated.text).toContain('as good');
  await visit(team, rated.path, { score: 'good', comment: 'Quick <3' });
  expect((await timelineOf(team.agent, ticket!)).slice(-2).map(({ bodyHtml }) => bodyHtml)).toEqual([
    'rated the help as good',
    'commented: “Quick &lt;3”',
  ]);
  expect((await reload(team.agent, ticket!)).status).toBe('resolved');
});

it('shows nothing until a page is turned on, and cannot be told from an unknown workspace', async () => {
  const team = await teamDesk();
  const unknown = await visit(team, '/help/nobody/new');
  expect(unknown.status).toBe(404);
  for (const path of ['/help/acme', form, '/help/acme/articles/1', '/help/acme/what', '/help/%00']) {
    expect((await visit(team, path)).html).toBe(unknown.html);
  }
  expect((await visit(team, form, request)).status).toBe(404);

  await team.admin.call(portalEndpoints.changePortal, { body: { requestForm: true } });
  expect(await visit(team, '/help/acme')).toMatchObject({ status: 200, path: form });
  expect((await visit(team, form, request)).path).toBe('/help/acme/sent');
});

describe('a blocked sender', () => {
  it('is thanked for a request, which is set aside once and can be recovered with its files', async () => {
    const { team, sink } = await mailingDesk();
    await team.admin.call(mailEndpoints.blockSender, { body: { sender: 'customer.test' } });
    const sent = { ...request, once: 'a', subject: 'Auto-reply: Größe', files: new File([png], 'экран.png') };
    expect((await visit(team, form, sent)).path).toBe('/help/acme/sent');
    await visit(team, form, sent);
    await team.runJobs();
    expect([await allTickets(team), sink.mails]).toEqual([[], []]);

    const { items } = await team.admin.call(mailEndpoints.listReceivedMails, { query: {} });
    expect(items).toMatchObject([
      { from: request.email, subject: sent.subject, reason: 'The sender is blocked' },
    ]);
    await team.admin.call(mailEndpoints.recoverMail, { params: { id: items[0]!.id }, body: {} });
    const [first] = await timelineOf(team.agent, (await allTickets(team))[0]!);
    expect(first).toMatchObject({ bodyHtml: '<p>It is silent.</p>', attachments: [{ name: 'экран.png' }] });
  });

  it('cannot answer by the private link, and keeps their text', async () => {
    const team = await deskWithPages();
    const { path } = await visit(team, form, request);
    await team.admin.call(mailEndpoints.blockSender, { body: { sender: request.email } });
    const refused = await visit(team, path, { message: 'Buy now' });
    expect(refused).toMatchObject({ status: 403, text: expect.stringMatching(/no more answers.*Buy now/s) });
    expect((await visit(team, path)).text).not.toContain('Buy now');
  });
});

describe('the request form', () => {
  it('neither shows nor changes what is stored about an address', async () => {
    const team = await deskWithPages();
    const stored = {
      name: 'Stored Name',
      email: 'Robin@Customer.test',
      phone: '555 0100',
      organization: 'Stored Org',
    };
    const contact = await addContact(team.agent, stored);
    await addTicket(team.agent, { contactId: contact.id, subject: 'Stored subject' });

    const known = await visit(team, form, request);
    const unknown = await visit(team, form, { ...request, email: 'new@customer.test' });
    const shape = ({ text }: { text: string }) => text.replace(/http\S+|#\d/g, '');
    expect(shape(known)).toBe(shape(unknown));
    expect((await visit(team, known.path, { message: 'More' })).html).not.toMatch(/Stored|555 0100|Robin@/);
    expect(await team.agent.call(contactEndpoints.getContact, { params: { id: contact.id } })).toEqual(
      contact,
    );
  });

  it('gives the text and the files back when a field is wrong', async () => {
    const team = await deskWithPages();
    const message = '</textarea><script>x</script>';
    const refused = await visit(team, form, {
      ...request,
      email: '"robin',
      message,
      files: new File(['abc'], 'log.txt'),
    });
    expect(refused.status).toBe(400);
    expect(refused.text).toContain('Email must look like name@example.com');
    expect(refused.text).toContain(message);
    expect(refused.html).not.toContain('<script');

    const kept = attributesIn(refused, 'value').filter((value) => value.length > 100);
    expect((await visit(team, form, { ...request, kept: `x${kept[0]}` })).text).toContain(
      'attach them again',
    );
    await visit(team, form, { ...request, kept });
    const tickets = await allTickets(team);
    expect(tickets).toHaveLength(1);
    expect((await timelineOf(team.agent, tickets[0]!))[0]!.attachments).toMatchObject([
      { name: 'log.txt', size: 3 },
    ]);
  });

  it('names the file that does not fit, and keeps the others', async () => {
    const team = await deskWithPages();
    const files = [
      new File(['a'], 'first.txt'),
      new File([Buffer.alloc(portalLimits.filesBytes)], 'film.mov'),
      new File(['b'], 'last.txt'),
    ];
    const refused = await visit(team, form, { ...request, files });

    expect(refused.text).toMatch(/It is silent.*first\.txt.*last\.txt.*film\.mov was left out/);
    expect(filesOnDisk(team)).toHaveLength(2);
    expect(await allTickets(team)).toEqual([]);
  });

  it('stores a page that is sent twice once, but not one that was changed in between', async () => {
    const team = await deskWithPages();
    const [first, second] = await Promise.all(
      [1, 2].map(() => visit(team, form, { ...request, once: 'page' })),
    );
    expect(second!.path).toBe(first!.path);
    for (const message of ['Again', 'Again', 'Changed'])
      await visit(team, first!.path, { message, once: 'other' });

    const tickets = await allTickets(team);
    expect(tickets).toHaveLength(1);
    expect((await timelineOf(team.agent, tickets[0]!)).filter(({ kind }) => kind !== 'event')).toHaveLength(
      3,
    );
  });

  it('limits a network, without losing its text or stopping anyone else', async () => {
    const team = await deskWithPages();
    for (let sent = 0; sent < portalLimits.requestsPerNetworkHour; sent += 1) {
      expect((await visit(team, form, request, `2001:db8::${sent + 1}`)).status).toBe(200);
    }
    const refused = await visit(
      team,
      form,
      { ...request, files: new File(['x'], 'x.txt') },
      '2001:db8::ffff',
    );

    expect(refused).toMatchObject({ status: 429, text: expect.stringContaining(request.message) });
    expect(filesOnDisk(team)).toEqual([]);
    expect((await visit(team, form, request, '203.0.113.9')).status).toBe(200);
    team.advance(hour);
    expect((await visit(team, form, request, '2001:db8::ffff')).status).toBe(200);
  });

  it('mails the private link where it can, in place of showing it', async () => {
    const { team, sink } = await mailingDesk();
    const sent = await visit(team, form, request);
    await team.runJobs();

    expect(sent.html).not.toContain('/tickets/');
    expect(sink.mails).toMatchObject([{ to: [request.email] }]);
    expect(sink.mails[0]!.parsed.text).toContain(await linkTo(team, (await allTickets(team))[0]!));
  });

  it('answers a broken body with a page', async () => {
    const team = await deskWithPages();
    for (const [type, body] of [
      [
        'multipart/form-data; boundary=x',
        '--x\r\nContent-Disposition: form-data; name="files"; filename="a"\r\n\r\ncut',
      ],
      ['multipart/form-data', 'no boundary'],
      ['application/json', '{}'],
    ]) {
      const response = await team.http.inject({
        method: 'POST',
        url: form,
        headers: { 'content-type': type },
        body,
      });
      expect([type, Math.floor(response.statusCode / 100)]).toEqual([type, 4]);
      expect(response.body).toContain('That could not be read');
    }
  });
});

describe('a private link', () => {
  it('opens its own ticket only, and ends when the ticket moves to another contact', async () => {
    const team = await deskWithPages();
    const [mine, theirs] = [await addTicket(team.agent), await addTicket(team.agent)];
    const other = await join(team, 'Olga', 'admin', 'other');
    await other.call(portalEndpoints.changePortal, { body: { ticketPages: true } });
    const link = await linkTo(team, mine);

    expect((await visit(team, link)).status).toBe(200);
    for (const wrong of [
      link.replace(mine.id, theirs.id),
      link.slice(0, -1),
      link.replace('/acme/', '/other/'),
      link.replace('/tickets/', '/ratings/'),
    ]) {
      expect((await visit(team, wrong)).status).toBe(404);
    }
    await edit(team.agent, mine, { contactId: theirs.contactId });
    expect((await visit(team, link)).status).toBe(404);
  });

  it('does not show a reply while it can be taken back', async () => {
    const team = await deskWithPages();
    const ticket = await addTicket(team.agent);
    const link = await linkTo(team, ticket);
    const { id: itemId } = await reply(team.agent, ticket, 'Meant as a note');

    expect((await visit(team, link)).text).not.toContain('Meant');
    await team.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
    team.advance(hour);
    expect((await visit(team, link)).text).not.toContain('Meant');
  });

  it('starts a new request from an answer to a closed one, and asks for text or a file', async () => {
    const team = await deskWithPages();
    const ticket = await addTicket(team.agent);
    await edit(team.agent, ticket, resolution);
    await edit(team.admin, ticket, { status: 'closed' });
    const link = await linkTo(team, ticket);

    expect((await visit(team, link, { message: ' ' })).text).toContain('Message is required');
    expect((await visit(team, link, { message: '', files: new File(['x'], 'again.txt') })).text).toMatch(
      /Request #2.*again\.txt/,
    );
    expect((await allTickets(team))[0]).toMatchObject({ followsTicketId: ticket.id });
  });

  it('shows the newest messages of a long thread, however many notes lie between', async () => {
    const team = await deskWithPages();
    const ticket = await addTicket(team.agent, { description: 'The start' });
    for (let count = 1; count <= portalLimits.messagesShown; count += 1)
      await reply(team.agent, ticket, `Reply ${count}.`);
    await Promise.all(Array.from({ length: 200 }, () => note(team.agent, ticket, 'Ours')));
    team.advance(hour);
    const page = await visit(team, await linkTo(team, ticket));

    expect(page.text).toMatch(/Reply 1\..*Reply 50\./);
    expect(page.text).not.toContain('The start');
    expect((await visit(team, attributesIn(page, 'href', '?all')[0]!)).text).toMatch(/The start.*Reply 50\./);
  });
});

describe('ratings', () => {
  it('give back an answer that was being typed, with its files, and do not send it', async () => {
    const team = await deskWithPages();
    const ticket = await edit(team.agent, await addTicket(team.agent), resolution);
    const typed = { message: 'Still silent', files: new File(['log'], 'log.txt') };
    const page = await visit(team, await linkTo(team, ticket), { ...typed, score: 'bad' });
    expect(page.html).toMatch(/not sent yet.*Still silent<\/textarea>.*log\.txt/s);
    expect((await timelineOf(team.agent, ticket)).at(-1)!.bodyHtml).toBe('rated the help as bad');
    expect((await reload(team.agent, ticket)).status).toBe('resolved');
  });

  it('are asked for once, and are not given by opening the link', async () => {
    const { team, sink } = await mailingDesk();
    const [helped, junk, reopened] = [
      await addTicket(team.agent),
      await addTicket(team.agent),
      await addTicket(team.agent),
    ];
    for (const ticket of [helped, reopened]) await reply(team.agent, ticket, 'Done');
    for (const ticket of [helped, junk, reopened]) await edit(team.agent, ticket, resolution);
    await edit(team.agent, reopened, { status: 'open' });
    async function requests() {
      team.advance(portalLimits.ratingDelayMs);
      await team.runJobs();
      return sink.mails.filter(({ parsed }) => parsed.subject?.startsWith('How did we do'));
    }
    const rating = async () =>
      (await team.agent.call(portalEndpoints.getCustomerSide, { params: { id: helped.id } })).rating;

    const asked = await requests();
    expect(asked).toMatchObject([{ to: [helped.contact.email] }]);
    const link = /http\S+\/ratings\/\S+/.exec(asked[0]!.parsed.text!)![0];
    expect((await visit(team, `${link}?score=bad`)).text).toContain('How did we do?');
    expect(await rating()).toBeNull();

    await edit(team.agent, helped, { status: 'open' });
    expect((await visit(team, link, { score: 'bad' })).text).toContain('is open again');
    expect(await rating()).toBeNull();
    await edit(team.agent, helped, resolution);
    expect(await requests()).toHaveLength(1);
    expect((await visit(team, link, { score: 'great' })).status).toBe(400);
    await visit(team, link, { score: 'bad' });
    expect(await rating()).toEqual({ score: 'bad' });
  });
});

it('lists and finds only articles that are both published and public', async () => {
  const team = await deskWithPages();
  const write = (title: string, status: 'draft' | 'published', open: boolean) =>
    team.admin.call(articleEndpoints.createArticle, {
      body: {
        title,
        status,
        public: open,
        category: `${title} & more`,
        bodyHtml: '<p>Reset the <b>router</b></p>',
      },
    });
  await write('Wi-Fi <drops>', 'published', true);
  const hidden = [
    await write('Secret draft', 'draft', true),
    await write('Secret runbook', 'published', false),
  ];

  const home = await visit(team, '/help/acme');
  for (const page of [
    home,
    await visit(team, '/help/acme?q=rout'),
    await visit(team, attributesIn(home, 'href', 'category=')[0]!),
  ]) {
    expect(page.html).not.toContain('Secret');
    const article = await visit(team, attributesIn(page, 'href', '/articles/')[0]!);
    expect(article.html).toMatch(/Wi-Fi &lt;drops&gt;[^]*Reset the <b>router<\/b>/);
  }
  expect((await visit(team, '/help/acme?q=%22secret')).text).toContain('No article matches “"secret”');
  for (const { id } of hidden) expect((await visit(team, `/help/acme/articles/${id}`)).status).toBe(404);
});
