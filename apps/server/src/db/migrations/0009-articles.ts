import { sql, type SqlBool } from 'kysely';
import { belongsTo, required, unique, zero, type Migration } from './columns';

export const articles: Migration = async (db, dialect) => {
  const { schema } = db;
  // What search filters and ranks by comes first, so that a long body is not read for it.
  await dialect
    .withKey(schema.createTable('articles'))
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('audience', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('titleWords', 'text', required)
    .addColumn('topics', 'text', required)
    .addColumn('id', 'text', unique)
    .addColumn('title', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('public', 'integer', zero)
    .addColumn('authorUid', 'text', required)
    .addColumn('editorUid', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('sample', 'integer', zero)
    .addColumn('excerpt', 'text', required)
    .addColumn('bodyHtml', 'text', required)
    .execute();
  const indexes = {
    articles_in_order: ['workspaceId', 'key'],
    articles_by_update: ['workspaceId', 'updatedAt', 'key', 'audience'],
    articles_by_audience: ['workspaceId', 'audience', 'updatedAt', 'key'],
    articles_by_category: ['workspaceId', 'category', 'updatedAt', 'key', 'audience'],
    articles_by_title: ['workspaceId', 'titleWords'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('articles').columns(columns).execute();
  }
  await schema
    .createIndex('sample_articles')
    .on('articles')
    .columns(['workspaceId', 'sample'])
    .where(sql<SqlBool>`sample = 1`)
    .execute();
  await dialect.search.create(db, 'articles');

  await schema
    .createTable('article_versions')
    .addColumn('articleId', 'text', belongsTo('articles.id'))
    .addColumn('version', 'integer', required)
    .addColumn('editorUid', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('public', 'integer', zero)
    .addColumn('bodyHtml', 'text', required)
    .addPrimaryKeyConstraint('article_versions_in_order', ['articleId', 'version'])
    .execute();

  await schema
    .createTable('article_categories')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('audience', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('article_categories_by_name', ['workspaceId', 'name', 'audience'])
    .execute();
};
