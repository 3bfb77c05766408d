import {
  articleLimits,
  blankArticle,
  type ArticleContent,
  type ArticleEdit,
  type NewArticle,
} from '@desk/core/model/article';
import { Refusal, requireVersion } from '@desk/core/model/refusal';
import { timelineRefusals } from '@desk/core/model/timeline';
import { audienceOf } from '@desk/core/rules/article-audience';
import { profileOf } from '@desk/core/rules/article-ranking';
import { plainText } from '@desk/core/rules/rich-text';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { sanitizeRichText } from '../../html/sanitize';
import { loadArticle, presentArticle, type ArticleRow, type StoredArticle } from './access';
import { countInCategory, knownSpelling } from './categories';
import { searchEntries } from './search-index';
import { keepVersion, loadVersion } from './versions';

export async function createArticle(
  write: Write,
  { id = newId(), sample = false, ...given }: NewArticle & { sample?: boolean },
): Promise<StoredArticle> {
  const { db, workspaceId, actor } = write;
  const stored = await db.selectFrom('articles').selectAll().where('id', '=', id).executeTakeFirst();
  if (stored && stored.workspaceId !== workspaceId) throw new Refusal(timelineRefusals.idTaken);
  if (stored) return presentArticle(stored);
  const columns = await columnsFor(write, { ...blankArticle, ...given });
  const row = await db
    .insertInto('articles')
    .values({ ...columns, id, workspaceId, authorUid: actor.id, version: 1, sample: Number(sample) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return shelve(write, presentArticle(row));
}

export async function editArticle(
  write: Write,
  id: string,
  { version, ...changes }: ArticleEdit,
): Promise<StoredArticle> {
  const before = await loadArticle(write, 'editors', id);
  requireVersion(before, version);
  await unshelve(write, before);
  const row = await write.db
    .updateTable('articles')
    // Once someone has put work into a sample article, it outlives the sample data.
    .set({ ...(await columnsFor(write, { ...before, ...changes })), version: version + 1, sample: 0 })
    .where('key', '=', before.key)
    .returningAll()
    .executeTakeFirstOrThrow();
  return shelve(write, presentArticle(row));
}

/** Who may read the article stays as it is now. */
export async function restoreArticle(
  write: Write,
  id: string,
  { version, from }: { version: number; from: number },
): Promise<StoredArticle> {
  const { title, category, bodyHtml } = await loadVersion(
    write,
    await loadArticle(write, 'editors', id),
    from,
  );
  return editArticle(write, id, { version, title, category, bodyHtml });
}

export async function deleteArticle(write: Write, id: string): Promise<void> {
  const article = await loadArticle(write, 'editors', id);
  await unshelve(write, article);
  await write.db.deleteFrom('articles').where('key', '=', article.key).execute();
  write.announce({ topic: 'articles', id });
}

async function columnsFor(
  write: Write,
  content: ArticleContent,
): Promise<Omit<ArticleRow, 'key' | 'id' | 'workspaceId' | 'authorUid' | 'version' | 'sample'>> {
  const text = {
    title: content.title,
    category: await knownSpelling(write, content.category),
    bodyHtml: sanitizeRichText(content.bodyHtml),
  };
  return {
    ...text,
    ...profileOf(text),
    excerpt: plainText(text.bodyHtml).slice(0, articleLimits.excerpt).replaceAll('\n', ' ').toWellFormed(),
    status: content.status,
    public: Number(content.public),
    audience: audienceOf(content),
    editorUid: write.actor.id,
    updatedAt: write.now,
  };
}

async function shelve(write: Write, article: StoredArticle): Promise<StoredArticle> {
  for (const entry of searchEntries(article)) await write.dialect.search.add(write.db, 'articles', entry);
  await countInCategory(write, article, 1);
  await keepVersion(write, article);
  write.announce({ topic: 'articles', id: article.id });
  return article;
}

async function unshelve(write: Write, article: StoredArticle): Promise<void> {
  for (const entry of searchEntries(article)) await write.dialect.search.remove(write.db, 'articles', entry);
  await countInCategory(write, article, -1);
}
