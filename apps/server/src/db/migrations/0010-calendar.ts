import { belongsTo, primary, required, unique, zero, type Migration } from './columns';

export const calendar: Migration = async ({ schema }) => {
  await schema
    .createTable('calendar_items')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('ownerUid', 'text', belongsTo('members.uid'))
    .addColumn('title', 'text', required)
    .addColumn('startAt', 'text', required)
    .addColumn('endAt', 'text', required)
    // An appointment outlives the ticket that it was made for.
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('set null'))
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('sample', 'integer', zero)
    .execute();
  const indexes = {
    calendar_items_in_order: ['workspaceId', 'id'],
    calendar_items_by_start: ['ownerUid', 'startAt', 'id', 'endAt'],
    calendar_items_by_ticket: ['ticketId'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('calendar_items').columns(columns).execute();
  }

  await schema
    .createTable('calendar_feeds')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column.primaryKey()))
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('tokenHash', 'text', unique)
    .addColumn('sealedToken', 'text', required)
    .execute();
};
