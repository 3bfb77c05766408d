import { articleEndpoints } from '@desk/core/api/articles';
import { password } from '../tests/support/desk-process';
import { button, expect, expectAccessible, field, goTo, shown, signIn, test } from './fixtures';
import { attach, pdf, picture, widthOf } from './mail-samples';

test('the whole job works with no mail server and no scripts, and no note gets out', async ({
  page,
  desk,
  browser,
}) => {
  await page.goto(desk.setupLink.replace(/^https?:\/\/[^/]+/, desk.url));
  const answers = {
    'Workspace name': 'Acme',
    'Workspace identifier': 'acme',
    'Your name': 'Ada',
    Email: 'ada@acme.test',
    Password: password,
  };
  for (const [label, text] of Object.entries(answers)) await field(page, label).fill(text);
  await page
    .getByRole('radiogroup', { name: 'Pages for customers' })
    .getByRole('radio', { name: 'On' })
    .click();
  await button(page, 'Create workspace').click();
  await expect(shown(page, 'Assigned to me')).toBeVisible();

  const customer = await browser.newPage({ javaScriptEnabled: false });
  await customer.goto(`${desk.url}/help/acme`);
  await customer.getByRole('link', { name: 'Contact us' }).click();
  const request = { Name: 'Robin', Email: 'robin at home', Subject: 'No sound', Message: 'It is silent.' };
  for (const [label, text] of Object.entries(request)) await field(customer, label).fill(text);
  await field(customer, 'Files').setInputFiles({
    name: 'speaker.png',
    mimeType: 'image/png',
    buffer: await picture(page, 300, 200),
  });
  await button(customer, 'Send request').click();
  await expect(field(customer, 'Email')).toHaveAccessibleDescription('Email must look like name@example.com');
  await field(customer, 'Email').fill('robin@customer.test');
  await button(customer, 'Send request').click();
  await expect(customer.getByRole('status')).toContainText('We have your request');

  await goTo(page, 'Tickets');
  await button(page, /^No sound/).click();
  await expect.poll(() => widthOf(page.getByRole('list', { name: 'Pictures' }).locator('img'))).toBe(300);
  await button(page, 'Reply').click();
  await page.getByRole('radio', { name: 'Internal note' }).click();
  await field(page, 'Internal note').fill('CANARY-71');
  await attach(page, { 'CANARY-71.txt': Buffer.from('CANARY-71') });
  await page.getByRole('radio', { name: 'Reply' }).click();
  await expect(button(page, /^Remove/)).toBeHidden();
  await field(page, 'Reply').fill('Try the cable');
  await attach(page, { 'guide.pdf': Buffer.from(pdf) });
  await button(page, 'Send').click();
  await button(page, /note/i).first().click();
  await button(page.getByRole('form', { name: 'Composer' }), 'Add note').click();
  await expect(page.getByRole('article', { name: 'Internal note by Ada' })).toContainText('CANARY-71.txt');

  await expect(async () => {
    await customer.reload();
    await expect(customer.getByRole('link', { name: 'guide.pdf' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await field(customer, 'Your answer').fill('That did it');
  await button(customer, 'Send').click();
  await expect(shown(page.getByRole('article'), 'That did it')).toBeVisible();
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('CANARY-71 cable');
  await button(page, 'Save').click();
  await expect(button(page, 'Status: Resolved')).toBeVisible();

  await customer.reload();
  await expect(shown(customer, 'Try the cable')).toBeVisible();
  expect(await customer.content()).not.toContain('CANARY');
  const answer = field(customer, 'Not solved? Write to reopen it');
  await answer.fill('One more thing');
  await button(customer, 'Bad').click();
  await expect(shown(customer, /not sent yet/)).toBeInViewport();
  await expect(answer).toHaveValue('One more thing');
  await answer.clear();
  await button(customer, 'Good').click();
  await expect(shown(customer, 'Thank you')).toBeVisible();
  await expect(shown(page, /rated the help as good/)).toBeVisible();
  await customer.close();
});

test('an administrator turns the pages on, and each can be read in both themes @desktop', async ({
  page,
  desk,
  ada,
}) => {
  await ada.call(articleEndpoints.createArticle, {
    body: {
      title: 'Reset the router',
      category: 'Network',
      status: 'published',
      public: true,
      bodyHtml: '<p>Hold the button.</p>',
    },
  });
  expect((await page.request.get(`${desk.url}/help/acme`)).status()).toBe(404);
  await signIn(page, `${desk.url}/admin/customer-pages`, ada);
  for (const name of ['Request form', 'Private ticket links', 'Help centre']) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await expect(shown(page, /\/help\/acme$/)).toBeVisible();
  await expectAccessible(page);

  expect((await page.request.get(`${desk.url}/help/acme/mistyped`)).status()).toBe(404);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${desk.url}/help/acme`);
    await page.getByRole('searchbox').fill('rout');
    await button(page, 'Search').click();
    await page.waitForURL(/rout/);
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Reset the router' }).click();
    await expect(shown(page, 'Hold the button.')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Send a request' }).click();
    for (const label of ['Name', 'Email', 'Subject', 'Message']) await field(page, label).fill('robin');
    await button(page, 'Send request').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Email').fill('robin@customer.test');
    await button(page, 'Send request').click();
    await expect(page.getByRole('status')).toBeVisible();
    await expectAccessible(page);
  }
});
