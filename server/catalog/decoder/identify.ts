import { possibleModelYears } from '@lotlight/domain/vin';
import { makesForVin } from '@lotlight/domain/wmi';
import { badgeOf } from './makes';
import { modelsOf, type Model } from './models';
import { covers, matchPatterns, type Match, type Schema } from './patterns';
import { only, preferring } from './vocabulary';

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

function buildsCarsOf(make: string, { patterns }: Schema): boolean {
  const filed = (wanted: string) =>
    patterns.flatMap(([, element, value]) => (element === wanted ? value : []));
  const makes = filed('make');
  return filed('model').some(
    (model, index) => badgeOf(makes[index] ?? '', model, Infinity) === make,
  );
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
  const makes = preferring(makesForVin(vin), make =>
    inForce(year ?? 0).some(schema => buildsCarsOf(make, schema)),
  );
  return { ...unknown, year, make: only(makes) };
}
