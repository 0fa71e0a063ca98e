import { decode as decodeQuotedPrintable } from 'libqp';
import { htmlToText } from './htmlToText';

const ADF_START = /<(\w+:)?(adf|prospect)[\s>]/i;
const ESCAPED_ADF_START = /&(lt|#60|#x3c);(adf|prospect)/i;
const QUOTED_ADF_START = /^>[> \t\u00a0]*<(\?xml|adf|prospect)/im;
/** An escaped "=", trailing space or UTF-8 sequence, or a soft line break. */
const QUOTED_PRINTABLE =
  /[=]3D["']|=20$|=[C-F][\dA-F]=[89AB][\dA-F]|^.{73,75}=$/m;
const QUOTED_PRINTABLE_RESIDUE =
  /(?<=[\s>])=20(?=[\s<])|=20(?=<\/(?!comment))/g;

/** Removes the "> " that a forward or a reply puts before each line. */
export const stripQuoteMarkers = (text: string) =>
  text.replace(/^>[> \u00a0]*/gm, '');

const unquoteAdf = (text: string) =>
  QUOTED_ADF_START.test(text) ? stripQuoteMarkers(text) : text;

/** The ADF in `text`, without quoting, transfer encoding or HTML escapes. */
export function extractAdf(text: string): string | null {
  let xml = unquoteAdf(text);
  if (QUOTED_PRINTABLE.test(xml)) {
    xml = decodeQuotedPrintable(Buffer.from(xml)).toString();
  }
  if (!ADF_START.test(xml) && ESCAPED_ADF_START.test(xml)) {
    xml = unquoteAdf(htmlToText(xml));
  }
  const startIndex = xml.search(ADF_START);
  return startIndex < 0
    ? null
    : xml.slice(startIndex).replace(QUOTED_PRINTABLE_RESIDUE, '');
}
