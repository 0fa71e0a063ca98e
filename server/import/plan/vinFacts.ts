import { SPEC_KEYS, type Specs } from '@lotlight/domain/vehicle';
import { possibleModelYears } from '@lotlight/domain/vin';
import { settledSpecs, type VinSpecs } from '@lotlight/domain/vinSpecs';
import { decodeVins } from '../../catalog/decodeVins';
import { distinct, only } from '../../catalog/decoder/vocabulary';
import type { Db } from '../../db/connect';
import { inBatches, mapInTurns } from '../pace';
import type { Essentials, RowValues } from '../rows/readCar';
import { AGREEMENTS, shareAName, type Agreement } from './agreement';

type Value = string | number | null | undefined;

/** What the tables say of a VIN, whichever of its trims is right. */
export interface VinFacts extends Pick<VinSpecs, 'year' | 'make'> {
  models: string[];
  specs: Specs;
}

/** Whole answers are large, so only this many are held at a time. */
const VINS_AT_ONCE = 100;

export async function lookUpVins(db: Db, cars: Essentials[]) {
  const trims = new Map(
    cars.flatMap(({ vin, trim }) => (vin ? [[vin, trim]] : [])),
  );
  // By year code, then maker, so that a batch needs few of the tables' rows.
  const vins = [...trims.keys()]
    .sort()
    .sort((a, b) => a.charCodeAt(9) - b.charCodeAt(9));
  const facts = new Map<string, VinFacts>();
  for (const batch of inBatches(vins, VINS_AT_ONCE)) {
    await mapInTurns(await decodeVins(db, batch), ([vin, decoded]) =>
      facts.set(vin, {
        year: decoded.year,
        make: decoded.make,
        models: distinct(decoded.options.map(option => option.model)),
        specs: settledSpecs(decoded, trims.get(vin)),
      }),
    );
  }
  return facts;
}

export const isCylindersOnly = (engine = '') => /^\d+-Cylinder$/.test(engine);

/** The tables know capitals that no rule does: "I3" is an i3. */
function modelName(written: string | undefined, models: string[]) {
  const spelled = models.find(
    name => /[a-z]/.test(name) && name.toLowerCase() === written?.toLowerCase(),
  );
  return spelled ?? written ?? only(models) ?? undefined;
}

/** Fills a row's gaps from its VIN. Where the two disagree, the file wins. */
export function completeFromVin(values: RowValues, decoded: VinFacts) {
  const { models, specs: known } = decoded;
  const notes: string[] = [];

  function compare(
    name: string,
    inFile: Value,
    inTables: Value,
    agree: Agreement,
  ) {
    if (inFile && inTables && !agree(String(inFile), String(inTables))) {
      notes.push(
        `The VIN says the ${name} is ${inTables}; the file's ${inFile} is kept`,
      );
    }
  }
  // Year codes repeat, and only a model that the tables know settles the cycle.
  const years =
    models.length > 0 && decoded.year
      ? [decoded.year]
      : possibleModelYears(values.vin ?? '');
  compare('year', values.year, years.join(' or '), year =>
    years.includes(Number(year)),
  );
  compare('make', values.make, decoded.make, shareAName);
  compare('model', values.model, models.join(' or '), written =>
    models.some(name =>
      shareAName(`${written} ${values.trim ?? ''}`.trim(), name),
    ),
  );
  for (const key of SPEC_KEYS) {
    compare(
      key.replace(/s$/, ' count'),
      values.specs[key],
      known[key],
      AGREEMENTS[key],
    );
  }

  const specs = Object.fromEntries(
    SPEC_KEYS.map(key => [key, values.specs[key] ?? known[key] ?? undefined]),
  );
  const { engine = '' } = values.specs;
  if (
    known.engine &&
    isCylindersOnly(engine) &&
    AGREEMENTS.engine(engine, known.engine)
  ) {
    specs.engine = known.engine;
  }
  return {
    notes,
    values: {
      ...values,
      model: modelName(values.model, models),
      year: values.year ?? only(years) ?? undefined,
      make: values.make ?? decoded.make ?? undefined,
      specs: { ...values.specs, ...specs },
    },
  };
}
