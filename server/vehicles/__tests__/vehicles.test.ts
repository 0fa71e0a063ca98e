import { todayIn } from '@lotlight/domain/calendar';
import {
  UNKNOWN_SPECS,
  vehicleEventSchema,
  vehicleSchema,
} from '@lotlight/domain/vehicle';
import { vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { idsOf, listAll } from './lot';

const server = serverForTests();
let owner;
beforeEach(async () => {
  owner = await server.addMember();
});

const historyOf = async car =>
  (await owner.get(`/vehicles/${car.id}/history`)).body.items;

test('five fields make a whole vehicle, which reads back the same', async () => {
  const car = await owner.addVehicle();

  expect(vehicleSchema.strict().parse(car)).toMatchObject({
    vin: null,
    stockNumber: 'A1001',
    status: 'available',
    specs: UNKNOWN_SPECS,
    inStockOn: todayIn(owner.dealership.timeZone),
    createdBy: owner.user.id,
  });
  expect((await owner.get(`/vehicles/${car.id}`)).body).toEqual(car);
});

test('every field can be corrected, and search follows', async () => {
  const car = await owner.addVehicle({ specs: { body: 'SUV', doors: 4 } });
  const changes = {
    vin: vinEnding(812376),
    chassisNumber: 'AY-CA 123',
    stockNumber: '00417',
    year: 1979,
    make: 'Citroën',
    model: 'Méhari',
    trim: '4x4 "Azur" \\ 🚙',
    features: ['Tow hitch, 2"', '{NULL}'],
    exteriorColor: 'Orange',
    interiorColor: 'Black',
    description: 'One owner.\n<b>Dry</b>',
    inStockOn: '2020-02-29',
  };

  const { body } = await owner.patch(`/vehicles/${car.id}`, {
    ...changes,
    specs: { doors: 2 },
  });

  expect(body).toMatchObject({ ...changes, specs: { body: 'SUV', doors: 2 } });
  expect((await owner.get(`/vehicles/${car.id}`)).body).toEqual(body);
  expect(idsOf(await listAll(owner, { q: 'mehari yca1' }))).toEqual([car.id]);
  expect(await listAll(owner, { q: 'honda' })).toEqual([]);
});

test('names that swell when folded for search still fit the indexes', async () => {
  const swelling = Array.from({ length: 120 }, (_, index) =>
    String.fromCharCode(0x3300 + ((index * 37) % 250)),
  ).join('');
  const number = swelling.slice(0, 40);
  const car = await owner.addVehicle({
    make: swelling,
    model: swelling.slice(1),
    trim: swelling.slice(2),
    stockNumber: number,
    chassisNumber: number,
  });
  expect(idsOf(await listAll(owner, { q: swelling[0] }))).toEqual([car.id]);
});

test('history tells who changed what, and keeps an unwound sale', async () => {
  const car = await owner.addVehicle();
  const path = `/vehicles/${car.id}`;
  await owner.patch(path, { priceCents: 1_990_000, mileage: 48_300 });
  const sale = {
    soldPriceCents: 1_950_000,
    soldAt: '2024-05-01T17:00:00.000Z',
  };
  await owner.patch(path, { status: 'sold', ...sale });
  const back = await owner.patch(path, { status: 'available' });
  await owner.patch(path, { status: 'available', mileage: 48_300 });

  expect(back.body).toMatchObject({ soldPriceCents: null, soldAt: null });
  const history = await historyOf(car);
  expect(vehicleEventSchema.strict().array().parse(history)).toMatchObject([
    { type: 'status', fromStatus: 'sold', toStatus: 'available', ...sale },
    { type: 'status', fromStatus: 'available', toStatus: 'sold', ...sale },
    { type: 'price', fromValue: 2_000_000, toValue: 1_990_000 },
    { type: 'mileage', fromValue: 48_208, toValue: 48_300 },
    { type: 'created', userName: owner.user.displayName, imported: false },
  ]);

  const first = (await owner.get(`${path}/history?limit=3`)).body;
  const rest = await owner.get(`${path}/history?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.body.items]).toEqual(history);
  expect(rest.body.nextCursor).toBeNull();
});

test('a removed car leaves the lists and counts until it is restored', async () => {
  const car = await owner.addVehicle();
  const counts = async () => (await owner.get('/vehicles/counts')).body;

  await owner.delete(`/vehicles/${car.id}`);
  await owner.delete(`/vehicles/${car.id}`);
  expect(await listAll(owner, {})).toEqual([]);
  expect(await counts()).toEqual({
    available: 0,
    pending: 0,
    sold: 0,
    removed: 1,
  });
  const edit = await owner.patch(`/vehicles/${car.id}`, { status: 'sold' });
  expect(edit.body.code).toBe('conflict');

  await owner.post(`/vehicles/${car.id}/restore`);
  expect(idsOf(await listAll(owner, {}))).toEqual([car.id]);
  expect(await counts()).toMatchObject({ available: 1, removed: 0 });
  expect((await historyOf(car)).map(event => event.type)).toEqual([
    'restored',
    'removed',
    'created',
  ]);
});

test('a VIN is held by one car of a dealership, whether added, edited or restored', async () => {
  const vin = vinEnding(1);
  const mistake = await owner.addVehicle({ vin });
  await owner.delete(`/vehicles/${mistake.id}`);
  const holder = await owner.addVehicle({ vin: ` ${vin.toLowerCase()} ` });
  await owner.patch(`/vehicles/${holder.id}`, { status: 'sold' });
  const other = await owner.addVehicle();

  const refused = [
    await owner.post('/vehicles', { ...other, stockNumber: '', vin }),
    await owner.patch(`/vehicles/${other.id}`, { vin }),
    await owner.post(`/vehicles/${mistake.id}/restore`),
  ];

  for (const response of refused) {
    expect(response).toMatchObject({
      status: 409,
      body: { code: 'duplicate_vin', vehicleId: holder.id },
    });
  }
  const elsewhere = await server.addMember();
  expect(await elsewhere.addVehicle({ vin })).toMatchObject({ vin });
});

test('a stock number is free again once its car is sold, but is never assigned again', async () => {
  const holder = await owner.addVehicle({ stockNumber: 'a1001' });
  const other = await owner.addVehicle();
  const renumber = () =>
    owner.patch(`/vehicles/${other.id}`, { stockNumber: 'A1001' });

  expect(other.stockNumber).toBe('A1002');
  expect((await renumber()).body).toMatchObject({
    code: 'duplicate_stock_number',
    vehicleId: holder.id,
  });
  await owner.patch(`/vehicles/${holder.id}`, { status: 'sold' });
  expect((await renumber()).status).toBe(200);
  expect((await owner.addVehicle()).stockNumber).toBe('A1003');
});

test.each([
  ['priceCents', 1_000_000_001],
  ['priceCents', -1],
  ['mileage', 2_000_001],
  ['mileage', 1.5],
  ['description', 'x'.repeat(4_001)],
  ['make', ' '],
  ['trim', 'a\0b'],
  ['vin', '1C4RDJDG3KC812376'],
  ['inStockOn', '2190-01-01'],
])('a bad %s is named, in a new car and in a change', async (field, value) => {
  const car = await owner.addVehicle();
  for (const { status, body } of [
    await owner.post('/vehicles', { ...car, stockNumber: '', [field]: value }),
    await owner.patch(`/vehicles/${car.id}`, { [field]: value }),
  ]) {
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
});

test("a salesperson only reads, and another dealership's owner finds nothing", async () => {
  const path = `/vehicles/${(await owner.addVehicle()).id}`;
  const statusesFor = async member =>
    [
      await member.get(path),
      await member.get(`${path}/history`),
      await member.patch(path, { mileage: 1 }),
      await member.delete(path),
      await member.post(`${path}/restore`),
    ].map(response => response.status);

  const { dealership } = owner;
  expect(
    await statusesFor(await server.addMember('sales', { dealership })),
  ).toEqual([200, 200, 403, 403, 403]);
  expect(await statusesFor(await server.addMember())).toEqual([
    404, 404, 404, 404, 404,
  ]);
});
