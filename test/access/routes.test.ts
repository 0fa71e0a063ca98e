import fastify from 'fastify';
import { startAi } from '../../dev/standIns/ai';
import { enforceAccess } from '../../server/http/access';
import { createClient } from '../support/client';
import { addOfficeOwner, createOfficeVisitor } from '../support/office';
import { serverForTests } from '../support/testServer';
import { EMPLOYEES, policyFor } from './policy';
import { listRoutes } from './routeTable';
import { openShop, pathIn, PRIVATE } from './shop';

jest.setTimeout(300_000);

let ai, routes;
const server = serverForTests(async () => (ai = await startAi()).settings);
beforeAll(async () => {
  routes = await listRoutes(server.context);
});
afterAll(() => ai.close());

/** A refusal's status; anything that got past the guard without a crash is "let in". */
function verdictOn({ status, location }) {
  if (location === '/office/sign-in') {
    return 401;
  }
  return status === 401 || status === 403 || status >= 500 ? status : 'let in';
}

async function callApi(headers, route, shop) {
  const path = pathIn(shop, route);
  if (path !== '/live') {
    return createClient(server.url, headers).send(
      route.method,
      path,
      shop.bodies[route.name],
    );
  }
  const stream = await fetch(server.url + path, { headers });
  await stream.body.cancel();
  return { status: stream.status, body: '' };
}

function callOffice(visitor, route, shop, dealership?) {
  const path = pathIn(shop, route, dealership);
  return route.method === 'GET'
    ? visitor.get(path)
    : visitor.post(path, shop.bodies[route.name]);
}

/** The owner's success shows that the rival was refused for the ids alone. */
function expectKeptApart({ name, url }, rivalAtHome, owner) {
  expect(`${name} ${JSON.stringify(rivalAtHome.body)}`).not.toContain(PRIVATE);
  if (/\/:(id|(?!dealership)\w+Id)\b/.test(url)) {
    expect({
      name,
      rival: rivalAtHome.status,
      ownerSucceeds: owner.status < 400,
    }).toEqual({
      name,
      rival: url.startsWith('/dealerships') ? 403 : 404,
      ownerSucceeds: true,
    });
  }
}

test('a route that declares no access stops the server from starting', () => {
  const app = fastify();
  enforceAccess(app, server.context);
  expect(() => app.get('/new', async () => 'open')).toThrow(
    'GET /new declares no access',
  );
});

test('every route declares the access that it ought to', () => {
  const tableOf = accessOf =>
    Object.fromEntries(routes.map(route => [route.name, accessOf(route)]));
  expect(routes.length).toBeGreaterThan(60);
  expect(tableOf(route => route.access ?? 'none')).toEqual(tableOf(policyFor));
});

test('every API route, as each role, signed out and from another dealership', async () => {
  for (const route of routes.filter(
    ({ access }) => access !== 'public' && access !== 'office',
  )) {
    const shop = await openShop(server);
    const { dealership } = shop;
    const here = { 'x-dealership-id': dealership.id };
    const call = headers => callApi(headers, route, shop);
    const rival = async () => (await server.addMember('owner')).headers;
    const need = policyFor(route);

    const rivalAtHome = await call(await rival());
    const owner = await call(shop.owner.headers);
    expectKeptApart(route, rivalAtHome, owner);

    const tries = [
      ['owner', owner, 'let in'],
      ['signed out', await call(here), 401],
      [
        'made-up token',
        await call({ ...here, authorization: 'Bearer made-up' }),
        401,
      ],
      [
        'rival',
        await call({ ...(await rival()), ...here }),
        need === 'signedIn' ? 'let in' : 403,
      ],
    ];
    for (const { name, role, permissions, meets } of EMPLOYEES) {
      const { headers } = await server.addMember(role, {
        dealership,
        permissions,
      });
      tries.push([
        name,
        await call(headers),
        ['signedIn', 'member', ...meets].includes(need) ? 'let in' : 403,
      ]);
    }
    for (const [who, answer, verdict] of tries) {
      expect([route.name, who, verdictOn(answer)]).toEqual([
        route.name,
        who,
        verdict,
      ]);
    }
  }
});

test('every office route, as each role, signed out and from another dealership', async () => {
  for (const route of routes.filter(({ access }) => access === 'office')) {
    const shop = await openShop(server);
    const call = (visitor, dealership?) =>
      callOffice(visitor, route, shop, dealership);
    const signedOut = createOfficeVisitor(server.url);
    await signedOut.get('/office/sign-in');
    const tries = [['signed out', await call(signedOut), 401]];

    if (route.url.includes(':dealershipId')) {
      // Each owns a dealership of their own, and so has a good cookie.
      for (const role of ['manager', 'sales']) {
        const { user } = await server.addMember(role, {
          dealership: shop.dealership,
        });
        tries.push([
          role,
          await call((await addOfficeOwner(server, { user })).office),
          403,
        ]);
      }
      const rival = await addOfficeOwner(server);
      const rivalAtHome = await call(rival.office, rival.dealership);
      tries.push(['rival', await call(rival.office), 403]);
      const owner = await call(shop.office);
      tries.push(['owner', owner, 'let in']);
      expectKeptApart(route, rivalAtHome, owner);
    }
    for (const [who, answer, verdict] of tries) {
      expect([route.name, who, verdictOn(answer)]).toEqual([
        route.name,
        who,
        verdict,
      ]);
    }
  }
});

test("another dealership's ids in a body or a query name nothing", async () => {
  const { ids } = await openShop(server);
  const rival = await server.addMember('owner');
  const { id } = await rival.addLead();
  for (const link of [{ vehicleId: ids.vehicles }, { assigneeId: ids.staff }]) {
    for (const { status } of [
      await rival.post('/leads', { buyerName: 'Dana', ...link }),
      await rival.patch(`/leads/${id}`, link),
    ]) {
      expect([400, 404]).toContain(status);
    }
  }
  expect(
    (await rival.get(`/leads?vehicleId=${ids.vehicles}`)).body.items,
  ).toEqual([]);
});
