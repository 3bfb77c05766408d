import type { UseQueryResult } from '@tanstack/react-query';
import { articleEndpoints } from '@desk/core/api/articles';
import type { Article, ArticleFilter, Category } from '@desk/core/model/article';
import type { Ticket } from '@desk/core/model/ticket';
import { useEndpoint, usePages } from '../../data/queries';
import type { Pages } from '../../ui/list';

export const topics = ['articles'];

export function useArticles(query: ArticleFilter & { limit?: number }): Pages<Article> {
  return usePages(articleEndpoints.listArticles, { query }, { topics });
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useEndpoint(articleEndpoints.getArticle, { params: { id } }, { topics });
}

export function useCategories(): Category[] {
  return useEndpoint(articleEndpoints.listArticleCategories, {}, { topics }).data?.items ?? [];
}

export function useSuggestions({ id }: Ticket): Article[] {
  return (
    useEndpoint(articleEndpoints.suggestArticles, { params: { id } }, { topics: ['tickets', ...topics] }).data
      ?.items ?? []
  );
}
