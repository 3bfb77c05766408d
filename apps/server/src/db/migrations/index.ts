import { foundation } from './0001-foundation';
import { signIn } from './0002-sign-in';
import { tickets } from './0003-tickets';
import { administration } from './0004-administration';
import { live } from './0005-live';
import { mail } from './0006-mail';
import { attachments } from './0007-attachments';
import { alerts } from './0008-alerts';
import { articles } from './0009-articles';
import { calendar } from './0010-calendar';
import { sla } from './0011-sla';
import { portal } from './0012-portal';
import { queues } from './0013-queues';
import { triage } from './0014-triage';
import { macros } from './0015-macros';
import { routing } from './0016-routing';
import { reports } from './0017-reports';
import { webhooks } from './0018-webhooks';
import { imports } from './0019-imports';
import { transfer } from './0020-transfer';
import type { Migration } from './columns';

/** In the order in which they run. A released one never changes: add another. */
export const migrations: Record<string, Migration> = {
  '0001-foundation': foundation,
  '0002-sign-in': signIn,
  '0003-tickets': tickets,
  '0004-administration': administration,
  '0005-live': live,
  '0006-mail': mail,
  '0007-attachments': attachments,
  '0008-alerts': alerts,
  '0009-articles': articles,
  '0010-calendar': calendar,
  '0011-sla': sla,
  '0012-portal': portal,
  '0013-queues': queues,
  '0014-triage': triage,
  '0015-macros': macros,
  '0016-routing': routing,
  '0017-reports': reports,
  '0018-webhooks': webhooks,
  '0019-imports': imports,
  '0020-transfer': transfer,
};
