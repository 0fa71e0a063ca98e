import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import { cleanCell, quoted } from './cells/text';
import { knownHeader } from './columns/header';
import { detectLayout, type Column, type Layout } from './columns/layout';
import type { Choices, Field } from './fields';
import { readSheets, type FileSource } from './file/readSheets';
import { tooLarge, type Row } from './file/table';
import { detectHabits } from './rows/habits';
import { readCar, type CarRow, type SkippedRow } from './rows/readCar';
import type { Lot } from './rows/RowReader';
import { isNonDataRow, shapeCheck } from './rows/shape';

export interface StockFile {
  columns: Column[];
  signature: string;
  /** The choices in force: those given, over those remembered. */
  choices: Choices;
  /** Why nothing can be imported until the owner says what the columns hold. */
  obstacle: string | undefined;
  /** About the file as a whole. */
  warnings: string[];
  rows: (CarRow | SkippedRow)[];
}

interface Reader {
  lot: Lot;
  today: string;
  choices?: Choices;
  recall?(signature: string): Promise<Choices | undefined>;
}

/** The first sheet that lists cars, and a warning for each further one. */
async function readLayout(source: FileSource, { encoding }: Choices) {
  const sheets = (await readSheets(source, encoding)).filter(
    sheet => sheet.rows.length > 0,
  );
  const lists = sheets.filter(
    sheet => sheet.rows.length > 1 && knownHeader(sheet.rows),
  );
  const sheet = lists[0] ?? sheets[0];
  if (!sheet) {
    throw new Refusal(
      'invalid',
      'The file is empty. Export the stock list again.',
    );
  }
  const layout = detectLayout(sheet.rows);
  if (layout.rows.length > LIMITS.importRows) {
    throw tooLarge(`${groupDigits(LIMITS.importRows)} rows`);
  }
  const warnings = lists
    .slice(1)
    .map(
      ({ name }) =>
        `The sheet ${quoted(cleanCell(name))} is not read. Save it as its own file to import it.`,
    );
  return { layout, warnings };
}

function missingColumns({ header, columns, rows }: Layout) {
  const has = (...fields: Field[]) =>
    columns.some(({ field }) => field && fields.includes(field));
  return {
    isUnusable: !has('vin', 'chassisNumber', 'stockNumber', 'model', 'title'),
    cause: header
      ? 'No column is known to hold the VIN, stock number or model.'
      : 'The file has no header row to name its columns.',
    warnings: [
      rows.length === 0 && 'The file has a header, but no cars below it.',
      !has('price') &&
        'No column is read as the price. Cost, invoice, wholesale, MSRP and payments are never taken for it.',
      !has('mileage') && 'No column is read as the mileage.',
    ].filter(warning => warning !== false),
  };
}

/** Reads a dealer system's export as far as knowing what its rows say. */
export async function openStockFile(
  source: FileSource,
  { lot, today, choices: given = {}, recall }: Reader,
): Promise<StockFile> {
  const first = await readLayout(source, {});
  const { signature } = first.layout;
  const choices = { ...(await recall?.(signature)), ...given };
  const found = choices.encoding ? await readLayout(source, choices) : first;

  const columns = found.layout.columns.map((column, index) =>
    choices.columns
      ? { ...column, field: choices.columns[index] ?? null }
      : column,
  );
  const layout = { ...found.layout, columns };
  const habits = detectHabits(layout, choices, lot, today);
  const shapeProblem = shapeCheck(layout);
  const missing = missingColumns(layout);
  const needsOwner = missing.isUnusable || (!layout.header && !choices.columns);

  function readRow(row: Row) {
    const { number, cells } = row;
    if (isNonDataRow(number, cells, layout)) {
      return [];
    }
    const reason = shapeProblem(row);
    return reason ? { row: number, reason } : readCar(row, cells, habits);
  }

  return {
    columns,
    signature,
    choices,
    obstacle: needsOwner ? missing.cause : undefined,
    warnings: [...found.warnings, ...missing.warnings],
    rows: needsOwner ? [] : layout.rows.flatMap(readRow),
  };
}
