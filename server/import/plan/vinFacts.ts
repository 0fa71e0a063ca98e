import { SPEC_KEYS, type Specs } from '@lotlight/domain/vehicle';
import { possibleModelYears } from '@lotlight/domain/vin';
import { settledSpecs, type VinSpecs } from '@lotlight/domain/vinSpecs';
import { distinct, only } from '../../catalog/decoder/vocabulary';
import { squash } from '../cells/names';
import type { RowValues } from '../rows/readCar';

type Value = string | number | null | undefined;
type Agreement = (inFile: string, inTables: string) => boolean;

const equal: Agreement = (a, b) => a === b;

/** "F150 SuperCrew" and "F-150" are one model under two names. */
const shareAName: Agreement = (a, b) => {
  const holds = (name: string, other: string) =>
    other.split(' ').some(word => squash(name).includes(squash(word)));
  return holds(a, b) || holds(b, a);
};

/** Compares only the part that both state, such as an engine's litres. */
const sameIn =
  (...parts: RegExp[]): Agreement =>
  (a, b) =>
    parts.every(part => {
      const [inA, inB] = [a, b].map(text => part.exec(text)?.[0].toLowerCase());
      return !inA || !inB || inA === inB;
    });

/** Two wordings agree unless they fall into different ones of these kinds. */
const sameKind =
  (...kinds: RegExp[]): Agreement =>
  (a, b) => {
    const [ofA, ofB] = [a, b].map(text => kinds.find(kind => kind.test(text)));
    return !ofA || !ofB || ofA === ofB;
  };

const AGREEMENTS: Record<keyof Specs, Agreement> = {
  body: sameKind(
    /convertible/i,
    /pickup|truck|cab/i,
    /van/i,
    /suv|wagon|hatch/i,
    /sedan/i,
    /coupe/i,
  ),
  engine: sameIn(/\d\.\d(?= ?l)/i, /(?<=\b[vihw]-?)\d+\b|\d+(?=.cyl)/i),
  fuel: sameKind(/diesel/i, /gas|flex|hybrid/i, /electric/i),
  transmission: sameKind(/auto|cvt|variable|clutch/i, /manual/i),
  drive: sameKind(/[a4]wd/i, /[fr2]wd/i),
  // Some count a hatch as a door.
  doors: (a, b) => Math.abs(Number(a) - Number(b)) <= 1,
  seats: equal,
};

export const isCylindersOnly = (engine = '') => /^\d+-Cylinder$/.test(engine);

/** The tables know capitals that no rule does: "I3" is an i3. */
function modelName(written: string | undefined, models: string[]) {
  const spelled = models.find(
    name => /[a-z]/.test(name) && name.toLowerCase() === written?.toLowerCase(),
  );
  return spelled ?? written ?? only(models) ?? undefined;
}

/** Fills a row's gaps from its VIN. Where the two disagree, the file wins. */
export function completeFromVin(values: RowValues, decoded: VinSpecs) {
  const models = distinct(decoded.options.map(option => option.model));
  const known = settledSpecs(decoded, values.trim);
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
