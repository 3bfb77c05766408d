import type { Score } from '@desk/core/model/portal';

export interface PortalTables {
  /** A row without a score means that the customer has been asked. */
  ratings: {
    ticketId: string;
    score: Score | null;
    comment: string | null;
    /** Who held the ticket when it was rated. */
    assigneeUid: string | null;
    updatedAt: string;
  };
}
