import { belongsTo, primary, required, type Migration } from './columns';

export const queues: Migration = async ({ schema }) => {
  await schema
    .createTable('saved_views')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('ownerUid', 'text', (column) => column.references('members.uid').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('filter', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema
    .createIndex('saved_views_by_owner')
    .on('saved_views')
    .columns(['ownerUid', 'workspaceId'])
    .execute();

  await schema
    .createTable('ticket_reads')
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('ticket_reads_by_ticket', ['ticketId', 'memberUid'])
    .execute();
  await schema.createIndex('ticket_reads_by_member').on('ticket_reads').column('memberUid').execute();
};
