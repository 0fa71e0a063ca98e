import { LIMITS } from '@lotlight/domain/limits';
import type { Reading } from '@lotlight/domain/numbers';
import { findVin, isValidVin, normalizeVin } from '@lotlight/domain/vin';
import { readYear } from '../cells/amounts';
import { calmName, normalizeMake, parseTitle } from '../cells/names';
import { oneLine, quoted } from '../cells/text';
import type { RowReader } from './RowReader';

const REFORMATTED = /^(\d+\.0|[1-9]\d{0,2}([,\u00a0\u202f]\d{3})+)$/;

/** Undoes what a spreadsheet does to a code that it takes for a number. */
function restoreCode(cell: string): Reading<string> {
  const code = oneLine(cell);
  const [, fraction, exponent] = /^\d[.,](\d+)e\+?(\d\d?)$/i.exec(code) ?? [];
  if (fraction) {
    return fraction.length >= Number(exponent)
      ? { value: String(Number(code.replace(',', '.'))) }
      : { problem: `${quoted(cell)} has lost digits in a spreadsheet` };
  }
  return {
    value: REFORMATTED.test(cell) ? code.replace(/\.0$|[, ]/g, '') : code,
  };
}

/** A cut number would name another car, so one that is too long is refused. */
function readCode(
  row: RowReader,
  field: 'vin' | 'chassisNumber' | 'stockNumber',
) {
  return row.read(field, cell => {
    const code = row.habits.verbatim ? { value: cell } : restoreCode(cell);
    return code.value && code.value.length > LIMITS.stockNumber
      ? {
          problem: `${quoted(cell)} is longer than ${LIMITS.stockNumber} characters`,
        }
      : code;
  });
}

function readVin(row: RowReader) {
  const inVinColumn = readCode(row, 'vin');
  const chassisNumber = readCode(row, 'chassisNumber');
  const written =
    inVinColumn ?? (row.habits.verbatim ? '' : chassisNumber) ?? '';
  const plain = normalizeVin(written);
  // "PENDING" and "00000" stand in for a number, and many cars can share them.
  const isNumber = /[1-9]/.test(plain) && !/^(.)\1+$/.test(plain);
  const vin =
    isNumber &&
    (isValidVin(plain)
      ? plain
      : written.toUpperCase().split(/\W+/).find(isValidVin));
  if (vin) {
    const isOther =
      chassisNumber &&
      findVin(chassisNumber) !== vin &&
      !vin.endsWith(normalizeVin(chassisNumber));
    return { vin, chassisNumber: isOther ? chassisNumber : undefined };
  }
  const kept = chassisNumber ?? (isNumber ? inVinColumn : undefined);
  if (inVinColumn) {
    const outcome =
      kept === inVinColumn ? 'kept as the chassis number' : 'left out';
    row.notes.push(
      `${quoted(inVinColumn)} is not a valid VIN, so it is ${outcome}`,
    );
  }
  return { vin: undefined, chassisNumber: kept };
}

/** Which car a row is about. */
export function readIdentity(row: RowReader) {
  const thisYear = parseInt(row.habits.calendar.today, 10);
  const title = parseTitle(row.line('title') ?? '');
  const { vin, chassisNumber } = readVin(row);
  const model = row.line('model', calmName);
  return {
    vin,
    chassisNumber,
    ownId: row.line('ownId'),
    stockNumber: readCode(row, 'stockNumber'),
    year:
      row.read('year', text => readYear(text, thisYear)) ??
      readYear(title.year ?? '', thisYear).value,
    make:
      row.line('make', normalizeMake) ??
      (normalizeMake(title.make ?? '') || undefined),
    model: model ?? (calmName(title.model ?? '') || undefined),
    isModelFromTitle: !model,
    trim: row.line('trim', calmName),
  };
}
