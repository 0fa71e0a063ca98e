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

const fold = (value: string) =>
  value
    .replace(/™/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđıς]/g, letter => PLAIN_LETTERS[letter] ?? letter);

/** Each word as its runs of letters or digits, without case or accents: "F-150" is f, 150. */
export const wordPieces = (value: string): string[][] =>
  fold(value)
    .split(/[\s,;]+/)
    .map(word => word.match(/\p{L}+|\p{N}+/gu) ?? [])
    .filter(pieces => pieces.length > 0);

/** The words of a text, without case, accents or punctuation. */
export const searchWords = (value: string) =>
  wordPieces(value).map(pieces => pieces.join(''));
