import { z } from 'zod';
import { oauthMailboxSchema, type OauthMailbox } from '@desk/core/model/mailbox';
import { invalidField, isRefusal } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import { newSecret } from '../../config/secrets';
import type { Desk, Scope, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import {
  exchangeCode,
  providerServers,
  readMailbox,
  sealSecrets,
  secretsOf,
  signInLink,
} from '../mail-account';
import { connect, redirectUriOf } from './connect-mailbox';

const attemptSchema = oauthMailboxSchema.extend({
  clientSecret: z.string(),
  state: z.string(),
  verifier: z.string(),
  memberUid: z.string(),
  endsAt: z.string(),
});

/** The sealed attempt that is under way. */
const pending: Setting<string> = { name: 'mailbox authorization', schema: z.string(), initial: '' };
const attemptMs = 15 * minute;

export async function startAuthorizing(write: Write, given: OauthMailbox): Promise<string> {
  const before = await readMailbox(write);
  const isSameClient = before?.oauth?.provider === given.provider && before.oauth.clientId === given.clientId;
  const clientSecret = given.clientSecret || (isSameClient && secretsOf(write.keys, before).clientSecret);
  if (!clientSecret) throw invalidField('clientSecret', 'Client secret is required');
  const attempt = {
    ...given,
    clientSecret,
    state: newSecret(),
    verifier: newSecret(),
    memberUid: write.actor.id,
    endsAt: later(write.now, attemptMs),
  };
  await saveSetting(write, pending, write.keys.seal(pending.name, JSON.stringify(attempt)));
  return signInLink(given, { ...attempt, redirectUri: redirectUriOf(write) });
}

/** Only the administrator who started it can finish it, and only once. */
export async function finishAuthorizing(
  desk: Desk,
  scope: Scope,
  answer: { code: string; state: string },
): Promise<void> {
  const attempt = await desk.write(scope, (write) => spendAttempt(write, answer.state));
  const { provider, clientId, tenant, clientSecret, address, name, folder, taggedReplies } = attempt;
  const oauth = { provider, clientId, tenant };
  const revision = newId();
  const exchange = { ...attempt, revision, code: answer.code, redirectUri: redirectUriOf(desk) };
  const refreshToken = await exchangeCode(desk, oauth, exchange).catch((error: unknown) => {
    throw isRefusal(error) ? error : invalidField('code', `Can't reach the provider: ${reasonOf(error)}`);
  });
  const mailbox = {
    address,
    name,
    folder,
    taggedReplies,
    oauth,
    revision,
    ...providerServers(oauth, address),
    sealedSecrets: sealSecrets(desk.keys, { clientSecret, refreshToken }),
  };
  await connect(desk, scope, mailbox, attempt.takeExisting);
}

async function spendAttempt(write: Write, state: string): Promise<z.infer<typeof attemptSchema>> {
  const sealed = await readSetting(write, pending);
  const attempt = sealed && attemptSchema.parse(JSON.parse(write.keys.unseal(pending.name, sealed)));
  if (
    !attempt ||
    attempt.state !== state ||
    attempt.memberUid !== write.actor.id ||
    attempt.endsAt <= write.now
  ) {
    throw invalidField('state', 'That sign-in has expired. Connect the mailbox again');
  }
  await saveSetting(write, pending, '');
  return attempt;
}
