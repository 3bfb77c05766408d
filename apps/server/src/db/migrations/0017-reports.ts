import { sql, type SqlBool } from 'kysely';
import type { Migration } from './columns';

/** Reports keep nothing of their own, so they cannot drift. These indexes hold all that they read. */
export const reports: Migration = async ({ schema }) => {
  await schema
    .createIndex('tickets_by_life')
    .on('tickets')
    .columns(['workspaceId', 'resolvedAt', 'createdAt', 'id', 'assigneeUid', 'folder'])
    .execute();
  await schema
    .createIndex('tickets_left_out')
    .on('tickets')
    .column('id')
    .where(sql<SqlBool>`folder in ('spam', 'merged')`)
    .execute();
  await schema
    .createIndex('replies_by_ticket')
    .on('timeline_items')
    .columns(['ticketId', 'createdAt', 'authorId'])
    .where(sql<SqlBool>`kind = 'agent_reply' and "withdrawnAt" is null and position > 0`)
    .execute();
  await schema
    .createIndex('sla_clocks_judged')
    .on('sla_clocks')
    .columns(['workspaceId', 'endedAt', 'state', 'assigneeUid', 'ticketId'])
    .where(sql<SqlBool>`state in ('met', 'missed')`)
    .execute();
  await schema.createIndex('ratings_by_time').on('ratings').column('updatedAt').execute();
};
