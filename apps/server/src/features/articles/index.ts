import type { Feature } from '../../desk/feature';
import { fillSearch } from './fill-search';
import { articleRoutes } from './routes';
import { sampleArticles } from './sample';

export { findArticle, loadArticle } from './access';
export { listCategories } from './categories';
export { createArticle } from './change-article';
export { listArticles } from './list-articles';
export { matchArticles, needIn } from './match-articles';

export const articles: Feature = {
  routes: articleRoutes,
  reactions: { rowsCopied: fillSearch },
  sample: sampleArticles,
};
