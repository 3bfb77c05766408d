import { found } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { helpPath } from '@desk/core/model/portal';
import type { Read } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import { findTicket, type StoredTicket } from '../tickets';
import { portalSettings } from './settings';

/** Each kind is signed apart, so a link to rate a ticket does not open it. */
export type LinkKind = 'tickets' | 'ratings';

type Linked = Pick<Ticket, 'id' | 'contactId'>;

/** Where the customer reads and answers the ticket. Undefined while those pages are off. */
export async function privateLink(read: Read, ticket: Linked): Promise<string | undefined> {
  const { ticketPages } = await readSetting(read, portalSettings);
  return ticketPages ? read.config.url + linkPath(read, 'tickets', ticket) : undefined;
}

/** Opening it records nothing. Undefined while ratings are off. */
export async function ratingLink(read: Read, ticket: Linked): Promise<string | undefined> {
  const { ratings } = await readSetting(read, portalSettings);
  return ratings ? read.config.url + linkPath(read, 'ratings', ticket) : undefined;
}

/** Undefined while the help centre is off. The article must be a public one. */
export async function articleLink(read: Read, articleId: string): Promise<string | undefined> {
  const { helpCentre } = await readSetting(read, portalSettings);
  return helpCentre ? `${read.config.url}${helpPath(read.workspaceId)}/articles/${articleId}` : undefined;
}

export function linkPath(read: Read, kind: LinkKind, ticket: Linked): string {
  return `${helpPath(read.workspaceId)}/${kind}/${ticket.id}.${read.keys.sign(purposeOf(kind), signed(ticket))}`;
}

/** A wrong link and an unknown ticket get the same refusal. */
export async function ticketOfLink(read: Read, kind: LinkKind, token: string): Promise<StoredTicket> {
  const [, id, signature = ''] = /^([\w-]+)\.([\w-]+)$/.exec(token) ?? [];
  const ticket = found(id ? await findTicket(read, id) : undefined);
  return found(read.keys.verifies(purposeOf(kind), signed(ticket), signature) ? ticket : undefined);
}

// With the contact in it, moving a ticket to another contact ends the old links.
function signed({ id, contactId }: Linked): string {
  return `${id} ${contactId}`;
}

function purposeOf(kind: LinkKind): string {
  return `customer link to ${kind}`;
}
