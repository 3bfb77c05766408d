import type { Selectable } from 'kysely';
import type { ProviderReturn } from '@desk/core/api/providers';
import { appScheme, returnPaths } from '@desk/core/model/app-links';
import { providerLimits } from '@desk/core/model/provider';
import { Refusal } from '@desk/core/model/refusal';
import { signInRefusals } from '@desk/core/model/session';
import { later } from '@desk/core/model/time';
import { digestOf, newSecret } from '../../config/secrets';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Desk } from '../../desk/desk';
import { addressesOf, causeOf, type Identity, type Leg, type ProviderAnswer } from './protocol';
import { loadVersions, type Saved } from './provider-store';

type Trip = Selectable<Schema['provider_trips']>;
type Route = Pick<Trip, 'workspaceId' | 'method'>;
type Departure = Route & Pick<Trip, 'client' | 'codeChallenge' | 'testerUid'>;

export type Verdict = { identity: Identity } | { failure: string };
export type EndedTrip = Omit<Trip, 'verdict'> & { verdict: Verdict };

/** Where to send the browser, or why the provider cannot be asked. */
export async function depart(
  desk: Desk,
  departure: Departure,
  saved: Saved,
): Promise<{ url: string } | { failure: string }> {
  const trip = { ...departure, state: newSecret(), revision: saved.revision };
  let url: string;
  try {
    url = await (await protocolFor(desk, trip, saved)).departureUrl();
  } catch (error) {
    return { failure: causeOf(error) };
  }
  const expiresAt = later(desk.now(), providerLimits.tripMs);
  await desk.database.transaction(`trip ${trip.state}`, (db) =>
    db
      .insertInto('provider_trips')
      .values({ ...trip, expiresAt })
      .execute(),
  );
  return { url };
}

/**
 * Takes the provider's answer and says where the browser goes next. Good or bad, the verdict stays on
 * the server: the address carries only a code, which is useless without the verifier that the app kept.
 */
export async function comeBack(
  desk: Desk,
  { workspaceId, method }: Route,
  answer: ProviderAnswer,
): Promise<string> {
  const state = answer.RelayState ?? answer.state ?? '';
  const trip = await findRow(desk.database, 'provider_trips', { state, workspaceId, method });
  const destination = destinationOf(desk, trip);
  if (!trip || !(await markAnswered(desk, state))) return `${destination}?error=expired`;

  const verdict = JSON.stringify(await judge(desk, trip, answer));
  const code = newSecret();
  const ended = { verdict, codeHash: digestOf(code), expiresAt: later(desk.now(), providerLimits.codeMs) };
  await desk.database.transaction(`trip ${state}`, (db) =>
    db.updateTable('provider_trips').set(ended).where('state', '=', state).execute(),
  );
  return `${destination}?code=${code}`;
}

/** Spends the code. A test's code is good only for its administrator, and never for signing in. */
export async function redeem(
  desk: Desk,
  { code, codeVerifier }: ProviderReturn,
  testerUid: string | null,
): Promise<EndedTrip> {
  const trip = await desk.database.transaction('trip codes', (db) =>
    db
      .deleteFrom('provider_trips')
      .where((eb) => eb.and({ codeHash: digestOf(code), codeChallenge: digestOf(codeVerifier), testerUid }))
      .where('expiresAt', '>', desk.now())
      .returningAll()
      .executeTakeFirst(),
  );
  if (!trip?.verdict) throw new Refusal(signInRefusals.tookTooLong);
  return { ...trip, verdict: JSON.parse(trip.verdict) as Verdict };
}

export async function forgetOldTrips(desk: Desk): Promise<void> {
  await desk.database.transaction('trip codes', (db) =>
    db.deleteFrom('provider_trips').where('expiresAt', '<=', desk.now()).execute(),
  );
}

async function markAnswered(desk: Desk, state: string): Promise<boolean> {
  const { numUpdatedRows } = await desk.database.transaction(`trip ${state}`, (db) =>
    db
      .updateTable('provider_trips')
      .set({ answeredAt: desk.now() })
      .where((eb) => eb.and({ state, answeredAt: null }))
      .where('expiresAt', '>', desk.now())
      .executeTakeFirst(),
  );
  return numUpdatedRows > 0n;
}

async function judge(desk: Desk, trip: Trip, answer: ProviderAnswer): Promise<Verdict> {
  const { live, draft } = await loadVersions(desk.read(trip.workspaceId), trip.method);
  const saved = [live, draft].find((version) => version?.revision === trip.revision);
  if (!saved) return { failure: "The provider's settings changed meanwhile" };
  try {
    return { identity: await (await protocolFor(desk, trip, saved)).identityIn(answer) };
  } catch (error) {
    return { failure: causeOf(error) };
  }
}

function destinationOf({ config }: Desk, trip: Trip | undefined): string {
  if (trip?.client === 'phone') return `${appScheme}://${returnPaths.signIn}`;
  return `${config.url}/${trip?.testerUid ? returnPaths.test : returnPaths.signIn}`;
}

interface Protocol {
  departureUrl(): Promise<string>;
  identityIn(answer: ProviderAnswer): Promise<Identity>;
}

// The libraries are large, and most desks need one at most.
async function protocolFor(
  desk: Desk,
  { workspaceId, method, state }: Route & Pick<Trip, 'state'>,
  { provider, revision }: Saved,
): Promise<Protocol> {
  const common = { desk, state, revision, ...addressesOf(desk.config, workspaceId, method) };
  return provider.kind === 'saml'
    ? bound(await import('./saml'), { ...common, provider })
    : bound(await import('./openid'), { ...common, provider });
}

function bound<Own extends Leg>(
  protocol: {
    departureUrl(leg: Own): Promise<string>;
    identityIn(leg: Own, answer: ProviderAnswer): Promise<Identity>;
  },
  leg: Own,
): Protocol {
  return {
    departureUrl: () => protocol.departureUrl(leg),
    identityIn: (answer) => protocol.identityIn(leg, answer),
  };
}
