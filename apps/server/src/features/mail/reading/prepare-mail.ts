import { readFile } from 'node:fs/promises';
import { convert } from 'html-to-text';
import { decodeWords } from 'postal-mime';
import { mailLimits, mailRefusals, type OriginalMail } from '@desk/core/model/mail';
import { isPicture } from '@desk/core/rules/attachments';
import { lineOf } from '@desk/core/rules/imported-contact';
import { plainText } from '@desk/core/rules/rich-text';
import { reasonOf } from '../../../config/operator-error';
import { newId } from '../../../desk/ids';
import { storeAttachment, type AttachmentFile } from '../../../files/store-attachment';
import { sanitizeMailHtml } from '../../../html/sanitize-mail';
import { splitBody } from '../quotes/split-body';
import { plainToHtml } from '../quotes/text-lines';
import { parseMail, type MailFacts, type MailPart, type ParsedMail } from './parse-mail';

/** All the work on a mail that needs no database: its HTML is safe and its files are on disk. */
export interface PreparedMail {
  facts: MailFacts;
  bodyHtml: string;
  quotedHtml: string | null;
  files: (AttachmentFile & { id: string; inline: boolean })[];
}

export interface Unreadable {
  problem: string;
}

export interface RawMail {
  dataFolder: string;
  path: string;
  /** The file's content, when it is at hand. */
  bytes?: Uint8Array;
}

/** What may run in the reading thread. */
export const readings = { prepare, original };

const usualNames: Record<string, string> = {
  'message/rfc822': 'Attached mail.eml',
  'text/calendar': 'Invitation.ics',
  'text/html': 'Attachment.html',
  'text/plain': 'Attachment.txt',
};
const cutNotice = '<p><i>The message is too long to show. All of it is in the attached file.</i></p>';

async function prepare(raw: RawMail): Promise<PreparedMail | Unreadable> {
  const mail = await parsed(raw);
  if ('problem' in mail) return mail;
  const files = [];
  const pictures = new Map<string, string>();
  for (const part of mail.parts) {
    const file = {
      ...(await storeAttachment(raw, part.content, { ...part, name: nameOf(part) })),
      id: newId(),
    };
    if (part.contentId && isPicture(file)) pictures.set(part.contentId, file.id);
    files.push(file);
  }
  const { newHtml, quotedHtml } = splitBody({
    ...mail.facts,
    html: mail.html,
    text: mail.text.slice(0, 4 * mailLimits.shown),
  });
  const [body, quote] = [sanitizeMailHtml(newHtml, pictures), sanitizeMailHtml(quotedHtml ?? '', pictures)];
  const isCut =
    Math.max(body.html.length, quote.html.length, mail.html ? 0 : mail.text.length) > mailLimits.shown;
  if (isCut) {
    const whole = mail.html
      ? { name: 'Whole message.html', contentType: 'text/html' }
      : { name: 'Whole message.txt', contentType: 'text/plain' };
    // The byte order mark overrules any charset that the HTML declares.
    files.push({
      ...(await storeAttachment(raw, Buffer.from(`\ufeff${mail.html || mail.text}`), whole)),
      id: newId(),
    });
  }
  const inlineIds = new Set(
    [body, quote].flatMap(({ html, inlineIds }) => (html.length > mailLimits.shown ? [] : inlineIds)),
  );
  return {
    facts: mail.facts,
    bodyHtml: shortened(body.html) + (isCut ? cutNotice : ''),
    quotedHtml: shortened(quote.html) || null,
    files: files.map((file) => ({ ...file, inline: inlineIds.has(file.id) })),
  };
}

async function original(raw: RawMail): Promise<OriginalMail | Unreadable> {
  const mail = await parsed(raw);
  if ('problem' in mail) return mail;
  const text = mail.text.trim() || convert(sanitizeMailHtml(mail.html).html, { wordwrap: false });
  return {
    headers: mail.headers
      .slice(0, 200)
      .map(({ originalKey, value }) => ({ name: originalKey, value: lineOf(decodeWords(value), 2000) })),
    text: text.slice(0, mailLimits.shown).toWellFormed(),
  };
}

async function parsed({ path, bytes }: RawMail): Promise<ParsedMail | Unreadable> {
  return parseMail(bytes ?? (await readFile(path))).catch((error: unknown) => ({
    problem: `${mailRefusals.unreadable.message}: ${reasonOf(error)}`,
  }));
}

function nameOf({ name, contentType }: MailPart): string {
  return (
    name ??
    usualNames[contentType] ??
    (/^image\/\w+$/.test(contentType) ? contentType.replace('/', '.') : 'Attachment')
  );
}

function shortened(html: string): string {
  if (html.length <= mailLimits.shown) return html;
  return plainToHtml(
    plainText(html)
      .slice(0, mailLimits.shown / 3)
      .toWellFormed(),
  );
}
