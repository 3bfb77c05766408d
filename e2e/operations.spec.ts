import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { accountEndpoints } from '@desk/core/api/account';
import { startSmtpSink } from '../apps/server/src/testing/smtp-sink';
import { DeskProcess, workspace } from '../tests/support/desk-process';
import { button, expect, expectAccessible, shown, signIn, test } from './fixtures';

test('an administrator sees why a mail was given up, and sends it with Retry @desktop', async ({ page }) => {
  const sink = await startSmtpSink();
  const desk = await new DeskProcess(sink.environment).start();
  try {
    const ada = await desk.setUp();
    await signIn(page, `${desk.url}/admin/health`, ada);
    await expect(shown(page, 'No failed jobs')).toBeVisible();

    sink.behaviour.onRecipient = () => '451 Try later';
    await ada.call(accountEndpoints.requestReset, { body: { workspace, email: ada.email } });
    await expect(shown(page, /451 Try later/).first()).toBeVisible();
    // Its attempts would take hours to run out.
    const database = new Sqlite(join(desk.settings.DESK_DATA, 'desk.sqlite'));
    const giveUp = database.prepare(
      'update jobs set runAt = null, attempts = 12 where failedAt is not null and claim is null',
    );
    await expect.poll(() => giveUp.run().changes).toBe(1);
    database.close();
    await expect(shown(page, 'Given up after 12 tries')).toBeVisible();
    await expect(shown(page, 'One was given up in the last 24 hours')).toBeVisible({ timeout: 30_000 });
    await expectAccessible(page);

    sink.behaviour = {};
    await button(page, 'Retry: Send an automatic mail').click();
    await expect(shown(page, 'No failed jobs')).toBeVisible();
    await expect.poll(() => sink.mails.map(({ to }) => to)).toEqual([[ada.email]]);
  } finally {
    await Promise.all([desk.remove(), sink.close()]);
  }
});
