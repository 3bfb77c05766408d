import { z } from 'zod';
import {
  articleEditSchema,
  articleFilterSchema,
  articleSchema,
  articleVersionSchema,
  categorySchema,
  newArticleSchema,
} from '../model/article';
import { idParams, versionField } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const articleEndpoints = {
  listArticles: {
    method: 'GET',
    path: '/api/articles',
    summary: 'Articles, most recently updated first, or the best matches of a search',
    access: gates.anyMember,
    query: articleFilterSchema.extend(pageQuery.shape),
    response: pageOf(articleSchema),
  },
  listArticleCategories: {
    method: 'GET',
    path: '/api/article-categories',
    summary: 'The categories that hold an article which the caller may read, by name',
    access: gates.anyMember,
    response: z.object({ items: z.array(categorySchema) }),
  },
  createArticle: {
    method: 'POST',
    path: '/api/articles',
    summary: 'Write an article; it is a draft unless `status` says otherwise',
    access: gates.editArticles,
    body: newArticleSchema,
    response: articleSchema,
    status: 201,
  },
  getArticle: {
    method: 'GET',
    path: '/api/articles/:id',
    summary: 'One article',
    access: gates.anyMember,
    params: idParams,
    response: articleSchema,
  },
  editArticle: {
    method: 'PATCH',
    path: '/api/articles/:id',
    summary: 'Change an article',
    access: gates.editArticles,
    params: idParams,
    body: articleEditSchema,
    response: articleSchema,
  },
  deleteArticle: {
    method: 'DELETE',
    path: '/api/articles/:id',
    summary: 'Delete an article and all its versions',
    access: gates.editArticles,
    params: idParams,
    response: done,
  },
  listArticleVersions: {
    method: 'GET',
    path: '/api/articles/:id/versions',
    summary: 'Every saved version, newest first',
    access: gates.editArticles,
    params: idParams,
    query: pageQuery,
    response: pageOf(articleVersionSchema),
  },
  restoreArticle: {
    method: 'POST',
    path: '/api/articles/:id/restore',
    summary: 'Save the title, category and text of an earlier version as a new one',
    access: gates.editArticles,
    params: idParams,
    body: z.object({ version: versionField, from: z.int32().min(1).describe('The version to bring back') }),
    response: articleSchema,
  },
  suggestArticles: {
    method: 'GET',
    path: '/api/tickets/:id/articles',
    summary: 'Published articles that match what the customer wrote, the best first',
    access: gates.anyMember,
    params: idParams,
    response: z.object({ items: z.array(articleSchema) }),
  },
} satisfies Endpoints;
