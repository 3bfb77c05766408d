/** Phones get new releases from their store. */
export function watchReleases(_onReady: (restart: () => void) => void): void {}
