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

export const open = (content, { choices, lot } = {}) =>
  openStockFile(Buffer.from(content), {
    lot: {
      currency: 'USD',
      distanceUnit: 'mi',
      timeZone: 'America/Chicago',
      ...lot,
    },
    today: '2026-06-15',
    choices,
  });

/** How one row reads, given its cells by heading. */
export async function readRow(cells, options?) {
  const { rows } = await open(
    csv([{ Stock: 'A1', Model: 'Civic', ...cells }]),
    options,
  );
  return rows[0];
}
