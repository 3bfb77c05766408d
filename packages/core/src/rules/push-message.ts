import { alertTitles, type Alert } from '../model/alert';
import type { PushMessage } from '../model/push';

/** Without a preview it holds the kind and the ticket's number, and nothing that anyone wrote. */
export function pushMessageOf(
  { id: alertId, kind, ticketId, ticketNumber, recipientUid, text }: Alert,
  { to, badge, silent, preview }: { to: string; badge: number; silent: boolean; preview: boolean },
): PushMessage {
  const bare = ticketNumber === null ? 'Open Alerts to read it' : `Ticket #${ticketNumber}`;
  return {
    to,
    badge,
    title: alertTitle(kind),
    body: preview || kind === 'test' ? text : bare,
    data: { alertId, kind, ticketId, recipientUid, silent },
  };
}

/** A newer server may know more kinds. */
export function alertTitle(kind: string): string {
  return (alertTitles as Record<string, string>)[kind] ?? 'Alert';
}
