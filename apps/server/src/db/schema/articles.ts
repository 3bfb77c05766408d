import type { Generated } from 'kysely';
import type { Article, ArticleVersion } from '@desk/core/model/article';
import type { Audience } from '@desk/core/rules/article-audience';
import type { ArticleProfile } from '@desk/core/rules/article-ranking';

export interface ArticlesTables {
  articles: Omit<Article, 'public' | 'sample'> &
    ArticleProfile & {
      key: Generated<number>;
      /** Follows from `status` and `public`. Every read filters by it. */
      audience: Audience;
      public: number;
      sample: number;
    };
  article_versions: Omit<ArticleVersion, 'public'> & { articleId: string; public: number };
  /** How many articles a category holds for an audience. A row goes when its count reaches zero. */
  article_categories: { workspaceId: string; name: string; audience: Audience; count: number };
}
