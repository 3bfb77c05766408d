import { addTicket, button, expect, field, goTo, shown, signIn, test } from '../fixtures';

test('2. Create a ticket @desktop', async ({ page, desk, ada }) => {
  await signIn(page, desk.url, ada);
  await goTo(page, 'Contacts');
  await button(page, 'Add a contact').click();
  await field(page, 'Name').fill('Casey Customer');
  await field(page, 'Email').fill('casey@customer.test');
  await button(page, 'Save contact').click();
  await expect(shown(page, 'Recent tickets')).toBeVisible();

  await goTo(page, 'Tickets');
  await button(page, 'New ticket').click();
  await field(page, 'Subject').fill('Till is frozen');
  await button(page, /^Contact:/).click();
  await button(page.getByRole('dialog'), /^Casey Customer/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Status: New')).toBeVisible();

  await goTo(page, 'Overview');
  await button(page, 'New: 1').click();
  await expect(button(page, /^Till is frozen.*New/)).toBeVisible();
});

test('4. Assign without permission', async ({ page, desk, ada }) => {
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, await desk.addMember('Sam', 'agent'));
  await expect(button(page, 'Assign to me')).toBeVisible();
  await expect(button(page, /^Assignee:/)).toBeHidden();
  await button(page, 'Assign to me').click();
  await expect(button(page, 'Status: Open')).toBeVisible();
  await expect(button(page, /^Assign/)).toBeHidden();
});

test.describe(() => {
  // A zone in which "today" will not end during the test.
  test.use({ timezoneId: Math.abs(new Date().getUTCHours() - 12) < 6 ? 'UTC' : 'Pacific/Auckland' });

  test('5. Resolve a ticket', async ({ page, desk, ada }) => {
    await addTicket(ada, { assigneeUid: ada.uid });
    await signIn(page, desk.url, ada);
    await expect(button(page, 'Resolved today: 0')).toBeVisible();
    await button(page, /^Printer is jammed/).click();
    await button(page, 'Resolve').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Resolution note is required')).toBeVisible();
    await field(page, 'Resolution note').fill('Cleared the tray');
    await button(page, 'Save').click();
    await expect(button(page, 'Status: Resolved')).toBeVisible();
    await goTo(page, 'Overview');
    await expect(button(page, 'Resolved today: 1')).toBeVisible();
  });
});

test('11. Search', async ({ page, desk, ada }) => {
  for (const subject of ['Order 2 is late', 'Refund', 'Version 2 crashes']) await addTicket(ada, { subject });
  await signIn(page, `${desk.url}/tickets`, ada);
  await expect(button(page, /#\d/)).toHaveCount(3);
  await page.getByRole('searchbox').fill('2');
  await expect(button(page, /#\d/)).toHaveText([/^Refund.*#2/]);
});
