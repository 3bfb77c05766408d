import { articleEndpoints } from '@desk/core/api/articles';
import { readsAs } from '@desk/core/rules/article-audience';
import { serve, type Route } from '../../http/route';
import { loadArticle } from './access';
import { listCategories } from './categories';
import { createArticle, deleteArticle, editArticle, restoreArticle } from './change-article';
import { listArticles } from './list-articles';
import { suggestArticles } from './match-articles';
import { listVersions } from './versions';

export const articleRoutes: Route[] = serve(articleEndpoints, {
  listArticles: ({ read, caller, query }) => listArticles(read, readsAs(caller), query),
  listArticleCategories: async ({ read, caller }) => ({ items: await listCategories(read, readsAs(caller)) }),
  createArticle: ({ write, body }) => write((it) => createArticle(it, body)),
  getArticle: ({ read, caller, params }) => loadArticle(read, readsAs(caller), params.id),
  editArticle: ({ write, params, body }) => write((it) => editArticle(it, params.id, body)),
  deleteArticle: ({ write, params }) => write((it) => deleteArticle(it, params.id)).then(() => ({})),
  listArticleVersions: async ({ read, params, query }) =>
    listVersions(read, await loadArticle(read, 'editors', params.id), query),
  restoreArticle: ({ write, params, body }) => write((it) => restoreArticle(it, params.id, body)),
  suggestArticles: async ({ read, params }) => ({ items: await suggestArticles(read, params.id) }),
});
