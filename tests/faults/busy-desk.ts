import { onTestFinished } from 'vitest';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { startSmtpSink, type SmtpSink } from '../../apps/server/src/testing/smtp-sink';
import { DeskProcess } from '../support/desk-process';
import { Dovecot, mailUser } from '../support/dovecot';
import { Postgres } from '../support/postgres';
import { Traffic } from './traffic';

export const databases = ['SQLite', 'PostgreSQL'] as const;

export interface BusyDesk {
  desk: DeskProcess;
  postgres: Postgres | undefined;
  sink: SmtpSink;
  traffic: Traffic;
}

/** The built server between a real mailbox and a mail server, with people already at work on it. */
export async function busyDesk(database: (typeof databases)[number], disk?: string): Promise<BusyDesk> {
  const postgres = database === 'PostgreSQL' ? new Postgres({}, disk) : undefined;
  onTestFinished(() => postgres?.remove());
  await postgres?.start();
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  const dovecot = new Dovecot();
  onTestFinished(() => dovecot.remove());
  const desk = new DeskProcess({
    DESK_DATA: disk && `${disk}/desk`,
    DESK_DATABASE_URL: postgres?.url,
    DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1',
    DESK_REQUESTS_PER_MINUTE: '1000000',
    DESK_BACKUP_AT: 'off',
    DESK_LOG_LEVEL: 'warn',
  });
  onTestFinished(() => desk.remove());
  await Promise.all([dovecot.start(), desk.start()]);

  const ada = await desk.setUp();
  const server = { host: '127.0.0.1', security: 'starttls', username: mailUser } as const;
  await ada.call(mailboxEndpoints.connectMailbox, {
    body: {
      address: mailUser,
      imap: { ...server, port: dovecot.port, password: dovecot.password },
      smtp: { ...server, port: sink.port, password: 'smtp' },
    },
  });
  const traffic = new Traffic(desk, dovecot, ada);
  onTestFinished(() => traffic.abandon());
  await traffic.start();
  return { desk, postgres, sink, traffic };
}
