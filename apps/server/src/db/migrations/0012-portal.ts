import { belongsTo, required, type Migration } from './columns';

export const portal: Migration = async ({ schema }) => {
  await schema
    .createTable('ratings')
    .addColumn('ticketId', 'text', (column) => belongsTo('tickets.id')(column).primaryKey())
    .addColumn('score', 'text')
    .addColumn('comment', 'text')
    .addColumn('assigneeUid', 'text')
    .addColumn('updatedAt', 'text', required)
    .execute();
};
