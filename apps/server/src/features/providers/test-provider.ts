import type { ProviderReturn } from '@desk/core/api/providers';
import { providerRefusals, type Provider, type ProviderMethod } from '@desk/core/model/provider';
import { isRefusal, Refusal } from '@desk/core/model/refusal';
import { methodNames } from '@desk/core/rules/sign-in';
import { scopeOf, type Desk } from '../../desk/desk';
import type { Caller } from '../../http/route';
import { recordAudit } from '../audit';
import { forgetIdentities, memberFor } from './identities';
import { loadVersions, saveVersions } from './provider-store';
import { depart, redeem } from './trips';

// Changing one of these leaves every account at the provider the same person.
const rotatable = ['clientSecret', 'certificates', 'signed'];

export async function startProviderTest(
  desk: Desk,
  { member }: Caller,
  test: { method: ProviderMethod; codeChallenge: string },
): Promise<{ url: string }> {
  const { workspaceId, uid: testerUid } = member;
  const { live, draft: saved = live } = await loadVersions(desk.read(workspaceId), test.method);
  if (!saved) throw new Refusal(providerRefusals.notSetUp);
  const departure = await depart(desk, { ...test, workspaceId, testerUid, client: 'web' }, saved);
  if ('url' in departure) return departure;
  throw failed(departure.failure);
}

/** A test passes when a real sign-in would have let this very administrator in. */
export async function finishProviderTest(
  desk: Desk,
  caller: Caller,
  given: ProviderReturn,
): Promise<ProviderMethod> {
  const { uid, email } = caller.member;
  const { method, revision, verdict } = await redeem(desk, given, uid).catch((error: unknown) => {
    // A 401 would tell the app that the administrator's own session is over.
    throw isRefusal(error) ? failed('It took too long') : error;
  });
  await desk.write(scopeOf(caller), async (write) => {
    const { live, draft: tested = live } = await loadVersions(write, method);
    if (tested?.revision !== revision) throw failed('The settings changed meanwhile');
    if (realmOf(tested.provider) !== realmOf(live?.provider)) await forgetIdentities(write, { method });
    const match = await memberFor(write, method, verdict);
    if ('cause' in match) throw failed(match.cause);
    if (match.member.uid !== uid)
      throw failed(`You signed in there as ${match.member.email}, but here you are ${email}`);
    await saveVersions(write, method, { live: tested });
    await recordAudit(
      write,
      tested === live ? 'Tested a sign-in provider' : 'Put a sign-in provider live',
      methodNames[method],
    );
  });
  return method;
}

function realmOf(provider: Provider | undefined): string | undefined {
  return JSON.stringify(provider, (key, value: unknown) => (rotatable.includes(key) ? undefined : value));
}

function failed(cause: string): Refusal {
  return new Refusal(providerRefusals.testFailed, { message: `The test failed. ${cause}` });
}
