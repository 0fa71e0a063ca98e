import { stripVTControlCharacters } from 'node:util';
import { toStorable } from '@lotlight/domain/fields';
import { htmlToText } from '../../intake/reader/htmlToText';

/** How databases and spreadsheets write "nothing here". */
const NOTHING =
  /^(\(?null\)?|nil|nan|none|undefined|unknown|unspecified|not (specified|applicable)|n\/a|na|tbd|tba|\\n|#(n\/a|ref!|value!|name\?|num!|null!|div\/0!)|[-–—?.\s/$]+)$/i;
const INVISIBLE = /[^\P{Cc}\n\t]|[\u200b\ufeff]/gu;
const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ]+/g;
const PLAIN_ASCII = /^[ -~\n]*$/;
/** `="00123"` and `'00123` are how a file asks Excel to keep text as it is. */
const KEPT_AS_TEXT = /^="(.*)"$|^'(0\d*|[=+\-@].*)$/s;
const MARKUP =
  /<\/?(br|p|div|span|ul|ol|li|b|i|u|a|em|strong|font|img|hr|h[1-6]|table|script|style)(\s[^<>]*)?\/?>|&(#x?[\da-f]+|[a-z]{2,8});/i;

/** A cell without its padding and debris; empty when it holds no value. */
export function cleanCell(cell: string): string {
  const text = (
    PLAIN_ASCII.test(cell)
      ? cell
      : toStorable(stripVTControlCharacters(cell))
          .replace(INVISIBLE, '')
          .replace(FULL_WIDTH, letters => letters.normalize('NFKC'))
          .normalize()
  )
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2')
    .trim();
  return NOTHING.test(text) ? '' : text;
}

const withoutMarkup = (text: string) =>
  MARKUP.test(text) ? toStorable(htmlToText(text)) : text;

export const oneLine = (text: string) =>
  withoutMarkup(text).replace(/\s+/g, ' ').trim();

/** Feeds escape their HTML as often as not, hence the two passes. */
export const paragraphs = (text: string) =>
  withoutMarkup(withoutMarkup(text))
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** At most `limit` characters, ending on a whole word where there is one. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) {
    return text;
  }
  const kept = toStorable(text.slice(0, limit - 1));
  const lastSpace = kept.lastIndexOf(' ');
  return `${lastSpace > limit / 2 ? kept.slice(0, lastSpace) : kept}…`;
}

/** A cell as a message shows it. */
export const quoted = (text: string) => `"${shorten(text, 40)}"`;
