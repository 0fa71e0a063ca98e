/** The vPIC elements that we keep, with their ids there. */
export const ELEMENT_IDS = {
  model: 28,
  trim: 38,
  series: 34,
  body: 5,
  doors: 14,
  cylinders: 9,
  litres: 13,
  cc: 11,
  layout: 64,
  turbo: 135,
  engineModel: 18,
  engineNotes: 129,
  fuel: 24,
  secondFuel: 66,
} as const;

export type Element = keyof typeof ELEMENT_IDS | 'make';

/** Of two patterns in schemas that start together, the higher rank wins. */
export type Pattern = [
  key: string,
  element: Element,
  value: string,
  rank: number,
];

/** One manufacturer's filing, for a WMI and a span of model years. */
export interface Schema {
  firstYear: number;
  lastYear: number | null;
  patterns: Pattern[];
}

/** Per element, the values that match a VIN, the prevailing one first. */
export type Facts = Partial<Record<Element, string[]>>;

function inSet(set: string, character: string): boolean {
  for (let at = 0; at < set.length; at++) {
    const isRange = set[at] === '-';
    if (
      isRange
        ? set.charAt(at - 1) <= character && character <= set.charAt(at + 1)
        : set[at] === character
    ) {
      return true;
    }
  }
  return false;
}

/**
 * A key is a prefix in which `*` is any character and `[A-C]` one of a set.
 * At most `maxLength` characters of `subject` are compared.
 */
export function keyMatches(
  key: string,
  subject: string,
  maxLength = key.length,
): boolean {
  for (
    let keyIndex = 0, position = 0;
    keyIndex < key.length && position < maxLength;
    keyIndex++, position++
  ) {
    const character = subject[position];
    if (character === undefined) {
      return false;
    }
    if (key[keyIndex] === '[') {
      const end = key.indexOf(']', keyIndex);
      if (end < 0 || !inSet(key.slice(keyIndex + 1, end), character)) {
        return false;
      }
      keyIndex = end;
    } else if (key[keyIndex] !== '*' && key[keyIndex] !== character) {
      return false;
    }
  }
  return true;
}

const PREFIX_LENGTH = 2;

// A schema has thousands of patterns, and the VINs of a batch share few prefixes.
const prefixCaches = new WeakMap<Schema, Map<string, Pattern[]>>();

function findMatchingPatterns(schema: Schema, subject: string) {
  const prefix = subject.slice(0, PREFIX_LENGTH);
  const cache = prefixCaches.get(schema) ?? new Map<string, Pattern[]>();
  const candidates =
    cache.get(prefix) ??
    schema.patterns.filter(([key]) => keyMatches(key, prefix, PREFIX_LENGTH));
  prefixCaches.set(schema, cache.set(prefix, candidates));
  return candidates.filter(([key]) => keyMatches(key, subject));
}

export const covers = (schema: Omit<Schema, 'patterns'>, year: number) =>
  schema.firstYear <= year && year <= (schema.lastYear ?? year);

export interface Match {
  facts: Facts;
  /** All that the model's filing says of any of its cars. */
  filing: Pattern[];
}

/** NHTSA's own procedure: the latest schema wins, then the latest edit. */
export function matchPatterns(vin: string, schemas: Schema[]): Match {
  const subject = `${vin.slice(3, 8)}|${vin.slice(9)}`;
  const hits = schemas
    .flatMap(schema =>
      findMatchingPatterns(schema, subject).map(([, element, value, rank]) => ({
        schema,
        element,
        value,
        rank,
      })),
    )
    .sort((a, b) => b.schema.firstYear - a.schema.firstYear || b.rank - a.rank);
  const own = hits.find(hit => hit.element === 'model')?.schema;

  // Other models' filings reuse the same codes, so the model's own comes first.
  const facts: Facts = {};
  const borrowed: Facts = {};
  for (const { schema, element, value } of hits) {
    ((schema === own ? facts : borrowed)[element] ??= []).push(value);
  }
  return { facts: Object.assign(borrowed, facts), filing: own?.patterns ?? [] };
}
