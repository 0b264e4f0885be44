import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from './secureStore.types';

export type { SecureStore };

const service = 'outlet-link.session';

export const secureStore: SecureStore = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(value) {
    const stored = await setGenericPassword('session', value, {
      service,
      // A token refresh can finish just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keystore refused to keep the sign-in.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
