import { storable } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import { providerRefusals, type ProviderMethod } from '@desk/core/model/provider';
import type { Reason } from '@desk/core/model/refusal';
import { signInRefusals } from '@desk/core/model/session';
import type { SignInMethod } from '@desk/core/model/workspace';
import { findRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';
import { findMemberByEmail, loadMember } from '../members';
import type { Verdict } from './trips';

/** `reason` is for whoever tried to sign in, and `cause` for the administrator. */
export type Match = { member: Member } | { reason: Reason; cause: string };

/** The first sign-in links an account to the member with its verified address. From then on only its id counts. */
export async function memberFor(write: Write, method: ProviderMethod, verdict: Verdict): Promise<Match> {
  if ('failure' in verdict)
    return { reason: providerRefusals.answerRefused, cause: storable(verdict.failure) };
  const { email, verified, issuer, subject } = verdict.identity;
  const account = { workspaceId: write.workspaceId, method, issuer, subject };
  const known = await findRow(write, 'identities', account);
  if (known) return { member: await loadMember(write, known.memberUid) };

  if (!email) return { reason: providerRefusals.unverified, cause: 'The provider sent no email address' };
  if (!verified) {
    const claim =
      method === 'microsoft' ? 'xms_edov' : method === 'google' ? 'hd and email_verified' : 'email_verified';
    return {
      reason: providerRefusals.unverified,
      cause: `The provider does not vouch for ${email} (by ${claim})`,
    };
  }
  const member = await findMemberByEmail(write, storable(email));
  if (!member || member.removed)
    return { reason: signInRefusals.noAccess, cause: `${email} is not a member` };
  // An address can pass to a new person, who must not inherit the old one's access.
  if ((await linkedMethods(write, member.uid)).includes(method))
    return {
      reason: signInRefusals.noAccess,
      cause: `${email} is linked to another account at the provider`,
    };
  await write.db
    .insertInto('identities')
    .values({ ...account, memberUid: member.uid })
    .execute();
  return { member };
}

export async function linkedMethods({ db }: Read, memberUid: string): Promise<SignInMethod[]> {
  const rows = await db
    .selectFrom('identities')
    .select('method')
    .where('memberUid', '=', memberUid)
    .execute();
  return rows.map(({ method }) => method);
}

export async function forgetIdentities(
  { db, workspaceId }: Write,
  which: { memberUid: string } | { method: ProviderMethod },
): Promise<void> {
  await db
    .deleteFrom('identities')
    .where((eb) => eb.and({ workspaceId, ...which }))
    .execute();
}
