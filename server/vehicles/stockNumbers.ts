import { sql } from 'kysely';
import type { Db } from '../db/connect';

/** Imports count in a series of their own, so that adding a car never waits for one. */
const letterFor = (imported: boolean) => (imported ? 'B' : 'A');

export interface Series {
  dealershipId: string;
  imported: boolean;
}

/** Makes other writers of the series wait for `trx`. */
export async function lockSeries(trx: Db, { dealershipId, imported }: Series) {
  const letter = letterFor(imported);
  await trx
    .insertInto('stockSeries')
    .values({ dealershipId, letter })
    .onConflict(conflict =>
      conflict.columns(['dealershipId', 'letter']).doUpdateSet({ letter }),
    )
    .execute();
}

/** The next numbers that no car of the dealership has, and that are not among `reserved`. */
export async function assignStockNumbers(
  trx: Db,
  series: Series,
  count: number,
  reserved: string[],
): Promise<string[]> {
  if (count === 0) {
    return [];
  }
  const { dealershipId } = series;
  const letter = letterFor(series.imported);
  await lockSeries(trx, series);
  // One statement reads and advances the series, because calls in `trx` can overlap.
  const { rows } = await sql<{ number: number }>`
    with recursive candidates (number) as (
      select last_number + 1 from stock_series
      where dealership_id = ${dealershipId} and letter = ${letter}
      union all select number + 1 from candidates
    ), free as (
      select number from candidates
      where ${letter}::text || number <> all (${reserved.map(taken => taken.toUpperCase())})
        and (
          select id from vehicles
          where dealership_id = ${dealershipId} and upper(stock_number) = ${letter}::text || number
          limit 1
        ) is null
      limit ${count}
    ), advanced as (
      update stock_series set last_number = (select max(number) from free)
      where dealership_id = ${dealershipId} and letter = ${letter}
    )
    select number from free order by number`.execute(trx);
  return rows.map(({ number }) => letter + number);
}
