import type { Client } from '@desk/core/model/session';
import type { SignInMethod } from '@desk/core/model/workspace';

export interface SignInTables {
  passwords: { memberUid: string; hash: string };
  /** A signed-in device, or an API token. */
  sessions: {
    id: string;
    memberUid: string;
    client: Client;
    name: string;
    /** Null for an API token. */
    method: SignInMethod | null;
    address: string;
    passedSecondStep: number;
    /** Counts the refresh tokens issued so far. */
    generation: number;
    createdAt: string;
    refreshedAt: string;
    endedAt: string | null;
  };
  api_tokens: {
    sessionId: string;
    workspaceId: string;
    hash: string;
    expiresAt: string | null;
    lastUsedAt: string | null;
  };
  /** A sign-in that has passed its first step. */
  challenges: {
    hash: string;
    memberUid: string;
    client: Client;
    name: string;
    method: SignInMethod;
    address: string;
    mailedCodeHash: string | null;
    mailedCodeExpiresAt: string | null;
    expiresAt: string;
  };
  authenticators: {
    memberUid: string;
    sealedKey: string;
    /** The time step of the last code taken. The next must be later. */
    lastStep: number;
    /** In a row. */
    wrongCodes: number;
    lockedUntil: string | null;
    /** Set by a password reset, and cleared by a code that did not come by mail. */
    mailboxDoubted: number;
    createdAt: string;
  };
  recovery_codes: { memberUid: string; hash: string };
  /** The account at a provider that signs in as a member. */
  identities: {
    workspaceId: string;
    issuer: string;
    subject: string;
    memberUid: string;
    method: SignInMethod;
  };
  /** A trip to a provider and back. */
  provider_trips: {
    state: string;
    workspaceId: string;
    method: Exclude<SignInMethod, 'password'>;
    client: Client;
    codeChallenge: string;
    /** Marks the settings that the trip began with. */
    revision: string;
    /** The administrator who is testing those settings; null for a sign-in. */
    testerUid: string | null;
    answeredAt: string | null;
    codeHash: string | null;
    /** JSON: who the provider says this is, or why its answer was refused. */
    verdict: string | null;
    expiresAt: string;
  };
}
