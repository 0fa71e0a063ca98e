import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import {
  aSession,
  settled,
  signedInServices,
} from '../../../../test/app/manualServer';
import {
  activateDealership,
  NO_DEALERSHIPS,
  setMemberships,
  useDealerships,
} from '../../../stores/dealerships';
import { replaceSession, useSession } from '../../../stores/session';
import { createSessionKeeper } from '../sessionKeeper';

let services, stopWatching;

beforeEach(async () => {
  services = await signedInServices();
  stopWatching = services.keeper.watchDealerships();
  activateDealership(services.memberships[0].dealership.id);
});

afterEach(() => stopWatching());

async function restart() {
  stopWatching();
  replaceSession(null);
  useDealerships.setState(NO_DEALERSHIPS);
  await services.keeper.restore();
}

test('a restart restores the session and dealership without the server', async () => {
  const { session, memberships } = services;
  await restart();
  expect(useSession.getState().session).toEqual(session);
  expect(useDealerships.getState()).toEqual({
    memberships,
    activeId: memberships[0].dealership.id,
  });
});

test('dealerships saved for one user are not restored for another', async () => {
  await services.device.secureStorage.set(
    'session',
    JSON.stringify(aSession()),
  );
  await restart();
  expect(useDealerships.getState()).toEqual(NO_DEALERSHIPS);
});

test('dealerships saved with another version are discarded', async () => {
  const saved = JSON.parse(await AsyncStorage.getItem('dealerships'));
  await AsyncStorage.setItem(
    'dealerships',
    JSON.stringify({ ...saved, version: saved.version + 1 }),
  );
  await restart();
  expect(useDealerships.getState()).toEqual(NO_DEALERSHIPS);
});

test.each(['', '{', 'null', '{"sessionToken":1}'])(
  'a keystore that holds %j starts signed out',
  async stored => {
    await services.device.secureStorage.set('session', stored);
    await restart();
    expect(useSession.getState().session).toBeNull();
    expect(useDealerships.getState()).toEqual(NO_DEALERSHIPS);
  },
);

test.each([
  [
    'switching',
    () => activateDealership(services.memberships[1].dealership.id),
  ],
  ['signing out', () => services.keeper.signOut()],
  ['an expired session', () => services.keeper.expire()],
  ['losing access', () => setMemberships([])],
])('%s wipes the caches, and leaves a draft', async (_, leave) => {
  await AsyncStorage.setMany({ queries: 'the lot', draft: 'a car' });
  leave();
  await settled();
  expect(await AsyncStorage.getMany(['queries', 'draft'])).toEqual({
    queries: null,
    draft: 'a car',
  });
  expect(services.device.clearImageCache).toHaveBeenCalled();
});

test('signing out ends the session on the server, even with a stale token', async () => {
  const { keeper, server, session, device } = services;
  const signedOut = keeper.signOut();
  expect(useSession.getState().session).toBeNull();

  (await server.take('/auth/logout'))[0].refuse('unauthenticated');
  const renewed = aSession(session.user);
  (await server.take('/auth/refresh'))[0].answer(renewed);
  const [logout] = await server.take('/auth/logout');
  logout.answer();
  await signedOut;

  expect(logout.headers.Authorization).toBe(`Bearer ${renewed.sessionToken}`);
  expect(device.secureStorage.entries.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('after a sign-out that did not reach the server', () => {
  beforeEach(async () => {
    const signOut = services.keeper.signOut();
    (await services.server.take('/auth/logout'))[0].fail();
    await signOut;
  });

  const restartApp = () =>
    createSessionKeeper(services.http, services.device).restore();

  const takeLogoutHeaders = async () =>
    (await services.server.take('/auth/logout')).map(
      ({ headers }) => headers.Authorization,
    );

  test('a restart stays signed out', async () => {
    await restartApp();
    expect(useSession.getState().session).toBeNull();
  });

  test('a restart revokes the session', async () => {
    await restartApp();
    expect(await takeLogoutHeaders()).toEqual([
      `Bearer ${services.session.sessionToken}`,
    ]);
  });

  test('reconnecting revokes that session and not the next user’s', async () => {
    await services.keeper.begin(aSession());
    const unsubscribe = services.keeper.watchReconnection();
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    unsubscribe();
    expect(await takeLogoutHeaders()).toEqual([
      `Bearer ${services.session.sessionToken}`,
    ]);
  });

  test('tokens that the server rejects are deleted from the keystore', async () => {
    const { server, device } = services;
    await restartApp();
    (await server.take('/auth/logout'))[0].refuse('unauthenticated');
    (await server.take('/auth/refresh'))[0].refuse('unauthenticated');
    await settled();
    expect(device.secureStorage.entries.size).toBe(0);
  });
});
