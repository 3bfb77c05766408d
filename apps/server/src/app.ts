import type { FastifyInstance } from 'fastify';
import type { Desk } from './desk/desk';
import type { Feature } from './desk/feature';
import { openDesk, type DeskOptions } from './desk/open-desk';
import { account } from './features/account';
import { administration } from './features/administration';
import { alerts } from './features/alerts';
import { apiTokens } from './features/api-tokens';
import { articles } from './features/articles';
import { assistant } from './features/assistant';
import { attachments } from './features/attachments';
import { audit } from './features/audit';
import { auth, authenticate } from './features/auth';
import { backups } from './features/backups';
import { calendar } from './features/calendar';
import { contacts } from './features/contacts';
import { dataExport } from './features/data-export';
import { erasure } from './features/erasure';
import { health } from './features/health';
import { imports } from './features/imports';
import { liveUpdates } from './features/live-updates';
import { macros } from './features/macros';
import { mail } from './features/mail';
import { mailboxes } from './features/mailboxes';
import { members } from './features/members';
import { mfa } from './features/mfa';
import { operations } from './features/operations';
import { outgoingMail } from './features/outgoing-mail';
import { overview } from './features/overview';
import { portal } from './features/portal';
import { presence } from './features/presence';
import { providers } from './features/providers';
import { push } from './features/push';
import { queues } from './features/queues';
import { reports } from './features/reports';
import { routing } from './features/routing';
import { setup } from './features/setup';
import { sla } from './features/sla';
import { teamQueue } from './features/team-queue';
import { tickets } from './features/tickets';
import { triage } from './features/triage';
import { webhooks } from './features/webhooks';
import { workingSet } from './features/working-set';
import { listen } from './http/listen';
import { createHttp } from './http/server';
import { Worker } from './jobs/worker';

// Reactions run and sample data is added in this order.
const deskFeatures: Feature[] = [
  health,
  members,
  audit,
  auth,
  mfa,
  providers,
  apiTokens,
  account,
  administration,
  contacts,
  tickets,
  liveUpdates,
  presence,
  workingSet,
  attachments,
  sla,
  push,
  outgoingMail,
  mail,
  mailboxes,
  articles,
  assistant,
  calendar,
  overview,
  teamQueue,
  portal,
  queues,
  triage,
  macros,
  reports,
  webhooks,
  imports,
  dataExport,
  erasure,
  backups,
  operations,
  // A rule edits a new ticket inside its write, so the others must have seen the ticket arrive by then.
  routing,
  // Last, since whom to tell depends on what the rules did.
  alerts,
];

export const features: Feature[] = [
  ...deskFeatures,
  setup(deskFeatures.flatMap(({ sample }) => sample ?? [])),
];

export function openApp(options: DeskOptions): Promise<Desk> {
  return openDesk(
    options,
    features.flatMap(({ reactions }) => reactions ?? []),
  );
}

export function createAppHttp(desk: Desk, webFolder?: string): Promise<FastifyInstance> {
  return createHttp(desk, { features, authenticate, webFolder });
}

export function createWorker(desk: Desk): Worker {
  return new Worker(
    desk,
    features.flatMap(({ jobs = [] }) => jobs),
    features.flatMap(({ chores = [] }) => chores),
  );
}

export interface Serving {
  desk: Desk;
  /** Finishes the requests and jobs in hand, then closes the database. */
  stop(this: void): Promise<void>;
}

export async function startServing(options: DeskOptions, webFolder?: string): Promise<Serving> {
  const desk = await openApp(options);
  const http = await createAppHttp(desk, webFolder);
  const worker = createWorker(desk);
  const stoppers = [(): Promise<void> => http.close(), (): Promise<void> => worker.stop()];
  async function stop(): Promise<void> {
    await Promise.all(stoppers.map((stopPart) => stopPart()));
    await desk.database.close();
  }
  try {
    await listen(http, desk.config);
    worker.start();
    for (const feature of features) if (feature.start) stoppers.push(await feature.start(desk));
    return { desk, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
