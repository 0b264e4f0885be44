import { useEffect, useRef } from 'react';

import { technicalCause } from '@/api/errors';
import { notify } from '@/components';
import { useOffline, usePosting } from '@/data/hooks';
import { registerDevice } from '@/data/push';
import { platformName } from '@/platform/device';
import { pushChannel } from '@/platform/push';

/** Receives push messages while someone is signed in. The server drops the registration with the sign-in. */
export function usePush(): void {
  const { account, poller } = usePosting();
  const offline = useOffline();
  const registered = useRef(false);

  useEffect(() => {
    if (offline || registered.current) return;
    void registerDevice(account, pushChannel, platformName).then(worked => {
      registered.current = worked;
    });
  }, [account, offline]);

  useEffect(() => {
    const stopListening = pushChannel.onMessage(({ text, about }) => {
      notify(text);
      if (about) void poller.refreshAbout(about);
    });
    return () => {
      stopListening();
      registered.current = false;
      pushChannel.unregister().catch((error: unknown) => {
        account.log(`Could not unregister from push: ${technicalCause(error)}`);
      });
    };
  }, [account, poller]);
}
