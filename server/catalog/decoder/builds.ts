import { doorsNamedIn, type Clues } from './clues';
import type { Model } from './models';
import { namesakesOf } from './namesakes';
import { distinct, preferring, type Drive, type Fuel } from './vocabulary';

/** One engine, transmission and drive in which the EPA tested a model. */
export interface Build {
  year: number;
  make: string;
  model: string;
  baseModel: string;
  body: string | null;
  litres: number | null;
  cylinders: number | null;
  boost: 'Turbo' | 'Supercharged' | null;
  fuel: Fuel;
  transmission: string | null;
  drives: Drive[];
}

/** The builds' values, unless one of the builds leaves it open. */
export function across<T>(
  builds: Build[],
  read: (build: Build) => T | null | undefined,
) {
  const values = builds.map(read).filter(value => value != null);
  return values.length === builds.length ? distinct(values) : [];
}

/** Makers round 2,953 cc to 2.9 litres or to 3.0. */
const LITRES_TOLERANCE = 0.11;

const isElectrified = (fuel?: Fuel) => /Hybrid|Electric/.test(fuel ?? '');

function fuelFits({ fuel }: Build, clues: Clues): boolean {
  switch (clues.fuel) {
    case undefined:
    case 'Hybrid':
      return true;
    case 'Gasoline':
    case 'Flex Fuel':
      return /Gasoline|Flex|Hybrid/.test(fuel);
    case 'Electric':
    case 'Plug-in Hybrid':
      return isElectrified(fuel);
    default:
      return fuel === clues.fuel;
  }
}

const litresOff = (build: Build, { litres }: Clues) =>
  litres ? Math.abs((build.litres ?? 0) - litres) : 0;

const engineFits = (build: Build, clues: Clues) =>
  litresOff(build, clues) < LITRES_TOLERANCE &&
  (!clues.cylinders || build.cylinders === clues.cylinders) &&
  fuelFits(build, clues);

/** Weaker evidence, which chooses among builds but never rules out all. */
const PREFERENCES: ((build: Build, clues: Clues) => boolean)[] = [
  (build, clues) => litresOff(build, clues) < 0.051,
  (build, { fuel, notHybrid }) =>
    isElectrified(fuel)
      ? isElectrified(build.fuel)
      : !(notHybrid && isElectrified(build.fuel)),
  (build, { fuel }) => fuel !== 'Plug-in Hybrid' || build.fuel === fuel,
  (build, { fuel }) => fuel !== 'Flex Fuel' || !isElectrified(build.fuel),
  (build, { drives }) => drives.some(drive => build.drives.includes(drive)),
  (build, { turbo }) => turbo === (build.boost === 'Turbo'),
  (build, { doors }) =>
    (doorsNamedIn(build.model) ?? doors) === doors || !doors,
  (build, { body }) => {
    const named = /Convertible|Wagon|Coupe/.exec(build.model)?.[0];
    return !body || !named || named === body;
  },
];

/** The builds, out of a make's for one year, that this car can be. */
export function possibleBuilds(
  builds: Build[],
  model: Model,
  trim: string,
  clues: Clues,
): Build[] {
  // The EPA tests few heavy trucks, and their light namesakes are no guide.
  const heavy = /[2-5]500|HD$|Chassis/.exec(model.name)?.[0];
  const fits = (build: Build) =>
    engineFits(build, clues) && (!heavy || build.model.includes(heavy));
  return PREFERENCES.reduce(
    (left, prefers) => preferring(left, build => prefers(build, clues)),
    namesakesOf(builds, model, trim, fits),
  );
}
