import { Parser } from 'htmlparser2';
import { startsLine } from './htmlText';

type Attributes = Partial<Record<string, string>>;

export interface Field {
  tag: string;
  attributes: Attributes;
  text: string;
  inContact: boolean;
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
  /^(id|requestdate|year|make|model|trim|vin|stock(number)?|odometer|(first|last)?name|email|phone|comments?)$/;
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
          enter(openProspect(attributes));
        } else if (SECTION.test(tag)) {
          const next = { tag, attributes, fields: [] };
          (prospects.at(-1) ?? openProspect({})).sections.push(next);
          enter(next);
        } else if (tag === 'contact' || tag === 'option') {
          group = tag;
          field = undefined;
        } else if (FIELD.test(tag) && group !== 'option') {
          field = { tag, attributes, text: '', inContact: group === 'contact' };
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
  ).end(xml.replace(MARKUP, mend));

  return prospects;
}
