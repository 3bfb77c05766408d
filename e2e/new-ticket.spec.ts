import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, button, expect, field, shown, signIn, test } from './fixtures';
import { attach, picture } from './mail-samples';

test('a new ticket whose answer was lost takes the priority and file that were added since', async ({
  page,
  desk,
  ada,
}) => {
  const screenshot = await picture(page, 120, 80);
  const { contactId } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/new?contactId=${contactId}`, ada);
  await field(page, 'Subject').fill('Error on the till');
  await attach(page, { 'first.png': screenshot });
  await expect(button(page, 'Remove first.png')).toBeVisible();
  let losesAnswers = true;
  await page.route('**/api/tickets', (route) =>
    losesAnswers && route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  losesAnswers = false;

  await page.getByRole('radio', { name: 'High' }).click();
  await attach(page, { 'second.png': screenshot });
  await expect(button(page, 'Remove second.png')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Priority: High')).toBeVisible();

  const { items: tickets } = await ada.call(ticketEndpoints.listTickets, { query: { q: 'till' } });
  expect(tickets).toHaveLength(1);
  const { items } = await ada.call(ticketEndpoints.getTimeline, {
    params: { id: tickets[0]!.id },
    query: {},
  });
  expect(items.filter(({ attachments }) => attachments.length > 0)).toMatchObject([
    { kind: 'customer_message', attachments: [{ name: 'first.png' }] },
    { kind: 'internal_note', attachments: [{ name: 'second.png' }] },
  ]);
});
