import { expect, it } from 'vitest';
import { plainText } from '@desk/core/rules/rich-text';
import { mailDesk } from '../../testing/mail-desk';
import { answerTo } from '../../testing/raw-mail';
import { reload, reply, timelineOf } from '../../testing/team';
import { earlier, writtenMails } from '../../testing/written-mails';

it("knows each program's mail, folds its history and hides none of the sender's words", async () => {
  const test = await mailDesk();
  for (const { name, raw, outcome, shown, folds } of writtenMails) {
    const receipt = await test.receive(Buffer.from(raw));
    expect.soft(receipt.outcome, name).toBe(outcome);
    if (receipt.outcome !== 'created') continue;
    const [item] = await timelineOf(test.agent, await reload(test.agent, { id: receipt.ticketId! }));
    const body = plainText(item!.bodyHtml).replace(/\s+/g, ' ');
    for (const words of shown) expect.soft(body, name).toContain(words);
    if (!folds) continue;
    expect.soft(body, name).not.toContain(earlier);
    expect.soft(item!.quotedHtml ?? '', name).toContain(earlier);
  }
});

it('leaves a quote in view when answers are typed between the sentences of our reply', async () => {
  const test = await mailDesk();
  const ticket = await test.ticketFrom();
  await reply(test.agent, ticket, 'Which model is it? Since when? Regards, Sam');
  await test.deliver();
  const answer = async (quote: string) => {
    const headers = 'From: support@acme.test\nSent: 6 January 2027 10:00\nTo: Casey\nSubject: Printer';
    await test.receive(answerTo(test.sink.mails[0]!, `Danke\n\n${headers}\n\n${quote}`));
    return (await timelineOf(test.agent, ticket)).findLast(({ kind }) => kind === 'customer_message')!;
  };

  expect(await answer('Which model is it? 4471\nSince when? Montag\nRegards, Sam')).toMatchObject({
    bodyHtml: expect.stringMatching(/Danke.*4471.*Montag/),
    quotedHtml: null,
  });
  expect((await answer('Which model\nis it? Since when?\n\nRegards, Sam')).bodyHtml).toBe('<p>Danke</p>');
  expect((await answer('Which model is it? Since when? Regards, Sam Montag')).quotedHtml).toBeNull();
  expect((await answer('Which model is it?')).bodyHtml).toBe('<p>Danke</p>');
});
