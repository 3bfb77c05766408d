import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { expect, it, onTestFinished, vi } from 'vitest';
import { healthEndpoints } from '@desk/core/api/health';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { DeskProcess } from '../support/desk-process';
import { freePort } from '../support/free-port';
import { busyDesk, databases } from './busy-desk';
import { expectAllThereOnce } from './recount';
import { smallDisk } from './small-disk';

const patiently = { timeout: 60_000, interval: 200 };

it.each(databases)(
  'refuses writes while the disk is full and goes on once it has room, on %s',
  async (database) => {
    const disk = smallDisk();
    const busy = await busyDesk(database, disk.folder);
    const { desk, postgres, sink, traffic } = busy;
    await traffic.until(() => sink.mails.length > 0);
    const refused = ['mail', 'upload', ...(postgres && !disk.isReal ? [] : ['message'])];
    let roundsWithFullAnswer = 0;
    for (let round = 0; round < 2; round++) {
      traffic.setbacks.clear();
      await disk.fill(desk);
      await traffic.until(() =>
        refused.every((kind) => [...traffic.setbacks].some((it) => it.startsWith(kind))),
      );
      if (!postgres) {
        const { agent } = traffic;
        expect((await agent.call(ticketEndpoints.listTickets, { query: { limit: 5 } })).items).toHaveLength(
          5,
        );
        if (disk.isReal)
          await vi.waitFor(
            async () => expect((await agent.call(healthEndpoints.getHealth, {})).disk).toBe('low'),
            patiently,
          );
      }
      disk.free(desk);
      // PostgreSQL shuts down for good when it has no room for its own log, and its operator starts it again.
      if (postgres) await vi.waitFor(() => postgres.restart('immediate'), patiently);
      await traffic.progress(60);
      if (traffic.setbacks.has('upload: 507')) roundsWithFullAnswer++;
      expect([...traffic.setbacks].filter((setback) => !/50[37]$/.test(setback))).toEqual([]);
    }
    // When PostgreSQL crashes before an upload has met the full disk, 503 is the right answer in that round.
    expect(roundsWithFullAnswer).toBeGreaterThanOrEqual(postgres ? 1 : 2);
    await expectAllThereOnce(busy);
  },
);

it('serves and stops while its log has no room', async () => {
  const desk = new DeskProcess({ DESK_PORT: String(await freePort()) });
  onTestFinished(() => desk.remove());
  const full = openSync('/dev/full', 'w');
  const server = (desk.server = spawn(process.execPath, [desk.program, 'serve'], {
    env: desk.settings,
    stdio: ['ignore', full, 'inherit'],
  }));
  const health = async () => (await fetch(`http://127.0.0.1:${desk.settings.DESK_PORT}/health`)).status;
  await vi.waitFor(health, patiently);
  for (let count = 0; count < 20; count++) expect(await health()).toBe(200);
  server.kill();
  expect(await once(server, 'exit')).toEqual([0, null]);
});
