import { api } from '@outlet-link/domain';

import { technicalCause } from '@/api/errors';
import type { PushChannel } from '@/platform/push';

import type { Account } from './core/account';

/** Resolves to whether it worked. Everything else works either way: lists are polled. */
export async function registerDevice(
  { client, log, profile }: Account,
  channel: PushChannel,
  platform: string,
): Promise<boolean> {
  try {
    const endpoint = await channel.register(profile.id);
    await client.call(api.registerDevice, { body: { platform, endpoint } });
    return true;
  } catch (error) {
    log(`Could not register for push: ${technicalCause(error)}`);
    return false;
  }
}
