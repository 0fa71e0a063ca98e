import fc from 'fast-check';
import { sql } from 'kysely';
import { dayOf, todayIn } from '@lotlight/domain/calendar';
import { dashboardSchema, periodDays } from '@lotlight/domain/dashboard';
import { AGE_BANDS } from '@lotlight/domain/vehicle';
import { vehicleFilter } from '@lotlight/domain/vehicleList';
import { anyCar, sampleCars } from '../../../test/support/cars';
import { eventually } from '../../../test/support/eventually';
import { serverForTests } from '../../../test/support/testServer';
import {
  holdOpen,
  importerAt,
  listAll,
  stockLot,
} from '../../vehicles/__tests__/lot';
import { addVehicles } from '../../vehicles/save';
import { readDashboard } from '../read';

const server = serverForTests();
let owner;
beforeEach(async () => {
  owner = await server.addMember();
});

const dashboardOf = async (member, period = 'today') =>
  dashboardSchema
    .strict()
    .parse((await member.get(`/dashboard?period=${period}`)).body);

async function dashboardOn(today, period, timeZone = 'America/Chicago') {
  const member = {
    dealershipId: owner.dealership.id,
    timeZone,
    permissions: { workLeads: true },
  };
  return JSON.parse(
    await readDashboard(server.context.read, member, period, today),
  );
}

const soldOnArrival = at => ({
  year: 2016,
  make: 'Honda',
  model: 'Fit',
  priceCents: 100,
  mileage: 0,
  status: 'sold',
  createdAt: at,
  soldAt: at,
});

const insertLeads = leads =>
  server.db
    .insertInto('leads')
    .values(
      leads.map(lead => ({
        dealershipId: owner.dealership.id,
        buyerName: 'Dana',
        ...lead,
      })),
    )
    .execute();

test("a car priced 20,000 and sold at 19,500 raises today's tiles by 1 and 19,500", async () => {
  const car = await owner.addVehicle({ priceCents: 2_000_000 });
  await (await server.addMember()).addVehicle();
  expect(await dashboardOf(owner)).toMatchObject({
    vehiclesAdded: 1,
    vehiclesSold: 0,
    soldValueCents: 0,
  });

  await owner.patch(`/vehicles/${car.id}`, {
    status: 'sold',
    soldPriceCents: 1_950_000,
  });

  expect(await dashboardOf(owner)).toMatchObject({
    vehiclesSold: 1,
    soldValueCents: 1_950_000,
    salesPerDay: [{ date: todayIn('America/Chicago'), count: 1 }],
  });
});

test.each([
  ['23-hour', '2025-03-09', '2025-03-09T06:00:00Z', '2025-03-10T05:00:00Z'],
  ['25-hour', '2025-11-02', '2025-11-02T05:00:00Z', '2025-11-03T06:00:00Z'],
])(
  'a %s day counts from its first millisecond to its last',
  async (_, day, start, end) => {
    const instants = [start, end]
      .flatMap(edge => [Date.parse(edge) - 1, Date.parse(edge)])
      .map(time => new Date(time).toISOString());
    await stockLot(server.db, owner.dealership, instants.map(soldOnArrival));
    await insertLeads(instants.map(createdAt => ({ createdAt })));

    expect(await dashboardOn(day, 'today')).toMatchObject({
      newLeads: 2,
      vehiclesAdded: 2,
      vehiclesSold: 2,
      soldValueCents: 200,
    });
    const week = await dashboardOn(day, '7d');
    expect(week.salesPerDay.map(({ count }) => count)).toEqual([
      0, 0, 0, 0, 0, 1, 2,
    ]);
  },
);

test('a new time zone moves sales to their new days, also those being saved', async () => {
  const evening = soldOnArrival('2025-06-02T01:00:00Z');
  await stockLot(server.db, owner.dealership, [evening]);
  const commit = await holdOpen(server.db, trx =>
    addVehicles(trx, importerAt(owner.dealership), [evening]),
  );

  const moving = server.db
    .updateTable('dealerships')
    .set({ timeZone: 'Asia/Tokyo' })
    .where('id', '=', owner.dealership.id)
    .execute();
  await eventually(async () => {
    const waiting = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(
      server.db,
    );
    expect(waiting.rows).toHaveLength(1);
  }).finally(commit);
  await moving;

  const week = await dashboardOn('2025-06-02', '7d', 'Asia/Tokyo');
  expect(week.salesPerDay.slice(-2).map(({ count }) => count)).toEqual([0, 2]);
});

test('after many simultaneous changes, every total equals a count of the cars', async () => {
  const cars = await stockLot(server.db, owner.dealership, sampleCars(40));
  const steps = fc.sample(
    fc.noBias(fc.tuple(fc.constantFrom(...cars), anyCar, fc.nat(40))),
    150,
  );
  const responses = await Promise.all(
    steps.map(([{ id }, { status, priceCents, inStockOn }, days]) => {
      if (days % 8 === 0) {
        return days % 16
          ? owner.delete(`/vehicles/${id}`)
          : owner.post(`/vehicles/${id}/restore`);
      }
      const soldAt =
        status === 'sold'
          ? new Date(Date.now() - days * 86_400_000)
          : undefined;
      return owner.patch(`/vehicles/${id}`, {
        status,
        priceCents,
        inStockOn,
        soldAt,
      });
    }),
  );
  expect(
    responses.filter(({ status }) => ![200, 409].includes(status)),
  ).toEqual([]);

  const { timeZone } = owner.dealership;
  const today = todayIn(timeZone);
  const days = periodDays('30d', today);
  const lot = await listAll(owner, {});
  const soldOn = dates =>
    lot.filter(
      car => car.soldAt && dates.includes(dayOf(car.soldAt, timeZone)),
    );
  const sum = (list, field) =>
    list.reduce((total, car) => total + car[field], 0);
  const countOf = status => lot.filter(car => car.status === status).length;
  expect(await dashboardOf(owner, '30d')).toMatchObject({
    vehiclesAdded: lot.length,
    vehiclesSold: soldOn(days).length,
    soldValueCents: sum(soldOn(days), 'soldPriceCents'),
    salesPerDay: days.map(date => ({ date, count: soldOn([date]).length })),
    stockByAge: AGE_BANDS.map(band => {
      const stock = lot.filter(vehicleFilter({ age: band }, today));
      return {
        band,
        count: stock.length,
        valueCents: sum(stock, 'priceCents'),
      };
    }),
  });
  expect((await owner.get('/vehicles/counts')).body).toEqual({
    available: countOf('available'),
    pending: countOf('pending'),
    sold: countOf('sold'),
    removed: cars.length - lot.length,
  });
});

test("the median response is over the period's answered leads; waiting ones count whenever they came", async () => {
  const createdAt = '2025-06-02T15:00:00Z';
  await insertLeads([
    ...['15:01:00', '15:02:00', '15:05:01', '23:00:00'].map(time => ({
      createdAt,
      firstResponseAt: `2025-06-02T${time}Z`,
    })),
    { createdAt, waitingSince: createdAt },
    {
      createdAt: '2025-01-01T00:00:00Z',
      waitingSince: createdAt,
      firstResponseAt: createdAt,
    },
  ]);

  expect(await dashboardOn('2025-06-02', '30d')).toMatchObject({
    newLeads: 5,
    medianResponseSeconds: 211,
    leadsWaiting: 2,
  });
  expect(
    (await dashboardOn('2025-06-03', 'today')).medianResponseSeconds,
  ).toBeNull();
});

test('the ten latest activities show, but nothing of a lead without workLeads', async () => {
  const lead = await owner.addLead({ buyerName: 'Dana Whitlock' });
  for (let note = 1; note <= 11; note++) {
    await owner.post(`/leads/${lead.id}/activities`, {
      type: 'note',
      text: `${note}`,
    });
  }
  await owner.addLead();
  await owner.addVehicle();
  const bookkeeper = await server.addMember('manager', {
    dealership: owner.dealership,
    permissions: { workLeads: false },
  });

  const { recentActivity } = await dashboardOf(owner);
  expect(recentActivity).toHaveLength(10);
  expect(recentActivity[1]).toMatchObject({
    leadId: lead.id,
    text: '11',
    buyerName: 'Dana Whitlock',
    userName: owner.user.displayName,
  });
  expect(await dashboardOf(bookkeeper)).toMatchObject({
    vehiclesAdded: 1,
    newLeads: 0,
    leadsWaiting: 0,
    medianResponseSeconds: null,
    recentActivity: [],
  });
});
