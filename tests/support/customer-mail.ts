import { randomUUID } from 'node:crypto';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket } from '@desk/core/model/ticket';
import { workspace, type DeskProcess, type RestAgent } from './desk-process';

export interface Conversation {
  ticket: Ticket;
  /** The customer writes again in the same thread. */
  answer(this: void, text: string): Promise<void>;
}

/** Casey Customer starts a ticket by mail. */
export async function customerMails(
  desk: DeskProcess,
  reader: RestAgent,
  subject: string,
): Promise<Conversation> {
  const firstId = `<${randomUUID()}@customer.test>`;
  async function receive(headers: string[], text: string): Promise<string> {
    const mail = ['From: Casey Customer <casey@customer.test>', 'To: help@acme.test', ...headers, '', text];
    const { status, stdout, stderr } = await desk.command(
      ['mail', 'receive', workspace, '--json'],
      mail.join('\r\n'),
    );
    if (status !== 0) throw new Error(stderr);
    return (JSON.parse(stdout) as { ticketId: string }).ticketId;
  }
  const id = await receive([`Subject: ${subject}`, `Message-ID: ${firstId}`], 'Please help.');
  return {
    ticket: await reader.call(ticketEndpoints.getTicket, { params: { id } }),
    async answer(text) {
      await receive(
        [`Subject: Re: ${subject}`, `Message-ID: <${randomUUID()}@customer.test>`, `In-Reply-To: ${firstId}`],
        text,
      );
    },
  };
}
