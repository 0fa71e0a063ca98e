import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { settled, signedInServices } from '../../../../test/app/manualServer';

let api, server, stopWatching;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const services = await signedInServices();
  ({ api, server } = services);
  stopWatching = services.http.watchConnection();
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

const reportNetwork = isConnected =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

async function isOnlineAfter(respond) {
  respond((await server.take('/health'))[0]);
  await settled();
  return onlineManager.isOnline();
}

async function loseARequest() {
  api.get('/vehicles').catch(() => {});
  (await server.take('/vehicles'))[0].fail();
}

test('NetInfo is kept from contacting any host', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('an unknown network state is not offline', () => {
  reportNetwork(null);
  expect(onlineManager.isOnline()).toBe(true);
});

test('one lost request is not offline while the server answers', async () => {
  await loseARequest();
  expect(await isOnlineAfter(health => health.answer())).toBe(true);
});

test('a server that is gone is offline until it answers again', async () => {
  await loseARequest();
  expect(await isOnlineAfter(health => health.fail())).toBe(false);
  jest.runOnlyPendingTimers();
  expect(await isOnlineAfter(health => health.fail({ status: 502 }))).toBe(
    false,
  );
  jest.runOnlyPendingTimers();
  expect(await isOnlineAfter(health => health.answer())).toBe(true);
});

test('airplane mode counts at once, and an answer from before it does not', async () => {
  await loseARequest();
  await settled();
  reportNetwork(false);
  expect(await isOnlineAfter(health => health.answer())).toBe(false);
  reportNetwork(true);
  expect(await isOnlineAfter(health => health.answer())).toBe(true);
});
