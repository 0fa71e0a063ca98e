import { possibleModelYears } from '@lotlight/domain/vin';
import { makesForVin } from '@lotlight/domain/wmi';
import { badgeOf } from './makes';
import { modelsOf, type Model } from './models';
import {
  covers,
  matchPatterns,
  type Element,
  type Match,
  type Schema,
} from './patterns';
import { only } from './vocabulary';

export interface Identity {
  vin: string;
  year: number | null;
  make: string | null;
  models: Model[];
  match: Match;
}

/** The model years whose schemas `identify` needs. */
export const yearsToConsult = (vin: string) =>
  possibleModelYears(vin).flatMap(year => [year - 1, year, year + 1]);

// A schema has thousands of patterns, and the VINs of a batch share it.
const makesBySchema = new WeakMap<Schema, string[]>();

/** The make of each model in `schema`. */
function getMakes(schema: Schema): string[] {
  const cachedMakes = makesBySchema.get(schema);
  if (cachedMakes) {
    return cachedMakes;
  }
  const getValues = (name: Element) =>
    schema.patterns
      .filter(([, element]) => element === name)
      .map(([, , value]) => value);
  const parentMakes = getValues('make');
  const makes = getValues('model').map((model, index) =>
    badgeOf(parentMakes[index] ?? '', model, Infinity),
  );
  makesBySchema.set(schema, makes);
  return makes;
}

/** Year, make and model, given the schemas of the VIN's WMI. */
export function identify(vin: string, schemas: Schema[]): Identity {
  const inForce = (year: number) =>
    schemas.filter(schema => covers(schema, year));
  const read = (year: number) => {
    const match = matchPatterns(vin, inForce(year));
    const models = modelsOf(match.facts, year);
    return (
      models[0] && { make: models[0].make, name: models[0].name, models, match }
    );
  };
  const unknown = { vin, models: [], match: { facts: {}, filing: [] } };

  const years = possibleModelYears(vin);
  for (const year of years) {
    const exact = read(year);
    const before = exact ?? read(year - 1);
    // The same car in the years on either side means a gap in the filings.
    if (before && (exact || before.name === read(year + 1)?.name)) {
      return { vin, year, ...before };
    }
    // Last year's codes tell the year and make, but makers reuse model codes.
    if (before && year === years[0]) {
      return { ...unknown, year, make: before.make };
    }
  }
  const [year = null] = years;
  const makes = makesForVin(vin);
  const hasModelsInYear = (make: string) =>
    inForce(year ?? 0).some(schema => getMakes(schema).includes(make));
  return {
    ...unknown,
    year,
    make: only(makes) ?? only(makes.filter(hasModelsInYear)),
  };
}
