import { onTestFinished } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import type { Receipt } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import { timelineLimits } from '@desk/core/model/timeline';
import type { Environment } from '../config/config';
import { receiveMail } from '../features/mail';
import { rawMail } from './raw-mail';
import { startSmtpSink, type SmtpSink } from './smtp-sink';
import { reload, teamDesk, type Team } from './team';
import type { Agent } from './test-client';
import { workspaceId } from './test-desk';

export interface MailDesk extends Team {
  sink: SmtpSink;
  receive(content: Uint8Array): Promise<Receipt>;
  /** Receives a mail and returns the ticket that it went to. */
  ticketFrom(content?: Uint8Array): Promise<Ticket>;
  /** Lets time pass, by default until Undo has run out, and runs what is due. */
  deliver(afterMs?: number): Promise<void>;
}

/** A team whose mail leaves through a sink. */
export async function mailDesk(settings: Environment = {}): Promise<MailDesk> {
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  const test = await teamDesk({ ...sink.environment, DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1', ...settings });
  const receive: MailDesk['receive'] = (content) => receiveMail(test.desk, workspaceId, { content });
  return Object.assign(test, {
    sink,
    receive,
    async ticketFrom(content: Uint8Array = rawMail()) {
      const { ticketId, reason } = await receive(content);
      if (!ticketId) throw new Error(`The mail made no ticket: ${reason}`);
      return reload(test.agent, { id: ticketId });
    },
    deliver(afterMs: number = timelineLimits.undoMs) {
      test.advance(afterMs);
      return test.runJobs();
    },
  });
}

export async function mailAlertsOf(agent: Agent): Promise<string[]> {
  const { items } = await agent.call(alertEndpoints.listAlerts, { query: {} });
  return items.filter(({ kind }) => kind === 'mail_problem').map(({ text }) => text);
}
