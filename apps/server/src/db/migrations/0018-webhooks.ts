import { belongsTo, primary, required, type Migration } from './columns';

export const webhooks: Migration = async ({ schema }) => {
  await schema
    .createTable('webhooks')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('url', 'text', required)
    .addColumn('events', 'text', required)
    .addColumn('includeNotes', 'integer', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('problem', 'text')
    .addColumn('secret', 'text', required)
    .addColumn('oldSecret', 'text')
    .addColumn('oldSecretUntil', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('webhooks_by_workspace').on('webhooks').columns(['workspaceId', 'id']).execute();

  await schema
    .createTable('webhook_deliveries')
    .addColumn('id', 'text', primary)
    .addColumn('webhookId', 'text', belongsTo('webhooks.id'))
    .addColumn('ticketId', 'text', (column) => column.references('tickets.id').onDelete('cascade'))
    .addColumn('contactId', 'text', (column) => column.references('contacts.id').onDelete('cascade'))
    .addColumn('itemId', 'text')
    .addColumn('type', 'text', required)
    .addColumn('about', 'text')
    .addColumn('state', 'text', required)
    .addColumn('nextAttemptAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('attempts', 'text', required)
    .addColumn('body', 'text', required)
    .execute();
  const indexes = {
    deliveries_by_webhook: ['webhookId', 'id'],
    deliveries_by_state: ['webhookId', 'state', 'id'],
    deliveries_by_ticket: ['ticketId'],
    deliveries_by_contact: ['contactId'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('webhook_deliveries').columns(columns).execute();
  }
};
