import { z } from 'zod';
import { alertLimits, alertSchema, notificationPrefsSchema, prefsChangesSchema } from '../model/alert';
import { idParams, reference } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const alertEndpoints = {
  listAlerts: {
    method: 'GET',
    path: '/api/alerts',
    summary: "One's own alerts, newest first",
    access: gates.anyMember,
    query: pageQuery.extend({ unread: z.stringbool().optional().describe('Leaves out those already read') }),
    response: pageOf(alertSchema),
  },
  countUnreadAlerts: {
    method: 'GET',
    path: '/api/alerts/unread-count',
    summary: `How many of one's alerts are unread, counted up to ${alertLimits.unreadCounted}`,
    access: gates.anyMember,
    response: z.object({ count: z.int() }),
  },
  markAllAlertsRead: {
    method: 'POST',
    path: '/api/alerts/read-all',
    summary: "Mark one's alerts as read",
    access: gates.anyMember,
    body: z.object({
      upToId: reference('Alert').optional().describe('The newest alert seen; later ones stay unread'),
    }),
    response: done,
  },
  getAlert: {
    method: 'GET',
    path: '/api/alerts/:id',
    summary: "One of one's own alerts",
    access: gates.anyMember,
    params: idParams,
    response: alertSchema,
  },
  markAlert: {
    method: 'PATCH',
    path: '/api/alerts/:id',
    summary: 'Mark an alert as read or unread',
    access: gates.anyMember,
    params: idParams,
    body: alertSchema.pick({ read: true }),
    response: alertSchema,
  },
  getNotificationPrefs: {
    method: 'GET',
    path: '/api/notification-prefs',
    summary: "One's notification preferences",
    access: gates.anyMember,
    response: notificationPrefsSchema,
  },
  changeNotificationPrefs: {
    method: 'PATCH',
    path: '/api/notification-prefs',
    summary: 'Turn kinds of alert on or off, or set quiet hours',
    access: gates.anyMember,
    body: prefsChangesSchema,
    response: notificationPrefsSchema,
  },
} satisfies Endpoints;
