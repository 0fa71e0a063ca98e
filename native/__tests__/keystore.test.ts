import * as Keychain from 'react-native-keychain';
import { keystore } from '../keystore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (_, password, { service }) =>
      entries.set(service, { password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

it('keeps each key apart, on this device only', async () => {
  await keystore.set('session', 'one');
  await keystore.set('googleSignIn', 'two');
  await keystore.remove('googleSignIn');
  expect(await keystore.get('session')).toBe('one');
  expect(await keystore.get('googleSignIn')).toBeNull();
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'this device only',
  );
});

it('rejects, without the secret, when the keystore declines a write', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(keystore.set('session', 'secret')).rejects.toThrow(
    /^The keystore did not take "session"$/,
  );
});

it('does not mistake a locked keystore for an empty one', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  await expect(keystore.get('session')).rejects.toThrow('Locked');
});
