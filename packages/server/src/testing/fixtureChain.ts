import { importChain } from '../features/demo/chain';
import type { Services } from '../services';

const folder = new URL('../../../../fixtures/chain/', import.meta.url);

/** The master data of fixtures/chain. Its transfer is left for the tests that want it. */
export const seedFixtureChain = (services: Services): Promise<void> =>
  importChain(services, folder);
