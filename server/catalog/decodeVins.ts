import { wmiOf } from '@lotlight/domain/vin';
import type { VinSpecs } from '@lotlight/domain/vinSpecs';
import type { Db } from '../db/connect';
import { identify, yearsToConsult } from './decoder/identify';
import { makeKey } from './decoder/namesakes';
import { toOption, variantsOf } from './decoder/options';
import { withSiblings } from './decoder/siblings';
import { distinct, only } from './decoder/vocabulary';
import { findBuilds, findSchemas, findSiblings } from './queries';

async function readTables(db: Db, vins: string[]) {
  const schemas = await findSchemas(
    db,
    distinct(vins.map(wmiOf)),
    distinct(vins.flatMap(yearsToConsult)),
  );
  const cars = vins.map(vin => {
    const wmi = wmiOf(vin);
    return identify(
      vin,
      schemas.filter(schema => schema.wmi === wmi),
    );
  });
  const lineups = await findBuilds(
    db,
    distinct(cars.map(car => makeKey(car.make ?? ''))),
    distinct(cars.flatMap(car => car.year ?? [])),
  );
  return cars.map(car => {
    const make = makeKey(car.make ?? '');
    const lineup = lineups.find(
      row => row.make === make && row.year === car.year,
    );
    return { ...car, variants: variantsOf(car, lineup?.builds ?? []) };
  });
}

/** What the tables and a dealership's earlier cars say of one valid VIN. */
export async function decodeVin(
  db: Db,
  dealershipId: string,
  vin: string,
): Promise<VinSpecs> {
  const [[car], siblings] = await Promise.all([
    readTables(db, [vin]),
    findSiblings(db, dealershipId, vin),
  ]);
  return {
    year: car?.year ?? null,
    make: car?.make ?? only(distinct(siblings.map(({ make }) => make))),
    options: withSiblings(car?.variants ?? [], siblings).map(toOption),
  };
}

/** Decodes valid VINs from the catalog tables. Similar VINs share their schemas. */
export async function decodeVins(
  db: Db,
  vins: string[],
): Promise<Map<string, VinSpecs>> {
  const cars = await readTables(db, vins);
  return new Map(
    cars.map(({ vin, year, make, variants }) => [
      vin,
      { year, make, options: variants.map(toOption) },
    ]),
  );
}
