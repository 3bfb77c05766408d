import { sql, type SqlBool } from 'kysely';
import { searchTerms } from '@desk/core/rules/search-words';
import type { SearchQuery } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import {
  conditionsOf,
  givenBy,
  hasTag,
  isNarrowed,
  runsOf,
  shapeOf,
  type Given,
  type Place,
  type Shape,
  type Slice,
} from './conditions';
import { latestActivity } from './latest-activity';
import { oldestUpdated, readSlice } from './read-slice';
import { facetsSelecting, periodsCovering } from './search-facets';

// Reading this many pages of matches takes about as long as opening the time facets that would skip them.
const pagesWorthSkipping = 16;

/**
 * The index gives matches newest ticket first, and we need them by last update. A page's worth of the
 * newest says how far back the page can reach at most, and older tickets are searched only if one was updated in that span.
 */
export async function searchTickets(read: Read, text: string, slice: Slice): Promise<Place[]> {
  const query = {
    terms: searchTerms(text),
    scope: read.workspaceId,
    facets: facetsSelecting(slice.selection),
  };
  if (query.terms.length === 0) return [];
  // The index would walk long lists of common words and facets only to find that they share nothing.
  if (query.facets.length > 1 && (await readSlice(read, { ...slice, size: 1 })).length === 0) return [];
  const newest = await search(read, query, slice, { topKey: slice.after?.topKey ?? Number.MAX_SAFE_INTEGER });
  const found = [...newest, ...(await searchOlder(read, query, slice, newest))];
  for (const place of found) place.topKey = newest[0]?.key;
  return found.sort((one, other) => Number(other.value) - Number(one.value) || other.key - one.key);
}

async function searchOlder(read: Read, query: SearchQuery, slice: Slice, newest: Place[]): Promise<Place[]> {
  const [first, last] = [newest[0], newest[slice.size - 1]];
  if (!first || !last) return [];
  const since = Math.min(...newest.map(({ value }) => Number(value)));
  const reach = { since, topKey: last.key - 1, bottomKey: 0 };
  const isNear = (key: number): boolean => last.key - key <= pagesWorthSkipping * (first.key - last.key);
  // A rare word's few older matches are all read. Otherwise SQLite's index has to be told where the tickets
  // of that span are, while PostgreSQL's planner can start from them.
  if (isNear(0) || read.dialect.name === 'postgres') return search(read, query, slice, reach);
  const bottomKey = await oldestUpdated(read, slice, { since, belowKey: last.key });
  if (bottomKey === null) return [];
  const periods = isNear(bottomKey) ? [] : [periodsCovering(since, await newestIn(read, slice))];
  const facets = [...query.facets, ...periods];
  return search(read, { ...query, facets }, slice, { ...reach, bottomKey });
}

/** The keys to look among. With `since`, the matches that were updated last; without, the newest. */
interface Reach {
  topKey: number;
  bottomKey?: number;
  since?: number;
}

function search(read: Read, query: SearchQuery, slice: Slice, reach: Reach): Promise<Place[]> {
  const patterns = read.dialect.search.patternsOf(query);
  const values: Values = Object.assign(givenBy(read.workspaceId, slice), reach, patterns.flat());
  const counts = patterns.map((all) => all.length);
  return matchingQuery(read, values, [
    shapeOf(slice),
    counts,
    reach.since === undefined ? 'newest' : 'older',
  ]);
}

type Values = Given & Reach & Record<number, string>;

const matchingQuery = prepared(
  ({ db, dialect }, values: Values, [shape, counts, pass]: [Shape, number[], 'newest' | 'older']) => {
    let next = 0;
    const patterns = counts.map((length) => Array.from({ length }, () => values[next++] ?? ''));
    const conditions = conditionsOf(values, shape);
    if (isNarrowed(shape)) conditions.push(...runsOf(shape));
    if (shape.has.tag) conditions.push(hasTag(values));
    const newestFirst = db
      .selectFrom(dialect.search.matching('tickets', patterns).as('tickets'))
      .select(['activity as value', 'key'])
      .where((eb) => eb.and(conditions))
      .where('matchKey', '<=', values.topKey)
      .orderBy('matchKey', 'desc');
    if (pass === 'newest') return newestFirst.limit(sql.lit(shape.size));
    const older = newestFirst.where(
      sql<SqlBool>`"matchKey" >= ${values.bottomKey} and activity >= ${values.since}`,
    );
    // A subquery keeps its order only if it has a limit. From the top down, the index skips most of its past.
    return db
      .selectFrom(older.limit(sql.lit(Number.MAX_SAFE_INTEGER)).as('older'))
      .selectAll()
      .orderBy('value', 'desc')
      .orderBy('key', 'desc')
      .limit(sql.lit(shape.size));
  },
);

async function newestIn(read: Read, { selection, after }: Slice): Promise<number> {
  if (after) return Number(after.value);
  return Math.max(...(await Promise.all(selection.folders.map((folder) => latestActivity(read, folder)))));
}
