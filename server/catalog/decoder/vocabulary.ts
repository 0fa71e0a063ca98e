export type Drive = 'FWD' | 'RWD' | 'AWD' | '4WD';

export type Fuel =
  | 'Gasoline'
  | 'Diesel'
  | 'Flex Fuel'
  | 'Hybrid'
  | 'Plug-in Hybrid'
  | 'Electric'
  | 'Hydrogen'
  | 'Natural Gas'
  | 'Propane';

export const TWO_DRIVEN: Drive[] = ['FWD', 'RWD'];
export const FOUR_DRIVEN: Drive[] = ['4WD', 'AWD'];

export const transmissionKind = (name: string) =>
  /manual/i.test(name) ? 'Manual' : 'Automatic';

export type Glossary<T> = [RegExp, T][];

/** The meaning of the first entry that the text matches. */
export function translate<T>(glossary: Glossary<T>, text = ''): T | undefined {
  return glossary.find(([pattern]) => pattern.test(text))?.[1];
}

export const distinct = <T>(values: T[]) => [...new Set(values)];

/** The items that pass, or all of them if the test would leave none. */
export function preferring<T>(items: T[], test: (item: T) => boolean): T[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

/** The one item of a list, or null when it has none or several. */
export const only = <T>([first, ...rest]: T[]) =>
  rest.length === 0 ? (first ?? null) : null;
