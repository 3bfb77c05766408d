import { randomUUID } from 'node:crypto';
import type { SunkMail } from './smtp-sink';

/** Headers by name; one set to undefined is left out. */
export type MailHeaders = Record<string, string | undefined>;

export function rawMail(headers: MailHeaders = {}, body: string = 'The printer is jammed.'): Buffer {
  const all: MailHeaders = {
    From: 'Casey Customer <casey@customer.test>',
    To: 'support@acme.test',
    Subject: 'Printer is jammed',
    Date: 'Wed, 6 Jan 2027 09:00:00 +0000',
    'Message-ID': `<${randomUUID()}@customer.test>`,
    'Content-Type': 'text/plain; charset=utf-8',
    ...headers,
  };
  const lines = Object.entries(all).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}: ${value}`,
  );
  return Buffer.from(`${lines.join('\n')}\n\n${body}\n`.replace(/\r?\n/g, '\r\n'));
}

/** Each part is its headers, an empty line and its content. */
export function multipartMail(headers: MailHeaders, type: string, parts: string[]): Buffer {
  const body = `${parts.map((part) => `--cut\n${part}\n`).join('')}--cut--`;
  return rawMail({ ...headers, 'Content-Type': `multipart/${type}; boundary=cut` }, body);
}

/** What a mail program makes of "Reply". */
export function answerTo({ parsed }: SunkMail, body: string, headers: MailHeaders = {}): Buffer {
  const thread = { 'In-Reply-To': parsed.messageId, References: `${parsed.references} ${parsed.messageId}` };
  return rawMail({ To: parsed.replyTo?.[0]?.address, Subject: parsed.subject, ...thread, ...headers }, body);
}

/** A delivery report after RFC 3464. */
export function reportOn(returned: string, recipient: string, action: 'failed' | 'delayed'): Buffer {
  const [status, answer] =
    action === 'failed' ? ['5.1.1', '550 5.1.1 No such user'] : ['4.4.1', '451 Try later'];
  return multipartMail(
    { From: 'MAILER-DAEMON@customer.test', Subject: 'Delivery Status Notification', 'Return-Path': '<>' },
    'report; report-type=delivery-status',
    [
      'Content-Type: text/plain\n\nThis is the mail system.',
      `Content-Type: message/delivery-status\n\nReporting-MTA: dns; customer.test\n\nFinal-Recipient: rfc822; ${recipient}\nAction: ${action}\nStatus: ${status}\nDiagnostic-Code: smtp; ${answer}`,
      `Content-Type: message/rfc822\n\n${returned}`,
    ],
  );
}
