import type { Session } from '@lotlight/domain/account';
import { onlineManager } from '@tanstack/react-query';
import { NO_DEALERSHIPS, useDealerships } from '../../stores/dealerships';
import { replaceSession, useSession } from '../../stores/session';
import { wipeSavedQueries } from '../cache/persister';
import type { Device } from '../device';
import { hasStatus } from '../http/ApiError';
import type { HttpClient } from '../http/client';
import {
  loadPendingRevocations,
  loadSaved,
  saveDealerships,
  savePendingRevocations,
  saveSession,
} from './savedSession';
import { requestRefresh, revokeSession, type Tokens } from './tokens';

export type SessionKeeper = ReturnType<typeof createSessionKeeper>;

/** Starts, renews and ends the session, and keeps the device in step with it. */
export function createSessionKeeper(http: HttpClient, device: Device) {
  const renewals = new Map<string, Promise<void>>();
  let keystoreWrites = Promise.resolve();

  /** Sessions signed out on this device that the server may still accept. */
  let pendingRevocations: Tokens[] = [];

  // Serialized, so that a slow write of new tokens cannot complete after a sign-out.
  const queueKeystoreWrite = (write: () => Promise<void>) =>
    (keystoreWrites = keystoreWrites.then(write));

  const storeSession = (session: Session | null) =>
    queueKeystoreWrite(() => saveSession(device.secureStorage, session));

  function setPendingRevocations(revocations: Tokens[]) {
    pendingRevocations = revocations;
    return queueKeystoreWrite(() =>
      savePendingRevocations(device.secureStorage, revocations),
    );
  }

  async function revokePendingSessions() {
    for (const tokens of pendingRevocations) {
      if (await revokeSession(http, tokens)) {
        await setPendingRevocations(
          pendingRevocations.filter(other => other !== tokens),
        );
      }
    }
  }

  function change(session: Session | null, expired = false) {
    replaceSession(session, expired);
    useDealerships.setState(NO_DEALERSHIPS);
    return storeSession(session);
  }

  const expire = () => change(null, true);

  async function renew(old: Session) {
    const stillHeld = () =>
      useSession.getState().session?.refreshToken === old.refreshToken;
    try {
      const session = await requestRefresh(http, old);
      // Stored first: using the new tokens retires the old ones for good.
      if (stillHeld()) {
        await storeSession(session);
      }
      if (stillHeld()) {
        useSession.setState({ session });
      }
    } catch (error) {
      if (hasStatus(error, 401) && stillHeld()) {
        return expire();
      }
      throw error;
    } finally {
      renewals.delete(old.refreshToken);
    }
  }

  return {
    expire,
    begin: (session: Session) => change(session),

    /** Loads the saved session and dealerships without waiting for the server. */
    async restore() {
      const [{ session, dealerships }, revocations] = await Promise.all([
        loadSaved(device.secureStorage),
        loadPendingRevocations(device.secureStorage),
      ]);
      replaceSession(session);
      useDealerships.setState(dealerships);
      pendingRevocations = revocations;
      void revokePendingSessions();
    },

    /** Remembers the dealerships, and wipes the caches on leaving one. */
    watchDealerships: () =>
      useDealerships.subscribe((state, before) => {
        void saveDealerships(useSession.getState().session?.user.id, state);
        if (before.activeId && state.activeId !== before.activeId) {
          void Promise.allSettled([
            wipeSavedQueries(),
            device.clearImageCache(),
          ]);
        }
      }),

    /** Callers that overlap share one request. */
    async refresh() {
      const { session } = useSession.getState();
      if (session) {
        const renewal = renewals.get(session.refreshToken) ?? renew(session);
        renewals.set(session.refreshToken, renewal);
        await renewal;
      }
    },

    /** Retries pending revocations on each reconnection. Returns the unsubscribe function. */
    watchReconnection: () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline) {
          void revokePendingSessions();
        }
      }),

    /** Signs out locally at once, and on the server as soon as it is reachable. */
    async signOut() {
      const { session } = useSession.getState();
      if (session) {
        const { sessionToken, refreshToken } = session;
        await Promise.all([
          setPendingRevocations([
            ...pendingRevocations,
            { sessionToken, refreshToken },
          ]),
          change(null),
        ]);
        await revokePendingSessions();
      }
    },
  };
}
