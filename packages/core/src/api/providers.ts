import { z } from 'zod';
import { requiredText } from '../model/fields';
import {
  providerLimits,
  providerMethods,
  providerSchema,
  providerStateSchema,
  samlEndpointSchema,
} from '../model/provider';
import { admissionSchema, sessionLimits } from '../model/session';
import { signInMethods, workspaceField } from '../model/workspace';
import { gates } from '../rules/permissions';
import { clientField, deviceField } from './auth';
import { done, type Endpoints } from './endpoint';

const methodParams = z.object({ method: z.enum(providerMethods) });
const codeChallenge = z
  .string()
  .regex(/^[\w-]{43}$/, 'Code challenge must be the S256 of the verifier, in base64url');
const departure = z.object({ url: z.string().describe('Open it in the system browser') });

const returnSchema = z.object({
  code: requiredText('Code', sessionLimits.token),
  codeVerifier: z
    .string()
    .regex(/^[\w.~-]{43,128}$/, 'Code verifier must have 43 to 128 unreserved characters'),
});
export type ProviderReturn = z.infer<typeof returnSchema>;

const methodsSchema = z.object({
  allowedSignIn: z.array(z.enum(signInMethods)).max(signInMethods.length),
  ssoEnabled: z.boolean(),
});

const settingsSchema = methodsSchema.extend({ providers: z.array(providerStateSchema) });
export type SignInSettings = z.infer<typeof settingsSchema>;

export const providerEndpoints = {
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'The ways of signing in that a workspace offers',
    access: 'public',
    query: z.object({ workspace: workspaceField }),
    response: z.object({ methods: z.array(z.enum(signInMethods)) }),
  },
  startProviderSignIn: {
    method: 'POST',
    path: '/auth/provider/start',
    summary: 'Begin signing in with Google, Microsoft or single sign-on',
    access: 'public',
    body: methodParams.extend({ workspace: workspaceField, client: clientField, codeChallenge }),
    response: departure,
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/provider',
    summary: 'Finish with the one-time code that the browser brought back',
    access: 'public',
    body: returnSchema.extend({ device: deviceField }),
    response: admissionSchema,
  },
  getSignInSettings: {
    method: 'GET',
    path: '/api/sign-in',
    summary: 'The allowed methods and the providers, without secrets',
    access: gates.administer,
    response: settingsSchema,
  },
  saveSignInMethods: {
    method: 'PATCH',
    path: '/api/sign-in',
    summary: 'Choose the allowed methods. Devices that used another are signed out',
    access: gates.administer,
    body: methodsSchema.partial(),
    response: settingsSchema,
  },
  saveProvider: {
    method: 'POST',
    path: '/api/sign-in/providers',
    summary: "Save a provider's settings as a draft",
    access: gates.administer,
    body: providerSchema,
    response: settingsSchema,
  },
  removeProvider: {
    method: 'DELETE',
    path: '/api/sign-in/providers/:method',
    summary: 'Turn a provider off, and forget its settings and linked accounts',
    access: gates.administer,
    params: methodParams,
    response: done,
  },
  startProviderTest: {
    method: 'POST',
    path: '/api/sign-in/tests',
    summary: 'Begin a test: the administrator signs in at the provider',
    access: gates.administer,
    body: methodParams.extend({ codeChallenge }),
    response: departure,
  },
  finishProviderTest: {
    method: 'POST',
    path: '/api/sign-in/tests/result',
    summary: 'Finish a test. A draft that passes goes live',
    access: gates.administer,
    body: returnSchema,
    response: methodParams,
  },
  readSamlMetadata: {
    method: 'POST',
    path: '/api/sign-in/saml-metadata',
    summary: "Read a SAML provider's settings from its metadata, given as an address or as XML",
    access: gates.administer,
    body: z.object({ metadata: requiredText('Metadata', providerLimits.metadata) }),
    response: samlEndpointSchema,
  },
} satisfies Endpoints;
