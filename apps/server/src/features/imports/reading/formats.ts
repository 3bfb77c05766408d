import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { sheetFormat } from '@desk/core/model/import';
import { reasonOf } from '../../../config/operator-error';
import { exportSource } from '../../data-export';
import type { Run } from '../run';
import type { GivenFile, ImportSource } from '../source';
import { readDeskFile } from './desk-files';
import { requireNamed, strayBytesIn } from './encoding';
import { isMail, readMbox } from './mbox';
import { readSheet } from './sheet';
import { layoutOf } from './sheet-layout';
import { chunksOf, headBytes, startOf, type TextFile } from './text';
import { unreadable } from './unreadable';
import { checkCards, readCards } from './vcard';

/** A kind of file whose records go to the stage. */
interface Reader {
  format: string;
  read(run: Run, file: TextFile): Promise<void>;
  /** Refuses an upload for what the administrator can mend at once. */
  check?(file: TextFile): Promise<unknown>;
}

export type Format = Reader | ImportSource;

const cardStart = /^\s*BEGIN:VCARD/i;
const jsonStart = /^\s*(\{\s*["}]|\[\s*[{[\]])/;
// A byte order mark, or two ASCII letters.
const utf16Starts = { 'utf-16le': /^(\xff\xfe|([ -~]\0){2})/, 'utf-16be': /^(\xfe\xff|(\0[ -~]){2})/ };
const binaryStart = /^(%PDF|[^]{0,500}[\0-\x08]{3})/; // eslint-disable-line no-control-regex

const lookalikes: [start: RegExp, advice: string][] = [
  [
    /^PK[^]*(\[Content_Types\]|xl\/|opendocument)|^\xd0\xcf.\xe0/,
    'This is a workbook. Save the sheet as CSV.',
  ],
  [
    /^PK[^]{28}((attachments|originals)\/[0-9a-f]{2}\/[0-9a-f]{64}|secret\.key)/,
    'This is the backup of a whole desk. Read it with: ticket-desk restore',
  ],
  [/^(PK.{2}[\0-\x20]|\x1f\x8b)/s, 'This is an archive. Unpack it, and import the files in it.'], // eslint-disable-line no-control-regex
  [/^\s*<(\?xml|!doctype|html)/i, 'XML and HTML cannot be imported. Export CSV or JSON instead.'],
];

/** Tells a file's format by its content, whatever its name. Refuses one that has none. */
export async function examine(given: GivenFile): Promise<{ format: Format; file: TextFile }> {
  const file = { ...given, size: await sizeOf(given), readAs: 'binary' };
  const head = await buffer(createReadStream(file.path, { end: headBytes - 1 }));
  const bytes = head.toString('latin1');
  if (isMail(bytes)) return { file, format: { format: 'mbox', read: readMbox } };
  if (exportSource.recognises(head)) return { file, format: exportSource };
  const advice = lookalikes.find(([start]) => start.test(bytes))?.[1];
  if (advice) throw unreadable(advice);
  const text = { ...file, readAs: await encodingOf(file, bytes) };
  return { file: text, format: readerFor(await startOf(text)) };
}

async function sizeOf({ path }: GivenFile): Promise<number> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw unreadable(error.code === 'ENOENT' ? 'There is no such file' : reasonOf(error));
  });
  if (!stats.isFile()) throw unreadable('This is not a plain file. For a folder, name the files in it.');
  if (stats.size === 0) throw unreadable('The file is empty');
  return stats.size;
}

async function encodingOf({ path, encoding }: GivenFile, head: string): Promise<string> {
  for (const [name, start] of Object.entries(utf16Starts)) if (start.test(head)) return name;
  if (binaryStart.test(head)) throw unreadable('This is not a text file');
  const stray = await strayBytesIn(chunksOf(path));
  if (!stray) return 'utf-8';
  // Each property of a vCard may name its own charset, so the bytes are kept until it is known.
  return cardStart.test(head) ? 'binary' : requireNamed(encoding, stray);
}

function readerFor(start: string): Reader {
  if (cardStart.test(start)) return { format: 'vCard', read: readCards, check: checkCards };
  if (jsonStart.test(start)) return { format: 'Zendesk or Freshdesk JSON', read: readDeskFile };
  return { format: sheetFormat, read: readSheet, check: layoutOf };
}
