import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { messageKinds } from '@desk/core/model/timeline';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import { messageDraftIn } from '../../data/drafts/draft';
import { useUnsent } from '../../data/unsent';
import { askForComposer, moveResolutionDraft, showInstead, useTicket, useTimeline } from '../tickets';

/** A merged ticket's screen gives way to the survivor's, and takes what was typed along. */
export function LeadToSurvivor({ ticket, survivorId }: { ticket: Ticket; survivorId: string }): ReactNode {
  const survivor = useTicket(survivorId).data;
  const sending = useUnsent((unsent) => unsent.sending);
  const isReady = useIsFocused() && survivor !== undefined && sending !== undefined;
  const follow = useEffectEvent(async () => {
    if (!survivor) return;
    await sending?.outbox.followMerge(ticket.id, survivor);
    await sending?.store.change((unsent) => moveResolutionDraft(unsent, ticket, survivor));
  });
  useEffect(() => {
    if (!isReady) return undefined;
    let isShown = true;
    // If the device cannot write, the draft stays listed under Drafts and is offered again.
    void follow()
      .catch(() => undefined)
      .then(() => isShown && showInstead(survivorId));
    return () => void (isShown = false);
  }, [isReady, survivorId]);
  return null;
}

/** The survivor may be opened directly, while a draft still lies on a ticket that was merged into it. */
export function useDraftsOfMerged(ticket: Ticket): void {
  const items = useTimeline(ticket.id).data ?? [];
  const mergedIds = items.flatMap(({ event }) => (event?.type === mergeEvents.into && event.from) || []);
  const stray = useUnsent(({ drafts }) =>
    Object.values(drafts).find((draft) => draft.kind !== 'form' && mergedIds.includes(draft.ticket.id)),
  );
  const adopt = useEffectEvent(async () => {
    if (stray && stray.kind !== 'form' && !ticket.mergedIntoId)
      await useUnsent.getState().sending?.outbox.followMerge(stray.ticket.id, ticket);
  });
  useEffect(() => void adopt().catch(() => undefined), [stray]);
  // The outbox may bring one here while this screen is open.
  const brought = useUnsent((unsent) =>
    messageKinds.find((kind) => messageDraftIn(unsent, kind, ticket.id)?.begunOn),
  );
  useEffect(() => brought && askForComposer(ticket.id, brought), [brought, ticket.id]);
}
