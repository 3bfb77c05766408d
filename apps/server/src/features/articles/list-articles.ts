import { z } from 'zod';
import type { Article, ArticleFilter } from '@desk/core/model/article';
import type { Page, PageQuery } from '@desk/core/model/page';
import { readableBy, type Audience } from '@desk/core/rules/article-audience';
import { articleTerms, ranked } from '@desk/core/rules/article-ranking';
import { wordsOf } from '@desk/core/rules/search-words';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read } from '../../desk/desk';
import { articlesByKey, presentArticle } from './access';
import {
  distinct,
  havingWords,
  mostCandidates,
  titledWith,
  type Candidate,
  type Shelf,
} from './search-index';

export async function listArticles(
  read: Read,
  reader: Audience,
  { q, category, status, ...page }: ArticleFilter & PageQuery,
): Promise<Page<Article>> {
  const among = readableBy(reader).filter(
    (audience) => !status || (audience === 'editors') === (status === 'draft'),
  );
  if (among.length === 0) return { items: [], nextCursor: null };
  return q ? search(read, { among, category }, q, page) : recentlyUpdated(read, { among, category }, page);
}

async function recentlyUpdated(
  { db, dialect, workspaceId }: Read,
  { among, category }: Shelf,
  page: PageQuery,
): Promise<Page<Article>> {
  const [time, key] = readCursor(page, z.tuple([z.string(), z.int()])) ?? ['9', 0];
  const order = category ? 'category' : among.length === 1 ? 'audience' : 'update';
  const rows = await db
    .selectFrom(dialect.through('articles', `articles_by_${order}`).as('articles'))
    .selectAll()
    .where((eb) => eb.and({ workspaceId, category: category || undefined }))
    .where('audience', 'in', among)
    .where((eb) => eb(eb.refTuple('updatedAt', 'key'), '<', eb.tuple(time, key)))
    .orderBy('updatedAt', 'desc')
    .orderBy('key', 'desc')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: (row) => [row.updatedAt, row.key], present: presentArticle });
}

/** The ranked matches come first. Where there are more than ranking reads, the others follow, newest first. */
async function search(read: Read, shelf: Shelf, text: string, page: PageQuery): Promise<Page<Article>> {
  const [start, before] = readCursor(page, z.tuple([z.int().min(0), z.int().optional()])) ?? [0];
  const terms = articleTerms(text);
  const best = terms.length > 0 ? await bestMatches(read, shelf, text, terms) : [];
  const bestKeys = new Set(best.map(({ key }) => key));
  const keys = [...bestKeys].slice(start);
  if (keys.length <= page.limit && best.length >= mostCandidates) {
    const older = await havingWords(
      read,
      shelf,
      { terms: [terms] },
      { before, most: best.length + page.limit + 1 },
    );
    keys.push(...older.map(({ key }) => key).filter((key) => !bestKeys.has(key)));
  }
  const { items, nextCursor } = pageFrom(keys, page, {
    keyOf: (key) => [start + page.limit, ...(bestKeys.has(key) ? [] : [key])],
    present: (key) => key,
  });
  return { items: await articlesByKey(read, shelf.among, items), nextCursor };
}

async function bestMatches(read: Read, shelf: Shelf, text: string, terms: string[]): Promise<Candidate[]> {
  const withAllWords = distinct([
    ...(await titledWith(read, shelf, wordsOf(text))),
    ...(await havingWords(read, shelf, { terms: [terms], titleOnly: true })),
    ...(await havingWords(read, shelf, { terms: [terms] })),
  ]);
  if (withAllWords.length > 0 || terms.length < 3) return ranked(withAllWords, terms);
  // A whole question rarely has every word in its answer.
  const anyWord = terms.map((term) => [term]);
  return ranked(await havingWords(read, shelf, { terms: anyWord, titleOnly: true }), terms);
}
