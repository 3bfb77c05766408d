import { z } from 'zod';
import { emailField, requiredLine } from './fields';
import type { Reason } from './refusal';

const memberLimits = { displayName: 120 };

export const roles = ['agent', 'lead', 'admin'] as const;
export type Role = (typeof roles)[number];

export const permissions = [
  'tickets.assign',
  'tickets.resolve',
  'kb.edit',
  'contacts.edit',
  'ai.use',
] as const;
export type Permission = (typeof permissions)[number];

export const memberSchema = z.object({
  uid: z.string(),
  workspaceId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(roles),
  permissions: z.array(z.enum(permissions)),
  removed: z.boolean().describe('A former member, listed so that old tickets keep their names'),
  sample: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const newMemberSchema = z.object({
  displayName: requiredLine('Name', memberLimits.displayName),
  email: emailField,
  role: z.enum(roles, `Role must be one of ${roles.join(', ')}`),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const memberEditSchema = newMemberSchema
  .omit({ email: true })
  .extend({
    permissions: z
      .array(z.enum(permissions, `A permission is one of ${permissions.join(', ')}`))
      .overwrite((given) => [...new Set(given)])
      .describe("Left out, a new role brings its defaults and keeps the member's exceptions"),
  })
  .partial();
export type MemberEdit = z.infer<typeof memberEditSchema>;

export const memberRefusals = {
  lastAdministrator: {
    status: 409,
    code: 'last_administrator',
    message: 'The last administrator cannot be removed or demoted',
  },
} satisfies Record<string, Reason>;
