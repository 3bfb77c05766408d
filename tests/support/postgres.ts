import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { freePort } from './free-port';

/** The PATH with PostgreSQL's programs, which Debian keeps off it, newest version first. */
export const postgresPath = [
  ...globSync('*/bin', { cwd: '/usr/lib/postgresql', absolute: true, onlyDirectories: true }).sort((a, b) =>
    b.localeCompare(a, 'en', { numeric: true }),
  ),
  process.env.PATH,
].join(delimiter);

// PostgreSQL refuses to run as root.
const idOfPostgres = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
const owner = userInfo().uid === 0 ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') } : undefined;

/** A PostgreSQL server of a test's own, on a loopback port and in a temporary folder. */
export class Postgres {
  port = 0;
  /** The first start makes this folder, unless it has been put there. */
  readonly data: string;
  private readonly folder: string;

  /** `settings` are those of postgresql.conf. */
  constructor(
    private readonly settings: Record<string, string | number> = {},
    parentFolder = tmpdir(),
  ) {
    this.folder = mkdtempSync(join(parentFolder, 'postgres-'));
    this.data = join(this.folder, 'data');
    if (owner) chownSync(this.folder, owner.uid, owner.gid);
  }

  get url(): string {
    return this.urlOf('postgres');
  }

  /** Starting again keeps the port and the data. */
  async start(): Promise<this> {
    this.port ||= await freePort();
    if (!existsSync(this.data))
      await this.run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', '-N');
    const settings = { listen_addresses: '127.0.0.1', unix_socket_directories: "''", ...this.settings };
    const options = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
    await this.run('pg_ctl', 'start', '-l', join(this.folder, 'log'), '-o', options.join(' '));
    return this;
  }

  /** `immediate` is a crash: the next start replays the log. */
  async stop(mode: 'fast' | 'immediate' = 'fast'): Promise<void> {
    if (existsSync(join(this.data, 'postmaster.pid'))) await this.run('pg_ctl', 'stop', '-m', mode);
  }

  async restart(mode?: 'fast' | 'immediate'): Promise<void> {
    await this.stop(mode);
    await this.start();
  }

  async remove(): Promise<void> {
    await this.stop('immediate');
    rmSync(this.folder, { recursive: true, force: true });
  }

  /** Returns the address of a new, empty database. */
  async createDatabase(name: string): Promise<string> {
    await this.run('createdb', '-h', '127.0.0.1', '-U', 'postgres', name);
    return this.urlOf(name);
  }

  private urlOf(database: string): string {
    return `postgres://postgres@127.0.0.1:${this.port}/${database}`;
  }

  private async run(program: string, ...args: string[]): Promise<void> {
    const env = { PATH: postgresPath, PGDATA: this.data, PGPORT: String(this.port) };
    await promisify(execFile)(program, args, { ...owner, cwd: this.folder, env });
  }
}
