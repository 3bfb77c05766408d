import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { Refusal, type Reason } from '@desk/core/model/refusal';
import type { Config } from '../config/config';
import { bareHost, mayConnect } from './ranges';

export type NetworkRules = Pick<Config, 'allowedPrivateHosts'>;
type Addresses = [LookupAddress, ...LookupAddress[]];

export const networkRefusals = {
  privateHost: { status: 400, code: 'private_host', message: 'That host is on a private network' },
  unknownHost: { status: 400, code: 'unknown_host', message: 'That host was not found' },
} satisfies Record<string, Reason>;

/**
 * The address to connect to for a host that a user supplied. Connect to this very address, with the
 * host as the TLS server name: a second lookup could give another answer than the one checked.
 */
export async function allowedAddress(rules: NetworkRules, host: string): Promise<string> {
  const addresses = await allowedAddresses(rules, host);
  return (addresses.find(({ family }) => family === 4) ?? addresses[0]).address;
}

export async function allowedAddresses(rules: NetworkRules, host: string): Promise<Addresses> {
  const name = bareHost(host);
  const resolved = name ? await lookup(name, { all: true }).catch(() => []) : [];
  if (resolved.length === 0) {
    throw new Refusal(networkRefusals.unknownHost, { message: `The host ${name} was not found` });
  }
  const [first, ...rest] = resolved.filter(({ address }) =>
    mayConnect(rules.allowedPrivateHosts, name, address),
  );
  if (first) return [first, ...rest];
  throw new Refusal(networkRefusals.privateHost, {
    message: `${name} is on a private network. Whoever runs this desk can allow it in DESK_ALLOW_PRIVATE_HOSTS`,
  });
}
