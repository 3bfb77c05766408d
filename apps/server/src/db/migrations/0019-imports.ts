import { belongsTo, primary, required, zero, type Migration } from './columns';

export const imports: Migration = async ({ schema }) => {
  await schema
    .createTable('imports')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('dryRun', 'integer', zero)
    .addColumn('problem', 'text')
    .addColumn('progress', 'text')
    .addColumn('files', 'text', required)
    .addColumn('report', 'text')
    .execute();

  await schema
    .createTable('imported_tickets')
    .addColumn('ticketId', 'text', (column) => belongsTo('tickets.id')(column).primaryKey())
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('sourceId', 'text', required)
    .addColumn('sourceCreatedAt', 'text', required)
    .addColumn('sourceUpdatedAt', 'text', required)
    .execute();
  await schema
    .createIndex('imported_tickets_by_source')
    .on('imported_tickets')
    .columns(['workspaceId', 'sourceId'])
    .execute();

  await schema
    .createTable('imported_names')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('sourceId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('contactId', 'text', (column) => column.references('contacts.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('imported_names_by_source', ['workspaceId', 'sourceId'])
    .execute();
  await schema.createIndex('imported_names_by_contact').on('imported_names').column('contactId').execute();
};
