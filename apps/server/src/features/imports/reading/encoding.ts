import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { encodings, importRefusals, type Encoding } from '@desk/core/model/import';
import { Refusal } from '@desk/core/model/refusal';

const wordsShown = 5;

/** The bytes around the first that is not UTF-8, or undefined if there is none. */
export async function strayBytesIn(chunks: AsyncIterable<Buffer>): Promise<Buffer | undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let recent: Buffer[] = [];
  try {
    for await (const chunk of chunks) {
      recent = [...recent.slice(-1), chunk];
      decoder.decode(chunk, { stream: true });
    }
    decoder.decode();
    return undefined;
  } catch (error) {
    if (error instanceof TypeError) return Buffer.concat(recent);
    throw error;
  }
}

/**
 * Bytes that are not UTF-8 spell something in every code page, and names are too little to tell which is
 * meant. So none is guessed: the refusal shows a few words in each, for the administrator to choose from.
 */
export function requireNamed(encoding: Encoding | undefined, stray: Buffer): Encoding {
  if (encoding) return encoding;
  const words = [...new Set(stray.toString('latin1').match(/[@-\xff]{1,30}/g))]
    .map((word) => Buffer.from(word, 'latin1'))
    .filter((word) => !isUtf8(word))
    .slice(0, wordsShown);
  const readAs = (name: Encoding): string => words.map((word) => iconv.decode(word, name)).join(' ');
  throw new Refusal(importRefusals.unknownEncoding, {
    message: `The text is not UTF-8 where it has “${readAs('utf-8')}”. Save the file as UTF-8, or name its encoding: with --encoding windows-1252 that reads “${readAs('windows-1252')}”.`,
    details: Object.fromEntries(encodings.map((name) => [name, readAs(name)])),
  });
}
