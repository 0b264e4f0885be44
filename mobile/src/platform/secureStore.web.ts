import type { SecureStore } from './secureStore.types';

const key = 'outlet-link.session';

/** Browsers have no keystore. This survives a reload and ends with the tab. */
export const secureStore: SecureStore = {
  read: async () => sessionStorage.getItem(key),
  write: async value => sessionStorage.setItem(key, value),
  clear: async () => sessionStorage.removeItem(key),
};
