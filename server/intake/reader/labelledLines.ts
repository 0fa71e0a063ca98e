import { LIMITS } from '@lotlight/domain/limits';

const OWNER = '(?:(?:customer|buyer|shopper|contact|lead|caller|your)s? )?';
const PHONE_KIND = '(?:(?:home|day|daytime|evening|work|primary|best) )?';

// Matched against a label in lower case, without digits or punctuation.
const LABELS = {
  name: `${OWNER}(full )?name|customer|buyer|shopper`,
  firstName: `${OWNER}(first|given) ?name|prénom`,
  lastName: `${OWNER}(last ?|family |sur)name|nom`,
  email: `${OWNER}e ?mail( address)?|courriel`,
  mobile: `${OWNER}(cell|mobile) ?(phone)?( number| no)?`,
  phone: `${OWNER}${PHONE_KIND}(phone|t[eé]l[eé]phone|tel) ?(number|no)?|caller( id)?|(contact|caller|call ?back) number`,
  message: `${OWNER}(additional )?(messages?( body)?|comments?( questions)?|questions?( comments)?|notes?|[ie]nquiry)`,
  description: 'description',
  from: 'from',
  source: '(lead )?(source|provider)',
  vehicle: '(vehicle|car)( of interest)?|interested in|inventory item',
  year: '(vehicle |model )?year',
  make: '(vehicle )?make',
  model: '(vehicle )?model',
  trim: '(vehicle )?trim',
  vin: '(vehicle )?vin( number| no)?',
  stock: '(vehicle |inventory )?(stock|stk) ?(number|no|num|id)?',
  dealer: '(dealer(ship)?|seller|vendor)( info(rmation)?| details| contact)?',
  tradeIn: 'trade( ?in)?( .+)?',
};

export type Topic = keyof typeof LABELS;

export interface Line {
  text: string;
  /** Set on any "Label: value" line, whether or not the label is known. */
  value?: string;
  topic?: Topic;
  /** The line is a known label without a colon. */
  isLabelOnly?: boolean;
}

const TOPICS = Object.entries(LABELS).map(([topic, pattern]) => ({
  topic: topic as Topic,
  pattern: new RegExp(`^(?:${pattern})$`),
}));

/** Up to four words, with an optional index as in "Phone 1". */
const LABEL = String.raw`\p{L}[\p{L}'’#?./_-]{0,24}(?: [\p{L}'’#?./_-]{1,24}){0,3}(?: \d(?=:\s))?`;
/** A label, optionally in *bold*, then a colon or a table cell's tab. */
const LABEL_AND_VALUE = new RegExp(
  String.raw`^[*•\- ]{0,4}(${LABEL})[* ]{0,40}(?::(?!//)|\t)\*{0,2}(.*)$`,
  'u',
);
/** Web form plug-ins print each label on a line of its own, without a colon. */
const LABEL_ONLY = new RegExp(String.raw`^\*{0,2}(${LABEL})\*{0,2}$`, 'u');
const PAIR_SEPARATOR = new RegExp(
  String.raw`(?:[,;|\t]|  )(?= ?${LABEL}:\s)`,
  'u',
);

const MAX_PAIRS = 30;
const SENTENCE = /[.?]$|^trade\W?in (?!vehicle|info|details)/i;
const SUPPORT_FOOTER = /\b(support|customer (service|care))\b/i;
/** Topics that buyers label inside their own message, to describe a trade-in. */
const TRADE_IN_TOPIC = /^(year|make|model|trim|tradeIn)$/;

function findTopic(label: string): Topic | undefined {
  const normalized = label
    .normalize()
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\P{L}+/gu, ' ')
    .trim();
  return TOPICS.find(({ pattern }) => pattern.test(normalized))?.topic;
}

function parseLine(text: string): Line {
  const [, label = '', value] = LABEL_AND_VALUE.exec(text) ?? [];
  if (value !== undefined) {
    return { text, value: value.trim(), topic: findTopic(label) };
  }
  const topic =
    LABEL_ONLY.test(text) && !SENTENCE.test(text) && findTopic(text);
  return topic ? { text, value: '', topic, isLabelOnly: true } : { text };
}

const isFreeText = (line: Line | undefined) =>
  line?.topic === 'message' || line?.topic === 'description';

/** Splits "Name: Ann, Phone: 555-0142" into pairs. A message is never split. */
function splitPairs(text: string): Line[] {
  const lines: Line[] = [];
  let remainder = parseLine(text.replaceAll('\u00a0', ' ').trim());
  const isKnown = Boolean(remainder.topic);
  while (isKnown && !isFreeText(remainder) && lines.length < MAX_PAIRS) {
    const valueIndex = remainder.text.length - (remainder.value ?? '').length;
    const separator = PAIR_SEPARATOR.exec(remainder.value ?? '');
    if (!separator) {
      break;
    }
    const endIndex = valueIndex + separator.index;
    lines.push(parseLine(remainder.text.slice(0, endIndex).trim()));
    remainder = parseLine(remainder.text.slice(endIndex + 1).trim());
  }
  return [...lines, remainder];
}

const isLabelled = (line: Line | undefined) => line?.value !== undefined;

/** Under "Trade-in:" a make is the trade-in's; under "Dealer:" a phone is the dealer's. */
function resolveTopic(heading: Topic | undefined, topic: Topic): Topic {
  const belongsToHeading =
    (heading === 'tradeIn' && /^(year|make|model|trim|vin)$/.test(topic)) ||
    (heading === 'dealer' && /^(name|phone|mobile|email)$/.test(topic));
  return belongsToHeading ? heading : topic;
}

/** Whether prose follows the labels at `startIndex` within the same paragraph. */
function isListInProse(lines: Line[], startIndex: number): boolean {
  const nextLine = lines
    .slice(startIndex, startIndex + MAX_PAIRS)
    .find(
      line =>
        !isLabelled(line) || (line.topic && !TRADE_IN_TOPIC.test(line.topic)),
    );
  return (
    nextLine !== undefined && !isLabelled(nextLine) && nextLine.text !== ''
  );
}

const startsSupportFooter = (lines: Line[], index: number) =>
  lines[index - 1]?.text === '' &&
  !lines[index]?.topic &&
  SUPPORT_FOOTER.test(lines[index]?.text ?? '') &&
  /^(phone|email)$/.test(lines[index + 1]?.topic ?? '');

/**
 * A message extends to the next known label or block of labels, so that a
 * buyer's own "PS: ..." stays part of it.
 */
function continuesMessage(message: Line, lines: Line[], index: number) {
  const line = lines[index];
  if (line?.isLabelOnly) {
    return !message.isLabelOnly && !lines[index + 1]?.topic;
  }
  if (!isLabelled(line)) {
    return !startsSupportFooter(lines, index);
  }
  const isSingleUnknownLabel = !line?.topic && !isLabelled(lines[index + 1]);
  const followsMessage = lines[index - 1]?.text !== '' && line?.value !== '';
  return (
    isSingleUnknownLabel || (followsMessage && isListInProse(lines, index))
  );
}

/** Splits `text` into lines. A label's value may be on the following lines. */
export function readLines(text: string): Line[] {
  const lines = text.split('\n', LIMITS.labelledLines).flatMap(splitPairs);
  const result: Line[] = [];
  let current: Line | undefined;
  let heading: Topic | undefined;

  lines.forEach((line, index) => {
    const continuesCurrent =
      current && isFreeText(current)
        ? continuesMessage(current, lines, index)
        : current?.value === '' && !isLabelled(line) && line.text !== '';
    if (current && continuesCurrent) {
      current.value = `${current.value}\n${line.text}`;
      return;
    }

    const isHeading = line.value === '' && isLabelled(lines[index + 1]);
    if (startsSupportFooter(lines, index)) {
      heading = 'dealer';
    } else if (line.text === '' || isHeading) {
      heading = line.topic;
    } else if (line.topic) {
      line.topic = resolveTopic(heading, line.topic);
    }
    current = line.topic && line;
    result.push(line);
  });

  return result;
}
