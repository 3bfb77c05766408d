import type { Selectable } from 'kysely';
import pLimit from 'p-limit';
import type { PasswordSignIn } from '@desk/core/api/auth';
import { systemActor } from '@desk/core/model/actor';
import { emailKey } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import { isRefusal, Refusal, refusals } from '@desk/core/model/refusal';
import { signInRefusals } from '@desk/core/model/session';
import { minute } from '@desk/core/model/time';
import { digestOf } from '../../config/secrets';
import type { Schema } from '../../db/schema';
import type { Desk, Read } from '../../desk/desk';
import { countAgainst, isThrottled, type Throttle } from '../../desk/throttle';
import { recordSignIn } from '../audit';
import { presentMember } from '../members';
import { passwordMatches } from './passwords';

// Hashing shares a pool of four threads with token checks and file reads.
const hashing = pLimit(2);
const longestQueue = 500;
const mostOtherMemberships = 5;

type Attempt = Pick<PasswordSignIn, 'workspace' | 'email' | 'password'>;
type Membership = Selectable<Schema['members']> & { hash: string | null };

/** The member whose password this is, or the refusal. */
export async function checkPassword(desk: Desk, attempt: Attempt, address: string): Promise<Member> {
  if (hashing.pendingCount >= longestQueue) throw new Refusal(refusals.tooFast);
  // A failure is counted before the next attempt gets its turn, so a burst cannot outrun the throttle.
  return hashing(async () => {
    const read = desk.read(attempt.workspace);
    const candidates = await candidatesFor(read, attempt.email);
    const throttles = throttlesFor(attempt.email, candidates, address);
    for (const throttle of throttles) {
      if (await isThrottled(read, throttle)) throw new Refusal(signInRefusals.tooManyAttempts);
    }
    const member = await ownerOf(attempt.password, candidates);
    if (member?.workspaceId === attempt.workspace && !member.removed) return member;
    if (member) throw new Refusal(signInRefusals.noAccess);
    // An unknown address stays out of the log: it may be a password typed into the wrong field.
    const who = candidates.find(({ workspaceId }) => workspaceId === attempt.workspace)?.email;
    await desk.write({ workspaceId: attempt.workspace, actor: systemActor() }, async (write) => {
      for (const throttle of throttles) await countAgainst(write, throttle);
      await recordSignIn(write, 'Refused a wrong password', `${who ?? 'Unknown address'}, from ${address}`);
    });
    throw new Refusal(signInRefusals.wrongPassword);
  });
}

/** Checks a signed-in member's password, under the same throttles as signing in. */
export async function confirmPassword(
  desk: Desk,
  { workspaceId: workspace, email }: Member,
  password: string,
  address: string,
): Promise<boolean> {
  try {
    await checkPassword(desk, { workspace, email, password }, address);
    return true;
  } catch (error) {
    if (isRefusal(error, signInRefusals.wrongPassword)) return false;
    throw error;
  }
}

// A member here is checked against their own password alone. Anyone else may prove who they are
// with one from another workspace or from before their removal.
async function candidatesFor({ db, workspaceId }: Read, email: string): Promise<Membership[]> {
  const memberships = await db
    .selectFrom('members')
    .leftJoin('passwords', 'passwords.memberUid', 'members.uid')
    .selectAll()
    .where('emailKey', '=', emailKey(email))
    .execute();
  const own = memberships.find((row) => row.workspaceId === workspaceId && row.removedAt === null);
  return own ? [own] : memberships.slice(0, mostOtherMemberships);
}

// Guesses count against the stored password, through whichever workspace they come. So a reset
// lets its member in at once, and buys no more guesses at their password in another workspace.
function throttlesFor(email: string, candidates: Membership[], address: string): Throttle[] {
  const windowMs = 15 * minute;
  const stored = candidates.flatMap(({ hash }) => hash ?? []);
  const targets = (stored.length > 0 ? stored : ['']).map((hash) => digestOf(`${emailKey(email)} ${hash}`));
  return [
    { name: `passwords from ${address}`, limit: 300, windowMs },
    ...targets.flatMap((target) => [
      { name: `password ${target} from ${address}`, limit: 10, windowMs },
      { name: `password ${target}`, limit: 100, windowMs },
    ]),
  ];
}

async function ownerOf(password: string, candidates: Membership[]): Promise<Member | undefined> {
  if (candidates.length === 0) await passwordMatches(password, undefined);
  for (const row of candidates) {
    if (await passwordMatches(password, row.hash ?? undefined)) return presentMember(row);
  }
  return undefined;
}
