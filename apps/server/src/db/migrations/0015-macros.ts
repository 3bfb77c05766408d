import { belongsTo, primary, required, zero, type Migration } from './columns';

export const macros: Migration = async ({ schema }) => {
  await schema
    .createTable('macros')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('ownerUid', 'text', (column) => column.references('members.uid').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('sample', 'integer', zero)
    .addColumn('changes', 'text', required)
    .addColumn('bodyHtml', 'text', required)
    .execute();
  const indexes = {
    macros_by_name: ['workspaceId', 'sortName', 'id', 'ownerUid'],
    macros_by_owner: ['ownerUid', 'workspaceId'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('macros').columns(columns).execute();
  }
};
