import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { toStorable } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import { simpleParser, type Attachment } from 'mailparser';
import { readAdf } from './adf';
import { htmlToText, looksLikeHtml } from './htmlToText';
import { paragraphs, type Inquiry } from './inquiry';
import { readPlainText } from './plainText';
import { extractAdf } from './unwrap';

const MAIL_HEADER = /^(mime-version|message-id|received|return-path):/im;

/** Only pictures make a mail larger than this, so no more of any text is read. */
const bounded = (text = '') => text.slice(0, LIMITS.intakeBytes);

function textOf(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'latin1');
  return toStorable(bounded(text)).replace(/\r\n?/g, '\n');
}

const namesBuyer = ({ buyerName, buyerPhone, buyerEmail }: Inquiry) =>
  Boolean(buyerName ?? buyerPhone ?? buyerEmail);

/** A prospect whose buyer cannot be made out keeps the document as its message. */
function readAdfInquiries(text: string): Inquiry[] {
  const xml = extractAdf(text);
  const inquiries = xml ? readAdf(xml) : [];
  if (inquiries.every(namesBuyer)) {
    return inquiries;
  }
  const message = paragraphs(text);
  return inquiries.map(one => (namesBuyer(one) ? one : { ...one, message }));
}

function readText(text: string): Inquiry[] {
  const inquiries = readAdfInquiries(text);
  const visible = (looksLikeHtml(text) && htmlToText(text).trim()) || text;
  return inquiries.length > 0 ? inquiries : readPlainText(visible);
}

const isMail = (part: Attachment) => part.contentType === 'message/rfc822';

const isText = (part: Attachment) =>
  /^text\/|[/+]xml$/.test(part.contentType) ||
  /\.(xml|adf|txt)$/i.test(part.filename ?? '');

const countLetters = (text: string) => text.replace(/\P{L}+/gu, '').length;

async function readMail(raw: Buffer, isAttached = false): Promise<Inquiry[]> {
  const mail = await simpleParser(raw, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
  });
  const text = bounded(mail.text);
  const html = bounded(mail.html || '');
  const files = mail.attachments.filter(isText).map(f => textOf(f.content));
  const untypedFiles = mail.attachments
    .filter(part => part.contentType === 'application/octet-stream')
    .map(part => textOf(part.content));

  const [adf] = [files, [text], [html], untypedFiles]
    .map(texts => texts.flatMap(readAdfInquiries))
    .filter(inquiries => inquiries.length > 0);
  if (adf) {
    return adf;
  }

  const forwarded = isAttached ? [] : mail.attachments.filter(isMail);
  if (forwarded.length > 0) {
    const readings = forwarded.map(part => readMail(part.content, true));
    return (await Promise.all(readings)).flat();
  }

  const unread = mail.attachments
    .filter(part => !isText(part) && !part.related)
    .map(
      part => `[Attachment not kept - ${part.filename ?? part.contentType}]`,
    );
  const sender = (mail.replyTo ?? mail.from)?.value[0];
  const readBody = (body: string) =>
    readPlainText([body, ...files, ...unread].join('\n\n'), {
      subject: mail.subject,
      senderName: sender?.name,
      senderAddress: sender?.address,
      messageId: mail.messageId,
    });

  // The text part can be a stub, such as "View this message in HTML".
  const textInquiries = readBody(text);
  const htmlBody = htmlToText(html);
  const isTextSufficient =
    textInquiries.some(inquiry => !inquiry.buyerInferred) ||
    countLetters(text) >= countLetters(htmlBody);
  return isTextSufficient ? textInquiries : readBody(htmlBody);
}

/** A posted web form as "Label: value" lines. */
function formText(body: string): string {
  return Array.from(new URLSearchParams(body), pair => pair.join(': ')).join(
    '\n',
  );
}

const saysSomething = (inquiry: Inquiry) =>
  namesBuyer(inquiry) || inquiry.message !== null;

/**
 * Reads whatever a listing site sent: ADF, labelled text, HTML, a form or a
 * whole e-mail. Unless the message is blank, the answer has at least one
 * inquiry, which holds the text itself when nothing in it is understood.
 */
export async function readMessage(
  body: Buffer,
  contentType = '',
): Promise<Inquiry[]> {
  const text = textOf(body);
  const message = paragraphs(text);
  if (!message) {
    return [];
  }

  const [headers = ''] = text.split('\n\n', 1);
  const isWholeMail = /rfc822/i.test(contentType) || MAIL_HEADER.test(headers);
  const isForm = /urlencoded/i.test(contentType) && /^[^\s<]+$/.test(message);
  // The mail parser gives up on some broken structures; the text is kept then too.
  const inquiries = isWholeMail
    ? await readMail(body).catch(() => [])
    : readText(isForm ? formText(message) : text);

  return inquiries.some(saysSomething)
    ? inquiries
    : readText(text).map(one => (namesBuyer(one) ? one : { ...one, message }));
}
