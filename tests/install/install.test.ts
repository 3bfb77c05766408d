import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { expect, it, onTestFinished } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { rawMail } from '../../apps/server/src/testing/raw-mail';
import { startSmtpSink } from '../../apps/server/src/testing/smtp-sink';
import { DeskProcess, workspace } from '../support/desk-process';

it('runs its main job when installed from a tarball', async () => {
  const { run, folder, install } = await elsewhere();
  const tarball = await run('.', 'npm', 'pack', '--silent', '--pack-destination', folder);
  const project = await install(join(folder, tarball.trim()));
  const shipped = globSync('**', { cwd: join(project, 'node_modules/support-ticket-desk') });
  expect(shipped.sort()).toEqual(['LICENSE', 'README.md', ...globSync('dist/**'), 'package.json'].sort());
  await expectMainJob(project);
});

it('runs its main job when installed from a git URL', async () => {
  const { run, folder, install } = await elsewhere();
  // A repository of the files as they are now, committed or not.
  const repository = join(folder, 'desk.git');
  const git = (...args) => run('.', 'git', '--git-dir', repository, '--work-tree', '.', ...args);
  await run('.', 'git', 'init', '--bare', repository);
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@acme.test', 'commit', '--message', 'All');
  await expectMainJob(await install(`git+file://${repository}`));
});

async function elsewhere() {
  const folder = mkdtempSync(join(tmpdir(), 'desk-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  // Nothing of the npm that runs the tests may lead back to the checkout.
  const env = {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) => !/^(NODE_ENV|npm_config_local_prefix)$/.test(name)),
    ),
    PATH: process.env.PATH.replace(/[^:]*node_modules[^:]*:/g, ''),
    npm_config_better_sqlite3_local_prebuilds: folder,
  };
  const run = async (cwd, program, ...args) =>
    (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout;

  // better-sqlite3 takes this for the binary that it would download, or else compile for minutes.
  const addon = 'node_modules/better-sqlite3';
  const { version } = JSON.parse(readFileSync(`${addon}/package.json`, 'utf8'));
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  await run(addon, 'tar', '-czf', join(folder, `${name}.tar.gz`), 'build/Release/better_sqlite3.node');

  async function install(source) {
    const project = join(folder, 'project');
    mkdirSync(project);
    writeFileSync(join(project, 'package.json'), '{}');
    await run(project, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
    expect(await run(project, 'npx', '--no', '--', 'ticket-desk', '--help')).toContain('Usage: ticket-desk');
    return project;
  }
  return { folder, run, install };
}

async function expectMainJob(project) {
  const sink = await startSmtpSink();
  const desk = new DeskProcess(sink.environment);
  onTestFinished(async () => void (await Promise.all([desk.remove(), sink.close()])));
  desk.program = join(project, 'node_modules/.bin/ticket-desk');
  desk.workingFolder = project;
  const ada = await (await desk.start()).setUp();

  // So long a mail is read in a thread, which is a file of its own.
  const mail = rawMail({}, 'The printer is jammed.\n'.repeat(2000));
  const received = await desk.command(['mail', 'receive', workspace, '--json'], mail);
  expect(received).toMatchObject({ status: 0, stderr: '' });
  await ada.call(ticketEndpoints.addMessage, {
    params: { id: JSON.parse(received.stdout).ticketId },
    body: { id: crypto.randomUUID(), kind: 'agent_reply', bodyHtml: '<p>Open the side door</p>' },
  });
  const sent = await sink.waitFor(({ parsed }) => parsed.text.includes('Open the side door'), 90_000);
  expect(sent.to).toEqual(['casey@customer.test']);

  const page = await (await fetch(`${desk.url}/tickets`)).text();
  const scripts = [...page.matchAll(/<script [^>]*src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  for (const path of [...scripts, '/service-worker.js']) {
    const { status, headers } = await fetch(desk.url + path, { method: 'HEAD' });
    expect([path, status, headers.get('content-type')]).toEqual([
      path,
      200,
      expect.stringContaining('javascript'),
    ]);
  }
}
