import { sql } from 'kysely';
import { sampleCars, vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { addVehicles } from '../save';
import { holdOpen, importerAt, listAll, stockLot } from './lot';

const server = serverForTests();
let owner;
let manager;
beforeEach(async () => {
  owner = await server.addMember();
  manager = await server.addMember('manager', { dealership: owner.dealership });
});

const CAR = {
  year: 2019,
  make: 'Dodge',
  model: 'Durango',
  priceCents: 2_000_000,
  mileage: 10,
};

const atOnce = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const byStatus = responses => responses.toSorted((a, b) => a.status - b.status);

async function patchTogether(mine, theirs) {
  const path = `/vehicles/${(await owner.addVehicle(CAR)).id}`;
  const [first, second] = byStatus(
    await Promise.all([owner.patch(path, mine), manager.patch(path, theirs)]),
  );
  return {
    first,
    second,
    saved: (await owner.get(path)).body,
    history: (await owner.get(`${path}/history`)).body.items,
  };
}

test.each(['', 'T77'])(
  'twenty requests for one VIN, with stock number "%s", give one car and nineteen links to it',
  async stockNumber => {
    const [made, ...refused] = byStatus(
      await atOnce(20, () =>
        owner.post('/vehicles', { ...CAR, stockNumber, vin: vinEnding(1) }),
      ),
    );

    expect(made.status).toBe(201);
    expect(refused).toMatchObject(
      Array(19).fill({
        status: 409,
        body: { code: 'duplicate_vin', vehicleId: made.body.id },
      }),
    );
    expect(await listAll(owner, {})).toHaveLength(1);
  },
);

test('assigned stock numbers never collide, by hand or by import', async () => {
  const file = [...Array(10).fill(CAR), { ...CAR, stockNumber: 'b1002' }];
  await stockLot(server.db, owner.dealership, file);
  await Promise.all([
    atOnce(20, () => owner.addVehicle()),
    atOnce(3, () => stockLot(server.db, owner.dealership, Array(10).fill(CAR))),
  ]);

  const numbers = (await listAll(owner, {})).map(car =>
    car.stockNumber.toUpperCase(),
  );
  expect(new Set(numbers).size).toBe(61);
});

test('one typed stock number goes to one of the cars that ask for it together', async () => {
  const responses = await atOnce(6, () =>
    owner.post('/vehicles', { ...CAR, stockNumber: 'T1' }),
  );
  expect(byStatus(responses).map(({ status }) => status)).toEqual([
    201, 409, 409, 409, 409, 409,
  ]);
});

test('two people who change different fields or specs both succeed', async () => {
  const { second, saved } = await patchTogether(
    {
      priceCents: 5,
      specs: { doors: 4 },
      base: { priceCents: CAR.priceCents, specs: { doors: null } },
    },
    {
      mileage: 11,
      specs: { seats: 7 },
      base: { mileage: 10, specs: { seats: null } },
    },
  );

  expect(second.status).toBe(200);
  expect(saved).toMatchObject({
    priceCents: 5,
    mileage: 11,
    specs: { doors: 4, seats: 7 },
  });
});

test("on one field, the second person is shown the first one's value", async () => {
  const base = { priceCents: CAR.priceCents };
  const { first, second, saved } = await patchTogether(
    { priceCents: 5, base },
    { priceCents: 6, base },
  );

  expect(saved).toEqual(first.body);
  expect(second.body).toMatchObject({
    code: 'edit_conflict',
    current: { priceCents: saved.priceCents },
  });
});

test.each([
  ['at one price', { status: 'available' }, 1_900_000],
  ['with no base', undefined, 1_800_000],
])(
  'of two people who sell one car %s, the second is told',
  async (_, base, soldPriceCents) => {
    const { first, second, saved, history } = await patchTogether(
      { status: 'sold', soldPriceCents: 1_900_000, base },
      { status: 'sold', soldPriceCents, base },
    );

    expect(saved).toEqual(first.body);
    expect(second.body).toMatchObject({
      code: 'edit_conflict',
      current: { status: 'sold', soldPriceCents: saved.soldPriceCents },
    });
    expect(history.map(event => event.type)).toEqual(['status', 'created']);
  },
);

test('a change whose history cannot be written is not made', async () => {
  const car = await owner.addVehicle();
  await sql`alter table vehicle_events add check (to_value <> 666) not valid`.execute(
    server.db,
  );

  const { status } = await owner.patch(`/vehicles/${car.id}`, {
    priceCents: 666,
    status: 'sold',
  });

  expect(status).toBe(500);
  expect((await owner.get(`/vehicles/${car.id}`)).body).toEqual(car);
  expect((await owner.get('/vehicles/counts')).body.sold).toBe(0);
});

test('a create that is repeated with its key, even at once, takes effect once', async () => {
  const send = (member, key) =>
    member.post('/vehicles', CAR, { 'idempotency-key': key });

  const [first, ...repeats] = await atOnce(10, () => send(owner, 'one'));

  expect(repeats).toMatchObject(
    Array(9).fill({ status: 201, body: first.body }),
  );
  await send(owner, 'two');
  await send(manager, 'one');
  expect(await listAll(owner, {})).toHaveLength(3);
});

test('an import under way holds up neither a new car nor a sale', async () => {
  const car = await owner.addVehicle();
  const commit = await holdOpen(server.db, trx =>
    addVehicles(
      trx,
      importerAt(owner.dealership),
      sampleCars(40).map(row => ({ ...row, status: 'available' })),
    ),
  );

  await owner.addVehicle();
  await owner.patch(`/vehicles/${car.id}`, { status: 'sold' });
  const during = await owner.get('/vehicles/counts');
  await commit();

  expect(during.body).toMatchObject({ available: 1, sold: 1 });
  expect((await owner.get('/vehicles/counts')).body).toMatchObject({
    available: 41,
    sold: 1,
  });
});
