import type { Member } from '@desk/core/model/member';
import type { Workspace } from '@desk/core/model/workspace';
import type { Reactions } from '../../desk/desk';
import { recordAudit } from './record';

type Value = Member[keyof Member] | Workspace[keyof Workspace];

const memberLabels = { displayName: 'Name', role: 'Role', permissions: 'Permissions' };

// A new setting does not compile until it has a label, so none goes unrecorded.
const workspaceLabels: Record<Exclude<keyof Workspace, 'id'>, string> = {
  name: 'Name',
  plan: 'Plan',
  timeZone: 'Time zone',
  closeAfterDays: 'Days until closing',
  aiEnabled: 'AI',
  mfaRequired: 'Multi-factor required',
  ssoEnabled: 'Single sign-on',
  allowedSignIn: 'Sign-in methods',
};

/** Members and the workspace are recorded here, whichever screen, link or command changed them. */
export const auditReactions: Reactions = {
  async workspaceSaved(write, { before, workspace }) {
    if (!before) return recordAudit(write, 'Created the workspace', workspace.name);
    const changes = differences(workspaceLabels, before, workspace);
    if (changes) await recordAudit(write, 'Changed the workspace', changes);
  },
  async memberSaved(write, { before, member }) {
    if (!before) return recordAudit(write, 'Added a member', `${member.email} as ${member.role}`);
    const changes = differences(memberLabels, before, member);
    if (changes) await recordAudit(write, 'Changed a member', `${member.email}. ${changes}`);
  },
  memberRemoved: (write, { member }) => recordAudit(write, 'Removed a member', member.email),
};

function differences<Field extends string>(
  labels: Record<Field, string>,
  before: Record<NoInfer<Field>, Value>,
  after: Record<NoInfer<Field>, Value>,
): string {
  return (Object.keys(labels) as Field[])
    .filter((field) => shown(before[field]) !== shown(after[field]))
    .map((field) => `${labels[field]}: ${shown(before[field])} → ${shown(after[field])}`)
    .join('; ');
}

function shown(value: Value): string {
  if (Array.isArray(value)) return [...value].sort().join(', ') || 'none';
  if (value === null || value === false) return 'off';
  return value === true ? 'on' : String(value);
}
