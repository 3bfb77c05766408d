import { Refusal, refusalSchema } from '../model/refusal';
import { second } from '../model/time';
import type { Answer, Endpoint, Input } from './endpoint';

/** No answer came from the desk itself, so the request may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(cause: unknown) {
    super("Can't reach the server", { cause });
    this.name = 'Unreachable';
  }
}

export interface Connection {
  server: string;
  accessToken?: string;
  timeoutMs?: number;
  fetch?: typeof fetch;
}

export interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

// Above the 20 seconds that the slowest endpoint may take.
const usualTimeoutMs = 30 * second;

/** Answers are not parsed against the contract: a newer server may send fields and kinds that we do not know. */
export async function request<E extends Endpoint>(
  connection: Connection,
  endpoint: E,
  input: Input<E>,
): Promise<Answer<E>> {
  const { status, json } = await exchange(connection, endpoint, input as Parts);
  if (status < 300) return json as Answer<E>;
  const refusal = refusalSchema.safeParse(json);
  if (!refusal.success) throw new Unreachable(`Status ${status}`);
  throw new Refusal({ status, ...refusal.data }, refusal.data);
}

export function pathOf(endpoint: Pick<Endpoint, 'path'>, { params = {}, query = {} }: Parts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs).toString()}` : path;
}

async function exchange(
  { server, accessToken, timeoutMs = usualTimeoutMs, fetch: send = fetch }: Connection,
  endpoint: Endpoint,
  parts: Parts,
): Promise<{ status: number; json: unknown }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await send(server + pathOf(endpoint, parts), {
      method: endpoint.method,
      headers: {
        ...(accessToken ? { authorization: `Bearer ${accessToken}` } : {}),
        ...(parts.body === undefined ? {} : { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(parts.body),
      signal: abort.signal,
    });
    return { status: response.status, json: await response.json() };
  } catch (error) {
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
  }
}
