import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Article } from '@desk/core/model/article';
import { found } from '@desk/core/model/refusal';
import { readableBy, type Audience } from '@desk/core/rules/article-audience';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

export type ArticleRow = Selectable<Schema['articles']>;
export type StoredArticle = Article & { key: number };

/** An article that `reader` may not read is as good as missing. */
export async function loadArticle(read: Read, reader: Audience, id: string): Promise<StoredArticle> {
  return found(await findArticle(read, reader, id));
}

export async function findArticle(
  read: Read,
  reader: Audience,
  id: string,
): Promise<StoredArticle | undefined> {
  const row = await articlesOf(read, readableBy(reader)).where('id', '=', id).executeTakeFirst();
  return row && presentArticle(row);
}

/** The articles that a search has found, in its order. */
export async function articlesByKey(
  { db }: Read,
  among: Audience[],
  keys: number[],
): Promise<StoredArticle[]> {
  if (keys.length === 0) return [];
  const rows = await db.selectFrom('articles').selectAll().where('key', 'in', keys).execute();
  // One may have been unpublished since the search.
  const readable = new Map(rows.filter((row) => among.includes(row.audience)).map((row) => [row.key, row]));
  return keys.flatMap((key) => readable.get(key) ?? []).map(presentArticle);
}

function articlesOf(
  { db, workspaceId }: Read,
  among: Audience[],
): SelectQueryBuilder<Schema, 'articles', ArticleRow> {
  return db
    .selectFrom('articles')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('audience', 'in', among);
}

export function presentArticle(row: ArticleRow): StoredArticle {
  return {
    key: row.key,
    id: row.id,
    workspaceId: row.workspaceId,
    title: row.title,
    category: row.category,
    excerpt: row.excerpt,
    bodyHtml: row.bodyHtml,
    status: row.status,
    public: row.public === 1,
    authorUid: row.authorUid,
    editorUid: row.editorUid,
    updatedAt: row.updatedAt,
    version: row.version,
    sample: row.sample === 1,
  };
}
