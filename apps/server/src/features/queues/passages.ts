import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Passage } from '@desk/core/model/queue';
import type { Ticket } from '@desk/core/model/ticket';
import type { TicketEvent } from '@desk/core/model/timeline';
import { bestPassage, termsIn, type Found, type Searched } from '@desk/core/rules/passages';
import { searchTerms } from '@desk/core/rules/search-words';
import type { Read } from '../../desk/desk';
import { findTicket } from '../tickets';

/** What is read of one ticket at most. A match beyond it still lists the ticket, without a passage. */
const most = { items: 200, characters: 120_000, ofOneItem: 20_000, itemsAtOnce: 20 };

export async function findPassages(read: Read, query: string, ticketIds: string[]): Promise<Passage[]> {
  const [terms] = searchTerms(query);
  const passages: Passage[] = [];
  for (const id of terms ? ticketIds : []) {
    const ticket = await findTicket(read, id);
    const best = ticket && terms && (await passageOf(read, ticket, terms));
    if (best) passages.push(best.passage);
  }
  return passages;
}

async function passageOf(read: Read, ticket: Ticket, terms: string[]): Promise<Found | undefined> {
  const { name, email, phone } = ticket.contact;
  const shownInRow = termsIn(`${ticket.subject} ${name} ${email} ${phone ?? ''}`, terms);
  // The passage is to explain the match, so it is chosen for the words that the row does not show.
  const unexplained = terms.filter((term) => !shownInRow.includes(term));
  const wanted = unexplained.length > 0 ? unexplained : terms;
  let best: Found | undefined;
  for await (const items of itemsToSearch(read, ticket.id)) {
    best = bestPassage(items, wanted, best);
    if (unexplained.length === 0 || best?.score === wanted.length) break;
  }
  return best;
}

/** Newest first, a few at a time. The request itself is among the first, however long the thread has grown. */
async function* itemsToSearch({ db }: Read, ticketId: string): AsyncGenerator<Searched[]> {
  const items = db
    .selectFrom('timeline_items')
    .select(['id', 'ticketId', 'kind', 'authorName', 'event', 'position'])
    .select(sql<string>`substr("bodyHtml", 1, ${sql.lit(most.ofOneItem)})`.as('bodyHtml'))
    .where('ticketId', '=', ticketId)
    .where('withdrawnAt', 'is', null);
  let [before, charactersLeft] = [2 ** 31 - 1, most.characters];
  for (let count = 0; count < most.items && charactersLeft > 0; count += most.itemsAtOnce) {
    const rows = await items
      .where('position', '<', before)
      .orderBy('position', 'desc')
      .limit(sql.lit(most.itemsAtOnce))
      .execute();
    const goesOn = rows.length === most.itemsAtOnce;
    before = rows.at(-1)?.position ?? 0;
    if (goesOn && count === 0) rows.unshift(...(await items.orderBy('position').limit(sql.lit(1)).execute()));
    const batch: Searched[] = [];
    for (const row of rows) {
      if (charactersLeft <= 0) break;
      charactersLeft -= row.bodyHtml.length;
      // The cut may have fallen inside a tag.
      const bodyHtml = row.bodyHtml.replace(/<[^<>]*$/, '');
      batch.push({ ...row, bodyHtml, event: JSON.parse(row.event ?? 'null') as TicketEvent | null });
    }
    // SQLite answers without waiting, so a long thread would keep every other request out.
    if (count > 0 || charactersLeft < most.characters - most.ofOneItem) await setImmediate();
    yield batch;
    if (!goesOn) return;
  }
}
