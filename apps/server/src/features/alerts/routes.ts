import { alertEndpoints } from '@desk/core/api/alerts';
import { serve, type Route } from '../../http/route';
import { changePrefs } from './change-preferences';
import { markAlert, markAllRead } from './mark-read';
import { loadPrefs } from './preferences';
import { countUnread, listAlerts, loadAlert } from './queries';

export const alertRoutes: Route[] = serve(alertEndpoints, {
  listAlerts: ({ read, caller, query }) => listAlerts(read, caller.member.uid, query),
  countUnreadAlerts: async ({ read, caller }) => ({ count: await countUnread(read, caller.member.uid) }),
  markAllAlertsRead: ({ write, body }) => write((it) => markAllRead(it, body.upToId)).then(() => ({})),
  getAlert: ({ read, caller, params }) => loadAlert(read, caller.member.uid, params.id),
  markAlert: ({ write, params, body }) => write((it) => markAlert(it, params.id, body.read)),
  getNotificationPrefs: ({ read, caller }) => loadPrefs(read, caller.member.uid),
  changeNotificationPrefs: ({ write, body }) => write((it) => changePrefs(it, body)),
});
