import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { fromBufferPromise } from 'yauzl';
import { megabytes } from '../../http/upload';
import { serverPath } from '../../paths';
import { Table, tooLarge } from './table';

const READER_HEAP_MB = 256;
const READER_TIMEOUT_MS = 60_000;

const notAWorkbook = () =>
  new Refusal(
    'invalid',
    "The file is damaged, or isn't an Excel workbook. Save it as .xlsx or CSV and try again.",
  );

/** Unpacks to nowhere: yauzl stops at an entry that outgrows its stated size. */
async function checkUnpackedSize(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > LIMITS.importZipEntries) {
    throw tooLarge(`${LIMITS.importZipEntries} parts`);
  }
  let total = 0;
  for await (const entry of zip.eachEntry()) {
    total += entry.uncompressedSize;
    if (total > LIMITS.importUnpackedBytes) {
      throw tooLarge(`${megabytes(LIMITS.importUnpackedBytes)} once unpacked`);
    }
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function collectSheets(input: Readable) {
  const sheets: Table[] = [];
  for await (const line of createInterface({ input })) {
    const value: string | string[] = JSON.parse(line);
    if (typeof value === 'string') {
      sheets.push(new Table(value));
    } else {
      sheets.at(-1)?.add(value);
    }
  }
  return sheets;
}

async function runReader(bytes: Buffer): Promise<Table[]> {
  const reader = spawn(
    process.execPath,
    [
      `--max-old-space-size=${READER_HEAP_MB}`,
      serverPath('import/file/printWorkbook.js'),
    ],
    { stdio: ['pipe', 'pipe', 'ignore'], timeout: READER_TIMEOUT_MS, env: {} },
  );
  try {
    const [sheets] = await Promise.all([
      collectSheets(reader.stdout),
      finished(reader.stdin.end(bytes), { readable: false }),
      once(reader, 'close'),
    ]);
    if (reader.signalCode) {
      throw tooLarge('can be read at once');
    }
    if (reader.exitCode !== 0) {
      throw notAWorkbook();
    }
    return sheets;
  } finally {
    reader.kill();
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  await checkUnpackedSize(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : notAWorkbook();
  });
  return runReader(bytes);
}
