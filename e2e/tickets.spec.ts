import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { password } from '../tests/support/desk-process';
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

test('the one-time link sets up a desk with sample data, which one step removes @desktop', async ({
  page,
  desk,
}) => {
  await page.goto(desk.setupLink);
  await field(page, 'Workspace name').fill('Acme Support');
  await field(page, 'Workspace identifier').fill('acme support');
  await field(page, 'Your name').fill('Ada Lovell');
  await field(page, 'Email').fill('ada@acme.test');
  await field(page, 'Password').fill(password);
  await page.getByRole('radio', { name: 'Sample data' }).click();
  await button(page, 'Create workspace').click();
  await expect(shown(page, 'Workspace can have only letters, digits and hyphens')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Workspace identifier').fill('acme');
  await button(page, 'Create workspace').click();

  await expect(button(page, 'New: 2')).toBeVisible();
  expect(page.url()).not.toContain('token');
  await button(page, 'Remove').click();
  await button(page, 'Remove sample data').click();
  await expect(button(page, 'New: 0')).toBeVisible();
  await expect(shown(page, 'Nothing is assigned to you')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens are accessible in ${colorScheme} @desktop`, async ({ page, desk }) => {
    await page.emulateMedia({ colorScheme });
    await signIn(page, desk.url, await desk.setUp({ sampleData: true }));
    const steps = [
      [() => goTo(page, 'Overview'), 'Assigned to me'],
      [() => goTo(page, 'Tickets'), 'Charged twice'],
      [() => button(page, /^Receipt printer/).click(), 'weak power bricks'],
      [() => button(page, 'Note').click(), 'Only your team sees this'],
      [
        () =>
          button(page, /^Priority:/)
            .last()
            .click(),
        /^Low$/,
      ],
      [() => page.keyboard.press('Escape').then(() => button(page, /^Contact:/).click()), 'Recent tickets'],
      [() => button(page, 'New ticket').last().click(), 'The customer can see this'],
      [() => goTo(page, 'Contacts'), 'Ravi Menon'],
      [() => goTo(page, 'Settings'), 'Sign out'],
    ] as const;
    for (const [step, text] of steps) {
      await step();
      await expect(shown(page, text).first()).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test('a link survives signing in, and the session a reload, over plain HTTP @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url.replace('127.0.0.1', 'desk.test')}/tickets/${ticket.id}`, ada);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await page.reload();
  await button(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Internal note' }).fill('Still signed in');
  await button(page, 'Add note').click();
  await expect(page.getByRole('article', { name: 'Internal note by Ada' })).toContainText('Still signed in');
  await expect
    .poll(async () => (await ada.call(ticketEndpoints.listTickets, { query: { q: 'signed' } })).items)
    .toHaveLength(1);
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
    /eyJ|desk-session/,
  );
});

test('filters live in the address, and Back and reload keep them @desktop', async ({ page, desk, ada }) => {
  await addTicket(ada, { subject: 'Mine', assigneeUid: ada.uid });
  await addTicket(ada, { subject: 'Wanted', type: 'request' });
  await signIn(page, `${desk.url}/tickets`, ada);
  await choose(page, 'Type', 'Request');
  await expect(page).toHaveURL(/type=request/);
  await page.reload();
  await button(page, /^Wanted/).click();
  await expect(page.getByRole('heading', { name: 'Request #2' })).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Wanted/)).toBeVisible();
  await expect(button(page, /^Mine/)).toBeHidden();
  await choose(page, 'Assignee', 'Me');
  await expect(shown(page, 'No tickets match')).toBeVisible();
});

test('a ticket goes through every status, with priority and due date @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const sam = await desk.addMember('Sam', 'agent');
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await expect(button(page, 'Status: New')).toBeVisible();
  await choose(page, 'Assignee', 'Sam');
  await expect(button(page, 'Status: Open')).toBeEnabled();
  await choose(page, 'Priority', 'Urgent');
  await expect(button(page, 'Priority: Urgent')).toBeEnabled();
  await button(page, /^Due /).click();
  await field(page, 'Due').fill('2099-07-01T09:30');
  await button(page, 'Set due date').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await choose(page, 'Status', 'Pending');
  await expect(button(page, 'Status: Pending')).toBeEnabled();
  for (const next of [() => button(page, 'Reopen').click(), () => choose(page, 'Status', 'Closed')]) {
    await button(page, 'Resolve').click();
    await field(page, 'Resolution note').fill('Fixed');
    await button(page, 'Save').click();
    await next();
  }
  await expect(shown(page, 'This ticket is closed')).toBeVisible();
  expect(await ada.call(ticketEndpoints.getTicket, { params: { id } })).toMatchObject({
    status: 'closed',
    priority: 'urgent',
    assigneeUid: sam.uid,
    dueAt: '2099-07-01T07:30:00.000Z',
  });
});

test('a conflict reloads the ticket and keeps what was typed', async ({ page, desk, ada }) => {
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await button(page, 'Edit ticket').click();
  await field(page, 'Subject').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(shown(page, 'Subject can have at most 200 characters')).toBeVisible();
  await field(page, 'Subject').fill('My subject');
  await ada.call(ticketEndpoints.editTicket, {
    params: { id },
    body: { version: 1, description: 'Their description' },
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'Changed by someone else')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Their description');
  await expect(field(page, 'Subject')).toHaveValue('My subject');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'My subject' })).toBeVisible();
});

test('a known address offers its contact, and leaving a form asks first', async ({ page, desk, ada }) => {
  await ada.call(contactEndpoints.createContact, { body: { name: 'Casey', email: 'casey@customer.test' } });
  await signIn(page, `${desk.url}/contacts/new`, ada);
  await field(page, 'Name').fill('Another');
  await field(page, 'Email').fill('Casey@customer.test');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save contact').click();
  await button(page, 'Use Casey').click();
  await button(page, 'Edit contact').click();
  await field(page, 'Phone').fill('+44 20 7946 0132');
  await button(page, 'Save contact').click();
  await expect(button(page, /\+44 20 7946 0132/)).toBeVisible();
});

test('a long list loads as it scrolls, and stays small under an open ticket', async ({ page, desk, ada }) => {
  const { contactId } = await addTicket(ada, { subject: 'The oldest' });
  await Promise.all(
    Array.from({ length: 130 }, (_, index) => addTicket(ada, { subject: `Jam ${index}`, contactId })),
  );
  await signIn(page, `${desk.url}/tickets`, ada);
  await button(page, /^Jam/).first().click();
  await expect(shown(page, 'No messages yet')).toBeVisible();
  expect(await page.getByText(/^Jam/).count()).toBeLessThan(50);
  await button(page, 'Back').click();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^The oldest/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a reply past its limit says so in the composer, and stays', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await button(page, 'Reply').click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('long '.repeat(20_001));
  await expect(page.getByRole('form', { name: 'Composer' })).toContainText(
    'Message can have at most 100000 characters',
  );
  await expect(button(page, 'Send')).toBeDisabled();
});

test('a link to a ticket that is gone says so, and Back leads to the list', async ({ page, desk, ada }) => {
  await addTicket(ada, { assigneeUid: ada.uid });
  await signIn(page, `${desk.url}/tickets/${crypto.randomUUID()}`, ada);
  await expect(shown(page, 'It may have been deleted')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`${desk.url}/tickets`);

  await goTo(page, 'Overview');
  await expect(button(page, /^Resolved today/)).toBeVisible();
  await button(page, /^Printer is jammed/).click();
  await button(page, 'Back').click();
  await expect(button(page, /^Resolved today/)).toBeVisible();
});
