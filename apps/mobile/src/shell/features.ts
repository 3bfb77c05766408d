import type { AppFeature } from '../extend/feature';
import { account } from '../features/account';
import { admin } from '../features/admin';
import { alerts } from '../features/alerts';
import { articles } from '../features/articles';
import { assistant } from '../features/assistant';
import { attachments } from '../features/attachments';
import { calendar } from '../features/calendar';
import { contacts } from '../features/contacts';
import { imports } from '../features/imports';
import { keyboard } from '../features/keyboard';
import { macros } from '../features/macros';
import { mail } from '../features/mail';
import { offline } from '../features/offline';
import { operations } from '../features/operations';
import { overview } from '../features/overview';
import { portal } from '../features/portal';
import { queues } from '../features/queues';
import { reports } from '../features/reports';
import { routing } from '../features/routing';
import { security } from '../features/security';
import { settings } from '../features/settings';
import { setup } from '../features/setup';
import { signIn } from '../features/sign-in';
import { sla } from '../features/sla';
import { teamQueue } from '../features/team-queue';
import { tickets } from '../features/tickets';
import { transfer } from '../features/transfer';
import { triage } from '../features/triage';
import { webhooks } from '../features/webhooks';
import { workspace } from '../features/workspace';

/** Sections, slots and the administration's pages all follow this order. */
export const features: AppFeature[] = [
  signIn,
  setup,
  workspace,
  account,
  security,
  overview,
  tickets,
  queues,
  triage,
  mail,
  attachments,
  portal,
  sla,
  alerts,
  assistant,
  articles,
  macros,
  contacts,
  calendar,
  teamQueue,
  reports,
  routing,
  webhooks,
  imports,
  transfer,
  operations,
  keyboard,
  offline,
  admin,
  settings,
];
