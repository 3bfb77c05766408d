import { hour } from '@desk/core/model/time';
import { claimRequest } from './worker-scope';

/** Installs the service worker that lets the app open offline, and tells when it has fetched a new release. */
export function watchReleases(onReady: (restart: () => void) => void): void {
  // Browsers offer it only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let hadWorker = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (hadWorker) onReady(() => location.reload());
    hadWorker = true;
  });
  // The worker misses a page that was loading while it took over, or that was reloaded with Shift.
  void workers.ready.then(({ active }) => workers.controller ?? active?.postMessage(claimRequest));
  // Registering or updating fails while offline, and the next look makes up for it.
  const look = (): void =>
    void workers
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  look();
  setInterval(look, hour);
  window.addEventListener('online', look);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}
