import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { day } from '@desk/core/model/time';
import { features, openApp } from '../../app';
import { readConfig } from '../../config/config';
import * as snapshots from '../../db/snapshot';
import { download, filesOnDisk, upload } from '../../testing/files';
import { mailDesk } from '../../testing/mail-desk';
import { rawMail } from '../../testing/raw-mail';
import { repack } from '../../testing/repack';
import { scratchFolder } from '../../testing/scratch-folder';
import { addTicket, reply, timelineOf } from '../../testing/team';
import { signIn } from '../../testing/test-client';
import { emptyDesk } from '../../testing/test-desk';
import { deleteTicket, loadTicket } from '../tickets';
import { makeBackup, restoreBackup } from '.';
import { restoredJobs } from './after-restore';

// PostgreSQL needs its own tools, so it is tested with the services.
const onSqlite = { DESK_DATABASE_URL: undefined };

async function deskWithFile(settings = {}) {
  const test = await mailDesk({ ...onSqlite, ...settings });
  const ticket = await addTicket(test.agent);
  const file = await upload(test, test.agent, 'the log');
  await reply(test.agent, ticket, 'See the log', { attachmentIds: [file.id] });
  const backup = join(scratchFolder(), 'backup.zip');

  function restore(folder = join(scratchFolder(), 'data'), sendWaiting = false) {
    const config = readConfig({ ...test.environment, DESK_DATA: folder });
    const open = (options) => openApp({ ...options, clock: () => Date.parse(test.desk.now()) });
    const restoring = { config, log: test.desk.log, features, openApp: open, sendWaiting };
    return restoreBackup(restoring, backup).then(() => folder);
  }

  async function restored(sendWaiting = false) {
    const copy = await emptyDesk({ ...test.environment, DESK_DATA: await restore(undefined, sendWaiting) });
    copy.setTime(test.desk.now());
    return Object.assign(copy, { agent: await signIn(copy, test.agent) });
  }
  return Object.assign(test, { ticket, file, backup, restore, restored });
}

describe('a backup', () => {
  it('is whole though mail arrives meanwhile and the attachments are behind a link', async () => {
    const [data, elsewhere] = [scratchFolder(), scratchFolder()];
    symlinkSync(elsewhere, join(data, 'attachments'));
    const test = await deskWithFile({ DESK_DATA: data });
    await test.receive(rawMail({ Subject: 'Before' }));

    let isDone = false;
    const made = makeBackup(test.desk, test.backup).finally(() => (isDone = true));
    for (let count = 0; !isDone && count < 100; count++)
      await test.receive(rawMail({ Subject: `Meanwhile ${count}` }));
    const { files } = await made;

    expect(statSync(test.backup).mode & 0o777).toBe(0o600);
    const copy = await test.restored();
    const { items } = await copy.agent.call(ticketEndpoints.listTickets, { query: { limit: 200 } });
    // One attachment, and an original for each ticket but the first.
    expect(files).toBe(items.length);
    expect((await download(copy, copy.agent, test.file)).body).toBe('the log');
    const found = await copy.agent.call(ticketEndpoints.listTickets, { query: { q: 'before' } });
    expect(found.items).toHaveLength(1);
    expect(copy.desk.keys.sign('a', 'b')).toBe(test.desk.keys.sign('a', 'b'));
    expect((await makeBackup(copy.desk, test.backup)).files).toBe(files);
  });

  it.each([
    ['missing', (path) => rmSync(path)],
    ['damaged', (path) => writeFileSync(path, 'the lag')],
  ])('fails on a %s file, and spares the backup of that name', async (word, harm) => {
    const test = await deskWithFile();
    writeFileSync(test.backup, 'yesterday');
    const [path] = filesOnDisk(test);
    harm(path);

    await expect(makeBackup(test.desk, test.backup)).rejects.toThrow(`${path} is ${word}`);
    expect(readFileSync(test.backup, 'utf8')).toBe('yesterday');
    expect(readdirSync(join(test.backup, '..'))).toEqual(['backup.zip']);

    const { missing } = await makeBackup(test.desk, test.backup, { allowMissing: true });
    expect(missing).toEqual([`${path} is ${word}`]);
    expect(await makeBackup((await test.restored()).desk, test.backup)).toMatchObject({ missing: [] });
  });

  it('bears a file that is deleted with its ticket after the snapshot', async () => {
    const test = await deskWithFile();
    const { takeSnapshot } = snapshots;
    vi.spyOn(snapshots, 'takeSnapshot').mockImplementationOnce((place, file, use) =>
      takeSnapshot(place, file, async (db) => {
        await test.write(async (write) => deleteTicket(write, await loadTicket(write, test.ticket.id)));
        for (const path of filesOnDisk(test)) rmSync(path);
        return use(db);
      }),
    );
    expect(await makeBackup(test.desk, test.backup)).toMatchObject({ files: 0, missing: [] });
  });

  it('is refused where there is no desk, and over the desk itself', async () => {
    const { desk, backup } = await deskWithFile();
    const nowhere = { ...desk, config: readConfig({ DESK_DATA: join(scratchFolder(), 'typo') }) };
    await expect(makeBackup(nowhere, backup)).rejects.toThrow('There is no desk to back up');
    await expect(makeBackup(desk, join(desk.config.dataFolder, 'desk.sqlite'))).rejects.toThrow('own data');
    await expect(makeBackup(desk, scratchFolder())).rejects.toThrow('Name a file');
    await expect(makeBackup(desk, join(backup, 'x', 'y.zip'))).rejects.toThrow('there is no folder');
  });
});

describe('a restore', () => {
  it('sends no mail again, and leaves a reply that was waiting to an agent', async () => {
    const test = await deskWithFile();
    await makeBackup(test.desk, test.backup);
    await test.deliver();
    expect(test.sink.mails).toHaveLength(1);

    const copy = await test.restored();
    copy.advance(day / 2);
    await copy.runJobs();
    expect(test.sink.mails).toHaveLength(1);
    const sent = (await timelineOf(copy.agent, test.ticket)).find(({ kind }) => kind === 'agent_reply');
    expect(sent?.delivery).toMatchObject({ state: 'unknown', reason: expect.stringContaining('restored') });

    await reply(copy.agent, test.ticket, 'A new one');
    copy.advance(day / 2);
    await copy.runJobs();
    expect(test.sink.mails).toHaveLength(2);
  });

  it('sends what was waiting when it is told that the old desk did not', async () => {
    const test = await deskWithFile();
    await makeBackup(test.desk, test.backup);
    const copy = await test.restored(true);
    copy.advance(day / 2);
    await copy.runJobs();
    expect(test.sink.mails).toHaveLength(1);
  });

  it('knows what to do with every kind of job', () => {
    const kinds = features.flatMap(({ jobs = [] }) => jobs.map(({ job }) => job.kind));
    expect(kinds.filter((kind) => !(kind in restoredJobs))).toEqual([]);
  });

  it('refuses a folder that has data, and takes one with only an empty link and backups', async () => {
    const test = await deskWithFile();
    await makeBackup(test.desk, test.backup);
    await expect(test.restore(test.desk.config.dataFolder)).rejects.toThrow('is not empty');

    const [folder, elsewhere] = [scratchFolder(), scratchFolder()];
    symlinkSync(elsewhere, join(folder, 'attachments'));
    mkdirSync(join(folder, 'backups', 'old'), { recursive: true });
    await test.restore(folder);
    expect(readdirSync(elsewhere).filter((name) => name.length === 2)).toHaveLength(1);
  });

  const attachmentIn = (entries) => Object.keys(entries).find((name) => name.startsWith('attachments')) ?? '';
  const withManifest = (changes) => (entries) =>
    (entries['backup.json'] = JSON.stringify({ ...JSON.parse(entries['backup.json']), ...changes }));

  it.each([
    ['does not match its hash', (entries) => (entries[attachmentIn(entries)] = 'other')],
    ['database.sqlite does not match', (entries) => (entries['database.sqlite'][5000] ^= 1)],
    ['has 0 of its 1 files', (entries) => delete entries[attachmentIn(entries)]],
    ['secret.key is missing', (entries) => delete entries['secret.key']],
    ['run.sh does not belong', (entries) => (entries['attachments/run.sh'] = 'x')],
    ['newer release (it has migration 9999-later)', withManifest({ migrations: ['9999-later'] })],
    ['is from a newer release. Upgrade', withManifest({ version: 2 })],
  ])('writes nothing when the backup: %s', async (message, change) => {
    const test = await deskWithFile();
    await makeBackup(test.desk, test.backup);
    await repack(test.backup, change);
    const folder = join(scratchFolder(), 'data');
    await expect(test.restore(folder)).rejects.toThrow(message);
    expect(existsSync(folder)).toBe(false);
  });

  it('refuses an entry that points out of the folder, and a backup that is cut short', async () => {
    const test = await deskWithFile();
    await makeBackup(test.desk, test.backup);
    await repack(test.backup, (entries) => (entries['XX/escaped'] = 'x'));
    const bytes = readFileSync(test.backup, 'latin1');
    const parent = scratchFolder();
    for (const harmed of [bytes.replaceAll('XX/escaped', '../escaped'), bytes.slice(0, -100)]) {
      writeFileSync(test.backup, harmed, 'latin1');
      await expect(test.restore(join(parent, 'data'))).rejects.toThrow('is damaged, or is not a backup');
    }
    expect(readdirSync(parent)).toEqual([]);
  });

  it('that was cut off leaves a folder that no desk opens', async () => {
    const folder = scratchFolder();
    mkdirSync(join(folder, 'restoring'));
    await expect(emptyDesk({ ...onSqlite, DESK_DATA: folder })).rejects.toThrow('has not finished');
  });
});
