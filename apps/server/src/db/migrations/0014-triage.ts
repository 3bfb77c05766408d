import { belongsTo, required, type Migration } from './columns';

export const triage: Migration = async ({ schema }) => {
  await schema
    .createIndex('tickets_by_snooze')
    .on('tickets')
    .columns(['snoozedUntil', 'key', 'workspaceId', 'assigneeUid'])
    .where('snoozedUntil', 'is not', null)
    .execute();

  await schema
    .createTable('undoable_changes')
    .addColumn('itemId', 'text', (column) => belongsTo('timeline_items.id')(column).primaryKey())
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('states', 'text', required)
    .execute();
  await schema
    .createIndex('undoable_changes_by_age')
    .on('undoable_changes')
    .columns(['workspaceId', 'createdAt'])
    .execute();
};
