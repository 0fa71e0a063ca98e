import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal';
import { openStockFile } from '../stockFile';

export const DURANGO = '1C4RDJDG2KC812376';

export const csv = (rows, options?) => Papa.unparse(rows, options);

export const workbook = (...sheets) =>
  writeExcelFile(
    sheets.map((data, index) => ({
      data,
      sheet: `Sheet ${index + 1}`,
      dateFormat: 'mm/dd/yyyy',
    })),
  )
    .toBlob()
    .then(async blob => Buffer.from(await blob.arrayBuffer()));

/** An odd chunk size, so that line ends and characters get split. */
export const sourceOf = content =>
  async function* () {
    const bytes = Buffer.from(content);
    for (let start = 0; start < bytes.length; start += 2003) {
      yield bytes.subarray(start, start + 2003);
    }
  };

export const open = (content, { choices, lot } = {}) =>
  openStockFile(sourceOf(content), {
    lot: {
      currency: 'USD',
      distanceUnit: 'mi',
      timeZone: 'America/Chicago',
      ...lot,
    },
    today: '2026-06-15',
    choices,
  }).then(file => ({
    ...file,
    rows: file.rows.map(row => ({ ...row, ...row.readAll?.() })),
  }));

/** How one row reads, given its cells by heading. */
export async function readRow(cells, options?) {
  const { rows } = await open(
    csv([{ Stock: 'A1', Model: 'Civic', ...cells }]),
    options,
  );
  return rows[0];
}
