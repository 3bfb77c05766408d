import { Readable } from 'node:stream';
import { mailLimits } from '@desk/core/model/mail';

export interface MboxMail {
  /** The "From " line before it, if it has one. */
  separator: string;
  /** Bytes as Latin-1. Of a mail past the limit, only the start. */
  content: string;
  size: number;
}

// Not every program escapes a sentence that begins with "From", so a header must follow, too.
const separator =
  /(?<=^|\n)(?:\xef\xbb\xbf)?From (?:[^\n]{0,500}\d:\d\d[^\n]{0,100}|\S{1,500} *\r?)\n(?=>?[!-9;-~]{1,100}:|>From )/g;
const longestSeparator = 1000;
const keptOfOversize = 64 * 1024;

export function startsWithSeparator(head: string): boolean {
  return head.replace(/^[\r\n]+/, '').search(separator) === 0;
}

export async function holdsSeveralMails(chunks: AsyncIterable<Buffer>): Promise<boolean> {
  return (await Readable.from(mailsIn(chunks)).take(2).toArray()).length > 1;
}

/** Splits a mailbox of any size. A file without a "From " line is one mail. */
export async function* mailsIn(chunks: AsyncIterable<Buffer>): AsyncGenerator<MboxMail> {
  let mail: MboxMail = { separator: '', content: '', size: 0 };
  const append = (text: string): void => {
    mail.size += text.length;
    mail.content = mail.size > mailLimits.bytes ? mail.content.slice(0, keptOfOversize) : mail.content + text;
  };
  function* take(text: string, from: number, until: number): Generator<MboxMail, number> {
    let taken = from;
    for (const { 0: line, index } of text.matchAll(separator)) {
      if (index < from) continue;
      if (index >= until) break;
      append(text.slice(taken, index));
      yield* finished(mail);
      [mail, taken] = [{ separator: line, content: '', size: 0 }, index + line.length];
    }
    append(text.slice(taken, Math.max(taken, until)));
    return Math.max(taken, until);
  }
  // What may be the start of a separator waits for the next chunk, with the character before it.
  let waiting = '\n';
  for await (const chunk of chunks) {
    const text = waiting + chunk.toString('latin1');
    waiting = text.slice((yield* take(text, 1, text.length - longestSeparator)) - 1);
  }
  yield* take(waiting, 1, waiting.length);
  yield* finished(mail);
}

function* finished(mail: MboxMail): Generator<MboxMail> {
  if (mail.separator) yield { ...mail, content: mail.content.replace(/^>(>*From )/gm, '$1') };
  else if (mail.content.trim() !== '') yield mail;
}
