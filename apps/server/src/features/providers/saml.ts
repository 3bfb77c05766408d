import {
  generateServiceProviderMetadata,
  SAML,
  ValidateInResponseTo,
  type CacheProvider,
  type Profile,
} from '@node-saml/node-saml';
import { z } from 'zod';
import { emailField, emailKey } from '@desk/core/model/fields';
import type { SamlProvider } from '@desk/core/model/provider';
import { minute } from '@desk/core/model/time';
import { digestOf } from '../../config/secrets';
import { countAgainst } from '../../desk/throttle';
import { certificatesIn } from './certificates';
import type { Addresses, Identity, Leg, ProviderAnswer } from './protocol';
import { xmlProblem } from './xml-problem';

const persistentId = 'urn:oasis:names:tc:SAML:2.0:nameid-format:persistent';
const bearer = 'urn:oasis:names:tc:SAML:2.0:cm:bearer';

// The library fills `email` from `mail` and its OID. The second is Microsoft's name for it.
const usualEmailFields = [
  'email',
  'http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress',
  'nameID',
];

const confirmation = z.object({
  $: z.object({ Method: z.string() }),
  SubjectConfirmationData: z.array(z.object({ $: z.object({ Recipient: z.string().optional() }) })),
});
const assertionSchema = z.object({
  Assertion: z.object({ Subject: z.tuple([z.object({ SubjectConfirmation: z.array(confirmation) })]) }),
});

export function departureUrl(leg: Leg<SamlProvider>): Promise<string> {
  return samlFor(leg).getAuthorizeUrlAsync(leg.state, {});
}

export async function identityIn(
  leg: Leg<SamlProvider>,
  { SAMLResponse }: ProviderAnswer,
): Promise<Identity> {
  if (!SAMLResponse) throw new Error('The provider posted no SAMLResponse');
  const problem = xmlProblem(Buffer.from(SAMLResponse, 'base64').toString());
  if (problem) throw new Error(`The provider's answer ${problem}`);
  const { profile } = await samlFor(leg).validatePostResponseAsync({ SAMLResponse });
  if (!profile) throw new Error('The answer holds no assertion');
  // The library only warns of a wrong recipient.
  if (!recipientsOf(profile).includes(leg.callbackUrl))
    throw new Error(`The assertion's recipient is not ${leg.callbackUrl}`);
  const email = emailOf(profile, leg.provider);
  if (!email)
    throw new Error('The assertion holds no email address. Send one as the NameID or as an attribute');
  // Any other kind of NameID may change from one sign-in to the next.
  const subject = profile.nameIDFormat === persistentId ? profile.nameID : emailKey(email);
  return { issuer: profile.issuer, subject, email, verified: true };
}

export function ownMetadata({ entityId, callbackUrl }: Addresses): string {
  return generateServiceProviderMetadata({
    issuer: entityId,
    callbackUrl,
    identifierFormat: null,
    wantAssertionsSigned: true,
  });
}

function samlFor(leg: Leg<SamlProvider>): SAML {
  const { provider, entityId, callbackUrl } = leg;
  // The provider names this in what it signs, which ties its answer to this one trip.
  const requestId = `_${leg.desk.keys.sign('saml request', leg.state)}`;
  return new SAML({
    issuer: entityId,
    audience: entityId,
    callbackUrl,
    entryPoint: provider.signInUrl,
    idpIssuer: provider.entityId,
    idpCert: certificatesIn(provider.certificates),
    wantAssertionsSigned: provider.signed !== 'response',
    wantAuthnResponseSigned: provider.signed !== 'assertion',
    signatureAlgorithm: 'sha256',
    digestAlgorithm: 'sha256',
    identifierFormat: null,
    disableRequestedAuthnContext: true,
    acceptedClockSkewMs: minute,
    generateUniqueId: () => requestId,
    validateInResponseTo: ValidateInResponseTo.always,
    rejectReplayedAssertions: true,
    cacheProvider: memoryOf(leg, requestId),
  });
}

// The trip's row is the record of the request, and was spent atomically before its answer is read.
function memoryOf({ desk, entityId }: Leg, requestId: string): CacheProvider {
  const recall = async (id: string | null): Promise<string | null> =>
    id === requestId ? new Date().toISOString() : null;
  return {
    saveAsync: async (_id, value) => ({ value, createdAt: Date.now() }),
    getAsync: recall,
    consumeAsync: recall,
    removeAsync: recall,
    saveIfAbsentAsync(assertionId, _value, expiresAtMs) {
      const windowMs = Math.min(expiresAtMs - Date.now(), 60 * minute);
      const once = { name: `assertion ${digestOf(`${entityId} ${assertionId}`)}`, limit: 1, windowMs };
      return desk.database.transaction('throttles', (db) => countAgainst({ db, now: desk.now() }, once));
    },
  };
}

function recipientsOf(profile: Profile): (string | undefined)[] {
  const [subject] = assertionSchema.safeParse(profile.getAssertion?.()).data?.Assertion.Subject ?? [];
  return (subject?.SubjectConfirmation ?? [])
    .filter(({ $ }) => $.Method === bearer)
    .flatMap(({ SubjectConfirmationData }) => SubjectConfirmationData.map(({ $ }) => $.Recipient));
}

function emailOf(profile: Profile, { emailAttribute }: SamlProvider): string | undefined {
  return (emailAttribute ? [emailAttribute] : usualEmailFields)
    .flatMap((field) => profile[field])
    .map((value) => emailField.safeParse(value).data)
    .find(Boolean);
}
