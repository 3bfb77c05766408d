import { AppState } from 'react-native';
import { create } from 'zustand';
import { request, Unreachable } from '@desk/core/api/client';
import type { Endpoint } from '@desk/core/api/endpoint';
import { healthEndpoints } from '@desk/core/api/health';
import { second } from '@desk/core/model/time';
import { onNetworkChange } from '../platform/network';
import { useSession } from './session/store';

const probe = { timeoutMs: 5 * second, everyMs: 3 * second };

const useConnection = create(() => ({ offline: false }));
const wakeListeners = new Set<() => void>();
let watching = false;
let latestCheck = 0;
let latestAnswered = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

/** A request that was not even tried. */
export class Offline extends Unreachable {
  constructor({ method }: Pick<Endpoint, 'method'>) {
    super('Offline');
    this.message = method === 'GET' ? 'Offline, and this is not saved on this device' : needsConnection;
  }
}

const needsConnection = 'Offline: this needs a connection';

/** True while our own server does not answer its health check. Controls that change something are then disabled. */
export function useOffline(): boolean {
  return useConnection(({ offline }) => offline);
}

export function isOffline(): boolean {
  return useConnection.getState().offline;
}

/** Hears when the server is back, the network has changed, or the app has come to the front. */
export function onWake(listener: () => void): () => void {
  wakeListeners.add(listener);
  return () => void wakeListeners.delete(listener);
}

/** One failed request proves nothing, so the health check decides. */
export async function checkConnection(woke: boolean = false): Promise<void> {
  if (!watching) return;
  const check = ++latestCheck;
  const connection = { server: useSession.getState().server, timeoutMs: probe.timeoutMs };
  const offline = await request(connection, healthEndpoints.getHealth, {}).then(
    () => false,
    () => true,
  );
  // A slow failure from before the network changed must not overrule a later answer.
  if (check < latestAnswered || !watching) return;
  latestAnswered = check;
  const wasOffline = isOffline();
  useConnection.setState({ offline });
  clearTimeout(nextCheck);
  if (offline) nextCheck = setTimeout(() => void checkConnection(), probe.everyMs);
  else if (woke || wasOffline) for (const listener of wakeListeners) listener();
}

export function watchConnection(): () => void {
  watching = true;
  const wake = (): void => void checkConnection(true);
  const stopWatchingNetwork = onNetworkChange(wake);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && wake());
  void checkConnection();
  return () => {
    watching = false;
    stopWatchingNetwork();
    appState.remove();
    clearTimeout(nextCheck);
    useConnection.setState({ offline: false });
  };
}
