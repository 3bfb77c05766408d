export interface EntryFile {
  gzippedBytes: number;
  headers: Headers;
}

/** The scripts that a browser must fetch from a running desk before it can show anything. */
export async function fetchEntryBundle(url: string): Promise<EntryFile[]> {
  const page = await (await fetch(url)).text();
  return Promise.all(
    [...page.matchAll(/(?:src|href)="([^"]+\.js)"/g)].map(async ([, path = '']) => {
      const answer = await fetch(new URL(path, url), { headers: { 'accept-encoding': 'gzip' } });
      await answer.arrayBuffer();
      return { gzippedBytes: Number(answer.headers.get('content-length') ?? NaN), headers: answer.headers };
    }),
  );
}

export function kilobytesOf(files: EntryFile[]): number {
  return files.reduce((sum, { gzippedBytes }) => sum + gzippedBytes, 0) / 1000;
}
