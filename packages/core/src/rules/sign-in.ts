import type { SignInMethod, Workspace } from '../model/workspace';

export const methodNames: Record<SignInMethod, string> = {
  password: 'Password',
  google: 'Google',
  microsoft: 'Microsoft',
  sso: 'Single sign-on',
};

export type SignInRules = Pick<Workspace, 'allowedSignIn' | 'ssoEnabled'>;

export function allowedMethods({ allowedSignIn, ssoEnabled }: SignInRules): SignInMethod[] {
  return allowedSignIn.filter((method) => method !== 'sso' || ssoEnabled);
}

/** Why a session that was good when it began is not good under the workspace's present rules, if so. */
export function objectionTo(
  session: { method: SignInMethod; passedSecondStep: boolean },
  workspace: Workspace,
): string | undefined {
  if (!allowedMethods(workspace).includes(session.method))
    return `${methodNames[session.method]} has been turned off for this workspace. Sign in another way`;
  if (workspace.mfaRequired && !session.passedSecondStep)
    return 'This workspace now asks for a second step. Sign in again';
  return undefined;
}
