// The workspace's mailbox as both directions of mail see it: its settings, how to sign in, and its health.
export { clearTrouble, isPaused, noteTrouble, noteWorking, readHealth, readOutages } from './health';
export { exchangeCode, providerServers, signInLink } from './oauth';
export { operatorAccess, serverAccess, type ServerAccess } from './server-access';
export { readMailbox, saveMailbox, sealSecrets, secretsOf, type StoredMailbox } from './stored-mailbox';
