import { z } from 'zod';
import { timeZoneField } from './fields';
import { day, hour } from './time';

export const alertLimits = {
  text: 400,
  keptMs: 90 * day,
  unreadCounted: 100,
  tests: { limit: 30, windowMs: hour },
};

/** The kinds that a member can turn off. */
export const routedKinds = [
  'assigned',
  'customer_reply',
  'mention',
  'new_ticket',
  'sla_warning',
  'snooze_ended',
  'mail_problem',
] as const;
export type RoutedKind = (typeof routedKinds)[number];

const alertKinds = [...routedKinds, 'test'] as const;
export type AlertKind = (typeof alertKinds)[number];

export const alertTitles: Record<AlertKind, string> = {
  assigned: 'Ticket assigned',
  customer_reply: 'Customer replied',
  mention: 'Mention',
  new_ticket: 'New unassigned ticket',
  sla_warning: 'SLA breach soon',
  snooze_ended: 'Snooze ended',
  mail_problem: 'Mail problem',
  test: 'Test alert',
};

/** How an alert reaches beyond the Alerts list. The last two never do. */
const notices = ['audible', 'silent', 'muted', 'sample'] as const;
export type Notice = (typeof notices)[number];

export const alertSchema = z.object({
  id: z.string(),
  recipientUid: z.string(),
  kind: z.enum(alertKinds),
  ticketId: z.string().nullable().describe('Null for an alert about no single ticket'),
  ticketNumber: z.int().nullable(),
  text: z.string(),
  createdAt: z.string(),
  read: z.boolean(),
  notice: z.enum(notices).describe("What the recipient's preferences made of it when it was raised"),
});
export type Alert = z.infer<typeof alertSchema>;

export const clockTimeField = z
  .string('Time must look like 22:00')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Time must look like 22:00');

const choices = z.object({
  ...(Object.fromEntries(routedKinds.map((kind) => [kind, z.boolean()])) as Record<RoutedKind, z.ZodBoolean>),
  quietStart: clockTimeField.nullable(),
  quietEnd: clockTimeField.nullable(),
});

export const notificationPrefsSchema = choices.extend({
  uid: z.string(),
  timeZone: z.string().describe("Where quiet hours apply; the workspace's zone until one is set"),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const prefsChangesSchema = choices.extend({ timeZone: timeZoneField }).partial();
export type PrefsChanges = z.infer<typeof prefsChangesSchema>;
