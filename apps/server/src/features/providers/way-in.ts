import { providerRefusals } from '@desk/core/model/provider';
import { Refusal } from '@desk/core/model/refusal';
import { allowedMethods } from '@desk/core/rules/sign-in';
import type { Write } from '../../desk/desk';
import { hasPassword } from '../auth';
import { activeMembers, loadWorkspace } from '../members';
import { linkedMethods } from './identities';

/**
 * Called after a change, which it undoes by throwing unless some administrator has a proven way in: a
 * password, or an account that they have signed in with. The operator's commands are not held to it.
 */
export async function requireWayIn(write: Write): Promise<void> {
  if (write.actor.kind !== 'member') return;
  const allowed = allowedMethods(await loadWorkspace(write));
  for (const { uid, role } of await activeMembers(write)) {
    if (role !== 'admin') continue;
    if (allowed.includes('password') && (await hasPassword(write, uid))) return;
    if ((await linkedMethods(write, uid)).some((method) => allowed.includes(method))) return;
  }
  throw new Refusal(providerRefusals.lockOut);
}
