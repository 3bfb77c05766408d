import { z } from 'zod';
import { fieldLimits, optionalText, ownIdField, requiredLine, searchField, versionField } from './fields';

export const articleLimits = { title: 150, category: 60, excerpt: 160, suggestions: 3 };

const articleStatuses = ['draft', 'published'] as const;
export type ArticleStatus = (typeof articleStatuses)[number];

const contentSchema = z.object({
  title: z.string(),
  category: z.string().describe('Empty for none'),
  bodyHtml: z.string(),
  status: z.enum(articleStatuses),
  public: z.boolean().describe('Customers may read it while it is published'),
});
/** What an editor decides about an article. */
export type ArticleContent = z.infer<typeof contentSchema>;

export const blankArticle: ArticleContent = {
  title: '',
  category: '',
  bodyHtml: '',
  status: 'draft',
  public: false,
};

export const articleSchema = contentSchema.extend({
  id: z.string(),
  workspaceId: z.string(),
  excerpt: z.string().describe('How the body begins, as plain text'),
  authorUid: z.string(),
  editorUid: z.string().describe('Who saved this version'),
  updatedAt: z.string(),
  version: z.int(),
  sample: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

export const articleVersionSchema = contentSchema.extend(
  articleSchema.pick({ version: true, editorUid: true, updatedAt: true }).shape,
);
export type ArticleVersion = z.infer<typeof articleVersionSchema>;

export const categorySchema = z.object({ name: z.string(), count: z.int() });
export type Category = z.infer<typeof categorySchema>;

const categoryField = optionalText('Category', articleLimits.category).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);
const statusField = z.enum(articleStatuses, 'Status must be draft or published');

export const articleFieldsSchema = z.object({
  title: requiredLine('Title', articleLimits.title),
  category: categoryField,
  bodyHtml: optionalText('Text', fieldLimits.richText),
  status: statusField,
  public: z.boolean(),
});

export const newArticleSchema = articleFieldsSchema
  .partial({ category: true, bodyHtml: true, status: true, public: true })
  .extend({
    id: ownIdField,
  });
export type NewArticle = z.infer<typeof newArticleSchema>;

export const articleEditSchema = articleFieldsSchema.partial().extend({ version: versionField });
export type ArticleEdit = z.infer<typeof articleEditSchema>;

export const articleFilterSchema = z.object({
  q: searchField.optional(),
  category: categoryField.optional(),
  status: statusField.optional(),
});
export type ArticleFilter = z.infer<typeof articleFilterSchema>;
