import { afterAll, afterEach, beforeAll, vi } from 'vitest';

import { startTestServer } from '@outlet-link/server/testing';

import { outboxCounts } from '@/data/waitingItems';
import { syncStatus } from '@/features/sync/syncStatus';
import { i18n } from '@/i18n';

import { openOutlet } from './outlet';
import { phoneOf } from './testPhone';

/** The server of the test file that has called `withServer`. */
export let server;

export function withServer() {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.faults.clear());
  afterAll(() => server.close());
}

/** A synced phone that from now on polls only when told to. */
export async function quietPhone(email, device = {}) {
  const phone = await phoneOf(server, email, device);
  phone.inFront = false;
  phone.phone.setInFront(false);
  await phone.send();
  return phone;
}

/** A new outlet, and Ana's phone there. */
export async function atOutlet(device = {}) {
  const outlet = await openOutlet(server);
  return { outlet, phone: await quietPhone(outlet.ana, device) };
}

/** What the banner says, if it shows. */
export async function bannerOn(phone) {
  const counts = await phone.read(outboxCounts);
  const { notable, message } = syncStatus(phone.state.sync, counts, i18n.t);
  return notable ? message : undefined;
}

/** Waits for the app's own timers to bring something about. */
export const eventually = check => vi.waitFor(check, 30_000);

export async function refreshed(phone, source) {
  await source.refresh(phone.account);
  return phone.read(source);
}
