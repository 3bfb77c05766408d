import type { Locator, Page } from '@playwright/test';
import { macroEndpoints } from '@desk/core/api/macros';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket } from '@desk/core/model/ticket';
import { plainText } from '@desk/core/rules/rich-text';
import type { RestAgent } from '../tests/support/desk-process';
import { addTicket, button, expect, expectAccessible, shown, signIn, test } from './fixtures';

const editor = (page: Page, name = 'Reply') => page.getByRole('textbox', { name, exact: true });
const dialog = (page: Page) => page.getByRole('dialog');
const rowOf = (page: Page, { number }: Ticket) => button(page, new RegExp(`#${number} · `));
const titleOf = (page: Page, { number }: Ticket) =>
  page.getByRole('heading', { name: `Ticket #${number}`, exact: true });
const reload = (agent: RestAgent, { id }: Ticket) =>
  agent.call(ticketEndpoints.getTicket, { params: { id } });

async function press(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key);
}

async function messagesOf(agent: RestAgent, { id }: Ticket): Promise<string[]> {
  const { items } = await agent.call(ticketEndpoints.getTimeline, { params: { id }, query: {} });
  return items
    .filter(({ kind }) => kind === 'agent_reply' || kind === 'internal_note')
    .map(({ kind, bodyHtml }) => `${kind}: ${plainText(bodyHtml)}`);
}

/** Walks down the open sheet to a choice, and takes it. */
async function pick(page: Page, choice: Locator): Promise<void> {
  await expect(choice).toBeVisible();
  for (let step = 0; step < 20 && !(await choice.evaluate((element) => element.matches(':focus'))); step++)
    await press(page, 'ArrowDown');
  await press(page, 'Enter');
  await expect(dialog(page)).toBeHidden();
}

async function fromPalette(page: Page, text: string, found: string | RegExp = text): Promise<void> {
  await press(page, 'Control+k');
  await page.keyboard.type(text);
  await expect(page.getByRole('option', { selected: true })).toContainText(found);
  await press(page, 'Enter');
  await expect(page.getByRole('combobox')).toBeHidden();
}

async function addQueue(agent: RestAgent, count: number): Promise<Ticket[]> {
  const queue: Ticket[] = [];
  for (let number = 1; number <= count; number++) {
    const fields = {
      subject: `Problem ${number}`,
      description: 'It does not work.',
      contactId: queue[0]?.contactId,
    };
    queue.push(await addTicket(agent, fields));
  }
  return queue;
}

test('triages 80 tickets by keyboard alone @desktop-only', async ({ page, desk, ada }) => {
  test.setTimeout(480_000);
  const sam = await desk.addMember('Sam', 'agent');
  await ada.call(macroEndpoints.createMacro, {
    body: {
      name: 'Restart',
      bodyHtml: '<p>Please restart it.</p>',
      changes: { status: 'resolved', resolutionNote: 'Restarted' },
    },
  });
  const queue = await addQueue(ada, 80);
  const ways = [
    {
      leaves: { status: 'resolved', resolutionNote: 'Fixed' },
      writes: ['agent_reply: It works again.'],
      async work() {
        // With no pause for the editor, as people type.
        await page.keyboard.type('rIt works again.');
        await expect(editor(page)).toHaveText('It works again.');
        await press(page, 'Control+Shift+Enter');
        await page.keyboard.type('Fixed');
        await press(page, 'Control+Enter');
      },
    },
    {
      leaves: { status: 'resolved', resolutionNote: 'Restarted' },
      writes: ['agent_reply: Please restart it.'],
      async work() {
        await page.keyboard.type('r/res');
        await expect(button(page.getByRole('form', { name: 'Composer' }), /Restart/)).toBeVisible();
        await press(page, 'Enter');
        await expect(editor(page)).toHaveText('Please restart it.');
        await press(page, 'Control+Enter');
      },
    },
    {
      leaves: { status: 'pending', assigneeUid: ada.uid },
      writes: ['agent_reply: Which model?'],
      async work() {
        await page.keyboard.type('rWhich model?');
        await expect(editor(page)).toHaveText('Which model?');
        await press(page, 'Control+Alt+Enter');
      },
    },
    {
      leaves: { assigneeUid: sam.uid },
      writes: ['internal_note: Yours'],
      async work() {
        await page.keyboard.type('nYours');
        await expect(editor(page, 'Internal note')).toHaveText('Yours');
        await press(page, 'Control+Enter');
        await expect(editor(page, 'Internal note')).toBeHidden();
        await expect(button(page, 'Assignee: Unassigned').last()).toBeEnabled();
        await press(page, 'a');
        await pick(page, dialog(page).getByRole('radio', { name: 'Sam' }));
        await expect(button(page, 'Assignee: Sam')).toBeVisible();
        await press(page, 'j');
      },
    },
    {
      leaves: { assigneeUid: ada.uid, status: 'open' },
      async work() {
        await press(page, 'i');
        await expect(button(page, 'Status: Open')).toBeVisible();
        await press(page, 'j');
      },
    },
    {
      leaves: { status: 'resolved', resolutionNote: 'Twice' },
      async work() {
        await page.keyboard.type('eTwice');
        await press(page, 'Control+Enter');
        await expect(dialog(page)).toBeHidden();
        await expect(button(page, 'Status: Resolved')).toBeVisible();
        await press(page, 'j');
      },
    },
    {
      leaves: { folder: 'snoozed' },
      async work() {
        await press(page, 'z');
        await pick(page, button(page, 'Until the customer answers'));
      },
    },
  ];
  const [oneByOne, together] = [queue.slice(0, 42), queue.slice(42)];

  await signIn(page, desk.url, ada);
  await fromPalette(page, 'Needs reply');
  await expect(rowOf(page, queue[0]!)).toBeVisible();
  await press(page, 'j');
  await expect(rowOf(page, queue[0]!)).toHaveAttribute('aria-current', 'true');
  await press(page, 'Enter');
  for (const [index, ticket] of oneByOne.entries()) {
    await expect(titleOf(page, ticket)).toBeVisible();
    await expect(page.getByRole('article')).toBeVisible();
    await ways[index % ways.length]!.work();
  }

  await expect(titleOf(page, together[0]!)).toBeVisible();
  await press(page, 'u');
  await expect(shown(page, 'Choose a ticket')).toBeVisible();
  for (const ticket of together) {
    await expect(rowOf(page, ticket)).toHaveAttribute('aria-current', 'true');
    await press(page, 'x', 'j');
  }
  await expect(shown(page, '38 selected')).toBeVisible();
  await press(page, 'e');
  await expect(page.getByRole('textbox', { name: 'Resolution note' })).toBeFocused();
  await page.keyboard.type('One outage');
  await press(page, 'Control+Enter');

  for (const ticket of together)
    await expect
      .poll(() => reload(ada, ticket))
      .toMatchObject({ status: 'resolved', resolutionNote: 'One outage' });
  for (const [index, ticket] of oneByOne.entries()) {
    const { leaves, writes = [] } = ways[index % ways.length]!;
    await expect.poll(() => reload(ada, ticket)).toMatchObject(leaves);
    expect(await messagesOf(ada, ticket)).toEqual(writes);
  }
});

test.describe('over a slow line', () => {
  test.use({ serviceWorkers: 'block' });

  test('what is typed while the editor loads is kept @desktop-only', async ({ page, desk, ada }) => {
    const [ticket] = await addQueue(ada, 1);
    let arrive = () => undefined;
    const arrival = new Promise((resolve) => (arrive = resolve));
    const editorCode = /\/editor\.web-[\w-]+\.js$/;
    await page.route(editorCode, (route) => arrival.then(() => route.continue()));
    await signIn(page, `${desk.url}/tickets/${ticket!.id}`, ada);
    await expect(page.getByRole('article')).toBeVisible();
    await page.keyboard.type('rIt works again.');
    await page.waitForTimeout(5000);
    await expect(editor(page)).toBeHidden();
    arrive();
    await expect(editor(page)).toHaveText('It works again.');
  });
});

test('no key runs a command while typing, or behind a sheet @desktop-only', async ({ page, desk, ada }) => {
  const [first, second] = await addQueue(ada, 2);
  await ada.call(macroEndpoints.createMacro, { body: { name: 'Restart', bodyHtml: '<p>Restart it.</p>' } });
  await signIn(page, `${desk.url}/tickets`, ada);
  await expect(rowOf(page, second!)).toBeVisible();
  await rowOf(page, first!).click();
  await expect(page.getByRole('article')).toBeVisible();
  await page.keyboard.type('rjoke? i guess /re');
  await expect(editor(page)).toHaveText('joke? i guess /re');

  // The palette gives the focus back. Escape closes the picker, and only then the composer.
  await press(page, 'Control+k');
  await expect(dialog(page).getByRole('combobox')).toBeFocused();
  await press(page, 'Escape');
  await expect(editor(page)).toBeFocused();
  const offered = button(page.getByRole('form', { name: 'Composer' }), /Restart/);
  await expect(offered).toBeVisible();
  await press(page, 'Escape');
  await expect(offered).toBeHidden();
  await expect(editor(page)).toBeFocused();

  await page.getByRole('searchbox').focus();
  await press(page, 'Control+Enter');
  await editor(page).focus();
  await press(page, 'Escape');
  await expect(editor(page)).toBeHidden();
  await press(page, 'p', 'i', 'k');
  await expect(dialog(page)).toBeVisible();
  await press(page, 'Escape');
  await expect(dialog(page)).toBeHidden();
  await expect(titleOf(page, first!)).toBeVisible();
  await press(page, 'k');
  await expect(titleOf(page, second!)).toBeVisible();
  await press(page, 'j');
  await expect(editor(page)).toHaveText('joke? i guess /re');
  expect(await reload(ada, first!)).toEqual(first);
  expect(await messagesOf(ada, first!)).toEqual([]);
});

test('the palette finds commands, places, views and tickets @desktop', async ({ page, desk, ada }) => {
  const [printer] = [await addTicket(ada), await addTicket(ada, { subject: 'Café wifi is down' })];
  await signIn(page, desk.url, ada);
  await expect(shown(page, 'Assigned to me')).toBeVisible();

  // Enter comes before the answer.
  await press(page, 'Control+k');
  await expect(page.getByRole('combobox')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('#1\n');
  await expect(titleOf(page, printer)).toBeVisible();
  await expect(button(page, 'Assign to me')).toBeVisible();
  await fromPalette(page, 'ass me', 'Assign to me');
  await expect.poll(() => reload(ada, printer)).toMatchObject({ assigneeUid: ada.uid });
  await fromPalette(page, 'cafe', '#2 Café wifi is down');
  await expect(shown(page, 'Ticket #2')).toBeVisible();
  await fromPalette(page, 'audit', 'Audit');
  await expect(page).toHaveURL(/admin\/audit/);
  await fromPalette(page, 'Unassigned');
  await expect(page).toHaveURL(/assignee=unassigned/);

  await press(page, 'g', 'k');
  await expect(page).toHaveURL(/knowledge/);
  await page.keyboard.type('/jammed');
  await expect(page.getByRole('searchbox', { name: 'Search tickets' })).toHaveValue('jammed');
  await expect(page).toHaveURL(/tickets\?q=jammed/);
});

test('single keys are listed, work on other layouts, and can be turned off @desktop-only', async ({
  page,
  desk,
  ada,
}) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await expect(button(page, 'Assign to me')).toBeVisible();
  const onRussianKeys = { key: 'т', code: 'KeyN' };
  await page.locator('body').dispatchEvent('keydown', onRussianKeys);
  await expect(editor(page, 'Internal note')).toBeFocused();
  await press(page, 'Escape', 'Shift+?');
  await expect(dialog(page).getByRole('listitem').filter({ hasText: 'Send and resolve' })).toHaveText(
    /Ctrl.*Shift.*Enter/,
  );
  await expectAccessible(page);
  await press(page, 'ArrowDown', 'Space');
  await expect(page.getByRole('switch', { name: 'Single-key shortcuts' })).not.toBeChecked();

  await page.reload();
  await expect(button(page, 'Assign to me')).toBeVisible();
  await press(page, 'i', 'r', 'e', 'Shift+?');
  await fromPalette(page, 'short', 'Keyboard shortcuts');
  await expect(page.getByRole('switch', { name: 'Single-key shortcuts' })).not.toBeChecked();
  await expect(editor(page)).toBeHidden();
  expect(await reload(ada, ticket)).toEqual(ticket);
});
