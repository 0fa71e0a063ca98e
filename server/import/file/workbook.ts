import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import { fromBufferPromise } from 'yauzl';
import { megabytes } from '../../http/upload';
import { serverPath } from '../../paths';
import { Table, tooLarge } from './table';

const READER_HEAP_LIMITS = [
  '--max-old-space-size=256',
  '--max-semi-space-size=2',
];
const READER_TIMEOUT_MS = 60_000;
const UNPACKED_LIMIT = `${megabytes(LIMITS.importUnpackedBytes)} once unpacked`;

const notAWorkbook = () =>
  new Refusal(
    'invalid',
    "The file is damaged, or isn't an Excel workbook. Save it as .xlsx or CSV and try again.",
  );

/** The reader process verifies that these sizes are true. */
async function checkStatedSizes(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > LIMITS.importZipEntries) {
    throw tooLarge(`${LIMITS.importZipEntries} parts`);
  }
  let total = 0;
  for await (const entry of zip.eachEntry()) {
    total += entry.uncompressedSize;
    if (total > LIMITS.importUnpackedBytes) {
      throw tooLarge(UNPACKED_LIMIT);
    }
  }
}

function toRefusal({ code, signal }: ExecFileException) {
  if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
    return tooLarge(UNPACKED_LIMIT);
  }
  if (signal) {
    return tooLarge('can be read at once');
  }
  return typeof code === 'number' ? notAWorkbook() : undefined;
}

/** Returns the output of printWorkbook.js for `bytes`. */
async function runReader(bytes: Buffer): Promise<Buffer> {
  const reader = promisify(execFile)(
    process.execPath,
    [...READER_HEAP_LIMITS, serverPath('import/file/printWorkbook.js')],
    {
      encoding: 'buffer',
      // Cells can share a string, so the output can far exceed the archive's sizes.
      maxBuffer: LIMITS.importUnpackedBytes,
      timeout: READER_TIMEOUT_MS,
      env: {},
    },
  );
  // A reader that exits early closes the pipe; its exit status is the error.
  reader.child.stdin?.on('error', () => {}).end(bytes);
  const { stdout } = await reader.catch((error: ExecFileException) => {
    throw toRefusal(error) ?? error;
  });
  return stdout;
}

function* splitLines(output: Buffer) {
  for (let start = 0; start < output.length;) {
    const end = output.indexOf('\n', start) + 1 || output.length;
    yield output.subarray(start, end);
    start = end;
  }
}

function parseSheets(readerOutput: Buffer) {
  const sheets: Table[] = [];
  for (const line of splitLines(readerOutput)) {
    if (line.length > LIMITS.importRowLength) {
      throw tooLarge(
        `${groupDigits(LIMITS.importRowLength)} characters in a row`,
      );
    }
    const value: string | string[] = JSON.parse(line.toString());
    if (typeof value === 'string') {
      sheets.push(new Table(value));
    } else {
      sheets.at(-1)?.add(value, line);
    }
  }
  return sheets;
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  await checkStatedSizes(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : notAWorkbook();
  });
  return parseSheets(await runReader(bytes));
}
