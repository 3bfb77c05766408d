import type { ProviderReturn } from '@desk/core/api/providers';
import { systemActor } from '@desk/core/model/actor';
import { providerRefusals, type ProviderMethod } from '@desk/core/model/provider';
import { Refusal } from '@desk/core/model/refusal';
import { signInRefusals, type Admission, type Client } from '@desk/core/model/session';
import type { SignInMethod } from '@desk/core/model/workspace';
import { allowedMethods, methodNames } from '@desk/core/rules/sign-in';
import type { Desk, Read } from '../../desk/desk';
import { recordSignIn } from '../audit';
import { admit, knownWorkspace, unlessRefused, workspaceAllowing, type Origin } from '../auth';
import { memberFor } from './identities';
import { loadVersions } from './provider-store';
import { depart, redeem } from './trips';

interface Start {
  workspace: string;
  method: ProviderMethod;
  client: Client;
  codeChallenge: string;
}

export async function offeredMethods(read: Read): Promise<SignInMethod[]> {
  const offered: SignInMethod[] = [];
  for (const method of allowedMethods(await knownWorkspace(read))) {
    if (method === 'password' || (await loadVersions(read, method)).live) offered.push(method);
  }
  return offered;
}

export async function startProviderSignIn(
  desk: Desk,
  { workspace: workspaceId, ...start }: Start,
): Promise<{ url: string }> {
  const read = desk.read(workspaceId);
  await workspaceAllowing(read, start.method);
  const { live } = await loadVersions(read, start.method);
  if (!live) throw new Refusal(providerRefusals.notSetUp);
  const departure = await depart(desk, { ...start, workspaceId, testerUid: null }, live);
  if ('url' in departure) return departure;
  desk.log.warn(
    { workspace: workspaceId, method: start.method, cause: departure.failure },
    'provider unreachable',
  );
  throw new Refusal(providerRefusals.unreachable);
}

export async function signInWithProvider(
  desk: Desk,
  given: ProviderReturn,
  origin: Origin,
): Promise<Admission> {
  const { workspaceId, method, client, revision, verdict } = await redeem(desk, given, null);
  return unlessRefused(
    desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      if ((await loadVersions(write, method)).live?.revision !== revision)
        throw new Refusal(signInRefusals.tookTooLong);
      const match = await memberFor(write, method, verdict);
      if ('member' in match) return admit(write, { ...origin, memberUid: match.member.uid, method, client });
      await recordSignIn(
        write,
        'Refused a sign-in',
        `${methodNames[method]}, from ${origin.address}: ${match.cause}`,
      );
      return new Refusal(match.reason);
    }),
  );
}
