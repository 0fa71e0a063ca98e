import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import type { Device } from '../device';
import type { Api } from '../http/api';

// In the keystore, because the system may close the app behind the browser.
const VERIFIER_KEY = 'googleVerifier';

/** Opens the system browser. The code that it brings back works only with our verifier. */
export async function openGoogleSignIn(
  api: Api,
  { links, randomBytes, secureStorage }: Device,
) {
  const verifier = base64urlnopad.encode(randomBytes(32));
  const challenge = base64urlnopad.encode(sha256(utf8ToBytes(verifier)));
  const returnTo = encodeURIComponent(links.signInReturnUrl);
  await secureStorage.set(VERIFIER_KEY, verifier);
  await links.open(
    api.url(`/auth/google/start?challenge=${challenge}&returnTo=${returnTo}`),
  );
}

export const savedVerifier = (device: Device) =>
  device.secureStorage.get(VERIFIER_KEY);

export const forgetVerifier = (device: Device) =>
  device.secureStorage.remove(VERIFIER_KEY);
