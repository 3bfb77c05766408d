import type { Input } from '@desk/core/api/endpoint';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Contact } from '@desk/core/model/contact';
import type { Page } from '@desk/core/model/page';
import { ticketFilterSchema, unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { workingSetLimits } from '@desk/core/model/working-set';
import { plainText } from '@desk/core/rules/rich-text';
import { contactWords, matchesTerms, searchTerms, wordsOf } from '@desk/core/rules/search-words';
import { filterTickets } from '@desk/core/rules/ticket-filter';
import { answersOf } from '../reads';
import { useSession } from '../session/store';
import { heldTimeline } from '../timeline';
import { lastSync } from './threads';

const { listTickets, getTicket } = ticketEndpoints;
const { listContacts, getContact } = contactEndpoints;

const wordsByItem = new WeakMap<TimelineItem, string[]>();

export function listHeldTickets({ query }: Input<typeof listTickets>): Page<Ticket> | undefined {
  const { viewer } = useSession.getState();
  const filter = ticketFilterSchema.safeParse(query).data;
  if (!viewer || !filter) return undefined;
  const held = heldTickets();
  const items = filterTickets(held, filter, { viewer, now: new Date().toISOString(), wordsFor });
  // Only a short list, such as a contact's recent tickets, names a limit.
  const { limit = items.length } = query;
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? '' : null };
}

export function listHeldContacts({ query: { q } }: Input<typeof listContacts>): Page<Contact> {
  const terms = searchTerms(q ?? '');
  // Sample contacts go with their tickets, which the working set follows.
  const hasSamples = heldTickets().some(({ sample }) => sample);
  const items = newestOfEach(answersOf(listContacts), answersOf(getContact))
    .filter(({ sample }) => hasSamples || !sample)
    .filter((contact) => !q || matchesTerms(contactWords(contact), terms))
    .sort((one, other) => one.name.localeCompare(other.name));
  return { items, nextCursor: null };
}

// A ticket that would be in the working set if it were still as the device has it, and is not, has changed or gone.
function heldTickets(): Ticket[] {
  const heldSince = (since: number): Ticket[] =>
    newestOfEach(answersOf(listTickets, since), answersOf(getTicket, since));
  const [all, synced] = [heldSince(0), lastSync()];
  if (!synced) return all;
  const current = new Set([...synced.ticketIds, ...heldSince(synced.askedAt).map(({ id }) => id)]);
  const times = all.flatMap(({ id, updatedAt }) => (current.has(id) ? [updatedAt] : [])).sort();
  const reachesBackTo = times.at(-workingSetLimits.others) ?? '';
  const uid = useSession.getState().viewer?.member.uid;
  const isOwn = ({ assigneeUid, status }: Ticket): boolean =>
    assigneeUid === uid && unresolvedStatuses.includes(status);
  return all.filter(
    (ticket) => current.has(ticket.id) || (!isOwn(ticket) && ticket.updatedAt <= reachesBackTo),
  );
}

function newestOfEach<Held extends { id: string; updatedAt: string }>(
  pages: Page<Held>[],
  records: Held[],
): Held[] {
  const newest = new Map<string, Held>();
  for (const record of [...pages.flatMap(({ items }) => items), ...records]) {
    if (record.updatedAt >= (newest.get(record.id)?.updatedAt ?? '')) newest.set(record.id, record);
  }
  return [...newest.values()];
}

function wordsFor({ id, subject, contact }: Ticket): string[] {
  return [
    ...wordsOf(subject),
    ...contactWords(contact),
    ...(heldTimeline(id)?.items.flatMap(wordsOfItem) ?? []),
  ];
}

function wordsOfItem(item: TimelineItem): string[] {
  const words = wordsByItem.get(item) ?? wordsOf(item.event?.note ?? plainText(item.bodyHtml));
  wordsByItem.set(item, words);
  return words;
}
