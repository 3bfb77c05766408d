import { providerEndpoints } from '@desk/core/api/providers';
import type { ProviderMethod } from '@desk/core/model/provider';
import type { SignInMethod } from '@desk/core/model/workspace';
import { allowedMethods, methodNames, type SignInRules } from '@desk/core/rules/sign-in';
import { call } from '../../../data/call';
import { change } from '../../../data/change';
import { visitProvider } from '../../../platform/provider-trip';
import type { Homecoming } from '../../../platform/provider-trip-types';
import { confirm } from '../../../ui/confirm';

export const topics = ['sign-in', 'workspace'];

export async function turnMethod(rules: SignInRules, method: SignInMethod, on: boolean): Promise<void> {
  const question = {
    title: `Turn ${methodNames[method]} off?`,
    message: 'Every device that signed in this way is signed out, yours too if it did.',
    yes: 'Turn off',
    danger: true,
  };
  if (!on && !(await confirm(question))) return;
  const others = allowedMethods(rules).filter((allowed) => allowed !== method);
  const allowedSignIn = on ? [...others, method] : others;
  const body = { allowedSignIn, ssoEnabled: allowedSignIn.includes('sso') };
  await change(providerEndpoints.saveSignInMethods, { body }, { topics, done: 'Saved' });
}

/** Takes the page away to the provider. It comes back to `finishTest`. */
export async function beginTest(method: ProviderMethod): Promise<void> {
  await visitProvider('test', (codeChallenge) =>
    call(providerEndpoints.startProviderTest, { body: { method, codeChallenge } }),
  );
}

export async function finishTest({ code, codeVerifier }: Homecoming): Promise<ProviderMethod> {
  if (!code) throw new Error('The test took too long. Start it again');
  return (await change(providerEndpoints.finishProviderTest, { body: { code, codeVerifier } }, { topics }))
    .method;
}

/** Says whether it was removed. */
export async function removeProvider(method: ProviderMethod): Promise<boolean> {
  const agreed = await confirm({
    title: `Remove ${methodNames[method]}?`,
    message: 'Its settings are forgotten, and every device that signed in with it is signed out.',
    yes: 'Remove',
    danger: true,
  });
  if (agreed)
    await change(providerEndpoints.removeProvider, { params: { method } }, { topics, done: 'Removed' });
  return agreed;
}
