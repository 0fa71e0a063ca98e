import { toStorable } from './fields';

// Unicode does not split these into a plain letter and a mark.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

const PRINTABLE_ASCII = /^[ -~]*$/;

function foldText(value: string) {
  if (PRINTABLE_ASCII.test(value)) {
    return value.toLowerCase();
  }
  return value
    .replace(/™/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđıς]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

const TOKEN = /\p{L}+|\p{N}+/gu;

/** The runs of letters or digits in `value`, without case or accents: "F-150" is f, 150. */
export const splitTokens = (value: string): string[] =>
  foldText(value).match(TOKEN) ?? [];

/** The tokens of `value`, as `splitTokens` finds them, grouped by word. */
export const wordPieces = (value: string): string[][] =>
  foldText(value)
    .split(/[\s,;]+/)
    .map(word => word.match(TOKEN) ?? [])
    .filter(pieces => pieces.length > 0);

/** The words of a text, without case, accents or punctuation. */
export const searchWords = (value: string) =>
  wordPieces(value).map(pieces => pieces.join(''));

const NUMBERS_MARK = '|';

// Far more than real names need, and little enough for an entry in a database index.
const WORDS_LENGTH = 700;
const NUMBERS_LENGTH = 120;

const joined = (items: string[], length: number) =>
  toStorable([...new Set(items)].filter(Boolean).join(' ').slice(0, length));

/**
 * What a search looks through: " word word|number number". A term must start a
 * word, so that "tan" finds no Mustang, or be any part of a number.
 */
export const searchTextOf = (words: string[], numbers: string[]) =>
  ` ${joined(words, WORDS_LENGTH)}${NUMBERS_MARK}${joined(numbers, NUMBERS_LENGTH)}`;

/** What a query asks for; every term must match, in any order. */
export const searchTerms = (query: string) => [...new Set(searchWords(query))];

export function matchesTerms(searchText: string, terms: string[]): boolean {
  const numbersFrom = searchText.indexOf(NUMBERS_MARK);
  return terms.every(
    term =>
      searchText.includes(` ${term}`) || searchText.includes(term, numbersFrom),
  );
}
