import type { Dealership } from '@lotlight/domain/account';
import { splitIntoBatches } from '../batches';
import type { Db } from '../db/connect';
import { BYTE_ORDER_MARK, csvLines, type Cell } from './csv';

export type Column<Row> = [heading: string, cell: (row: Row) => Cell];

interface Sheet<Row> {
  columns(dealership: Dealership): Column<Row>[];
  /** Every row's id, in the file's order. */
  list(db: Db, dealershipId: string): Promise<{ id: string }[]>;
  load(db: Db, dealershipId: string, ids: string[]): Promise<Row[]>;
}

const PAGE = 200;

/** A CSV file a page at a time, so that a slow download holds no connection. */
export const defineSheet = <Row extends { id: string }>(sheet: Sheet<Row>) =>
  async function* (db: Db, dealership: Dealership) {
    const columns = sheet.columns(dealership);
    const listed = await sheet.list(db, dealership.id);
    yield BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading)]);
    for (const page of splitIntoBatches(listed, PAGE)) {
      const ids = page.map(({ id }) => id);
      const loaded = await sheet.load(db, dealership.id, ids);
      const byId = new Map(loaded.map(row => [row.id, row]));
      const rows = ids.flatMap(id => byId.get(id) ?? []);
      yield csvLines(rows.map(row => columns.map(([, cell]) => cell(row))));
    }
  };

export const amount = (cents: number | null) =>
  cents === null ? null : (cents / 100).toFixed(2);
