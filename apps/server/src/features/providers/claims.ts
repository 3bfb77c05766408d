import type { OpenIdProvider } from '@desk/core/model/provider';
import type { Identity } from './protocol';

export interface Claims {
  iss: string;
  sub: string;
  [claim: string]: unknown;
}

/** Each provider has its own idea of a lasting id and of a verified address. Throws for an account it must not admit. */
export function identityFrom(provider: OpenIdProvider, claims: Claims): Identity {
  const email = text(claims.email);
  const identity = { issuer: claims.iss, subject: claims.sub, email };
  switch (provider.kind) {
    case 'google': {
      const domain = text(claims.hd)?.toLowerCase();
      if (provider.domains.length > 0 && !provider.domains.includes(domain ?? ''))
        throw new Error(`The account's domain (${domain ?? 'none'}) is not an allowed one`);
      // Anyone can make a Google account for an address that they once had.
      const verified =
        /@gmail\.com$/i.test(email ?? '') || (isTrue(claims.email_verified) && domain !== undefined);
      return { ...identity, verified };
    }
    case 'microsoft': {
      const [tenant, account] = [text(claims.tid), text(claims.oid)];
      if (!tenant || !provider.tenants.includes(tenant))
        throw new Error(`The account's tenant (${tenant ?? 'none'}) is not an allowed one`);
      if (!account) throw new Error('The token has no oid claim');
      // A tenant's administrator can put any address into `email`.
      return { ...identity, subject: `${tenant} ${account}`, verified: isTrue(claims.xms_edov) };
    }
    case 'oidc':
      return { ...identity, verified: isTrue(claims.email_verified) };
  }
}

function text(claim: unknown): string | null {
  return typeof claim === 'string' && claim ? claim : null;
}

// Some providers send their flags as text.
function isTrue(claim: unknown): boolean {
  return claim === true || claim === 'true' || claim === '1';
}
