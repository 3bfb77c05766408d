import { v5 } from 'uuid';
import { articleLimits } from '@desk/core/model/article';
import { fieldLimits } from '@desk/core/model/fields';
import { lineOf } from '@desk/core/rules/imported-contact';
import type { Write } from '../../../desk/desk';
import { sanitizeRichText } from '../../../html/sanitize';
import { createArticle, findArticle } from '../../articles';
import type { Named, SourceArticle } from '../records';
import type { Run } from '../run';
import { batchesOf } from './batches';
import { findNames, lookUp, type Who } from './people';

const articlesAtOnce = 20;

export async function storeArticles(run: Run): Promise<void> {
  for await (const batch of batchesOf(run, 'Storing articles', run.shelves.articles, articlesAtOnce)) {
    const articles = batch.map(({ key, values: [article, ...repeats] }) => {
      for (const repeat of repeats)
        run.duplicate({ ...repeat, kind: 'articles', reason: 'The files have this article more than once' });
      return { key, ...article };
    });
    const sections = await findNames(
      run,
      articles.flatMap(({ sectionIds }) => sectionIds),
    );
    const who = await lookUp(
      run,
      articles.map(({ desk, authorId }) => ({ desk, id: authorId })),
    );
    await run.write(async (write) => {
      for (const { key, ...article } of articles) {
        const [section] = article.sectionIds.flatMap((id) => sections.get(id) ?? []);
        await storeArticle(run, write, v5(`${write.workspaceId} ${key}`, v5.URL), article, { section, who });
      }
    });
  }
}

async function storeArticle(
  run: Run,
  write: Write,
  id: string,
  article: SourceArticle,
  { section, who }: { section: Named | undefined; who: Who },
): Promise<void> {
  if (await findArticle(write, 'editors', id)) return run.count('articles', 'unchanged');
  const about = { ...article, kind: 'articles' as const };
  // The editor has no tables, so their rows become paragraphs.
  const bodyHtml = sanitizeRichText(
    article.html.replace(/<(\/?)(tr|h[4-6])\b/gi, '<$1p').replace(/<\/t[dh]>/gi, ' '),
  );
  if (bodyHtml.length > fieldLimits.richText)
    return run.skip({
      ...about,
      reason: `It has more than ${fieldLimits.richText.toLocaleString('en')} characters`,
    });
  if (/<(img|iframe|video|table)\b/i.test(article.html))
    run.remark({
      ...about,
      reason: 'Its pictures and videos are left out, and its tables become lines of text',
    });
  const { uid = write.actor.id } = who(article.desk, article.authorId, 'agent').member ?? {};
  await createArticle(
    { ...write, now: article.updatedAt ?? write.now, actor: { ...write.actor, id: uid } },
    {
      id,
      bodyHtml,
      title: lineOf(article.title, articleLimits.title) || '(no title)',
      category: lineOf(section?.name ?? '', articleLimits.category),
      status: article.isDraft ? 'draft' : 'published',
      public: article.isPublic ?? section?.isPublic ?? false,
    },
  );
  run.count('articles', 'added');
}
