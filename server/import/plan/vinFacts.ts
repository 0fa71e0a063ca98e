import { SPEC_KEYS, type Specs } from '@lotlight/domain/vehicle';
import { possibleModelYears } from '@lotlight/domain/vin';
import { settledSpecs, type VinSpecs } from '@lotlight/domain/vinSpecs';
import { decodeVins } from '../../catalog/decodeVins';
import { distinct, only } from '../../catalog/decoder/vocabulary';
import type { Db } from '../../db/connect';
import { isMakeCode, squash } from '../cells/names';
import type { Essentials, RowValues } from '../rows/readCar';
import { AGREEMENTS, shareAName, type Agreement } from './agreement';

type Value = string | number | null | undefined;

/** What the tables say of a VIN, whichever of its trims is right. */
export interface VinFacts extends Pick<VinSpecs, 'year' | 'make'> {
  models: string[];
  specs: Specs;
}

export async function lookUpVins(db: Db, cars: Essentials[]) {
  const trims = new Map(
    cars.flatMap(({ vin, trim }) => (vin ? [[vin, trim]] : [])),
  );
  const facts = new Map<string, VinFacts>();
  for (const [vin, decoded] of await decodeVins(db, [...trims.keys()])) {
    facts.set(vin, {
      year: decoded.year,
      make: decoded.make,
      models: distinct(decoded.options.map(option => option.model)),
      specs: settledSpecs(decoded, trims.get(vin)),
    });
  }
  return facts;
}

export const isCylindersOnly = (engine = '') => /^\d+-Cylinder$/.test(engine);

/** Splits "Durango GT Plus" after the model name that the VIN decodes to. */
function splitTrim(modelAndTrim: string, decodedModels: string[]) {
  const words = modelAndTrim.split(' ');
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const model = words.slice(0, wordCount).join(' ');
    if (decodedModels.some(name => squash(name) === squash(model))) {
      return { model, trim: words.slice(wordCount).join(' ') };
    }
  }
  return { model: modelAndTrim, trim: undefined };
}

function resolveModelAndTrim(values: RowValues, decodedModels: string[]) {
  const { model, trim } =
    values.isModelFromTitle && values.model && !values.trim
      ? splitTrim(values.model, decodedModels)
      : values;
  // The VIN tables have capitalization that no rule derives: "I3" is an i3.
  const decodedSpelling = decodedModels.find(
    name => /[a-z]/.test(name) && name.toLowerCase() === model?.toLowerCase(),
  );
  return {
    model: decodedSpelling ?? model ?? only(decodedModels) ?? undefined,
    trim,
  };
}

const resolveMake = (
  fileMake: string | undefined,
  decodedMake: string | null,
) =>
  decodedMake && (!fileMake || isMakeCode(fileMake, decodedMake))
    ? decodedMake
    : fileMake;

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
  const make = resolveMake(values.make, decoded.make);
  compare('make', make, decoded.make, shareAName);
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
  const { model, trim } = resolveModelAndTrim(values, models);
  const resolvedValues = {
    year: values.year ?? only(years) ?? undefined,
    make,
    model,
    trim,
    specs: { ...values.specs, ...specs },
  };
  return { resolvedValues, notes };
}
