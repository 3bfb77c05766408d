import { describe, expect, it } from 'vitest';
import { mailEndpoints } from '@desk/core/api/mail';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { triageEndpoints } from '@desk/core/api/triage';
import { day, minute } from '@desk/core/model/time';
import { mailDesk } from '../../testing/mail-desk';
import { rawMail } from '../../testing/raw-mail';
import { customerWrites, edit, reload, reply, timelineOf } from '../../testing/team';
import { alertsOf, numbersListed } from '../../testing/triage';

const block = (agent, { id }) => agent.call(triageEndpoints.blockSender, { params: { id } });

describe('a spam ticket', () => {
  it('raises no alert and runs no clock, until it is restored', async () => {
    const desk = await mailDesk();
    const { agent, lead } = desk;
    const ticket = await desk.ticketFrom();
    expect(ticket.dueAt).not.toBeNull();
    await edit(agent, ticket, { folder: 'spam' });
    const before = await alertsOf(lead);
    await customerWrites(desk, ticket, 'Buy now');
    await desk.deliver(20 * day);
    expect(await reload(agent, ticket)).toMatchObject({ folder: 'spam', dueAt: null });
    expect([await alertsOf(lead), await numbersListed(agent)]).toEqual([before, []]);

    const restored = await edit(agent, ticket, { folder: 'inbox' });
    expect(restored.dueAt > desk.desk.now()).toBe(true);
    expect(await numbersListed(agent, { needsReply: 'true' })).toEqual([1]);
  });

  it('sends no acknowledgement and no waiting reply, and takes no new one', async () => {
    const desk = await mailDesk();
    const { agent, admin, sink } = desk;
    await admin.call(outgoingMailEndpoints.saveAcknowledgement, { body: { enabled: true, text: 'Thanks' } });
    const ticket = await desk.ticketFrom();
    const waiting = await reply(agent, ticket, 'Who are you?');
    const resend = () =>
      agent.call(outgoingMailEndpoints.resendReply, { params: { id: ticket.id, itemId: waiting.id } });
    await edit(agent, ticket, { folder: 'spam' });
    await expect(reply(agent, ticket, 'Hello?')).rejects.toThrow('Restore it');
    await expect(resend()).rejects.toThrow('Restore it');
    await desk.deliver();
    await edit(agent, ticket, { folder: 'inbox' });
    await desk.deliver();
    expect(sink.mails).toEqual([]);
    expect((await timelineOf(agent, ticket)).find(({ id }) => id === waiting.id).delivery).toEqual({
      state: 'not_mailed',
      reason: 'The ticket was marked as spam',
    });

    await resend();
    await desk.deliver();
    expect(sink.mails).toHaveLength(1);
  });

  it('blocks its sender until it is restored', async () => {
    const desk = await mailDesk();
    const ticket = await desk.ticketFrom();
    await expect(block(desk.agent, ticket)).rejects.toThrow('Mark the ticket as spam');
    await edit(desk.agent, ticket, { folder: 'spam' });
    await block(desk.agent, ticket);
    desk.advance(minute);
    await block(desk.agent, ticket);
    expect((await desk.receive(rawMail())).outcome).toBe('rejected');
    await edit(desk.agent, ticket, { folder: 'inbox' });
    expect((await desk.receive(rawMail())).outcome).toBe('created');
  });

  it("never lifts an administrator's block", async () => {
    const desk = await mailDesk();
    const ticket = await desk.ticketFrom();
    await desk.admin.call(mailEndpoints.blockSender, { body: { sender: ticket.contact.email } });
    await edit(desk.agent, ticket, { folder: 'spam' });
    await block(desk.agent, ticket);
    await edit(desk.agent, ticket, { folder: 'inbox' });
    expect((await desk.receive(rawMail())).outcome).toBe('rejected');
  });
});
