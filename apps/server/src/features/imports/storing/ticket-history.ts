import { listOf } from '../../../db/list-of';
import { findTicket, type StoredTicket } from '../../tickets';
import { sourceId, type OtherDesk, type SourceComment, type SourceTicket } from '../records';
import type { Run } from '../run';

/** All that the files and the desk have of one ticket of another desk. It has `source`, `stored` or both. */
export interface History {
  desk: OtherDesk;
  id: string;
  source?: SourceTicket;
  stored?: Stored;
  comments: SourceComment[];
}

export interface Stored {
  ticket: StoredTicket;
  sourceCreatedAt: string;
  sourceUpdatedAt: string;
}

/** The records that share a desk and a ticket id. */
export interface Namesakes {
  desk: OtherDesk;
  id: string;
  versions: SourceTicket[];
  comments: SourceComment[];
}

/** Sorts records into tickets, and reports the repeats and the comments that have none. */
export async function historiesOf(run: Run, all: Namesakes[]): Promise<History[]> {
  const stored = await findStored(
    run,
    all.map(({ desk, id }) => sourceId(desk, 'ticket', id)),
  );
  return all.flatMap(({ desk, id, versions, comments }) => {
    const known = stored.get(sourceId(desk, 'ticket', id)) ?? [];
    const histories: History[] = latestOf(run, versions).map((source) => ({
      desk,
      id,
      source,
      comments: [],
      stored: known.find(({ ticket, sourceCreatedAt }) =>
        isSame(source, { ...ticket, createdAt: sourceCreatedAt }),
      ),
    }));
    if (histories.length === 0)
      histories.push(...known.map((it) => ({ desk, id, stored: it, comments: [] })));
    const seen = new Set<string>();
    for (const comment of comments) {
      const [owner, ...rivals] =
        histories.length > 1 ? histories.filter(({ source }) => source?.file === comment.file) : histories;
      const about = { kind: 'messages' as const, file: comment.file, record: comment.record };
      const name = `${owner?.source?.createdAt} ${comment.id}`;
      if (histories.length === 0)
        run.skip({ ...about, reason: 'Its ticket is neither in these files nor in the desk' });
      else if (!owner || rivals.length > 0)
        run.skip({
          ...about,
          reason:
            'Several tickets have that id. Import one account at a time, each ticket with its comments.',
        });
      else if (seen.has(name)) {
        run.duplicate({ ...about, reason: 'The files have this comment more than once' });
        // Where two copies disagree, the private one counts.
        const kept = owner.comments.find((it) => it.id === comment.id);
        if (kept && !comment.isPublic) kept.isPublic = false;
      } else owner.comments.push(comment);
      seen.add(name);
    }
    return histories;
  });
}

// An incremental export repeats a ticket each time it changes.
function latestOf(run: Run, versions: SourceTicket[]): SourceTicket[] {
  const kept: SourceTicket[] = [];
  const newestFirst = versions
    .toReversed()
    .sort((a, b) => (b.updatedAt ?? '').localeCompare(a.updatedAt ?? ''));
  for (const version of newestFirst) {
    if (!kept.some((other) => isSame(version, other))) kept.push(version);
    else
      run.duplicate({
        ...version,
        kind: 'tickets',
        reason: 'The files have this ticket more than once. The latest counts.',
      });
  }
  return kept;
}

// Every account counts its tickets from 1, and nothing in a record is sure to name the account.
function isSame(one: SourceTicket, other: Pick<SourceTicket, 'createdAt' | 'subject'>): boolean {
  return (one.createdAt ?? '') === (other.createdAt ?? '') || one.subject === other.subject;
}

async function findStored(run: Run, ids: string[]): Promise<Map<string, Stored[]>> {
  const read = run.read();
  const links = await read.db
    .selectFrom('imported_tickets')
    .selectAll()
    .where('workspaceId', '=', read.workspaceId)
    .where('sourceId', 'in', listOf(read.dialect, ids))
    .execute();
  const found = new Map<string, Stored[]>();
  for (const link of links) {
    const ticket = await findTicket(read, link.ticketId);
    if (ticket) found.set(link.sourceId, [...(found.get(link.sourceId) ?? []), { ...link, ticket }]);
  }
  return found;
}
