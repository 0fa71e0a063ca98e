import { sessionSchema, type Session } from '@lotlight/domain/account';
import { NO_DEALERSHIPS, useDealerships } from '../../stores/dealerships';
import { replaceSession, useSession } from '../../stores/session';
import { wipeSavedQueries } from '../cache/persister';
import type { Device } from '../device';
import { hasStatus } from '../http/ApiError';
import type { HttpClient } from '../http/client';
import { loadSaved, saveDealerships, saveSession } from './savedSession';

export const bearer = ({ sessionToken }: Session) => ({
  Authorization: `Bearer ${sessionToken}`,
});

export type SessionKeeper = ReturnType<typeof createSessionKeeper>;

/** Starts, renews and ends the session, and keeps the device in step with it. */
export function createSessionKeeper(http: HttpClient, device: Device) {
  const renewals = new Map<string, Promise<void>>();
  let keystoreWrites = Promise.resolve();

  // In order, or a slow write of new tokens could land after a sign-out.
  const store = (session: Session | null) =>
    (keystoreWrites = keystoreWrites.then(() =>
      saveSession(device.secureStorage, session),
    ));

  function change(session: Session | null, expired = false) {
    replaceSession(session, expired);
    useDealerships.setState(NO_DEALERSHIPS);
    return store(session);
  }

  const expire = () => change(null, true);

  const requestTokens = async ({ refreshToken }: Session) =>
    sessionSchema.parse(
      await http.send({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      }),
    );

  const requestLogout = (session: Session) =>
    http.send({
      method: 'POST',
      url: '/auth/logout',
      data: {},
      headers: bearer(session),
    });

  async function renew(old: Session) {
    const stillHeld = () =>
      useSession.getState().session?.refreshToken === old.refreshToken;
    try {
      const session = await requestTokens(old);
      // Stored first: using the new tokens retires the old ones for good.
      if (stillHeld()) {
        await store(session);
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

    /** Picks up where the last run stopped, without asking the server. */
    async restore() {
      const { session, dealerships } = await loadSaved(device.secureStorage);
      replaceSession(session);
      useDealerships.setState(dealerships);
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

    /** Signs out here at once, and on the server if it can be reached. */
    async signOut() {
      const { session } = useSession.getState();
      await Promise.allSettled([
        change(null),
        session &&
          requestLogout(session).catch(
            error =>
              hasStatus(error, 401) &&
              requestTokens(session).then(requestLogout),
          ),
      ]);
    },
  };
}
