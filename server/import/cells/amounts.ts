import { LIMITS } from '@lotlight/domain/limits';
import {
  groupDigits,
  readDistance,
  readMoney,
  type Reading,
} from '@lotlight/domain/numbers';
import { quoted, shorten } from './text';
import { currencyIn } from './units';

const LONGEST_NUMBER = 40;
/** As programs write numbers: 19499.990000000002, 8208.000, .00 and 1.95e4. */
const MACHINE_NUMBER =
  /^(\d+\.\d{4,}|(\d{4,}|0)\.\d{3}|\.0+|\d+(\.\d+)?e[+-]?\d{1,2})$/i;
const PRICE_QUALIFIER = / ?(obo|ono|firm|,-|\*+)$/i;
const MILEAGE_QUALIFIER = /^(~|approx\.?) ?| ?\(?(tmu|exempt|actual)\)?$/gi;
const THOUSANDS_DOT = /(?<=\d)\.(?=\d{3}(?!\d))/g;

/** Whether a number settles that its file writes a thousand as "1.000". */
export const groupsWithDots = (text: string) =>
  /\d\.\d{3}[.,]\d|\d,\d\d?(?![\d,])/.test(text);

/** Rewrites `text` in a notation that readMoney and readDistance accept. */
function normalizeNumber(text: string, dotsGroup = false): string {
  const digits = shorten(text.normalize('NFKC'), LONGEST_NUMBER);
  if (MACHINE_NUMBER.test(digits)) {
    return Number(digits).toFixed(2);
  }
  return dotsGroup ? digits.replace(THOUSANDS_DOT, '') : digits;
}

function atMost(
  reading: Reading<number>,
  limit: number,
  problem: () => string,
): Reading<number> {
  return (reading.value ?? 0) > limit ? { problem: problem() } : reading;
}

/** In cents. Words alone, like "Call for price", are no price. */
export function readPrice(text: string, dotsGroup: boolean): Reading<number> {
  const amount = normalizeNumber(text, dotsGroup).replace(PRICE_QUALIFIER, '');
  if (!/\d/.test(amount) || /^call\b/i.test(amount)) {
    return { value: 0 };
  }
  const word = /[a-z]{3}\$?/i.exec(amount)?.[0];
  if (word && !currencyIn(word)) {
    return { problem: `${quoted(text)} is not a price` };
  }
  return atMost(
    readMoney(amount),
    LIMITS.priceCents,
    () => `${quoted(text)} is above ${groupDigits(LIMITS.priceCents / 100)}`,
  );
}

/** Words alone, like "EXEMPT" or "TMU", are no mileage. */
export function readMileage(text: string, dotsGroup: boolean): Reading<number> {
  const distance = normalizeNumber(text, dotsGroup).replace(
    MILEAGE_QUALIFIER,
    '',
  );
  return atMost(
    /\d/.test(distance) ? readDistance(distance) : { value: 0 },
    LIMITS.mileage,
    () => `${quoted(text)} is above ${groupDigits(LIMITS.mileage)}`,
  );
}

/** "4", "4.0", "4dr" or "1,204 days". */
export function readCount(text: string, limit: number): Reading<number> {
  const digits = /^(\d+|\d[,. ]\d{3})([.,]00?)?[\sa-z-]*$/i.exec(
    normalizeNumber(text),
  );
  const value = Number(digits?.[1]?.replace(/\D/, ''));
  return value <= limit
    ? { value }
    : {
        problem: `${quoted(text)} is not a number up to ${groupDigits(limit)}`,
      };
}

/** The latest year up to `latest` that ends in these two digits. */
export const fullYear = (twoDigits: number, latest: number) =>
  latest - ((latest - twoDigits) % 100);

export function readYear(text: string, thisYear: number): Reading<number> {
  if (text === '0') {
    return { value: 0 };
  }
  const short = /^['’]?(\d\d)$/.exec(text)?.[1];
  const value = short
    ? fullYear(Number(short), thisYear + 2)
    : readCount(text, LIMITS.latestYear).value;
  return value !== undefined && value >= LIMITS.earliestYear
    ? { value }
    : { problem: `${quoted(text)} is not a model year` };
}
