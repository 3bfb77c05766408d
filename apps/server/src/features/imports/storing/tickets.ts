import { listOf } from '../../../db/list-of';
import { newId } from '../../../desk/ids';
import type { Shelves } from '../records';
import type { Run } from '../run';
import type { Group } from '../stage';
import { batchesOf } from './batches';
import { keepNumbers } from './numbers';
import { lookUp, type Person, type Who } from './people';
import {
  addTickets,
  isNewer,
  updateTicket,
  type Draft,
  type KnownDraft,
  type NewDraft,
} from './ticket-drafts';
import { historiesOf, type History, type Namesakes } from './ticket-history';
import { itemsOf } from './ticket-items';

type Staged = Group<NonNullable<ReturnType<Shelves['tickets']['first']>>>;

const itemsAtOnce = 800;
const charactersPerItem = 2000;

export async function storeTickets(run: Run): Promise<void> {
  if (run.shelves.tickets.size() === 0) return;
  const numberFor = await keepNumbers(run);
  for await (const batch of batchesOf(run, 'Storing tickets', run.shelves.tickets, itemsAtOnce, weightOf)) {
    const drafts = await draftsOf(run, await historiesOf(run, batch.map(namesakesIn)));
    const fresh = drafts.filter((draft): draft is NewDraft => !draft.stored);
    const changed = await changedAmong(
      run,
      drafts.filter((draft): draft is KnownDraft => Boolean(draft.stored)),
    );
    if (fresh.length + changed.length === 0) continue;
    await run.write(async (write) => {
      await addTickets(run, write, fresh, numberFor);
      for (const draft of changed) await updateTicket(run, write, draft);
    });
  }
}

function weightOf({ values }: Staged): number {
  return values.reduce((sum, { ticket, comment }) => {
    const { html, text } = ticket ?? comment ?? {};
    return sum + (ticket ? 2 : 1) + (html ?? text ?? '').length / charactersPerItem;
  }, 0);
}

function namesakesIn({ values }: Staged): Namesakes {
  const [{ desk, id }] = values;
  return {
    desk,
    id,
    versions: values.flatMap(({ ticket }) => ticket ?? []),
    comments: values.flatMap(({ comment }) => comment ?? []),
  };
}

async function draftsOf(run: Run, histories: History[]): Promise<Draft[]> {
  const named = histories.flatMap(({ desk, source, comments }) =>
    [source?.requesterId, source?.submitterId, source?.assigneeId, ...(source?.ccIds ?? [])]
      .concat(comments.map(({ authorId }) => authorId))
      .map((id) => ({ desk, id })),
  );
  const who = await lookUp(run, named);
  const drafts = [];
  for (const history of histories) {
    const { source, stored } = history;
    const cast = {
      who,
      ticketId: stored?.ticket.id ?? newId(),
      createdAt: source?.createdAt ?? stored?.ticket.createdAt ?? source?.updatedAt ?? run.desk.now(),
      requester: requesterOf(history, who),
    };
    drafts.push({ items: itemsOf(run, history, cast), ...history, ...cast });
    await run.breathe();
  }
  return drafts;
}

function requesterOf({ desk, source, stored }: History, who: Who): Person {
  if (source || !stored) return who(desk, source?.requesterId, 'user');
  const { contact, contactId } = stored.ticket;
  return { name: contact.name, email: contact.email, contactId };
}

// Those with news, each with only the items that its timeline lacks. The others need no write.
async function changedAmong(run: Run, drafts: KnownDraft[]): Promise<KnownDraft[]> {
  const { db, dialect } = run.read();
  const ids = drafts.flatMap(({ items }) => items.map(({ id }) => id));
  const rows = await db
    .selectFrom('timeline_items')
    .select('id')
    .where('id', 'in', listOf(dialect, ids))
    .execute();
  const held = new Set(rows.map(({ id }) => id));
  return drafts.flatMap((draft) => {
    const items = draft.items.filter(({ id }) => !held.has(id));
    run.count(
      'messages',
      'unchanged',
      draft.items.filter(({ id, kind }) => held.has(id) && kind !== 'event').length,
    );
    if (items.length > 0 || isNewer(draft)) return { ...draft, items };
    run.count('tickets', 'unchanged');
    return [];
  });
}
