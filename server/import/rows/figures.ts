import { LIMITS } from '@lotlight/domain/limits';
import { readCount, readMileage, readPrice } from '../cells/amounts';
import { readDay } from '../cells/dates';
import { quoted } from '../cells/text';
import {
  convertDistance,
  currencyIn,
  distanceUnitIn,
  UNIT_NAMES,
} from '../cells/units';
import { namesCondition, statusNamed } from '../cells/wording';
import type { RowReader } from './RowReader';

const LONGEST_STAY_DAYS = 9_999;

export function priceOf(row: RowReader, field: 'price' | 'soldPrice') {
  const { lot, currencyMarks, dotsGroup } = row.habits;
  const ofRow = currencyIn(row.line('currency') ?? '');
  return row.read(field, (text, column) => {
    const price = readPrice(text, dotsGroup);
    const foreign = [currencyIn(text), ofRow, column.currency].find(
      mark => mark && !currencyMarks.includes(mark),
    );
    return price.value && foreign
      ? {
          problem: `${quoted(text)} is in ${foreign}, but this dealership uses ${lot.currency}`,
        }
      : price;
  });
}

/** Another unit is converted only once the owner has said which the file uses. */
export function mileageOf(row: RowReader) {
  const { lot, statedUnit, dotsGroup } = row.habits;
  const ofRow = distanceUnitIn(
    row.line('mileageUnit')?.replace(/^k$/i, 'km').replace(/^m$/i, 'mi') ?? '',
  );
  return row.read('mileage', (text, column) => {
    const mileage = readMileage(text, dotsGroup);
    const unit =
      distanceUnitIn(text) ??
      ofRow ??
      statedUnit ??
      column.distanceUnit ??
      lot.distanceUnit;
    if (mileage.value === 0 && !/\d/.test(text)) {
      row.notes.push(`${column.heading}: ${quoted(text)} is left out`);
    }
    if (!mileage.value || unit === lot.distanceUnit) {
      return mileage;
    }
    const value = convertDistance(mileage.value, unit, lot.distanceUnit);
    return statedUnit && value <= LIMITS.mileage
      ? { value }
      : {
          problem: `${quoted(text)} is in ${UNIT_NAMES[unit]} (${unit}), but this dealership uses ${UNIT_NAMES[lot.distanceUnit]}. Choose the file's mileage unit to convert it`,
        };
  });
}

function dayOf(
  row: RowReader,
  field: 'inStockOn' | 'soldOn',
  complaints?: string[],
) {
  const { calendar } = row.habits;
  return row.read(
    field,
    (text, { heading }) => {
      const day = readDay(text, calendar);
      if (day.value && day.value > calendar.today) {
        row.notes.push(
          `${heading}: ${quoted(text)} is in the future, so it is left out`,
        );
        return { value: '' };
      }
      return day;
    },
    complaints,
  );
}

export function datesOf(row: RowReader) {
  const ageDays = row.read(
    'age',
    text => readCount(text, LONGEST_STAY_DAYS),
    row.notes,
  );
  return {
    ageDays,
    // With an age to go by, an unclear date costs nothing.
    inStockOn: dayOf(row, 'inStockOn', ageDays ? [] : row.problems),
    soldOn: dayOf(row, 'soldOn'),
  };
}

export const statusOf = (row: RowReader) =>
  row.read(
    'status',
    text => {
      const value = statusNamed(text);
      return value || namesCondition(text)
        ? { value }
        : {
            problem: `${quoted(text)} is not available, pending or sold, so it is left out`,
          };
    },
    row.notes,
  );
