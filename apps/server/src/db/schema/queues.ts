export interface QueuesTables {
  saved_views: {
    id: string;
    workspaceId: string;
    /** Null on a shared view, which outlasts whoever made it. */
    ownerUid: string | null;
    name: string;
    filter: string;
    version: number;
  };
  /** Written when a member opens a ticket, never when a message arrives. */
  ticket_reads: {
    ticketId: string;
    memberUid: string;
    /** Of the last timeline item read; -1 once the member has marked the ticket unread. */
    position: number;
  };
}
