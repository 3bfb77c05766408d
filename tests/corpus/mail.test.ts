import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { mailEndpoints } from '@desk/core/api/mail';
import { plainText } from '@desk/core/rules/rich-text';
import { receiveMail } from '../../apps/server/src/features/mail';
import { reload, teamDesk, timelineOf } from '../../apps/server/src/testing/team';
import { workspaceId } from '../../apps/server/src/testing/test-desk';

interface Label {
  file: string;
  from: string;
  subject: string;
  bodyIncludes: string[];
  quotedIncludes: string[];
  attachments: string[];
  kind: 'message' | 'auto_reply' | 'bounce';
}

if (!process.env.TEST_CORPUS) throw new Error('Set TEST_CORPUS to the folder that holds mail/expected.json');
const folder = join(process.env.TEST_CORPUS, 'mail');
const labels: Label[] = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
// This mail's two versions differ: the plain one says "Hello", and the HTML one, which the desk shows, says this.
labels.find(({ file }) => file === 'talon/outlook.eml')!.bodyIncludes = ['Allo! Follow up MIME!'];

const collapsed = (text: string) => text.replace(/\s+/g, ' ').trim();

describe('real mails', () => {
  it('are each read as labelled, and known the second time', async () => {
    const test = await teamDesk();
    expect(labels.length).toBeGreaterThan(0);
    for (const label of labels) {
      const check = (value: unknown, what: string) => expect.soft(value, `${label.file}: ${what}`);
      const content = readFileSync(join(folder, label.file));
      let receipt = await receiveMail(test.desk, workspaceId, { content });
      check(receipt.reason ? receipt.outcome : 'message', 'kind').toBe(label.kind);
      check((await receiveMail(test.desk, workspaceId, { content })).outcome, 'repeat').toBe('duplicate');

      // Recovery makes a message of any kind, which shows that its text and files were read as well.
      const [row] = (await test.admin.call(mailEndpoints.listReceivedMails, { query: { limit: 1 } })).items;
      receipt = await test.admin.call(mailEndpoints.recoverMail, { params: { id: row!.id }, body: {} });
      const ticket = await reload(test.agent, { id: receipt.ticketId! });
      const item = (await timelineOf(test.agent, ticket)).find(
        ({ envelope }) => envelope?.mailId === row!.id,
      )!;

      check(item.envelope!.from.toLowerCase(), 'sender').toBe(label.from.toLowerCase());
      check(item.envelope!.subject, 'subject').toBe(collapsed(label.subject));
      const [body, quote] = [item.bodyHtml, item.quotedHtml ?? ''].map((html) => collapsed(plainText(html)));
      for (const phrase of label.bodyIncludes) check(body, 'text').toContain(collapsed(phrase));
      for (const phrase of label.quotedIncludes) {
        check(body, 'text without the quote').not.toContain(collapsed(phrase));
        check(quote, 'quote').toContain(collapsed(phrase));
      }
      const [names, expected] = [
        item.attachments.map(({ name }) => collapsed(name)),
        label.attachments.map(collapsed),
      ];
      check(
        names.filter((name) => expected.includes(name)),
        `files among ${names}`,
      ).toEqual(expected);
    }
  });
});
