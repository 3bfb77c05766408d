import { z } from 'zod';
import { requiredText } from './fields';
import type { Reason } from './refusal';
import { minute } from './time';

export const mfaLimits = {
  digits: 6,
  wrongCodesPerLock: 5,
  lockMs: 5 * minute,
  wrongCodesInARow: 100,
  /** Long enough to sit out a lock, or to install an authenticator app. */
  challengeMs: 30 * minute,
  mailedCodeMs: 10 * minute,
  recoveryCodes: 10,
  recoveryCodeLength: 24,
};

const shapeOfACode = new RegExp(`^(\\d{${mfaLimits.digits}}|[A-Z0-9]{${mfaLimits.recoveryCodeLength}})$`);

/** A code from the authenticator or a mail, or a recovery code, however it was spaced or cased. */
export const codeField = requiredText('Code', 100)
  .overwrite((code) =>
    code
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  )
  .regex(shapeOfACode, `Enter the ${mfaLimits.digits}-digit code, or a whole recovery code`);

export const enrolmentSchema = z.object({
  key: z.string().describe('The key to type into an authenticator app, in base32'),
  uri: z.string().describe('The same as an otpauth:// link, for a QR code'),
  enrolment: z.string().describe('Send it back with the first code'),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const secondStepSchema = z.object({
  enrolledAt: z.string().nullable(),
  recoveryCodesLeft: z.int(),
});
export type SecondStep = z.infer<typeof secondStepSchema>;

export const mfaPolicySchema = z.object({
  mfaRequired: z.boolean(),
  mailedCodes: z.boolean().describe('Whether Resend may mail a code'),
});
export type MfaPolicy = z.infer<typeof mfaPolicySchema>;

// None is a 401, which would tell a signed-in app that its session is over.
export const mfaRefusals = {
  wrongCode: { status: 400, code: 'wrong_code', message: 'Wrong code' },
  locked: { status: 429, code: 'mfa_locked', message: 'Too many wrong codes. Try again in 5 minutes' },
  recoveryOnly: {
    status: 403,
    code: 'recovery_only',
    message: 'Too many wrong codes. Use a recovery code, or ask an administrator to reset your second step',
  },
  cannotMail: { status: 409, code: 'cannot_mail_code', message: 'A code cannot be mailed' },
  notEnrolled: { status: 409, code: 'not_enrolled', message: 'Set up an authenticator first' },
  staleEnrolment: {
    status: 409,
    code: 'stale_enrolment',
    message: 'That key is no longer valid. Start again',
  },
  required: { status: 409, code: 'mfa_required', message: 'This workspace requires a second step' },
} satisfies Record<string, Reason>;
