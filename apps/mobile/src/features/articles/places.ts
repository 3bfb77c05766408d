import type { Place } from '../../navigation/place';

export type KnowledgeParams = { q?: string; category?: string; status?: string };
export type EditorParams = { id?: string; draft?: string };

export const knowledgePlace: Place<KnowledgeParams> = {
  name: 'Knowledge',
  path: 'knowledge',
  isSection: true,
};
export const newArticlePlace: Place<EditorParams> = { name: 'NewArticle', path: 'knowledge/new' };
export const articlePlace: Place<{ id: string }> = { name: 'Article', path: 'knowledge/:id' };
export const editArticlePlace: Place<EditorParams & { id: string }> = {
  name: 'EditArticle',
  path: 'knowledge/:id/edit',
};
export const historyPlace: Place<{ id: string }> = { name: 'ArticleHistory', path: 'knowledge/:id/history' };
