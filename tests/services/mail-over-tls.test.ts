import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { expect, it, onTestFinished, vi } from 'vitest';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { rawMail } from '../../apps/server/src/testing/raw-mail';
import { startSmtpSink } from '../../apps/server/src/testing/smtp-sink';
import { DeskProcess } from '../support/desk-process';
import { Dovecot, mailUser } from '../support/dovecot';

it('fetches and sends over TLS, checking the certificate against the name and not the pinned address', async () => {
  const desk = new DeskProcess({ DESK_ALLOW_PRIVATE_HOSTS: 'localhost 127.0.0.1' });
  const [keyFile, certFile] = ['key.pem', 'cert.pem'].map((name) => join(desk.settings.DESK_DATA, name));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost';
  execFileSync('openssl', [...request.split(' '), '-keyout', keyFile, '-out', certFile], { stdio: 'ignore' });
  const certificate = { key: readFileSync(keyFile), cert: readFileSync(certFile) };
  desk.settings.NODE_EXTRA_CA_CERTS = certFile;

  const [dovecot, sink] = [
    await new Dovecot().start(),
    await startSmtpSink({ secure: true, ...certificate }),
  ];
  const imaps = createServer(certificate, (socket) =>
    pipeline(socket, connect(dovecot.port, '127.0.0.1'), socket, () => {}),
  );
  onTestFinished(
    async () => void (await Promise.all([desk.remove(), dovecot.remove(), sink.close(), imaps.close()])),
  );
  await once(imaps.listen(0, '127.0.0.1'), 'listening');
  const ada = await (await desk.start()).setUp();
  const connectTo = (host) => {
    const server = { host, security: 'tls', username: mailUser, password: dovecot.password };
    const body = {
      address: mailUser,
      imap: { ...server, port: imaps.address().port },
      smtp: { ...server, port: sink.port },
    };
    return ada.call(mailboxEndpoints.connectMailbox, { body });
  };

  await expect(connectTo('127.0.0.1')).rejects.toThrow(/certificate/i);
  await connectTo('localhost');
  await dovecot.deliver([rawMail()]);
  const list = async () => (await ada.call(ticketEndpoints.listTickets, { query: {} })).items;
  await vi.waitFor(async () => expect(await list()).toHaveLength(1), 80_000);
  const [{ id }] = await list();
  const body = { id: crypto.randomUUID(), kind: 'agent_reply', bodyHtml: '<p>Sealed</p>' };
  await ada.call(ticketEndpoints.addMessage, { params: { id }, body });
  expect((await sink.waitFor(() => true)).parsed.text).toContain('Sealed');
});
