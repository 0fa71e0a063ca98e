import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import { fromBufferPromise } from 'yauzl';
import { megabytes } from '../../http/upload';
import { serverPath } from '../../paths';
import { limitBytes } from './limitBytes';
import { splitLines } from './splitLines';
import { Table, tooLarge, tooLargeForMemory } from './table';

// The first stops a sparse sheet; the second saves about 25 MB for a large workbook.
const READER_HEAP_LIMITS = [
  '--max-old-space-size=256',
  '--max-semi-space-size=2',
];
const READER_TIMEOUT_MS = 60_000;
const MAX_UNPACKED_SIZE = megabytes(LIMITS.importUnpackedBytes);

const notAWorkbook = () =>
  new Refusal(
    'invalid',
    "The file is damaged, or isn't an Excel workbook. Save it as .xlsx or CSV and try again.",
  );

/** Checks the sizes in the zip's directory against the limits. The reader verifies them. */
async function checkStatedSizes(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > LIMITS.importZipEntries) {
    throw tooLarge(`${LIMITS.importZipEntries} parts`);
  }
  let total = 0;
  for await (const entry of zip.eachEntry()) {
    total += entry.uncompressedSize;
    if (total > LIMITS.importUnpackedBytes) {
      throw tooLarge(`${MAX_UNPACKED_SIZE} once unpacked`);
    }
  }
}

/** Returns the output of printWorkbook.js for `bytes`, in chunks. */
async function runReader(bytes: Buffer): Promise<Buffer[]> {
  const reader = spawn(
    process.execPath,
    [...READER_HEAP_LIMITS, serverPath('import/file/printWorkbook.js')],
    { stdio: ['pipe', 'pipe', 'ignore'], timeout: READER_TIMEOUT_MS, env: {} },
  );
  // Cells can share a string, so the output can far exceed the archive's sizes.
  const output = limitBytes(
    reader.stdout,
    LIMITS.importUnpackedBytes,
    `${MAX_UNPACKED_SIZE} of text in its cells`,
  );
  try {
    const [chunks] = await Promise.all([
      Readable.from(output).toArray(),
      finished(reader.stdin.end(bytes), { readable: false }),
      once(reader, 'close'),
    ]);
    if (reader.signalCode) {
      throw tooLargeForMemory();
    }
    if (reader.exitCode !== 0) {
      throw notAWorkbook();
    }
    return chunks;
  } finally {
    reader.kill();
  }
}

function parseSheets(readerOutput: Buffer[]) {
  const sheets: Table[] = [];
  for (const line of splitLines(readerOutput)) {
    const json = line.toString();
    if (json.length > LIMITS.importRowLength) {
      throw tooLarge(
        `${groupDigits(LIMITS.importRowLength)} characters in one row`,
      );
    }
    const value: string | string[] = JSON.parse(json);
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
