import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { MailServer } from '@desk/core/model/mailbox';
import type { Desk } from '../../desk/desk';
import { allowedAddress } from '../../net';
import { accessTokenFor } from './oauth';
import { secretsOf, type StoredMailbox } from './stored-mailbox';

/** All that it takes to open a connection to a mail server. */
export interface ServerAccess {
  /** The address that was checked, so that no second lookup can lead elsewhere. */
  host: string;
  /** The name that the certificate must have, unless the server was given by its address. */
  servername: string | undefined;
  port: number;
  encryption: MailServer['security'] | 'none';
  auth: { user: string; pass?: string; accessToken?: string } | undefined;
}

export async function serverAccess(
  desk: Desk,
  workspaceId: string,
  mailbox: StoredMailbox,
  protocol: 'imap' | 'smtp',
): Promise<ServerAccess> {
  const server = mailbox[protocol];
  if (!server) throw new Error(`The mailbox has no ${protocol.toUpperCase()} server`);
  const secret = mailbox.oauth
    ? { accessToken: await accessTokenFor(desk, workspaceId, mailbox, mailbox.oauth) }
    : { pass: secretsOf(desk.keys, mailbox)[protocol] };
  return accessTo(server, await allowedAddress(desk.config, server.host), secret);
}

/** DESK_SMTP_URL is the operator's own choice, so it may be on a private network. */
export async function operatorAccess(smtpUrl: string): Promise<ServerAccess> {
  const url = new URL(smtpUrl);
  const security = url.protocol === 'smtps:' ? 'tls' : 'starttls';
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || (security === 'tls' ? 465 : 587);
  const found = await lookup(host, { order: 'ipv4first' });
  return accessTo({ host, port, security, username: decodeURIComponent(url.username) }, found.address, {
    pass: decodeURIComponent(url.password),
  });
}

function accessTo(
  { host, port, security, username }: MailServer,
  address: string,
  secret: { pass?: string; accessToken?: string },
): ServerAccess {
  const isLoopback = ipaddr.process(address).range() === 'loopback';
  return {
    host: address,
    servername: isIP(host) ? undefined : host,
    port,
    encryption: isLoopback && security === 'starttls' ? 'none' : security,
    auth: username ? { user: username, ...secret } : undefined,
  };
}
