import { belongsTo, primary, required, zero, type Migration } from './columns';

export const attachments: Migration = async ({ schema }) => {
  await schema
    .createTable('attachments')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('cascade'))
    .addColumn('itemId', 'text')
    .addColumn('uploaderUid', 'text')
    .addColumn('hash', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('contentType', 'text', required)
    .addColumn('inline', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .execute();
  // With a null ticket, this one also finds the uploads that have waited too long.
  await schema
    .createIndex('attachments_by_ticket')
    .on('attachments')
    .columns(['ticketId', 'createdAt'])
    .execute();
  await schema.createIndex('attachments_by_hash').on('attachments').column('hash').execute();
};
