import { sql, type SqlBool } from 'kysely';
import { belongsTo, primary, required, unique, type Migration } from './columns';

export const administration: Migration = async ({ schema }, dialect) => {
  await dialect
    .withKey(schema.createTable('audit_entries'))
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('kind', 'text', required)
    .addColumn('actorId', 'text', required)
    .addColumn('actorName', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('detail', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  const auditIndexes = {
    audit_entries_in_order: ['workspaceId', 'key'],
    audit_entries_by_kind: ['workspaceId', 'kind', 'key'],
    audit_entries_by_age: ['kind', 'createdAt'],
  };
  for (const [name, columns] of Object.entries(auditIndexes)) {
    await schema.createIndex(name).on('audit_entries').columns(columns).execute();
  }

  await schema
    .createTable('invitations')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('tokenHash', 'text', unique)
    .addColumn('email', 'text', required)
    .addColumn('emailKey', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('invitedByUid', 'text', belongsTo('members.uid'))
    .addColumn('expiresAt', 'text', required)
    .addUniqueConstraint('invitations_by_email', ['workspaceId', 'emailKey'])
    .execute();

  await schema
    .createTable('password_resets')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('shownToUid', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createIndex('tickets_awaiting_closing')
    .on('tickets')
    .columns(['workspaceId', 'resolvedAt'])
    .where(sql<SqlBool>`status = 'resolved' and folder = 'inbox'`)
    .execute();
};
