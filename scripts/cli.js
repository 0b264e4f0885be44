// `outlet-link` from the checkout, for `npm start` and `npm run cli`.
import { makeReady } from './makeReady.js';

// npm passes a signal to the shell that it started, and some shells end without passing it on.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 100).unref();

// Only serving needs the app, which is slow to build.
await makeReady(process.argv[2] === 'serve' ? ['command', 'app'] : ['command']);
await import('../dist/outlet-link.js');
