import type { Provider, ProviderMethod } from '@desk/core/model/provider';
import type { Config } from '../../config/config';
import type { Desk } from '../../desk/desk';

/** Who a provider says someone is. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
  /** Whether the provider is an authority on that address. Only then may it be matched to a member. */
  verified: boolean;
}

/** What a protocol needs to know of a trip. */
export interface Leg<Settings extends Provider = Provider> extends Addresses {
  desk: Desk;
  provider: Settings;
  revision: string;
  state: string;
}

/** The query or form that the browser brought back from the provider. */
export type ProviderAnswer = Record<string, string>;

export interface Addresses {
  callbackUrl: string;
  entityId: string;
}

// Each provider has a callback of its own, so that one cannot have another's answer sent to it (a mix-up attack).
export function addressesOf({ url }: Config, workspaceId: string, method: ProviderMethod): Addresses {
  const base = `${url}/auth/provider/${workspaceId}/${method}`;
  return { callbackUrl: `${base}/callback`, entityId: `${base}/metadata` };
}

/** The libraries wrap the telling error in general ones. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if ('error' in error && typeof error.error === 'string') {
    const description = 'error_description' in error ? error.error_description : undefined;
    return `The provider answered ${error.error}${typeof description === 'string' ? `: ${description}` : ''}`;
  }
  if (error.cause instanceof Response)
    return `${error.message}: ${error.cause.status} from ${error.cause.url}`;
  return error.cause instanceof Error ? causeOf(error.cause) : error.message;
}
