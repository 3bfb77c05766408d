import type { Write } from '../../../desk/desk';
import { sanitizeRichText } from '../../../html/sanitize';
import { createArticle } from '../../articles';
import type { RecordOf } from '../format';
import { notHeld, storeParts } from './parts';
import type { Reading } from './reading';

export async function storeArticles(reading: Reading): Promise<void> {
  for await (const batch of reading.batches('articles', 'articles')) {
    const added = await reading.run.write(async (write) => {
      const fresh = await notHeld(write, 'articles', batch);
      for (const article of fresh) await add(write, article);
      return fresh.length;
    });
    reading.tally('articles', added, batch.length);
  }
}

// It is made as a new one would be, and then given its past.
async function add(write: Write, article: RecordOf<'articles'>): Promise<void> {
  const { id, authorUid, editorUid, updatedAt, version } = article;
  await createArticle(write, article);
  await write.db
    .updateTable('articles')
    .set({ authorUid, editorUid, updatedAt, version })
    .where('id', '=', id)
    .execute();
  await write.db.deleteFrom('article_versions').where('articleId', '=', id).execute();
  const versions = article.versions.map((old) => ({ ...old, bodyHtml: sanitizeRichText(old.bodyHtml) }));
  await storeParts(write, 'articles', [{ id, versions }]);
}
