import fc from 'fast-check';
import { errorBodySchema } from '@lotlight/domain/errors';
import { RATES } from '@lotlight/domain/limits';
import { startStandIns } from '../../dev/standIns';
import { listRoutes } from '../access/routeTable';
import { openShop, pathIn } from '../access/shop';
import { intakeOf } from '../leads/intake';
import { linkIn, mailCausedBy } from '../support/mail';
import { serverForTests } from '../support/testServer';
import { formsOn } from './support/forms';
import { requestsFor } from './support/requests';

const RUNS = Number(process.env.RUNS ?? 12);
const INVALIDATES_FIXTURE =
  /^DELETE|^POST .*(logout|sign-|password|consent|erase|staff|lead-address)/;

const stockFile = new FormData();
stockFile.set('file', new Blob(['Year,Make,Model\n2016,Honda,Fit']), 'lot.csv');
const UPLOADS = {
  '/office/:dealershipId/import': stockFile,
  '/office/:dealershipId/import/pictures': stockFile,
};

let standIns;
const server = serverForTests(async () => {
  for (const name of Object.keys(RATES)) {
    jest.replaceProperty(RATES, name, { count: 1e6, seconds: 1 });
  }
  standIns = await startStandIns();
  return { ...standIns.settings, TRUST_PROXY: 'loopback' };
});
afterAll(() => standIns.close());

/** A dealership with two rows in every paged list, and field values that pass validation. */
async function createFixture() {
  const shop = await openShop(server);
  const { owner, office, ids } = shop;
  await Promise.all([
    owner.addVehicle(),
    owner.addLead(),
    owner.patch(`/vehicles/${ids.vehicles}`, { mileage: 50_000 }),
  ]);
  const invitee = {
    email: `${ids.leads}@example.com`,
    name: 'Sam',
    role: 'sales',
  };
  const invitation = await mailCausedBy(standIns.mailbox, invitee.email, () =>
    office.post(`/office/${ids.dealerships}/staff`, invitee),
  );
  Object.assign(ids, {
    invitation: linkIn(invitation).pathname.split('/').at(-1),
    intake: (await intakeOf(server, owner)).key,
    assets: 'office.css',
  });
  const { email, password } = owner.user;
  const values = {
    email,
    password,
    currentPassword: password,
    buyerEmail: email,
    buyerPhone: '512 555 0147',
    dealership: ids.dealerships,
    challenge: 'a'.repeat(43),
    returnTo: 'com.lotlight.app://sign-in',
  };
  return { shop, known: { ids: [ids.vehicles, ids.staff, ids.leads], values } };
}

/** The form that posts to this route, from its own page or one above it. */
async function getFormFields(route, { shop, known }) {
  const action = pathIn(shop, route);
  for (let page = action; page; page = page.replace(/\/[^/]*$/, '')) {
    const { body } = await shop.office.get(
      page === '/office' ? `/office/${shop.dealership.id}/staff` : page,
    );
    const form = formsOn(String(body), page).find(
      found => found.action === action,
    );
    if (form) {
      const filled = Object.entries(form.fields).map(([name, value]) => [
        name,
        value || known.values[name] || '12345678',
      ]);
      return Object.fromEntries(filled);
    }
  }
  return { _csrf: shop.office.csrfToken, confirmation: '12345678' };
}

async function fuzzRoute(route, fixture, seed) {
  const { shop } = fixture;
  const isOffice = route.url.startsWith('/office');
  const given = shop.bodies[route.name] ?? UPLOADS[route.url];
  const isForm =
    isOffice && route.method === 'POST' && !(given instanceof FormData);
  const example = isForm ? await getFormFields(route, fixture) : given;
  const cursor =
    route.schema?.querystring?.shape?.cursor &&
    (await shop.owner.get(`${pathIn(shop, route)}?limit=1`)).body.nextCursor;
  const client = isOffice ? shop.office : shop.owner;

  const property = fc.asyncProperty(
    fc.noBias(requestsFor(route, { ...fixture, example, cursor })),
    async ({ path, body, headers }) => {
      const response = await client.send(route.method, path, body, {
        'csrf-token': shop.office.csrfToken,
        ...headers,
      });
      if (response.status >= 500) {
        throw new Error(
          server.logLines.find(line =>
            line.includes(response.headers.get('x-request-id')),
          ),
        );
      }
      if (response.status >= 400 && typeof response.body === 'object') {
        errorBodySchema.parse(response.body);
      }
    },
  );
  const hasManyParts =
    /^\/(vehicles|leads)/.test(route.url) && (route.schema.body || cursor);
  await fc.assert(property, {
    seed,
    numRuns: RUNS * (hasManyParts ? 5 : 1),
    timeout: 30_000,
    endOnFailure: true,
  });
}

test(
  'no request to any route causes a server error or a hang',
  async () => {
    const routes = (await listRoutes(server.context)).filter(
      ({ url }) => url !== '/live',
    );
    const failures = [];
    let { seed } = fc.readConfigureGlobal();
    let fixture;
    for (const route of routes) {
      fixture ??= await createFixture();
      await fuzzRoute(route, fixture, seed++).catch(({ message, cause }) =>
        failures.push(`${route.name}: ${message.slice(0, 1_000)}\n${cause}`),
      );
      fixture = INVALIDATES_FIXTURE.test(route.name) ? undefined : fixture;
    }
    expect(routes.length).toBeGreaterThan(60);
    expect(failures).toEqual([]);
  },
  RUNS * 30_000,
);
