import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { serverPaths } from '../apps/mobile/src/platform/worker-scope';

/** Lets the web app open with no network. A new release takes over once all of it has been fetched. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const pushHandler = 'push-handler.js';
  await build({
    entryPoints: ['apps/mobile/src/platform/push-handler.ts'],
    outfile: `${folder}/${pushHandler}`,
    bundle: true,
    minify: true,
  });
  const { warnings } = await generateSW({
    swDest: `${folder}/service-worker.js`,
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,svg,png,webmanifest}'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // The browser has just fetched these under their hashed names, and need not do so again.
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [serverPaths],
    importScripts: [`/${pushHandler}`],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns of a file that it left out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
