import { z } from 'zod';

export const VIN_LENGTH = 17;

const CHECK_DIGIT_INDEX = 8;
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character is worth its index here, modulo ten (49 CFR 565.15). */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;
/** A model year may go on sale during the calendar year before. */
const YEARS_AHEAD = 1;

/** Spaces, dashes, and the invisible marks that come along with a paste. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212-]/g;

export function normalizeVin(text: string): string {
  return text
    .replace(SEPARATORS, '')
    .replace(/[a-z]+/g, letters => letters.toUpperCase());
}

/** What position 9 should hold. Whatever it holds now does not count. */
export function vinCheckDigit(vin: string): string {
  const sum = WEIGHTS.reduce(
    (total, weight, index) =>
      total + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return '0123456789X'.charAt(sum % 11);
}

/** Why a normalised VIN is invalid, in words for its typist, or null. */
export function vinProblem(vin: string): string | null {
  if (vin === '') {
    return `Enter the ${VIN_LENGTH}-character VIN.`;
  }
  if (/[^A-Z0-9]/.test(vin)) {
    return 'Invalid VIN: use only the letters A to Z and digits.';
  }
  if (vin.length !== VIN_LENGTH) {
    return `Invalid VIN: it needs ${VIN_LENGTH} characters and has ${vin.length}.`;
  }
  const letter = /[IOQ]/.exec(vin)?.[0];
  if (letter) {
    const digit = letter === 'I' ? 1 : 0;
    return `Invalid VIN: the letter ${letter} is never used. Is it the digit ${digit}?`;
  }
  if (vin[CHECK_DIGIT_INDEX] !== vinCheckDigit(vin)) {
    return "Invalid VIN: the check digit doesn't match, so a character is probably mistyped.";
  }
  return null;
}

export function isValidVin(vin: string): boolean {
  return vinProblem(vin) === null;
}

export const vinSchema = z
  .string()
  .overwrite(normalizeVin)
  .superRefine((vin, context) => {
    const message = vinProblem(vin);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });

/**
 * The years that position 10 can stand for, likeliest first. Its codes repeat
 * every 30 years, and a digit in position 7 usually means the earlier cycle.
 */
export function possibleModelYears(vin: string, today = new Date()): number[] {
  const offset = YEAR_CODES.indexOf(vin[9] ?? '?');
  if (offset < 0) {
    return [];
  }
  const earlier = FIRST_CODED_YEAR + offset;
  const later = earlier + YEAR_CODES.length;
  const years = /\d/.test(vin.charAt(6)) ? [earlier, later] : [later, earlier];
  return years.filter(year => year <= today.getFullYear() + YEARS_AHEAD);
}

export function modelYear(vin: string, today = new Date()): number | null {
  return possibleModelYears(vin, today)[0] ?? null;
}

/** Small manufacturers share a code ending in 9, and go on in positions 12-14. */
export function wmiOf(vin: string): string {
  return vin.slice(0, 3) + (vin[2] === '9' ? vin.slice(11, 14) : '');
}

/** Enough for a label's prefix or check character, as in "VIN…" or "…C". */
const MAX_ATTACHED_CHARACTERS = 3;

/**
 * One stretch of 17 in eleven passes the check digit by chance, so a VIN that
 * does not stand alone must also have a year code and a numeric serial.
 */
function isConvincingVin(text: string): boolean {
  return /^[1-9A-Z].{8}[^UZ0].{3}\d{4}$/.test(text) && isValidVin(text);
}

function vinInsideWord(word: string): string | undefined {
  const attached = word.length - VIN_LENGTH;
  if (attached < 1 || attached > MAX_ATTACHED_CHARACTERS) {
    return undefined;
  }
  const found = Array.from({ length: attached + 1 }, (_, start) =>
    word.slice(start, start + VIN_LENGTH),
  ).filter(isConvincingVin);
  return found.length === 1 ? found[0] : undefined;
}

/** The first valid VIN in a barcode's content or in free text, or null. */
export function findVin(text: string): string | null {
  const words = text
    .split(/[^a-z0-9]+/i)
    .filter(word => word.length >= VIN_LENGTH && /\D/.test(word))
    .map(normalizeVin);
  const whole = normalizeVin(text);
  return (
    words.find(isValidVin) ??
    words.map(vinInsideWord).find(Boolean) ??
    (/\D/.test(whole) && isConvincingVin(whole) ? whole : null)
  );
}
