import type { Alert } from './alert';
import type { Contact } from './contact';
import type { Member } from './member';
import type { Ticket } from './ticket';
import type { TimelineItem } from './timeline';
import type { Workspace } from './workspace';

/** What a write tells the features that react to it. `before` is null for a new record. */
export interface Happenings {
  workspaceSaved: { before: Workspace | null; workspace: Workspace };
  memberSaved: { before: Member | null; member: Member };
  memberRemoved: { member: Member };
  contactSaved: { before: Contact | null; contact: Contact };
  ticketSaved: {
    before: Ticket | null;
    ticket: Ticket;
    /** The message that came with the change, if one did. */
    message: TimelineItem | null;
    /** Uploads that the author wants on that message. */
    attachmentIds: string[];
  };
  /** Tickets that became unassigned because their assignee is no longer a member. */
  ticketsOrphaned: { formerUid: string; tickets: Ticket[] };
  alertsRaised: { alerts: Alert[] };
  /** One alert, stored once, for every member. */
  teamAlerted: { alertId: string };
  replyWithdrawn: { ticket: Ticket; reply: TimelineItem };
  /** Told while the ticket and its timeline can still be read. */
  ticketDeleting: { ticket: Ticket };
  /** The last step of an erasure: their tickets are gone. Whatever else names them must go now. */
  contactErasing: { contact: Contact };
  /** The data is from a backup. What waited to be sent then may have been sent since. */
  deskRestored: object;
  /** The rows came from another kind of database, so the search indexes are empty. */
  rowsCopied: object;
}

/** Names what a committed write changed, so that apps can refresh it. It carries no content. */
export interface Change {
  topic: string;
  id?: string;
  /** Set when only one member is concerned. */
  memberUid?: string;
}
