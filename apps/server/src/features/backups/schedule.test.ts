import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { backupEndpoints } from '@desk/core/api/backups';
import { day, hour, minute } from '@desk/core/model/time';
import { scratchFolder } from '../../testing/scratch-folder';
import { teamDesk } from '../../testing/team';
import { backUpIfDue, readBackupState } from './schedule';

async function scheduledDesk(settings = {}) {
  const folder = scratchFolder();
  const test = await teamDesk({ DESK_BACKUP_FOLDER: folder, DESK_BACKUP_KEEP: '2', ...settings });
  const made: string[] = [];
  const check = (missing: string[] = []) =>
    backUpIfDue(test.desk, async (file) => {
      made.push(file);
      writeFileSync(file, 'zip');
      return { size: 3, files: 0, missing };
    });
  const status = () => test.admin.call(backupEndpoints.getBackupStatus, {});
  await check();
  return Object.assign(test, { folder, made, check, status });
}

describe('the daily backup', () => {
  it('is made once a day by one process, and the oldest goes', async () => {
    const test = await scheduledDesk({ DESK_BACKUP_AT: '2:30' });
    writeFileSync(join(test.folder, 'desk-by-hand.zip'), '');
    const nextAt = (await test.status()).nextAt ?? '';
    expect(new Date(nextAt).toTimeString()).toMatch(/^02:30:00/);
    expect(test.made).toEqual([]);

    test.setTime(nextAt);
    for (let days = 1; days <= 3; days++) {
      await Promise.all([test.check(), test.check(), test.check()]);
      await test.check();
      expect(test.made).toHaveLength(days);
      expect(await test.status()).toMatchObject({ succeededAt: test.desk.now(), failedAt: null });
      test.advance(days * day);
    }
    const kept = readdirSync(test.folder).map((name) => join(test.folder, name));
    expect(kept).toEqual([...test.made.slice(1), join(test.folder, 'desk-by-hand.zip')]);
  });

  it('shows a failure, and tries again after an hour', async () => {
    const test = await scheduledDesk();
    test.advance(day);
    await backUpIfDue(test.desk, () => Promise.reject(new Error('No room in /backups')));
    expect(await test.status()).toEqual({
      succeededAt: null,
      failedAt: test.desk.now(),
      keep: 2,
      nextAt: expect.any(String),
    });
    expect(await readBackupState(test.desk)).toMatchObject({ problem: 'No room in /backups' });

    await test.check();
    expect(test.made).toEqual([]);
    test.advance(hour);
    await test.check();
    expect(await test.status()).toMatchObject({ succeededAt: test.desk.now(), failedAt: null });
  });

  it('is taken over from a process that died', async () => {
    const test = await scheduledDesk();
    test.advance(day);
    await new Promise((begun) => void backUpIfDue(test.desk, () => new Promise(() => begun(null))));
    test.advance(3 * minute);
    await test.check();
    expect(test.made).toHaveLength(1);
  });

  it('counts as failed when it lacks a file, and then pushes out no whole one', async () => {
    const test = await scheduledDesk();
    for (const missing of [[], ['a is missing'], ['a is missing'], ['a is missing']]) {
      test.advance(day);
      await test.check(missing);
    }
    expect(readdirSync(test.folder).map((name) => name.includes('incomplete'))).toEqual([false, true, true]);
    expect((await readBackupState(test.desk)).problem).toContain('a is missing');
  });

  it('can be turned off', async () => {
    const test = await scheduledDesk({ DESK_BACKUP_AT: 'off' });
    test.advance(2 * day);
    await test.check();
    expect([test.made, (await test.status()).nextAt]).toEqual([[], null]);
  });
});
