import type { InfiniteData } from '@tanstack/react-query';
import { articleEndpoints } from '@desk/core/api/articles';
import type { Article, ArticleFilter } from '@desk/core/model/article';
import type { Page } from '@desk/core/model/page';
import {
  articleTerms,
  findableBody,
  findableWords,
  profileOf,
  ranked,
  type ArticleProfile,
} from '@desk/core/rules/article-ranking';
import { matchesTerms } from '@desk/core/rules/search-words';
import { cache } from '../../data/cache';
import { answerOffline } from '../../data/offline-answers';
import { itemsOf, pagedReading } from '../../data/reads';
import { joinWorkingSet } from '../../data/working-set/working-set';
import { topics } from './queries';

const { listArticles, listArticleCategories, getArticle } = articleEndpoints;
const published = { query: { status: 'published', limit: 100 } } as const;
const pagesKept = 5;

type Searchable = ArticleProfile & { article: Article; words: string[] };

// Splitting every body again at each keystroke would be felt on a phone.
const searchables = new WeakMap<Article, Searchable>();

/** Keeps the most recently updated published articles on the device, and lists and searches them offline. */
export function holdArticles(): void {
  joinWorkingSet(topics, async (keep) => {
    await keep.read(listArticleCategories, {});
    for (const article of await keep.pages(listArticles, published, pagesKept)) {
      keep.put(getArticle, { params: { id: article.id } }, article);
    }
  });
  answerOffline(listArticles, ({ query }) => ({
    items: heldMatches(query).slice(0, query.limit),
    nextCursor: null,
  }));
}

function heldMatches({ q, category, status }: ArticleFilter): Article[] {
  const held = cache.getQueryData<InfiniteData<Page<Article>>>(
    pagedReading(listArticles, published, { topics }).queryKey,
  );
  const shelf = itemsOf(held ?? { pages: [] }).filter(
    (article) => (!category || article.category === category) && (!status || article.status === status),
  );
  if (!q) return shelf;
  const terms = articleTerms(q);
  const matches = shelf
    .map(searchable)
    .filter(({ words }) => terms.length > 0 && matchesTerms(words, [terms]));
  return ranked(matches, terms).map(({ article }) => article);
}

function searchable(article: Article): Searchable {
  const known = searchables.get(article) ?? {
    ...profileOf(article),
    article,
    words: [...findableWords(article.title), ...findableBody(article)],
  };
  searchables.set(article, known);
  return known;
}
