import type { Feature } from '../../desk/feature';
import { forgetOldAlerts } from './forget-old-alerts';
import { alertRoutes } from './routes';
import { sampleAlerts } from './sample';
import { alertAboutOrphans, alertAboutTicket } from './ticket-news';

export { leadRoles } from '@desk/core/rules/alert-routing';
export { loadPrefs } from './preferences';
export { countUnread, loadAlert } from './queries';
export { raiseAlert, storeAlerts } from './raise-alert';
export { findTeamAlert } from './team-alerts';
export { raiseTestAlert } from './test-alert';

export const alerts: Feature = {
  routes: alertRoutes,
  reactions: { ticketSaved: alertAboutTicket, ticketsOrphaned: alertAboutOrphans },
  sample: sampleAlerts,
  chores: [forgetOldAlerts],
};
