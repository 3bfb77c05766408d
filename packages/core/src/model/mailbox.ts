import { z } from 'zod';
import { emailField, optionalText, requiredLine, storable, wholeNumber } from './fields';
import type { Reason } from './refusal';

const mailboxLimits = { name: 120, host: 253, username: 254, secret: 2000, folder: 200 };

const mailProviders = ['google', 'microsoft'] as const;
export type MailProvider = (typeof mailProviders)[number];

const mailServerSchema = z.object({
  host: requiredLine('Server', mailboxLimits.host).regex(
    /^[\p{L}\p{N}_.:-]+$/u,
    'Server must be a host name such as mail.example.com',
  ),
  port: wholeNumber('Port', 1, 65535),
  security: z.enum(['tls', 'starttls']),
  username: optionalText('User name', mailboxLimits.username),
});
export type MailServer = z.infer<typeof mailServerSchema>;

// Not trimmed: a space can be part of a password.
const secretField = z
  .string()
  .overwrite(storable)
  .max(mailboxLimits.secret, `A password or secret can have at most ${mailboxLimits.secret} characters`)
  .optional()
  .describe('Leave out to keep the stored one, which works only while the server and user stay the same');

const shared = z.object({
  address: emailField,
  name: optionalText('Sender name', mailboxLimits.name).default(''),
  folder: requiredLine('Folder', mailboxLimits.folder).default('INBOX'),
  taggedReplies: z.boolean().default(true).describe('Whether answers go to address+token@domain'),
});

const takeExisting = z.boolean().default(false).describe('Also take the mail that is already in the folder');

export const passwordMailboxSchema = shared.extend({
  imap: mailServerSchema.extend({ password: secretField }).nullable(),
  smtp: mailServerSchema.extend({ password: secretField }).nullable(),
  takeExisting,
});
export type PasswordMailbox = z.infer<typeof passwordMailboxSchema>;

export const oauthMailboxSchema = shared.extend({
  provider: z.enum(mailProviders),
  clientId: requiredLine('Client ID', mailboxLimits.username),
  clientSecret: secretField,
  tenant: optionalText('Tenant', mailboxLimits.host)
    .regex(/^([\w-]+(\.[\w-]+)*)?$/, 'Tenant must be an ID or a domain')
    .default(''),
  takeExisting,
});
export type OauthMailbox = z.infer<typeof oauthMailboxSchema>;

/** A workspace's mailbox, without its secrets. */
export const mailboxSchema = shared.extend({
  imap: mailServerSchema.nullable(),
  smtp: mailServerSchema.nullable(),
  oauth: z.object({ provider: z.enum(mailProviders), clientId: z.string(), tenant: z.string() }).nullable(),
});
export type Mailbox = z.infer<typeof mailboxSchema>;

const troubleSchema = z.object({ since: z.string(), reason: z.string() }).nullable();

export const mailHealthSchema = z.object({
  lastFetchAt: z.string().nullable(),
  fetching: troubleSchema.describe('Set while mail cannot be fetched'),
  sending: troubleSchema.describe('Set while mail cannot be sent'),
});
export type MailHealth = z.infer<typeof mailHealthSchema>;

export const mailSetupSchema = z.object({
  mailbox: mailboxSchema.nullable(),
  health: mailHealthSchema,
  sendsAs: z.string().nullable().describe('The address that mail leaves from; null when none can leave'),
  waitingReplies: z.int().describe('Replies written while no mail could leave'),
  redirectUri: z.string().describe('To register with Google or Microsoft'),
});
export type MailSetup = z.infer<typeof mailSetupSchema>;

export const mailboxTestSchema = z.object({
  steps: z.array(z.object({ step: z.enum(['send', 'receive']), passed: z.boolean(), detail: z.string() })),
});
export type MailboxTest = z.infer<typeof mailboxTestSchema>;

export const mailboxRefusals = {
  signInRefused: {
    status: 400,
    code: 'mailbox_sign_in_refused',
    message: 'The mail server refused the sign-in',
  },
} satisfies Record<string, Reason>;
