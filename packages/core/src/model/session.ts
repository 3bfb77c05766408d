import { z } from 'zod';
import { memberSchema } from './member';
import type { Reason } from './refusal';
import { day, minute } from './time';
import { signInMethods, workspaceSchema } from './workspace';

export const sessionLimits = { accessMs: 15 * minute, idleMs: 90 * day, token: 1000, device: 80 };
export const passwordLimits = { least: 15, most: 256 };

const clients = ['phone', 'web', 'api'] as const;
export type Client = (typeof clients)[number];

/** Who is looking: all that a gate needs in order to decide, in the app and on the server alike. */
export const viewerSchema = z.object({
  member: memberSchema,
  workspace: workspaceSchema,
  client: z.enum(clients),
});
export type Viewer = z.infer<typeof viewerSchema>;

export const grantSchema = viewerSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('A web client gets a cookie instead'),
});
export type Grant = z.infer<typeof grantSchema>;

const challengeSchema = z.object({
  mfaRequired: z.literal(true),
  challenge: z.string().describe('Stands for the first step at POST /auth/mfa, and is good for nothing else'),
  enrolled: z.boolean().describe('False when the member must first set up an authenticator'),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** How a first step ends: signed in, or asked for the second. */
export const admissionSchema = z.union([grantSchema, challengeSchema]);
export type Admission = z.infer<typeof admissionSchema>;

export function isChallenge(admission: Admission): admission is Challenge {
  return 'challenge' in admission;
}

/** A session, as its member sees it. */
export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  client: z.enum(clients),
  method: z.enum(signInMethods),
  address: z.string().describe('The network address that it signed in from'),
  createdAt: z.string(),
  lastSeenAt: z.string(),
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const passwordField = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(passwordLimits.most, `Password can have at most ${passwordLimits.most} characters`);

export const newPasswordField = passwordField.min(
  passwordLimits.least,
  `Password needs at least ${passwordLimits.least} characters`,
);

export const signInRefusals = {
  workspaceNotFound: { status: 404, code: 'workspace_not_found', message: 'Workspace not found' },
  noAccess: { status: 403, code: 'no_access', message: 'No access to this workspace' },
  wrongPassword: { status: 401, code: 'wrong_password', message: 'Wrong email or password' },
  methodOff: {
    status: 403,
    code: 'method_off',
    message: 'This workspace does not allow that way of signing in',
  },
  tookTooLong: { status: 401, code: 'sign_in_expired', message: 'That sign-in has expired. Start again' },
  tooManyAttempts: {
    status: 429,
    code: 'too_many_attempts',
    message: 'Too many wrong passwords. Try again in 15 minutes',
  },
} satisfies Record<string, Reason>;
