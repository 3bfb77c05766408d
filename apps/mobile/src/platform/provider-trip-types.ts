import type { returnPaths } from '@desk/core/model/app-links';

export type Purpose = keyof typeof returnPaths;

/** Asks the server where to go, given the PKCE challenge. */
export type Depart = (codeChallenge: string) => Promise<{ url: string }>;

/** What the browser brought back. There is no code when the server no longer knew the trip. */
export interface Homecoming {
  code: string | undefined;
  codeVerifier: string;
}

export function base64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
