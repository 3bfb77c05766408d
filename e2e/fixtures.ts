import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { NewTicket, Ticket } from '@desk/core/model/ticket';
import { DeskProcess, password, workspace, type RestAgent } from '../tests/support/desk-process';

export { expect };

interface Fixtures {
  /** Set with `test.use`. */
  settings: Record<string, string>;
  /** A server of the test's own, not yet set up. */
  desk: DeskProcess;
  /** The administrator of an empty workspace on that server. */
  ada: RestAgent;
  /** Opens a second person's browser. */
  otherPage: Page;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  async desk({ settings }, use) {
    const desk = await new DeskProcess(settings).start();
    await use(desk);
    await desk.remove();
  },
  ada: async ({ desk }, use) => use(await desk.setUp()),
  async page({ page }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
  async otherPage({ browser }, use) {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

/** Opens an address and signs in there. */
export async function signIn(page: Page, address: string, { email }: { email: string }): Promise<void> {
  await page.goto(address);
  await field(page, 'Workspace').fill(workspace);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('main')).toBeVisible();
  await expect(field(page, 'Workspace')).toBeHidden();
}

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens under the open one stay in the page, hidden. */
export function shown(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Opens a section through the sidebar, the tab bar or More. */
export async function goTo(page: Page, section: string): Promise<void> {
  const name = new RegExp(`^${section}`);
  if (page.viewportSize()!.width >= 1024)
    return page.getByRole('navigation').getByRole('button', { name }).click();
  const tab = page.getByRole('tab', { name });
  await expect(async () => {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click({ timeout: 1000 });
    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible({ timeout: 500 });
  }).toPass();
  if (await tab.isVisible()) return tab.click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

/** Opens a picker and chooses from it. */
export async function choose(page: Page, picker: string, choice: string): Promise<void> {
  await button(page, new RegExp(`^${picker}:`))
    .last()
    .click();
  await page.getByRole('dialog').getByRole('radio', { name: choice }).first().click();
}

export async function addTicket(agent: RestAgent, fields: Partial<NewTicket> = {}): Promise<Ticket> {
  const body = { name: 'Casey Customer', email: `${crypto.randomUUID().slice(0, 8)}@customer.test` };
  const contactId = fields.contactId ?? (await agent.call(contactEndpoints.createContact, { body })).id;
  return agent.call(ticketEndpoints.createTicket, {
    body: { subject: 'Printer is jammed', ...fields, contactId },
  });
}

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  // A toast fades, and halfway through has no contrast to speak of.
  const { violations } = await new AxeBuilder({ page }).exclude('[data-sonner-toaster]').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}
