import { Parser } from 'htmlparser2';

const LINE_TAGS = /^(br|p|div|li|tr|dt|h[1-6]|pre|blockquote|table)$/;
const HIDDEN_TAGS = /^(script|style|title)$/;

export const startsLine = (tag: string) => LINE_TAGS.test(tag);

export const looksLikeHtml = (text: string) =>
  /<(html|body|table|div|span|pre|p|br|b|a)(\s[^<>]*)?\/?>/i.test(text);

/** What a reader of the page would see, with a tab between table cells. */
export function htmlText(html: string): string {
  const pieces: string[] = [];
  const hasLineTags = /<(br|p|div|tr|li)\b/i.test(html);
  let hidden = false;
  let preformatted = false;

  new Parser({
    onopentag(tag) {
      hidden = HIDDEN_TAGS.test(tag);
      preformatted ||= tag === 'pre';
      pieces.push(startsLine(tag) ? '\n' : '');
    },
    ontext(text) {
      const keepsLines = preformatted || !hasLineTags;
      if (!hidden) {
        pieces.push(keepsLines ? text : text.replace(/\s+/g, ' '));
      }
    },
    onclosetag(tag) {
      hidden = false;
      preformatted &&= tag !== 'pre';
      if (/^(td|th|dt)$/.test(tag)) {
        pieces.push('\t');
      } else if (/^(p|table|h[1-6])$/.test(tag)) {
        pieces.push('\n');
      }
    },
  }).end(html);

  return pieces.join('');
}
