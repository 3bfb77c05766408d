import { belongsTo, required, type Migration } from './columns';

export const routing: Migration = async ({ schema }) => {
  await schema
    .createTable('away_members')
    .addColumn('uid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('since', 'text', required)
    .execute();
  await schema.createIndex('away_by_workspace').on('away_members').column('workspaceId').execute();
};
