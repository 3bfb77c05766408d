import { z } from 'zod';
import { optionalText, requiredLine, requiredText } from './fields';
import type { Reason } from './refusal';
import { minute, second } from './time';

export const providerLimits = {
  tripMs: 15 * minute,
  codeMs: 60 * second,
  text: 1000,
  list: 50,
  certificates: 20_000,
  metadata: 500_000,
  /** Of metadata and of a SAML response. They leave room for a member of 2,000 groups. */
  xmlNodes: 2500,
  xmlAttributes: 10_000,
  xmlDepth: 30,
};

export const providerMethods = ['google', 'microsoft', 'sso'] as const;
export type ProviderMethod = (typeof providerMethods)[number];

const googleIssuer = 'https://accounts.google.com';
const microsoftAuthority = 'https://login.microsoftonline.com';

// Plain HTTP is for a provider on the server's own machine, and nothing else.
const safeAddress = /^(https:\/\/[^\s/?#@\\]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)([/?]\S*)?$/i;

export function providerAddress(label: string): z.ZodString {
  return requiredText(label, providerLimits.text).refine(
    (address) => safeAddress.test(address) && z.url().safeParse(address).success,
    `${label} must be an address that starts with https://`,
  );
}

const client = {
  clientId: requiredLine('Client ID', providerLimits.text),
  clientSecret: optionalText('Client secret', providerLimits.text)
    .optional()
    .describe('Never sent back. Left out, the saved one stays while the issuer and client ID do'),
};

const googleSchema = z.object({
  kind: z.literal('google'),
  ...client,
  domains: z
    .array(requiredLine('Domain', 253).toLowerCase())
    .max(providerLimits.list)
    .default([])
    .describe('Google Workspace domains. Empty allows any account that is a member'),
  issuer: providerAddress('Issuer').default(googleIssuer),
});

const microsoftSchema = z.object({
  kind: z.literal('microsoft'),
  ...client,
  tenants: z
    .array(z.guid('A tenant ID looks like 9188040d-6c67-4c5b-b112-36a304b66dad').toLowerCase())
    .min(1, 'Tenant ID is required')
    .max(providerLimits.list),
  authority: providerAddress('Authority')
    .overwrite((address) => address.replace(/\/$/, ''))
    .default(microsoftAuthority),
});

const oidcSchema = z.object({
  kind: z.literal('oidc'),
  ...client,
  // Discovery from the longer address would skip the comparison of issuers.
  issuer: providerAddress('Issuer').overwrite((address) => address.replace(/\/\.well-known\/.*/, '')),
});

export const samlEndpointSchema = z.object({
  entityId: requiredLine('Entity ID', providerLimits.text),
  signInUrl: providerAddress('Sign-in URL'),
  certificates: requiredText('Certificate', providerLimits.certificates),
});
export type SamlEndpoint = z.infer<typeof samlEndpointSchema>;

const samlSchema = samlEndpointSchema.extend({
  kind: z.literal('saml'),
  signed: z.enum(['both', 'assertion', 'response']).default('both').describe('What must carry a signature'),
  emailAttribute: optionalText('Email attribute', providerLimits.text).default(''),
});

export const providerSchema = z.discriminatedUnion('kind', [
  googleSchema,
  microsoftSchema,
  oidcSchema,
  samlSchema,
]);
export type Provider = z.infer<typeof providerSchema>;
export type SamlProvider = z.infer<typeof samlSchema>;
export type OpenIdProvider = Exclude<Provider, SamlProvider>;

export function methodOf({ kind }: Pick<Provider, 'kind'>): ProviderMethod {
  return kind === 'oidc' || kind === 'saml' ? 'sso' : kind;
}

export const providerStateSchema = z.object({
  method: z.enum(providerMethods),
  live: providerSchema.nullable().describe('What members sign in with'),
  draft: providerSchema.nullable().describe('Saved, and live once it passes a test'),
  callbackUrl: z.string().describe('The redirect URI, or for SAML the reply (ACS) URL'),
  entityId: z.string().describe("For SAML: this desk's entity ID, where its metadata is served"),
});
export type ProviderState = z.infer<typeof providerStateSchema>;

export const providerRefusals = {
  notSetUp: {
    status: 409,
    code: 'provider_not_set_up',
    message: 'That way of signing in has not been set up',
  },
  unreachable: {
    status: 502,
    code: 'provider_unreachable',
    message: "Can't reach the sign-in provider, retry",
  },
  answerRefused: {
    status: 403,
    code: 'provider_refused',
    message: 'Signing in with the provider failed. An administrator can see why in the audit log',
  },
  unverified: {
    status: 403,
    code: 'address_unverified',
    message: 'The provider has not verified your email address',
  },
  testFailed: { status: 400, code: 'test_failed', message: 'The test failed' },
  lockOut: {
    status: 409,
    code: 'lock_out',
    message: 'That would leave no administrator able to sign in',
  },
} satisfies Record<string, Reason>;
