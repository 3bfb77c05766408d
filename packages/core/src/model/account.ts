import { z } from 'zod';
import { emailField, requiredText } from './fields';
import { newMemberSchema, roles } from './member';
import type { Reason } from './refusal';
import { newPasswordField, passwordField, sessionLimits } from './session';
import { day, hour } from './time';
import { workspaceField } from './workspace';

export const linkLimits = { invitationMs: 7 * day, resetMs: hour, resetMailsPerHour: 3 };

/** The app's screens that mailed links open. */
export const linkPaths = { invitation: 'invitation', reset: 'reset-password' };

export const tokenSchema = z.object({ token: requiredText('Token', sessionLimits.token) });

export const issuedLinkSchema = z.object({
  link: z.string().describe('Shown only this once'),
  expiresAt: z.string(),
  mailed: z.boolean().describe('False where no outgoing mail is set up'),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

export const invitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(roles),
  expiresAt: z.string(),
  expired: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const newInvitationSchema = newMemberSchema.omit({ displayName: true });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

/** Whom a link is for. */
export const linkOwnerSchema = z.object({
  workspace: z.string(),
  workspaceName: z.string(),
  email: z.string(),
});
export type LinkOwner = z.infer<typeof linkOwnerSchema>;

export const invitationOfferSchema = linkOwnerSchema.extend({
  role: z.enum(roles),
  password: z.enum(['required', 'optional', 'unused']).describe("By the workspace's sign-in methods"),
});
export type InvitationOffer = z.infer<typeof invitationOfferSchema>;

export const ownNameSchema = newMemberSchema.pick({ displayName: true });

export const acceptanceSchema = tokenSchema.extend({
  ...ownNameSchema.shape,
  password: newPasswordField.optional(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const resetRequestSchema = z.object({ workspace: workspaceField, email: emailField });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetSchema = tokenSchema.extend({ password: newPasswordField });
export type Reset = z.infer<typeof resetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  password: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountRefusals = {
  badInvitation: {
    status: 410,
    code: 'bad_invitation',
    message: 'This invitation has expired or was already used. Ask an administrator for a new one',
  },
  badResetLink: {
    status: 410,
    code: 'bad_reset_link',
    message: 'This link has expired or was already used. Ask for a new one',
  },
  passwordsOff: { status: 409, code: 'passwords_off', message: 'This workspace does not use passwords' },
  noResetMail: {
    status: 409,
    code: 'no_reset_mail',
    message: 'This desk cannot send mail. Ask an administrator for a reset link',
  },
  tooManyResets: {
    status: 429,
    code: 'too_many_resets',
    message: 'Too many links were asked for. Use one that you have, or try again in an hour',
  },
  ownReset: { status: 409, code: 'own_reset', message: 'Change your own password in Settings' },
  sampleMember: { status: 409, code: 'sample_member', message: 'Nobody can sign in as a sample member' },
} satisfies Record<string, Reason>;
