import { dayOf, shiftDay } from '@lotlight/domain/calendar';
import { daySchema } from '@lotlight/domain/fields';
import type { Reading } from '@lotlight/domain/numbers';
import type { DateOrder } from '../fields';
import { fullYear } from './amounts';
import { quoted } from './text';

export interface Calendar {
  today: string;
  timeZone: string;
  dateOrder: DateOrder | undefined;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_FIRST =
  /^(\d{4})([-/.])(\d\d?)\2(\d\d?)(?!\d)|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const DAY_AND_NAME =
  /^(?:[a-z]+,? )?(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ /-]?(?<month>[a-z]{3,9})[.,]?[ /-]?(?<year>\d{4}|\d\d)(?!\d)/;
const NAME_AND_DAY =
  /^(?:[a-z]+,? )?(?<month>[a-z]{3,9})\.?[ /-](?<day>\d\d?)(?:st|nd|rd|th)?,?[ /-](?<year>\d{4}|\d\d)(?![\d:])/;
/** A moment, except UTC's midnight, which is how programs write a plain day. */
const MOMENT =
  /^\d{4}-\d\d-\d\d[t ](?!00:00:00)\d\d:\d\d[\d:.]*(z|[+-]\d\d:?\d\d)$/;
const SPREADSHEET_SERIAL = /^[3-6]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
/** What databases store when a date was never entered. */
const NEVER =
  /^(0+$|0000-|0001-|1899-12-3|19[07]0-01-01|00?\/00?\/|0?1\/0?1\/(0001|19[07]0)|12\/3[01]\/1899)/;

/** The order that a date's own numbers prove, as 8/29/2023 does. */
export function provenOrder(text: string): DateOrder | undefined {
  const [, first = 0, second = 0] = YEAR_LAST.exec(text)?.map(Number) ?? [];
  if (first > 12 === second > 12) {
    return undefined;
  }
  return first > 12 ? 'day-first' : 'month-first';
}

type Parts = [year: number, month: number, day: number];

function partsOf(text: string, order?: DateOrder): Parts | 'ambiguous' {
  const iso = YEAR_FIRST.exec(text);
  if (iso) {
    return [
      Number(iso[1] ?? iso[5]),
      Number(iso[3] ?? iso[6]),
      Number(iso[4] ?? iso[7]),
    ];
  }
  const [, first, second, year = NaN] = YEAR_LAST.exec(text)?.map(Number) ?? [];
  if (first && second) {
    const settled = order ?? provenOrder(text);
    if (!settled && first !== second && first <= 12) {
      return 'ambiguous';
    }
    return settled === 'day-first'
      ? [year, second, first]
      : [year, first, second];
  }
  const named = (NAME_AND_DAY.exec(text) ?? DAY_AND_NAME.exec(text))?.groups;
  return [
    Number(named?.year),
    MONTHS.indexOf(named?.month?.slice(0, 3) ?? '') + 1,
    Number(named?.day),
  ];
}

/** A calendar day as YYYY-MM-DD, or an empty text for "never". */
export function readDay(cell: string, calendar: Calendar): Reading<string> {
  const text = cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  if (NEVER.test(text)) {
    return { value: '' };
  }
  if (SPREADSHEET_SERIAL.test(text)) {
    return { value: shiftDay(SERIAL_EPOCH, Math.floor(Number(text))) };
  }
  const parts = partsOf(text, calendar.dateOrder);
  if (parts === 'ambiguous') {
    return {
      problem: `${quoted(cell)} is ambiguous: the month or the day could come first. Choose the date order`,
    };
  }
  const [written, month, day] = parts;
  const nextYear = parseInt(calendar.today, 10) + 1;
  const year = written < 100 ? fullYear(written, nextYear) : written;
  const value = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  if (!daySchema.safeParse(value).success) {
    return { problem: `${quoted(cell)} is not a date` };
  }
  const moment = MOMENT.test(text) ? Date.parse(text.toUpperCase()) : NaN;
  return {
    value: Number.isNaN(moment) ? value : dayOf(moment, calendar.timeZone),
  };
}
