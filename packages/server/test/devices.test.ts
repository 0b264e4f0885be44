import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { useChain } from './logistics';

const chain = useChain();

async function signInOn(endpoint: string, email: string) {
  const tokens = await chain.server.tokensOf(email);
  const register = (to: string) =>
    chain.server.withToken(tokens.accessToken).call(api.registerDevice, {
      body: { platform: 'android', endpoint: to },
    });
  await register(endpoint);
  return { tokens, register };
}
const registered = async () =>
  (
    await chain.server.sql(
      'select endpoint, email from device_tokens join profiles on id = profile_id order by endpoint',
    )
  ).map(row => Object.values(row).join(' '));

test('a phone has one registration, which ends at sign-out or passes to the next person', async () => {
  const first = await signInOn('phone-a', 'riverside@example.com');
  await first.register('phone-a-renewed');
  await signInOn('phone-b', 'riverside@example.com');
  expect(await registered()).toEqual([
    'phone-a-renewed riverside@example.com',
    'phone-b riverside@example.com',
  ]);

  await chain.server.anonymous.call(api.logout, { body: first.tokens });
  await signInOn('phone-b', 'driver@example.com');
  expect(await registered()).toEqual(['phone-b driver@example.com']);
});
