import { Parser } from 'htmlparser2';

const LINE_TAGS = /^(br|p|div|li|tr|dt|h[1-6]|pre|blockquote|table)$/;
const HIDDEN_TAGS = /^(script|style|title)$/;

export const startsLine = (tag: string) => LINE_TAGS.test(tag);

export const looksLikeHtml = (text: string) =>
  /<(html|body|table|div|span|pre|p|br|b|a)(\s[^<>]*)?\/?>/i.test(text);

/** The visible text of `html`, with a tab between table cells. */
export function htmlToText(html: string): string {
  const pieces: string[] = [];
  const hasLineTags = /<(br|p|div|tr|li)\b/i.test(html);
  let hidden = false;
  let preformatted = false;
  let isAfterCell = false;

  new Parser({
    onopentag(tag) {
      hidden = HIDDEN_TAGS.test(tag);
      preformatted ||= tag === 'pre';
      // Outlook wraps each cell's text in a <p>, which must not break the row.
      const wrapsCellText = isAfterCell && (tag === 'p' || tag === 'div');
      if (startsLine(tag) && !wrapsCellText) {
        pieces.push('\n');
      }
    },
    ontext(text) {
      const keepsLines = preformatted || !hasLineTags;
      isAfterCell &&= text.trim() === '';
      if (!hidden) {
        pieces.push(keepsLines ? text : text.replace(/\s+/g, ' '));
      }
    },
    onclosetag(tag) {
      hidden = false;
      preformatted &&= tag !== 'pre';
      if (/^(td|th|dt)$/.test(tag)) {
        while (pieces.at(-1) === '\n' || pieces.at(-1) === ' ') {
          pieces.pop();
        }
        pieces.push('\t');
        isAfterCell = true;
      } else if (/^(p|table|h[1-6])$/.test(tag)) {
        pieces.push('\n');
      }
    },
  }).end(html);

  return pieces.join('');
}
