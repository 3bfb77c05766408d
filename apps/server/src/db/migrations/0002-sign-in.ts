import { belongsTo, primary, required, unique, zero, type Migration } from './columns';

export const signIn: Migration = async ({ schema }) => {
  await schema
    .createTable('passwords')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('hash', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('client', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('method', 'text')
    .addColumn('address', 'text', required)
    .addColumn('passedSecondStep', 'integer', required)
    .addColumn('generation', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('refreshedAt', 'text', required)
    .addColumn('endedAt', 'text')
    .execute();
  await schema.createIndex('sessions_by_member').on('sessions').columns(['memberUid', 'id']).execute();
  await schema.createIndex('sessions_by_use').on('sessions').columns(['client', 'refreshedAt']).execute();

  await schema
    .createTable('api_tokens')
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions.id')(column).primaryKey())
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('hash', 'text', unique)
    .addColumn('expiresAt', 'text')
    .addColumn('lastUsedAt', 'text')
    .execute();
  await schema
    .createIndex('api_tokens_by_workspace')
    .on('api_tokens')
    .columns(['workspaceId', 'sessionId'])
    .execute();

  await schema
    .createTable('challenges')
    .addColumn('hash', 'text', primary)
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('client', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('mailedCodeHash', 'text')
    .addColumn('mailedCodeExpiresAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('challenges_by_member').on('challenges').column('memberUid').execute();
  await schema.createIndex('challenges_by_end').on('challenges').column('expiresAt').execute();

  await schema
    .createTable('authenticators')
    .addColumn('memberUid', 'text', (column) => belongsTo('members.uid')(column).primaryKey())
    .addColumn('sealedKey', 'text', required)
    .addColumn('lastStep', 'integer', required)
    .addColumn('wrongCodes', 'integer', zero)
    .addColumn('lockedUntil', 'text')
    .addColumn('mailboxDoubted', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('recovery_codes')
    .addColumn('memberUid', 'text', belongsTo('authenticators.memberUid'))
    .addColumn('hash', 'text', required)
    .addPrimaryKeyConstraint('recovery_codes_by_member', ['memberUid', 'hash'])
    .execute();

  await schema
    .createTable('identities')
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('memberUid', 'text', belongsTo('members.uid'))
    .addColumn('method', 'text', required)
    .addPrimaryKeyConstraint('identities_by_subject', ['workspaceId', 'method', 'issuer', 'subject'])
    .addUniqueConstraint('identities_by_member', ['memberUid', 'method'])
    .execute();

  await schema
    .createTable('provider_trips')
    .addColumn('state', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces.id'))
    .addColumn('method', 'text', required)
    .addColumn('client', 'text', required)
    .addColumn('codeChallenge', 'text', required)
    .addColumn('revision', 'text', required)
    .addColumn('testerUid', 'text')
    .addColumn('answeredAt', 'text')
    .addColumn('codeHash', 'text', (column) => column.unique())
    .addColumn('verdict', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('provider_trips_by_end').on('provider_trips').column('expiresAt').execute();
};
