import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export interface ZipEntry {
  name: string;
  content: string | Buffer | AsyncIterable<string | Uint8Array>;
}

/** Asks for an entry only when the one before has been read, and stops asking when the reader leaves. */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
  const output = new PassThrough();
  fill(output, entries).catch((error: unknown) => output.destroy(error as Error));
  return output;
}

async function fill(output: PassThrough, entries: AsyncIterable<ZipEntry>): Promise<void> {
  let abandon = (): void => undefined;
  finished(output).catch(() => abandon());
  const { default: ZipStream } = await import('zip-stream');
  // The fastest level gets most of the gain on text, and loses little time on pictures.
  const zip = new ZipStream({ level: 1 });
  zip.on('error', (error: Error) => output.destroy(error)).pipe(output);
  for await (const { name, content } of entries) {
    const source = typeof content === 'string' || Buffer.isBuffer(content) ? content : Readable.from(content);
    await new Promise<void>((resolve, reject) => {
      abandon = () => {
        if (source instanceof Readable) source.destroy();
        reject(new Error('The reader of the zip has gone'));
      };
      if (output.destroyed) return abandon();
      zip.entry(source, { name, mode: 0o600 }, (error) => (error ? reject(error) : resolve()));
    });
  }
  zip.finalize();
}
