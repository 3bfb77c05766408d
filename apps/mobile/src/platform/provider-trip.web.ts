import { returnPaths } from '@desk/core/model/app-links';
import { base64Url, type Depart, type Homecoming, type Purpose } from './provider-trip-types';

/** Kept by the tab while it is away. The verifier is no credential: it is worth nothing without the code. */
interface Trip {
  purpose: Purpose;
  codeVerifier: string;
  leftFrom: string;
}

const key = 'provider trip';

let arrived = comeHome();

export async function visitProvider(purpose: Purpose, depart: Depart): Promise<Homecoming | undefined> {
  if (!window.isSecureContext) throw new Error('Signing in with a provider needs the desk to be on HTTPS');
  const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const { url } = await depart(base64Url(btoa(String.fromCharCode(...new Uint8Array(digest)))));
  const trip: Trip = { purpose, codeVerifier, leftFrom: window.location.href };
  sessionStorage.setItem(key, JSON.stringify(trip));
  window.location.assign(url);
  return undefined;
}

export function takeHomecoming(purpose: Purpose): Homecoming | undefined {
  const taken = arrived?.purpose === purpose ? arrived : undefined;
  if (taken) arrived = undefined;
  return taken;
}

// Runs before the navigator reads the address, so the app opens where the user had been heading.
function comeHome(): (Homecoming & Trip) | undefined {
  const { pathname, search } = window.location;
  const stored = sessionStorage.getItem(key);
  if (!stored || !search || !Object.values(returnPaths).includes(pathname.slice(1))) return undefined;
  const trip = JSON.parse(stored) as Trip;
  sessionStorage.removeItem(key);
  window.history.replaceState(null, '', trip.leftFrom);
  return { ...trip, code: new URLSearchParams(search).get('code') ?? undefined };
}
