import type { Actor } from '../model/actor';
import { permissions, type Member, type Permission, type Role } from '../model/member';
import { Refusal, refusals } from '../model/refusal';
import type { Viewer } from '../model/session';
import { planIncludes, type PlanFeature } from './plans';

const agentPermissions: Permission[] = ['tickets.resolve', 'contacts.edit', 'ai.use'];

export const defaultPermissions: Record<Role, Permission[]> = {
  agent: agentPermissions,
  lead: [...agentPermissions, 'tickets.assign'],
  admin: [...permissions],
};

/** The new role's defaults, with what was granted to or withheld from this member kept as it was. */
export function permissionsAs(role: Role, member: Pick<Member, 'role' | 'permissions'>): Permission[] {
  return permissions.filter((permission) => {
    const held = member.permissions.includes(permission);
    const isException = held !== defaultPermissions[member.role].includes(permission);
    return isException ? held : defaultPermissions[role].includes(permission);
  });
}

/** What an action demands. The app hides the action and the server refuses it by the same gate. */
export interface Gate {
  permission?: Permission;
  roles?: Role[];
  feature?: PlanFeature;
  notOnPhones?: true;
}

const administer = { roles: ['admin'], notOnPhones: true } satisfies Gate;

export const gates = {
  anyMember: {},
  assign: { permission: 'tickets.assign' },
  resolve: { permission: 'tickets.resolve' },
  close: { permission: 'tickets.resolve', notOnPhones: true },
  editContacts: { permission: 'contacts.edit' },
  editArticles: { permission: 'kb.edit', feature: 'knowledge' },
  useAi: { permission: 'ai.use', feature: 'ai' },
  lead: { roles: ['lead', 'admin'] },
  readReports: { roles: ['lead', 'admin'], feature: 'reports' },
  beAway: { feature: 'rules' },
  administer,
  editRules: { ...administer, feature: 'rules' },
  editWebhooks: { ...administer, feature: 'webhooks' },
} satisfies Record<string, Gate>;

export function allows({ member, workspace, client }: Viewer, gate: Gate): boolean {
  if (gate.permission && !member.permissions.includes(gate.permission)) return false;
  if (gate.roles && !gate.roles.includes(member.role)) return false;
  if (gate.feature && !planIncludes(workspace.plan, gate.feature)) return false;
  if (gate.feature === 'ai' && !workspace.aiEnabled) return false;
  return !(gate.notOnPhones && client === 'phone');
}

export function requireAllowed(actor: Actor, gate: Gate): void {
  if (actor.kind === 'member' && !allows(actor.viewer, gate)) throw new Refusal(refusals.notPermitted);
}
