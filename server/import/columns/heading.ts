import { FIELDS, type Field } from '../fields';
import { currencyIn, distanceUnitIn } from '../cells/units';
import { COLUMN_NAMES } from './names';

export interface Meaning {
  field: Field;
  /** Lower wins among the columns of one field. */
  rank: number;
}

const LONGEST_HEADING = 80;

const SPELLINGS: [RegExp, string][] = [
  [/colour|clr/g, 'color'],
  [/prc$/, 'price'],
  [/^inv(?=date|age|status)|(?<=in)inv$/, 'inventory'],
  [/description/g, 'desc'],
  [/(?<=stock|stk|vin|unit|serial|chassis|frame)(no|nr|nbr|num)$/, 'number'],
  [/^(no|num)(?=of|doors)/, 'number'],
  [/(?<=door|cylinder|seat)(ct|cnt)$/, 'count'],
];

export const normalizeHeading = (heading: string) =>
  SPELLINGS.reduce(
    (key, [spelling, usual]) => key.replace(spelling, usual),
    heading
      .normalize('NFKD')
      .toLowerCase()
      .replaceAll('#', 'number')
      .replaceAll('%', 'percent')
      .replace(/[^\p{L}\p{N}]/gu, ''),
  );

const MEANINGS = new Map<string, Meaning>(
  FIELDS.flatMap(field =>
    COLUMN_NAMES[field]
      .split(',')
      .map((name, rank) => [normalizeHeading(name), { field, rank }] as const),
  ),
);

const SUBJECT = /^(vehicles?|veh|car|inventory)/;
const LAST_WORD = /^(.+?)(?:[\s_,]+in)?[\s_,([]+([^\s_()[\]]+)[)\]]?\W*$/;
const IGNORED_SUFFIX =
  /^(days|l|required|optional|approx\.?|actual|firm|obo|[dmy/.-]{6,10})$/i;
/** A rate or a multiplier, as in "$/mo", "$k" and "$000", changes the meaning. */
const RATE_OR_MULTIPLIER = /[/\d]|\b[km]\b/i;

const spaced = (heading: string) =>
  heading.trim().replace(/(?<=[a-z])(?=[A-Z])/g, ' ');

/** The currency or distance unit that a heading states for its column. */
export const unitsOf = (heading: string) => ({
  currency: currencyIn(LAST_WORD.exec(spaced(heading))?.[2] ?? ''),
  distanceUnit: distanceUnitIn(spaced(heading)),
});

/** "Price (USD)" and "odometer_km" lose their unit; "Price (cost)" does not. */
function stripUnit(heading: string): string {
  const [, name, word] = LAST_WORD.exec(spaced(heading)) ?? [];
  const isUnit =
    word &&
    (IGNORED_SUFFIX.test(word) ||
      (!RATE_OR_MULTIPLIER.test(word) &&
        (currencyIn(word) || distanceUnitIn(word))));
  return name && isUnit ? name : heading;
}

function lookUp(heading: string) {
  const key = normalizeHeading(heading);
  return MEANINGS.get(key) ?? MEANINGS.get(key.replace(SUBJECT, ''));
}

export function matchHeading(heading: string): Meaning | undefined {
  return heading.length > LONGEST_HEADING
    ? undefined
    : (lookUp(heading) ?? lookUp(stripUnit(heading)));
}
