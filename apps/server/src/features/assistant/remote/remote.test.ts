import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { articleEndpoints } from '@desk/core/api/articles';
import { assistantEndpoints as api } from '@desk/core/api/assistant';
import { addTicket, customerWrites, edit, note, reply, teamDesk } from '../../../testing/team';
import { anthropicMessage, completion, startModelServer } from '../testing/model-server';

const text = (words) => ({ type: 'text', text: words });
const fine = { openai: completion({ content: 'Fine.' }), anthropic: anthropicMessage([text('Fine.')]) };
const apiKey = 'sk-secret-71';

async function modelServer(answer) {
  const server = await startModelServer(answer);
  onTestFinished(server.close);
  return server;
}

async function connected(kind, more = {}) {
  const desk = await teamDesk({ DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
  const server = await modelServer(fine[kind]);
  const settings = { kind, baseUrl: server.baseUrl, model: 'some-model', ...more };
  await desk.admin.call(api.connectModel, { body: { ...settings, apiKey } });
  const ticket = await addTicket(desk.agent, { description: 'The printer jams on every page.' });
  const ask = (endpoint) => desk.agent.call(endpoint, { params: { id: ticket.id } });
  const test = (changes = {}) => desk.admin.call(api.testModel, { body: { ...settings, ...changes } });
  return { desk, server, ticket, ask, test, settings };
}

const failure = (status, error, headers = {}) => ({ status, headers, body: { type: 'error', error } });
const failures = {
  openai: [
    [completion({ content: null }), 'empty answer'],
    [completion({ content: ' \n' }), 'empty answer'],
    [completion({ content: '<think>Hmm, a printer' }), 'empty answer'],
    [completion({ content: null, refusal: 'I cannot help with that.' }), 'refused'],
    [completion({ content: 'Dear Cas' }, 'length'), 'cut off'],
    [completion({ content: '', reasoning_content: 'Hmm' }, 'length'), 'cut off'],
    [completion({ content: 'Dear' }, 'content_filter'), 'refused'],
    [completion({ content: 'Dear' }, 'tool_calls'), 'did not finish'],
    [completion({ content: 'x'.repeat(20_001) }), 'too long'],
    [
      failure(400, { type: 'exceed_context_size_error', message: 'exceeds the context size' }),
      '400: exceeds',
    ],
    [failure(401, { message: `Incorrect API key: ${apiKey}` }), '401: Incorrect API key: [key]'],
    [failure(429, { message: 'Slow down' }, { 'retry-after': '1' }), '429: Slow down'],
    [failure(503, { message: 'server busy' }), '503: server busy'],
    [{ body: '<html>Sign in to the proxy</html>' }, 'Invalid JSON'],
    [{ status: 307, headers: { location: '/elsewhere' }, body: '' }, 'redirect'],
  ],
  anthropic: [
    [anthropicMessage([text('I will not')], 'refusal'), 'refused'],
    [anthropicMessage([text('Dear Cas')], 'max_tokens'), 'cut off'],
    [anthropicMessage([text('Dear Cas')], 'model_context_window_exceeded'), 'cut off'],
    [anthropicMessage([]), 'empty answer'],
    [failure(529, { type: 'overloaded_error', message: 'Overloaded' }), '529: Overloaded'],
  ],
};

describe.each(['openai', 'anthropic'])('a model of the kind %s', (kind) => {
  it('gives 503 after one attempt for every answer that is not whole, and tells the administrator why', async () => {
    const { desk, server, ticket, ask, test } = await connected(kind);
    expect(await test()).toEqual({ ok: true, message: 'Fine.' });
    for (const [answer, reason] of failures[kind]) {
      Object.assign(server, { answer, requests: [] });
      await expect(ask(api.draftReply), reason).rejects.toMatchObject({
        status: 503,
        message: 'AI unavailable, try again',
      });
      expect(server.requests).toHaveLength(1);
      expect(await test()).toEqual({ ok: false, message: expect.stringContaining(reason) });
    }
    await expect(reply(desk.agent, ticket, 'By hand')).resolves.toHaveProperty('sendState', 'sent');
    expect(desk.logLines.join()).not.toMatch(/sk-secret|printer jams/);
  });

  it('is given up after 20 seconds', async () => {
    const { server, ask } = await connected(kind);
    server.answer = {};
    const deadline = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    onTestFinished(() => timeout.mockRestore());
    const summary = ask(api.summarizeTicket);
    await vi.waitFor(() => expect(server.requests).toHaveLength(1), 30_000);
    expect(timeout).toHaveBeenCalledWith(20_000);
    deadline.abort(new DOMException('late', 'TimeoutError'));
    await expect(summary).rejects.toMatchObject({ status: 503 });
  });

  it('sees notes for a summary, but nothing internal for a draft', async () => {
    const { desk, server, ticket, ask } = await connected(kind);
    const article = (bodyHtml, fields) =>
      desk.admin.call(articleEndpoints.createArticle, {
        body: { title: 'Printer jams', bodyHtml, ...fields },
      });
    await article('Open the lid.', { status: 'published', public: true });
    await article('CANARY team printer page', { status: 'published' });
    await article('CANARY draft printer page', { public: true });
    await note(desk.agent, ticket, 'CANARY note');
    await edit(desk.agent, ticket, { status: 'resolved', resolutionNote: 'CANARY resolution' });
    await customerWrites(desk, ticket, 'It is back.');
    await ask(api.summarizeTicket);
    await ask(api.draftReply);
    const [summary, draft] = server.requests.map((request) => JSON.stringify(request));
    expect(summary).toMatch(/CANARY note.*CANARY resolution/);
    expect(draft).toMatch(/Open the lid.*It is back/);
    expect(draft).not.toContain('CANARY');
  });
});

it('speaks the chat completions API, with the token field that was chosen', async () => {
  const { server, ask, test } = await connected('openai');
  server.answer = completion({ content: '<think>Hmm.</think>\n<b>Hello</b>\0' });
  expect(await ask(api.summarizeTicket)).toEqual({ text: '<b>Hello</b>' });
  await test({ tokenField: 'max_completion_tokens', answerTokens: 4000 });
  const [usual, reasoning] = server.requests;
  expect(usual).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: `Bearer ${apiKey}` },
  });
  expect(usual.body).toEqual({ model: 'some-model', max_tokens: 1000, messages: expect.any(Array) });
  expect(reasoning.body).toEqual({
    model: 'some-model',
    max_completion_tokens: 4000,
    messages: expect.any(Array),
  });
});

it("speaks Anthropic's API at a pinned version, and takes only text blocks", async () => {
  const { server, ask } = await connected('anthropic');
  server.answer = anthropicMessage([
    { type: 'thinking', thinking: 'Hmm', signature: 's' },
    text('One. '),
    text('Two.'),
  ]);
  expect(await ask(api.draftReply)).toEqual({ text: 'One. Two.' });
  const [{ url, headers, body }] = server.requests;
  expect([url, headers['anthropic-version'], headers['x-api-key']]).toEqual([
    '/v1/messages',
    '2023-06-01',
    apiKey,
  ]);
  expect(Object.keys(body).sort()).toEqual(['max_tokens', 'messages', 'model', 'system']);
});

it('sends the last 50 items, and of those the newest that fit', async () => {
  const { desk, server, ticket, ask, settings } = await connected('openai', { contextCharacters: 100_000 });
  for (let n = 1; n <= 55; n++) await customerWrites(desk, ticket, `Message ${n}: ${'word '.repeat(60)}`);
  await ask(api.summarizeTicket);
  await desk.admin.call(api.connectModel, { body: { ...settings, contextCharacters: 2000 } });
  await ask(api.summarizeTicket);
  const [wide, narrow] = server.requests.map(({ body }) => body.messages[1].content);
  const numbers = (record) => JSON.parse(record).turns.map(({ text }) => parseInt(text.slice(8)));
  expect(numbers(wide)).toEqual(Array.from({ length: 50 }, (_, n) => n + 6));
  expect(numbers(narrow)).toEqual([51, 52, 53, 54, 55]);
  expect(narrow.length).toBeLessThanOrEqual(2000);
});

it('never shows the key, nor sends it to another address', async () => {
  const { desk, server, ask, test } = await connected('openai');
  const stored = await desk.desk.database.db.selectFrom('settings').selectAll().execute();
  const shown = await desk.admin.call(api.getAiSettings, {});
  expect(shown.model.hasKey).toBe(true);
  expect(JSON.stringify([stored, shown])).not.toContain(apiKey);
  const other = await modelServer(fine.openai);
  await test({ baseUrl: other.baseUrl });
  expect(other.requests[0].headers.authorization).toBeUndefined();

  expect(await desk.admin.call(api.disconnectModel, {})).toEqual({ model: null });
  expect((await ask(api.summarizeTicket)).text).toContain('The printer jams on every page.');
  expect(server.requests).toEqual([]);
});

it('names the setting that allows a model on a private network', async () => {
  const { admin } = await teamDesk();
  const server = await modelServer(fine.openai);
  const body = { kind: 'openai', baseUrl: server.baseUrl, model: 'm' };
  for (const endpoint of [api.connectModel, api.testModel])
    await expect(admin.call(endpoint, { body })).rejects.toThrow('DESK_ALLOW_PRIVATE_HOSTS');
  expect(server.requests).toEqual([]);
});
