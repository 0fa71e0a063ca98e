import { SPEC_KEYS } from '@lotlight/domain/vehicle';
import type { VinOption } from '@lotlight/domain/vinSpecs';
import { possibleBuilds, type Build } from './builds';
import { candidatesOf, type Candidates } from './candidates';
import { cluesOf } from './clues';
import { withoutBoost } from './engines';
import type { Identity } from './identify';
import { trimsOf } from './trims';
import { distinct, only, transmissionKind } from './vocabulary';

/** A model and trim that the VIN allows, before its specs are settled. */
export interface Variant {
  model: string;
  trim: string;
  candidates: Candidates;
}

export function variantsOf(identity: Identity, builds: Build[]): Variant[] {
  const { vin, year, models, match } = identity;
  if (year === null) {
    return [];
  }
  return models.flatMap(model =>
    trimsOf(match.facts, model).map(trim => {
      const clues = cluesOf({ vin, year, model, trim }, match);
      const possible = possibleBuilds(builds, model, trim.name, clues);
      return {
        model: model.name,
        trim: trim.name,
        candidates: candidatesOf(clues, possible),
      };
    }),
  );
}

/** More than this many are no quicker to read through than to type. */
const MOST_CHOICES = 6;

/** The one value, or what several have in common: "Automatic", "2.0L I4". */
const common = (names: string[], generalise: (name: string) => string) =>
  only(names) ?? only(distinct(names.map(generalise)));

export function toOption({ model, trim, candidates }: Variant): VinOption {
  const open = SPEC_KEYS.filter(
    key => candidates[key].length > 1 && candidates[key].length <= MOST_CHOICES,
  );
  return {
    model,
    trim,
    specs: {
      body: only(candidates.body),
      engine: common(candidates.engine, withoutBoost),
      fuel: only(candidates.fuel),
      transmission: common(candidates.transmission, transmissionKind),
      drive: only(candidates.drive),
      doors: only(candidates.doors),
      seats: only(candidates.seats),
    },
    choices: Object.fromEntries(open.map(key => [key, candidates[key]])),
  };
}
