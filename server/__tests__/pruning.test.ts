import { LIMITS } from '@lotlight/domain/limits';
import { addTradingDealership } from '../../test/faults/support/trade';
import { signInToOffice } from '../../test/support/office';
import { serverForTests } from '../../test/support/testServer';
import { resetCodeJob } from '../auth/recovery';
import { GENERAL_JOBS, pruneJob } from '../jobs/tasks';
import { sweepPhotosJob } from '../photos/sweep';

const server = serverForTests();
const query = async text => (await server.context.pool.query(text)).rows;

/** Each table whose rows lapse, with the column that says when. */
const LAPSING = Object.entries({
  sessions: 'expires_at',
  spent_refresh_tokens: 'expires_at',
  office_sessions: 'expires_at',
  known_networks: 'expires_at',
  mailed_codes: 'expires_at',
  idempotency_keys: 'created_at',
  rate_windows: 'ends_at',
  intake_receipts: 'at',
  vehicle_moves: 'at',
  lead_moves: 'at',
});

const tablesInUse = () =>
  query(
    LAPSING.map(([table]) => `select '${table}' as name from ${table}`).join(
      ' union ',
    ),
  );

test('expired sessions, codes and keys are pruned, and live ones kept', async () => {
  const { owner, car } = await addTradingDealership(server);
  const { email } = owner.user;
  await owner.patch(`/vehicles/${car.id}`, { priceCents: 100 });
  await query('update leads set inquired_at = now()');
  await owner.post('/auth/refresh', owner.tokens);
  await signInToOffice(server.url, owner.user);
  await resetCodeJob.run(server.context, { email, askedAt: Date.now() });

  await pruneJob.run(server.context);
  expect(await tablesInUse()).toHaveLength(LAPSING.length);

  for (const [table, column] of LAPSING) {
    await query(
      `update ${table} set ${column} = ${column} - interval '${LIMITS.knownNetworkDays + 1} days'`,
    );
  }
  await pruneJob.run(server.context);
  expect(await tablesInUse()).toEqual([]);
});

test('a job that has used up its tries is pruned', async () => {
  await query(
    `select graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('hopeless')).id])`,
  );
  await query(`select graphile_worker.add_job('hopeful')`);
  await pruneJob.run(server.context);
  expect(
    await query(
      `select task_identifier as name from graphile_worker.jobs where task_identifier like 'hope%'`,
    ),
  ).toEqual([{ name: 'hopeful' }]);
});

test('pruning and sweeping are on the schedule', () => {
  expect(GENERAL_JOBS.jobs.filter(job => job.schedule)).toEqual(
    expect.arrayContaining([pruneJob, sweepPhotosJob]),
  );
});
