import { findVin } from '@lotlight/domain/vin';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import {
  asVin,
  emailIn,
  joined,
  oneLine,
  paragraphs,
  parsePhone,
  type Inquiry,
} from './inquiry';
import { readLines, type Line, type Topic } from './labelledLines';
import { findAuthor, selectAuthorText, type Envelope } from './mailAuthor';
import { stripQuoteMarkers } from './unwrap';

const LEAD_FROM =
  /\b(?:lead|submission|notification)\s(?:from|via)\s([\p{L}\d][\p{L}\d.&-]{0,40}[\p{L}\d])/iu;
const PHONE_CUE =
  /\b(?:call|caller|text|phone|cell|reach|my number)\b[^,;\n]{0,80}/gi;
const STOCK_IN_PROSE =
  /\bstock ?(?:#|no\.?|number) ?([A-Z-]{0,6}\d[\w-]{0,20})/i;
const BUYER_TOPIC = /^(name|firstName|lastName|email|mobile|phone)$/;

function findPhoneInProse(text: string) {
  const cue = text.match(PHONE_CUE)?.slice(0, 5).join('\n') ?? '';
  const [match] = findPhoneNumbersInText(cue, 'US');
  return match ? cue.slice(match.startsAt, match.endsAt) : null;
}

/** In a call notice, "From:" is followed by a number instead of an address. */
const parseCallerNumber = (value: string | null | undefined) =>
  /\p{L}/u.test(value ?? '') ? null : parsePhone(value);

const getValues = (lines: Line[], topic: Topic) =>
  lines.flatMap(line => (line.topic === topic ? (line.value ?? []) : []));

const getFirstValue = (lines: Line[], topic: Topic, parse = oneLine) =>
  getValues(lines, topic).map(parse).find(Boolean) ?? null;

const joinFirstValues = (lines: Line[], topics: Topic[]) =>
  joined(topics.map(topic => getFirstValue(lines, topic)));

const readBuyer = (lines: Line[]) => ({
  buyerName:
    getFirstValue(lines, 'name') ??
    joinFirstValues(lines, ['firstName', 'lastName']),
  buyerPhone:
    getFirstValue(lines, 'mobile', parsePhone) ??
    getFirstValue(lines, 'phone', parsePhone),
  buyerEmail: getFirstValue(lines, 'email', emailIn),
});

function hasNameAndContact(lines: Line[]) {
  const { buyerName, buyerPhone, buyerEmail } = readBuyer(lines);
  return Boolean(buyerName && (buyerPhone || buyerEmail));
}

/** Splits a digest of several leads where its first buyer label repeats. */
function splitRecords(lines: Line[]): Line[][] {
  const firstLine = lines.find(line => BUYER_TOPIC.test(line.topic ?? ''));
  const records: Line[][] = [[]];
  for (const line of lines) {
    if (firstLine && line !== firstLine && line.topic === firstLine.topic) {
      records.push([]);
    }
    records.at(-1)?.push(line);
  }
  return records.every(hasNameAndContact) ? records : [lines];
}

/** `context` is searched for a VIN or stock number that has no label. */
function readVehicles(lines: Line[], context = '') {
  const title =
    getFirstValue(lines, 'vehicle') ??
    joinFirstValues(lines, ['year', 'make', 'model', 'trim']);
  const prose = `${title ?? ''}\n${context}`;
  const stock = getFirstValue(lines, 'stock')?.replace(/^# ?/, '');
  return {
    wanted: title,
    vin: getFirstValue(lines, 'vin', asVin) ?? findVin(prose),
    stock: stock ?? STOCK_IN_PROSE.exec(prose)?.[1] ?? null,
    tradeIn: joined(
      getValues(lines, 'tradeIn').filter(value => !/^\s*no$/i.test(value)),
    ),
  };
}

const joinLines = (lines: Line[]) =>
  paragraphs(lines.map(line => line.text).join('\n'));

/** A label without a value, on its own line or the next. */
function isEmptyLabel({ value }: Line, nextLine: Line | undefined) {
  const hasValueBelow =
    value === '' && nextLine?.value === undefined && Boolean(nextLine?.text);
  return value !== undefined && !oneLine(value) && !hasValueBelow;
}

/** Lines without a known label are the `details`, or the `message` if there is none. */
function readComments(lines: Line[]): Pick<Inquiry, 'message' | 'details'> {
  const comments =
    paragraphs(getValues(lines, 'message').join('\n')) ??
    paragraphs(getValues(lines, 'description').join('\n'));
  if (!comments) {
    return { message: joinLines(lines.filter(line => !line.topic)) };
  }
  const detailLines = lines.filter(
    (line, index) =>
      !line.topic && line.text && !isEmptyLabel(line, lines[index + 1]),
  );
  return {
    // AutoTrader.ca starts the value with a second label, without a colon.
    message: comments.replace(/^Message\s+(?=\p{Lu})/u, ''),
    details: joinLines(detailLines) ?? undefined,
  };
}

const stripWrappers = (text: string) =>
  stripQuoteMarkers(text).replace(/<!\[CDATA\[|\]\]>/g, '');

/** Reads "Label: value" text. Any other text becomes one inquiry's message. */
export function readPlainText(
  body: string,
  envelope: Envelope = {},
): Inquiry[] {
  const authorText = stripWrappers(selectAuthorText(body, envelope));
  const fullText = [envelope.subject, stripWrappers(body)].join('\n\n');
  const sourceInProse = oneLine(LEAD_FROM.exec(fullText)?.[1]);
  const reference = envelope.messageId ?? null;

  return splitRecords(readLines(authorText)).map(lines => {
    const buyer = readBuyer(lines);
    const source = getFirstValue(lines, 'source') ?? sourceInProse;
    const author = findAuthor(envelope, getValues(lines, 'from'));
    // A person's own e-mail can have labels too, in its signature.
    const isPersonalMail =
      author && !buyer.buyerName && getValues(lines, 'message').length === 0;

    if ((buyer.buyerPhone || buyer.buyerEmail) && !isPersonalMail) {
      return {
        ...buyer,
        ...readVehicles(lines, envelope.subject),
        buyerInferred: false,
        ...readComments(lines),
        source: source ?? oneLine(envelope.senderName),
        reference,
      };
    }

    const sender = oneLine(envelope.senderName || envelope.senderAddress);
    return {
      buyerName: buyer.buyerName ?? author?.name ?? null,
      buyerPhone:
        buyer.buyerPhone ??
        findPhoneInProse(authorText) ??
        getFirstValue(lines, 'from', parseCallerNumber),
      buyerEmail: buyer.buyerEmail ?? author?.email ?? null,
      ...readVehicles(lines, fullText),
      buyerInferred: true,
      message: paragraphs(fullText),
      source: source ?? (author ? null : sender),
      reference,
    };
  });
}
