import ipaddr from 'ipaddr.js';
import { systemActor } from '@desk/core/model/actor';
import { portalLimits } from '@desk/core/model/portal';
import type { Ticket } from '@desk/core/model/ticket';
import { hour } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { countAgainst, isThrottled, type Throttle } from '../../desk/throttle';
import type { Site } from './site';

/** Counted by the sender's network and not by the address typed, which anyone could use up for someone else. */
export function mayRequest(desk: Desk, site: Site, ip: string): Promise<boolean> {
  const { id } = site.workspace;
  return spend(desk, site, [
    {
      name: `requests to ${id} from ${networkOf(ip)}`,
      limit: portalLimits.requestsPerNetworkHour,
      windowMs: hour,
    },
    { name: `requests to ${id}`, limit: portalLimits.requestsPerWorkspaceHour, windowMs: hour },
  ]);
}

export function mayPost(desk: Desk, site: Site, { id }: Pick<Ticket, 'id'>): Promise<boolean> {
  return spend(desk, site, [
    { name: `posts to ticket ${id}`, limit: portalLimits.postsPerTicketHour, windowMs: hour },
  ]);
}

async function spend(desk: Desk, { read }: Site, throttles: Throttle[]): Promise<boolean> {
  // Asked first without a write, so that a flood costs the team's writes nothing.
  for (const throttle of throttles) if (await isThrottled(read, throttle)) return false;
  return desk.write({ workspaceId: read.workspaceId, actor: systemActor() }, async (write) => {
    for (const throttle of throttles) if (!(await countAgainst(write, throttle))) return false;
    return true;
  });
}

// One IPv6 connection has a whole /64 to choose its address from.
function networkOf(ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : undefined;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}
