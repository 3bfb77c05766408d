import { LRUCache } from 'lru-cache';
import * as openid from 'openid-client';
import type { OpenIdProvider } from '@desk/core/model/provider';
import { hour } from '@desk/core/model/time';
import { digestOf } from '../../config/secrets';
import { guardedFetch } from '../../net';
import { identityFrom } from './claims';
import type { Identity, Leg, ProviderAnswer } from './protocol';

const timeoutSeconds = 10;

// By revision. A configuration also holds the provider's keys, and fetches them again when they change.
const discovered = new LRUCache<string, openid.Configuration>({ max: 200, ttl: hour });

export async function departureUrl(leg: Leg<OpenIdProvider>): Promise<string> {
  const { nonce, verifier } = secretsOf(leg);
  return openid.buildAuthorizationUrl(await configurationFor(leg), {
    redirect_uri: leg.callbackUrl,
    scope: 'openid email profile',
    state: leg.state,
    nonce,
    code_challenge: digestOf(verifier),
    code_challenge_method: 'S256',
    // People often have a private and a work account there, and the wrong one would be a dead end.
    ...(leg.provider.kind === 'oidc' ? {} : { prompt: 'select_account' }),
  }).href;
}

export async function identityIn(leg: Leg<OpenIdProvider>, answer: ProviderAnswer): Promise<Identity> {
  const configuration = await configurationFor(leg);
  const { nonce, verifier } = secretsOf(leg);
  const tokens = await openid.authorizationCodeGrant(
    configuration,
    new URL(`${leg.callbackUrl}?${new URLSearchParams(answer).toString()}`),
    { expectedState: leg.state, expectedNonce: nonce, pkceCodeVerifier: verifier },
  );
  const claims = tokens.claims();
  if (!claims) throw new Error('The provider sent no ID token');
  // By the standard, an ID token from this flow need not hold the address.
  const isThin = leg.provider.kind === 'oidc' && (!claims.email || claims.email_verified === undefined);
  if (!isThin || !configuration.serverMetadata().userinfo_endpoint) return identityFrom(leg.provider, claims);
  const { email, email_verified } = await openid.fetchUserInfo(
    configuration,
    tokens.access_token,
    claims.sub,
  );
  return identityFrom(leg.provider, { ...claims, email, email_verified });
}

// Derived from the trip's state, so the database holds neither.
function secretsOf({ desk, state }: Leg): { nonce: string; verifier: string } {
  return {
    nonce: desk.keys.sign('provider nonce', state),
    verifier: desk.keys.sign('provider verifier', state),
  };
}

async function configurationFor({
  desk,
  provider,
  revision,
}: Leg<OpenIdProvider>): Promise<openid.Configuration> {
  const known = discovered.get(revision);
  if (known) return known;
  const issuer = new URL(issuerOf(provider));
  const configuration = await openid.discovery(issuer, provider.clientId, undefined, clientProof(provider), {
    [openid.customFetch]: guardedFetch(desk.config) as openid.CustomFetch,
    timeout: timeoutSeconds,
    // Without the first, the library would not check the ID token's signature.
    execute: [
      openid.enableNonRepudiationChecks,
      ...(issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
    ],
  });
  discovered.set(revision, configuration);
  return configuration;
}

function issuerOf(provider: OpenIdProvider): string {
  if (provider.kind !== 'microsoft') return provider.issuer;
  return `${provider.authority}/${provider.tenants.length === 1 ? provider.tenants[0] : 'common'}/v2.0`;
}

// Basic is the standard's default, but providers disagree on its encoding, so the form is used where it is offered.
function clientProof({ clientSecret }: OpenIdProvider): openid.ClientAuth {
  return (server, ...request) => {
    const takesForm = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesForm ? openid.ClientSecretPost : openid.ClientSecretBasic)(clientSecret)(server, ...request);
  };
}
