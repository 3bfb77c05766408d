import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { Button } from '../../../ui/button';
import { editTicket } from '../edit-ticket';
import { ResolutionSheet } from '../sheets';

interface Props {
  ticket: Ticket;
  lastSeenItemId: string | null;
  onClose: () => void;
}

export function ResolveSheet({ ticket, lastSeenItemId, onClose }: Props): ReactNode {
  // The sheet covers the timeline, so what arrives while it is open has not been seen.
  const [seen] = useState(lastSeenItemId);
  return (
    <ResolutionSheet
      {...{ ticket, onClose }}
      title={`Resolve #${ticket.number}`}
      onResolve={(resolutionNote) =>
        editTicket(ticket, { resolutionNote, status: 'resolved', lastSeenItemId: seen }, 'Ticket resolved')
      }
      remedy={seen !== lastSeenItemId && <Button look="quiet" label="Review" onPress={onClose} />}
    />
  );
}
