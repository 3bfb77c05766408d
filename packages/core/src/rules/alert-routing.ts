import type { Actor } from '../model/actor';
import type { AlertKind, Notice, NotificationPrefs } from '../model/alert';
import type { Happenings } from '../model/happening';
import { roles, type Role } from '../model/member';
import type { Ticket } from '../model/ticket';
import { gates } from './permissions';
import { isQuiet } from './quiet-hours';

/** An alert before it has recipients. It goes once to each member who is named or has one of the roles. */
export interface News {
  kind: AlertKind;
  recipientUids?: readonly string[];
  roles?: readonly Role[];
  ticket?: Pick<Ticket, 'id' | 'number' | 'sample'>;
  /** A whole sentence. It may be shown on a lock screen, so it never quotes a note. */
  text: string;
}

export const leadRoles: readonly Role[] = gates.lead.roles;

/** What a saved ticket gives cause to tell. `mentioned` are the members that its note names. */
export function newsOf(
  { before, ticket, message }: Happenings['ticketSaved'],
  by: Actor,
  mentioned: string[],
): News[] {
  // An import brings history, not news. What people do to such a ticket afterwards is news again.
  if (ticket.channel === 'import' && (before === null || by.kind === 'system')) return [];
  const { assigneeUid } = ticket;
  const about = `#${ticket.number}: ${ticket.subject}`;
  const news: Omit<News, 'ticket'>[] = [];
  if (assigneeUid !== null && assigneeUid !== before?.assigneeUid) {
    if (assigneeUid !== by.id)
      news.push({ kind: 'assigned', recipientUids: [assigneeUid], text: `${by.name} assigned you ${about}` });
  } else if (before === null) {
    news.push({ kind: 'new_ticket', roles, text: `${ticket.contact.name} opened ${about}` });
  } else if (message?.kind === 'customer_message') {
    const text = `${message.authorName} replied on ${about}`;
    news.push(
      assigneeUid === null
        ? { kind: 'new_ticket', roles, text }
        : { kind: 'customer_reply', recipientUids: [assigneeUid], text },
    );
  }
  // Of spam, only a colleague's own words are news.
  if (ticket.folder === 'spam') news.length = 0;
  if (mentioned.length > 0)
    news.push({ kind: 'mention', recipientUids: mentioned, text: `${by.name} mentioned you on ${about}` });
  return news.map((item) => ({ ...item, ticket }));
}

/** One alert however many tickets a former member leaves behind. */
export function newsOfOrphans(formerName: string, tickets: Ticket[]): News {
  const [ticket] = tickets;
  const left = `${formerName} is no longer a member, so`;
  const what =
    ticket && tickets.length === 1
      ? { ticket, text: `${left} nobody has #${ticket.number}: ${ticket.subject}` }
      : { text: `${left} ${tickets.length} tickets are unassigned` };
  return { kind: 'new_ticket', roles: leadRoles, ...what };
}

export function noticeFor(kind: AlertKind, prefs: NotificationPrefs, instant: string): Notice {
  if (kind !== 'test' && !prefs[kind]) return 'muted';
  return isQuiet(prefs, instant) ? 'silent' : 'audible';
}

export function notifies(notice: Notice): boolean {
  return notice === 'audible' || notice === 'silent';
}
