import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addContact, addTicket, edit, join, note, reply, teamDesk } from '../../testing/team';
import { applyChanges, createTicket, loadTicket } from '.';

async function found(agent, q, filter = {}) {
  const numbers = [];
  let cursor;
  do {
    const page = await agent.call(ticketEndpoints.listTickets, { query: { q, ...filter, cursor } });
    numbers.push(...page.items.map(({ number }) => number));
    cursor = page.nextCursor;
  } while (cursor);
  return numbers;
}

describe('ticket search', () => {
  it('gives only the numbered ticket, whatever the filters, and otherwise takes digits as text', async () => {
    const { agent } = await teamDesk();
    await addTicket(agent, { subject: 'Order 2 and 777' });
    await addTicket(agent);
    expect(await found(agent, '2')).toEqual([2]);
    expect(await found(agent, ' #2 ', { status: 'closed', type: 'request' })).toEqual([2]);
    expect(await found(agent, '#777')).toEqual([1]);
  });

  it('finds what people type', async () => {
    const desk = await teamDesk();
    const { agent } = desk;
    await addTicket(await join(desk, 'Olga', 'admin', 'other'), { subject: 'Wi-Fi Straße' });
    const contact = await addContact(agent, {
      name: 'Zoë Łukasz',
      email: 'zl@harbour.example',
      phone: '+44 (0)20 7946-0132',
    });
    const ticket = await addTicket(agent, {
      subject: 'Wi-Fi 100% "down" AND out',
      contactId: contact.id,
      description: 'Große Straße',
    });
    await reply(agent, ticket, '我的打印机坏了 プリンターが壊れた เครื่องพิมพ์เสีย Привет');
    await note(agent, ticket, 'internationalization नमस्ते');
    await addTicket(agent, { subject: 'Something else' });
    const hits = [
      'wi-fi',
      'WI',
      'w',
      '100%',
      '"down',
      'down AND out',
      'down*',
      'zoe lukasz',
      'zl@harbour.example',
      'STRASSE',
      'zoe grosse прив',
    ];
    const scripts = ['打印机', '印', '我的打印机坏', 'プリンター', 'พิมพ์', 'internationaliz', 'नमस्'];
    const phones = ['02079460132', '+44 20 7946 0132', '0044 2079460132', '020 7946', '7946-0132'];
    for (const q of [...hits, ...scripts, ...phones]) expect([q, await found(agent, q)]).toEqual([q, [1]]);
    for (const q of [
      'own',
      'down OR else',
      '%',
      '*',
      '"',
      "'; --",
      '机印',
      'zoe else',
      'NEAR(a b)',
      'took',
    ]) {
      expect([q, await found(agent, q)]).toEqual([q, []]);
    }
  });

  it('forgets old words but keeps those that stand elsewhere', async () => {
    const { agent } = await teamDesk();
    const contact = await addContact(agent, { name: 'Old Name', email: 'c@customer.test' });
    const ticket = await addTicket(agent, {
      subject: 'toner smudge',
      description: 'toner spill',
      contactId: contact.id,
    });
    await note(agent, ticket, 'spinning drum');
    const hasty = await reply(agent, ticket, 'drum regret');
    await agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: hasty.id } });
    await edit(agent, ticket, { subject: 'paper', description: 'toner' });
    await agent.call(contactEndpoints.editContact, {
      params: { id: contact.id },
      body: { version: 1, name: 'Fresh Name' },
    });
    for (const q of ['toner', 'paper', 'drum', 'spi', 'fresh name'])
      expect([q, await found(agent, q)]).toEqual([q, [1]]);
    for (const q of ['smudge', 'spill', 'regret', 'old']) expect([q, await found(agent, q)]).toEqual([q, []]);
  });

  it('keeps nothing of a write that failed beside one that did not', async () => {
    const desk = await teamDesk();
    const { id: contactId } = await addContact(desk.agent, { email: 'c@customer.test' });
    await Promise.allSettled([
      desk.write(async (write) => {
        await createTicket(write, { subject: 'undone', contactId });
        throw new Error('Changed its mind');
      }),
      desk.write((write) => createTicket(write, { subject: 'kept', contactId })),
    ]);
    expect([await found(desk.agent, 'undone'), await found(desk.agent, 'kept')]).toEqual([[], [1]]);
  });

  it('pages through common words in the same order as the plain list', async () => {
    const desk = await teamDesk();
    const { id: contactId } = await addContact(desk.agent, { email: 'c@customer.test' });
    const step = fc.record({
      gap: fc.constantFrom(0, 1, 5e3, 1e6, 1e8),
      word: fc.nat(9),
      touch: fc.nat(),
      takes: fc.boolean(),
    });
    const tickets = [];
    for (const { gap, word, touch, takes } of fc.sample(fc.noBias(step), { seed: 7, numRuns: 700 })) {
      desk.advance(gap);
      await desk.write(async (write) => {
        const subject = `printer ${word < 6 ? 'jam' : 'ink'} ${tickets.length < 350 ? 'early' : 'late'}`;
        tickets.push(await createTicket(write, { subject, contactId, tags: word % 2 ? ['ink'] : [] }));
        if (takes)
          await applyChanges(write, await loadTicket(write, tickets[touch % tickets.length].id), {
            assigneeUid: desk.agent.uid,
          });
      });
    }
    for (const filter of [
      { limit: 7 },
      { status: 'new' },
      { assignee: 'me', limit: 20 },
      { tag: 'ink' },
      { contactId, limit: 30 },
    ]) {
      const listed = await found(desk.agent, undefined, filter);
      expect(listed.length).toBeGreaterThan(100);
      for (const q of ['printer', 'jam', 'early']) {
        expect(await found(desk.agent, q, filter)).toEqual(
          listed.filter((number) => tickets[number - 1].subject.includes(q)),
        );
      }
    }
  });
});

it('lists a ticket exactly as it is read alone, whatever its text holds', async () => {
  const { agent } = await teamDesk();
  const odd = '{"a":[1]} \\ "q" \u0001 \u2028 😀 </script>';
  const { id: contactId } = await addContact(agent, { name: '["Zoë"]', email: 'z@customer.test' });
  const full = { subject: '123', description: `${odd}\n\tnull`, tags: ['true', '"x"'], contactId };
  const tickets = [
    await addTicket(agent),
    await addTicket(agent, { ...full, dueAt: '2030-01-01T00:00:00Z' }),
  ];
  await edit(agent, tickets[1], { status: 'resolved', resolutionNote: odd });
  const alone = tickets.map(({ id }) => agent.call(ticketEndpoints.getTicket, { params: { id } }));
  const { items } = await agent.call(ticketEndpoints.listTickets, { query: { sort: 'stale' } });
  expect(items).toStrictEqual(await Promise.all(alone));
});

it('can still change the only ticket of a desk after its only words were taken back', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, { subject: 'Toner', description: '' });
  for (const text of ['first', 'second', 'third']) {
    const { id: itemId } = await reply(agent, ticket, text);
    await agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
  }
  await edit(agent, ticket, { subject: 'Paper' });
  expect([await found(agent, 'paper'), await found(agent, 'third')]).toEqual([[1], []]);
});
