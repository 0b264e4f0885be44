// `outlet-link` from the checkout. Only serving needs the app, which is slow to build.
import { makeReady } from './makeReady.js';

await makeReady(process.argv[2] === 'serve' ? ['command', 'app'] : ['command']);
await import('../dist/outlet-link.js');
