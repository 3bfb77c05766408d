import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { importLimits } from '@desk/core/model/import';
import type { GivenContact } from '@desk/core/rules/imported-contact';
import type { Run } from '../run';
import { requireNamed } from './encoding';
import { stageContact } from './stage-contact';
import { bytesOf, chunksOf, linesOf, textOf, type TextFile } from './text';
import { tooLong } from './unreadable';

interface Property {
  name: string;
  parameters: string;
  /** Still with its backslashes. */
  value: string;
}

// Libraries for vCard 3 and 4 refuse 2.1, and five properties are all that a contact needs.
const wanted = /^(?:[\w-]+\.)?(FN|N|EMAIL|TEL|ORG)((?:;(?:"[^"]{0,999}"|[^:"]){0,999})?):/i;
const quotedPrintable = /QUOTED-PRINTABLE/i;
// Files joined end to end may each have a byte order mark.
const cardStart = /^(?:\s|\xef\xbb\xbf)*BEGIN:VCARD/i;
const cardEnd = /^\s*END:VCARD/i;

export async function readCards(run: Run, file: TextFile): Promise<void> {
  let count = 0;
  for await (const card of cardsIn(bytesOf(run, file), file))
    stageContact(run, { file: file.name, record: `card ${++count}` }, contactOn(card));
}

/** Refuses a file with a property whose encoding is not known. */
export async function checkCards(file: TextFile): Promise<void> {
  for await (const card of cardsIn(chunksOf(file.path), file)) void card;
}

async function* cardsIn(chunks: AsyncIterable<Buffer>, file: TextFile): AsyncGenerator<Property[]> {
  let card: Property[] | undefined;
  // Version 2.1 puts a whole card inside another, as its AGENT.
  let [inner, previous] = [0, ''];
  for await (const line of unfolded(linesOf(textOf(chunks, file)))) {
    const [begins, ends] = [cardStart.test(line), cardEnd.test(line)];
    if (begins && /^AGENT:\s*$/i.test(previous)) inner++;
    else if (ends && inner > 0) inner--;
    else if (begins || ends) {
      if (card) yield card;
      // Files joined end to end may have no line break between them.
      card = /BEGIN:VCARD\s*$/i.test(line) ? [] : undefined;
    } else if (inner === 0) card?.push(...propertyIn(line, file));
    previous = line;
  }
  if (card) yield card;
}

async function* unfolded(chunks: AsyncIterable<string[]>): AsyncGenerator<string> {
  let [line, isEncoded, last] = ['', false, ''];
  for await (const lines of chunks) {
    for (const next of lines) {
      const isSoftBreak = isEncoded && last.endsWith('=') && !/^END:VCARD/i.test(next);
      last = next;
      if (isSoftBreak) line += `\n${next}`;
      else if (/^[ \t]/.test(next) && !/^\s*(BEGIN|END):VCARD/i.test(next)) line += next.slice(1);
      else {
        yield line;
        [line, isEncoded] = [next, quotedPrintable.test(next.split(':', 1)[0] ?? '')];
      }
      if (line.length > importLimits.record) throw tooLong('A card');
    }
  }
  yield line;
}

function propertyIn(line: string, file: TextFile): Property[] {
  const [head, name, parameters = ''] = wanted.exec(line) ?? [];
  if (!head || !name) return [];
  const value = line.slice(head.length);
  const bytes = quotedPrintable.test(parameters)
    ? unquoted(value)
    : file.readAs === 'binary'
      ? value
      : undefined;
  return [
    {
      name: name.toUpperCase(),
      parameters,
      value: bytes === undefined ? value : decoded(bytes, parameters, file),
    },
  ];
}

function unquoted(value: string): string {
  return value
    .replace(/=(\n|$)/g, '')
    .replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

function decoded(value: string, parameters: string, { encoding }: TextFile): string {
  const bytes = Buffer.from(value, 'latin1');
  const named = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? '';
  // Outlook names no charset when it writes its own, and some phones name none for UTF-8.
  return iconv.decode(
    bytes,
    iconv.encodingExists(named) ? named : isUtf8(bytes) ? 'utf-8' : requireNamed(encoding, bytes),
  );
}

function contactOn(card: Property[]): GivenContact {
  const all = (wanted: string): Property[] =>
    card.filter(({ name, value }) => name === wanted && value.trim());
  const parts = (name: string): string[] => (all(name)[0]?.value ?? '').split(/(?<!\\);/).map(unescaped);
  const [family, given, middle] = parts('N');
  const phone = all('TEL').find(({ parameters }) => !/FAX|PAGER/i.test(parameters));
  return {
    name: unescaped(all('FN')[0]?.value ?? '') || [given, middle, family].join(' '),
    emails: all('EMAIL').map(({ value }) => unescaped(value)),
    phone: unescaped(phone?.value ?? '').replace(/^tel:/i, ''),
    organization: parts('ORG')[0],
  };
}

function unescaped(value: string): string {
  return value.replace(/\\([n,;:\\])/gi, (_, character: string) => (/n/i.test(character) ? ' ' : character));
}
