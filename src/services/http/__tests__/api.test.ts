import { aSession, signedInServices } from '../../../../test/app/manualServer';
import { activateDealership } from '../../../stores/dealerships';
import { useSession } from '../../../stores/session';

const failureOf = request => request.catch(error => error);

test('a request carries the token, the dealership and its retry key', async () => {
  const { api, server, session, memberships } = await signedInServices();
  const saved = api.post('/leads', {}, { idempotencyKey: 'k1' });
  const [request] = await server.take('/leads');
  expect(request.headers).toMatchObject({
    Authorization: `Bearer ${session.sessionToken}`,
    'X-Dealership-Id': memberships[0].dealership.id,
    'Idempotency-Key': 'k1',
  });
  request.answer({ id: 1 });
  expect(await saved).toEqual({ id: 1 });
});

test('a path cannot lead the token to another host', async () => {
  const { api } = await signedInServices();
  expect(api.url('https://elsewhere.test/a')).toMatch(
    /^https:\/\/api\.lotlight\.test\//,
  );
});

test('parallel and late 401s share one refresh', async () => {
  const { api, server, session, device } = await signedInServices();
  const answers = Promise.all([1, 2, 3].map(() => api.get('/vehicles')));
  const [first, second, late] = await server.take('/vehicles');
  first.refuse('unauthenticated');
  second.refuse('unauthenticated');

  const refreshes = await server.take('/auth/refresh');
  expect(refreshes.map(({ body }) => body)).toEqual([
    { refreshToken: session.refreshToken },
  ]);
  const renewed = aSession(session.user);
  refreshes[0].answer(renewed);
  const repeats = await server.take('/vehicles');
  late.refuse('unauthenticated');
  repeats.push(...(await server.take('/vehicles')));

  repeats.forEach(request => request.answer(request.headers.Authorization));
  expect(await answers).toEqual(
    Array(3).fill(`Bearer ${renewed.sessionToken}`),
  );
  expect(JSON.parse(await device.secureStorage.get('session'))).toEqual(
    renewed,
  );
});

describe('after a 401', () => {
  async function refreshing() {
    const services = await signedInServices();
    const failure = failureOf(services.api.get('/vehicles'));
    (await services.server.take('/vehicles'))[0].refuse('unauthenticated');
    const [refresh] = await services.server.take('/auth/refresh');
    return { ...services, failure, refresh };
  }

  test('a refused refresh ends the session', async () => {
    const { refresh, failure, device } = await refreshing();
    refresh.refuse('unauthenticated');
    expect(await failure).toMatchObject({ code: 'cancelled' });
    expect(useSession.getState()).toMatchObject({
      session: null,
      expired: true,
    });
    expect(await device.secureStorage.get('session')).toBeNull();
  });

  test('there is one refresh, not a loop', async () => {
    const { refresh, failure, server, session } = await refreshing();
    refresh.answer(aSession(session.user));
    (await server.take('/vehicles'))[0].refuse('unauthenticated');
    await failure;
    expect(await server.take('/auth/refresh')).toEqual([]);
    expect(useSession.getState().session).toBeNull();
  });

  test.each([
    ['no network', request => request.fail()],
    ['a proxy error', request => request.fail({ status: 502, data: '<html>' })],
    ['a database outage', request => request.refuse('unavailable')],
    ['a rate limit', request => request.refuse('too_many')],
    ['a Wi-Fi login page', request => request.answer('<html>')],
  ])('%s signs nobody out', async (_, breakIt) => {
    const { refresh, failure, session } = await refreshing();
    breakIt(refresh);
    expect(await failure).toBeInstanceOf(Error);
    expect(useSession.getState().session).toEqual(session);
  });

  test('a late refresh does not undo a sign-out', async () => {
    const { refresh, failure, keeper, device, session } = await refreshing();
    void keeper.signOut();
    refresh.answer(aSession(session.user));
    await failure;
    expect(useSession.getState()).toMatchObject({
      session: null,
      expired: false,
    });
    expect(await device.secureStorage.get('session')).toBeNull();
  });
});

test('a 403 is reported and keeps the session', async () => {
  const { api, server, onForbidden, session } = await signedInServices();
  const failure = failureOf(api.patch('/vehicles/1'));
  (await server.take('/vehicles/1'))[0].refuse('forbidden');
  expect(await failure).toMatchObject({ status: 403, code: 'forbidden' });
  expect(onForbidden).toHaveBeenCalledTimes(1);
  expect(useSession.getState().session).toEqual(session);
});

test('once the dealership is switched, the old one neither answers nor is asked', async () => {
  const { api, server, memberships, onForbidden } = await signedInServices();
  const failures = [1, 2].map(() => failureOf(api.get('/leads')));
  const [answered, refused] = await server.take('/leads');
  activateDealership(memberships[1].dealership.id);
  answered.answer({ items: ['a buyer'] });
  refused.refuse('forbidden');
  failures.push(failureOf(api.get('/leads')));

  expect((await Promise.all(failures)).map(({ code }) => code)).toEqual(
    Array(3).fill('cancelled'),
  );
  expect(await server.take('/leads')).toEqual([]);
  expect(onForbidden).not.toHaveBeenCalled();
  expect(api.headers()).not.toHaveProperty('Authorization');
});
