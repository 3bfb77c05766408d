import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { appScheme, returnPaths } from '@desk/core/model/app-links';
import { base64Url, type Depart, type Homecoming, type Purpose } from './provider-trip-types';

/** Visits a provider in the system browser. It resolves to nothing if the user gives up, or if the page is left. */
export async function visitProvider(purpose: Purpose, depart: Depart): Promise<Homecoming | undefined> {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const { url } = await depart(base64Url(digest));
  const result = await openAuthSessionAsync(url, `${appScheme}://${returnPaths[purpose]}`);
  if (result.type !== 'success') return undefined;
  return { code: /[?&]code=([\w-]+)/.exec(result.url)?.[1], codeVerifier };
}

/** On the web, what the visit that ended with this page load brought back. It is handed out once. */
export function takeHomecoming(_purpose: Purpose): Homecoming | undefined {
  return undefined;
}
