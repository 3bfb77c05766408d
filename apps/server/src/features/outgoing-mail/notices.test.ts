import { describe, expect, it } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { mailAlertsOf, mailDesk } from '../../testing/mail-desk';
import { answerTo, rawMail } from '../../testing/raw-mail';
import { edit, note } from '../../testing/team';
import { createContact } from '../contacts';
import { sendNotice } from '.';

async function acknowledging() {
  const test = await mailDesk();
  await test.admin.call(outgoingMailEndpoints.saveAcknowledgement, {
    body: { enabled: true, text: 'We have #{number}' },
  });
  return test;
}

describe('a notice', () => {
  it('is marked as automatic, rests sealed in the queue and skips sample addresses', async () => {
    const test = await mailDesk();
    await test.write(async (write) => {
      await createContact(write, { name: 'S', email: 's@sample.test', sample: true });
      for (const to of ['sam@acme.test', 's@sample.test'])
        await sendNotice(write, { to, subject: 'Code', text: 'SECRET-1' });
    });
    const jobs = await test.desk.database.db.selectFrom('jobs').select('payload').execute();
    expect(JSON.stringify(jobs)).not.toContain('SECRET-1');
    await test.deliver(0);
    expect(test.sink.mails).toMatchObject([{ to: ['sam@acme.test'] }]);
    expect(test.sink.mails[0]!.raw.toString()).toMatch(/Auto-Submitted: auto-generated[^]*SECRET-1/);
  });
});

describe('an internal note', () => {
  it('mails nobody when it mentions a colleague and the priority changes with it', async () => {
    const test = await acknowledging();
    const ticket = await test.ticketFrom(rawMail({ Cc: 'kim@customer.test' }));
    await test.deliver();
    expect(test.sink.mails.splice(0)).toHaveLength(1);
    await note(test.lead, ticket, '@Sam, please ask @kim@customer.test and @casey@customer.test');
    await edit(test.lead, ticket, { priority: 'urgent' });
    await test.deliver();
    expect(test.sink.mails).toEqual([]);
    const mentioned = [];
    for (const member of [test.agent, test.lead, test.admin]) {
      const { items } = await member.call(alertEndpoints.listAlerts, { query: {} });
      if (items.some(({ kind }) => kind === 'mention')) mentioned.push(member.displayName);
    }
    expect(mentioned).toEqual(['Sam']);
  });
});

describe('the acknowledgement', () => {
  it('is off at first', async () => {
    const test = await mailDesk();
    await test.ticketFrom();
    await test.deliver();
    expect(test.sink.mails).toEqual([]);
  });

  it('answers only a new request from a person, and leads back to its ticket', async () => {
    const test = await acknowledging();
    const ticket = await test.ticketFrom(rawMail({ Cc: 'kim@customer.test' }));
    for (const headers of [
      { 'Auto-Submitted': 'auto-generated' },
      { Precedence: 'bulk' },
      { 'List-Id': '<news.customer.test>' },
      { 'Return-Path': '<>' },
      { From: 'no-reply@customer.test' },
      { From: 'support@acme.test' },
    ]) {
      await test.ticketFrom(rawMail(headers));
    }
    await test.deliver();
    const sent = test.sink.mails[0]!;
    expect(sent.raw.toString()).toMatch(/Auto-Submitted: auto-replied[^]*We have #1/);
    expect((await test.ticketFrom(answerTo(sent, 'One more thing'))).id).toBe(ticket.id);
    await test.deliver();
    expect(test.sink.mails.map(({ to }) => to)).toEqual([['casey@customer.test']]);
  });

  it.each([
    ['one address', () => 'robot@loop.test', 5],
    ['changing addresses', (round: number) => `robot${round}@loop.test`, 30],
  ])('ends a loop with an unmarked robot at %s, and leads are told once', async (_name, address, cap) => {
    const test = await acknowledging();
    for (let round = 0; round < cap + 3; round++) await test.receive(rawMail({ From: address(round) }));
    await test.deliver(0);
    expect(test.sink.mails).toHaveLength(cap);
    expect(await mailAlertsOf(test.lead)).toEqual([expect.stringContaining('mail loop')]);
  });
});
