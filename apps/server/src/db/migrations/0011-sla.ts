import { sql, type SqlBool } from 'kysely';
import { belongsTo, required, type Migration } from './columns';

export const sla: Migration = async ({ schema }) => {
  await schema
    .createTable('sla_clocks')
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('round', 'integer', required)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('kind', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('assigneeUid', 'text')
    .addColumn('priority', 'text', required)
    .addColumn('targetMinutes', 'integer')
    .addColumn('startedAt', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('warnAt', 'text')
    .addColumn('warnedAt', 'text')
    .addColumn('endedAt', 'text')
    .addColumn('countedMs', 'bigint')
    .addColumn('replyId', 'text')
    .addColumn('pauses', 'text', required)
    .addPrimaryKeyConstraint('sla_clocks_in_order', ['ticketId', 'round'])
    .execute();
  // Ended clocks are not in this index, so history adds nothing to it.
  await schema
    .createIndex('sla_clocks_running')
    .on('sla_clocks')
    .columns(['workspaceId', 'kind', 'assigneeUid', 'startedAt'])
    .where(sql<SqlBool>`state = 'running'`)
    .execute();

  await schema
    .createIndex('tickets_by_assignee_and_due')
    .on('tickets')
    .columns(['workspaceId', 'assigneeUid', 'folder', 'status', 'dueAt', 'key'])
    .execute();
};
