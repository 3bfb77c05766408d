import { expect, it, onTestFinished } from 'vitest';
import { DeskProcess } from '../support/desk-process';
import { fetchEntryBundle, kilobytesOf } from '../support/entry-bundle';

it('serves an entry bundle of at most 500 KB, compressed and cached for good', async () => {
  const desk = await new DeskProcess().start();
  onTestFinished(() => desk.remove());
  const files = await fetchEntryBundle(desk.url);

  expect(files).not.toEqual([]);
  expect(kilobytesOf(files)).toBeLessThanOrEqual(500);
  for (const { headers } of files) {
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  }
  expect((await fetch(desk.url)).headers.get('cache-control')).toBe('no-cache');
});
