import type { SecureStorage } from '../../../src/services/device';

const PREFIX = 'keystore:';

/** Not secure: a browser has no keystore. */
export const secureStorage: SecureStorage = {
  get: async key => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async key => localStorage.removeItem(PREFIX + key),
};
