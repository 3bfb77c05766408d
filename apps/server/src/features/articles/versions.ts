import type { Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { articleVersionSchema, type Article, type ArticleVersion } from '@desk/core/model/article';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

type VersionRow = Selectable<Schema['article_versions']>;

export async function keepVersion({ db }: Write, article: Article): Promise<void> {
  const row = {
    ...articleVersionSchema.parse(article),
    articleId: article.id,
    public: Number(article.public),
  };
  await db.insertInto('article_versions').values(row).execute();
}

/** It takes a loaded article, so access has been checked. */
export async function listVersions(
  read: Read,
  article: Article,
  page: PageQuery,
): Promise<Page<ArticleVersion>> {
  const [before] = readCursor(page, z.tuple([z.int32()])) ?? [article.version + 1];
  const rows = await versionsOf(read, article)
    .where('version', '<', before)
    .orderBy('version', 'desc')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: ({ version }) => [version], present: presentVersion });
}

export async function loadVersion(read: Read, article: Article, version: number): Promise<ArticleVersion> {
  return presentVersion(
    found(await versionsOf(read, article).where('version', '=', version).executeTakeFirst()),
  );
}

function versionsOf(
  { db }: Read,
  { id }: Article,
): SelectQueryBuilder<Schema, 'article_versions', VersionRow> {
  return db.selectFrom('article_versions').selectAll().where('articleId', '=', id);
}

function presentVersion({ articleId, ...row }: VersionRow): ArticleVersion {
  return { ...row, public: row.public === 1 };
}
