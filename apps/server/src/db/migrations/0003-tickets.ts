import { sql, type SqlBool } from 'kysely';
import { belongsTo, primary, required, unique, zero, type Migration } from './columns';

/** An index that names a column to have leaves the other rows out. */
type Indexes = Record<string, [columns: string[], having?: string]>;

export const tickets: Migration = async (db, dialect) => {
  const { schema } = db;
  async function addIndexes(table: string, indexes: Indexes): Promise<void> {
    for (const [name, [columns, having]] of Object.entries(indexes)) {
      const index = schema.createIndex(name).on(table).columns(columns);
      await (having ? index.where(sql.ref(having), 'is not', null) : index).execute();
    }
  }

  await dialect
    .withKey(schema.createTable('contacts'))
    .addColumn('id', 'text', unique)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('emailKey', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('organization', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('sample', 'integer', zero)
    .addUniqueConstraint('contacts_by_email', ['workspaceId', 'emailKey'])
    .execute();
  await schema
    .createIndex('contacts_by_name')
    .on('contacts')
    .columns(['workspaceId', 'sortName', 'key'])
    .execute();
  await addIndexes('contacts', { contacts_in_order: [['workspaceId', 'key']] });
  await dialect.search.create(db, 'contacts');

  // The columns that lists filter and sort by come first, so that a long description is not read for them.
  await dialect
    .withKey(schema.createTable('tickets'))
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('activity', 'bigint', required)
    .addColumn('folder', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('assigneeUid', 'text', (column) => column.references('members.uid'))
    .addColumn('id', 'text', unique)
    .addColumn('number', 'integer', required)
    .addColumn('priority', 'text', required)
    .addColumn('contactId', 'text', (column) => column.notNull().references('contacts.id'))
    .addColumn('dueAt', 'text')
    .addColumn('waitingSince', 'text')
    .addColumn('dueSetByHand', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('resolvedAt', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('channel', 'text', required)
    .addColumn('followsTicketId', 'text')
    .addColumn('snoozedUntil', 'text')
    .addColumn('mergedIntoId', 'text')
    .addColumn('sample', 'integer', zero)
    .addColumn('tags', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('resolutionNote', 'text')
    .addColumn('description', 'text', required)
    .addUniqueConstraint('tickets_by_number', ['workspaceId', 'number'])
    .execute();
  const runs = ['folder', 'status', 'type', 'priority'];
  const listIndexes: Indexes = {
    tickets_by_activity: [['workspaceId', 'folder', 'activity']],
    tickets_by_status: [['workspaceId', ...runs, 'activity']],
    tickets_by_assignee: [['workspaceId', 'assigneeUid', ...runs, 'activity']],
    tickets_by_contact: [['contactId', 'activity', 'key', ...runs]],
    tickets_by_resolution: [['workspaceId', 'folder', 'resolvedAt'], 'resolvedAt'],
    tickets_by_merge: [['mergedIntoId'], 'mergedIntoId'],
    tickets_by_due: [['workspaceId', ...runs, 'dueAt', 'key', 'activity', 'waitingSince'], 'dueAt'],
    tickets_by_waiting: [['workspaceId', ...runs, 'waitingSince', 'key', 'activity'], 'waitingSince'],
    tickets_by_assignee_and_waiting: [
      ['workspaceId', 'assigneeUid', ...runs, 'waitingSince'],
      'waitingSince',
    ],
  };
  await addIndexes('tickets', listIndexes);

  await schema
    .createTable('ticket_tags')
    .addColumn('key', 'bigint', belongsTo('tickets.key'))
    .addColumn('tag', 'text', required)
    .addColumn('workspaceId', 'text', required)
    .addColumn('folder', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('priority', 'text', required)
    .addColumn('assigneeUid', 'text')
    .addColumn('activity', 'bigint', required)
    .addColumn('waitingSince', 'text')
    .addColumn('dueAt', 'text')
    .addPrimaryKeyConstraint('ticket_tags_by_ticket', ['key', 'tag'])
    .execute();
  const ofTag = ['workspaceId', 'tag'];
  await addIndexes('ticket_tags', {
    ticket_tags_by_status: [[...ofTag, ...runs, 'activity', 'key']],
    ticket_tags_by_assignee: [[...ofTag, 'assigneeUid', ...runs, 'activity', 'key']],
    ticket_tags_by_due: [[...ofTag, ...runs, 'dueAt', 'key', 'assigneeUid'], 'dueAt'],
    ticket_tags_by_waiting: [[...ofTag, ...runs, 'waitingSince', 'key', 'assigneeUid'], 'waitingSince'],
  });
  await dialect.search.create(db, 'tickets');

  for (const table of ['contacts', 'tickets']) {
    const isSample = sql<SqlBool>`sample = 1`;
    await schema
      .createIndex(`sample_${table}`)
      .on(table)
      .columns(['workspaceId', 'sample'])
      .where(isSample)
      .execute();
  }

  await schema
    .createTable('ticket_counters')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('ticket_counters_by_name', ['workspaceId', 'name'])
    .execute();

  await schema
    .createTable('timeline_items')
    .addColumn('id', 'text', primary)
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('authorId', 'text', required)
    .addColumn('authorName', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('withdrawnAt', 'text')
    .addColumn('event', 'text')
    .addColumn('attachments', 'text')
    .addColumn('delivery', 'text')
    .addColumn('envelope', 'text')
    .addColumn('bodyHtml', 'text', required)
    .addColumn('quotedHtml', 'text')
    .addUniqueConstraint('timeline_items_in_order', ['ticketId', 'position'])
    .execute();
};
