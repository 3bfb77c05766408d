import { gates } from '@desk/core/rules/permissions';
import { useMembers } from '../../data/members';
import { useAllowed, useViewer } from '../../data/session/store';
import type { Choice } from '../../ui/choice';

/** Whom the viewer may assign: anyone with tickets.assign, otherwise only themselves. */
export function useAssigneeChoices(): Choice<string | null>[] {
  const { member: me } = useViewer();
  const mayAssign = useAllowed(gates.assign);
  const others = useMembers().filter(({ uid, removed }) => mayAssign && !removed && uid !== me.uid);
  return [
    { value: null, label: 'Unassigned' },
    { value: me.uid, label: me.displayName, detail: 'You' },
    ...others.map(({ uid, displayName, sample }) => ({
      value: uid,
      label: displayName,
      detail: sample ? 'Sample' : undefined,
    })),
  ];
}

export function useAssigneeName(uid: string | null): string {
  const { member: me } = useViewer();
  const assignee = [me, ...useMembers()].find((member) => member.uid === uid);
  return uid === null ? 'Unassigned' : (assignee?.displayName ?? 'Assigned');
}
