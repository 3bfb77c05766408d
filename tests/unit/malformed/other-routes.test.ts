import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import { rawMailPaths } from '@desk/core/api/mail';
import { providerEndpoints } from '@desk/core/api/providers';
import { socketPath } from '@desk/core/model/live';
import { hour } from '@desk/core/model/time';
import { createAppHttp } from '../../../apps/server/src/app';
import { linkPath } from '../../../apps/server/src/features/private-links';
import { codeChallenge } from '../../../apps/server/src/testing/provider-trips';
import { addTicket, edit, reply, teamDesk } from '../../../apps/server/src/testing/team';
import { deskWithPages } from '../../../apps/server/src/testing/visitor';
import { damaged, hostileText, sampler, unstorable, withOneWrongValue } from './hostile';
import { searchOf, wrongCursors, wrongHeader, wrongPaths } from './requests';
import { certificate, crowdedXml, mailPieces, mails, samlResponse, xmlPieces } from './samples';
import { keepOffTheNetwork, Watch } from './watch';

// endpoints.test.ts calls these routes too, but has no link, state or file that would get it past their first check.

vi.setConfig({ testTimeout: 600_000 });

const asForm = { 'content-type': 'application/x-www-form-urlencoded' };
const asParts = { 'content-type': 'multipart/form-data; boundary=cut' };
const partsOf = (fields, fileName = 'a.txt') =>
  Object.entries(fields)
    .map(([name, value]) => `--cut\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`)
    .join('') +
  `--cut\r\nContent-Disposition: form-data; name="files"; filename="${fileName}"\r\nContent-Type: text/plain\r\n\r\nHi\r\n--cut--\r\n`;

it("the customer's pages and forms", async () => {
  const test = await deskWithPages();
  const [watch, sample] = [new Watch(test), sampler()];
  const [ticket, rated] = [await addTicket(test.agent), await addTicket(test.agent)];
  const item = await reply(test.agent, ticket, 'Hello');
  await edit(test.agent, rated, { status: 'resolved', resolutionNote: 'Done' });
  const read = test.desk.read('acme');
  const [ticketPage, ratingPage] = [linkPath(read, 'tickets', ticket), linkPath(read, 'ratings', rated)];
  const forms = {
    '/help/acme/new': { name: 'Casey', email: 'casey@customer.test', subject: 'Jam', message: 'Help' },
    [ticketPage]: { message: 'Still jammed' },
    [ratingPage]: { score: 'good', comment: 'Thanks' },
  };
  for (const [url, good] of Object.entries(forms)) {
    const post = (headers, body) => {
      test.advance(hour);
      return watch.send(url, { method: 'POST', url, headers, body });
    };
    expect((await post(asParts, partsOf(good))).statusCode).toBe(303);
    for (const field of [...Object.keys(good), 'kept', 'files', '__proto__'])
      for (const text of [...unstorable, ...sample(hostileText, 5)]) {
        await post(asParts, partsOf({ ...good, [field]: text }));
        await post(asForm, searchOf({ ...good, [field]: [text, text] }).slice(1));
      }
    for (const name of [...unstorable, ...sample(hostileText, 15)]) await post(asParts, partsOf(good, name));
    for (const body of sample(
      damaged([partsOf(good)], ['\r\n', '--cut', '"', 'Content-Type: application/json\r\n']),
      60,
    ))
      await post(asParts, body);
    for (const type of ['', 'multipart/form-data', 'application/json'])
      await post({ 'content-type': type }, '{}');
    expect((await watch.send(url, { url })).statusCode).toBe(200);
  }
  for (const page of ['/help/acme', ticketPage, ratingPage])
    for (const name of ['q', 'category', 'cursor', 'all', 'sent'])
      for (const text of name === 'cursor'
        ? wrongCursors(sample)
        : ['\0', ['a', 'b'], ...sample(hostileText, 10)])
        await watch.send(page, { url: page + searchOf({ [name]: text }) });
  for (const url of wrongPaths(`${ticketPage}/files/:item/:file`, `${ticketPage}/files/${item.id}/a`, sample))
    await watch.send('a file', { url });
  expect(watch.faults).toEqual([]);
});

it('uploads, and their downloads', async () => {
  const test = await teamDesk();
  const [watch, sample] = [new Watch(test), sampler()];
  const authorization = `Bearer ${await test.agent.token()}`;
  const files = damaged(
    [
      '\x89PNG\r\n\x1a\n\0\0\0\rIHDR',
      'PK\x03\x04\x14\0\0\0',
      '%PDF-1.7',
      'ID3\x04\0\0\x7f\x7f\x7f\x7f',
      'GIF89a',
      '<svg>',
    ].map((start) => Buffer.from(start.padEnd(80, '\0'), 'latin1')),
  );
  let stored = 0;
  for (const [body, name, type] of sample(fc.tuple(files, hostileText, hostileText), 150)) {
    const url = `/api/attachments/${randomUUID()}`;
    const query = searchOf({ name, contentType: stored % 2 ? type : undefined });
    const headers = { authorization, 'content-type': 'image/png' };
    if ((await watch.send('upload', { method: 'PUT', url: url + query, headers, body })).statusCode !== 200)
      continue;
    expect((await watch.send('download', { url, headers })).rawPayload).toEqual(body);
    stored++;
  }
  expect([watch.faults, stored > 50]).toEqual([[], true]);
});

it('posted mail, which is always kept and can be opened', async () => {
  const test = await teamDesk();
  const [watch, sample] = [new Watch(test), sampler()];
  const headers = { authorization: `Bearer ${await test.admin.token()}` };
  const outcomes = new Set();
  for (const body of sample(damaged(mails, mailPieces), 150)) {
    const receipt = await watch.send('mail', { method: 'POST', url: rawMailPaths.post, headers, body });
    outcomes.add(receipt.json().outcome);
    const [newest] = (await watch.send('ledger', { url: '/api/mail/received?limit=1', headers })).json()
      .items;
    await watch.send('original', { url: `/api/mail/received/${newest.id}`, headers });
    if (newest.ticketId)
      await watch.send('timeline', { url: `/api/tickets/${newest.ticketId}/timeline`, headers });
  }
  expect(watch.faults).toEqual([]);
  expect([...outcomes]).toEqual(expect.arrayContaining(['created', 'bounce', 'rejected']));
});

it("a provider's answer to a sign-in that is under way", async () => {
  keepOffTheNetwork();
  const test = await teamDesk();
  const [watch, sample] = [new Watch(test), sampler()];
  const provider = {
    kind: 'saml',
    entityId: 'https://idp.test',
    signInUrl: 'https://idp.test/in',
    certificates: certificate,
  };
  await test.admin.call(providerEndpoints.saveProvider, { body: provider });
  const answerOf = (xml) => ({ SAMLResponse: Buffer.from(xml).toString('base64') });
  const answers = fc.oneof(
    damaged([samlResponse], xmlPieces).map(answerOf),
    fc.dictionary(fc.constantFrom('SAMLResponse', 'error', 'error_description', 'code'), hostileText),
  );
  for (const answer of [...crowdedXml.map(answerOf), ...sample(answers, 100)]) {
    const { url } = await test.admin.call(providerEndpoints.startProviderTest, {
      body: { method: 'sso', codeChallenge },
    });
    const body = searchOf({ ...answer, RelayState: new URL(url).searchParams.get('RelayState') }).slice(1);
    const back = await watch.send('callback', {
      method: 'POST',
      url: '/auth/provider/acme/sso/callback',
      headers: asForm,
      body,
    });
    expect([watch.faults, back.headers.location]).toEqual([[], expect.stringContaining('code=')]);
  }
});

it("the web app's files", async () => {
  const test = await teamDesk();
  const folder = join(test.desk.config.dataFolder, 'web');
  mkdirSync(folder);
  writeFileSync(join(folder, 'index.html'), '<p>The app</p>');
  test.http = await createAppHttp(test.desk, folder);
  const [watch, sample] = [new Watch(test), sampler()];
  for (const text of ['\0', ...sample(hostileText, 150)])
    await watch.send('a path', { url: `/${encodeURIComponent(text.toWellFormed())}` });
  for (const headers of sample(wrongHeader, 150)) await watch.send('a header', { url: '/', headers });
  expect([watch.faults, (await test.http.inject('/tickets')).body]).toEqual([[], '<p>The app</p>']);
});

it('the socket, and bytes that are no request at all', async () => {
  const test = await teamDesk();
  const [watch, sample] = [new Watch(test), sampler()];
  const address = new URL(await test.listen());
  const hello = { accessToken: await test.agent.token(), after: 0 };
  async function answerTo(message) {
    const socket = new WebSocket(`ws://${address.host}${socketPath}`);
    await once(socket, 'open');
    socket.send(message, { binary: false });
    const answer = await new Promise((resolve) =>
      socket
        .on('message', () => resolve('update'))
        .on('close', resolve)
        .on('error', resolve),
    );
    socket.terminate();
    watch.readLog('socket', String(message));
    return answer;
  }
  const hellos = fc.oneof(
    withOneWrongValue(hello).map((it) => JSON.stringify(it) ?? ''),
    damaged([JSON.stringify(hello)]),
  );
  const serverFault = 1011;
  for (const message of sample(hellos, 150))
    expect(await answerTo(message), String(message)).not.toBe(serverFault);

  const upgrade = `GET ${socketPath} HTTP/1.1\r\nHost: desk\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${'A'.repeat(22)}==\r\n\r\n\x81\x82\0\0\0\0{}`;
  const post = (path) =>
    `POST ${path} HTTP/1.1\r\nHost: desk\r\nContent-Type: ${path === '/auth/password' ? 'application/json' : 'text/plain'}\r\nAuthorization: Bearer ${hello.accessToken}\r\nTransfer-Encoding: chunked\r\n\r\n2\r\n{}\r\n0\r\n\r\n`;
  const lead = await test.lead.token();
  const requests = [
    upgrade,
    upgrade.replace(socketPath, '/health'),
    post('/auth/password'),
    post(rawMailPaths.post).replace(hello.accessToken, lead),
  ];
  const cutShort = requests.map((request) => Buffer.from(request.slice(0, -6), 'latin1'));
  for (const bytes of [
    ...cutShort,
    ...sample(damaged(requests.map((request) => Buffer.from(request, 'latin1'))), 150),
  ]) {
    const connection = connect(Number(address.port), address.hostname).end(bytes);
    await new Promise((resolve) => connection.on('error', resolve).on('close', resolve).resume());
    watch.readLog('connection', bytes.toString());
  }
  expect([await answerTo(JSON.stringify(hello)), watch.faults]).toEqual(['update', []]);
});
