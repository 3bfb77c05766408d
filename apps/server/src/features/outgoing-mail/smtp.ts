import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import XOAuth2 from 'nodemailer/lib/xoauth2';
import { mailboxRefusals } from '@desk/core/model/mailbox';
import { Refusal } from '@desk/core/model/refusal';
import { minute, second } from '@desk/core/model/time';
import type { ServerAccess } from '../mail-account';

export interface Transmission {
  from: string;
  to: string[];
  raw: Readable;
  /** Awaited before the mail's last line is sent: from then on the server may have it. */
  beforeEnd?(): Promise<void>;
}

export interface RefusedRecipient {
  address: string;
  answer: string;
  isFinal: boolean;
}

type SmtpError = SMTPConnection.SMTPError;

/** Returns the recipients for whom the server refused this mail. Throws when the server itself is at fault. */
export function transmit(access: ServerAccess, mail: Transmission): Promise<RefusedRecipient[]> {
  return signedIn(access, async (connection) => {
    async function* content(): AsyncGenerator<Buffer> {
      yield* mail.raw;
      await mail.beforeEnd?.();
    }
    const send = promisify(connection.send.bind(connection));
    try {
      const { rejectedErrors = [] } = await send({ from: mail.from, to: mail.to }, Readable.from(content()));
      return rejectedErrors.map((error) => refused(error.recipient ?? '', error));
    } catch (thrown) {
      const error = thrown as SmtpError;
      if (error.rejectedErrors)
        return error.rejectedErrors.map((each) => refused(each.recipient ?? '', each));
      // A refusal of the sender would meet every mail alike.
      if (!error.responseCode || error.command === 'MAIL FROM') throw error;
      return mail.to.map((address) => refused(address, error));
    }
  });
}

export function checkSmtp(access: ServerAccess): Promise<void> {
  return signedIn(access, async () => undefined);
}

async function signedIn<Result>(
  { host, servername, port, encryption, auth }: ServerAccess,
  work: (connection: SMTPConnection) => Promise<Result>,
): Promise<Result> {
  const connection = new SMTPConnection({
    host,
    servername,
    port,
    secure: encryption === 'tls',
    requireTLS: encryption === 'starttls',
    ignoreTLS: encryption === 'none',
    connectionTimeout: 10 * second,
    greetingTimeout: 15 * second,
    socketTimeout: 10 * minute,
  });
  const broken = new Promise<never>((_resolve, reject) => {
    connection
      .on('error', reject)
      .on('end', () => reject(new Error('The mail server closed the connection')));
  });
  async function converse(): Promise<Result> {
    await promisify(connection.connect.bind(connection))();
    if (auth) await signIn(connection, auth);
    return work(connection);
  }
  try {
    const result = await Promise.race([converse(), broken]);
    connection.quit();
    return result;
  } finally {
    connection.close();
  }
}

async function signIn(connection: SMTPConnection, auth: NonNullable<ServerAccess['auth']>): Promise<void> {
  const { user, accessToken } = auth;
  try {
    await promisify(connection.login.bind(connection))(
      accessToken ? { user, oauth2: new XOAuth2({ user, accessToken }) } : { ...auth },
    );
  } catch (thrown) {
    const { code, responseCode = 500, response, message } = thrown as SmtpError;
    if (code !== 'EAUTH' || responseCode < 500) throw thrown;
    throw new Refusal(mailboxRefusals.signInRefused, {
      message: `${mailboxRefusals.signInRefused.message}: ${response ?? message}`,
    });
  }
}

function refused(address: string, { response, message, responseCode = 0 }: SmtpError): RefusedRecipient {
  return { address, answer: response ?? message, isFinal: responseCode >= 500 };
}
