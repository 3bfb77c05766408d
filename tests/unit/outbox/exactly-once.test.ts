import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plainText } from '@desk/core/rules/rich-text';
import { messageDraftIn } from '../../../apps/mobile/src/data/drafts/draft';
import { needsAttention, stuckBehind } from '../../../apps/mobile/src/data/outbox/order';
import { addTicket, customerWrites, teamDesk, timelineOf } from '../../../apps/server/src/testing/team';
import { Device, faults, type Tab } from './device';

const step = fc.record({
  action: fc.constantFrom(
    ...(['reply', 'reply', 'reply', 'note', 'wait', 'wait', 'recall', 'retry'] as const),
    ...(['customerWrites', 'toggleNetwork', 'restartApp', 'restartServer'] as const),
  ),
  tab: fc.nat(1),
  ticket: fc.nat(1),
  row: fc.nat(5),
});
const runs = fc.record({
  steps: fc.array(step, { minLength: 8, maxLength: 25 }),
  // Faults come in bursts, and in half of the runs spare the health check, so that attempts run out.
  wire: fc.array(fc.tuple(fc.constantFrom('none', ...faults), fc.integer({ min: 1, max: 4 })), {
    minLength: 10,
  }),
  healthAnswers: fc.boolean(),
  fatalWrites: fc.array(fc.nat(150), { maxLength: 6 }),
});

it('stores each message once and in order, or keeps its text, whatever breaks and whenever', async () => {
  const team = await teamDesk();
  const endings = new Set<string>();

  const property = fc.asyncProperty(runs, async ({ steps, wire, healthAnswers, fatalWrites }) => {
    const tickets = [await addTicket(team.agent), await addTicket(team.agent)];
    const device = new Device(team);
    const tabs = [await device.open(), await device.open()];
    const toCome = wire.flatMap(([fault, times]) => Array<typeof fault>(times).fill(fault));
    let [writes, typed] = [0, 0];
    device.faultFor = ({ path }) =>
      healthAnswers && path === '/health' ? 'none' : (toCome.shift() ?? 'none');
    device.killsAtWrite = () => fatalWrites.includes(writes++);
    const written: string[] = [];
    const recalled = new Set<string>();
    const wordsOf = (html: string) => plainText(html).split('\n');

    async function write(tab: Tab, ticket: number, kind: 'agent_reply' | 'internal_note') {
      const word = `${kind}-${ticket}-${typed++}.`;
      const inComposer = messageDraftIn(tab.store.snapshot(), kind, tickets[ticket]!.id)?.bodyHtml ?? '';
      if (inComposer) wordsOf(inComposer).forEach((earlier) => recalled.add(earlier));
      tab.type(tickets[ticket]!, '', { kind, bodyHtml: `${inComposer}<p>${word}</p>` });
      await tab.store.sync();
      // Keys pressed in the instant of a crash, before any write, are all that may be lost.
      if (!tab.killed || [...device.disk.values()].some((row) => row.includes(word))) written.push(word);
      await tab.outbox.queue(kind, tickets[ticket]!.id);
    }

    for (const { action, tab: index, ticket, row: rowIndex } of steps) {
      if (action === 'restartApp') tabs[index]!.kill();
      if (tabs[index]!.killed) tabs[index] = await device.open();
      const tab = tabs[index]!;
      await tab.store.sync();
      const row = tab.rows[rowIndex % tab.rows.length];
      if (action === 'restartServer') {
        await Promise.all(tabs.map((each) => each.outbox.flush()));
        await team.restart();
      }
      if (action === 'toggleNetwork') device.online = !device.online;
      if (action === 'customerWrites') await customerWrites(team, tickets[ticket]!, 'Any news?');
      if (action === 'wait') await Promise.all(tabs.map((each) => each.wait(3, 3)));
      if (action === 'recall' && row) wordsOf(row.bodyHtml).forEach((word) => recalled.add(word));
      try {
        if (action === 'reply') await write(tab, ticket, 'agent_reply');
        if (action === 'note') await write(tab, ticket, 'internal_note');
        if (action === 'recall' && row) await tab.outbox.recall(row.id);
        if (action === 'retry' && row) await tab.outbox.retry(row.id);
      } catch (error) {
        if (!tab.killed) throw error;
      }
    }

    await Promise.all(tabs.map((each) => each.outbox.flush()));
    tabs.forEach((each) => each.kill());
    Object.assign(device, { online: true, faultFor: () => 'none', killsAtWrite: () => false });
    const last = await device.open();
    await last.wait(20);
    for (const ticket of tickets) await last.outbox.confirm(await timelineOf(team.agent, ticket));
    await last.wait(20);

    for (const row of last.rows) {
      expect(needsAttention(row) || stuckBehind(row, last.rows), row.state).toBeTruthy();
      endings.add(row.state);
    }
    const stored = (await Promise.all(tickets.map((ticket) => device.stored(ticket))))
      .flat()
      .flatMap((text) => text.split('\n'));
    const waiting = last.rows.flatMap(({ bodyHtml }) => wordsOf(bodyHtml));
    const everywhere = [...stored, ...waiting, ...last.draftTexts.flatMap((text) => text.split('\n'))];
    expect(everywhere.toSorted()).toEqual(written.toSorted());
    for (const lane of ['agent_reply-0', 'agent_reply-1', 'internal_note-0', 'internal_note-1']) {
      const inLane = (word: string) => word.startsWith(lane) && !recalled.has(word);
      const out = [...stored, ...waiting].filter(inLane);
      expect(out).toEqual(written.filter((word) => out.includes(word)));
    }
    if (stored.length > 0) endings.add('stored');
    for (const news of device.told) endings.add(news);
  });

  await fc.assert(property, { seed: 4, numRuns: 80 });
  expect([...endings].sort()).toEqual(['failed', 'held', 'queued', 'sent', 'stored', 'takenBack', 'tooLate']);
});
