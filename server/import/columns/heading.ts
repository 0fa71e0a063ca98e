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
  [/colour/g, 'color'],
  [/description/g, 'desc'],
  [/(?<=stock|stk|vin|unit|serial|chassis|frame)(no|nr|nbr|num)$/, 'number'],
  [/^(no|num)(?=of|doors)/, 'number'],
  [/(?<=door|cylinder|seat)(ct|cnt)$/, 'count'],
];

export const nameKey = (heading: string) =>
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
      .map((name, rank) => [nameKey(name), { field, rank }] as const),
  ),
);

const SUBJECT = /^(vehicle|veh|car|inventory)/;
const LAST_WORD = /^(.+?)(?:[\s_,]+in)?[\s_,([]+([^\s_()[\]]+)[)\]]?\W*$/;
const HARMLESS_REMARK = /^(days|l|required|optional|[dmy/.-]{6,10})$/i;

const spaced = (heading: string) =>
  heading.trim().replace(/(?<=[a-z])(?=[A-Z])/g, ' ');

/** The currency or distance unit that a heading states for its column. */
export const unitsOf = (heading: string) => ({
  currency: currencyIn(LAST_WORD.exec(spaced(heading))?.[2] ?? ''),
  distanceUnit: distanceUnitIn(spaced(heading)),
});

/** "Price (USD)" and "odometer_km" lose their unit; "Price (cost)" does not. */
function withoutUnit(heading: string): string {
  const [, name, word] = LAST_WORD.exec(spaced(heading)) ?? [];
  const isUnit =
    word &&
    (HARMLESS_REMARK.test(word) ||
      (!word.includes('/') && (currencyIn(word) || distanceUnitIn(word))));
  return name && isUnit ? name : heading;
}

function lookUp(heading: string) {
  const key = nameKey(heading);
  return MEANINGS.get(key) ?? MEANINGS.get(key.replace(SUBJECT, ''));
}

export function meaningOf(heading: string): Meaning | undefined {
  return heading.length > LONGEST_HEADING
    ? undefined
    : (lookUp(heading) ?? lookUp(withoutUnit(heading)));
}
