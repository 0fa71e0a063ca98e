import { Client } from 'pg';
import { todayIn } from '@lotlight/domain/calendar';
import { VEHICLE_SORTS, vehicleQuerySchema } from '@lotlight/domain/vehicle';
import { sampleCars } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { readDashboard } from '../../dashboard/read';
import { READ_SETTINGS } from '../../db/reader';
import { readHistory } from '../history';
import { listVehicles } from '../list';
import { countsQuery, vehicleQuery } from '../read';
import { stockLot } from './lot';

const LOT = 4_000;

const server = serverForTests();

const LISTS = [
  ...VEHICLE_SORTS.map(sort => ({ sort })),
  { status: 'removed' },
  { status: 'pending', sort: 'priceHigh' },
  { age: 'over-90' },
  ...['e', 'honda', '2016 honda civ red tan', '100731', 'zq', 'honda ford'].map(
    q => ({ q }),
  ),
];

function readsBy(read, { id: dealershipId, timeZone }, id) {
  const member = { dealershipId, timeZone, permissions: { workLeads: true } };
  const page = async query =>
    JSON.parse(
      await listVehicles(
        read,
        member,
        vehicleQuerySchema.parse({ limit: 10, ...query }),
      ),
    );
  const twoPages = async query =>
    page({ ...query, cursor: (await page(query)).nextCursor ?? '' });
  return Object.entries({
    ...Object.fromEntries(
      LISTS.map(query => [JSON.stringify(query), () => twoPages(query)]),
    ),
    counts: () => read(countsQuery(member)),
    vehicle: () => read(vehicleQuery({ dealershipId, id })),
    history: () => readHistory(read, { dealershipId, id }, { limit: 10 }),
    dashboard: () => readDashboard(read, member, '30d', todayIn(timeZone)),
  });
}

test.each([1, 20, 300])(
  'no read goes through a large lot, though it was planned for %i cars',
  async few => {
    const client = new Client(server.environment.DATABASE_URL);
    await client.connect();
    const read = async query => (await client.query(query)).rows;
    const rowsRead = async () =>
      (
        await read(`
        select sum(pg_stat_get_xact_tuples_returned(oid))::integer as count
        from pg_class where relnamespace = 'public'::regnamespace`)
      )[0].count;

    await client.query('truncate vehicles, lot_totals cascade');
    const dealership = await server.addDealership();
    const cars = sampleCars(LOT);
    const [{ id }] = await stockLot(server.db, dealership, cars.splice(0, few));
    const reads = readsBy(read, dealership, id);
    const heavy = [];
    try {
      await client.query(
        'alter table vehicles set (autovacuum_enabled = off); analyze vehicles',
      );
      await client.query(`set ${READ_SETTINGS.join('; set ')}`);
      for (const [, run] of reads) {
        await run();
      }
      await stockLot(server.db, dealership, cars);

      await client.query('begin');
      for (const [name, run] of reads) {
        const before = await rowsRead();
        await run();
        const rows = (await rowsRead()) - before;
        if (rows > LOT / 4) {
          heavy.push([name, rows]);
        }
      }
      expect(await rowsRead()).toBeGreaterThan(0);
    } finally {
      await client.end();
    }
    expect(heavy).toEqual([]);
  },
  120_000,
);
