// Exports the browser build to mobile/dist, which the server serves under /app/.
import { appDir, expo } from './expo.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);
await writeServiceWorker(`${appDir}dist`);
