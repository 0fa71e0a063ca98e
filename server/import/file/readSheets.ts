import { pipeline, Readable } from 'node:stream';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { DecodeStream } from 'encoding-sniffer';
import { megabytes } from '../../http/upload';
import { readDelimited } from './delimited';
import { limitBytes } from './limitBytes';
import type { Table } from './table';
import { readWorkbook } from './workbook';

const ZIP = 'PK\x03\x04';

/** What else dealer systems export, by how such a file begins. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^\xd0\xcf/, 'an older or password-protected Excel workbook'],
  [/^%PDF/, 'a PDF'],
  [/^(\xff\xd8\xff|\x89PNG)/, 'a picture'],
  [/^\W*<(\?xml|!doctype|html|table)/i, 'a web page or XML'],
  [/^\s*(\[\s*)?\{\s*"/, 'JSON'],
];

/** Gives a file's bytes from the start, in chunks of some tens of kilobytes. */
export type FileSource = () => AsyncIterable<Buffer>;

async function openingOf(source: FileSource) {
  for await (const chunk of source()) {
    return chunk.toString('latin1', 0, 64);
  }
  return '';
}

export async function readSheets(
  source: FileSource,
  userEncoding = 'utf-8',
): Promise<Table[]> {
  const opening = await openingOf(source);
  const format = OTHER_FORMATS.find(([start]) => start.test(opening))?.[1];
  if (format) {
    throw new Refusal(
      'invalid',
      `The file is ${format}. Export or save the stock list as CSV or .xlsx.`,
    );
  }
  const bytes = Readable.from(
    limitBytes(source(), LIMITS.importBytes, megabytes(LIMITS.importBytes)),
  );
  if (opening.startsWith(ZIP)) {
    return readWorkbook(Buffer.concat(await bytes.toArray()));
  }
  // A failure reaches the reader through the stream itself.
  const text = pipeline(bytes, new DecodeStream({ userEncoding }), () => {});
  return [await readDelimited(text)];
}
