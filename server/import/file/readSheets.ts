import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { megabytes } from '../../http/upload';
import { readDelimited } from './delimited';
import { tooLarge, type Table } from './table';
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

export const fileTooLarge = () => tooLarge(megabytes(LIMITS.importBytes));

export async function readSheets(
  bytes: Buffer,
  encoding = 'utf-8',
): Promise<Table[]> {
  if (bytes.length > LIMITS.importBytes) {
    throw fileTooLarge();
  }
  const opening = bytes.toString('latin1', 0, 64);
  if (opening.startsWith(ZIP)) {
    return readWorkbook(bytes);
  }
  const format = OTHER_FORMATS.find(([start]) => start.test(opening))?.[1];
  if (format) {
    throw new Refusal(
      'invalid',
      `The file is ${format}. Export or save the stock list as CSV or .xlsx.`,
    );
  }
  return [await readDelimited(legacyHookDecode(bytes, encoding))];
}
