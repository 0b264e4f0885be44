// Exports the browser build to mobile/dist, which the server serves under /app/.
import { expo } from './expo.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);
