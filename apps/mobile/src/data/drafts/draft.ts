import type { MessageKind } from '@desk/core/model/timeline';
import { joinChanges } from '@desk/core/rules/along-changes';
import { plainText } from '@desk/core/rules/rich-text';
import type { Draft, MessageDraft, Unsent } from './format';

/** A ticket has one draft of each kind, so a note never turns into a reply. */
export function draftKey(kind: Draft['kind'], id: string): string {
  return `${kind}:${id}`;
}

export function keyOf(draft: Draft): string {
  return draftKey(draft.kind, draft.kind === 'form' ? draft.id : draft.ticket.id);
}

export function messageDraftIn(
  unsent: Unsent,
  kind: MessageKind,
  ticketId: string,
): MessageDraft | undefined {
  const draft = unsent.drafts[draftKey(kind, ticketId)];
  return draft?.kind === kind ? draft : undefined;
}

export function isBlank(draft: Draft): boolean {
  return (
    draft.kind !== 'form' && plainText(draft.bodyHtml) === '' && draft.files.length === 0 && !draft.changes
  );
}

/** Puts a message back into its composer, ahead of whatever has been typed there since. */
export function returnToDraft(unsent: Unsent, message: MessageDraft): void {
  const { kind, ticket, bodyHtml, files, lastSeenItemId, changes, begunOn, updatedAt } = message;
  const typedSince = messageDraftIn(unsent, kind, ticket.id);
  unsent.drafts[keyOf(message)] = {
    kind,
    ticket,
    bodyHtml: bodyHtml + (typedSince?.bodyHtml ?? ''),
    files: [...files, ...(typedSince?.files ?? [])],
    lastSeenItemId,
    changes: joinChanges(changes, typedSince?.changes),
    begunOn: begunOn ?? typedSince?.begunOn,
    updatedAt,
  };
}
