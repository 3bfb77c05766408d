import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { authEndpoints } from '@desk/core/api/auth';
import { request } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { setupEndpoints, type Setup } from '@desk/core/api/setup';
import type { Member, Role } from '@desk/core/model/member';
import { isChallenge } from '@desk/core/model/session';

export const password = 'correct horse battery staple';
export const workspace = 'acme';

export interface RestAgent extends Member {
  accessToken: string;
  call: <E extends Endpoint>(endpoint: E, input: Input<E>) => Promise<Answer<E>>;
}

export interface CommandResult {
  status: number | null;
  stdout: string;
  stderr: string;
}

/** The built program, run as its users run it, on a free loopback port and a data folder of its own. */
export class DeskProcess {
  url = '';
  /** What the server has printed so far, up to the first 100 kB. */
  output = '';
  server: ChildProcess | undefined;
  /** These two differ for a package that was installed elsewhere. */
  program = resolve('dist/cli.js');
  workingFolder = '.';
  /** Options for Node itself, such as a profiler's. */
  readonly nodeOptions: string[] = [];
  readonly settings: Record<string, string | undefined> & { DESK_DATA: string };

  constructor(settings: Record<string, string | undefined> = {}) {
    this.settings = {
      DESK_PORT: '0',
      ...settings,
      DESK_DATA: settings.DESK_DATA ?? mkdtempSync(join(tmpdir(), 'desk-')),
    };
  }

  /** A restart keeps the port. */
  async start(...options: string[]): Promise<this> {
    const server = (this.server = this.spawn(['serve', ...options]));
    this.output = '';
    await new Promise<void>((started, failed) => {
      const listen = (chunk: Buffer): void => {
        if (this.output.length < 100_000) this.output += chunk.toString();
        if (this.output.includes('is running at')) started();
      };
      server.stdout?.on('data', listen);
      server.stderr?.on('data', listen);
      server.on('close', () => failed(new Error(`The server ended: ${this.output}`)));
    });
    if (this.settings.DESK_PORT === '0')
      this.settings.DESK_PORT = /running at \S+:(\d+)/.exec(this.output)?.[1];
    this.url = `http://127.0.0.1:${this.settings.DESK_PORT}`;
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const { server } = this;
    if (server?.exitCode !== null || server.signalCode) return;
    server.kill(signal);
    await once(server, 'exit');
  }

  async remove(): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(this.settings.DESK_DATA, { recursive: true, force: true });
  }

  async command(args: string[], input: string | Buffer = ''): Promise<CommandResult> {
    const child = this.spawn(args);
    // A command that fails early has closed its input.
    child.stdin?.on('error', () => undefined).end(input);
    const [stdout, stderr] = await Promise.all(
      [child.stdout, child.stderr]
        .map(async (stream) => (stream ? text(stream) : ''))
        .concat(once(child, 'close').then(String)),
    );
    return { status: child.exitCode, stdout: stdout ?? '', stderr: stderr ?? '' };
  }

  get setupLink(): string {
    return /\S+\/setup\?token=\S+/.exec(this.output)?.[0] ?? '';
  }

  /** Creates the workspace "acme", and returns its administrator Ada. */
  async setUp(choices: Partial<Setup> = {}): Promise<RestAgent> {
    const token = this.setupLink.split('=')[1] ?? '';
    const ada = { displayName: 'Ada', email: 'ada@acme.test', password };
    const body = {
      token,
      workspace,
      workspaceName: 'Acme',
      timeZone: 'UTC',
      sampleData: false,
      ...ada,
      ...choices,
    };
    await request({ server: this.url }, setupEndpoints.setUp, { body });
    return this.signIn(body.email);
  }

  async addMember(name: string, role: Role): Promise<RestAgent> {
    const email = `${name.toLowerCase()}@acme.test`;
    const added = await this.command(
      ['member', 'add', workspace, email, '--role', role, '--name', name, '--password-stdin'],
      password,
    );
    if (added.status !== 0) throw new Error(added.stderr);
    return this.signIn(email);
  }

  async signIn(email: string, workspaceId: string = workspace): Promise<RestAgent> {
    const body = { workspace: workspaceId, email, password, client: 'web' as const };
    const grant = await request({ server: this.url }, authEndpoints.signInWithPassword, { body });
    if (isChallenge(grant)) throw new Error(`${email} needs a second factor`);
    const { member, accessToken } = grant;
    return {
      ...member,
      accessToken,
      call: (endpoint, input) => request({ server: this.url, accessToken }, endpoint, input),
    };
  }

  private spawn(args: string[]): ChildProcess {
    // The developer's own desk must not be touched, or mailed through.
    const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('DESK_'));
    return spawn(process.execPath, [...this.nodeOptions, this.program, ...args], {
      cwd: this.workingFolder,
      env: { ...Object.fromEntries(inherited), ...this.settings },
    });
  }
}
