import { createReadStream } from 'node:fs';
import iconv from 'iconv-lite';
import { importLimits } from '@desk/core/model/import';
import type { Run } from '../run';
import type { GivenFile, ImportFile } from '../source';
import { tooLong } from './unreadable';

export interface TextFile extends GivenFile, ImportFile {
  /** The encoding to read it in. */
  readAs: string;
}

export const headBytes = 64 * 1024;

export async function* bytesOf(run: Run, { path, size }: ImportFile): AsyncGenerator<Buffer> {
  let done = 0;
  for await (const chunk of chunksOf(path)) {
    yield chunk;
    run.progress((done += chunk.length) / size);
    await run.breathe();
  }
}

export async function* textOf(chunks: AsyncIterable<Buffer>, { readAs }: TextFile): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(readAs);
  for await (const chunk of chunks) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}

/** Enough of a text to see what it is. */
export async function startOf(file: TextFile): Promise<string> {
  let text = '';
  for await (const chunk of textOf(chunksOf(file.path), file))
    if ((text += chunk).length > 2 * headBytes) break;
  return text;
}

/** The lines that each chunk completes, without their endings. An iPhone ends them in CR CR LF. */
export async function* linesOf(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let [rest, heldBack] = ['', ''];
  for await (const chunk of chunks) {
    const text = heldBack + chunk;
    heldBack = /\r{0,2}$/.exec(text.slice(-2))?.[0] ?? '';
    const lines = text.slice(0, text.length - heldBack.length).split(/\r{0,2}\n|\r/);
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    if (rest.length > importLimits.record) throw tooLong('A line');
    yield lines;
  }
  yield [rest];
}

export function chunksOf(path: string): AsyncIterable<Buffer> {
  return createReadStream(path, { highWaterMark: headBytes });
}
