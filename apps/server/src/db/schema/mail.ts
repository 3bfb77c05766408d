import type { Generated } from 'kysely';
import type { MailOutcome } from '@desk/core/model/mail';

export interface MailTables {
  /** The ledger. */
  received_mails: {
    id: string;
    workspaceId: string;
    /** Equal for two copies of one mail. */
    fingerprint: string;
    /** The raw mail in the file store; null when it was too large to keep. */
    fileHash: string | null;
    size: number;
    receivedAt: string;
    sender: string;
    subject: string;
    outcome: MailOutcome;
    reason: string | null;
    ticketId: string | null;
    /** 1 while the mail is on no timeline. */
    setAside: number;
  };
  /** The Message-IDs that lead to a ticket. */
  mail_threads: {
    workspaceId: string;
    messageId: string;
    /** Empty for a mail that the ticket holds; otherwise the address of the sender who cited the id. */
    citedBy: string;
    ticketId: string;
  };
  blocked_senders: { id: string; workspaceId: string; sender: string; blockedAt: string };
  /** What a ticket's next mail needs. Each column but the first is a JSON list. */
  conversations: { ticketId: string; cc: string; dropped: string; messageIds: string };
  /** Replies that have not reached everyone. */
  outgoing_replies: {
    key: Generated<number>;
    itemId: string;
    ticketId: string;
    workspaceId: string;
    /**
     * parked: written while no mail could leave. queued: behind another reply of its ticket.
     * scheduled: has a job. leaving: the mail server may have it. stopped: waits for an agent.
     */
    state: 'parked' | 'queued' | 'scheduled' | 'leaving' | 'stopped';
    notBefore: string;
    /** JSON: the addresses that have it already. */
    reached: string;
  };
  signatures: { memberUid: string; text: string };
}
