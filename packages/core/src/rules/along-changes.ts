import { whoeverUsesIt } from '../model/macro';
import { invalidField } from '../model/refusal';
import type { Viewer } from '../model/session';
import type { Ticket } from '../model/ticket';
import type { AlongChanges } from '../model/triage';
import { allows, gates } from './permissions';
import { canChange, changeTicket } from './ticket-changes';
import type { Cause, Outcome } from './ticket-status';

/** What the changes that go along with a message can touch. */
export type AlongState = Pick<
  Ticket,
  'status' | 'resolutionNote' | 'priority' | 'type' | 'assigneeUid' | 'tags'
>;

export function hasChanges(changes: AlongChanges): boolean {
  return Object.values(changes).some((to) => (Array.isArray(to) ? to.length > 0 : to !== undefined));
}

/** Two macros in one message: the later one wins where they differ. Undefined when nothing changes. */
export function joinChanges(earlier: AlongChanges = {}, later: AlongChanges = {}): AlongChanges | undefined {
  const tags = (own: 'addTags' | 'removeTags', opposite: typeof own): string[] => [
    ...new Set([
      ...(earlier[own] ?? []).filter((tag) => !later[opposite]?.includes(tag)),
      ...(later[own] ?? []),
    ]),
  ];
  const joined = {
    ...earlier,
    ...later,
    resolutionNote: (later.status ? later : earlier).resolutionNote,
    addTags: tags('addTags', 'removeTags'),
    removeTags: tags('removeTags', 'addTags'),
  };
  return hasChanges(joined) ? joined : undefined;
}

export function requireNoteForResolving({ status, resolutionNote }: AlongChanges): void {
  if (status === 'resolved' && !resolutionNote)
    throw invalidField('resolutionNote', 'Resolution note is required');
  if (status !== 'resolved' && resolutionNote)
    throw invalidField('resolutionNote', 'Resolution note can be given only while resolving');
}

/** A message may have waited on a phone for hours, so its status is reached by legal moves from any other. */
export function changeAlong(ticket: Ticket, changes: AlongChanges, cause: Cause): Outcome {
  const opening = changes.status ? openingOf(ticket, cause) : {};
  const opened = changeTicket(ticket, opening, cause);
  const changed = changeTicket(opened.ticket, changes, cause);
  return { ticket: changed.ticket, events: [...opened.events, ...changed.events] };
}

/** A macro's changes as this member can make them on this ticket. The rest is left out before it is shown. */
export function usableChanges(changes: AlongChanges, ticket: Ticket, viewer: Viewer): AlongChanges {
  const { assigneeUid: named, status, resolutionNote, ...plain } = changes;
  const assigneeUid = named === whoeverUsesIt ? viewer.member.uid : named;
  return {
    ...plain,
    ...(canChange(ticket, { assigneeUid }, viewer) && { assigneeUid }),
    ...(status && (status !== 'resolved' || allows(viewer, gates.resolve)) && { status, resolutionNote }),
  };
}

/** The changes that undo those from `before` to `after`. What someone has changed again since stays. */
export function reversal(before: AlongState, after: AlongState, now: AlongState): AlongChanges {
  const reverts = (field: keyof AlongState): boolean =>
    before[field] !== after[field] && now[field] === after[field];
  const status = before.status === 'pending' || before.status === 'resolved' ? before.status : 'open';
  return {
    ...(reverts('status') && { status, resolutionNote: before.resolutionNote ?? undefined }),
    ...(reverts('priority') && { priority: before.priority }),
    ...(reverts('type') && { type: before.type }),
    ...(reverts('assigneeUid') && { assigneeUid: before.assigneeUid }),
    addTags: before.tags.filter((tag) => !after.tags.includes(tag)),
    removeTags: after.tags.filter((tag) => !before.tags.includes(tag)),
  };
}

function openingOf({ status }: Ticket, { by }: Cause): AlongChanges {
  if (status === 'new') return { assigneeUid: by.id };
  return status === 'resolved' ? { status: 'open' } : {};
}
