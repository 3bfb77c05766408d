import { z } from 'zod';
import { emailField, fieldLimits, optionalText, requiredText } from './fields';
import type { Reason } from './refusal';

export const mailLimits = {
  bytes: 50 * 1024 * 1024,
  nesting: 50,
  parts: 1000,
  lines: 1_500_000,
  /** The characters of a message that the timeline shows. A longer one is attached in full. */
  shown: 300_000,
  cc: 20,
  signature: 2000,
  acknowledgement: 2000,
  blockedSender: 254,
};

export const mailOutcomes = ['created', 'appended', 'duplicate', 'auto_reply', 'bounce', 'rejected'] as const;
export type MailOutcome = (typeof mailOutcomes)[number];

export const receiptSchema = z.object({
  outcome: z.enum(mailOutcomes),
  ticketId: z.string().nullable(),
  reason: z.string().nullable().describe('Why the mail did not become a message'),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A row of the ledger. */
export const receivedMailSchema = receiptSchema.extend({
  id: z.string(),
  receivedAt: z.string(),
  from: z.string(),
  subject: z.string(),
  size: z.int(),
  kept: z.boolean().describe('Whether the desk has the raw mail'),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

export const originalMailSchema = z.object({
  headers: z.array(z.object({ name: z.string(), value: z.string() })),
  text: z.string().describe('All of the text, with nothing folded'),
});
export type OriginalMail = z.infer<typeof originalMailSchema>;

export const blockedReason = 'The sender is blocked';

export const blockedSenderField = requiredText('Sender', mailLimits.blockedSender)
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^\*?@/, ''))
  .refine(
    (typed) => emailField.safeParse(typed.includes('@') ? typed : `anyone@${typed}`).success,
    'Sender must be an address such as name@example.com, or a domain such as example.com',
  );

export const blockedSenderSchema = z.object({ id: z.string(), sender: z.string(), blockedAt: z.string() });
export type BlockedSender = z.infer<typeof blockedSenderSchema>;

export const recipientsSchema = z.object({
  to: z.string().describe("The contact's address"),
  cc: z.array(z.string()),
  mailed: z.enum(['yes', 'not_set_up', 'sample']).describe('Whether a reply leaves by mail'),
});
export type Recipients = z.infer<typeof recipientsSchema>;

/** Additions and removals rather than a whole list, so that two agents' edits cannot undo each other. */
export const ccChangeSchema = z.object({
  add: z.array(emailField).max(mailLimits.cc).default([]),
  remove: z.array(requiredText('Email', fieldLimits.email)).max(mailLimits.cc).default([]),
});
export type CcChange = z.infer<typeof ccChangeSchema>;

export const signatureSchema = z.object({ signature: optionalText('Signature', mailLimits.signature) });

export const acknowledgementSchema = z.object({
  enabled: z.boolean(),
  text: requiredText('Text', mailLimits.acknowledgement).describe('{number} stands for the ticket number'),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const mailRefusals = {
  tooLarge: {
    status: 413,
    code: 'mail_too_large',
    message: `The mail is larger than ${mailLimits.bytes / 1024 / 1024} MB`,
  },
  unreadable: { status: 400, code: 'mail_unreadable', message: 'The mail cannot be read' },
  notSetUp: { status: 409, code: 'mail_not_set_up', message: 'Outgoing mail is not set up' },
  nothingToResend: {
    status: 409,
    code: 'nothing_to_resend',
    message: 'This reply does not need sending again',
  },
} satisfies Record<string, Reason>;

/** Headers of the desk's own mail. `reply` repeats the Message-ID, which some providers overwrite. */
export const markHeaders = { own: 'X-Ticket-Desk', reply: 'X-Ticket-Desk-Reply' };
