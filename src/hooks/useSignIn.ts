import type { Session } from '@lotlight/domain/account';
import type { Api } from '../services/http/api';
import { useApi } from './useApi';
import { useSessionKeeper } from './useSessionKeeper';

/** Turns a call that earns a session into one that signs the user in. */
export function useSignIn<Proof>(
  earnSession: (api: Api, proof: Proof) => Promise<Session>,
) {
  const api = useApi();
  const keeper = useSessionKeeper();
  return async (proof: Proof) => keeper.begin(await earnSession(api, proof));
}
