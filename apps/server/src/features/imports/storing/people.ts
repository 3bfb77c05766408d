import { emailKey } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import { listOf } from '../../../db/list-of';
import { findContactsByEmail } from '../../contacts';
import { activeMembers } from '../../members';
import { sourceId, type Named, type OtherDesk } from '../records';
import type { Run } from '../run';

/** Someone whom another desk's records name by id. */
export interface Person {
  name: string;
  /** A stand-in, where no file gives one. */
  email: string;
  phone?: string;
  /** Undefined for someone whom no file describes. */
  isAgent?: boolean;
  /** The member of this workspace who has the address. */
  member?: Member;
  contactId?: string;
}

/** Freshdesk's agents and contacts may share an id, so `role` says which is likelier. */
export type Who = (desk: OtherDesk, id: string | undefined, role: 'user' | 'agent', hint?: Named) => Person;

/** No mail can reach it: the top-level domain is reserved for that. */
export const standInDomain = '@unknown.invalid';

export function standInAddress(id: string): string {
  return id.toLowerCase().replace(' agent ', ' user ').replaceAll(' ', '-') + standInDomain;
}

/** Looks these people up at once, in the files of this run and of earlier ones. */
export async function lookUp(run: Run, wanted: { desk: OtherDesk; id: string | undefined }[]): Promise<Who> {
  const ids = wanted.flatMap(({ desk, id }) =>
    id ? [sourceId(desk, 'user', id), sourceId(desk, 'agent', id)] : [],
  );
  const names = await findNames(run, ids);
  const members = new Map(
    (await activeMembers(run.read())).map((member) => [emailKey(member.email), member]),
  );
  const contacts = await findContactsByEmail(
    run.read(),
    [...names.values()].flatMap(({ email }) => email ?? []),
  );
  return (desk, id = 'unknown', role, hint) => {
    const [user, agent] = [names.get(sourceId(desk, 'user', id)), names.get(sourceId(desk, 'agent', id))];
    const known = role === 'agent' ? (agent ?? user) : (user ?? agent);
    const email = known?.email ?? hint?.email;
    return {
      name:
        known?.name ||
        hint?.name ||
        email ||
        (id === 'unknown' ? `Unknown ${desk} user` : `${desk} user ${id}`),
      email: email ?? standInAddress(sourceId(desk, 'user', id)),
      phone: known?.phone,
      isAgent: known && known === agent,
      // A comment's sender may be a support address that a member also signs in with.
      member: members.get(emailKey(known?.email ?? '')),
      contactId: contacts.get(emailKey(email ?? ''))?.id,
    };
  };
}

/** By `sourceId`. Someone who has become a contact has the address that the contact has now. */
export async function findNames(run: Run, given: string[]): Promise<Map<string, Named>> {
  const ids = [...new Set(given)];
  const { db, dialect, workspaceId } = run.read();
  const rows = await db
    .selectFrom('imported_names as names')
    .leftJoin('contacts', 'contacts.id', 'names.contactId')
    .select(['sourceId', 'names.name', 'names.email', 'names.phone', 'contacts.email as current'])
    .where('names.workspaceId', '=', workspaceId)
    .where('sourceId', 'in', listOf(dialect, ids))
    .execute();
  const earlier = new Map(rows.map((row) => [row.sourceId, row]));
  const names = new Map<string, Named>();
  for (const id of ids) {
    const row = earlier.get(id);
    const staged = run.shelves.names.all(id);
    const kept = row
      ? [{ name: row.name, email: row.email ?? undefined, phone: row.phone ?? undefined }]
      : [];
    const all: Named[] = [
      ...staged.filter(({ isHint }) => !isHint),
      ...kept,
      ...staged.filter(({ isHint }) => isHint),
    ];
    if (all.length === 0) continue;
    names.set(id, {
      name: all.find(({ name }) => name)?.name ?? '',
      email:
        (row?.current?.endsWith(standInDomain) ? undefined : row?.current) ??
        all.find(({ email }) => email)?.email,
      phone: all.find(({ phone }) => phone)?.phone,
      isPublic: all.some(({ isPublic }) => isPublic),
    });
  }
  return names;
}
