import type { Macro } from '@desk/core/model/macro';
import type { Viewer } from '@desk/core/model/session';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind } from '@desk/core/model/timeline';
import { hasChanges, usableChanges } from '@desk/core/rules/along-changes';
import { fillFields } from '@desk/core/rules/macro-text';
import { plainText } from '@desk/core/rules/rich-text';
import { useAction } from '../../data/change';
import { useViewer } from '../../data/session/store';
import { heldTimeline } from '../../data/timeline';
import type { Slots } from '../../extend/slots';
import { confirm } from '../../ui/confirm';
import { capitalized } from '../../ui/format';
import { editTicket, useDescribeChanges } from '../tickets';

/** A macro as it would be on this ticket, in this member's hands. */
export function filledIn(macro: Macro, ticket: Ticket, viewer: Viewer): Macro {
  return {
    ...macro,
    bodyHtml: fillFields(macro.bodyHtml, { ...viewer, ticket }),
    changes: usableChanges(macro.changes, ticket, viewer),
  };
}

/** The text of a note is never offered to a reply. One's own copy of a shared one is told apart from it. */
export function fitting(macros: Macro[], kind: MessageKind | undefined): Macro[] {
  const teamNames = new Set(macros.filter(({ shared }) => shared).map(({ name }) => name));
  return macros
    .filter((macro) => !kind || macro.kind === kind || !hasText(macro))
    .map((macro) =>
      !macro.shared && teamNames.has(macro.name) ? { ...macro, name: `${macro.name} (yours)` } : macro,
    );
}

function hasText({ bodyHtml }: Macro): boolean {
  return plainText(bodyHtml) !== '';
}

/**
 * Text goes into the composer, where it is read before it is sent, and its changes wait with it.
 * Changes alone are made after a question, unless there is a message for them to go along with.
 */
export function useMacro(
  { ticket, compose }: Slots['ticketAction'],
  isComposing: () => boolean,
): (macro: Macro) => void {
  const viewer = useViewer();
  const describe = useDescribeChanges();
  const alone = useAction(async ({ name, changes }: Macro) => {
    if (!hasChanges(changes)) throw new Error('Nothing in it is yours to change on this ticket');
    const lastSeenItemId = heldTimeline(ticket.id)?.items.at(-1)?.id ?? null;
    // A new ticket moves on only by being assigned.
    const taking = ticket.status === 'new' && changes.status ? { assigneeUid: viewer.member.uid } : {};
    const all = { ...taking, ...changes };
    if (await confirm({ title: name, message: `${capitalized(describe(all))}.`, yes: 'Apply' }))
      await editTicket(ticket, { ...all, lastSeenItemId }, 'Ticket changed');
  });
  return (macro) => {
    const filled = filledIn(macro, ticket, viewer);
    if (hasText(filled)) compose(filled.kind, filled.bodyHtml, filled.changes);
    else if (isComposing()) compose(filled.kind, '', filled.changes);
    else alone.run(filled);
  };
}
