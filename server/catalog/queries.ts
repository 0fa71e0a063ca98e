import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Build } from './decoder/builds';

/** The schemas of some WMIs that cover any of some years. */
export const findSchemas = (db: Db, wmis: string[], years: number[]) =>
  db
    .selectFrom('vinSchemaSpans')
    .innerJoin('vinSchemas', 'id', 'schemaId')
    .select(['wmi', 'firstYear', 'lastYear', 'patterns'])
    .where(sql<boolean>`wmi = any(${wmis})`)
    .where(
      sql<boolean>`exists (
        select from unnest(${years}::int[]) as wanted
        where wanted between first_year and coalesce(last_year, wanted))`,
    )
    .execute();

export const findBuilds = (db: Db, makes: string[], years: number[]) =>
  db
    .selectFrom('epaBuilds')
    .selectAll()
    .where(sql<boolean>`make = any(${makes}) and year = any(${years})`)
    .execute();

export function replaceBuilds(db: Db, builds: Build[]) {
  return db.transaction().execute(async trx => {
    await sql`lock epa_builds in exclusive mode`.execute(trx);
    await trx.deleteFrom('epaBuilds').execute();
    await sql`
      insert into epa_builds
      select build->>'make', (build->>'year')::int, json_agg(build)
      from json_array_elements(${JSON.stringify(builds)}) as build
      group by 1, 2`.execute(trx);
  });
}

const SIBLINGS_CONSULTED = 20;

/** A dealership's latest cars whose VINs describe the same model and year. */
export function findSiblings(db: Db, dealershipId: string, vin: string) {
  const descriptor = vin.slice(0, 8);
  return (
    db
      .selectFrom('vehicles')
      .select(['make', 'model', 'trim', 'specs'])
      .where('dealershipId', '=', dealershipId)
      .where('removedAt', 'is', null)
      // The range is for the index, which LIKE cannot use in most collations.
      .where(eb => eb.between('vin', descriptor, descriptor.padEnd(17, 'Z')))
      .where('vin', 'like', `${descriptor}_${vin[9]}%`)
      .orderBy('createdAt', 'desc')
      .limit(SIBLINGS_CONSULTED)
      .execute()
  );
}
