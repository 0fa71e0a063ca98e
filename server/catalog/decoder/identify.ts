import { possibleModelYears } from '@lotlight/domain/vin';
import { makesForVin } from '@lotlight/domain/wmi';
import { modelsOf, type Model } from './models';
import { covers, matchPatterns, type Match, type Schema } from './patterns';

export interface Identity {
  vin: string;
  year: number | null;
  make: string | null;
  models: Model[];
  match: Match;
}

/** Year, make and model, given the schemas of the VIN's WMI. */
export function identify(vin: string, schemas: Schema[]): Identity {
  const readings = possibleModelYears(vin).map(year => {
    const match = matchPatterns(
      vin,
      schemas.filter(schema => covers(schema, year)),
    );
    return { year, match, models: modelsOf(match.facts, year) };
  });
  const reading = readings.find(({ models }) => models.length > 0) ?? {
    year: readings[0]?.year ?? null,
    match: { facts: {}, filing: [] },
    models: [],
  };
  const [firstMake = null, ...otherMakes] = reading.models[0]
    ? [reading.models[0].make]
    : makesForVin(vin);
  return { vin, ...reading, make: otherMakes.length === 0 ? firstMake : null };
}
