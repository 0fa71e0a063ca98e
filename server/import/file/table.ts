import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';

/** Packed outside the heap, where a large file's cells would take four times the room. */
export class Row {
  /** As a spreadsheet shows it: titles, the header and empty rows all count. */
  readonly number: number;
  readonly width: number;
  readonly #packed: Buffer;

  constructor(number: number, cells: string[], json?: Buffer) {
    this.number = number;
    this.width = cells.length;
    this.#packed = json ?? Buffer.from(JSON.stringify(cells));
  }

  get cells(): string[] {
    return JSON.parse(this.#packed.toString());
  }
}

/** How many filled rows may stand above the first car. */
export const HEADER_ROWS = 30;

export const tooLarge = (limit: string) =>
  new Refusal(
    'too_large',
    `The file holds more than ${limit}. Split it, or leave out columns that aren't needed.`,
  );

export const tooLargeForMemory = () => tooLarge('can be read at once');

/** The filled rows of one sheet, refused as soon as they pass a limit. */
export class Table {
  readonly rows: Row[] = [];
  readonly name: string;
  rowsSeen = 0;
  #cellCount = 0;

  constructor(name = '') {
    this.name = name;
  }

  /** `json` is `cells` as JSON, if the caller already has it. */
  add(cells: string[], json?: Buffer) {
    this.rowsSeen += 1;
    this.#cellCount += cells.length;
    if (cells.length > LIMITS.importColumns) {
      throw tooLarge(`${LIMITS.importColumns} columns`);
    }
    if (this.#cellCount > LIMITS.importCells) {
      throw tooLarge(`${groupDigits(LIMITS.importCells)} cells`);
    }
    if (cells.some(cell => /\S/.test(cell))) {
      this.rows.push(new Row(this.rowsSeen, cells, json));
    }
    if (this.rows.length > LIMITS.importRows + HEADER_ROWS) {
      throw tooLarge(`${groupDigits(LIMITS.importRows)} rows`);
    }
  }
}
