import type { SpecChoices } from '@lotlight/domain/vinSpecs';
import { across, type Build } from './builds';
import { doorsNamedIn, type Clues } from './clues';
import { enginesOf } from './engines';
import { distinct, transmissionKind, type Drive } from './vocabulary';

/** Per spec, every value that the data allows. One value settles it. */
export type Candidates = Required<SpecChoices>;

function bodies({ body }: Clues, builds: Build[]): string[] {
  const classes = across(builds, build => build.body);
  const [only] = classes.length === 1 ? classes : [];
  // Makers file minivans and SUVs under whichever class the law allows them.
  const isVague =
    (only === 'Minivan' && body !== 'Cargo Van') ||
    (only === 'SUV' && (body === 'Wagon' || body === 'Hatchback')) ||
    (only && body === 'Truck');
  return body && !isVague ? [body] : classes;
}

function fuels({ fuel, litres }: Clues, builds: Build[]): string[] {
  const tested = across(builds, build => build.fuel);
  if (tested.length === 0) {
    return fuel ? [fuel === 'Electric' && litres ? 'Hybrid' : fuel] : [];
  }
  // The EPA's file does not mark every flex-fuel engine; all burn gasoline.
  if (fuel === 'Flex Fuel') {
    return [fuel];
  }
  return tested.includes('Gasoline')
    ? tested.filter(name => name !== 'Flex Fuel')
    : tested;
}

function transmissions({ gearbox }: Clues, builds: Build[]): string[] {
  const tested = across(builds, build => build.transmission).filter(
    name => !gearbox || transmissionKind(name) === gearbox,
  );
  return tested.length === 0 && gearbox ? [gearbox] : tested;
}

const CAR_BODY = /Sedan|Coupe|Convertible|Hatchback|Wagon|Minivan/;
const TRUCK_BODY = /Pickup|Chassis|Cutaway|Truck/;

/** Sources say "4WD" or "2WD" loosely; the body tells which kind they mean. */
function byBody(drives: Drive[], body = ''): Drive[] {
  const both = (a: Drive, b: Drive) => drives.includes(a) && drives.includes(b);
  const isTruck = TRUCK_BODY.test(body);
  const excluded = [
    both('4WD', 'AWD') && CAR_BODY.test(body) && '4WD',
    both('4WD', 'AWD') && isTruck && 'AWD',
    both('FWD', 'RWD') && isTruck && 'FWD',
  ];
  return drives.filter(drive => !excluded.includes(drive));
}

function drivetrains(clues: Clues, builds: Build[], body?: string): Drive[] {
  const tested = distinct(builds.flatMap(build => byBody(build.drives, body)));
  if (clues.drives.length === 0) {
    return builds.every(build => build.drives.length > 0) ? tested : [];
  }
  const agreed = clues.drives.filter(drive => tested.includes(drive));
  const drives = agreed.length > 0 ? agreed : byBody(clues.drives, body);
  // With nothing finer to go by, the maker's own "4WD" stands.
  return drives.join() === '4WD,AWD' ? ['4WD'] : drives;
}

const DOORS_BY_BODY: Record<string, number[]> = {
  Sedan: [4],
  Wagon: [4],
  Coupe: [2],
  Convertible: [2],
  Hatchback: [2, 4],
  SUV: [4, 2],
  Pickup: [4, 2],
};

function doorCounts({ doors }: Clues, builds: Build[], body = ''): number[] {
  const named = doors
    ? [doors]
    : across(builds, build => doorsNamedIn(build.model));
  return named.length > 0 ? named : (DOORS_BY_BODY[body] ?? []);
}

export function candidatesOf(clues: Clues, builds: Build[]): Candidates {
  const body = bodies(clues, builds);
  const settledBody = body.length === 1 ? body[0] : undefined;
  return {
    body,
    engine: enginesOf(clues, builds),
    fuel: fuels(clues, builds),
    transmission: transmissions(clues, builds),
    drive: drivetrains(clues, builds, settledBody),
    doors: doorCounts(clues, builds, settledBody),
    seats: [],
  };
}
