import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { FolderNotice } from './folder-notice';
import { LeadToSurvivor, useDraftsOfMerged } from './follow-merge';
import { NextNotice, UndoNotice } from './queue-notices';

export function TicketFoot({ ticket }: { ticket: Ticket }): ReactNode {
  useDraftsOfMerged(ticket);
  if (ticket.mergedIntoId) return <LeadToSurvivor ticket={ticket} survivorId={ticket.mergedIntoId} />;
  return (
    <>
      <UndoNotice ticket={ticket} />
      <FolderNotice ticket={ticket} />
      <NextNotice ticket={ticket} />
    </>
  );
}
