import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import Papa from 'papaparse';
import { bestBy, headerScore } from '../columns/header';
import { HEADER_ROWS, Table } from './table';

const SEPARATORS = [',', '\t', ';', '|', '^', '~'];
const SLICE_LENGTH = 64 * 1024;

/**
 * The separator under which the most column names make sense. Papa's own guess,
 * left for files without a header, is misled by titles and by feature lists.
 */
function separatorOf(text: string): string | undefined {
  const lines = text.slice(0, SLICE_LENGTH).split(/[\r\n]+/, HEADER_ROWS);
  const scoreLine = (line: string, delimiter: string) =>
    headerScore(Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
  return bestBy(SEPARATORS, delimiter =>
    Math.max(...lines.map(line => scoreLine(line, delimiter))),
  );
}

/** A stray quote inside a cell is harmless, unless it swallowed other rows. */
function swallowsRows({ data, errors, meta }: Papa.ParseStepResult<string[]>) {
  const holdsRow = (cell: string) =>
    cell.includes('\n') && cell.split(meta.delimiter).length >= data.length;
  return (
    errors.some(({ code }) => code === 'MissingQuotes') ||
    (errors.length > 0 && data.some(holdsRow))
  );
}

async function* slices(text: string, table: Table) {
  let rowStart = 0;
  let start = 0;
  while (start < text.length) {
    const edge = start + SLICE_LENGTH;
    const end = text[edge] === '\n' ? edge + 1 : edge;
    const rowsBefore = table.rowsSeen;
    yield text.slice(start, end).replace(/\r\n?/g, '\n');
    await setImmediate();
    start = end;
    if (table.rowsSeen > rowsBefore) {
      rowStart = end;
    } else if (end - rowStart > LIMITS.importRowLength) {
      throw new Refusal(
        'too_large',
        `Row ${table.rowsSeen + 1} is longer than ${groupDigits(LIMITS.importRowLength)} characters. Look for a quotation mark that isn't closed.`,
      );
    }
  }
}

export function readDelimited(text: string): Promise<Table> {
  const table = new Table();
  const source = Readable.from(slices(text, table));
  return new Promise<Table>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter: separatorOf(text),
      newline: '\n',
      step(row) {
        if (swallowsRows(row)) {
          throw new Refusal(
            'invalid',
            `Row ${table.rowsSeen + 1} has a quotation mark that isn't closed, so the rows after it can't be told apart.`,
          );
        }
        table.add(row.data);
      },
      complete: () => resolve(table),
      error: reject,
    });
  }).finally(() => source.destroy());
}
