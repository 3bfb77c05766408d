import { memberEndpoints } from '@desk/core/api/members';
import { addTicket, button, expect, expectAccessible, field, shown, signIn, test } from './fixtures';

test('a change of role, and then a removal, reach an app that is open', async ({
  page,
  otherPage,
  desk,
  ada,
}) => {
  const sam = await desk.addMember('Sam', 'agent');
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, sam);
  await expect(button(page, 'Assign to me')).toBeVisible();
  await expect(button(page, /^Assignee:/)).toBeHidden();

  await signIn(otherPage, `${desk.url}/admin/members`, ada);
  await button(otherPage, /^Sam/).click();
  await otherPage.getByRole('radio', { name: 'Lead' }).click();
  await expect(otherPage.getByRole('switch', { name: 'Assign tickets to others' })).toBeChecked();
  await expectAccessible(otherPage);
  await button(otherPage, 'Save').click();
  await expect(button(page, /^Assignee:/)).toBeVisible();

  await ada.call(memberEndpoints.editMember, { params: { uid: sam.uid }, body: { role: 'agent' } });
  await expect(button(page, /^Assignee:/)).toBeHidden();
  await ada.call(memberEndpoints.removeMember, { params: { uid: sam.uid } });
  await expect(shown(page, 'Access removed')).toBeVisible();
});

test('an agent is kept out of the administration', async ({ page, desk, ada: _ }) => {
  await signIn(page, `${desk.url}/admin/members`, await desk.addMember('Sam', 'agent'));
  await expect(shown(page, 'Not permitted')).toBeVisible();
  await expect(button(page, 'Invite')).toBeHidden();
});

test('the last administrator is told why they cannot step down', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/admin/members`, ada);
  await button(page, /^Ada/).click();
  await page.getByRole('radio', { name: 'Agent' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'The last administrator cannot be removed or demoted')).toBeVisible();
});

test('settings and plan are saved, and show in the audit log @desktop', async ({ page, desk, ada }) => {
  const violations: string[] = [];
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && violations.push(message.text()),
  );
  await signIn(page, `${desk.url}/admin/workspace`, ada);
  await field(page, 'Name').fill('Acme <b>Ltd</b>');
  await button(page, /^Time zone:/).click();
  await field(page, 'Search for a city').fill('São Paulo');
  await button(page, /^America\/Sao Paulo/).click();
  await page.getByRole('switch', { name: 'AI assistance' }).click();
  await field(page, 'Close resolved tickets after (days)').fill('soon');
  await button(page, 'Save').click();
  await expect(shown(page, 'must be a whole number from 1 to 365')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Close resolved tickets after (days)').fill('14');
  await button(page, 'Save').click();
  await button(page, 'Save and close them').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();

  await page.goto(`${desk.url}/admin/plan`);
  await page.getByRole('radio', { name: /^Basic/ }).click();
  await button(page, 'Switch to Basic').click();
  await expect(page.getByRole('radio', { name: /^Basic/ })).toBeChecked();
  await expectAccessible(page);

  await page.goto(`${desk.url}/admin/audit-log`);
  await expect(shown(page, 'Plan: enterprise → basic')).toBeVisible();
  await expect(
    shown(
      page,
      'Name: Acme → Acme <b>Ltd</b>; Time zone: UTC → America/Sao_Paulo; Days until closing: off → 14; AI: on → off',
    ),
  ).toBeVisible();
  // In a short window the log scrolls, and it has no button for the keyboard to reach it by.
  const size = page.viewportSize()!;
  await page.setViewportSize({ ...size, height: 260 });
  await expectAccessible(page);
  await page.setViewportSize(size);
  await button(page, 'Sign-ins').click();
  await expect(shown(page, 'Plan: enterprise')).toBeHidden();
  await expect(shown(page, 'Signed in').first()).toBeVisible();
  await expectAccessible(page);
  expect(violations).toEqual([]);
});

test('no settings form is left with something typed and no question', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/admin`, ada);
  for (const { section, tab, label } of [
    { section: /^Workspace/, label: 'Name' },
    { section: /^Mailbox/, label: 'IMAP server' },
    { section: /^Mailbox/, tab: 'Google', label: 'Client ID' },
    { section: /^Acknowledgement/, label: 'Text' },
    { section: /^Attachments/, label: 'Largest email that your mail server sends, in MB' },
    { section: /^AI model/, tab: 'Anthropic', label: 'Model' },
  ]) {
    await button(page, section).click();
    if (tab) await page.getByRole('radio', { name: tab }).click();
    await field(page, label).fill('12');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, label)).toHaveValue('12');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
  }
});
