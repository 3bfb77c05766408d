import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { articleEndpoints as api } from '@desk/core/api/articles';
import { addTicket, customerWrites, join, note, teamDesk } from '../../testing/team';
import { findArticle, listArticles } from '.';

const write = (editor, title, fields = {}) =>
  editor.call(api.createArticle, { body: { title, status: 'published', ...fields } });
const change = (editor, { id }, body) => editor.call(api.editArticle, { params: { id }, body });
const list = (agent, query = {}) => agent.call(api.listArticles, { query });
const titles = async (agent, query = {}) => (await list(agent, query)).items.map(({ title }) => title);
const categories = async (agent) => (await agent.call(api.listArticleCategories, {})).items;

describe('who reads an article', () => {
  it('keeps drafts to editors and unmarked articles to the team, on every path', async () => {
    const { desk, admin, agent } = await teamDesk();
    const draft = await write(admin, 'Refund draft', { status: 'draft', public: true, category: 'Secret' });
    const team = await write(admin, 'Refund rules', { category: 'Billing' });
    await write(admin, 'Refund form', { public: true, category: 'Billing' });
    for (const query of [{}, { q: 'refund' }]) {
      expect(await titles(admin, query)).toHaveLength(3);
      expect((await titles(agent, query)).sort()).toEqual(['Refund form', 'Refund rules']);
      expect(await titles(agent, { ...query, status: 'draft' })).toEqual([]);
      expect(await titles(admin, { ...query, status: 'draft' })).toEqual(['Refund draft']);
      const forCustomers = await listArticles(desk.read('acme'), 'customers', { ...query, limit: 50 });
      expect(forCustomers.items.map(({ title }) => title)).toEqual(['Refund form']);
    }
    expect(await categories(agent)).toEqual([{ name: 'Billing', count: 2 }]);
    await expect(agent.call(api.getArticle, { params: draft })).rejects.toMatchObject({ status: 404 });
    expect(await findArticle(desk.read('acme'), 'customers', team.id)).toBeUndefined();
    await expect(agent.call(api.listArticleVersions, { params: team, query: {} })).rejects.toThrow(
      'Not permitted',
    );
  });

  it('hides an article from another workspace, even one that reuses its id', async () => {
    const desk = await teamDesk();
    const { id } = await write(desk.admin, 'Ours');
    const olga = await join(desk, 'Olga', 'admin', 'other');
    expect([await titles(olga), await titles(olga, { q: 'ours' })]).toEqual([[], []]);
    await expect(change(olga, { id }, { version: 1, title: 'x' })).rejects.toMatchObject({ status: 404 });
    await expect(write(olga, 'Theirs', { id })).rejects.toMatchObject({ status: 409 });
  });
});

describe('editing', () => {
  it('starts as a private draft, stores a repeated id once and removes scripts', async () => {
    const { admin } = await teamDesk();
    const bodyHtml = '<h2 onclick="x()">Steps</h2><script>x()</script><a href="javascript:x()">go</a>';
    const body = { id: randomUUID(), title: 'New', bodyHtml };
    const first = await admin.call(api.createArticle, { body });
    expect(first).toMatchObject({ status: 'draft', public: false, bodyHtml: '<h2>Steps</h2><a>go</a>' });
    expect(await admin.call(api.createArticle, { body })).toEqual(first);
    await expect(write(admin, 'x'.repeat(151))).rejects.toThrow('Title can have at most 150 characters');
  });

  it('refuses the second of two saves from one version', async () => {
    const { admin } = await teamDesk();
    const article = await write(admin, 'Start');
    await change(admin, article, { version: 1, title: 'First' });
    await expect(change(admin, article, { version: 1, title: 'Second' })).rejects.toThrow(
      'Changed by someone else',
    );
    expect(await titles(admin)).toEqual(['First']);
  });

  it('restores earlier text as a new version without publishing it again', async () => {
    const { admin } = await teamDesk();
    const { id } = await write(admin, 'Old', { bodyHtml: '<p>walrus</p>', public: true });
    await change(admin, { id }, { version: 1, title: 'New', bodyHtml: '<p>otter</p>', status: 'draft' });
    const restore = (body) => admin.call(api.restoreArticle, { params: { id }, body });
    await expect(restore({ version: 1, from: 1 })).rejects.toThrow('Changed by someone else');
    await expect(restore({ version: 2, from: 9 })).rejects.toMatchObject({ status: 404 });
    expect(await restore({ version: 2, from: 1 })).toMatchObject({
      title: 'Old',
      status: 'draft',
      version: 3,
    });
    const first = await admin.call(api.listArticleVersions, { params: { id }, query: { limit: 2 } });
    const rest = await admin.call(api.listArticleVersions, {
      params: { id },
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items].map(({ title }) => title)).toEqual(['Old', 'New', 'Old']);
    expect([await titles(admin, { q: 'walrus' }), await titles(admin, { q: 'otter' })]).toEqual([
      ['Old'],
      [],
    ]);
  });

  it('keeps one spelling of a category, and drops it with its last article', async () => {
    const { admin } = await teamDesk();
    const first = await write(admin, 'A', { category: 'billing' });
    await change(admin, first, { version: 1, category: 'Billing' });
    const second = await write(admin, 'B', { category: ' BILLING ' });
    await write(admin, 'C');
    expect(await categories(admin)).toEqual([{ name: 'Billing', count: 2 }]);
    expect(await titles(admin, { category: 'Billing' })).toEqual(['B', 'A']);
    for (const { id } of [first, second]) await admin.call(api.deleteArticle, { params: { id } });
    expect([await categories(admin), await titles(admin, { q: 'billing' })]).toEqual([[], []]);
  });
});

describe('search', () => {
  it('ranks the title first, then the body that is most about the words', async () => {
    const { admin } = await teamDesk();
    await write(admin, 'Refunds');
    await write(admin, 'Refund a card payment after the till is closed');
    await write(admin, 'Money back', {
      bodyHtml: '<p>Ask for a refund. We refund in days. Refunds are free.</p>',
    });
    await write(admin, 'Opening hours', {
      bodyHtml: '<p>Shops open at nine. Shops close at five. No refund.</p>',
    });
    await write(admin, 'Tips');
    expect(await titles(admin, { q: 'How do I get refunded?' })).toEqual([
      'Refunds',
      'Refund a card payment after the till is closed',
      'Money back',
      'Opening hours',
    ]);
  });

  it('finds word beginnings, other forms and other scripts, and takes operators as text', async () => {
    const { admin } = await teamDesk();
    await write(admin, 'Café Wi-Fi policies', { category: 'Network' });
    await write(admin, 'パスワードの再設定');
    for (const q of [
      'caf',
      'CAFE',
      'wifi',
      'wi-fi',
      'policy',
      '"cafe* AND %',
      'network',
      'change the cafe wifi password',
    ])
      expect(await titles(admin, { q }), q).toEqual(['Café Wi-Fi policies']);
    expect(await titles(admin, { q: '再設定' })).toEqual(['パスワードの再設定']);
    for (const query of [{ q: '***' }, { q: 'cafe zebra' }, { q: 'cafe', category: 'Other' }])
      expect(await titles(admin, query)).toEqual([]);
  });

  it('puts an old article of that very name above many newer matches, and pages without repeats', async () => {
    const { admin } = await teamDesk();
    await write(admin, 'Printer');
    await Promise.all(Array.from({ length: 120 }, (_, n) => write(admin, `Set up printer model ${n}`)));
    for (const query of [{ q: 'printer' }, {}]) {
      const ids = [];
      let cursor;
      do {
        const page = await list(admin, { ...query, limit: 7, cursor });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      expect([ids.length, new Set(ids).size]).toEqual([121, 121]);
    }
    expect((await titles(admin, { q: 'printer' }))[0]).toBe('Printer');
  });
});

it('suggests published articles that match what the customer wrote', async () => {
  const desk = await teamDesk();
  const { admin, agent } = desk;
  await write(admin, 'Clear a printer jam');
  await write(admin, 'Printer jam notes', { status: 'draft' });
  await write(admin, 'Order paper for a label printer in bulk');
  await write(admin, 'Reset your password');
  const ticket = await addTicket(agent, { subject: 'Printer is jammed' });
  const suggested = async () =>
    (await admin.call(api.suggestArticles, { params: ticket })).items.map(({ title }) => title);
  await note(agent, ticket, 'I should reset my password.');
  expect(await suggested()).toEqual(['Clear a printer jam']);
  await customerWrites(desk, ticket, 'Also, how are passwords reset?');
  expect(await suggested()).toEqual(['Clear a printer jam', 'Reset your password']);
});
