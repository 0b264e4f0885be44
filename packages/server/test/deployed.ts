import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { api } from '@outlet-link/domain';

import {
  createClient,
  type ServerProcess,
  startServerProcess,
} from '../src/testing';
import { pizza, placeOrder } from './ordering';

/** Real server processes with a scratch folder, all gone after `clear`. */
export async function createDeployment() {
  const folder = await mkdtemp(join(tmpdir(), 'outlet-link-deployed-'));
  const running: ServerProcess[] = [];
  return {
    folder,
    async serve(settings: Record<string, string>) {
      const started = await startServerProcess(settings);
      running.push(started);
      return started;
    },
    async clear() {
      await Promise.all(running.map(each => each.stop('SIGKILL')));
      await rm(folder, { recursive: true });
    },
  };
}

/** Imports the fixture chain as an administrator would, and signs its buyer in. */
export async function setUpChain({ url }: ServerProcess, dataDir: string) {
  const key = await readFile(join(dataDir, 'back-office.key'), 'utf8');
  const officeAt = ({ url }) => createClient(url, () => key.trim());
  let report;
  for (const kind of [
    'locations',
    'schedules',
    'products',
    'accounts',
  ] as const) {
    const file = new URL(
      `../../../fixtures/chain/${kind}.csv`,
      import.meta.url,
    );
    report = await officeAt({ url }).call(api.importTable, {
      params: { kind },
      upload: await readFile(file),
    });
  }
  const credentials = report.passwords.find(
    ({ email }) => email === 'riverside@example.com',
  );
  const { accessToken } = await createClient(url, () => undefined).call(
    api.login,
    { body: credentials },
  );
  const buyerAt = ({ url }) => createClient(url, () => accessToken);
  const { items } = await buyerAt({ url }).call(api.products);
  const { id: productId } = items.find(({ sku }) => sku === pizza);
  const changes = [{ productId, unit: 'carton' as const, qty: 5 }];
  return {
    ...{ officeAt, buyerAt, changes },
    orderAt: server => placeOrder(buyerAt(server), changes),
  };
}
