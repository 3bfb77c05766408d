import { belongsTo, primary, required, zero, type Migration } from './columns';

export const foundation: Migration = async ({ schema }) => {
  await schema
    .createTable('workspaces')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('plan', 'text', required)
    .addColumn('mfaRequired', 'integer', required)
    .addColumn('ssoEnabled', 'integer', required)
    .addColumn('aiEnabled', 'integer', required)
    .addColumn('allowedSignIn', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('closeAfterDays', 'integer')
    .execute();

  await schema
    .createTable('members')
    .addColumn('uid', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('emailKey', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('permissions', 'text', required)
    .addColumn('removedAt', 'text')
    .addColumn('sample', 'integer', zero)
    .addUniqueConstraint('members_by_email', ['emailKey', 'workspaceId'])
    .execute();
  await schema.createIndex('members_by_workspace').on('members').columns(['workspaceId', 'uid']).execute();

  await schema
    .createTable('settings')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('value', 'text', required)
    .addPrimaryKeyConstraint('settings_by_name', ['workspaceId', 'name'])
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'text')
    .addColumn('attempts', 'integer', zero)
    .addColumn('claim', 'text')
    .addColumn('lastError', 'text')
    .addColumn('failedAt', 'text')
    .execute();
  await schema.createIndex('jobs_by_time').on('jobs').columns(['kind', 'runAt']).execute();
  await schema
    .createIndex('jobs_by_failure')
    .on('jobs')
    .columns(['failedAt', 'id'])
    .where('failedAt', 'is not', null)
    .execute();

  await schema
    .createTable('throttles')
    .addColumn('name', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('endsAt', 'text', required)
    .execute();
  await schema.createIndex('throttles_by_end').on('throttles').column('endsAt').execute();
};
