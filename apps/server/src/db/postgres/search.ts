import { sql, type RawBuilder } from 'kysely';
import type { SearchIndex } from '../database';

// A tsvector holds at most 1 MB, so a very long message takes several rows.
const wordsPerRow = 5000;

/** A row per entry. Facets are not stored: the planner combines the words with the SQL's own filters. */
export const postgresSearch: SearchIndex = {
  async create(db, table) {
    const index = sql.id(`${table}_search`);
    await sql`create table ${index} (key bigint not null, part text not null, words tsvector not null)`.execute(
      db,
    );
    await sql`create index on ${index} (key)`.execute(db);
    await sql`create index on ${index} using gin (words)`.execute(db);
    // The planner takes a word that it has no count for to be half as common as the rarest that it has.
    await sql`alter table ${index} alter words set statistics 400`.execute(db);
  },

  async add(db, table, { key, part, words }) {
    if (part === 'facets') return;
    for (let start = 0; start < words.length; start += wordsPerRow) {
      await sql`insert into ${sql.id(`${table}_search`)}
        values (${key}, ${part}, array_to_tsvector(${words.slice(start, start + wordsPerRow)}::text[]))`.execute(
        db,
      );
    }
  },

  // The entries of a part are always removed together, so the first call may as well take them all.
  async remove(db, table, { key, part }) {
    if (part === 'facets') return;
    await sql`delete from ${sql.id(`${table}_search`)} where key = ${key} and part = ${part}`.execute(db);
  },

  // The first list holds the parts to look in, and each further one the words that must all be there.
  patternsOf: ({ terms, titleOnly }) => [
    titleOnly ? ['title'] : ['title', 'body'],
    ...terms.map((words) => words.map((word) => `'${word.replace(/['\\]/g, '')}':*`)),
  ],

  matching: (table, patterns) =>
    sql`(select found.*, found.key as "matchKey" from ${sql.id(table)} as found
      where ${conditionOf(table, patterns)})`,
};

function conditionOf(table: string, [parts = [], ...terms]: string[][]): RawBuilder<unknown> {
  const begins = (word: string): RawBuilder<unknown> =>
    sql`exists (select from ${sql.id(`${table}_search`)} as entry where entry.key = found.key
      and entry.words @@ ${word}::tsquery and entry.part in (${sql.join(parts)}))`;
  return sql.join(
    terms.map((words) => sql`(${sql.join(words.map(begins), sql` and `)})`),
    sql` or `,
  );
}
