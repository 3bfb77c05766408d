import { belongsTo, primary, required, zero, type Migration } from './columns';

export const transfer: Migration = async ({ schema }) => {
  await schema
    .createTable('backup_schedule')
    .addColumn('id', 'integer', primary)
    .addColumn('settledAt', 'text', required)
    .addColumn('heldUntil', 'text')
    .addColumn('triedAt', 'text')
    .addColumn('problem', 'text')
    .addColumn('succeededAt', 'text')
    .addColumn('file', 'text')
    .addColumn('size', 'bigint')
    .execute();

  await schema
    .createTable('erasures')
    .addColumn('contactId', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('tickets', 'integer', required)
    .addColumn('ticketsErased', 'integer', zero)
    .addColumn('searchedTo', 'bigint', zero)
    .addColumn('files', 'text', required)
    .addColumn('begunMs', 'bigint', required)
    .addColumn('finishedAt', 'text')
    .execute();
};
