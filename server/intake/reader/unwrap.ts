import { decode as decodeQuotedPrintable } from 'libqp';
import { htmlText } from './htmlText';

const ADF_START = /<(\w+:)?(adf|prospect)[\s>]/i;
const ESCAPED_ADF_START = /&(lt|#60|#x3c);(adf|prospect)/i;
const QUOTED_ADF_START = /^>[> \t]*<(\?xml|adf|prospect)/im;
const QUOTED_PRINTABLE = /[=]3D["']|=20$/m;

/** Drops the "> " that a forward or a reply puts before each line. */
export const unquoted = (text: string) => text.replace(/^>[> ]*/gm, '');

/** The ADF in a text, freed from what mail programs wrap it in; else null. */
export function adfWithin(text: string): string | null {
  let xml = text;
  if (QUOTED_PRINTABLE.test(xml)) {
    xml = decodeQuotedPrintable(Buffer.from(xml)).toString();
  }
  if (!ADF_START.test(xml) && ESCAPED_ADF_START.test(xml)) {
    xml = htmlText(xml);
  }
  if (QUOTED_ADF_START.test(xml)) {
    xml = unquoted(xml);
  }
  const start = xml.search(ADF_START);
  return start < 0 ? null : xml.slice(start);
}
