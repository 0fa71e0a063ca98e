import fc from 'fast-check';
import { todayIn } from '@lotlight/domain/calendar';
import { AGE_BANDS, VEHICLE_SORTS } from '@lotlight/domain/vehicle';
import {
  compareVehicles,
  summaryOf,
  vehicleFilter,
} from '@lotlight/domain/vehicleList';
import { sampleCars } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { holdOpen, idsOf, listAll, stockLot } from './lot';

const server = serverForTests();

// Large enough for searches to use their index, unless a status narrows them.
describe('a lot of 1,600 cars', () => {
  let owner;
  let cars;
  beforeAll(async () => {
    owner = await server.addMember();
    cars = await stockLot(server.db, owner.dealership, sampleCars(1_600));
    for (const index of [0, 1, 2, 3, 4]) {
      cars[index] = (await owner.delete(`/vehicles/${cars[index].id}`)).body;
    }
    await stockLot(server.db, await server.addDealership(), sampleCars(50));
  });

  test("every list equals what the app's own rules make of the same cars", async () => {
    const fragment = fc
      .tuple(
        fc.constantFrom(...cars),
        fc.constantFrom(
          ...'year make model trim exteriorColor vin stockNumber'.split(' '),
        ),
        fc.constantFrom(0, 0, 0, 1, 11, 15),
        fc.integer({ min: 1, max: 17 }),
      )
      .map(([car, field, start, length]) =>
        String(car[field]).substr(start, length),
      );
    const anyQuery = fc.record({
      q: fc.array(fragment, { maxLength: 3 }).map(words => words.join(' ')),
      sort: fc.constantFrom(...VEHICLE_SORTS),
      status: fc.constantFrom('', '', '', 'available', 'sold', 'removed'),
      age: fc.constantFrom('', '', '', '', ...AGE_BANDS),
    });
    const today = todayIn(owner.dealership.timeZone);
    await fc.assert(
      fc.asyncProperty(anyQuery, async query => {
        const expected = cars
          .filter(vehicleFilter(query, today))
          .sort(compareVehicles(query.sort));
        const limit = Math.min(500, Math.ceil((expected.length + 1) / 3));
        expect(await listAll(owner, { ...query, limit })).toEqual(
          expected.map(summaryOf),
        );
      }),
      { numRuns: 150 },
    );
  }, 120_000);

  test('the last six characters of a VIN find that car alone', async () => {
    const found = await listAll(owner, { q: cars[123].vin.slice(-6) });
    expect(idsOf(found)).toEqual([cars[123].id]);
  });

  test('the marks of LIKE and of text search are only punctuation', async () => {
    const plain = await listAll(owner, { q: 'honda civ' });
    const marked = await listAll(owner, { q: "%hon_da' & !(civ\\:*" });
    expect(plain).not.toEqual([]);
    expect(marked).toEqual(plain);
  });

  test('a tampered cursor is refused or harmless', async () => {
    const { nextCursor } = (await owner.get('/vehicles')).body;
    const position = JSON.parse(Buffer.from(nextCursor, 'base64url'));
    const nearMiss = fc.constantFrom(
      ...[
        '0:0:',
        '9:5:',
        '5:9:9',
        '5:9:7,6',
        '5:9:4',
        '4294967296:4294967299:',
      ],
      ...['0000-01-01T00:00:00.000Z', '2026-02-30', 2 ** 31, '\0'],
    );
    await fc.assert(
      fc.asyncProperty(
        fc.nat(position.length),
        fc.oneof(nearMiss, nearMiss, fc.jsonValue()),
        async (index, value) => {
          const tampered = Object.assign([...position], { [index]: value });
          const cursor = Buffer.from(JSON.stringify(tampered));
          const { status } = await owner.get(
            `/vehicles?cursor=${cursor.toString('base64url')}`,
          );
          expect([200, 400]).toContain(status);
        },
      ),
      { numRuns: 300 },
    );
    const resorted = await owner.get(
      `/vehicles?sort=priceLow&cursor=${nextCursor}`,
    );
    expect(resorted.body.fields.cursor).toMatch(/another sort order/);
  }, 120_000);
});

describe('paging under writes', () => {
  const EXTREMES = [
    { priceCents: 1, mileage: 1, inStockOn: '2001-01-01' },
    { priceCents: 900_000_000, mileage: 900_000 },
  ];

  test.each(
    VEHICLE_SORTS.flatMap(sort => [
      [sort, ''],
      [sort, '201'],
    ]),
  )(
    'by %s, searching "%s", neither skips nor repeats a car',
    async (sort, q) => {
      const owner = await server.addMember();
      const cars = await stockLot(server.db, owner.dealership, sampleCars(24));
      const inStockOn = todayIn(owner.dealership.timeZone);
      let turn = 0;
      const move = car =>
        owner.patch(`/vehicles/${car.id}`, {
          inStockOn,
          ...EXTREMES[turn % 2],
        });

      const listed = await listAll(owner, { sort, q, limit: 5 }, async seen => {
        turn += 1;
        await move(seen[turn]);
        await move(cars.find(car => !idsOf(seen).includes(car.id)) ?? seen[0]);
        await owner.addVehicle();
        await owner.delete(`/vehicles/${seen.at(-1).id}`);
      });

      expect(new Set(idsOf(listed)).size).toBe(listed.length);
      expect(idsOf(listed)).toEqual(expect.arrayContaining(idsOf(cars)));
    },
  );

  test('a change that was under way during the first page moves no car past the reader', async () => {
    const owner = await server.addMember();
    const cars = [];
    for (const priceCents of [100, 200, 300]) {
      cars.push(await owner.addVehicle({ priceCents }));
    }
    const commit = await holdOpen(server.db, trx =>
      trx
        .updateTable('vehicles')
        .set({ priceCents: 1 })
        .where('id', '=', cars[2].id)
        .execute(),
    );

    const listed = await listAll(owner, { sort: 'priceLow', limit: 2 }, commit);

    expect(listed.map(car => car.priceCents)).toEqual([100, 200, 1]);
    const afresh = await listAll(owner, { sort: 'priceLow', limit: 2 });
    expect(afresh.map(car => car.priceCents)).toEqual([1, 100, 200]);
  });
});
