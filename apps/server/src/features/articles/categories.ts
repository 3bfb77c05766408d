import type { Article, Category } from '@desk/core/model/article';
import { audienceOf, readableBy, type Audience } from '@desk/core/rules/article-audience';
import type { Read, Write } from '../../desk/desk';

export async function listCategories({ db, workspaceId }: Read, reader: Audience): Promise<Category[]> {
  const rows = await db
    .selectFrom('article_categories')
    .select(['name', 'count'])
    .where('workspaceId', '=', workspaceId)
    .where('audience', 'in', readableBy(reader))
    .execute();
  const counts = new Map<string, number>();
  for (const { name, count } of rows) counts.set(name, (counts.get(name) ?? 0) + count);
  return [...counts]
    .map(([name, count]) => ({ name, count }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** "billing" joins "Billing", so that a slip of the shift key does not split a category. */
export async function knownSpelling(read: Read, category: string): Promise<string> {
  const known = await listCategories(read, 'editors');
  return known.find(({ name }) => name.toLowerCase() === category.toLowerCase())?.name ?? category;
}

export async function countInCategory(
  { db, workspaceId }: Write,
  article: Article,
  change: 1 | -1,
): Promise<void> {
  if (!article.category) return;
  const place = { workspaceId, name: article.category, audience: audienceOf(article) };
  const { count } = await db
    .insertInto('article_categories')
    .values({ ...place, count: change })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'name', 'audience'])
        .doUpdateSet((eb) => ({ count: eb('article_categories.count', '+', change) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > 0) return;
  await db
    .deleteFrom('article_categories')
    .where((eb) => eb.and(place))
    .execute();
}
