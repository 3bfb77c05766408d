import type { Agent } from 'undici';
import { isRefusal } from '@desk/core/model/refusal';
import { allowedAddresses, type NetworkRules } from './allowed-address';

const maxResponseSize = 32 * 1024 * 1024;

// One pool of connections for each configuration, however often a fetch is asked for.
const pools = new WeakMap<NetworkRules, Promise<Agent>>();

/** A fetch for addresses that users supply. Each connection is checked, those of redirects too. */
export function guardedFetch(rules: NetworkRules): typeof fetch {
  return async (input, init) => {
    if (!pools.has(rules)) pools.set(rules, guardedPool(rules));
    try {
      return await fetch(input, { ...init, dispatcher: await pools.get(rules) } as RequestInit);
    } catch (error) {
      // Fetch hides every reason behind "fetch failed".
      throw error instanceof Error && isRefusal(error.cause) ? error.cause : error;
    }
  };
}

async function guardedPool(rules: NetworkRules): Promise<Agent> {
  // Bundled, a CommonJS package has only a default export.
  const { Agent, buildConnector } = (await import('undici')).default;
  return new Agent({
    maxResponseSize,
    connect(target, connected) {
      allowedAddresses(rules, target.hostname)
        .then((addresses) => {
          const connect = buildConnector({
            autoSelectFamily: true,
            lookup: (_host, _options, answer) => process.nextTick(answer, null, addresses),
          });
          connect(target, connected);
        })
        .catch((error: Error) => connected(error, null));
    },
  });
}
