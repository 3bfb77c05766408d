import { articleEndpoints } from '@desk/core/api/articles';
import type { NewArticle } from '@desk/core/model/article';
import { completion, startModelServer } from '../apps/server/src/features/assistant/testing/model-server';
import type { RestAgent } from '../tests/support/desk-process';
import {
  addTicket,
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goTo,
  shown,
  signIn,
  test,
} from './fixtures';
import { onDevice, untilReadyForOffline } from './offline-steps';

const publish = (editor: RestAgent, body: NewArticle) =>
  editor.call(articleEndpoints.createArticle, { body: { status: 'published', ...body } });

test('writes an article that survives a reload, and restores a version @desktop', async ({
  page,
  desk,
  ada,
}) => {
  await signIn(page, `${desk.url}/knowledge`, ada);
  await button(page, 'New article').first().click();
  await field(page, 'Title').fill('Change the roll');
  await field(page, 'Category').fill('Hardware');
  await button(page, 'Heading').click();
  await expect(field(page, 'Text')).toBeFocused();
  await page.keyboard.type('Steps\n- Open the lid');
  await page.getByRole('radio', { name: 'Published' }).click();
  await expectAccessible(page);
  await expect.poll(() => onDevice(page, 'unsent')).toContain('published');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Change the roll');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Open the lid' })).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Wrong title');
  await button(page, 'Save').click();
  await button(page, 'History').click();
  await button(page, /Version 1/).click();
  await button(page, 'Restore this version').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Change the roll' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete').click();
  await button(page, 'Delete article').click();
  await expect(shown(page, 'No articles yet')).toBeVisible();
});

test('keeps what is typed in two tabs', async ({ page, context, desk, ada }) => {
  const { id } = await publish(ada, { title: 'Roll', category: '', bodyHtml: '<p>Open the lid</p>' });
  await signIn(page, `${desk.url}/knowledge/new`, ada);
  await field(page, 'Title').fill('Article A');
  const other = await context.newPage();
  await other.goto(`${desk.url}/knowledge/new`);
  await field(other, 'Title').fill('Article B');
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Article B');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Article A');

  for (const tab of [page, other]) {
    await tab.goto(`${desk.url}/knowledge/${id}/edit`);
    await expect(field(tab, 'Text')).toHaveText('Open the lid');
  }
  await field(page, 'Text').fill('Lift the roll');
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Lift the roll');
  await field(other, 'Title').fill('Paper roll');
  await button(other, 'Save').click();
  await expect(shown(page, /Changed by someone else/)).toBeVisible();
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Lift the roll');
  await page.reload();
  await expect(field(page, 'Text')).toHaveText('Lift the roll');

  await ada.call(articleEndpoints.deleteArticle, { params: { id } });
  await page.goto(`${desk.url}/drafts`);
  await expect(shown(page, 'Lift the roll')).toBeVisible();
  await expect(button(page, 'Copy the text')).toBeVisible();
});

test('saves once, and the latest text, when the first answer was lost', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/knowledge/new`, ada);
  await page.route('**/api/articles', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await field(page, 'Title').fill('First');
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.unrouteAll();
  await field(page, 'Title').fill('Second');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect((await ada.call(articleEndpoints.listArticles, { query: {} })).items).toMatchObject([
    { title: 'Second' },
  ]);
});

test('an agent reads, filters and searches published articles offline', async ({ page, desk, ada }) => {
  await publish(ada, { title: 'Refunds', category: 'Billing', bodyHtml: '<p>Allow three days.</p>' });
  await publish(ada, { title: 'Tips', category: 'Payments', bodyHtml: '<p>A tip cannot be refunded.</p>' });
  await publish(ada, { title: 'Unfinished refund', status: 'draft' });
  await signIn(page, desk.url, await desk.addMember('Sam', 'agent'));
  await untilReadyForOffline(page);
  await desk.stop();
  await goTo(page, 'Knowledge');
  await expect(shown(page, /^Offline/).first()).toBeVisible();
  await expect(button(page, /^Tips/)).toBeVisible();
  await expect(button(page, 'New article')).toBeHidden();
  await field(page, 'Search articles').fill('allowed');
  await expect(button(page, /^Tips/)).toBeHidden();
  await field(page, 'Search articles').fill('refund');
  await expect(button(page, /Team only/)).toHaveCount(2);
  await choose(page, 'Category', 'Billing');
  await expect(button(page, /Team only/)).toHaveCount(1);
  await button(page, /^Refunds/).click();
  await expect(page.getByRole('paragraph').filter({ hasText: 'Allow three days.' })).toBeVisible();
});

test('inserts a suggested article, asking first if it is not public', async ({ page, desk, ada }) => {
  await publish(ada, { title: 'Clear a printer jam', bodyHtml: '<p>Open the lid.</p>', public: true });
  await publish(ada, { title: 'Goodwill', bodyHtml: '<p>Offer ten percent.</p>' });
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await expect(button(page, 'Suggested article: Clear a printer jam')).toBeVisible();
  await button(page, 'Reply').click();
  const insert = async (title: RegExp) => {
    await button(page, 'Insert article').click();
    await button(page.getByRole('dialog'), title).click();
  };
  await insert(/^Clear a printer jam/);
  await insert(/^Goodwill/);
  await button(page, 'Cancel').click();
  await expect(field(page, 'Reply')).toHaveText('Open the lid.');
  await insert(/^Goodwill/);
  await button(page, 'Insert anyway').click();
  await expect(field(page, 'Reply')).toContainText('Offer ten percent.');
});

test.describe('while the editor is still loading', () => {
  // The service worker would fetch the editor past the route below.
  test.use({ serviceWorkers: 'block' });

  test('keeps a draft and an inserted article', async ({ page, desk, ada }) => {
    await publish(ada, { title: 'Goodwill', bodyHtml: '<p>Offer ten percent.</p>', public: true });
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route(/\/editor\.web-[\w-]+\.js$/, (route) => released.then(() => route.continue()));
    await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
    await button(page, 'Reply').click();
    await button(page, 'Draft with AI').click();
    await expect(button(page, 'Send')).toBeEnabled();
    await button(page, 'Insert article').click();
    await button(page.getByRole('dialog'), /^Goodwill/).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(field(page, 'Reply')).toBeHidden();
    release();
    await expect(field(page, 'Reply')).toContainText(/Hi Casey,[^]*Offer ten percent\./);
  });
});

test.describe('with a connected model', () => {
  test.use({ settings: { DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' } });

  test('tests it, shows its words as text, and keeps typed text when it fails @desktop', async ({
    page,
    desk,
    ada,
  }) => {
    const words = '<img src=x onerror=alert(1)> Hello';
    const model = await startModelServer({ status: 404, body: { error: { message: 'model not found' } } });
    await signIn(page, `${desk.url}/admin/ai`, ada);
    await page.getByRole('radio', { name: 'OpenAI-compatible' }).click();
    await field(page, 'Address').fill(model.baseUrl);
    await field(page, 'Model').fill('small');
    await page.getByRole('radio', { name: 'Anthropic' }).click();
    await expect(field(page, 'Model')).toHaveValue('');
    await page.getByRole('radio', { name: 'OpenAI-compatible' }).click();
    await expect(field(page, 'Model')).toHaveValue('small');
    await button(page, 'Test').click();
    await expect(shown(page, /404: model not found/)).toBeVisible();
    model.answer = completion({ content: words });
    await button(page, 'Test').click();
    await expect(shown(page, /It works/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(shown(page, /In use: small/)).toBeVisible();

    await page.goto(`${desk.url}/tickets/${(await addTicket(ada)).id}`);
    await button(page, 'Summarize').click();
    await expect(shown(page.getByRole('dialog'), words)).toBeVisible();
    await button(page.getByRole('dialog'), 'Close').click();
    await button(page, 'Reply').click();
    await field(page, 'Reply').fill('Mine.');
    await button(page, 'Draft with AI').click();
    await button(page, 'Add below my text').click();
    await expect(field(page, 'Reply')).toHaveText(`Mine.${words}`);
    model.close();
    await button(page, 'Draft with AI').click();
    await expect(shown(page, 'AI unavailable, try again')).toBeVisible();
    await expect(field(page, 'Reply')).toHaveText(`Mine.${words}`);
  });
});
