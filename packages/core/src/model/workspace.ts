import { z } from 'zod';
import { requiredLine, requiredText, timeZoneField, wholeNumber } from './fields';

const workspaceLimits = { id: 40, name: 80, closeAfterDays: 365 };

export const plans = ['basic', 'pro', 'enterprise'] as const;
export type Plan = (typeof plans)[number];

export const signInMethods = ['password', 'google', 'microsoft', 'sso'] as const;
export type SignInMethod = (typeof signInMethods)[number];

export const workspaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  plan: z.enum(plans),
  mfaRequired: z.boolean(),
  ssoEnabled: z.boolean(),
  aiEnabled: z.boolean(),
  allowedSignIn: z.array(z.enum(signInMethods)),
  timeZone: z.string(),
  closeAfterDays: z.int().nullable(),
});
export type Workspace = z.infer<typeof workspaceSchema>;

/** An identifier as someone types it to sign in. */
export const workspaceField = requiredText('Workspace', workspaceLimits.id).toLowerCase();

export const newWorkspaceIdField = workspaceField.regex(
  /^[a-z0-9][a-z0-9-]*$/,
  'Workspace can have only letters, digits and hyphens',
);
export const workspaceNameField = requiredLine('Workspace name', workspaceLimits.name);

/** How members sign in is changed elsewhere, where it can be checked that nobody is locked out. */
export const workspaceEditSchema = z
  .strictObject({
    name: workspaceNameField,
    timeZone: timeZoneField,
    plan: z.enum(plans, `Plan must be one of ${plans.join(', ')}`),
    aiEnabled: z.boolean(),
    closeAfterDays: wholeNumber('Days until closing', 1, workspaceLimits.closeAfterDays).nullable(),
  })
  .partial();
export type WorkspaceEdit = z.infer<typeof workspaceEditSchema>;
