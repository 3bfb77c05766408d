import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const samlPassword = 'at the provider';

export interface SamlServer {
  metadataUrl: string;
  /** Makes a service known to the provider. `options` are those of its saml20-sp-remote metadata. */
  register(entityId: string, callbackUrl: string, options?: Record<string, unknown>): void;
  stop(): Promise<void>;
}

/** A self-signed certificate in PEM. Its key is left in `folder`. */
export function makeCertificate(folder: string, name: string): string {
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -keyout ${name}.key -out ${name}.crt`;
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });
  return readFileSync(join(folder, `${name}.crt`), 'utf8');
}

/** Debian's SimpleSAMLphp on loopback. `accounts` holds each user's attributes. */
export async function startSamlProvider(
  accounts: Record<string, Record<string, string>>,
): Promise<SamlServer> {
  const folder = mkdtempSync(join(tmpdir(), 'desk-saml-'));
  function configure(file: string, variable: string, value: unknown): void {
    writeFileSync(join(folder, `${file}.json`), JSON.stringify(value));
    writeFileSync(
      join(folder, `${file}.php`),
      `<?php $${variable} = json_decode(file_get_contents(__DIR__ . '/${file}.json'), true);`,
    );
  }
  const php = spawn('php', ['-S', '127.0.0.1:0', '-t', '/usr/share/simplesamlphp/www'], {
    env: { ...process.env, SIMPLESAMLPHP_CONFIG_DIR: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const origin = await new Promise<string>((resolve, reject) => {
    php.once('error', reject).once('exit', () => reject(new Error('SimpleSAMLphp did not start')));
    php.stderr.on('data', (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(line));
      if (address) resolve(address[0]);
    });
  });

  makeCertificate(folder, 'idp');
  configure('config', 'config', {
    baseurlpath: `${origin}/`,
    certdir: folder,
    tempdir: folder,
    metadatadir: folder,
    attributenamemapdir: '/etc/simplesamlphp/attributemap',
    secretsalt: 'for tests',
    timezone: 'UTC',
    'admin.checkforupdates': false,
    'enable.saml20-idp': true,
    'module.enable': { exampleauth: true, core: true, saml: true },
    'logging.handler': 'stderr',
    'session.cookie.secure': false,
    'session.phpsession.savepath': folder,
  });
  const users = Object.entries(accounts).map(
    ([name, attributes]) => [`${name}:${samlPassword}`, attributes] as const,
  );
  configure('authsources', 'config', { people: { 0: 'exampleauth:UserPass', ...Object.fromEntries(users) } });
  configure('saml20-idp-hosted', 'metadata', {
    'https://idp.test/saml': {
      host: '__DEFAULT__',
      privatekey: 'idp.key',
      certificate: 'idp.crt',
      auth: 'people',
    },
  });

  const services: Record<string, unknown> = {};
  return {
    metadataUrl: `${origin}/saml2/idp/metadata.php`,
    register(entityId, callbackUrl, options) {
      services[entityId] = { AssertionConsumerService: callbackUrl, ...options };
      configure('saml20-sp-remote', 'metadata', services);
    },
    async stop() {
      php.kill();
      await once(php, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
