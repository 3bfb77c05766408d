import type { Page } from '@playwright/test';
import { macroEndpoints } from '@desk/core/api/macros';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, button, choose, expect, expectAccessible, field, shown, signIn, test } from './fixtures';
import {
  editor,
  message,
  offlineBanner,
  onDevice,
  post,
  storedReplies,
  untilReadyForOffline,
  write,
} from './offline-steps';

const stored = (agent, { id }) => agent.call(ticketEndpoints.getTicket, { params: { id } });
const statusOf = async (agent, ticket) => (await stored(agent, ticket)).status;
const sheet = (page: Page) => page.getByRole('dialog');
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

const fixed = {
  name: 'Fixed it',
  bodyHtml: '<p>Hi {{first name}}, #{{number}} works again.</p>',
  changes: { status: 'resolved', resolutionNote: 'Restarted', priority: 'low' },
} as const;

test('from the list, a saved reply is four taps and resolving is three', async ({ page, desk, ada }) => {
  await ada.call(macroEndpoints.createMacro, { body: fixed });
  const [second, first] = [
    await addTicket(ada, { subject: 'Second' }),
    await addTicket(ada, { subject: 'First' }),
  ];
  await signIn(page, `${desk.url}/tickets`, ada);

  await button(page, /First/).tap();
  await button(page, 'Saved replies').tap();
  await expectAccessible(page);
  await button(sheet(page), /^Fixed it/).tap();
  await expect(editor(page)).toHaveText('Hi Casey, #2 works again.');
  await expect(shown(page, 'On sending: resolve as “Restarted”, priority low')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send').tap();
  await expect(heading(page, 'Second')).toBeVisible();
  await expect.poll(() => stored(ada, first)).toMatchObject({ status: 'resolved', priority: 'low' });
  expect(await storedReplies(ada, first)).toEqual(['Hi Casey, #2 works again.']);

  await button(page, 'Back').tap();
  await button(page, /Second/).tap();
  await button(page, 'Resolve').tap();
  await expectAccessible(page);
  await button(sheet(page), 'Answered').tap();
  await expect
    .poll(() => stored(ada, second))
    .toMatchObject({ status: 'resolved', resolutionNote: 'Answered' });
});

test('Undo on the next ticket takes back the reply and the resolving', async ({ page, desk, ada }) => {
  await addTicket(ada, { subject: 'Second' });
  const first = await addTicket(ada, { subject: 'First' });
  await signIn(page, `${desk.url}/tickets`, ada);
  await button(page, /First/).click();
  await write(page, 'Reply', 'All done');
  await button(page, 'More ways to send').click();
  await field(page, 'Resolution note').fill('New roller');
  await button(page, 'Send and resolve').click();
  await expect(shown(page, '#2 answered and resolved')).toBeVisible();
  await button(page, 'Undo the reply on #2').click();

  await expect(editor(page)).toHaveText('All done');
  await expect(shown(page, 'On sending: resolve as “New roller”')).toBeVisible();
  expect([await statusOf(ada, first), await storedReplies(ada, first)]).toEqual(['open', []]);
  await button(page, 'More ways to send').click();
  await button(page, /^Send and set pending/).click();
  await expect.poll(() => statusOf(ada, first)).toBe('pending');
  expect(await storedReplies(ada, first)).toEqual(['All done']);
});

test('a macro works offline, and resolves nothing while its reply is held', async ({
  page,
  context,
  desk,
  ada,
}) => {
  await ada.call(macroEndpoints.createMacro, { body: fixed });
  const [ticket, lena] = [await addTicket(ada), await desk.addMember('Lena', 'lead')];
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await untilReadyForOffline(page);
  await expect.poll(() => onDevice(page, 'cache')).toContain('Fixed it');
  await context.setOffline(true);
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await write(page, 'Reply', '/fix');
  await button(page, 'Use Fixed it').click();
  await expect(editor(page)).toHaveText('Hi Casey, #1 works again.');
  await button(page, 'Send').click();
  await expect(message(page, 'works again')).toContainText('Queued');

  await post(lena, ticket, 'I have this one');
  await context.setOffline(false);
  await expect(message(page, 'works again')).toContainText('Lena wrote');
  await expect(message(page, 'works again')).toContainText('On sending: resolve');
  expect(await statusOf(ada, ticket)).toBe('open');
  await button(page, 'Send anyway').click();
  await expect.poll(() => statusOf(ada, ticket)).toBe('resolved');
});

test('the keyboard picks a saved reply, and leaves other slashes alone @desktop-only', async ({
  page,
  desk,
  ada,
}) => {
  for (const [name, kind] of [
    ['Refund asked', 'agent_reply'],
    ['Refund made', 'agent_reply'],
    ['Refund policy', 'internal_note'],
  ] as const)
    await ada.call(macroEndpoints.createMacro, {
      body: { name, kind, bodyHtml: `<p>${name} for {{name}}.</p>` },
    });
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await button(page, 'Reply').click();
  await editor(page).pressSequentially('Yes and/or no. /ref');
  await expect(button(page, /^Use /)).toHaveText(['Refund asked', 'Refund made']);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(editor(page)).toHaveText(/^Yes and\/or no\.\s*Refund made for Casey Customer\.$/);
  await editor(page).pressSequentially(' /ref');
  await expect(button(page, /^Use /)).toHaveCount(2);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Use /)).toHaveCount(0);
  await expect(editor(page)).toContainText('/ref');
});

test('an own saved reply is told from the shared one of its name', async ({ page, desk, ada }) => {
  for (const [shared, bodyHtml] of [
    [true, '<p>Regards</p>'],
    [false, '<p>Cheers</p>'],
  ] as const)
    await ada.call(macroEndpoints.createMacro, { body: { name: 'Goodbye', shared, bodyHtml } });
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await write(page, 'Reply', '/good');
  await expect(button(page, 'Use Goodbye')).toBeVisible();
  await button(page, 'Use Goodbye (yours)').click();
  await expect(editor(page)).toHaveText('Cheers');
});

test('an agent writes a macro on the phone, and one without text asks before it changes the ticket', async ({
  page,
  desk,
  ada,
}) => {
  const [ticket, sam] = [await addTicket(ada), await desk.addMember('Sam', 'agent')];
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, sam);
  await button(page, 'Saved replies').click();
  await button(page, 'Manage').click();
  await button(page, 'Write the first').click();
  await field(page, 'Name').fill('Park it');
  await field(page, 'Text').fill('Hi {{frist name}}');
  await button(page, 'Save').click();
  await expect(shown(page, '{{frist name}} is not a field')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Text').fill('');
  await choose(page, 'Status', 'Pending');
  await field(page, 'Add tags').fill('Supplier, later');
  await button(page, 'Save').click();
  await expect(button(page, /^Park it/)).toContainText('Set pending, tag supplier, tag later');

  await button(page, 'Back').click();
  await button(page, 'Saved replies').click();
  await button(sheet(page), /^Park it/).click();
  await button(page, 'Apply').click();
  await expect
    .poll(() => stored(ada, ticket))
    .toMatchObject({ status: 'pending', assigneeUid: sam.uid, tags: ['later', 'supplier'] });
});

test('a saved reply is stored once, with what was typed since its answer was lost', async ({
  page,
  desk,
  ada,
}) => {
  await signIn(page, `${desk.url}/saved-replies/new`, ada);
  await field(page, 'Name').fill('Goodbye');
  await field(page, 'Text').fill('Regards');
  await page.route('**/api/macros', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await field(page, 'Text').fill('Kind regards');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  const { items } = await ada.call(macroEndpoints.listMacros, { query: {} });
  expect(items).toMatchObject([{ bodyHtml: '<p>Kind regards</p>' }]);
});

test('an untouched saved reply follows an edit made elsewhere', async ({ page, desk, ada }) => {
  const { id, version } = await ada.call(macroEndpoints.createMacro, {
    body: { name: 'Goodbye', bodyHtml: '<p>Regards</p>' },
  });
  await signIn(page, `${desk.url}/saved-replies/${id}`, ada);
  await expect(field(page, 'Text')).toHaveText('Regards');
  await ada.call(macroEndpoints.editMacro, { params: { id }, body: { version, bodyHtml: '<p>Cheers</p>' } });
  await expect(field(page, 'Text')).toHaveText('Cheers');
});
