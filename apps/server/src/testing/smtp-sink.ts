import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface SunkMail {
  from: string;
  to: string[];
  raw: Buffer;
  parsed: Email;
}

/** Each hook returns an SMTP answer such as "550 No such user" to refuse, or nothing to accept. */
interface SinkBehaviour {
  onSignIn?(username: string, secret: string): string | void;
  onRecipient?(address: string): string | void;
  /** "drop" keeps the mail, and closes the connection without an answer. */
  onMail?(mail: SunkMail): string | void | Promise<string | void>;
}

/** An SMTP server on loopback that keeps what it is given. */
export interface SmtpSink {
  port: number;
  /** The settings that make a desk send through it. */
  environment: { DESK_SMTP_URL: string; DESK_MAIL_FROM: string };
  mails: SunkMail[];
  behaviour: SinkBehaviour;
  waitFor(matches: (mail: SunkMail) => boolean, timeoutMs?: number): Promise<SunkMail>;
  close(this: void): Promise<void>;
}

export async function startSmtpSink(options: SMTPServerOptions & { port?: number } = {}): Promise<SmtpSink> {
  const server: SMTPServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    authMethods: ['PLAIN', 'LOGIN', 'XOAUTH2'],
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username = '', password, accessToken }, _session, answer) {
      answer(refusal(sink.behaviour.onSignIn?.(username, password ?? accessToken ?? '')), { user: username });
    },
    onRcptTo: ({ address }, _session, answer) => answer(refusal(sink.behaviour.onRecipient?.(address))),
    onData(stream, { envelope: { mailFrom, rcptTo } }, answer) {
      void buffer(stream).then(async (raw) => {
        const to = rcptTo.map(({ address }) => address);
        const mail = { from: mailFrom ? mailFrom.address : '', to, raw, parsed: await PostalMime.parse(raw) };
        const verdict = await sink.behaviour.onMail?.(mail);
        if (!verdict || verdict === 'drop') sink.mails.push(mail);
        if (verdict !== 'drop') return answer(refusal(verdict));
        for (const connection of server.connections as Set<{ close(): void }>) connection.close();
      }, answer);
    },
    ...options,
  });
  // A client that hangs up is part of many tests.
  server.on('error', () => undefined);
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  const sink: SmtpSink = {
    port,
    environment: { DESK_SMTP_URL: `smtp://127.0.0.1:${port}`, DESK_MAIL_FROM: 'support@acme.test' },
    mails: [],
    behaviour: {},
    async waitFor(matches, timeoutMs = 30_000) {
      for (const until = Date.now() + timeoutMs; Date.now() < until; await sleep(25)) {
        const mail = sink.mails.find(matches);
        if (mail) return mail;
      }
      throw new Error(`No such mail among the ${sink.mails.length} that arrived`);
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}

function refusal(answer: string | void): Error | null {
  return answer
    ? Object.assign(new Error(answer.slice(4)), { responseCode: Number(answer.slice(0, 3)) })
    : null;
}
