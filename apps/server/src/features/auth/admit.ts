import type { PasswordSignIn } from '@desk/core/api/auth';
import { memberActor, systemActor } from '@desk/core/model/actor';
import type { Member } from '@desk/core/model/member';
import { Refusal } from '@desk/core/model/refusal';
import { signInRefusals, type Admission, type Client, type Grant } from '@desk/core/model/session';
import type { SignInMethod, Workspace } from '@desk/core/model/workspace';
import { allowedMethods, methodNames } from '@desk/core/rules/sign-in';
import { findRow } from '../../db/rows';
import type { Desk, Read, Write } from '../../desk/desk';
import { recordSignIn } from '../audit';
import { findWorkspace, loadMember } from '../members';
import { issueChallenge } from './challenges';
import { checkPassword } from './check-password';
import { grantFor, openSession } from './sessions';

/** Where a sign-in comes from. */
export interface Origin {
  /** The device's name. */
  name: string;
  address: string;
}

/** A member who has passed the first step. */
export interface Arrival extends Origin {
  memberUid: string;
  method: SignInMethod;
  client: Client;
}

export async function signInWithPassword(
  desk: Desk,
  attempt: PasswordSignIn,
  origin: Origin,
): Promise<Admission> {
  await workspaceAllowing(desk.read(attempt.workspace), 'password');
  const { uid, workspaceId } = await checkPassword(desk, attempt, origin.address);
  return desk.write({ workspaceId, actor: systemActor() }, (write) =>
    admit(write, { ...origin, memberUid: uid, method: 'password', client: attempt.client }),
  );
}

/** Every way of signing in ends here, so none can skip the workspace's rules or the second step. */
export async function admit(write: Write, arrival: Arrival): Promise<Admission> {
  const { mfaRequired } = await workspaceAllowing(write, arrival.method);
  const enrolled = Boolean(await findRow(write, 'authenticators', { memberUid: arrival.memberUid }));
  if (!mfaRequired && !enrolled) return letIn(write, arrival, { passedSecondStep: false });
  return { mfaRequired: true, challenge: await issueChallenge(write, arrival), enrolled };
}

export async function letIn(
  write: Write,
  { memberUid, method, client, name, address }: Arrival,
  { passedSecondStep }: { passedSecondStep: boolean },
): Promise<Grant> {
  const workspace = await workspaceAllowing(write, method);
  const member = await unremovedMember(write, memberUid);
  const sessionId = await openSession(write, { memberUid, method, client, name, address, passedSecondStep });
  await recordSignIn(
    { ...write, actor: memberActor({ member, workspace, client }) },
    'Signed in',
    `${methodNames[method]}${passedSecondStep ? ' and a code' : ''}, on ${name}, from ${address}`,
  );
  return grantFor(write, sessionId, 1);
}

export async function workspaceAllowing(read: Read, method: SignInMethod): Promise<Workspace> {
  const workspace = await knownWorkspace(read);
  if (!allowedMethods(workspace).includes(method)) throw new Refusal(signInRefusals.methodOff);
  return workspace;
}

export async function knownWorkspace(read: Read): Promise<Workspace> {
  const workspace = await findWorkspace(read);
  if (!workspace) throw new Refusal(signInRefusals.workspaceNotFound);
  return workspace;
}

// The member may have been removed while their password was being checked.
async function unremovedMember(read: Read, uid: string): Promise<Member> {
  const member = await loadMember(read, uid);
  if (member.removed) throw new Refusal(signInRefusals.noAccess);
  return member;
}
