import type { ArticleContent } from '@desk/core/model/article';
import { useFormDraft, type KeptForm } from '../../data/drafts/use-form-draft';

/** The edited fields, and what they were edited from. */
export interface UnsavedArticle extends Partial<ArticleContent> {
  version: number;
  /** A new article was sent, and no answer came. */
  sent?: boolean;
}

export function useUnsavedArticle(id: string): KeptForm<UnsavedArticle> {
  return useFormDraft(`article:${id}`);
}
