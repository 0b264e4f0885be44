import { expect, test } from 'vitest';

import { server, withServer } from '../support/suite';
import { simulate } from './simulate';

withServer();

test('three phones on a bad network lose nothing and send nothing twice', async () => {
  const injected = await simulate(server, Array(30).keys());
  expect(Object.keys(injected).sort()).toEqual([
    '422',
    '500',
    '502 after the commit',
    'Wi-Fi login page',
    'expiry of all access tokens',
    'kill',
    'loss of signal',
    'lost reply',
    'lost request',
    'request that arrives late',
    'user switch',
  ]);
}, 180_000);
