import { ticketEndpoints } from '@desk/core/api/tickets';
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
import { editor, message, offlineBanner, onDevice, post, storedReplies, write } from './offline-steps';

test('a double tap, a lost answer and a reload make one reply', async ({ page, context, desk, ada }) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await context.route('**/timeline', async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await write(page, 'Reply', 'Only once');
  await button(page, 'Send').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect.poll(() => storedReplies(ada, ticket)).toEqual(['Only once']);
  await page.reload();
  await context.unrouteAll();
  await expect.poll(() => onDevice(page, 'unsent'), { timeout: 30_000 }).toBe('');
  await expect(message(page, 'Only once')).toHaveCount(1);
  expect(await storedReplies(ada, ticket)).toEqual(['Only once']);
});

test('three failures mark a reply failed, and Edit and Undo return its text', async ({
  page,
  context,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  let attempts = 0;
  await context.route('**/timeline', (route) =>
    route.request().method() === 'POST' ? (attempts++, route.abort()) : route.fallback(),
  );
  await write(page, 'Reply', 'First try');
  await button(page, 'Send').click();
  await expect(message(page, 'First try')).toContainText('Failed');
  expect(attempts).toBe(3);
  await context.unrouteAll();
  await button(message(page, 'First try'), 'Edit').click();
  await expect(editor(page)).toHaveText('First try');

  await button(page, 'Send').click();
  await expect(message(page, 'First try')).toContainText('Sent');
  await button(page, 'Undo').click();
  await expect(editor(page)).toHaveText('First try');
  await expect(message(page, 'First try')).toHaveCount(0);
  expect(await storedReplies(ada, ticket)).toEqual([]);
});

test("a colleague's change and a conflict leave the text, the cursor and the mode alone", async ({
  page,
  context,
  desk,
  ada,
}) => {
  const [ticket, lena] = [
    await addTicket(ada, { assigneeUid: ada.uid }),
    await desk.addMember('Lena', 'lead'),
  ];
  const change = (version: number, priority: 'high' | 'urgent') =>
    lena.call(ticketEndpoints.editTicket, { params: { id: ticket.id }, body: { version, priority } });
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await write(page, 'Note', 'One three');
  for (let left = 'three'.length; left > 0; left--) await page.keyboard.press('ArrowLeft', { delay: 20 });
  const { version } = await change(ticket.version, 'high');
  await expect(button(page, 'Priority: High')).toBeVisible();
  await page.keyboard.type('two ');

  await context.route(`**/api/tickets/${ticket.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await change(version, 'urgent');
    await route.fallback();
  });
  await choose(page, 'Status', 'Pending');
  await expect(shown(page, 'Changed by someone else')).toBeVisible();
  await expect(button(page, 'Priority: Urgent')).toBeVisible();
  await expect(editor(page)).toHaveText('One two three');
  await expect(button(page, 'Add note')).toBeVisible();
});

test('three new tickets, a reply and a note all come back after a reload, each in its place', async ({
  page,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await write(page, 'Reply', 'Dear Casey');
  await page.getByRole('radio', { name: 'Internal note' }).click();
  await expect(editor(page)).toHaveText('');
  await editor(page).fill('Check the warranty');
  for (const subject of ['Alpha', 'Beta', 'Gamma']) {
    await goTo(page, 'Tickets');
    await button(page, 'New ticket').click();
    await field(page, 'Subject').fill(subject);
  }
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Gamma');
  await page.reload();
  await expect(field(page, 'Subject')).toHaveValue('Gamma');

  await goTo(page, 'Tickets');
  await expect(button(page, /^Printer is jammed/)).toContainText('Draft');
  await button(page, /^Printer is jammed/).click();
  await expect(editor(page)).toHaveText('Check the warranty');
  await expect(button(page, 'Add note')).toBeVisible();
  await goTo(page, 'Drafts');
  await expect(button(page, 'Discard draft')).toHaveCount(5);
  await expectAccessible(page);
  await button(page, /Dear Casey/).click();
  await expect(editor(page)).toHaveText('Dear Casey');

  await goTo(page, 'Drafts');
  await button(page, /^Beta/).click();
  await button(page, /^Contact:/).click();
  await button(page.getByRole('dialog'), /Casey Customer/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Ticket #2')).toBeVisible();
  await goTo(page, 'Drafts');
  await expect(button(page, 'Discard draft')).toHaveCount(4);
});

test('a second note is still a note after leaving and returning', async ({ page, desk, ada }) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await write(page, 'Note', 'First thought');
  await button(page, 'Add note').click();
  await expect(message(page, 'First thought')).toContainText('Added');
  await write(page, 'Note', 'Second thought');
  await goTo(page, 'Tickets');
  await button(page, /^Printer is jammed/).click();
  await expect(page.getByRole('textbox', { name: 'Internal note' })).toHaveText('Second thought');
  await button(page, 'Add note').click();
  const stored = async () =>
    (await ada.call(ticketEndpoints.getTimeline, { params: { id: ticket.id }, query: {} })).items
      .filter(({ bodyHtml }) => bodyHtml.includes('thought'))
      .map(({ kind }) => kind);
  await expect.poll(stored).toEqual(['internal_note', 'internal_note']);
});

test('a resolution note outlasts a reload, and is not offered again once it is saved', async ({
  page,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Replaced the roller');
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Replaced the roller');
  await page.goto(`${desk.url}/drafts`);
  await button(page, /^#1 Printer is jammed.*Resolution note/).click();
  await button(page, 'Resolve').click();
  await expect(field(page, 'Resolution note')).toHaveValue('Replaced the roller');
  await button(page, 'Save').click();
  await button(page, 'Reopen').click();
  await button(page, 'Resolve').click();
  await expect(field(page, 'Resolution note')).toHaveValue('');
});

test('two agents see each other replying, and the second reply is held @desktop', async ({
  page,
  otherPage,
  desk,
  ada,
}) => {
  const [ticket, lena] = [await addTicket(ada), await desk.addMember('Lena', 'lead')];
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await signIn(otherPage, `${desk.url}/tickets/${ticket.id}`, lena);
  await expect(shown(page, 'Lena is viewing')).toBeVisible();
  await write(page, 'Reply', 'Try the cable');
  await write(otherPage, 'Reply', 'A new one is coming');
  await expect(shown(page, 'Lena is replying')).toBeVisible();
  await expect(shown(otherPage, 'Ada is replying')).toBeVisible();

  await button(otherPage, 'Send').click();
  await expect(shown(page, 'Lena wrote after you began this reply')).toBeVisible();
  await button(page, 'Send').click();
  await expect(message(page, 'Try the cable')).toContainText('Held');
  await expectAccessible(page);
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('A new one is coming');
  await button(page, 'Edit my reply').click();
  await expect(editor(page)).toHaveText('Try the cable');
  await editor(page).fill('It ships today');
  await button(page, 'Send').click();
  await expect.poll(() => storedReplies(ada, ticket)).toEqual(['A new one is coming', 'It ships today']);
});

test('a reply that repeats a note is sent only after a question', async ({ page, desk, ada }) => {
  const ticket = await addTicket(ada);
  await post(ada, ticket, 'We can go as low as 40% off if they threaten to leave.', 'internal_note');
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await expect(message(page, '40% off')).toBeVisible();
  await write(page, 'Reply', 'Hello! we can go as low as 40% off if they threaten');
  await expect(page.getByRole('form', { name: 'Composer' })).toContainText(ticket.contact.email);
  await button(page, 'Send').click();
  await expect(page.getByRole('dialog')).toContainText('we can go as low as 40% off if they threaten');
  await button(page, 'Keep editing').click();
  expect(await storedReplies(ada, ticket)).toEqual([]);
  await button(page, 'Send').click();
  await button(page, 'Send anyway').click();
  await expect.poll(() => storedReplies(ada, ticket)).toHaveLength(1);
});

test('an expired session keeps a draft for its author alone, and signing out warns before deleting it', async ({
  page,
  context,
  desk,
  ada,
}) => {
  const [ticket, lena] = [await addTicket(ada), await desk.addMember('Lena', 'lead')];
  const address = `${desk.url}/tickets/${ticket.id}`;
  await signIn(page, address, ada);
  await write(page, 'Reply', 'Half a thought');
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Half a thought');
  await context.clearCookies();
  await signIn(page, address, lena);
  await goTo(page, 'Drafts');
  await expect(shown(page, 'Nothing unsent')).toBeVisible();

  await context.clearCookies();
  await signIn(page, address, ada);
  await expect(editor(page)).toHaveText('Half a thought');
  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and delete').click();
  await expect(field(page, 'Workspace')).toBeVisible();
  expect([await onDevice(page, 'cache'), await onDevice(page, 'unsent')]).toEqual(['', '']);
});

test('over plain HTTP two tabs share a draft, and only one of them sends it', async ({
  page: one,
  context,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  const two = await context.newPage();
  const address = `${desk.url.replace('127.0.0.1', 'desk.test')}/tickets/${ticket.id}`;
  await signIn(one, address, ada);
  expect(await one.evaluate(() => ['locks' in navigator, 'serviceWorker' in navigator])).toEqual([
    false,
    false,
  ]);
  await write(one, 'Reply', 'From one');
  await two.goto(address);
  await expect(editor(two)).toHaveText('From one');
  await editor(two).fill('From both');
  await expect(editor(one)).toHaveText('From both');

  await context.setOffline(true);
  for (const tab of [one, two]) await expect(offlineBanner(tab)).toBeVisible();
  await button(one, 'Send').click();
  await expect(message(two, 'From both')).toContainText('Queued');
  await expect(editor(two)).toHaveText('');
  let posts = 0;
  context.on(
    'request',
    (request) => request.method() === 'POST' && request.url().endsWith('/timeline') && posts++,
  );
  await context.setOffline(false);
  for (const tab of [one, two]) await expect(message(tab, 'From both')).toContainText('Sent');
  expect([posts, await storedReplies(ada, ticket)]).toEqual([1, ['From both']]);
});
