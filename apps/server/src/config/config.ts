import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const isNetwork = (entry: string): boolean =>
  isIP(entry.split('/')[0] ?? '') > 0 && (!entry.includes('/') || ipaddr.isValidCIDR(entry));
const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const portMessage = 'must be a port number from 0 to 65535';

const variables = z.object({
  DESK_DATA: z.string().default('./data'),
  DESK_HOST: z.string().default('127.0.0.1'),
  DESK_PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(4000),
  DESK_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://desk.example.com', abort: true })
    .refine(
      (url) => new URL(url).pathname === '/',
      'must have no path: the desk needs a host name of its own',
    )
    .transform((url) => new URL(url).origin)
    .optional(),
  DESK_DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DESK_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  DESK_MAIL_FROM: z.string().includes('@', 'must be a mail address').optional(),
  DESK_ALLOW_PRIVATE_HOSTS: list
    .refine(
      (entries) => entries.every((entry) => isNetwork(entry) || /^[\w.-]+$/.test(entry)),
      'must list host names, addresses or ranges such as 10.0.0.0/24, without a scheme, port or wildcard',
    )
    .default([]),
  DESK_TRUSTED_PROXIES: list
    .refine(
      (entries) =>
        entries.every((entry) => entry === 'loopback' || (isNetwork(entry) && !entry.endsWith('/0'))),
      'must list your proxies as addresses, ranges such as 10.0.0.0/24, or the word loopback',
    )
    .default([]),
  DESK_REQUESTS_PER_MINUTE: z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .positive('must be above 0')
    .optional(),
  DESK_METRICS_TOKEN: z
    .string()
    .regex(/^[!-~]{16,}$/, 'must have at least 16 ASCII characters and no spaces')
    .optional(),
  DESK_BACKUP_AT: z
    .string()
    .regex(/^(off|([01]?\d|2[0-3]):[0-5]\d)$/, 'must be a time of day such as 03:00, or off')
    .default('03:00'),
  DESK_BACKUP_FOLDER: z.string().optional(),
  DESK_BACKUP_KEEP: z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .positive('must be above 0')
    .default(7),
  DESK_UPGRADE_SNAPSHOT: z.enum(['on', 'off'], 'must be on or off').default('on'),
  DESK_LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
});

export interface Config {
  dataFolder: string;
  host: string;
  port: number;
  /** The public address, without a trailing slash. */
  url: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  allowedPrivateHosts: string[];
  trustedProxies: string[];
  requestsPerMinute?: number;
  metricsToken?: string;
  /** `at` is the time of day, or null for no daily backup. */
  backups: { at: string | null; folder: string; keep: number };
  upgradeSnapshot: boolean;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const result = variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
    );
  }
  const given = result.data;
  if (given.DESK_SMTP_URL && !given.DESK_MAIL_FROM) {
    throw new OperatorError('DESK_SMTP_URL needs DESK_MAIL_FROM, the address that mail is sent from');
  }
  return {
    dataFolder: resolve(given.DESK_DATA),
    host: given.DESK_HOST,
    port: given.DESK_PORT,
    url: given.DESK_URL ?? addressOf(given.DESK_HOST, given.DESK_PORT),
    databaseUrl: given.DESK_DATABASE_URL,
    smtpUrl: given.DESK_SMTP_URL,
    mailFrom: given.DESK_MAIL_FROM,
    allowedPrivateHosts: given.DESK_ALLOW_PRIVATE_HOSTS,
    trustedProxies: given.DESK_TRUSTED_PROXIES,
    requestsPerMinute: given.DESK_REQUESTS_PER_MINUTE,
    metricsToken: given.DESK_METRICS_TOKEN,
    backups: {
      at: given.DESK_BACKUP_AT === 'off' ? null : given.DESK_BACKUP_AT,
      folder: resolve(given.DESK_BACKUP_FOLDER ?? join(given.DESK_DATA, 'backups')),
      keep: given.DESK_BACKUP_KEEP,
    },
    upgradeSnapshot: given.DESK_UPGRADE_SNAPSHOT === 'on',
    logLevel: given.DESK_LOG_LEVEL,
  };
}

function addressOf(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}
