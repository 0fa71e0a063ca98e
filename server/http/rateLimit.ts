import { sql } from 'kysely';
import { Refusal } from '@lotlight/domain/errors';
import type { Rate } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';
import { digest } from '../secrets';

export class RateRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    super('too_many', `Too many tries. Try again in ${wait}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Counts one use of `key`, in PostgreSQL so that every instance shares the count. */
export async function spendRate(db: Db, key: string, rate: Rate) {
  const isOpen = sql`rate_windows.ends_at > now()`;
  const { count, secondsLeft } = await db
    .insertInto('rateWindows')
    .values({
      key: digest(key),
      count: 1,
      endsAt: sql`now() + make_interval(secs => ${rate.seconds})`,
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOpen} then rate_windows.count + 1 else 1 end`,
        endsAt: sql`case when ${isOpen} then rate_windows.ends_at else excluded.ends_at end`,
      }),
    )
    .returning([
      'count',
      sql<number>`ceil(extract(epoch from ends_at - now()))`.as('secondsLeft'),
    ])
    .executeTakeFirstOrThrow();
  if (count > rate.count) {
    throw new RateRefusal(secondsLeft);
  }
}

export async function pruneRateWindows(db: Db) {
  await db
    .deleteFrom('rateWindows')
    .where('endsAt', '<', sql<string>`now()`)
    .execute();
}
