import type { ArticleContent } from '../model/article';
import type { Viewer } from '../model/session';
import { allows, gates } from './permissions';

/** From narrow to wide. Whoever is in one audience also reads what is meant for a wider one. */
const audiences = ['editors', 'team', 'customers'] as const;
export type Audience = (typeof audiences)[number];

export function audienceOf(article: Pick<ArticleContent, 'status' | 'public'>): Audience {
  if (article.status !== 'published') return 'editors';
  return article.public ? 'customers' : 'team';
}

export function readsAs(viewer: Viewer): Audience {
  return allows(viewer, gates.editArticles) ? 'editors' : 'team';
}

export function readableBy(reader: Audience): Audience[] {
  return audiences.slice(audiences.indexOf(reader));
}
