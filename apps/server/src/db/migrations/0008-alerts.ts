import { sql, type SqlBool } from 'kysely';
import { belongsTo, primary, required, unique, zero, type Migration } from './columns';

export const alerts: Migration = async ({ schema }) => {
  // Ids are ordered by time, so the primary key is also the order of a member's list.
  await schema
    .createTable('alerts')
    .addColumn('recipientUid', 'text', belongsTo('members.uid'))
    .addColumn('id', 'text', required)
    .addColumn('read', 'integer', zero)
    .addColumn('kind', 'text', required)
    .addColumn('notice', 'text', required)
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('cascade'))
    .addColumn('ticketNumber', 'integer')
    .addColumn('createdAt', 'text', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('alerts_by_recipient', ['recipientUid', 'id'])
    .execute();
  await schema
    .createIndex('unread_alerts')
    .on('alerts')
    .columns(['recipientUid', 'id'])
    .where(sql<SqlBool>`"read" = 0`)
    .execute();
  await schema.createIndex('alerts_by_ticket').on('alerts').column('ticketId').execute();

  await schema
    .createTable('team_alerts')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('id', 'text', required)
    .addColumn('causedBy', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('sample', 'integer', zero)
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('cascade'))
    .addColumn('ticketNumber', 'integer')
    .addColumn('createdAt', 'text', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('team_alerts_in_order', ['workspaceId', 'id'])
    .execute();
  await schema.createIndex('team_alerts_by_ticket').on('team_alerts').column('ticketId').execute();

  await schema
    .createTable('alert_readers')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('readUpTo', 'text', required)
    .addColumn('formerPrefs', 'text', required)
    .execute();

  await schema
    .createTable('notification_prefs')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('mutedKinds', 'text', required)
    .addColumn('quietStart', 'text')
    .addColumn('quietEnd', 'text')
    .addColumn('timeZone', 'text', required)
    .execute();

  await schema
    .createTable('push_devices')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions.id')(column).unique())
    .addColumn('channel', 'text', required)
    .addColumn('address', 'text', unique)
    .addColumn('sealedKeys', 'text')
    .execute();
  await schema
    .createIndex('push_devices_by_member')
    .on('push_devices')
    .columns(['workspaceId', 'memberUid'])
    .execute();

  await schema
    .createTable('pushes')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('recipientUid', 'text', required)
    .addColumn('alertId', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('deviceName', 'text', required)
    .addColumn('channel', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('silent', 'integer', zero)
    .addColumn('reason', 'text')
    .addColumn('receiptId', 'text')
    .addColumn('updatedAt', 'text', required)
    .addForeignKeyConstraint(
      'pushes_of_alert',
      ['recipientUid', 'alertId'],
      'alerts',
      ['recipientUid', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await schema.createIndex('pushes_by_alert').on('pushes').columns(['recipientUid', 'alertId']).execute();
  await schema
    .createIndex('troubled_pushes')
    .on('pushes')
    .columns(['workspaceId', 'id'])
    .where(sql<SqlBool>`state in ('retrying', 'refused')`)
    .execute();
};
