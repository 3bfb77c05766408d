import type { SignInSettings } from '@desk/core/api/providers';
import {
  methodOf,
  providerMethods,
  providerRefusals,
  type OpenIdProvider,
  type Provider,
  type ProviderMethod,
  type ProviderState,
} from '@desk/core/model/provider';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import { signInMethods } from '@desk/core/model/workspace';
import { allowedMethods, methodNames, type SignInRules } from '@desk/core/rules/sign-in';
import type { Read, Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { loadWorkspace, saveWorkspace } from '../members';
import { certificatesIn } from './certificates';
import { forgetIdentities } from './identities';
import { addressesOf } from './protocol';
import { loadVersions, saveVersions, sealProvider, type Saved } from './provider-store';

export async function signInSettings(read: Read): Promise<SignInSettings> {
  const { allowedSignIn, ssoEnabled } = await loadWorkspace(read);
  const providers: ProviderState[] = [];
  for (const method of providerMethods) {
    const { live, draft } = await loadVersions(read, method);
    const addresses = addressesOf(read.config, read.workspaceId, method);
    providers.push({ method, live: withoutSecret(live), draft: withoutSecret(draft), ...addresses });
  }
  return { allowedSignIn, ssoEnabled, providers };
}

export async function saveSignInMethods(
  write: Write,
  changes: Partial<SignInRules>,
): Promise<SignInSettings> {
  const { allowedSignIn, ssoEnabled } = { ...(await loadWorkspace(write)), ...changes };
  const rules = {
    allowedSignIn: signInMethods.filter((method) => allowedSignIn.includes(method)),
    ssoEnabled,
  };
  for (const method of allowedMethods(rules)) {
    if (method !== 'password' && !(await loadVersions(write, method)).live)
      throw new Refusal(providerRefusals.notSetUp, {
        message: `${methodNames[method]} must pass its test first`,
      });
  }
  await saveWorkspace(write, rules);
  write.announce({ topic: 'sign-in' });
  return signInSettings(write);
}

export async function saveProvider(write: Write, given: Provider): Promise<SignInSettings> {
  const method = methodOf(given);
  const { live, draft } = await loadVersions(write, method);
  const provider =
    given.kind === 'saml'
      ? { ...given, certificates: certificatesIn(given.certificates).join('') }
      : { ...given, clientSecret: given.clientSecret || savedSecret(given, [draft, live]) };
  await saveVersions(write, method, { live, draft: sealProvider(write, provider) });
  await recordAudit(
    write,
    'Saved a sign-in provider for testing',
    `${methodNames[method]}, at ${hostOf(provider)}`,
  );
  return signInSettings(write);
}

export async function removeProvider(write: Write, method: ProviderMethod): Promise<void> {
  const { allowedSignIn, ssoEnabled } = await loadWorkspace(write);
  await saveVersions(write, method, {});
  await forgetIdentities(write, { method });
  await saveWorkspace(write, {
    allowedSignIn: allowedSignIn.filter((allowed) => allowed !== method),
    ssoEnabled: ssoEnabled && method !== 'sso',
  });
  await recordAudit(write, 'Removed a sign-in provider', methodNames[method]);
}

// A saved secret goes only to where it went before, or editing the issuer would be a way to read it.
function savedSecret(given: OpenIdProvider, versions: (Saved | undefined)[]): string {
  for (const { provider } of versions.filter((version) => version !== undefined)) {
    if (provider.kind !== given.kind || hostOf(provider) !== hostOf(given)) continue;
    if (provider.clientId === given.clientId && provider.clientSecret) return provider.clientSecret;
  }
  throw invalidField('clientSecret', 'Client secret is required');
}

function hostOf(provider: Provider): string {
  if (provider.kind === 'saml') return provider.signInUrl;
  return provider.kind === 'microsoft' ? provider.authority : provider.issuer;
}

function withoutSecret(saved: Saved | undefined): Provider | null {
  if (!saved) return null;
  return saved.provider.kind === 'saml' ? saved.provider : { ...saved.provider, clientSecret: undefined };
}
