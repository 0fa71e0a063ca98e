import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@lotlight/domain/limits';
import { sql } from 'kysely';
import { vinEnding } from '../../../test/support/cars';
import { eventually } from '../../../test/support/eventually';
import { serverForTests } from '../../../test/support/testServer';
import { deferPendingListMerge, mergePendingList } from '../../db/pendingList';
import { BATCH_SIZE, runPipeline } from '../plan/pipeline';
import { SHOWN_ROWS } from '../report';
import { addImporter } from './lot';

const ROWS = Array.from({ length: BATCH_SIZE * 3 }, (_, index) => ({
  VIN: vinEnding(index + 1),
  Stock: `S${String(index).padStart(4, '0')}`,
  Price: 20_000,
  Age: index % 7,
  Description: 'One owner',
}));
const REPRICED_ROWS = ROWS.map(row => ({ ...row, Price: 19_000 }));

const server = serverForTests();
let owner;

beforeEach(async () => {
  owner = await addImporter(server);
});

afterEach(() => jest.restoreAllMocks());

const queryRows = async text => (await server.context.pool.query(text)).rows;

test('an error while several batches are being saved rolls back all of them', async () => {
  const throwAfterHalf = fraction => {
    if (fraction > 0.5) {
      throw new Error('onProgress failed');
    }
  };
  await expect(owner.import(ROWS, throwAfterHalf)).rejects.toThrow(
    'onProgress failed',
  );
  expect(await owner.cars()).toEqual([]);
});

test('a failed pipeline rejects only after its other saves have finished', async () => {
  const rows = ROWS.map((_, index) => ({ row: index, values: {} }));
  let saveCount = 0;
  let isFirstSaveFinished = false;
  async function save() {
    saveCount += 1;
    if (saveCount > 1) {
      throw new Error('save failed');
    }
    await sleep(50);
    isFirstSaveFinished = true;
  }
  const pass = { db: server.db, trx: server.db, onRowsProcessed: jest.fn() };
  const stages = { getGroupKey: jest.fn(), plan: jest.fn(), save };

  await expect(runPipeline(pass, rows, stages)).rejects.toThrow('save failed');
  expect(isFirstSaveFinished).toBe(true);
});

test('notes past the limit are replaced by one warning', async () => {
  jest.replaceProperty(LIMITS, 'importNotes', 2);
  const unpricedRows = ROWS.slice(0, 5).map(row => ({
    ...row,
    Price: '',
    Miles: 1,
  }));
  const { notes, warnings } = await owner.preview(unpricedRows);
  expect(notes).toHaveLength(2);
  expect(warnings).toEqual([expect.stringContaining('of the notes')]);
});

test('the preview shows the first changed rows, in file order', async () => {
  await owner.import(ROWS);
  const unchangedCount = 100;
  const { shown } = await owner.preview([
    ...ROWS.slice(0, unchangedCount),
    ...REPRICED_ROWS.slice(unchangedCount),
  ]);
  const expectedRows = ROWS.slice(unchangedCount, unchangedCount + SHOWN_ROWS);
  expect(shown.updated.map(car => car.stockNumber)).toEqual(
    expectedRows.map(row => row.Stock),
  );
});

test('a repricing saves one changed description and keeps the others', async () => {
  await owner.import(ROWS);
  const rows = REPRICED_ROWS.with(3, {
    ...REPRICED_ROWS[3],
    Description: 'New tires',
  });
  await owner.import(rows);
  expect(await owner.cars()).toMatchObject(
    rows.map(row => ({ priceCents: 1_900_000, description: row.Description })),
  );
});

test('an edit that commits during the import is not overwritten', async () => {
  await owner.import(ROWS.slice(0, 1));
  let importing;
  await server.db.transaction().execute(async trx => {
    await trx
      .updateTable('vehicles')
      .set({ mileage: 123 })
      .where('dealershipId', '=', owner.dealership.id)
      .execute();
    importing = owner.import(REPRICED_ROWS.slice(0, 1));
    await eventually(async () => {
      const blockedSessions = await queryRows(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
      );
      expect(blockedSessions).toHaveLength(1);
    });
  });
  await importing;
  expect(await owner.cars()).toMatchObject([
    { mileage: 123, priceCents: 1_900_000 },
  ]);
});

test('a large import gives the planner statistics for its dealership', async () => {
  await owner.import(ROWS);
  const statistics = await queryRows(
    "select most_common_vals::text as ids from pg_stats where tablename = 'vehicles' and attname = 'dealership_id'",
  );
  expect(statistics).toEqual([
    { ids: expect.stringContaining(owner.dealership.id) },
  ]);
});

test("an import leaves the search index's pending list empty", async () => {
  await owner.import(ROWS);
  expect(
    await queryRows(
      "select gin_clean_pending_list('vehicles_search') as pages",
    ),
  ).toEqual([{ pages: 0 }]);
});

describe("the pending list's limit", () => {
  async function getLimit(db) {
    const { rows } =
      await sql`select current_setting('gin_pending_list_limit') as value`.execute(
        db,
      );
    return rows[0].value;
  }

  test('is raised only in the transaction that defers the merge', async () => {
    await server.db.transaction().execute(async trx => {
      await deferPendingListMerge(trx);
      expect(await getLimit(trx)).toBe('4MB');
    });
    expect(await getLimit(server.db)).toBe('128kB');
  });

  test('stays low for a role that may not merge on demand', async () => {
    await server.db.transaction().execute(async trx => {
      await sql`set local role pg_database_owner`.execute(trx);
      await deferPendingListMerge(trx);
      await mergePendingList(trx);
      expect(await getLimit(trx)).toBe('128kB');
    });
  });
});
