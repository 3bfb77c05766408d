import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { second } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { countDueJobs, countGivenUpJobs, nextJobs } from '../../jobs/backlog';
import { readBackupState } from '../backups';
import { countMailboxes, freeBytes } from '../health';

export interface Metrics {
  contentType: string;
  noteRequest(labels: { method: string; route: string; status: number }, seconds: number): void;
  scrape(): Promise<string>;
}

/** Only requests are measured as they happen. The rest is read when it is scraped. */
export function createMetrics(desk: Desk, countSockets: () => number): Metrics {
  const running = new Registry();
  collectDefaultMetrics({ register: running });
  const requests = new Histogram({
    name: 'desk_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [running],
  });
  return {
    contentType: running.contentType,
    noteRequest: (labels, seconds) => requests.observe(labels, seconds),
    async scrape() {
      const present = new Registry();
      const gauge: NewGauge = (name, help, ...labelNames) =>
        new Gauge({ name, help, labelNames, registers: [present] });
      gauge('desk_live_sockets', 'Apps connected for live updates').set(countSockets());
      gauge('desk_disk_free_bytes', 'Room on the disk of the data folder').set(await freeBytes(desk));
      // A scrape matters most while the database is away.
      const isUp = await readDatabase(desk, gauge).then(
        () => true,
        () => false,
      );
      gauge('desk_database_up', 'Whether the database answers').set(Number(isUp));
      return Registry.merge([running, present]).metrics();
    },
  };
}

type NewGauge = (name: string, help: string, ...labelNames: string[]) => Gauge;

async function readDatabase(desk: Desk, gauge: NewGauge): Promise<void> {
  const { db } = desk.database;
  const now = desk.now();
  const due = gauge('desk_jobs_due', 'Jobs whose time has come and that have not started', 'kind');
  const delay = gauge('desk_job_delay_seconds', 'How long the oldest due job has waited', 'kind');
  for (const { kind, runAt } of await nextJobs(db)) {
    due.set({ kind }, await countDueJobs(db, kind, now));
    delay.set({ kind }, Math.max(0, Date.parse(now) - Date.parse(runAt)) / second);
  }
  const givenUp = gauge('desk_jobs_given_up', 'Jobs that have run out of attempts', 'kind');
  for (const { kind, count } of await countGivenUpJobs(desk.database)) givenUp.set({ kind }, count);
  const { succeededAt } = await readBackupState(desk);
  gauge('desk_last_backup_timestamp_seconds', 'When the daily backup last succeeded, or 0').set(
    Date.parse(succeededAt ?? '') / second || 0,
  );
  const mailboxes = gauge('desk_mailboxes', "Workspaces' mailboxes", 'state');
  for (const [state, count] of Object.entries(await countMailboxes(desk))) mailboxes.set({ state }, count);
}
