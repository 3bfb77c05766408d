import { readFileSync, writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';
import { OperatorError } from '../../../apps/server/src/config/operator-error';
import { makeBackup, verifyBackup } from '../../../apps/server/src/features/backups';
import { furnish } from '../../../apps/server/src/testing/access/furnish';
import { importPaths } from '../../../apps/server/src/testing/imports';
import { repack } from '../../../apps/server/src/testing/repack';
import { scratchFolder } from '../../../apps/server/src/testing/scratch-folder';
import { join, teamDesk } from '../../../apps/server/src/testing/team';
import { emptyDesk } from '../../../apps/server/src/testing/test-desk';
import { crashesIn, faultsInShowing } from './after-import';
import { damaged, sampler, withOneWrongValue } from './hostile';
import { keepOffTheNetwork } from './watch';

vi.setConfig({ testTimeout: 600_000 });
beforeEach(keepOffTheNetwork);

it('an export with wrong values or damaged bytes is imported, or refused with the reason', async () => {
  const test = await emptyDesk();
  const sample = sampler();
  const headers = { authorization: `Bearer ${await (await furnish(test, 'acme')).admin.token()}` };
  const whole = (await test.http.inject({ url: '/api/export', headers })).rawPayload;
  const path = joinPath(scratchFolder(), 'export.zip');
  const spoil = (line) =>
    JSON.stringify(
      sample(fc.oneof(fc.constant(JSON.parse(line)), withOneWrongValue(JSON.parse(line))), 1)[0],
    );
  const faults = [];
  let tickets = 0;
  for (const [number, bytes] of sample(
    fc.oneof({ weight: 3, arbitrary: fc.constant(whole) }, { weight: 1, arbitrary: damaged([whole]) }),
    40,
  ).entries()) {
    writeFileSync(path, bytes);
    if (bytes.equals(whole))
      await repack(path, (entries) => {
        for (const name of Object.keys(entries).filter((it) => it.endsWith('.jsonl')))
          entries[name] = String(entries[name]).replace(/^.+$/gm, spoil);
      });
    const workspace = `copy${number}`;
    const admin = await join(test, 'Olga', 'admin', workspace);
    const report = await importPaths(test, [path], { workspace });
    tickets += report.counts.tickets?.added ?? 0;
    faults.push(...crashesIn(report), ...(await faultsInShowing(test, admin)));
  }
  expect([faults, tickets > 0]).toEqual([[], true]);
});

it('a damaged backup is refused with the reason, unless all its content is whole', async () => {
  // A backup of PostgreSQL is the same zip around another dump.
  const test = await teamDesk({ DESK_DATABASE_URL: undefined });
  const sample = sampler();
  const path = joinPath(scratchFolder(), 'backup.zip');
  await makeBackup(test.desk, path);
  const [whole, manifest] = [readFileSync(path), await verifyBackup(path)];
  const refused = (error) => void expect(error).toBeInstanceOf(OperatorError);
  // The directory at its end is what a reader takes on trust.
  const [start, end] = [whole.subarray(0, -700), whole.subarray(-700)];
  for (const bytes of sample(
    fc.oneof(
      damaged([whole]),
      damaged([end]).map((it) => Buffer.concat([start, it])),
    ),
    150,
  )) {
    writeFileSync(path, bytes);
    await verifyBackup(path).then((read) => expect(read).toEqual(manifest), refused);
  }
  for (const wrong of sample(withOneWrongValue(manifest), 40)) {
    writeFileSync(path, whole);
    await repack(path, (entries) => (entries['backup.json'] = JSON.stringify(wrong) ?? ''));
    await verifyBackup(path).catch(refused);
  }
});
