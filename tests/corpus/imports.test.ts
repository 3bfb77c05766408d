import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { articleEndpoints } from '@desk/core/api/articles';
import { allRows, rowsNotIn } from '../../apps/server/src/testing/access/records';
import {
  contactRows,
  importContent,
  importPaths,
  storyOf,
  ticketsByNumber,
} from '../../apps/server/src/testing/imports';
import { teamDesk } from '../../apps/server/src/testing/team';

if (!process.env.TEST_CORPUS) throw new Error('Set TEST_CORPUS to the folder that holds imports/');
const folder = join(process.env.TEST_CORPUS, 'imports');
const all = readdirSync(folder, { recursive: true })
  .filter((name) => /\.(csv|vcf|mbox|json)$/.test(name))
  .sort();
const under = (start) => all.filter((name) => name.startsWith(start));

async function imported(names) {
  const test = await teamDesk();
  const report = await importPaths(
    test,
    names.map((name) => join(folder, name)),
  );
  expect(report.files.filter(({ problem }) => problem)).toEqual([]);
  return { test, ...report };
}

const doe = 'john.doe@ibm.com';
// The records in the file, the contacts that they give, and one of those.
const contactFiles = {
  'vcard/John_Doe_ANDROID.vcf': [6, 4, 'Ñ Ñ Ñ Ñ', 'bob@company.com'],
  'vcard/John_Doe_IPHONE.vcf': [1, 1, 'Mr. John Richter James Doe Sr.', doe],
  'vcard/John_Doe_MAC_ADDRESS_BOOK.vcf': [1, 1, 'Mr. John Richter,James Doe Sr.', doe],
  'vcard/John_Doe_MS_OUTLOOK.vcf': [1, 1, 'Mr. John Richter James Doe Sr.', 'john.doe@ibm.cm'],
  'vcard/outlook-2003.vcf': [1, 1, 'John Doe III', 'jdoe@hotmail.com'],
  'vcard/outlook-2007.vcf': [1, 1, 'Mr. Michael Angstadt Jr.', 'mike.angstadt@gmail.com'],
  'vcard/John_Doe_GMAIL.vcf': [1, 1, 'Mr. John Richter, James Doe Sr.', doe],
  'vcard/gmail-list.vcf': [3, 3, 'Arnold Smith', 'asmithk@gmail.com'],
  'vcard/gmail-single.vcf': [1, 1, 'Greg Dartmouth', 'gdartmouth@hotmail.com'],
  'vcard/gmail-single2.vcf': [1, 1, 'VCard Test', 'email@example.com'],
  'vcard/John_Doe_BLACK_BERRY.vcf': [1, 0],
  'vcard/John_Doe_EVOLUTION.vcf': [1, 1, 'Mr. John Richter, James Doe Sr.', doe],
  'vcard/John_Doe_LOTUS_NOTES.vcf': [1, 1, 'Mr. Doe John I Johny', doe],
  'vcard/thunderbird-MoreFunctionsForAddressBook-extension.vcf': [1, 1, 'John Doe', 'doe.john@hotmail.com'],
  'vcard/fullcontact.vcf': [1, 1, 'Prefix FirstName MiddleName LastName Suffix', 'home@example.com'],
  'vcard/issue114.vcf': [1, 1, 'Dummy, Dummy', 'dummy.dummy@dummy.com', '+49 1234 56789', 'Dummy GmbH'],
  'csv-google-classic/google-contacts.csv': [3, 2, 'A Hart', 'ahart@example.org'],
  'csv-google-2024/google-contacts.csv': [2, 0],
  'csv-outlook-en/outlook_contacts.csv': [
    5,
    5,
    'Michael J Fox',
    'PoopsInThePants@immature.com',
    '(555) 555-5555',
    'Popcorn Chicken',
  ],
  'csv-outlook-en/outlook_contacts_dos.csv': [
    5,
    5,
    'Michal J Fox',
    'PoopsInThePants@immature.com',
    '(555) 555-5555',
  ],
  'csv-outlook-de/outlook_2007_de.csv': [
    1,
    1,
    'Robin Example',
    'robin@example.de',
    '+49 1600000',
    'Coding Robin',
  ],
  'csv-outlook-de/livemail_de.csv': [
    1,
    1,
    'Robin Example',
    'robin@example.de',
    '+49 160 00000000000',
    'Coding Robin',
  ],
  'freshdesk/v1_contacts.json': [2, 2, 'Rachel', 'rachel@freshdesk.com'],
  'freshdesk/v2_contacts.json': [2, 1, 'Rachel', 'rachel@freshdesk.com'],
  'zendesk-api/users.json': [1, 1, 'Sample customer', 'customer@example.com'],
};

describe('real contact files', () => {
  it.each(Object.entries(contactFiles))('%s', async (name, [records, added, ...contact]) => {
    const { test, counts } = await imported([name]);
    const { duplicate, skipped } = counts.contacts;
    const rows = await contactRows(test);
    expect([rows.length, rows.length + duplicate + skipped]).toEqual([added, records]);
    if (added > 0) expect(rows.map((row) => row.slice(0, contact.length))).toContainEqual(contact);
  });

  it('merge the five cards that share an address', async () => {
    const { test, notices } = await imported(under('vcard'));
    expect(notices.filter(({ reason }) => reason.startsWith(doe))).toHaveLength(4);
    expect((await contactRows(test)).filter(([, email]) => email === doe)).toHaveLength(1);
  });
});

describe('real mailboxes', () => {
  it('a thread on a mailing list is one ticket', async () => {
    const { test } = await imported(under('mbox-thread'));
    const [ticket, ...others] = await ticketsByNumber(test);
    expect([ticket, others]).toMatchObject([
      {
        subject: 'How do I search the Apache-wide announce mailing list?',
        createdAt: '2019-09-20T12:27:54.000Z',
        contact: { name: 'Gary D. Gregory', email: 'ggregory@apache.org' },
      },
      [],
    ]);
    expect((await storyOf(test, ticket)).map((line) => line.split(':')[0])).toEqual(
      ['Gary D. Gregory', 'Rich Bowen', 'Gary Gregory', 'Rich Bowen'].map(
        (name) => `customer_message by ${name}`,
      ),
    );
  });

  it('delivery reports are left out, but not one that a person forwarded', async () => {
    const { counts } = await imported(under('mbox-bounces'));
    expect([counts.tickets.added, counts.messages.skipped + counts.messages.duplicate]).toEqual([1, 36]);
  });
});

describe('real help desk files', () => {
  it("Zendesk's API", async () => {
    const { test, counts } = await imported(under('zendesk-api'));
    const contact = { name: 'Yosuke Tamura', email: 'nukosuke@lavabit.com' };
    expect(await ticketsByNumber(test)).toMatchObject([
      {
        number: 2,
        subject: 'Mail to create fixture ticket for testing',
        status: 'resolved',
        priority: 'normal',
        contact,
      },
      {
        number: 3,
        subject: 'にゃー',
        description: 'ぬこすけ',
        createdAt: '2019-06-03T02:34:52.000Z',
        contact,
      },
    ]);
    expect(counts).toMatchObject({
      messages: { added: 2, skipped: 4 },
      organizations: { added: 2 },
      agents: { skipped: 1 },
    });
  });

  it("Zendesk's audit, given its ticket", async () => {
    const test = await teamDesk();
    await importContent(test, {
      'ticket.json': {
        ticket: { id: 666, subject: 'Help', description: 'Fire', created_at: '2011-09-24T10:00:00Z' },
      },
    });
    await importPaths(test, [join(folder, 'zendesk-api/ticket_audits.json')]);
    expect((await storyOf(test, (await ticketsByNumber(test))[0])).slice(1)).toEqual([
      'internal_note by Zendesk user 5246746: This is a new private comment',
      'event by Zendesk user 5246746: opened this',
    ]);
  });

  it("Zendesk's incremental export", async () => {
    const { test, counts } = await imported(under('zendesk-export'));
    expect(counts.tickets).toMatchObject({ added: 4, duplicate: 1 });
    const tickets = await ticketsByNumber(test);
    expect(tickets.map(({ number }) => number)).toEqual([2, 3, 4, 1002]);
    expect(tickets[0]).toMatchObject({
      subject: 'ticket1',
      description: 'ticket1',
      status: 'open',
      contact: { email: 'zendesk-user-374673563333@unknown.invalid' },
    });
  });

  it.each([
    ['v2_ticket_1.json', 'Dummyname', '2016-05-18T04:36:04.000Z', 0],
    ['v2_all_tickets.json', 'Rachel', '2014-12-31T02:27:09.000Z', 0],
    ['v1_ticket_1.json', 'Rachel', '2014-12-31T02:27:09.000Z', 1],
  ])("Freshdesk's %s", async (file, name, createdAt, replies) => {
    const { test } = await imported([
      'freshdesk/v2_conversations.json',
      `freshdesk/${file}`,
      'freshdesk/v2_agents.json',
    ]);
    const tickets = await ticketsByNumber(test);
    expect(tickets).toMatchObject([
      {
        number: 1,
        subject: 'This is a sample ticket',
        status: 'open',
        priority: 'low',
        createdAt,
        contact: { name },
      },
    ]);
    expect((await storyOf(test, tickets[0])).filter((line) => !line.startsWith('event'))).toEqual([
      `customer_message by ${name}: This is a sample ticket, feel free to delete it.`,
      ...Array(replies).fill('agent_reply by William: This is a reply.'),
      'internal_note by Support: This is a private note',
      'agent_reply by Support: This is a reply',
    ]);
  });

  it("all of Freshdesk's", async () => {
    const { test, counts } = await imported(under('freshdesk'));
    expect(counts).toMatchObject({
      tickets: { added: 1, duplicate: 2 },
      attachments: { skipped: 1 },
      agents: { skipped: 3 },
    });
    expect(await contactRows(test)).toContainEqual(['Rachel', 'rachel@freshdesk.com', null, 'Super Nova']);
    const { items } = await test.admin.call(articleEndpoints.listArticles, { query: {} });
    expect(items.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual([
      'Adding a payment method: draft',
      'Changing account details: published',
    ]);
  });
});

it('all files together give the same in either order, and nothing more the second time', async () => {
  const [{ test, counts }, reversed] = [await imported(all), await imported(all.toReversed())];
  expect([counts.tickets.added, reversed.counts.tickets, reversed.counts.contacts]).toEqual([
    9,
    counts.tickets,
    counts.contacts,
  ]);
  const before = await allRows(test.desk);
  await importPaths(
    test,
    all.map((name) => join(folder, name)),
  );
  expect(rowsNotIn(before, await allRows(test.desk))).toEqual([]);
});
