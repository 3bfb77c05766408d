import { articleEndpoints } from '@desk/core/api/articles';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { administrationEndpoints } from '@desk/core/api/administration';
import { addTicket, button, expect, field, shown, signIn, test } from '../fixtures';

test('7. Edit conflict', async ({ page, otherPage, desk, ada }) => {
  const body = { title: 'Change the roll', bodyHtml: '<p>Open the lid.</p>' };
  const { id } = await ada.call(articleEndpoints.createArticle, { body });
  for (const [device, text] of [
    [page, 'First text'],
    [otherPage, 'Second text'],
  ] as const) {
    await signIn(device, `${desk.url}/knowledge/${id}`, ada);
    await button(device, 'Edit').click();
    await field(device, 'Text').fill(text);
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  const refused = otherPage.waitForResponse((response) => response.status() === 409);
  await button(otherPage, 'Save').click();
  await refused;
  await expect(shown(otherPage, 'Changed by someone else')).toBeVisible();
  await expect(field(otherPage, 'Text')).toHaveText('Second text');

  await button(otherPage, 'Review').click();
  await expect(shown(otherPage.getByRole('dialog'), 'First text')).toBeVisible();
  await button(otherPage, 'Save mine').click();
  await expect(button(otherPage, 'Edit')).toBeVisible();
  expect(await ada.call(articleEndpoints.getArticle, { params: { id } })).toMatchObject({
    bodyHtml: '<p>Second text</p>',
    version: 3,
  });
});

test('8. AI turned off', async ({ page, desk, ada }) => {
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await expect(button(page, 'Summarize')).toBeVisible();
  await button(page, 'Reply').click();
  await expect(button(page, 'Draft with AI')).toBeVisible();
  await ada.call(administrationEndpoints.editWorkspace, { body: { aiEnabled: false } });
  await expect(button(page, 'Draft with AI')).toBeHidden();
  await expect(button(page, 'Insert article')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Status: New')).toBeVisible();
  await expect(button(page, 'Summarize')).toBeHidden();
});

test('9. AI draft', async ({ page, desk, ada }) => {
  const { id } = await addTicket(ada, { description: 'It jams on every page.' });
  const replies = async () =>
    (await ada.call(ticketEndpoints.getTimeline, { params: { id }, query: {} })).items.filter(
      ({ kind }) => kind === 'agent_reply',
    );
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await button(page, 'Reply').click();
  await button(page, 'Draft with AI').click();
  await expect(field(page, 'Reply')).toContainText('Hi Casey,');
  expect(await replies()).toEqual([]);
  await button(page, 'Send').click();
  await expect.poll(replies).toMatchObject([{ bodyHtml: expect.stringContaining('Hi Casey,') }]);
});
