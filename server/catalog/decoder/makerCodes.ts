import type { Model } from './models';
import { keyMatches } from './patterns';

type Meaning =
  '2WD' | '4WD' | 'Crew Cab' | 'Regular Cab' | 'Manual' | 'Automatic';

/** The keys read as vPIC's do, from position 4. */
type Rule = [
  cars: RegExp,
  firstYear: number,
  lastYear: number,
  keys: Partial<Record<Meaning, string>>,
];

const drive = (two: string, four: string) => ({ '2WD': two, '4WD': four });
const cab = (regular: string, crew: string) => ({
  'Regular Cab': regular,
  'Crew Cab': crew,
});

const GM_PICKUP = /^(Chevrolet|GMC) (Silverado|Sierra|C\/K) [123]500/;
const GM_LARGE_SUV = / (Tahoe|Suburban|Yukon|Avalanche|Escalade(?! IQ))/;
const GM_COMPACT = / (S-10|Sonoma|Blazer|Jimmy|Trailblazer|Envoy|Rainier)/;
const SUPER_DUTY = /^Ford (F-[2-5]50|Excursion)/;
const RAM = /^(Dodge )?Ram [123]500/;
const HONDA = /^(Honda|Acura) (?!Passport|SLX|Prologue|ZDX)/;

/**
 * What makers encode of drive, cab and gearbox, which our copy of vPIC omits.
 * docs/vin.md says how these were checked.
 */
const RULES: Rule[] = [
  [GM_PICKUP, 1988, 2026, drive('*[C1W8AH]', '*[K2Y9DU]')],
  [GM_PICKUP, 1988, 2009, cab('***4', '***3')],
  [GM_PICKUP, 2014, 2026, cab('[N03]', '[U14]')],
  [GM_LARGE_SUV, 1992, 2024, drive('*[C13]', '*[K24]')],
  [GM_COMPACT, 1988, 2009, drive('*S', '*T')],
  [/ (Colorado|Canyon)/, 2004, 2026, drive('*[S5]', '*[T6]')],
  [/^\w+ (Express|Savana)/, 1996, 2009, drive('*G', '*H')],
  [/^\w+ (Express|Savana)/, 2010, 2026, drive('*[G7]', '*[H8]')],
  [/ (Traverse|Enclave|Outlook)/, 2007, 2026, drive('*R', '*V')],
  [/^GMC Acadia/, 2007, 2016, drive('*R', '*V')],
  [/^Chevrolet Equinox$/, 2010, 2013, drive('*L[BDFP]', '*L[CEGN]')],
  [/^Chevrolet Equinox$/, 2014, 2017, drive('*L[A-D]', '*L[E-H]')],
  [/^Chevrolet Equinox$/, 2018, 2024, drive('*X[H-P]', '*X[S-Y]')],

  [/^Ford F-150/, 1997, 2026, drive('***[27CK]', '***[48EL]')],
  [/^Ford F-[1-5]50/, 1988, 2026, cab('*F', '*W')],
  [SUPER_DUTY, 2000, 2026, drive('***[0246ACEG]', '***[1357BDFH]')],
  [/^Ford Expedition/, 1997, 2024, drive('***[579FHK]', '***[680GJA]')],
  [/^Lincoln Navigator/, 1998, 2020, drive('***[7HK]', '***[8JLT]')],
  [/^Ford Explorer$/, 1991, 1999, drive('*U[23]2', '*U[23][45]')],
  [/^Ford Explorer$/, 2000, 2010, drive('*U6', '*U[78]')],
  [/^Ford Explorer$/, 2011, 2026, drive('*K7', '*K8')],
  [/^Ford Edge/, 2007, 2024, drive('*K3', '*K4')],
  [/^Ford Escape/, 2003, 2026, drive('*U0', '*U9')],

  [RAM, 1994, 2011, drive('*[CARB]', '*[FUSV]')],
  [RAM, 2012, 2026, drive('**[246E]', '**[357F]')],
  [/^Dodge Durango/, 2012, 2026, drive('*DH', '*DJ')],
  [/^Dodge Journey/, 2012, 2020, drive('*DC', '*DD')],
  [/^Jeep Grand Cherokee/, 1993, 2011, drive('*[XS]', '*[ZWR]')],
  [/^Jeep Grand Cherokee/, 2012, 2026, drive('*J[EGJ]', '*J[FHK]')],
  [/^Jeep (Cherokee|Compass|Patriot)/, 2012, 2023, drive('*J[LCP]', '*J[MDR]')],
  [/^Jeep Liberty/, 2002, 2011, drive('*[KP]', '*[LN]')],

  [HONDA, 1990, 2026, { Manual: '***[1357ACEG]', Automatic: '***[2468BDFH]' }],
  [/^Honda CR-V/, 2002, 2016, drive('R[DEM][36]', 'R[DEM][47]')],
  [/^Honda CR-V/, 2017, 2022, drive('RW[15]', 'RW[26]')],
  [/^Honda Pilot/, 2003, 2022, drive('YF[235]', 'YF[146]')],

  [/^Nissan Rogue$/, 2008, 2020, drive('****T', '****V')],
  [/^Nissan Murano/, 2003, 2024, drive('****[TUGJ]', '****[WHS]')],
  [/^Nissan (Frontier|Xterra)/, 1998, 2019, drive('****[TUR]', '****[YWV]')],
  [/^Nissan (Titan|Armada)/, 2004, 2015, drive('****[AD]', '****[BC]')],

  [
    /^Toyota (4Runner|Highlander|RAV4|Sienna)/,
    1996,
    2018,
    drive('[GZK]', '[HB]'),
  ],
  [/^Lexus RX/, 1999, 2018, drive('[GZ]', '[HB]')],
];

/** The words, such as "4WD Crew Cab", for what the maker's codes say. */
export function readMakerCodes(
  vin: string,
  year: number,
  model: Model,
): string {
  const name = `${model.make} ${model.name}`;
  return RULES.filter(
    ([cars, first, last]) => first <= year && year <= last && cars.test(name),
  )
    .flatMap(([, , , keys]) => Object.entries(keys))
    .filter(([, key]) => keyMatches(key, vin.slice(3, 8)))
    .map(([meaning]) => meaning)
    .join(' ');
}
