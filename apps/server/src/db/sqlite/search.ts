import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import type { SearchEntry, SearchIndex, SearchQuery } from '../database';
import type { IndexQueue } from './index-queue';

const parts: SearchEntry['part'][] = ['title', 'body', 'facets'];

// Without an index for its length, a prefix reads every row that has such a word.
const prefixLengths = '2 3 4 5 6 7 8 9 10 11 12 13';

/**
 * A contentless FTS5 table without positions is a plain set of (word, rowid) pairs. All entries of a
 * row share its rowid, so terms from different messages combine and a reply adds only its own words.
 */
export const sqliteSearch = (queue: IndexQueue): SearchIndex => ({
  async create(db, table) {
    await sql`create virtual table ${sql.id(`${table}_search`)} using fts5(
      words, content='', detail=none, columnsize=0, tokenize='ascii', prefix=${sql.lit(prefixLengths)})`.execute(
      db,
    );
  },

  add: async (_db, table, entry) => queueChange(queue, table, entry, { removes: false }),
  remove: async (_db, table, entry) => queueChange(queue, table, entry, { removes: true }),

  patternsOf: (query) => [[expressionOf(query)]],

  // A cross join fixes the order: the index finds the rows, whatever the outer query sorts by.
  matching(table, patterns) {
    const index = sql.id(`${table}_search`);
    return sql`(select found.*, hit.key as "matchKey"
      from (select rowid as key from ${index} where ${index} match ${patterns[0]?.[0]}) as hit
      cross join ${sql.id(table)} as found on found.key = hit.key)`;
  },
});

// Each word starts with one character for its scope and part, so that removing one part's words
// cannot take another's with it. Scopes may share a character, since the SQL filters again.
function markOf(part: SearchEntry['part'], scope: string = ''): string {
  return String.fromCharCode(0x1000 + (crc32(scope) % 10_000) * parts.length + parts.indexOf(part));
}

function queueChange(
  queue: IndexQueue,
  table: string,
  { key, scope, part, words }: SearchEntry,
  how: { removes: boolean },
): void {
  const mark = markOf(part, scope);
  if (words.length > 0) queue.changes.push({ table, key, text: mark + words.join(` ${mark}`), ...how });
}

function expressionOf({ terms, scope, titleOnly, facets }: SearchQuery): string {
  const any = (choices: string[]): string => `(${choices.join(' OR ')})`;
  const all = (needs: string[]): string => `(${needs.join(' AND ')})`;
  const begins = (part: SearchEntry['part'], word: string): string =>
    `"${markOf(part, scope)}${word.replaceAll('"', '""')}"*`;
  const anywhere = (word: string): string =>
    any([begins('title', word), ...(titleOnly ? [] : [begins('body', word)])]);
  return all([
    any(terms.map((words) => all(words.map(anywhere)))),
    ...facets.map((choices) => any(choices.map((facet) => begins('facets', facet)))),
  ]);
}
