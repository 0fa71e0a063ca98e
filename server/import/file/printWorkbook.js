// Reads an .xlsx file from standard input and prints JSON lines: each sheet's
// name, then its rows. It runs as a process of its own because the library
// blocks its thread, and a sparse sheet can make it use any amount of memory.
const { finished, pipeline } = require('node:stream/promises');
const readWorkbook = require('read-excel-file/universal');
const { fromBufferPromise } = require('yauzl');

const EXCEL_DIGITS = 15;
const CHUNK_LENGTH = 32_768;

function cellText(cell) {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  }
  return typeof cell === 'number' && !Number.isInteger(cell)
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

/** A write for each line would take as long as the parsing. */
function* joinIntoChunks(texts) {
  let chunk = '';
  for (const text of texts) {
    chunk += text;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Unpacks and discards: yauzl throws at an entry that exceeds its stated size. */
async function verifyStatedSizes(bytes) {
  const zip = await fromBufferPromise(bytes);
  for await (const entry of zip.eachEntry()) {
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function main() {
  const bytes = Buffer.concat(await process.stdin.toArray());
  const [sheets] = await Promise.all([
    readWorkbook(bytes),
    verifyStatedSizes(bytes),
  ]);
  await pipeline(joinIntoChunks(lines(sheets)), process.stdout);
}

main();
