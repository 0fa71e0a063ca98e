import { Parser } from 'htmlparser2';
import { startsLine } from './htmlToText';

type Attributes = Partial<Record<string, string>>;

export interface Field {
  tag: string;
  attributes: Attributes;
  text: string;
  /** The attributes of the enclosing <contact>. Its fields share this object. */
  contact: Attributes | undefined;
}

/** A prospect's vehicle, customer, vendor or provider, or the prospect itself. */
export interface Section {
  tag: string;
  attributes: Attributes;
  fields: Field[];
}

export interface Prospect extends Section {
  sections: Section[];
}

const SECTION = /^(vehicle|customer|vendor|provider)$/;
const FIELD =
  /^(id|requestdate|year|make|model|trim|vin|stock(number)?|odometer|(first|last|full)?name|first|last|email(address)?|(home|work|day|evening|cell|mobile|tele)?phone(number)?|comments?)$/;
// CDATA, a comment, a tag or declaration, or else a lone "<".
const MARKUP =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<[/?!]?[a-z][\w:.-]*(?:[\s/?][^<>]*)?>|</gi;

/** Mends what would make any parser swallow text: stray "<" and unpaired quotes. */
function mend(markup: string): string {
  if (markup === '<') {
    return '&lt;';
  }
  if (markup.startsWith('<!')) {
    return markup;
  }
  const pieces = markup.replace(/[‘’]/g, "'").split(/["“”]/);
  return pieces.join(pieces.length % 2 === 1 ? '"' : '');
}

const COMMENTS_TAG = /(<\/?(?:\w+:)?comments?>)/i;
const HTML_OR_CDATA =
  /^<(!|\/?(a|b|i|u|p|br|hr|em|strong|font|span|div|pre|img|[ou]l|li|h[1-6]|html|body|table|tbody|t[rdh])[\s/>])/i;

/** Escapes tags that a buyer typed, such as "<this car>", in closed <comments>. */
function escapeComments(xml: string): string {
  const parts = xml.split(COMMENTS_TAG);
  // Tags have odd indexes, and the text between two tags an even index.
  for (let index = 2; index < parts.length - 1; index += 2) {
    const [previousTag = '', text = '', nextTag = ''] = parts.slice(
      index - 1,
      index + 2,
    );
    if (!previousTag.startsWith('</') && nextTag.startsWith('</')) {
      parts[index] = text.replace(MARKUP, markup =>
        HTML_OR_CDATA.test(markup) ? markup : markup.replace('<', '&lt;'),
      );
    }
  }
  return parts.join('');
}

const plainTag = (name: string) => name.replace(/^[^:]*:|[_-]/g, '');

/**
 * Flattens ADF into sections of fields. Nesting is not trusted, because senders
 * leave tags open and close the wrong ones. The parser runs in its HTML mode,
 * which knows "&nbsp;" and never reads a DTD or its entities.
 */
export function parseProspects(xml: string): Prospect[] {
  const prospects: Prospect[] = [];
  let section: Section | undefined;
  let field: Field | undefined;
  let group: string | undefined;
  let groupAttributes: Attributes | undefined;
  let isInTradeIn = false;

  function openProspect(attributes: Attributes) {
    const prospect: Prospect = {
      tag: 'prospect',
      attributes,
      fields: [],
      sections: [],
    };
    prospects.push(prospect);
    return prospect;
  }

  function enter(next: Section | undefined) {
    section = next;
    field = undefined;
    group = undefined;
  }

  new Parser(
    {
      onopentag(name, attributes) {
        const tag = plainTag(name);
        if (tag === 'prospect') {
          isInTradeIn = false;
          enter(openProspect(attributes));
        } else if (tag === 'tradein') {
          isInTradeIn = true;
        } else if (SECTION.test(tag)) {
          const defaults = isInTradeIn ? { interest: 'trade-in' } : {};
          const next = {
            tag,
            attributes: { ...defaults, ...attributes },
            fields: [],
          };
          (prospects.at(-1) ?? openProspect({})).sections.push(next);
          enter(next);
        } else if (tag === 'contact' || tag === 'option') {
          group = tag;
          groupAttributes = attributes;
          field = undefined;
        } else if (FIELD.test(tag) && group !== 'option') {
          field = {
            tag,
            attributes,
            text: '',
            contact: group === 'contact' ? groupAttributes : undefined,
          };
          section?.fields.push(field);
        } else if (field && startsLine(tag)) {
          field.text += '\n';
        } else if (tag === 'address') {
          field = undefined;
        }
      },
      ontext(text) {
        if (field) {
          field.text += text;
        }
      },
      onclosetag(name) {
        const tag = plainTag(name);
        if (tag === section?.tag) {
          enter(prospects.at(-1));
        } else if (tag === 'tradein') {
          isInTradeIn = false;
        } else if (tag === group) {
          group = undefined;
        } else if (tag === field?.tag) {
          field = undefined;
        }
      },
    },
    {
      recognizeCDATA: true,
      recognizeSelfClosing: true,
      openImpliesClose: false,
    },
  ).end(escapeComments(xml).replace(MARKUP, mend));

  return prospects;
}
