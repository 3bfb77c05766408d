import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { assistantEndpoints } from '@desk/core/api/assistant';
import { receiveMail } from '../../apps/server/src/features/mail';
import { addTicket, customerWrites, reply, teamDesk } from '../../apps/server/src/testing/team';
import { workspaceId } from '../../apps/server/src/testing/test-desk';

const folder = process.env.TEST_CORPUS;
if (!folder) throw new Error('Set TEST_CORPUS to the folder that holds mail/ and conversations/');

const read = (file: string) => readFileSync(join(folder, file));
const numbersIn = (text: string) => text.match(/\d+/g) ?? [];

async function assist(agent, id: string) {
  const ask = async (endpoint) => (await agent.call(endpoint, { params: { id } })).text as string;
  return {
    summary: await ask(assistantEndpoints.summarizeTicket),
    draft: await ask(assistantEndpoints.draftReply),
  };
}

it('summarizes real threads without greetings or signatures, and drafts no number of its own', async () => {
  const test = await teamDesk();
  const threads = read('conversations/conversations.jsonl')
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const longer = threads.filter(({ turns }) => turns.length > 2);
  expect(longer.length).toBeGreaterThan(0);
  for (const { id, turns } of longer) {
    const ticket = await addTicket(test.agent, { subject: '(no subject)' });
    for (const { role, text } of turns)
      await (role === 'agent' ? reply(test.agent, ticket, text) : customerWrites(test, ticket, text));
    const { summary, draft } = await assist(test.agent, ticket.id);
    expect.soft(summary, id).toMatch(/^Request: .+\n\nSo far:\n[^]+\n\nNext step: .+$/);
    expect.soft(summary, id).not.toMatch(/\^[A-Z]\w+$|: (Hi|Hey|Hello) there/m);
    expect
      .soft(numbersIn(turns.map(({ text }) => text).join(' ')), id)
      .toEqual(expect.arrayContaining(numbersIn(draft)));
  }
});

it('keeps quoted mail out of the summary', async () => {
  const replies = JSON.parse(read('mail/expected.json').toString()).filter(
    ({ kind, quotedIncludes }) => kind === 'message' && quotedIncludes.length > 0,
  );
  expect(replies.length).toBeGreaterThan(0);
  for (const { file, quotedIncludes } of replies) {
    // A desk each, or a reply would join the very mail that it quotes.
    const test = await teamDesk();
    const { ticketId } = await receiveMail(test.desk, workspaceId, { content: read(join('mail', file)) });
    const { summary } = await assist(test.agent, ticketId!);
    for (const phrase of quotedIncludes) expect.soft(summary, file).not.toContain(phrase);
  }
});
