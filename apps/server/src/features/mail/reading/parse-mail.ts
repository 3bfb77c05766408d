import { createHash } from 'node:crypto';
import type { Address, Attachment, Email } from 'postal-mime';
import { emailField, emailKey, storable } from '@desk/core/model/fields';
import { mailLimits, markHeaders } from '@desk/core/model/mail';
import { lineOf } from '@desk/core/rules/imported-contact';
import { deliveryReportOf, type DeliveryReport } from './delivery-report';
import { headerOf, messageIdsIn } from './headers';
import { isAutomatic, isBulk, kindOf, type MailKind } from './mail-kind';
import { MimeParser } from './mime-parser';
import { isRelayed } from './relays';

export interface Person {
  name: string;
  address: string;
}

/** What decides where a mail goes. Every address in it is one that we could write to. */
export interface MailFacts {
  fingerprint: string;
  kind: MailKind;
  /** A program wrote it, so it reopens nothing. */
  isAutomatic: boolean;
  /** It went to many, or asks for silence, so it is not acknowledged. */
  isBulk: boolean;
  /** Its writer is in Reply-To, if anywhere. */
  isRelayed: boolean;
  from: Person | undefined;
  replyTo: Person[];
  to: string[];
  cc: string[];
  /** Where the mail servers say it was delivered. */
  deliveredTo: string[];
  subject: string;
  messageId: string | undefined;
  /** Oldest first; the last is the mail that it answers. */
  references: string[];
  ownMark: string | undefined;
  report: DeliveryReport | undefined;
}

export interface MailPart {
  name: string | null;
  contentType: string;
  contentId: string | undefined;
  content: Uint8Array;
}

export interface ParsedMail {
  facts: MailFacts;
  headers: Email['headers'];
  text: string;
  html: string;
  parts: MailPart[];
}

const most = { addresses: 100, references: 50, subject: 2000 };

/** Touches neither disk nor database. Throws for a mail past the limits of nesting, parts and lines. */
export async function parseMail(raw: Uint8Array): Promise<ParsedMail> {
  requireFewLines(raw);
  const email = await new MimeParser({
    forceRfc822Attachments: true,
    maxNestingDepth: mailLimits.nesting,
    maxPartCount: mailLimits.parts,
  }).parse(withoutCopy(raw));
  const kind = kindOf(email);
  const parts = email.attachments.map(partOf);
  const [from] = people([email.from, ...(email.replyTo ?? []), email.sender]);
  const [messageId] = messageIdsIn(email.messageId);
  const parent = messageIdsIn(email.inReplyTo).slice(0, 1);
  const references = [...messageIdsIn(email.references).filter((id) => id !== parent[0]), ...parent];
  return {
    facts: {
      fingerprint: fingerprintOf(email, messageId, parts),
      kind,
      isAutomatic: isAutomatic(email),
      isBulk: isBulk(email),
      isRelayed: isRelayed(email),
      from,
      replyTo: people(email.replyTo),
      to: people(email.to).map(({ address }) => address),
      cc: people(email.cc).map(({ address }) => address),
      deliveredTo: ['delivered-to', 'x-original-to', 'envelope-to'].map((key) => headerOf(email, key) ?? ''),
      subject: lineOf(email.subject ?? '', most.subject),
      messageId,
      references: references.filter(
        (id, at) => id !== messageId && (at === 0 || at > references.length - most.references),
      ),
      ownMark: headerOf(email, markHeaders.own.toLowerCase()),
      report: kind === 'bounce' ? deliveryReportOf(email) : undefined,
    },
    headers: email.headers,
    text: storable(email.text ?? ''),
    html: storable(email.html ?? ''),
    parts,
  };
}

/** For a mail whose body cannot be read. */
export async function parseHeaders(start: Buffer): Promise<Pick<MailFacts, 'from' | 'subject'>> {
  const [headers = ''] = start.toString('latin1').split(/\r?\n\r?\n/, 1);
  return (await parseMail(Buffer.from(headers, 'latin1'))).facts;
}

// The parser's memory grows with the lines, however short they are.
function requireFewLines(raw: Uint8Array): void {
  for (let at = 0, lines = 0; at >= 0; at = raw.indexOf(0x0a, at + 1)) {
    if (++lines > mailLimits.lines) throw new Error(`it has more than ${mailLimits.lines} lines`);
  }
}

// The parser copies a view of a buffer, but not a whole one.
function withoutCopy(raw: Uint8Array): Uint8Array | ArrayBuffer {
  return raw.byteLength === raw.buffer.byteLength ? (raw.buffer as ArrayBuffer) : raw;
}

function people(addresses: (Address | undefined)[] = []): Person[] {
  return addresses
    .flatMap((address) => address?.group ?? address ?? [])
    .slice(0, most.addresses)
    .flatMap(({ name, address }) => {
      // A machine on the local network writes from an address such as root@backup, which a form would refuse.
      const typed = address.includes('.', address.indexOf('@')) ? address : `${address}.local`;
      return emailField.safeParse(typed).success ? { name, address: storable(address).trim() } : [];
    });
}

function partOf({ filename, mimeType, contentId, content }: Attachment): MailPart {
  return {
    name: filename,
    contentType: mimeType,
    contentId: contentId?.replace(/^<|>$/g, ''),
    content: new Uint8Array(content as ArrayBuffer),
  };
}

// Line endings and the headers that servers add differ between two copies of one mail, so they are left out.
function fingerprintOf(email: Email, messageId: string | undefined, parts: MailPart[]): string {
  const texts = [
    messageId ?? email.date,
    emailKey(email.from?.address ?? ''),
    email.subject,
    email.text,
    email.html,
  ];
  const hash = createHash('sha256');
  for (const text of texts) hash.update(`${(text ?? '').replaceAll('\r', '').trimEnd()}\0`);
  for (const { name, contentType, content } of parts) {
    const bytes = Buffer.from(content.buffer, content.byteOffset, content.length);
    const isText = /^(text|message)\//.test(contentType);
    hash.update(`${name}\0`).update(isText ? bytes.toString('latin1').replaceAll('\r', '').trimEnd() : bytes);
  }
  return hash.digest('base64url');
}
