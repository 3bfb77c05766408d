import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

const globalIpv6 = ipaddr.parseCIDR('2000::/3');
// Azure's platform services answer on this address, which lies in a public range.
const azurePlatform = '168.63.129.16';

/**
 * Whether the desk may connect to `address`, which `host` resolved to.
 * `allowed` holds the operator's exceptions: host names, addresses and CIDR ranges.
 */
export function mayConnect(allowed: string[], host: string, address: string): boolean {
  const target = unwrapped(ipaddr.process(address));
  return isPublic(target) || allowed.some((entry) => covers(bareHost(entry), bareHost(host), target));
}

/** A host as DNS and sockets take it: without a URL's brackets or a final dot. */
export function bareHost(host: string): string {
  return host.toLowerCase().replace(/^\[|[\].]$/g, '');
}

function isPublic(address: Address): boolean {
  if (address.range() !== 'unicast') return false;
  return address.kind() === 'ipv4' ? address.toString() !== azurePlatform : address.match(globalIpv6);
}

// On a network with only IPv6, a gateway carries 64:ff9b::a.b.c.d on to a.b.c.d.
function unwrapped(address: Address): Address {
  const translated = address.kind() === 'ipv6' && address.match(ipaddr.parseCIDR('64:ff9b::/96'));
  return translated ? new ipaddr.IPv4(address.toByteArray().slice(12)) : address;
}

function covers(entry: string, host: string, address: Address): boolean {
  if (ipaddr.isValidCIDR(entry)) {
    const range = ipaddr.parseCIDR(entry);
    return range[0].kind() === address.kind() && address.match(range);
  }
  return ipaddr.isValid(entry) ? ipaddr.process(entry).toString() === address.toString() : entry === host;
}
