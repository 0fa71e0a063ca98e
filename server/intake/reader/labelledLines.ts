import { LIMITS } from '@lotlight/domain/limits';

const WHOSE = '(?:(?:customer|buyer|shopper|contact|lead|caller|your)s? )?';

// Matched against a label in lower case, with punctuation removed.
const LABELS = {
  name: `${WHOSE}(full )?name|customer|buyer|shopper`,
  firstName: `${WHOSE}(first|given) ?name`,
  lastName: `${WHOSE}(last ?|family |sur)name`,
  email: `${WHOSE}e ?mail( address)?`,
  mobile: `${WHOSE}(cell|mobile) ?(phone)?( number| no)?`,
  phone: `${WHOSE}((home|day|daytime|evening|work|primary) )?(phone|telephone|tel)( number| no)?|caller( id| number)?`,
  message: `${WHOSE}(additional )?(messages?|comments?|questions?|notes?|[ie]nquiry|description)`,
  source: '(lead )?(source|provider)',
  vehicle: '(vehicle|car)( of interest)?|interested in',
  year: '(vehicle |model )?year',
  make: '(vehicle )?make',
  model: '(vehicle )?model',
  trim: '(vehicle )?trim',
  vin: '(vehicle )?vin( number| no)?',
  stock: '(vehicle )?(stock|stk) ?(number|no|num|id)?',
  dealer: '(dealer(ship)?|seller|vendor)( info(rmation)?| details| contact)?',
  tradeIn: 'trade( ?in)?( .+)?',
};

export type Topic = keyof typeof LABELS;

export interface Line {
  text: string;
  /** Set on any "Label: value" line, whether or not the label is known. */
  value?: string;
  topic?: Topic;
}

const TOPICS = Object.entries(LABELS).map(([topic, pattern]) => ({
  topic: topic as Topic,
  pattern: new RegExp(`^(?:${pattern})$`),
}));

// Up to four words, perhaps in *bold*, then a colon or a table cell's tab.
const LABELLED =
  /^[*•\- ]{0,4}(\p{L}[\p{L}'’#?./_-]{0,24}(?: [\p{L}'’#?./_-]{1,24}){0,3})[* ]{0,40}(?::(?!\/\/)|\t)\*{0,2}(.*)$/u;

function readLine(text: string): Line {
  const [, written = '', value] = LABELLED.exec(text) ?? [];
  if (value === undefined) {
    return { text };
  }
  const label = written
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\P{L}+/gu, ' ')
    .trim();
  const topic = TOPICS.find(({ pattern }) => pattern.test(label))?.topic;
  return { text, value: value.trim(), topic };
}

const isLabelled = (line: Line | undefined) => line?.value !== undefined;

/** Under "Trade-in:" a make is the buyer's own car's; under "Dealer:" a phone is ours. */
function topicUnder(heading: Topic | undefined, topic: Topic): Topic {
  const isClaimed =
    (heading === 'tradeIn' && /^(year|make|model|trim|vin)$/.test(topic)) ||
    (heading === 'dealer' && /^(name|phone|mobile|email)$/.test(topic));
  return isClaimed ? heading : topic;
}

/**
 * Splits text into lines and gives each known label its value, which may stand
 * on the next line. A message runs on to the next known label or block of
 * labels, so that a buyer's own "PS: ..." stays part of it.
 */
export function readLines(text: string): Line[] {
  const lines = text
    .split('\n', LIMITS.labelledLines)
    .map(line => readLine(line.trim()));
  const result: Line[] = [];
  let open: Line | undefined;
  let heading: Topic | undefined;

  lines.forEach((line, index) => {
    const startsBlock = isLabelled(line) && isLabelled(lines[index + 1]);
    const continues =
      open?.topic === 'message'
        ? !line.topic && !startsBlock
        : open?.value === '' && !isLabelled(line) && line.text !== '';
    if (open && continues) {
      open.value = `${open.value}\n${line.text}`;
      return;
    }

    if (line.text === '' || (line.value === '' && startsBlock)) {
      heading = line.topic;
    } else if (line.topic) {
      line.topic = topicUnder(heading, line.topic);
    }
    open = line.topic && line;
    result.push(line);
  });

  return result;
}
