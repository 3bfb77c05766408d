import { pagesByKey } from '../../db/paging';
import type { Write } from '../../desk/desk';
import { presentArticle } from './access';
import { searchEntries } from './search-index';

export async function fillSearch({ db, dialect, workspaceId }: Write): Promise<void> {
  const articles = db.selectFrom('articles').selectAll().where('workspaceId', '=', workspaceId);
  for await (const page of pagesByKey((key) =>
    articles.where('key', '>', key).orderBy('key').limit(100).execute(),
  ))
    for (const entry of page.map(presentArticle).flatMap(searchEntries))
      await dialect.search.add(db, 'articles', entry);
}
