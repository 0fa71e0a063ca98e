import { dashboardSchema } from '@lotlight/domain/dashboard';
import { vehicleSchema } from '@lotlight/domain/vehicle';
import { summaryOf } from '@lotlight/domain/vehicleList';
import { drawCar } from '../../../dev/seed/pictures';
import { describeBothApis, refusal } from './bothApis';

const VIN = '1C4RDJDG2KC812376';

describeBothApis(api => {
  let owner;
  beforeEach(async () => {
    owner = await api.addMember('owner');
  });
  const read = async path => (await owner.get(path)).body;

  test('fills in a new car, and names the fields that are wrong', async () => {
    const car = await owner.addVehicle({
      vin: VIN.toLowerCase(),
      specs: { doors: 4 },
    });
    expect(vehicleSchema.strict().parse(car)).toMatchObject({
      vin: VIN,
      status: 'available',
      stockNumber: expect.stringMatching(/\d/),
      specs: { doors: 4, body: null },
      createdBy: owner.user.id,
    });
    const { status, body } = await owner.post('/vehicles', {
      year: 2016,
      make: 'Kia',
      model: ' ',
      priceCents: -1,
      mileage: 0,
    });
    expect([status, ...Object.keys(body.fields)]).toEqual([
      400,
      'model',
      'priceCents',
    ]);
  });

  test('leads to the car that has a VIN or stock number already', async () => {
    const { id } = await owner.addVehicle({ vin: VIN, stockNumber: 'A1' });
    const path = `/vehicles/${(await owner.addVehicle()).id}`;
    expect(await owner.patch(path, { vin: VIN })).toMatchObject(
      refusal(409, 'duplicate_vin', { vehicleId: id }),
    );
    expect(await owner.patch(path, { stockNumber: 'a1' })).toMatchObject(
      refusal(409, 'duplicate_stock_number', { vehicleId: id }),
    );
  });

  test('makes one car of a repeated request', async () => {
    const send = () =>
      owner.post(
        '/vehicles',
        { year: 2016, make: 'Kia', model: 'Soul', priceCents: 0, mileage: 0 },
        { 'idempotency-key': 'k' },
      );
    const first = await send();
    expect(await send()).toMatchObject({ status: 201, body: first.body });
    expect((await read('/vehicles')).items).toHaveLength(1);
  });

  test('searches, sorts and pages', async () => {
    const dodge = await owner.addVehicle({
      vin: VIN,
      make: 'Dodge',
      model: 'Durango',
      priceCents: 300,
    });
    const silver = await owner.addVehicle({
      exteriorColor: 'Silver',
      priceCents: 100,
    });
    const plain = await owner.addVehicle({ priceCents: 200 });
    expect((await read('/vehicles?q=812376')).items).toEqual([
      summaryOf(dodge),
    ]);
    expect(
      (await read('/vehicles?q=silver+crv&status=&cursor=')).items,
    ).toEqual([summaryOf(silver)]);

    const first = await read('/vehicles?sort=priceLow&limit=2');
    expect(first.items).toEqual([silver, plain].map(summaryOf));
    expect(
      await read(`/vehicles?sort=priceLow&limit=2&cursor=${first.nextCursor}`),
    ).toEqual({
      items: [summaryOf(dodge)],
      nextCursor: null,
    });
  });

  test("shows the other person's value in a conflict", async () => {
    const path = `/vehicles/${(await owner.addVehicle({ mileage: 1 })).id}`;
    await owner.patch(path, { mileage: 2 });
    expect(
      await owner.patch(path, { mileage: 3, base: { mileage: 1 } }),
    ).toMatchObject(refusal(409, 'edit_conflict', { current: { mileage: 2 } }));
  });

  test('counts a sale until its car is removed', async () => {
    const path = `/vehicles/${(await owner.addVehicle()).id}`;
    await owner.addVehicle({ priceCents: 700, inStockOn: '2020-01-01' });
    await owner.patch(path, { status: 'sold', soldPriceCents: 1_950_000 });
    expect((await read(`${path}/history`)).items).toMatchObject([
      {
        type: 'status',
        fromStatus: 'available',
        toStatus: 'sold',
        userName: 'Robin Vega',
      },
      { type: 'created' },
    ]);
    const week = dashboardSchema.parse(await read('/dashboard?period=7d'));
    expect(week).toMatchObject({
      vehiclesAdded: 2,
      vehiclesSold: 1,
      soldValueCents: 1_950_000,
    });
    expect(week.salesPerDay.map(({ count }) => count)).toEqual([
      0, 0, 0, 0, 0, 0, 1,
    ]);
    expect(week.stockByAge.map(({ valueCents }) => valueCents)).toEqual([
      0, 0, 0, 700,
    ]);

    await owner.delete(path);
    expect(await read('/dashboard')).toMatchObject({
      vehiclesAdded: 1,
      soldValueCents: 0,
    });
    expect(await read('/vehicles/counts')).toEqual({
      available: 1,
      pending: 0,
      sold: 0,
      removed: 1,
    });
    expect((await owner.post(`${path}/restore`, {})).body).toMatchObject({
      status: 'sold',
      removedAt: null,
    });
  });

  test('adds, reorders and deletes photos', async () => {
    const path = `/vehicles/${(await owner.addVehicle()).id}/photos`;
    const form = new FormData();
    form.append(
      'photo',
      new Blob([await drawCar('SUV', 'Red', 'side')]),
      'car.jpg',
    );
    await owner.post(path, form);
    const [first, second] = (await owner.post(path, form)).body.photoPaths;
    expect(
      (await owner.put(path, { photoPaths: [second] })).body.photoPaths,
    ).toEqual([second, first]);
    expect((await owner.delete(second)).body.photoPaths).toEqual([first]);
  });

  test('offers no options for an unknown VIN, and refuses a wrong one', async () => {
    expect(await read('/vin/11111111111111111/specs')).toEqual({
      year: 2001,
      make: null,
      options: [],
    });
    expect(await owner.get('/vin/1C4RDJDG3KC812376/specs')).toMatchObject(
      refusal(400, 'invalid'),
    );
  });
});
