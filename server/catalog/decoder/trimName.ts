import type { Model } from './models';
import { translate, type Glossary } from './vocabulary';

/** Words that describe the body, weight or paperwork rather than a trim. */
const NOISE = new RegExp(
  [
    /\([^)]*\)?/,
    /\b(\d )?\d(\/\d)? ton( nominal)?\b/,
    /\b(Crew|Quad|Mega|Regular|Reg|Extended|Ext|Single|Double|Club|King|Access) Cab\b/,
    /\b(Sedan|Coupe|Wagon|Hatchback|Notchback|SUV|MPV|Convertible|[2-5][ -]?(Door|Dr))\b/,
    /\b\d+[ -]?(Cyl(inder)?|seater( plus)?)\b/,
    /\b(Grade|LHD|RHD|(Mid|Full)[ -]Size|Medium Duty|(F-Series )?Super Duty|F-Series|Econoline)\b/,
    /\b(S?U?LEV\d?|PZEV)\b.*|\*\d/,
    /\b(Middle(-low|-high)?( level)?|F\/L|SA[VC]?|US Source|Styleside|SuperCrew)\b/,
    /(?<!SH-)\b([FRA24]WD|4x[24])\b/,
  ]
    .map(part => part.source)
    .join('|'),
  'gi',
);

/** Factory codes: Toyota's "ZZE130L" and "15 Series", Porsche's "Type 992". */
const FACTORY_CODE =
  /^([A-Z]{2,4}\d{2,3}L|\d+ ?-? ?series|Type \d\w+|Type Y\w+|[CKGP]?[1-5]500( ?HD)?|N\/A|All (Models|Trims)|TBD)$/i;

export const CHRYSLER_GROUP = /^(Chrysler|Dodge|Jeep|Plymouth|Ram)$/;

/** Platform codes, which these makers file where others file a trim. */
const PLATFORMS: Glossary<RegExp> = [
  [
    CHRYSLER_GROUP,
    /^(?!(LX|SE|GT|ST|ES|LE|SX|GL|LS|SL|RT)$)(Classic )?[A-Z][A-Z\d]\d?$/,
  ],
  [
    /Hyundai|Kia/,
    /^(?!(GLS?|G[ST]|L[XE]S?|[ES]XL?|SEL?|SLX|GTS|XRT|H?EV|ECO)$)[A-Z]{2,3}( Project)?$/,
  ],
  [/Lexus|Scion|Toyota/, /^([A-Z]{3,4}\d{2,3}|\d\dL)$/],
  [/Mercedes/, /^(90\d|447)$/],
];

const SPELLINGS: [RegExp, string][] = [
  [/(^|[ -])4[ -]?M(ATIC)?\b/gi, ' 4MATIC'],
  [/\b([SD])\w+ Rear Wheel/g, '$1RW'],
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

const SHOUTED_WORD =
  /\b(?!ACTIV|NISMO)(BASE|PLUS|LINE|TECH|KING|PACK|[A-Z]{5,})\b/g;

/** A filed trim as dealers write it, or '' if it is not a trim at all. */
export function trimName(text: string, model: Model): string {
  const name = SPELLINGS.reduce(
    (words, [from, to]) => words.replace(from, to),
    text.replace(NOISE, ' '),
  )
    .replace(SHOUTED_WORD, word => word[0] + word.slice(1).toLowerCase())
    .split(/\s+/)
    .filter(word => !model.name.split(' ').includes(word))
    .join(' ')
    .replace(/^[\s:-]+|[\s:-]+$/g, '');
  const isCode =
    FACTORY_CODE.test(name) || translate(PLATFORMS, model.make)?.test(name);
  return isCode ? '' : name;
}
