import type { Session } from '@lotlight/domain/account';
import { useDevice } from '../services/device';
import type { Api } from '../services/http/api';
import { forgetVerifier } from '../services/session/googleSignIn';
import { useApi } from './useApi';
import { useSessionKeeper } from './useSessionKeeper';

/** Turns a call that earns a session into one that signs the user in. */
export function useSignIn<Proof>(
  earnSession: (api: Api, proof: Proof) => Promise<Session>,
) {
  const api = useApi();
  const keeper = useSessionKeeper();
  const device = useDevice();
  return async (proof: Proof) => {
    await keeper.begin(await earnSession(api, proof));
    // A Google page left open must not sign this user back in later.
    await forgetVerifier(device);
  };
}
