export type Reading<T> =
  { value: T; problem?: never } | { value?: never; problem: string };

export const groupDigits = (whole: number) =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

const CURRENCY_MARK =
  /^(?:[a-z]{0,3}\s?[$€£¥₹]|[a-z]{3}(?![a-z]))\s*|\s*(?:[$€£¥₹]|\b[a-z]{3}|(?<=\d)[a-z]{3})$/gi;
const DISTANCE_UNIT = /\s*(?:mi|miles?|kms?|kilomet(?:er|re)s?)\.?$/i;

const PLAIN = /^(\d+)(?:[.,](\d{1,2})|\.(\d{2})0{2,}|\.)?$/;
const GROUPED =
  /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const ONE_DOT_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const LONGEST_NUMBER = 40;

/** Reads a number as people write it, into hundredths so that nothing rounds. */
function readHundredths(typed: string, mark: RegExp): Reading<number> {
  const shown = typed.trim().slice(0, LONGEST_NUMBER + 1);
  const written = shown
    .replace(mark, '')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'");
  const digits = written.replace(/ ?k$/i, '');
  if (ONE_DOT_THREE_DIGITS.test(digits)) {
    const whole = digits.replace('.', '');
    return {
      problem: `"${shown}" could be ${whole} or a decimal; write it without the dot`,
    };
  }
  const plain = PLAIN.exec(digits);
  const grouped = GROUPED.exec(digits);
  const whole = plain?.[1] ?? grouped?.[1];
  if (whole === undefined || shown.length > LONGEST_NUMBER) {
    const negative = /^[-−(]/.test(written);
    return {
      problem: `"${shown}" is ${negative ? 'below zero' : 'not a number'}`,
    };
  }
  const fraction = plain?.[2] ?? plain?.[3] ?? grouped?.[3] ?? '';
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return { value: digits === written ? value : value * 1000 };
}

/** "$19,500", "19 500,50 €" or "19.5k", in cents. */
export const readMoney = (typed: string) =>
  readHundredths(typed, CURRENCY_MARK);

/** "48,208", "48208 mi" or "48k", dropping an odometer's tenths. */
export function readDistance(typed: string): Reading<number> {
  const reading = readHundredths(typed, DISTANCE_UNIT);
  return reading.problem === undefined
    ? { value: Math.floor(reading.value / 100) }
    : reading;
}

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Shows cents only when there are some. */
export function formatMoney(cents: number, currency: string): string {
  const decimals = cents % 100 === 0 ? 0 : 2;
  const key = `${currency}${decimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / 100);
}
