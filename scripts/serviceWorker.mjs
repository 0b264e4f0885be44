import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps every file of the browser build for offline use. */
export async function writeServiceWorker(webDir) {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts and wasm that Metro files under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // Names with a hash of their content may come from the browser's own cache.
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    navigateFallback: 'index.html',
    swDest: join(webDir, 'service-worker.js'),
    importScripts: ['service-worker-routes.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
