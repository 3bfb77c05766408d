import { addTicket, expect, shown, signIn, test } from './fixtures';
import { untilReadyForOffline } from './offline-steps';

test('lists that the device has stored are brought up to date after a restart', async ({
  page,
  desk,
  ada,
}) => {
  const refused: string[] = [];
  page.on('response', (response) => response.status() === 400 && refused.push(response.url()));
  await addTicket(ada);
  await signIn(page, `${desk.url}/tickets`, ada);
  await expect(shown(page, 'Printer is jammed')).toBeVisible();
  await untilReadyForOffline(page);
  await page.goto('about:blank');
  await addTicket(ada, { subject: 'Scanner is dark' });

  await page.goto(`${desk.url}/tickets`);
  await expect(shown(page, 'Scanner is dark')).toBeVisible();
  await addTicket(ada, { subject: 'Till is slow' });
  await expect(shown(page, 'Till is slow')).toBeVisible();
  expect(refused).toEqual([]);
});
