import { readFileSync } from 'node:fs';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { withZip } from '../apps/server/src/zip/read-zip';
import { addTicket, button, expect, expectAccessible, field, shown, signIn, test } from './fixtures';

async function downloaded(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

const ticketsIn = (path) => withZip(path, (zip) => zip.readJson('tickets.jsonl'));

test('an administrator exports the workspace and its contacts, and sees the backups', async ({
  page,
  desk,
  ada,
}) => {
  await addTicket(ada);
  await signIn(page, `${desk.url}/admin/export`, ada);
  await expect(shown(page, /^Next backup/)).toBeVisible();
  await expectAccessible(page);

  const zip = await downloaded(page, 'Export the workspace');
  expect(zip.name).toMatch(/^acme-export-[\d-]+\.zip$/);
  expect(await ticketsIn(zip.path)).toMatchObject({ subject: 'Printer is jammed' });
  const sheet = await downloaded(page, 'Export contacts as CSV');
  expect(readFileSync(sheet.path, 'utf8')).toContain('Casey Customer');
});

test('an administrator exports one contact, then erases them after typing their address', async ({
  page,
  desk,
  ada,
}) => {
  const { contactId, contact } = await addTicket(ada);
  await signIn(page, `${desk.url}/contacts/${contactId}`, ada);
  await button(page, /^Export or erase/).click();
  expect(await ticketsIn((await downloaded(page, 'Export this contact')).path)).toMatchObject({ number: 1 });

  const confirmation = field(page, 'To confirm, type their email');
  await confirmation.fill('someone@else.test');
  await button(page, 'Erase for good').click();
  await expect(shown(page, "That is not this contact's address")).toBeVisible();
  await expectAccessible(page);

  await confirmation.fill(contact.email);
  await button(page, 'Erase for good').click();
  await expect(shown(page, 'The contact is erased')).toBeVisible();
  expect((await ada.call(ticketEndpoints.listTickets, { query: {} })).items).toEqual([]);
  await button(page, 'Go to contacts').click();
  await expect(shown(page, 'The contact is erased')).toBeHidden();
  await expect(shown(page, 'Casey Customer')).toBeHidden();
});
