// Brings a checkout up to date, with nothing but Node:
// `node scripts/ready.js [command] [app]` installs if need be, then builds those of the named parts that are stale.
import { makeReady } from './makeReady.js';

await makeReady(process.argv.slice(2));
