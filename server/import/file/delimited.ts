import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import Papa from 'papaparse';
import { bestBy, headerScore } from '../columns/header';
import { HEADER_ROWS, Table } from './table';

const SEPARATORS = [',', '\t', ';', '|', '^', '~'];

/**
 * The separator under which the most column names make sense. Papa's own guess,
 * left for files without a header, is misled by titles and by feature lists.
 */
function separatorOf(opening: string): string {
  const lines = opening.split(/[\r\n]+/, HEADER_ROWS);
  const scoreLine = (line: string, delimiter: string) =>
    headerScore(Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
  return (
    bestBy(SEPARATORS, delimiter =>
      Math.max(...lines.map(line => scoreLine(line, delimiter))),
    ) ??
    Papa.parse(opening, { preview: 1, skipEmptyLines: true }).meta.delimiter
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

/** Yields `text` with normalized line ends, and throws at a row over the length limit. */
async function* evenLines(text: AsyncIterable<string>, table: Table) {
  let rowLength = 0;
  let endedInReturn = false;
  for await (const chunk of text) {
    const rowsBefore = table.rowsSeen;
    const start = endedInReturn && chunk.startsWith('\n') ? 1 : 0;
    endedInReturn = chunk.endsWith('\r');
    yield chunk.slice(start).replace(/\r\n?/g, '\n');
    // Lets the parser consume the chunk, so that `table.rowsSeen` is current.
    await setImmediate();
    rowLength = table.rowsSeen > rowsBefore ? 0 : rowLength + chunk.length;
    if (rowLength > LIMITS.importRowLength) {
      throw new Refusal(
        'too_large',
        `Row ${table.rowsSeen + 1} is longer than ${groupDigits(LIMITS.importRowLength)} characters. Look for a quotation mark that isn't closed.`,
      );
    }
  }
}

export function readDelimited(text: AsyncIterable<string>): Promise<Table> {
  const table = new Table();
  const source = Readable.from(evenLines(text, table));
  return new Promise<Table>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter: separatorOf,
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
