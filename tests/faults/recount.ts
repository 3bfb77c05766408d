import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, vi } from 'vitest';
import { filePaths } from '@desk/core/api/attachments';
import { pathOf } from '@desk/core/api/client';
import { healthEndpoints } from '@desk/core/api/health';
import { mailEndpoints } from '@desk/core/api/mail';
import { overviewEndpoints } from '@desk/core/api/overview';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Page } from '@desk/core/model/page';
import { openStatuses, statuses, type Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import type { BusyDesk } from './busy-desk';
import { hashOf, wordPattern } from './traffic';

// The job of a dead process falls due after a minute, and a broken mailbox is tried again as late.
const byItself = { timeout: 300_000, interval: 1000 };

/** Lets the traffic finish and the server catch up, then holds all that it has against what it acknowledged. */
export async function expectAllThereOnce(busy: BusyDesk): Promise<void> {
  const { agent, stories } = busy.traffic;
  await busy.traffic.finish();
  await vi.waitFor(async () => expect((await ticketsOf(busy)).length).toBe(stories.length), byItself);
  const timelines = new Map<string, TimelineItem[]>();
  const ids = (await ticketsOf(busy)).map(({ id }) => id);
  await vi.waitFor(async () => {
    for (const id of ids.filter((it) => !timelines.has(it))) {
      const pages = await pagesOf((query) =>
        agent.call(ticketEndpoints.getTimeline, { params: { id }, query }),
      );
      const items = pages.reverse().flat();
      if (!items.some(({ delivery }) => delivery?.state === 'waiting')) timelines.set(id, items);
    }
    expect(timelines.size, 'tickets with no reply waiting to be mailed').toBe(ids.length);
  }, byItself);

  const tickets = await ticketsOf(busy);
  expect(tickets.map(({ subject }) => subject).sort()).toEqual(stories.map(({ subject }) => subject));
  expect(tickets.map(({ number }) => number).sort((a, b) => a - b)).toEqual(stories.map((_, at) => at + 1));
  for (const ticket of tickets) await expectStory(busy, ticket, timelines.get(ticket.id) ?? []);
  for (const [id, hash] of busy.traffic.uploads) expect(await hashOfFile(busy, id)).toBe(hash);
  await expectMails(busy, [...timelines.values()].flat());
  await expectCounts(busy, tickets);
  await vi.waitFor(async () => {
    expect(await agent.call(healthEndpoints.getHealth, {})).toMatchObject({ jobs: 'ok', mailboxes: 'ok' });
  }, byItself);
  if (!busy.postgres) expectSoundFile(join(busy.desk.settings.DESK_DATA, 'desk.sqlite'));
}

async function expectStory(busy: BusyDesk, ticket: Ticket, items: TimelineItem[]): Promise<void> {
  const story = busy.traffic.stories.find(({ subject }) => subject === ticket.subject);
  const messages = [];
  for (const { bodyHtml, attachments } of items) {
    const fileHashes = await Promise.all(attachments.map(({ id }) => hashOfFile(busy, id)));
    for (const word of bodyHtml.match(wordPattern) ?? []) messages.push({ word, fileHashes });
  }
  expect(messages).toEqual(story?.messages);
  // A reply that may not have left opens its ticket again.
  if (!items.some(({ delivery }) => delivery?.state === 'unknown'))
    expect(ticket.status === 'resolved').toBe(story?.isResolved ?? false);
  for (const q of [ticket.subject, ...messages.map(({ word }) => word)])
    expect([q, (await ticketsOf(busy, { q })).map(({ id }) => id)]).toEqual([q, [ticket.id]]);
}

async function expectMails({ sink, traffic }: BusyDesk, items: TimelineItem[]): Promise<void> {
  const replies = items.filter(({ kind }) => kind === 'agent_reply');
  const mailed = sink.mails.map(({ parsed }) => parsed.text?.match(wordPattern)?.[0]);
  const outcomes = replies.map(({ bodyHtml, delivery }) => {
    const times = mailed.filter((word) => word && bodyHtml.includes(word)).length;
    return `${delivery?.state}, mailed ${times}`;
  });
  // A fault in the last step of SMTP leaves a reply in doubt. Its author is told, and it is never sent again.
  const allowed = ['handed_over, mailed 1', 'unknown, mailed 0', 'unknown, mailed 1'];
  expect(outcomes.filter((outcome) => !allowed.includes(outcome))).toEqual([]);
  expect(outcomes).toContain(allowed[0]);

  const ledger = await pagesOf((query) => traffic.agent.call(mailEndpoints.listReceivedMails, { query }));
  expect(ledger.flat().filter(({ ticketId }) => !ticketId)).toEqual([]);
  expect(ledger.flat()).toHaveLength(traffic.stories.length + replies.length);
}

async function expectCounts(busy: BusyDesk, tickets: Ticket[]): Promise<void> {
  const having = (...wanted: string[]): string[] =>
    tickets.filter(({ status }) => wanted.includes(status)).map(({ id }) => id);
  const { counts } = await busy.traffic.agent.call(overviewEndpoints.getOverview, {
    query: { timeZone: 'UTC' },
  });
  expect(counts).toMatchObject({ new: having('new').length, open: having(...openStatuses).length });
  for (const status of statuses) {
    const found = await ticketsOf(busy, { q: 'everywhere', status });
    expect([status, found.map(({ id }) => id)]).toEqual([status, having(status)]);
  }
}

function expectSoundFile(path: string): void {
  const file = new Sqlite(path, { readonly: true });
  expect([file.pragma('integrity_check', { simple: true }), file.pragma('foreign_key_check')]).toEqual([
    'ok',
    [],
  ]);
  file.close();
}

async function ticketsOf({ traffic }: BusyDesk, filter: object = {}): Promise<Ticket[]> {
  const pages = await pagesOf((page) =>
    traffic.agent.call(ticketEndpoints.listTickets, { query: { ...filter, ...page } }),
  );
  return pages.flat();
}

async function hashOfFile({ desk, traffic }: BusyDesk, id: string): Promise<string> {
  const headers = { authorization: `Bearer ${traffic.agent.accessToken}` };
  const answer = await fetch(desk.url + pathOf(filePaths.attachment, { params: { id } }), { headers });
  return hashOf(new Uint8Array(await answer.arrayBuffer()));
}

async function pagesOf<Item>(
  read: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[][]> {
  const { items, nextCursor } = await read({ limit: 200, cursor });
  return [items, ...(nextCursor ? await pagesOf(read, nextCursor) : [])];
}
