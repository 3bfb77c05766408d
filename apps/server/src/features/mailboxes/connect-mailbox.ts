import { mailboxScreenPath } from '@desk/core/api/mailbox';
import {
  mailboxRefusals,
  type MailServer,
  type MailSetup,
  type PasswordMailbox,
} from '@desk/core/model/mailbox';
import { invalidField, isRefusal } from '@desk/core/model/refusal';
import { reasonOf } from '../../config/operator-error';
import type { Desk, Read, Scope, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { readSetting, saveSetting } from '../../desk/settings';
import { recordAudit } from '../audit';
import {
  clearTrouble,
  readHealth,
  readMailbox,
  saveMailbox,
  sealSecrets,
  secretsOf,
  serverAccess,
  type StoredMailbox,
} from '../mail-account';
import { checkSending, countWaitingReplies, readSender, retryRepliesNow } from '../outgoing-mail';
import { withFolder } from './imap';
import { folderKeyOf, position } from './position';

type Protocol = 'imap' | 'smtp';

export async function readSetup(read: Read): Promise<MailSetup> {
  return {
    mailbox: await readMailbox(read),
    health: await readHealth(read),
    sendsAs: (await readSender(read))?.address ?? null,
    waitingReplies: await countWaitingReplies(read),
    redirectUri: redirectUriOf(read),
  };
}

export function redirectUriOf({ config }: Pick<Read, 'config'>): string {
  return config.url + mailboxScreenPath;
}

export async function connectByPassword(desk: Desk, scope: Scope, given: PasswordMailbox): Promise<void> {
  const { takeExisting, imap, smtp, ...shared } = given;
  if (imap && !imap.username) throw invalidField('imap.username', 'User name is required');
  const before = await readMailbox(desk.read(scope.workspaceId));

  // A stored password is never shown, so it must not be sent to another server either.
  function passwordFor(protocol: Protocol): string | undefined {
    const [server, known] = [given[protocol], before?.[protocol]];
    if (!server?.username) return undefined;
    const isSame =
      before &&
      known?.host === server.host &&
      known.port === server.port &&
      known.username === server.username;
    const password = server.password || (isSame && secretsOf(desk.keys, before)[protocol]);
    if (!password) throw invalidField(`${protocol}.password`, 'Password is required');
    return password;
  }
  const sealedSecrets = sealSecrets(desk.keys, { imap: passwordFor('imap'), smtp: passwordFor('smtp') });
  const servers = { imap: imap && withoutPassword(imap), smtp: smtp && withoutPassword(smtp) };
  await connect(
    desk,
    scope,
    { ...shared, ...servers, oauth: null, revision: newId(), sealedSecrets },
    takeExisting,
  );
}

/** Signs in to both servers first: a mistake shows at its field, and a mailbox that works is not replaced by it. */
export async function connect(
  desk: Desk,
  scope: Scope,
  mailbox: StoredMailbox,
  takeExisting: boolean,
): Promise<void> {
  const { workspaceId } = scope;
  const connectedAt = desk.now();
  const folder =
    mailbox.imap && (await tried('imap', () => withFolder(desk, workspaceId, mailbox, async (open) => open)));
  if (mailbox.smtp)
    await tried('smtp', async () => checkSending(await serverAccess(desk, workspaceId, mailbox, 'smtp')));

  await desk.write(scope, async (write) => {
    const known = await readSetting(write, position);
    const folderKey = folderKeyOf(mailbox);
    // With the same folder, what came in while it was down is still to be taken.
    if (folder && (takeExisting || known?.folderKey !== folderKey)) {
      const [{ uidValidity }, lastUid] = [folder, takeExisting ? 0 : folder.lastUid];
      await saveSetting(write, position, {
        folderKey,
        uidValidity,
        lastUid,
        connectedAt,
        takesExisting: takeExisting,
      });
    }
    await replaceMailbox(write, mailbox);
    await recordAudit(write, 'Connected a mailbox', mailbox.address);
  });
}

export async function disconnectMailbox(write: Write): Promise<void> {
  const mailbox = await readMailbox(write);
  if (!mailbox) return;
  await replaceMailbox(write, null);
  await saveSetting(write, position, null);
  await recordAudit(write, 'Disconnected the mailbox', mailbox.address);
}

async function replaceMailbox(write: Write, mailbox: StoredMailbox | null): Promise<void> {
  await saveMailbox(write, mailbox);
  await clearTrouble(write);
  await retryRepliesNow(write);
}

async function tried<Result>(protocol: Protocol, attempt: () => Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (isRefusal(error, mailboxRefusals.signInRefused))
      throw invalidField(`${protocol}.password`, error.message);
    if (isRefusal(error) && error.body.fields) throw error;
    const message = isRefusal(error)
      ? error.message
      : `Can't connect to the ${protocol.toUpperCase()} server: ${reasonOf(error)}`;
    throw invalidField(`${protocol}.host`, message);
  }
}

function withoutPassword({ host, port, security, username }: MailServer): MailServer {
  return { host, port, security, username };
}
