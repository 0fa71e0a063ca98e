import { isValidVin, normalizeVin } from '@lotlight/domain/vin';
import { isKnownMake, parseTitle } from '../cells/names';
import type { Field } from '../fields';
import { matchHeading, normalizeHeading } from './heading';

/** The non-empty cells of one column's first rows. */
type Sample = string[];

interface ContentRule {
  field: Field;
  matches(cell: string): boolean;
  /** The rule does not apply when a heading names `field` or one of these. */
  alternatives: Field[];
}

const MIN_MATCH_RATIO = 0.7;
const MAX_TITLE_LENGTH = 80;

function isVehicleTitle(cell: string): boolean {
  if (cell.length > MAX_TITLE_LENGTH) {
    return false;
  }
  const { year, make = '', model } = parseTitle(cell);
  return Boolean(year && model) && isKnownMake(make);
}

/** Unambiguous content only: a bare amount may be a price, cost or mileage. */
const CONTENT_RULES: ContentRule[] = [
  {
    field: 'vin',
    matches: cell => isValidVin(normalizeVin(cell)),
    alternatives: ['chassisNumber'],
  },
  { field: 'title', matches: isVehicleTitle, alternatives: ['model'] },
];

/** Under a heading, the same content can be a franchise or a year of purchase. */
const HEADERLESS_RULES: ContentRule[] = [
  ...CONTENT_RULES,
  { field: 'make', matches: isKnownMake, alternatives: [] },
  {
    field: 'year',
    matches: cell => /^(19[5-9]|20[0-4])\d$/.test(cell),
    alternatives: [],
  },
];

const isBooleanColumn = (sample: Sample) =>
  sample.length > 0 && sample.every(cell => /^(0|-?1)$/.test(cell));

function detectByHeading(headings: string[], samples: Sample[]) {
  const keys = headings.map(normalizeHeading);
  return samples.map((sample, index): Field | null => {
    const key = keys[index] ?? '';
    // Google's vehicle feed, identified by store_code, defines id as the stock number.
    if (key === 'id' && keys.includes('storecode')) {
      return 'stockNumber';
    }
    const field = matchHeading(headings[index] ?? '')?.field ?? null;
    // "Internet Special" is an amount in some feeds and a flag in others.
    const isFlag =
      field === 'price' && !key.includes('price') && isBooleanColumn(sample);
    return isFlag ? null : field;
  });
}

/** The field of each column, by its heading or else by its content. */
export function detectFields(headings: string[], samples: Sample[]) {
  const namedFields = detectByHeading(headings, samples);
  const fields = [...namedFields];
  // A "Description" column often holds only the year, make and model.
  const candidates = samples.filter(
    (_, index) => fields[index] === null || fields[index] === 'description',
  );
  const rules = headings.length > 0 ? CONTENT_RULES : HEADERLESS_RULES;
  for (const { field, matches, alternatives } of rules) {
    if ([field, ...alternatives].some(name => namedFields.includes(name))) {
      continue;
    }
    const [match, secondMatch] = candidates.filter(
      sample => sample.filter(matches).length > sample.length * MIN_MATCH_RATIO,
    );
    if (match && !secondMatch) {
      fields[samples.indexOf(match)] = field;
    }
  }
  return fields;
}
