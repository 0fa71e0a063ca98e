import { findVin } from '@lotlight/domain/vin';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import {
  asPhone,
  asVin,
  emailIn,
  joined,
  oneLine,
  paragraphs,
  type Inquiry,
} from './inquiry';
import { readLines, type Topic } from './labelledLines';
import { unquoted } from './unwrap';

/** What an e-mail's headers add to its text. */
export interface Envelope {
  subject?: string;
  senderName?: string;
  senderAddress?: string;
  messageId?: string;
}

const LEAD_FROM =
  /\b(?:lead|submission|notification)\s(?:from|via)\s([\p{L}\d][\p{L}\d.&-]{0,40}[\p{L}\d])/iu;
const FORWARD_MARK = /^(-{2,20} ?|begin )forwarded message/im;
const PHONE_CUE = /\b(?:call|caller|text|phone|cell|reach)\b[^,;\n]{0,80}/gi;
const STOCK_IN_PROSE =
  /\bstock ?(?:#|no\.?|number) ?([A-Z-]{0,6}\d[\w-]{0,20})/i;
const NOT_A_PERSON =
  /reply|^(leads?|notifications?|alerts?|mailer-daemon|postmaster|info|sales|support|forms?)@/i;

function phoneInProse(text: string) {
  const cue = text.match(PHONE_CUE)?.slice(0, 5).join('\n') ?? '';
  const [found] = findPhoneNumbersInText(cue, 'US');
  return found ? cue.slice(found.startsAt, found.endsAt) : null;
}

/** A person writing in their own words; a robot or a forwarder is no buyer. */
function writerOf({ subject = '', senderName, senderAddress }: Envelope) {
  const email = emailIn(senderAddress);
  return email && !NOT_A_PERSON.test(email) && !/^fwd?:/i.test(subject)
    ? { name: oneLine(senderName), email }
    : undefined;
}

/** Reads "Label: value" text. Any other text becomes the inquiry's message. */
export function readPlainText(body: string, envelope: Envelope = {}): Inquiry {
  const text = unquoted(body).replace(/<!\[CDATA\[|\]\]>/g, '');
  // What stands above a forwarded message is the forwarder's note and signature.
  const lines = readLines(text.slice(Math.max(0, text.search(FORWARD_MARK))));
  const all = (topic: Topic) =>
    lines.flatMap(line => (line.topic === topic ? (line.value ?? []) : []));
  const first = (topic: Topic, read = oneLine) =>
    all(topic).map(read).find(Boolean) ?? null;
  const whole = [envelope.subject, text].join('\n\n');

  const stated = {
    buyerName: first('name') ?? joined([first('firstName'), first('lastName')]),
    buyerPhone: first('mobile', asPhone) ?? first('phone', asPhone),
    buyerEmail: first('email', emailIn),
  };
  const details = {
    source: first('source') ?? oneLine(LEAD_FROM.exec(whole)?.[1]),
    wanted:
      first('vehicle') ??
      joined([first('year'), first('make'), first('model'), first('trim')]),
    vin: first('vin', asVin),
    stock: first('stock')?.replace(/^# ?/, '') ?? null,
    tradeIn: joined(all('tradeIn').filter(value => !/^no$/i.test(value))),
    reference: envelope.messageId ?? null,
  };

  if (stated.buyerPhone || stated.buyerEmail) {
    const unread = lines.filter(line => !line.topic).map(line => line.text);
    const written = paragraphs(all('message').join('\n'));
    return {
      ...stated,
      ...details,
      buyerInferred: false,
      source: details.source ?? oneLine(envelope.senderName),
      message:
        written?.replace(/^Message\s+(?=\p{Lu})/u, '') ??
        paragraphs(unread.join('\n')),
    };
  }

  const writer = writerOf(envelope);
  const sender = joined([envelope.senderName || envelope.senderAddress]);
  return {
    ...details,
    buyerName: stated.buyerName ?? writer?.name ?? null,
    buyerPhone: phoneInProse(text),
    buyerEmail: writer?.email ?? null,
    buyerInferred: true,
    message: paragraphs(whole),
    source: details.source ?? (writer ? null : sender),
    vin: details.vin ?? findVin(whole),
    stock: details.stock ?? STOCK_IN_PROSE.exec(whole)?.[1] ?? null,
  };
}
