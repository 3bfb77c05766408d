import { expect, it } from 'vitest';
import { busyDesk } from './busy-desk';
import { expectAllThereOnce } from './recount';

it('says that PostgreSQL is away while it restarts or crashes, and goes on by itself', async () => {
  const busy = await busyDesk('PostgreSQL');
  const { desk, postgres, sink, traffic } = busy;
  // From the first mail on, replies are leaving too.
  await traffic.until(() => sink.mails.length > 0);
  for (const mode of ['fast', 'immediate', 'fast', 'immediate', 'immediate']) {
    await traffic.progress(40);
    await postgres.stop(mode);
    const health = await fetch(`${desk.url}/health`);
    expect([health.status, (await health.json()).code]).toEqual([503, 'database_down']);
    await postgres.start();
  }
  await traffic.progress(40);
  await expectAllThereOnce(busy);
  expect([...traffic.setbacks].filter((setback) => !setback.endsWith('503'))).toEqual([]);
  expect(traffic.setbacks).toContain('message: 503');
});
