import { LIMITS } from '@lotlight/domain/limits';
import type { VehicleStatus } from '@lotlight/domain/vehicle';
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

const MAX_AGE_DAYS = 9_999;
/** A true value, or the date or amount of the sale. */
const SOLD_FLAG = /^(y|yes|t|true|x|sold|[✓✔])$|[1-9]/i;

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

export function readDates(row: RowReader) {
  // Wrapped in an object, because `read` treats 0 as an empty cell.
  const ageDays = row.read(
    'age',
    text => {
      const age = readCount(text, MAX_AGE_DAYS);
      return age.problem === undefined ? { value: { days: age.value } } : age;
    },
    row.notes,
  )?.days;
  // An unreadable date is not an error when the age can replace it.
  const dateErrors = ageDays === undefined ? row.problems : [];
  return {
    ageDays,
    inStockOn: dayOf(row, 'inStockOn', dateErrors),
    soldOn: dayOf(row, 'soldOn'),
  };
}

/** A spreadsheet marks a sale in a "Sold" column, or by "SOLD" as the price. */
function isMarkedSold(row: RowReader) {
  return (
    row.read('isSold', text => ({ value: SOLD_FLAG.test(text) })) ??
    row.read('price', text => ({ value: statusNamed(text) === 'sold' }))
  );
}

export function readStatus(row: RowReader): VehicleStatus | undefined {
  if (isMarkedSold(row)) {
    return 'sold';
  }
  return row.read(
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
}
