import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../src/services/device';

const entryFor = (key: string) => ({ service: `com.lotlight.app.${key}` });

export const keystore: SecureStorage = {
  async get(key) {
    const entry = await getGenericPassword(entryFor(key));
    return entry ? entry.password : null;
  },
  async set(key, value) {
    const stored = await setGenericPassword(key, value, {
      ...entryFor(key),
      // Out of backups, yet writable if a token is renewed as the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error(`The keystore did not take "${key}"`);
    }
  },
  async remove(key) {
    await resetGenericPassword(entryFor(key));
  },
};
