import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ImapFlow } from 'imapflow';
import { freePort } from './free-port';

export const mailUser = 'support@acme.test';
const ownUser = 'postman';

/** Debian's Dovecot on a loopback port, with one mailbox in a temporary folder. */
export class Dovecot {
  port = 0;
  password = 'first password';
  private readonly folder = mkdtempSync(join(tmpdir(), 'dovecot-'));
  private process: ChildProcess | undefined;
  private revision = 0;

  async start(): Promise<this> {
    this.port ||= await freePort();
    chmodSync(this.folder, 0o755);
    mkdirSync(join(this.folder, 'home'), { recursive: true });
    chmodSync(join(this.folder, 'home'), 0o777);
    this.setPassword(this.password);
    writeFileSync(join(this.folder, 'dovecot.conf'), this.configuration());
    const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
    this.process = spawn('dovecot', ['-F', '-c', join(this.folder, 'dovecot.conf')], {
      env,
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await once(this.process, 'spawn');
    for (let tries = 0; ; tries++) {
      try {
        return await this.withClient(async () => this);
      } catch (error) {
        if (tries === 100) throw error;
        await sleep(100);
      }
    }
  }

  /** Ends its whole group: left to themselves, its workers would go on serving their connections. */
  async stop(): Promise<void> {
    const running = this.process;
    this.process = undefined;
    if (!running?.pid || running.exitCode !== null) return;
    process.kill(-running.pid, 'SIGKILL');
    await once(running, 'exit');
    rmSync(join(this.folder, 'run/master.pid'), { force: true });
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }

  setPassword(password: string): void {
    this.password = password;
    // Dovecot notices a change within one second only by the file's size.
    const padding = '#'.repeat(++this.revision * 100);
    writeFileSync(
      join(this.folder, 'passwords'),
      `${mailUser}:{PLAIN}${password}\n${ownUser}:{PLAIN}own\n${padding}\n`,
    );
  }

  deliver(mails: Buffer[], arrivedAt?: Date): Promise<void> {
    return this.withClient(async (client) => {
      for (const mail of mails) await client.append('INBOX', mail, [], arrivedAt);
    });
  }

  /** How many mails the inbox holds, and how many of them nobody has marked as read. */
  count(): Promise<unknown> {
    return this.withClient((client) => client.status('INBOX', { messages: true, unseen: true }));
  }

  /** As after a move to another server: the same mails, under a new UIDVALIDITY. Dovecot must be stopped. */
  forgetUids(): void {
    for (const file of ['dovecot-uidlist', 'dovecot.index', 'dovecot.index.log', 'dovecot.index.cache']) {
      rmSync(join(this.folder, 'home/mail', file), { force: true });
    }
  }

  uidValidity(): Promise<bigint | undefined> {
    return this.withClient(
      async (client) => (await client.mailboxOpen('INBOX', { readOnly: true })).uidValidity,
    );
  }

  private async withClient<Result>(work: (client: ImapFlow) => Promise<Result>): Promise<Result> {
    const auth = { user: ownUser, pass: 'own' };
    const client = new ImapFlow({ host: '127.0.0.1', port: this.port, secure: false, auth, logger: false });
    client.on('error', () => undefined);
    try {
      await client.connect();
      return await work(client);
    } finally {
      client.close();
    }
  }

  private configuration(): string {
    // Dovecot refuses to keep mail as root.
    const isRoot = userInfo().uid === 0;
    const user = isRoot ? 'nobody' : userInfo().username;
    const group = execFileSync('id', ['-gn', user], { encoding: 'utf8' }).trim();
    const unprivileged = `default_internal_user = ${user}\ndefault_internal_group = ${group}\ndefault_login_user = ${user}`;
    return `
      ${isRoot ? '' : unprivileged}
      protocols = imap
      listen = 127.0.0.1
      base_dir = ${this.folder}/run
      state_dir = ${this.folder}/state
      log_path = ${this.folder}/log
      ssl = no
      auth_failure_delay = 0
      first_valid_uid = 1
      mail_location = maildir:${this.folder}/home/mail
      mail_fsync = never
      mailbox_list_index = no
      passdb {
        driver = passwd-file
        args = ${this.folder}/passwords
      }
      userdb {
        driver = static
        args = uid=${user} gid=${group} home=${this.folder}/home
      }
      service anvil {
        chroot =
        unix_listener anvil-auth-penalty {
          mode = 0
        }
      }
      service imap-login {
        chroot =
        inet_listener imap {
          port = ${this.port}
        }
      }
    `;
  }
}
