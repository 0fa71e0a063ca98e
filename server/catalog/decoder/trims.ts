import type { Model } from './models';
import type { Facts } from './patterns';

export interface Trim {
  name: string;
  /** The filed words, which can also tell of drive, cab or fuel. */
  filedText: string;
}

// A slash separates trims, except in "w/", "R/T", "3/4" and within brackets.
const SEPARATOR =
  /(?:[,;]| or |(?<!\bw)(?<!\b[a-z](?=\/[a-z]\b))(?<!\b\d(?=\/\d\b))\/)(?![^(]*\))/i;

const OTHER_MARKET = /\((?![^)]*\b(US|Can))[^)]*\b(Mex|Export|BUX)/i;

/** Words that describe the body, weight or paperwork rather than a trim. */
const NOISE = new RegExp(
  [
    /\([^)]*\)?/,
    /\b(\d )?\d(\/\d)? ton( nominal)?\b/,
    /\b(Crew|Quad|Mega|Regular|Reg|Extended|Ext|Single|Double|Club|King|Access) Cab\b/,
    /\b(Sedan|Coupe|Wagon|Hatchback|Notchback|SUV|MPV|Convertible|[2-5][ -]?(Door|Dr))\b/,
    /\b\d+[ -]?(Cyl(inder)?|seater( plus)?)\b/,
    /\b(Grade|LHD|RHD|(Mid|Full)[ -]Size|Medium Duty|(F-Series )?Super Duty|F-Series|Econoline)\b/,
    /\b(S?U?LEV|PZEV)\b.*/,
    /\b(FWD|RWD|2WD|4WD|4x[24]|(?<!-)AWD)\b/,
  ]
    .map(part => part.source)
    .join('|'),
  'gi',
);

/** Factory codes: Toyota's "ZZE130L" and "15 Series", Porsche's "Type 992". */
const FACTORY_CODE =
  /^([A-Z]{2,4}\d{2,3}L|\d+ ?-? ?series|Type \d\w+|Type Y\w+|[CKGP]?[1-5]500( ?HD)?|N\/A|All Models|TBD)$/i;

const CHRYSLER_PLATFORM =
  /^(?!(LX|SE|GT|ST|ES|LE|SX|GL|LS|SL|RT)$)(Classic )?[A-Z][A-Z\d]$/;

const CODES_BY_MAKE: Record<string, RegExp> = {
  BMW: /^(S?A|SAV|SAC)$/,
  Chrysler: CHRYSLER_PLATFORM,
  Dodge: CHRYSLER_PLATFORM,
  Jeep: CHRYSLER_PLATFORM,
  Plymouth: CHRYSLER_PLATFORM,
  Ram: CHRYSLER_PLATFORM,
  Lexus: /^[A-Z]{3,4}\d{2,3}$/,
  Scion: /^[A-Z]{3,4}\d{2,3}$/,
  Toyota: /^[A-Z]{3,4}\d{2,3}$/,
  'Mercedes-Benz': /^(90\d|447)$/,
};

const SPELLINGS: [RegExp, string][] = [
  [/[ -]4-?M(ATIC)?\b/gi, ' 4MATIC'],
  [/\bLtd\b\.?/gi, 'Limited'],
  [/\bTrg\b/gi, 'Touring'],
  [/\bPrm\b/gi, 'Premium'],
  [/\bSTD\b/gi, 'Standard'],
  [/\bDelux\b/gi, 'Deluxe'],
  [/\bGC\b/g, 'Gran Coupe'],
  [/\bAuto-biography\b/gi, 'Autobiography'],
  // Subaru lists equipment after the trim: "Premium + NAVI".
  [/ ?\+ ?[a-z\d].*/gi, ''],
];

const SHOUTED_WORD = /\b(?!ACTIV|NISMO)(BASE|PLUS|LINE|TECH|[A-Z]{5,})\b/g;

function tidy(text: string, model: Model): string {
  const name = SPELLINGS.reduce(
    (words, [from, to]) => words.replace(from, to),
    text.replace(NOISE, ' '),
  )
    .replace(SHOUTED_WORD, word => word[0] + word.slice(1).toLowerCase())
    .split(/\s+/)
    .filter(word => !model.name.split(' ').includes(word))
    .join(' ')
    .replace(/^[\s-]+|[\s-]+$/g, '');
  const isCode =
    FACTORY_CODE.test(name) || CODES_BY_MAKE[model.make]?.test(name);
  return isCode ? '' : name;
}

function listed(texts: string[], model: Model): Trim[] {
  return texts
    .flatMap(text => text.split(SEPARATOR))
    .filter(filedText => !OTHER_MARKET.test(filedText))
    .map(filedText => ({ name: tidy(filedText, model), filedText }));
}

const startingWith = (prefix: string, name: string) =>
  name.includes(prefix) ? name : `${prefix} ${name}`.trim();

/** One entry per trim that the VIN allows, or one without a name. */
export function trimsOf(facts: Facts, model: Model): Trim[] {
  const { trim = [], series = [] } = facts;
  const isPlatform = CODES_BY_MAKE[model.make] === CHRYSLER_PLATFORM;
  const named = (texts: string[]) =>
    listed(texts, model).filter(({ name }) => name);
  const trims = named(trim);
  const lines = isPlatform ? [] : named(series.slice(0, 1));

  // Porsche files the line ("Turbo") apart from its variant ("Cabriolet").
  const line = model.make === 'Porsche' && lines.length === 1 && lines[0]?.name;
  const found = [trims, lines].find(list => list.length > 0) ?? [
    { name: '', filedText: trim.join(' ') },
  ];
  // What is filed beside the trims, such as "Crew Cab", holds for all of them.
  const remarks = [...trim, ...series.slice(0, 1)].filter(
    text =>
      named([text]).length === 0 || (found === trims && text === series[0]),
  );

  const byName = new Map<string, Trim>();
  for (const entry of found) {
    const name = startingWith(line || model.trimPrefix, entry.name);
    const twin = byName.get(name.toLowerCase());
    byName.set(name.toLowerCase(), {
      name: twin?.name ?? name,
      filedText: [twin?.filedText, entry.filedText, ...remarks].join(' '),
    });
  }
  return [...byName.values()];
}
