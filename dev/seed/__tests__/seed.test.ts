import { isValidVin } from '@lotlight/domain/vin';
import { seed } from '..';
import { createClient } from '../../../test/support/client';
import { serverForTests } from '../../../test/support/testServer';
import { PASSWORD } from '../logins';

const server = serverForTests();
let sales;

beforeAll(async () => {
  await seed(server.context);
  const login = await server.anonymous.post('/auth/login', {
    email: 'sales@lotlight.test',
    password: PASSWORD,
  });
  const authorization = `Bearer ${login.body.sessionToken}`;
  const { body } = await server.anonymous.get('/me/memberships', {
    authorization,
  });
  sales = createClient(server.url, {
    authorization,
    'x-dealership-id': body.items[0].dealership.id,
  });
}, 180_000);

test('stocks cars with photos, whose VINs decode as what they are', async () => {
  const { items } = (await sales.get('/vehicles?limit=100')).body;
  expect(items.length).toBeGreaterThan(40);
  for (const { vin, year, make, coverPath } of items) {
    expect(isValidVin(vin)).toBe(true);
    expect((await sales.get(`/vin/${vin}/specs`)).body).toMatchObject({
      year,
      make,
    });
    expect((await sales.get(coverPath)).status).toBe(200);
  }
});

test('spreads leads and sales over the last month', async () => {
  const week = (await sales.get('/dashboard?period=7d')).body;
  const month = (await sales.get('/dashboard?period=30d')).body;
  for (const figure of ['newLeads', 'vehiclesAdded', 'vehiclesSold']) {
    expect(week[figure]).toBeGreaterThan(0);
    expect(month[figure]).toBeGreaterThan(week[figure]);
  }
  expect(Date.parse(month.recentActivity[0].at)).toBeLessThan(Date.now());
});
