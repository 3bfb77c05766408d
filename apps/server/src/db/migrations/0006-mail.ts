import { belongsTo, primary, required, type Migration } from './columns';

export const mail: Migration = async (db, dialect) => {
  await incoming(db, dialect);
  await outgoing(db, dialect);
};

const incoming: Migration = async ({ schema }) => {
  await schema
    .createTable('received_mails')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('fingerprint', 'text', required)
    .addColumn('fileHash', 'text')
    .addColumn('size', 'integer', required)
    .addColumn('receivedAt', 'text', required)
    .addColumn('sender', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('cascade'))
    .addColumn('setAside', 'integer', required)
    .addUniqueConstraint('received_mails_by_fingerprint', ['workspaceId', 'fingerprint'])
    .execute();
  for (const [name, columns] of Object.entries({
    received_mails_by_time: ['workspaceId', 'id'],
    received_mails_set_aside: ['workspaceId', 'setAside', 'id'],
    received_mails_by_ticket: ['ticketId'],
    received_mails_by_file: ['fileHash'],
  })) {
    await schema.createIndex(name).on('received_mails').columns(columns).execute();
  }

  await schema
    .createTable('mail_threads')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('messageId', 'text', required)
    .addColumn('citedBy', 'text', required)
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addPrimaryKeyConstraint('mail_threads_by_id', ['workspaceId', 'messageId', 'citedBy', 'ticketId'])
    .execute();
  await schema.createIndex('mail_threads_by_ticket').on('mail_threads').column('ticketId').execute();

  await schema
    .createTable('blocked_senders')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('sender', 'text', required)
    .addColumn('blockedAt', 'text', required)
    .addUniqueConstraint('blocked_senders_by_sender', ['workspaceId', 'sender'])
    .execute();
};

const outgoing: Migration = async ({ schema }, dialect) => {
  await schema
    .createTable('conversations')
    .addColumn('ticketId', 'text', (column) => belongsTo('tickets.id')(column).primaryKey())
    .addColumn('cc', 'text', required)
    .addColumn('dropped', 'text', required)
    .addColumn('messageIds', 'text', required)
    .execute();

  await dialect
    .withKey(schema.createTable('outgoing_replies'))
    .addColumn('itemId', 'text', (column) => belongsTo('timeline_items.id')(column).unique())
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('state', 'text', required)
    .addColumn('notBefore', 'text', required)
    .addColumn('reached', 'text', required)
    .execute();
  for (const [name, columns] of Object.entries({
    outgoing_replies_by_ticket: ['ticketId', 'state', 'key'],
    outgoing_replies_by_state: ['workspaceId', 'state', 'key'],
  })) {
    await schema.createIndex(name).on('outgoing_replies').columns(columns).execute();
  }

  await schema
    .createTable('signatures')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('text', 'text', required)
    .execute();
};
