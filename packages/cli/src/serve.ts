import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  type DemoGuide,
  demoGuide,
  seedDemo,
  startServer,
} from '@outlet-link/server';
import { readSettings } from '@outlet-link/server/settings';

import { aligned } from './terminal';

const webDir = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

function describeDemo({ password, accounts }: DemoGuide) {
  return [
    '',
    `Demo accounts. The password of each is ${password}`,
    ...aligned(accounts.map(({ email, about }) => ['', email, about])),
  ];
}

export async function serve(demo: boolean): Promise<void> {
  // A line for each request would scroll the demo's accounts out of sight.
  const env = demo ? { LOG_LEVEL: 'warn', ...process.env } : process.env;
  const hasApp = existsSync(webDir);
  const server = await startServer(readSettings(env, { demo }), {
    webDir: hasApp ? webDir : undefined,
    seedDemo,
  });

  // Not `once`: under npm, Ctrl-C arrives twice, from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit()));
  }
  const lines = [
    hasApp
      ? `Outlet Link is at ${server.url}/app/`
      : `Outlet Link's API is at ${server.url}. The app is not built: run \`npm run build\``,
    ...(demo ? describeDemo(await demoGuide(server.services)) : []),
  ];
  console.log(lines.join('\n'));
}
