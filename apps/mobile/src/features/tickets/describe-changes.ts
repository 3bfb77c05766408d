import { whoeverUsesIt } from '@desk/core/model/macro';
import type { AlongChanges } from '@desk/core/model/triage';
import { useMembers } from '../../data/members';
import { useViewer } from '../../data/session/store';

const statusWords = { open: 'set open', pending: 'set pending', resolved: 'resolve' };

/** Puts changes into words, such as "set pending, priority high". */
export function useDescribeChanges(): (changes: AlongChanges) => string {
  const { uid } = useViewer().member;
  const members = useMembers();

  function assignment(to: string | null): string {
    if (to === null) return 'unassign';
    if (to === uid || to === whoeverUsesIt) return 'assign to me';
    return `assign to ${members.find((member) => member.uid === to)?.displayName ?? 'a colleague'}`;
  }

  return ({ status, resolutionNote, priority, type, assigneeUid, addTags = [], removeTags = [] }) =>
    [
      status && statusWords[status] + (resolutionNote ? ` as “${resolutionNote}”` : ''),
      priority && `priority ${priority}`,
      type && `type ${type}`,
      assigneeUid !== undefined && assignment(assigneeUid),
      ...addTags.map((tag) => `tag ${tag}`),
      ...removeTags.map((tag) => `untag ${tag}`),
    ]
      .filter(Boolean)
      .join(', ');
}
