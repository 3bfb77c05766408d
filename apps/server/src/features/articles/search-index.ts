import { sql } from 'kysely';
import { audienceOf, type Audience } from '@desk/core/rules/article-audience';
import { findableBody, findableWords, type ArticleProfile } from '@desk/core/rules/article-ranking';
import type { SearchEntry, SearchQuery } from '../../db/database';
import { facet } from '../../db/facet';
import type { Read } from '../../desk/desk';
import type { StoredArticle } from './access';

/** Which articles a list or search draws from. */
export interface Shelf {
  among: Audience[];
  category?: string;
}

export type Candidate = ArticleProfile & { key: number };

/** Ranking reads at most this many from each way of matching, so a common word costs no more than a rare one. */
export const mostCandidates = 100;

export function searchEntries({ key, workspaceId: scope, ...article }: StoredArticle): SearchEntry[] {
  const facets = [audienceOf(article), facet('k', article.category)];
  return [
    { key, scope, part: 'title', words: findableWords(article.title) },
    { key, scope, part: 'body', words: findableBody(article) },
    { key, scope, part: 'facets', words: facets },
  ];
}

/** The newest articles that have the words. */
export function havingWords(
  { db, dialect, workspaceId }: Read,
  { among, category }: Shelf,
  query: Omit<SearchQuery, 'facets' | 'scope'>,
  { before = Number.MAX_SAFE_INTEGER, most = mostCandidates }: { before?: number; most?: number } = {},
): Promise<Candidate[]> {
  // Most articles are published, so only a single audience narrows enough to be worth a facet.
  const facets = [...(among.length === 1 ? [among] : []), ...(category ? [[facet('k', category)]] : [])];
  const patterns = dialect.search.patternsOf({ ...query, scope: workspaceId, facets });
  return db
    .selectFrom(dialect.search.matching('articles', patterns).as('articles'))
    .select(['key', 'titleWords', 'topics'])
    .where((eb) => eb.and({ workspaceId, category: category || undefined }))
    .where('audience', 'in', among)
    .where('matchKey', '<', before)
    .orderBy('matchKey', 'desc')
    .limit(sql.lit(most))
    .execute();
}

/** Articles whose title begins with these words. However old, the one that is called just that is among them. */
export function titledWith(
  { db, dialect, workspaceId }: Read,
  { among, category }: Shelf,
  words: string[],
): Promise<Candidate[]> {
  const start = ` ${words.join(' ')}`;
  return db
    .selectFrom(dialect.through('articles', 'articles_by_title').as('articles'))
    .select(['key', 'titleWords', 'topics'])
    .where((eb) => eb.and({ workspaceId, category: category || undefined }))
    .where('titleWords', '>=', start)
    .where('titleWords', '<', `${start}zzzz`)
    .where('audience', 'in', among)
    .orderBy('titleWords')
    .limit(sql.lit(mostCandidates / 5))
    .execute()
    .then((rows) => rows.filter(({ titleWords }) => titleWords.startsWith(start)));
}

export function distinct(candidates: Candidate[]): Candidate[] {
  return [...new Map(candidates.map((candidate) => [candidate.key, candidate])).values()];
}
