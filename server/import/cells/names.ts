import { ALL_MAKES } from '@lotlight/domain/wmi';

/** Letters and digits only, so that "F-150" and "f150" compare equal. */
export const squash = (name: string) =>
  name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const MAKES = new Map([
  ...ALL_MAKES.map(make => [squash(make), make] as const),
  ['chevy', 'Chevrolet'],
  ['chev', 'Chevrolet'],
  ['vw', 'Volkswagen'],
  ['mercedes', 'Mercedes-Benz'],
]);

const MAX_MAKE_CODE_LENGTH = 5;
const TITLE =
  /^(?:(?:new|used|certified|pre-owned) )*(?:(\d{4}|['’]?\d\d) )?(.*)$/i;

/** Words that the rule in `calmWord` would get wrong. */
const SPELLINGS = new Map(
  `Air All Bay Bed Bel Big Box Bus Cab Can Car Del Eco Eos Fe Fit Fox Gas Ion
   Max New Off Pro Ram Rio Sky Sol Top Two Up Van and for the with of by
   EAWD HEMI MHEV NISMO PHEV PZEV VTEC xDrive sDrive eDrive EcoBoost EcoSport
   SuperCab SuperCrew CrewMax ProMaster LaCrosse LeSabre DeVille`
    .split(/\s+/)
    .map(word => [word.toUpperCase(), word]),
);

const WORD = /(?<![\p{L}\d'])\p{L}+(?![\p{L}\d])/gu;

const capitalised = (word: string) =>
  word.charAt(0) + word.slice(1).toLowerCase();

/** A short word, or one that can't be pronounced, is a badge: XLT, SRT, GXP. */
const calmWord = (word: string) =>
  SPELLINGS.get(word) ??
  (word.length > 3 && /[AEIOUY]/.test(word) ? capitalised(word) : word);

function recase(text: string, spell: (word: string) => string) {
  const upper = text.toUpperCase();
  const hasOneCase = text === upper || text === text.toLowerCase();
  return hasOneCase ? upper.replace(WORD, spell) : text;
}

/** "GRAND CHEROKEE" gets ordinary capitals; "CR-V", "430i" and "bZ4X" stay. */
export const calmName = (text: string) =>
  /\d[a-z]|[a-z]\d|^e-/.test(text) ? text : recase(text, calmWord);

/** For text that holds no badges, such as a colour. */
export const calmWords = (text: string) => recase(text, capitalised);

export const isKnownMake = (text: string) => MAKES.has(squash(text));

/** Dealer management systems list "FORD TRUCK" as a make of its own. */
export const normalizeMake = (text: string) =>
  MAKES.get(squash(text)) ??
  MAKES.get(squash(text).replace(/trucks?$/, '')) ??
  calmName(text);

/** Whether `text` is a code for `make`, as "DODG" and "DG" are for Dodge. */
export function isMakeCode(text: string, make: string): boolean {
  const letters = [...squash(text)];
  return (
    letters.length <= MAX_MAKE_CODE_LENGTH &&
    !isKnownMake(text) &&
    new RegExp(`^${letters.join('.*')}`).test(squash(make))
  );
}

/** Splits "2019 Land Rover Discovery HSE". `model` includes the trim. */
export function parseTitle(title: string) {
  const [, year, name = ''] = TITLE.exec(title) ?? [];
  const words = name.split(' ');
  const makeLength = isKnownMake(words.slice(0, 2).join('')) ? 2 : 1;
  const make = words.slice(0, makeLength).join(' ');
  // Two digits are a year only before a known make: "16 ft trailer" has none.
  return year?.length === 4 || isKnownMake(make)
    ? { year, make, model: words.slice(makeLength).join(' ') }
    : {};
}
