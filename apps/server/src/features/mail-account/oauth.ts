import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { mailboxRefusals, type Mailbox } from '@desk/core/model/mailbox';
import { Refusal } from '@desk/core/model/refusal';
import { later, second } from '@desk/core/model/time';
import type { Config } from '../../config/config';
import { digestOf } from '../../config/secrets';
import type { Desk } from '../../desk/desk';
import { guardedFetch } from '../../net';
import { providerOf } from './providers';
import { readMailbox, saveMailbox, sealSecrets, secretsOf, type StoredMailbox } from './stored-mailbox';

type Client = NonNullable<Mailbox['oauth']>;

export interface Authorization {
  redirectUri: string;
  verifier: string;
}

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().default(600),
  refresh_token: z.string().optional(),
});
const errorSchema = z.object({ error: z.string(), error_description: z.string().optional() });

const accessTokens = new LRUCache<string, { token: string; until: string }>({ max: 1000 });

export function providerServers(client: Client, username: string): Pick<Mailbox, 'imap' | 'smtp'> {
  const { imap, smtp } = providerOf(client);
  return { imap: { ...imap, username }, smtp: { ...smtp, username } };
}

export function signInLink(
  client: Client,
  attempt: Authorization & { address: string; state: string },
): string {
  const { authorizationUrl, parameters } = providerOf(client);
  return `${authorizationUrl}?${new URLSearchParams({
    ...parameters,
    response_type: 'code',
    client_id: client.clientId,
    redirect_uri: attempt.redirectUri,
    login_hint: attempt.address,
    state: attempt.state,
    code_challenge: digestOf(attempt.verifier),
    code_challenge_method: 'S256',
  }).toString()}`;
}

/** Returns the refresh token, and holds the first access token for the mailbox of that `revision`. */
export async function exchangeCode(
  desk: Desk,
  client: Client,
  {
    redirectUri,
    verifier,
    code,
    clientSecret,
    revision,
  }: Authorization & Record<'code' | 'clientSecret' | 'revision', string>,
): Promise<string> {
  const grant = await askForTokens(desk.config, client, {
    grant_type: 'authorization_code',
    client_secret: clientSecret,
    redirect_uri: redirectUri,
    code_verifier: verifier,
    code,
  });
  hold(desk, revision, grant);
  if (grant.refresh_token) return grant.refresh_token;
  throw new Refusal(mailboxRefusals.signInRefused, {
    message: `${providerOf(client).name} did not allow lasting access to the mailbox`,
  });
}

export async function accessTokenFor(
  desk: Desk,
  workspaceId: string,
  mailbox: StoredMailbox,
  client: Client,
): Promise<string> {
  const known = accessTokens.get(mailbox.revision);
  if (known && desk.now() < known.until) return known.token;
  const secrets = secretsOf(desk.keys, mailbox);
  const grant = await askForTokens(desk.config, client, {
    grant_type: 'refresh_token',
    client_secret: secrets.clientSecret ?? '',
    refresh_token: secrets.refreshToken ?? '',
  });
  hold(desk, mailbox.revision, grant);
  // Microsoft renews the refresh token with each use, and the old one lapses after 90 days.
  if (grant.refresh_token) {
    const sealedSecrets = sealSecrets(desk.keys, { ...secrets, refreshToken: grant.refresh_token });
    await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      const current = await readMailbox(write);
      if (current?.revision === mailbox.revision) await saveMailbox(write, { ...current, sealedSecrets });
    });
  }
  return grant.access_token;
}

function hold(desk: Desk, revision: string, { access_token, expires_in }: z.infer<typeof grantSchema>): void {
  accessTokens.set(revision, { token: access_token, until: later(desk.now(), (expires_in * second) / 2) });
}

async function askForTokens(
  config: Config,
  client: Client,
  fields: Record<string, string>,
): Promise<z.infer<typeof grantSchema>> {
  const { name, tokenUrl } = providerOf(client);
  const response = await guardedFetch(config)(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_id: client.clientId }),
    signal: AbortSignal.timeout(15 * second),
  });
  if (response.ok) return grantSchema.parse(await response.json());
  if (response.status !== 400 && response.status !== 401)
    throw new Error(`${name} answered ${response.status}`);
  const { error, error_description = error } = errorSchema.parse(await response.json());
  throw new Refusal(mailboxRefusals.signInRefused, {
    message: `${name} refused the sign-in: ${error_description}`,
  });
}
