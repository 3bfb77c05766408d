import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { authEndpoints } from '@desk/core/api/auth';
import { request } from '@desk/core/api/client';
import { contactEndpoints } from '@desk/core/api/contacts';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { presenceEndpoints } from '@desk/core/api/presence';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { socketPath, socketRefused } from '@desk/core/model/live';
import { isRefusal } from '@desk/core/model/refusal';
import { rawMail } from '../../apps/server/src/testing/raw-mail';
import { startSmtpSink } from '../../apps/server/src/testing/smtp-sink';
import { Cluster } from '../support/cluster';
import { password, workspace } from '../support/desk-process';
import { Dovecot, mailUser } from '../support/dovecot';

const eventually = (check) => vi.waitFor(check, { timeout: 80_000, interval: 50 });
const times = (length, make) => Promise.all(Array.from({ length }, (_, turn) => make(turn)));
const statusOf = (call) =>
  call.then(
    () => 200,
    (error) => (isRefusal(error) ? error.status : Promise.reject(error)),
  );

// All three start at once, on an empty database and folder.
async function threeServers(settings = {}) {
  const cluster = await Cluster.create(settings);
  onTestFinished(() => cluster.remove());
  const { servers } = cluster;
  await Promise.all(servers.map((server) => server.start()));
  const ada = await servers[0].setUp();
  const on =
    (turn, { accessToken } = ada) =>
    (endpoint, input) =>
      request({ server: servers[turn % 3].url, accessToken }, endpoint, input);
  const contact = await on(1)(contactEndpoints.createContact, {
    body: { name: 'Casey', email: 'casey@customer.test' },
  });
  const addTicket = (turn) =>
    on(turn)(ticketEndpoints.createTicket, { body: { subject: 'Jammed', contactId: contact.id } });
  const reply = (turn, { id }, body) =>
    on(turn)(ticketEndpoints.addMessage, {
      params: { id },
      body: { id: randomUUID(), kind: 'agent_reply', ...body },
    });
  const messagesOf = async (turn, { id }, wanted = 'agent_reply') =>
    (await on(turn)(ticketEndpoints.getTimeline, { params: { id }, query: { limit: 200 } })).items.filter(
      ({ kind }) => kind === wanted,
    );
  async function query(text) {
    const client = new pg.Client(cluster.postgres.url);
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
  }
  return { servers, ada, on, addTicket, reply, messagesOf, query };
}

async function listenTo(server, { accessToken }) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + socketPath);
  onTestFinished(() => socket.terminate());
  const heard = [];
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', resolve));
  socket.on('message', (message) => heard.push(...(JSON.parse(message).changes ?? [])));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await once(socket, 'message');
  return { heard, closed };
}

describe('three processes on one database and folder', () => {
  it('share live updates, presence, files and the end of a membership', async () => {
    const { servers, ada, on, addTicket, reply } = await threeServers();
    const sam = await servers[2].addMember('Sam', 'agent');
    const listeners = await times(3, (turn) => listenTo(servers[turn], sam));
    const ticket = await addTicket(0);
    const params = { id: ticket.id, windowId: 'one' };
    await on(1)(presenceEndpoints.showPresence, { params, body: { activity: 'replying' } });
    for (const { heard } of listeners) {
      const changes = ['tickets', 'presence'].map((topic) => ({ topic, id: ticket.id }));
      await eventually(() => expect(heard).toEqual(expect.arrayContaining(changes)));
    }
    expect((await on(2, sam)(presenceEndpoints.listPresence, { params })).items).toMatchObject([
      { uid: ada.uid, activity: 'replying' },
    ]);

    const fileId = randomUUID();
    const file = (turn, how = {}) =>
      fetch(`${servers[turn].url}/api/attachments/${fileId}?name=log.txt`, {
        headers: { authorization: `Bearer ${ada.accessToken}` },
        ...how,
      });
    await file(0, { method: 'PUT', body: 'Paper jam in tray 2' });
    await reply(1, ticket, { bodyHtml: '<p>See the log</p>', attachmentIds: [fileId] });
    expect(await (await file(2)).text()).toBe('Paper jam in tray 2');

    await servers[0].command(['member', 'remove', workspace, sam.email]);
    expect(await times(3, (turn) => listeners[turn].closed)).toEqual(Array(3).fill(socketRefused));
  });

  it('give out each number once, let one of three edits win and store a repeated reply once', async () => {
    const { on, addTicket, reply, messagesOf } = await threeServers();
    const tickets = await times(30, addTicket);
    expect(tickets.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
      await times(30, (turn) => turn + 1),
    );
    for (const ticket of tickets.slice(0, 10)) {
      const edits = await times(3, (turn) =>
        statusOf(
          on(turn)(ticketEndpoints.editTicket, {
            params: ticket,
            body: { version: 1, subject: `Edit ${turn}` },
          }),
        ),
      );
      expect(edits.sort()).toEqual([200, 409, 409]);
      const body = { id: randomUUID(), bodyHtml: '<p>Once</p>' };
      await times(3, (turn) => reply(turn, ticket, body));
      expect(await messagesOf(0, ticket)).toMatchObject([body]);
    }
  });

  it('count wrong passwords together', async () => {
    const { ada, on } = await threeServers();
    const signIn = (turn, given) =>
      statusOf(
        on(turn, {})(authEndpoints.signInWithPassword, {
          body: { workspace, email: ada.email, password: given },
        }),
      );
    let turn = 0;
    while ((await signIn(turn, 'not the password')) !== 429) expect(++turn).toBeLessThan(100);
    expect(await times(3, (other) => signIn(other, password))).toEqual([429, 429, 429]);
  });

  it("hold one rate limit between them, and report a member's requests only in steps", async () => {
    const limit = 200;
    const { servers, on, query } = await threeServers({ DESK_REQUESTS_PER_MINUTE: String(limit) });
    const sam = await servers[0].addMember('Sam', 'agent');
    const ask = (turn, who) => statusOf(on(turn, who)(authEndpoints.getViewer, {}));
    const counted = async () =>
      (await query(`select count from throttles where name = 'requests ${sam.uid}'`))[0]?.count ?? 0;
    await times(27, (turn) => ask(turn, sam));
    expect(await counted()).toBe(0);

    // No process is asked more than the limit, so only their common count can refuse.
    await times(limit + 40 - 27, (turn) => ask(turn, sam));
    await eventually(async () => expect(await counted()).toBeGreaterThanOrEqual(limit));
    for (const turn of [0, 1, 2]) {
      let more = 0;
      while ((await ask(turn, sam)) !== 429) expect(++more).toBeLessThan(limit / 2);
      expect(await ask(turn)).toBe(200);
    }
  });

  it('mail each reply once, and lose nothing when one is killed amid writes and jobs', async () => {
    let stalled = [];
    const sink = await startSmtpSink({
      onRcptTo: (_to, _session, answer) => (stalled ? stalled.push(answer) : answer()),
    });
    onTestFinished(sink.close);
    const { servers, addTicket, reply, messagesOf, query } = await threeServers(sink.environment);
    const tickets = await times(12, addTicket);
    await times(12, (turn) => reply(turn, tickets[turn], { bodyHtml: `<p>Answer ${turn}.</p>` }));
    // A process sends three at once, so now each is in the middle of three.
    await eventually(() => expect(stalled).toHaveLength(9));

    const notes = await times(60, () => ({
      id: randomUUID(),
      kind: 'internal_note',
      bodyHtml: '<p>Noted</p>',
    }));
    const writes = notes.map((note, turn) => reply(turn, tickets[0], note));
    const sentAgain = writes.map((write, turn) =>
      write.catch(() => reply(turn + 1, tickets[0], notes[turn])),
    );
    await writes[0];
    await servers[0].stop('SIGKILL');
    await Promise.all(sentAgain);
    const stored = await messagesOf(1, tickets[0], 'internal_note');
    expect(stored.map(({ id }) => id).sort()).toEqual(notes.map(({ id }) => id).sort());

    for (const answer of stalled) answer();
    stalled = undefined;
    const mailJobs = () => query(`select id from jobs where kind = 'send reply'`);
    await eventually(async () => expect(await mailJobs()).toHaveLength(3));
    // The dead process's claims would lapse within a minute. This spares the test that wait.
    await query(`update jobs set "runAt" = '2000' where kind = 'send reply'`);
    await eventually(async () => expect(await mailJobs()).toEqual([]));
    const mailed = sink.mails.map(({ parsed }) => Number(/Answer (\d+)\./.exec(parsed.text)[1]));
    expect(mailed.sort((a, b) => a - b)).toEqual(await times(12, (turn) => turn));
  });

  it('leave a mailbox to one of them, and to another when that one is killed', async () => {
    const [dovecot, sink] = [new Dovecot(), await startSmtpSink()];
    onTestFinished(async () => void (await Promise.all([dovecot.remove(), sink.close()])));
    const imap = await relayTo((await dovecot.start()).port);
    const { servers, on, query } = await threeServers({ DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
    const server = {
      host: '127.0.0.1',
      security: 'starttls',
      username: mailUser,
      password: dovecot.password,
    };
    await on(0)(mailboxEndpoints.connectMailbox, {
      body: { address: mailUser, imap: { ...server, port: imap.port }, smtp: { ...server, port: sink.port } },
    });
    const applicants = () =>
      query(`select from pg_stat_activity where query like 'select pg_try_advisory_lock%'`);
    await eventually(async () => expect(await applicants()).toHaveLength(3));

    const subjects = [];
    for (const turn of [0, 1, 2]) {
      subjects.unshift(`Mail ${turn}`);
      await dovecot.deliver([rawMail({ Subject: subjects[0] })]);
      await eventually(async () => {
        const { items } = await on(2)(ticketEndpoints.listTickets, { query: {} });
        expect([items.map(({ subject }) => subject), imap.open.size]).toEqual([subjects, 1]);
      });
      await servers[turn].stop('SIGKILL');
    }
  });
});

/** Passes connections on to a loopback port, and knows how many are open. */
async function relayTo(port) {
  const open = new Set();
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    const end = () => [near.destroy(), far.destroy(), open.delete(near)];
    for (const socket of [near, far]) socket.on('error', end).on('close', end);
    open.add(near);
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return { port: relay.address().port, open };
}
