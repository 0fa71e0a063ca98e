import { Client } from 'pg';
import { eventually } from '../../support/eventually';

/** Locks a car's row, which stops a change to it halfway through its transaction. */
export async function holdCar(databaseUrl, car) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from vehicles where id = $1 for update', [car.id]);
  return {
    untilWaitedFor: () =>
      eventually(async () => {
        const { rowCount } = await client.query(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
        expect(rowCount).toBeGreaterThan(0);
      }),
    release: () => client.end(),
  };
}
