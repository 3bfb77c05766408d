import { addTicket, button, expect, expectAccessible, signIn, test } from '../fixtures';
import { message, offlineBanner, storedReplies, write } from '../offline-steps';

test('6. Offline reply @desktop', async ({ page, context, desk, ada }) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await write(page, 'Reply', 'Please restart it.');

  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await button(page, 'Send').click();
  await expect(message(page, 'Please restart it.')).toContainText('Queued');
  await expect(button(page, 'Resolve')).toBeDisabled();
  expect(await storedReplies(ada, ticket)).toEqual([]);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(message(page, 'Please restart it.')).toContainText('Sent');
  await expect(offlineBanner(page)).toBeHidden();
  expect(await storedReplies(ada, ticket)).toEqual(['Please restart it.']);
});
