import { Phone } from '@/data/phone';
import { loadDecoder } from '@/platform/camera/CodeCamera';
import { onConnectionChange } from '@/platform/connection';
import { isInFront, onForegroundChange } from '@/platform/foreground';
import { newId } from '@/platform/ids';
import { watchReleases } from '@/platform/releases';
import { secureStore } from '@/platform/secureStore';
import { serverUrl } from '@/platform/serverUrl';
import { sha256 } from '@/platform/sha256';
import { openSqlite } from '@/platform/sqlite';
import { photoForm } from '@/platform/upload';
import { sync } from '@/state/sync';

/** The first screen is drawn from stored data before a poll competes with it. */
const firstPollAfterMs = 700;

/** Opens the data layer on this device's hardware, for as long as the app runs. */
export async function startPhone(): Promise<Phone> {
  const phone = await Phone.open({
    sqlite: await openSqlite(),
    secureStore,
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    photoForm,
    newId,
    sha256,
    now: Date.now,
  });
  onConnectionChange(connected => phone.connectionChanged(connected));
  onForegroundChange(inFront => phone.setInFront(inFront));
  watchReleases(() => phone.store.dispatch(sync.actions.releaseReady()));
  setTimeout(() => phone.setInFront(isInFront()), firstPollAfterMs);
  loadDecoder();
  return phone;
}
