// Reads an .xlsx file from standard input and prints JSON lines: each sheet's
// name, then its rows. It runs as a process of its own because the library
// blocks its thread, and a sparse sheet can make it use any amount of memory.
const { Readable } = require('node:stream');
const { arrayBuffer } = require('node:stream/consumers');
const readWorkbook = require('read-excel-file/universal');

const EXCEL_DIGITS = 15;

function cellText(cell) {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  }
  return typeof cell === 'number'
    ? String(Number(cell.toPrecision(EXCEL_DIGITS)))
    : String(cell ?? '');
}

function* lines(sheets) {
  for (const { sheet, data } of sheets) {
    yield `${JSON.stringify(String(sheet))}\n`;
    for (const row of data) {
      const filled = row.some(cell => cell !== null);
      yield `${JSON.stringify(filled ? row.map(cellText) : [])}\n`;
    }
  }
}

arrayBuffer(process.stdin)
  .then(bytes => readWorkbook(bytes))
  .then(sheets => Readable.from(lines(sheets)).pipe(process.stdout));
