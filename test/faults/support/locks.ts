import { Client } from 'pg';
import { eventually } from '../../support/eventually';

/** Locks a vehicle's row, which blocks a change to it in mid-transaction. */
export async function lockVehicleRow(databaseUrl, vehicle) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from vehicles where id = $1 for update', [
    vehicle.id,
  ]);
  return {
    /** Resolves once `expectedCount` connections to this database wait for a lock. */
    waitForBlockedQueries: (expectedCount = 1) =>
      eventually(async () => {
        await client.query('select pg_stat_clear_snapshot()');
        const { rowCount } = await client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        expect(rowCount).toBeGreaterThanOrEqual(expectedCount);
      }),
    release: () => client.end(),
  };
}
