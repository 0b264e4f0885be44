import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  type DemoGuide,
  keepDemoCurrent,
  seedDemo,
  startServer,
} from '@outlet-link/server';
import { readSettings } from '@outlet-link/server/settings';

import { aligned, counted } from './terminal';

const webDir = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

const describeDemo = (guide: DemoGuide) => [
  '',
  `Demo accounts. The password of each is ${guide.password}`,
  ...aligned(guide.accounts.map(({ email, about }) => ['', email, about])),
  '',
  "Today's deliveries to Riverside Market. Under Receiving, type a code,",
  `or scan the labels in ${guide.labelFolder}`,
  ...aligned(
    guide.deliveries.map(({ code, slot, palletCount, number }) => [
      ...['', code, slot, counted(palletCount, 'pallet'), `${number}.pdf`],
    ]),
  ),
];

export async function serve(demo: boolean): Promise<void> {
  // A line for each request would scroll the demo's accounts out of sight.
  const env = demo ? { LOG_LEVEL: 'warn', ...process.env } : process.env;
  const hasApp = existsSync(webDir);
  const server = await startServer(readSettings(env, { demo }), {
    webDir: hasApp ? webDir : undefined,
    seedDemo(services) {
      console.log('Setting up the demo chain…');
      return seedDemo(services);
    },
  });

  const address = hasApp
    ? `Outlet Link is at ${server.url}/app/`
    : `Outlet Link's API is at ${server.url}. The app is not built: run \`npm run build\``;
  const keeping = demo
    ? keepDemoCurrent(server.services, guide =>
        console.log([address, ...describeDemo(guide)].join('\n')),
      )
    : undefined;
  async function stop() {
    await keeping?.then(
      stopKeeping => stopKeeping(),
      () => {},
    );
    await server.close();
  }

  // Not `once`: under npm, Ctrl-C arrives twice, from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stop().then(() => process.exit()));
  }
  if (!keeping) return console.log(address);
  await keeping.catch(error => stop().then(() => Promise.reject(error)));
}
