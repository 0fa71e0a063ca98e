import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import type { Build } from './decoder/builds';
import { makeKey } from './decoder/namesakes';
import {
  FOUR_DRIVEN,
  translate,
  TWO_DRIVEN,
  type Drive,
  type Fuel,
  type Glossary,
} from './decoder/vocabulary';

const COLUMNS = [
  'year',
  'make',
  'model',
  'baseModel',
  'VClass',
  'displ',
  'cylinders',
  'tCharger',
  'sCharger',
  'atvType',
  'fuelType1',
  'eng_dscr',
  'trany',
  'drive',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string>>;

const BODIES: Glossary<string> = [
  [/Sport Utility/, 'SUV'],
  [/Pickup/, 'Pickup'],
  [/Minivan/, 'Minivan'],
  [/^Vans/, 'Van'],
];

const FUELS: Glossary<Fuel> = [
  [/^Plug-in/, 'Plug-in Hybrid'],
  [/^Hybrid(?!.*(Mild|eAssist))/, 'Hybrid'],
  [/^FFV/, 'Flex Fuel'],
  [/Gasoline/, 'Gasoline'],
  [/Diesel/, 'Diesel'],
  [/Electricity/, 'Electric'],
  [/Hydrogen/, 'Hydrogen'],
  [/Natural Gas/, 'Natural Gas'],
];

const DRIVES: Glossary<Drive[]> = [
  [/^Front/, ['FWD']],
  [/^Rear/, ['RWD']],
  [/^2-Wheel/, TWO_DRIVEN],
  [/^All|AWD|xDrive|4matic|quattro|4motion|All4/i, ['AWD']],
  [/^4-Wheel or/, FOUR_DRIVEN],
  [/4-Wheel/, ['4WD']],
];

/** "Automatic (S8)" is an 8-speed; "(AV-S7)" is a CVT that mimics seven. */
function transmissionName(text = ''): string | null {
  const kind = /^(Automatic|Manual)/.exec(text)?.[0];
  const speeds = /\d+/.exec(text)?.[0];
  if (/variable|\(AV/.test(text)) {
    return 'CVT';
  }
  return kind && speeds ? `${speeds}-Speed ${kind}` : (kind ?? null);
}

function toBuild(row: Row): Build {
  const { model = '' } = row;
  const fuel = [row.atvType, row.fuelType1, row.eng_dscr].join(' ');
  return {
    year: Number(row.year),
    make: makeKey(row.make ?? ''),
    model,
    baseModel: row.baseModel || model,
    body: translate(BODIES, row.VClass) ?? null,
    litres: Number(row.displ) || null,
    cylinders: Number(row.cylinders) || null,
    boost: row.tCharger ? 'Turbo' : row.sCharger ? 'Supercharged' : null,
    fuel: translate(FUELS, fuel) ?? 'Gasoline',
    transmission: transmissionName(row.trany),
    drives: translate(DRIVES, `${row.drive} ${model}`) ?? [],
  };
}

/**
 * Older rows say only "4-Wheel or All-Wheel Drive". The model's first row that
 * tells the two apart decides, or else a "4WD" in its name.
 */
function resolveDrives(builds: Build[]): Build[] {
  const familyOf = (build: Build) => `${build.make} ${build.baseModel}`;
  const firstStated = new Map(
    builds
      .filter(({ drives }) => /^[4A]WD$/.test(drives.join()))
      .sort((a, b) => b.year - a.year)
      .map(build => [familyOf(build), build.drives]),
  );
  return builds.map(build => {
    const named: Drive[] = /4WD/.test(build.model) ? ['4WD'] : FOUR_DRIVEN;
    return build.drives === FOUR_DRIVEN
      ? { ...build, drives: firstStated.get(familyOf(build)) ?? named }
      : build;
  });
}

function unzipped(file: Buffer): Uint8Array | undefined {
  if (file.toString('latin1', 0, 4) !== 'PK\x03\x04') {
    return file;
  }
  const entries = unzipSync(file, {
    filter: ({ name }) => /^(?!__MACOSX).*\.csv$/i.test(name),
  });
  return Object.values(entries)[0];
}

/** Reads fueleconomy.gov's vehicles.csv, zipped or not. */
export function readEpaFile(file: Buffer): Build[] {
  const { data, meta } = Papa.parse<Row>(
    new TextDecoder().decode(unzipped(file)),
    { header: true, skipEmptyLines: 'greedy' },
  );
  const missing = COLUMNS.filter(
    name => name !== 'baseModel' && !meta.fields?.includes(name),
  );
  if (missing.length > 0) {
    throw new Error(
      `This is not fueleconomy.gov's vehicles.csv: it lacks the columns ${missing.join(', ')}.`,
    );
  }
  const broken = data.findIndex(row => !/^\d{4}$/.test(row.year ?? ''));
  if (broken >= 0) {
    throw new Error(`Row ${broken + 2} has no year. Is the file cut short?`);
  }
  if (data.length === 0) {
    throw new Error('The file lists no vehicles.');
  }
  return resolveDrives(data.map(toBuild));
}
