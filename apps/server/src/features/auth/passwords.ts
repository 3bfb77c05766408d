import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Member } from '@desk/core/model/member';
import { findRow, insertRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';
import { refuseGuessable } from './blocklist';

// Argon2id, the library's default variant, at OWASP's minimum cost.
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

let decoyHash: Promise<string> | undefined;

/**
 * Takes a newly chosen password, and refuses one that is easy to guess, also from `ownWords` such as
 * the member's name and address. Slow by design, so call it before a write and not inside one.
 */
export async function hashPassword(password: string, ownWords: string[] = []): Promise<string> {
  const normal = password.normalize('NFKC');
  await refuseGuessable(normal, ownWords);
  return hash(normal, cost);
}

/** Takes as long without a hash as with one, so timing does not tell who has an account. */
export async function passwordMatches(password: string, stored: string | undefined): Promise<boolean> {
  return verify(stored ?? (await (decoyHash ??= hash(randomUUID(), cost))), password.normalize('NFKC'));
}

export async function setPassword(write: Write, memberUid: string, passwordHash: string): Promise<void> {
  await insertRow(write, 'passwords', { memberUid, hash: passwordHash }, { replacing: ['memberUid'] });
}

/** Whoever has the mailbox may now have the password too, so mailed codes stop counting as a second factor. */
export async function notePasswordReset({ db }: Write, { uid }: Member): Promise<void> {
  await db.updateTable('authenticators').set({ mailboxDoubted: 1 }).where('memberUid', '=', uid).execute();
}

export async function hasPassword(read: Read, memberUid: string): Promise<boolean> {
  return (await findRow(read, 'passwords', { memberUid })) !== undefined;
}

export async function clearPassword({ db }: Write, memberUid: string): Promise<void> {
  await db.deleteFrom('passwords').where('memberUid', '=', memberUid).execute();
}
