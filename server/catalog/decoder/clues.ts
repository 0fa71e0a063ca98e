import { readMakerCodes } from './makerCodes';
import type { Model } from './models';
import type { Facts, Match } from './patterns';
import type { Trim } from './trims';
import {
  distinct,
  FOUR_DRIVEN,
  translate,
  TWO_DRIVEN,
  type Drive,
  type Fuel,
  type Glossary,
} from './vocabulary';

/** What the VIN itself tells of one trim, in dealers' words. */
export interface Clues {
  /** Year, make and model. */
  title: string;
  body?: string;
  doors?: number;
  litres?: number;
  cylinders?: number;
  layout?: string;
  turbo?: boolean;
  fuel?: Fuel;
  /** The maker marks its hybrids, and has not marked this car. */
  notHybrid: boolean;
  /** Empty when the VIN says nothing of the drive. */
  drives: Drive[];
  /** "Manual" or "Automatic". */
  gearbox?: string;
}

const BODIES: Glossary<string> = [
  [/Pickup|\(SUT\)/, 'Pickup'],
  [/\((SUV|CUV)\)/, 'SUV'],
  [/^Sedan/, 'Sedan'],
  [/^Hatchback/, 'Hatchback'],
  [/^Convertible|^Roadster/, 'Convertible'],
  [/Chassis Cab/, 'Chassis Cab'],
  [/Cutaway/, 'Cutaway'],
  [/Chassis$|Glider/, 'Chassis'],
  [/^Bus/, 'Bus'],
  [/^Step Van/, 'Step Van'],
  [/^Truck-Tractor/, 'Tractor'],
  [/^Incomplete/, ''],
];

const LAYOUTS: Glossary<string> = [
  [/^V/, 'V'],
  [/^In-Line/, 'I'],
  [/boxer/, 'H'],
  [/^W/, 'W'],
  [/^Rotary/, 'Rotary'],
];

const HYBRID = /(?<!mild[ -])hybrid|\bF?HEV\b|\b\d{3}h\b/i;
const PLUG_IN = /plug-?in|\bPHEV\b|\b(Energi|4xe)\b/i;

const FUELS: Glossary<Fuel> = [
  [/Hydrogen|Fuel Cell/, 'Hydrogen'],
  [/Electric.*(Gasoline|Flex)|(Gasoline|Flex).*Electric/, 'Hybrid'],
  [/^Diesel/, 'Diesel'],
  [/^Electric/, 'Electric'],
  [/Flexible|thanol/, 'Flex Fuel'],
  [/Gasoline/, 'Gasoline'],
  [/Natural Gas/, 'Natural Gas'],
  [/propane/, 'Propane'],
];

const DRIVE_WORDS: Glossary<Drive[]> = [
  [/AWD\b|All[ -]Wheel|quattro|4Motion|ALL4/i, ['AWD']],
  [/xDrive|\b\d{3}L?x[ie]|4-?MATIC|[ -]4-?M\b/i, ['AWD']],
  [/\b(4WD|4x4)\b/i, FOUR_DRIVEN],
  [/\b(2WD|4x2)\b|sDrive/i, TWO_DRIVEN],
  [/\bFWD\b/i, ['FWD']],
  [/\bRWD\b|eDrive\d/i, ['RWD']],
];

const DOOR_WORDS: Glossary<number> = [
  [/(Crew|Mega|Double) Cab|SuperCrew|\b[45][ -]?(Door|Dr)/i, 4],
  [/(Regular|Single) Cab|\b2[ -]?(Door|Dr)/i, 2],
];

export const doorsNamedIn = (text: string) => translate(DOOR_WORDS, text);

const numberIn = (values?: string[]) => Number(values?.[0]) || undefined;

function fuelOf(facts: Facts, names: string): Fuel | undefined {
  const words = [names, facts.engineModel?.[0], facts.engineNotes?.[0]].join(
    ' ',
  );
  if (PLUG_IN.test(words)) {
    return 'Plug-in Hybrid';
  }
  return HYBRID.test(words)
    ? 'Hybrid'
    : translate(FUELS, [facts.fuel?.[0], facts.secondFuel?.[0]].join(' '));
}

const drivesNamedIn = (text: string) =>
  distinct(
    DRIVE_WORDS.flatMap(([words, drives]) => (words.test(text) ? drives : [])),
  );

export function cluesOf(
  car: { vin: string; year: number; model: Model; trim: Trim },
  match: Match,
): Clues {
  const { facts, filing } = match;
  const names = `${facts.model?.[0]} ${car.trim.filedText}`;
  const [filedBody] = facts.body ?? [];
  const body = (translate(BODIES, filedBody) ?? filedBody) || undefined;
  const cc = numberIn(facts.cc);
  const coded = readMakerCodes(car.vin, car.year, car.model);
  const doors =
    doorsNamedIn(coded) ?? numberIn(facts.doors) ?? doorsNamedIn(names);
  const drives = drivesNamedIn(names);
  return {
    title: `${car.year} ${car.model.make} ${car.model.name}`,
    body: body === 'Sedan' && doors === 2 ? 'Coupe' : body,
    // Some makers count the tailgate; dealers do not.
    doors: doors === 5 ? 4 : doors,
    litres: numberIn(facts.litres) ?? (cc && cc / 1000),
    cylinders: numberIn(facts.cylinders),
    layout: translate(LAYOUTS, facts.layout?.[0]),
    turbo: facts.turbo && facts.turbo[0] === 'Yes',
    fuel: fuelOf(facts, names),
    notHybrid: filing.some(([, element, value]) =>
      element === 'fuel' || element === 'secondFuel'
        ? value === 'Electric'
        : element === 'trim' && HYBRID.test(value),
    ),
    drives: drives.length > 0 ? drives : drivesNamedIn(coded),
    gearbox: /Manual|Automatic/.exec(coded)?.[0],
  };
}
