import { belongsTo, required, type Migration } from './columns';

export const live: Migration = async ({ schema }) => {
  await schema
    .createTable('change_log')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('sequence', 'bigint', required)
    .addColumn('changes', 'text', required)
    .addPrimaryKeyConstraint('change_log_in_order', ['workspaceId', 'sequence'])
    .execute();

  await schema
    .createTable('presences')
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('windowId', 'text', required)
    .addColumn('activity', 'text', required)
    .addColumn('until', 'text', required)
    .addPrimaryKeyConstraint('presences_by_ticket', ['ticketId', 'memberUid', 'windowId'])
    .execute();
};
