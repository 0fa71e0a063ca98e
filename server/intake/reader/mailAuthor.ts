import { emailIn, oneLine } from './inquiry';

/** What an e-mail's headers add to its text. */
export interface Envelope {
  subject?: string;
  senderName?: string;
  senderAddress?: string;
  messageId?: string;
}

const FORWARD_SUBJECT = /^fwd?:/i;
const REPLY_SUBJECT = /^re:/i;
const FORWARD_MARKER = /^[> ]{0,20}(-{2,20} ?|begin )forwarded message/im;
/** Outlook writes the same header above a forwarded and a quoted message. */
const OUTLOOK_MARKER =
  /^[> *]{0,20}(-{2,20} ?original message|from:.{0,300}\n[> *]{0,20}(sent|date):)/im;
const QUOTED_LINE = /^>.*/gm;
const AUTOMATED_ADDRESS =
  /reply|^(leads?|notifications?|alerts?|mailer-daemon|postmaster|info|sales|support|forms?|wordpress)@/i;

/**
 * Removes a forwarder's note, or the message that a reply quotes. Their
 * signatures would otherwise be read as the buyer's contact details.
 */
export function selectAuthorText(body: string, { subject = '' }: Envelope) {
  const outlookIndex = body.search(OUTLOOK_MARKER);
  if (REPLY_SUBJECT.test(subject)) {
    const reply = outlookIndex < 0 ? body : body.slice(0, outlookIndex);
    return reply.replace(QUOTED_LINE, '');
  }
  const forwardIndex = body.search(FORWARD_MARKER);
  if (forwardIndex >= 0) {
    return body.slice(forwardIndex);
  }
  const isOutlookForward = FORWARD_SUBJECT.test(subject) && outlookIndex >= 0;
  return isOutlookForward ? body.slice(outlookIndex) : body;
}

function toPerson(name: string | undefined, address: string | undefined) {
  const email = emailIn(address);
  return email && !AUTOMATED_ADDRESS.test(email)
    ? { name: oneLine(name), email }
    : undefined;
}

/**
 * The person who wrote the message, unless a program did. `fromLines` are the
 * body's "From:" values, which a forward or a contact form puts there.
 */
export function findAuthor(envelope: Envelope, fromLines: string[]) {
  const fromLine = fromLines.find(emailIn);
  if (fromLine) {
    return toPerson(/^"?([^"<[@]*)"? ?[<[]/.exec(fromLine)?.[1], fromLine);
  }
  return FORWARD_SUBJECT.test(envelope.subject ?? '')
    ? undefined
    : toPerson(envelope.senderName, envelope.senderAddress);
}
