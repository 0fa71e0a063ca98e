import fc from 'fast-check';
import { Refusal } from '../errors';
import { VEHICLE_STATUSES } from '../vehicle';
import { patchVehicle } from '../vehicleChange';
import { CLOCK, makeCar } from './car';

const SALE = { soldPriceCents: 1_950_000, soldAt: '2026-03-01T18:00:00.000Z' };
const available = makeCar({ specs: { body: 'SUV', doors: 4 } });
const sold = makeCar({ status: 'sold', ...SALE });

const patch = (car, changes) => patchVehicle(car, changes, CLOCK);

function refusalOf(car, changes) {
  try {
    patch(car, changes);
    return undefined;
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return error.body;
  }
}

test("a new car is in stock from the dealership's today, with blanks and repeats tidied", () => {
  const car = makeCar({
    chassisNumber: '',
    stockNumber: '',
    trim: undefined,
    specs: { fuel: '', doors: undefined },
    features: ['Sunroof', 'sunroof'],
  });
  expect(car).toMatchObject({
    inStockOn: '2026-03-09',
    chassisNumber: null,
    stockNumber: 'A1001',
    trim: '',
    specs: { fuel: null, doors: null },
    features: ['Sunroof'],
  });
});

describe('a sale', () => {
  test('is made now at the asking price, unless told otherwise', () => {
    expect(
      patch(available, { status: 'sold', priceCents: 7 }).vehicle,
    ).toMatchObject({
      soldPriceCents: 7,
      soldAt: CLOCK.now,
    });
    expect(
      patch(available, {
        status: 'sold',
        soldPriceCents: 0,
        soldAt: '2026-03-01T12:00:00-06:00',
      }).vehicle,
    ).toMatchObject({ soldPriceCents: 0, soldAt: SALE.soldAt });
  });

  test('keeps its date and price when the car is edited', () => {
    expect(
      patch(sold, { status: 'sold', priceCents: 1 }).vehicle,
    ).toMatchObject(SALE);
  });

  test('can be corrected, on the record', () => {
    expect(patch(sold, { soldPriceCents: 5 }).events).toMatchObject([
      { type: 'sale', fromValue: 1_950_000, toValue: 5, soldAt: SALE.soldAt },
    ]);
  });

  test('is never in the future, though a phone may run a little fast', () => {
    const { vehicle } = patch(sold, { soldAt: '2026-03-10T03:32:00Z' });
    expect(vehicle.soldAt).toBe(CLOCK.now);
    expect(
      refusalOf(sold, { soldAt: '2026-03-10T04:30:00Z' }).fields,
    ).toHaveProperty('soldAt');
  });

  test('needs the status', () => {
    expect(refusalOf(available, { soldPriceCents: 0 }).fields).toHaveProperty(
      'soldPriceCents',
    );
  });

  test.each([
    { base: { status: 'available' } },
    { soldPriceCents: SALE.soldPriceCents, base: { status: 'pending' } },
    { soldPriceCents: 1 },
  ])('is not made twice: %j', second => {
    expect(refusalOf(sold, { status: 'sold', ...second })).toMatchObject({
      code: 'edit_conflict',
      current: { status: 'sold', ...SALE },
    });
  });

  test('is replaced by someone who has seen it', () => {
    const base = { status: 'sold', ...SALE };
    const { vehicle } = patch(sold, {
      status: 'sold',
      soldPriceCents: 1,
      base,
    });
    expect(vehicle.soldPriceCents).toBe(1);
  });
});

describe('a change that crossed another', () => {
  test('is refused for the contested fields and specs only', () => {
    const refusal = refusalOf(available, {
      priceCents: 1,
      mileage: 2,
      specs: { body: 'Wagon', doors: 5 },
      base: { priceCents: 3, mileage: 48_208, specs: { body: null, doors: 4 } },
    });
    expect(refusal.current).toEqual({
      priceCents: 2_000_000,
      specs: { body: 'SUV' },
    });
  });

  test.each([
    { mileage: 1, base: { mileage: 48_208, priceCents: 3 } },
    { priceCents: 2_000_000, base: { priceCents: 3 } },
    { specs: { seats: 5 }, base: { specs: { seats: null, body: null } } },
  ])('passes when it overwrites nothing: %j', changes => {
    expect(refusalOf(available, changes)).toBeUndefined();
  });
});

test('after any changes a sale is whole or absent, and repeating one changes nothing', () => {
  const cents = fc.nat(3);
  const anyChanges = fc.record(
    {
      status: fc.constantFrom(...VEHICLE_STATUSES),
      priceCents: cents,
      soldPriceCents: fc.option(cents),
      soldAt: fc.constantFrom(null, SALE.soldAt, '2030-01-01T00:00:00Z'),
      trim: fc.constantFrom('EX', 'LX'),
      specs: fc.record({ doors: fc.constantFrom(2, null) }),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(anyChanges), steps => {
      let car = available;
      for (const changes of steps) {
        if (refusalOf(car, changes)) {
          continue;
        }
        const { vehicle, events } = patch(car, changes);
        const isSold = vehicle.status === 'sold';
        expect(vehicle.soldAt !== null).toBe(isSold);
        expect(vehicle.soldPriceCents !== null).toBe(isSold);
        expect(events.some(event => event.type === 'status')).toBe(
          vehicle.status !== car.status,
        );
        expect(patch(vehicle, changes)).toEqual({ vehicle, events: [] });
        car = vehicle;
      }
    }),
  );
});
